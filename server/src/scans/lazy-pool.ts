import { createPalmAnalysisPool, type PalmAnalysisPool } from '../palm/pool.js';

/** Keeps the wait in the queue well under the app's 15-second request timeout. */
const QUEUE_SIZE_PER_WORKER = 8;

/** Starts its workers with the first photo, since each takes hundreds of megabytes. */
export function createLazyPalmPool(workerCount: number): PalmAnalysisPool {
  const maxQueueSize = QUEUE_SIZE_PER_WORKER * workerCount;
  let pool: PalmAnalysisPool | undefined;

  return {
    analyzePhoto(photo) {
      pool ??= createPalmAnalysisPool({ workerCount, maxQueueSize });
      return pool.analyzePhoto(photo);
    },
    close: async () => pool?.close(),
  };
}
