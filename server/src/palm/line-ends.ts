import { type CreaseMap, sampleCreaseMap } from './crease-map.js';
import {
  computeDistance,
  interpolatePoints,
  listSegments,
  type Point,
  resamplePolyline,
} from './geometry.js';
import type { Corridor, EndpointPrior } from './line-corridors.js';
import { STEP_LENGTH } from './search-graph.js';
import { computeQuantile } from './statistics.js';

/** A line has faded where its response drops below this fraction of its typical response. */
const RELATIVE_FADE_THRESHOLD = 0.25;
const MIN_FADE_THRESHOLD = 1.4;
/** In pixels: how gradually competing end positions are averaged. */
const SOFTMAX_TEMPERATURE = 4;
/** The prior is a Student's t distribution, so a crease that clearly ends early overrides it. */
const DEGREES_OF_FREEDOM = 10;

/** `STEP_LENGTH` points per segment, so that an index is proportional to the position on the axis. */
function subdividePath(path: Point[]): Point[] {
  return listSegments(path).flatMap(([start, end]) =>
    Array.from({ length: STEP_LENGTH }, (_, index) =>
      interpolatePoints(start, end, index / STEP_LENGTH),
    ),
  );
}

function computePriorWeight({ mean, spread }: EndpointPrior, fraction: number): number {
  const deviation = (fraction - mean) / spread;
  return (1 + deviation ** 2 / DEGREES_OF_FREEDOM) ** (-(DEGREES_OF_FREEDOM + 1) / 2);
}

/**
 * The index at which the line ends, searching from `anchorIndex` in `direction`. This is the
 * posterior mean of all cut positions, not the best one, which would jump between two photos of
 * the same palm.
 */
function estimateEndIndex(
  gains: number[],
  anchorIndex: number,
  direction: -1 | 1,
  prior: EndpointPrior,
): number {
  let cumulativeGain = 0;
  let totalWeight = 0;
  let weightedIndex = 0;
  for (let index = anchorIndex; index >= 0 && index < gains.length; index += direction) {
    cumulativeGain += gains[index] ?? 0;
    const weight =
      Math.exp(cumulativeGain / SOFTMAX_TEMPERATURE) *
      computePriorWeight(prior, index / gains.length);
    totalWeight += weight;
    weightedIndex += weight * index;
  }
  return Math.round(weightedIndex / totalWeight);
}

/**
 * Cuts `path`, which spans its whole corridor, where the crease fades on either side of `anchor`,
 * a point that is known to lie on the line.
 */
export function trimPath(
  creaseMap: CreaseMap,
  path: Point[],
  anchor: Point,
  { startPrior, endPrior }: Pick<Corridor, 'startPrior' | 'endPrior'>,
): Point[] {
  const pixels = subdividePath(path);
  const responses = sampleCreaseMap(creaseMap, pixels);
  const typicalResponse = computeQuantile(
    responses.slice(startPrior.mean * responses.length, endPrior.mean * responses.length),
    0.6,
  );
  const threshold = Math.max(MIN_FADE_THRESHOLD, RELATIVE_FADE_THRESHOLD * typicalResponse);
  const gains = responses.map((response) => Math.tanh(response / threshold - 1));
  const distances = pixels.slice(0, gains.length).map((pixel) => computeDistance(pixel, anchor));
  const anchorIndex = distances.indexOf(Math.min(...distances));
  const startIndex = estimateEndIndex(gains, anchorIndex, -1, startPrior);
  const endIndex = estimateEndIndex(gains, anchorIndex, 1, endPrior);
  return resamplePolyline(pixels.slice(startIndex, endIndex + 2), STEP_LENGTH);
}
