import { afterAll, describe, expect, it } from 'vitest';

import { renderHandJpeg } from '../../test/drawn-hand.js';
import { InvalidPhotoError, PalmQueueFullError } from './errors.js';
import { createPalmAnalysisPool } from './pool.js';

const pool = createPalmAnalysisPool({ workerCount: 1, maxQueueSize: 1 });
const jpeg = await renderHandJpeg();
afterAll(() => pool.close());

describe('createPalmAnalysisPool', () => {
  it('analyses as many photos as it has workers and queue slots, and refuses the next', async () => {
    const results = await Promise.allSettled([jpeg, jpeg, jpeg].map(pool.analyzePhoto));
    expect(results).toMatchObject([
      { value: { status: 'done' } },
      { value: { status: 'done' } },
      { reason: expect.any(PalmQueueFullError) },
    ]);
  });

  it('rethrows an invalid photo as a typed error', async () => {
    const error = await pool.analyzePhoto(jpeg.subarray(0, 5000)).catch((reason) => reason);
    expect(error).toBeInstanceOf(InvalidPhotoError);
    expect(error.reason).toBe('corrupt');
  });

  it('frees the slots of photos that it rejected', async () => {
    await Promise.allSettled([Buffer.alloc(1), Buffer.alloc(1)].map(pool.analyzePhoto));
    expect(await pool.analyzePhoto(jpeg)).toMatchObject({ status: 'done' });
  });

  it('finishes an accepted photo before it closes', async () => {
    const closingPool = createPalmAnalysisPool({ workerCount: 1, maxQueueSize: 0 });
    const [analysis] = await Promise.all([closingPool.analyzePhoto(jpeg), closingPool.close()]);
    expect(analysis.status).toBe('done');
  });
});
