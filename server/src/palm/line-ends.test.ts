import { describe, expect, it } from 'vitest';

import { createCreaseMap } from '../../test/crease-maps.js';
import { resamplePolyline } from './geometry.js';
import { trimPath } from './line-ends.js';
import { STEP_LENGTH } from './search-graph.js';

const TOLERANCE = 5;
// prettier-ignore
const path = resamplePolyline([[60, 200], [360, 200]], STEP_LENGTH);
/** On this path, a typical line runs from x = 75 to x = 300. */
const priors = { startPrior: { mean: 0.05, spread: 0.025 }, endPrior: { mean: 0.8, spread: 0.08 } };

function findEndX(creases) {
  return trimPath(createCreaseMap(creases), path, [150, 200], priors).at(-1)[0];
}

// prettier-ignore
describe('trimPath', () => {
  it.each([200, 300, 345])('ends a clear crease at x = %i, whatever the prior', (endX) => {
    const actualX = findEndX([{ points: [[75, 200], [endX, 200]], response: 8 }]);
    expect(Math.abs(actualX - endX)).toBeLessThan(2 * TOLERANCE);
  });

  it('continues across a short gap', () => {
    const actualX = findEndX([
      { points: [[75, 200], [220, 200]], response: 8 },
      { points: [[235, 200], [300, 200]], response: 8 },
    ]);
    expect(Math.abs(actualX - 300)).toBeLessThan(TOLERANCE);
  });

  it('ends at the prior mean when the response stays at the fade threshold', () => {
    const actualX = findEndX([{ points: [[60, 200], [360, 200]], response: 1.4 }]);
    expect(Math.abs(actualX - 300)).toBeLessThan(TOLERANCE);
  });
});
