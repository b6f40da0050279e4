import { describe, expect, it } from 'vitest';

import { createCreaseMap } from '../../test/crease-maps.js';
import { CORRIDORS } from './line-corridors.js';
import { computeMeanPath } from './mean-path.js';
import { findBestPath } from './path-search.js';
import { createSearchGraph } from './search-graph.js';

// prettier-ignore
const graph = createSearchGraph({ ...CORRIDORS.fate, axis: [[60, 200], [360, 200]] });

function measureMaxDeviation(creases, expectedY) {
  const creaseMap = createCreaseMap(creases);
  const path = computeMeanPath(graph, creaseMap, findBestPath(graph, creaseMap).middleState);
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

  it('follows one of two similar creases, not the gap between them', () => {
    const strongerCrease = { points: [[55, 210], [365, 210]], response: 8 };
    const weakerCrease = { points: [[55, 190], [365, 190]], response: 7.9 };
    expect(measureMaxDeviation([strongerCrease, weakerCrease], 210)).toBeLessThan(2);
  });

  it('ignores a faint parallel crease', () => {
    const clearCrease = { points: [[55, 210], [365, 210]], response: 8 };
    const faintCrease = { points: [[55, 190], [365, 190]], response: 1.5 };
    expect(measureMaxDeviation([clearCrease, faintCrease], 210)).toBeLessThan(2);
  });
});
