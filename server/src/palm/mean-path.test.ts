import { describe, expect, it } from 'vitest';

import { createCreaseMap } from '../../test/crease-maps.js';
import { CORRIDORS } from './line-corridors.js';
import { computeMeanPath } from './mean-path.js';
import { createSearchGraph } from './search-graph.js';

// prettier-ignore
const graph = createSearchGraph({ ...CORRIDORS.fate, axis: [[60, 200], [360, 200]] });

function measureMaxDeviation(creases, expectedY) {
  const path = computeMeanPath(graph, createCreaseMap(creases));
  return Math.max(...path.map(([, y]) => Math.abs(y - expectedY)));
}

// prettier-ignore
describe('computeMeanPath', () => {
  it('follows the axis when there is no crease', () => {
    expect(measureMaxDeviation([], 200)).toBeLessThan(0.01);
  });

  it('follows a clear crease away from the axis', () => {
    const crease = { points: [[55, 215], [365, 215]], response: 8 };
    expect(measureMaxDeviation([crease], 215)).toBeLessThan(2);
  });

  it('ignores a faint parallel crease', () => {
    const clearCrease = { points: [[55, 210], [365, 210]], response: 8 };
    const faintCrease = { points: [[55, 190], [365, 190]], response: 1.5 };
    expect(measureMaxDeviation([clearCrease, faintCrease], 210)).toBeLessThan(2);
  });
});
