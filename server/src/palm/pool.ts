import { Piscina } from 'piscina';

import type { PalmAnalyzer } from './analyzer.js';
import { InvalidPhotoError, PalmQueueFullError } from './errors.js';
import type { WorkerResult } from './worker.js';

export interface PalmAnalysisPoolOptions {
  workerCount: number;
  /** How many photos may wait while every worker is busy. */
  maxQueueSize: number;
}

/** `analyzePhoto` also throws `PalmQueueFullError`, at once, when the queue is full. */
export interface PalmAnalysisPool extends PalmAnalyzer {
  /** Waits for the accepted photos, then stops the workers. */
  close(): Promise<void>;
}

const WORKER_PATH = import.meta.url.endsWith('.ts') ? './worker-loader.mjs' : './worker.js';

export function createPalmAnalysisPool({
  workerCount,
  maxQueueSize,
}: PalmAnalysisPoolOptions): PalmAnalysisPool {
  const piscina = new Piscina<Uint8Array, WorkerResult>({
    filename: new URL(WORKER_PATH, import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  // Counted here because Piscina's own `maxQueue` rejects with an untyped error.
  let pendingCount = 0;

  return {
    async analyzePhoto(jpegBuffer) {
      if (pendingCount >= workerCount + maxQueueSize) throw new PalmQueueFullError(maxQueueSize);
      pendingCount++;
      const result = await piscina.run(jpegBuffer).finally(() => pendingCount--);
      if ('analysis' in result) return result.analysis;
      throw new InvalidPhotoError(result.invalidPhotoReason, result.message);
    },
    close: () => piscina.close(),
  };
}
