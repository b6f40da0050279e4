import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  computeDeterminant,
  computeDistance,
  fitTransform,
  invertTransform,
  resamplePolyline,
  transformPoint,
} from './geometry.js';

const coordinateArbitrary = fc.integer({ min: -50, max: 50 });
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
const transformArbitrary = fc
  .record({ origin: pointArbitrary, xAxis: pointArbitrary, yAxis: pointArbitrary })
  .filter((transform) => computeDeterminant(transform) !== 0);

it('recovers a transform from points that it mapped', () => {
  // prettier-ignore
  const sources = [[0, 0], [9, 1], [2, 7], [5, 5]];
  const property = fc.property(transformArbitrary, pointArbitrary, (transform, point) => {
    const targets = sources.map((source) => transformPoint(transform, source));
    const actual = transformPoint(fitTransform(sources, targets), point);
    expect(computeDistance(actual, transformPoint(transform, point))).toBeCloseTo(0, 6);
  });
  fc.assert(property, { seed: 1 });
});

it('undoes a transform with its inverse', () => {
  const property = fc.property(transformArbitrary, pointArbitrary, (transform, point) => {
    const actual = transformPoint(invertTransform(transform), transformPoint(transform, point));
    expect(computeDistance(actual, point)).toBeCloseTo(0, 6);
  });
  fc.assert(property, { seed: 1 });
});

// prettier-ignore
it('resamples a polyline evenly around a corner', () => {
  const points = resamplePolyline([[0, 0], [3, 0], [3, 3]], 2);
  expect(points).toEqual([[0, 0], [2, 0], [3, 1], [3, 3]]);
});
