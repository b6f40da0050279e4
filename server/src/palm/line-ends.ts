import { type CreaseMap, sampleCreaseMap } from './crease-map.js';
import { getPoint, interpolatePoints, type Point, resamplePolyline } from './geometry.js';
import { STEP_LENGTH } from './path-search.js';
import { computeQuantile } from './statistics.js';

/** A line has faded where its response drops below this fraction of its typical response. */
const RELATIVE_FADE_THRESHOLD = 0.4;
const MIN_FADE_THRESHOLD = 2;
/** In pixels: how gradually competing end positions are averaged. */
const SOFTMAX_TEMPERATURE = 6;
/** The fractions of the path within which each end may move. */
const START_FRACTION = 0.2;
const END_FRACTION = 0.4;

/** Continues both ends straight ahead by two steps. */
function extendPath(points: Point[]): Point[] {
  const extrapolate = (innerIndex: number, endIndex: number) =>
    interpolatePoints(getPoint(points, innerIndex), getPoint(points, endIndex), 5 / 3);
  return [extrapolate(3, 0), ...points, extrapolate(-4, -1)];
}

/**
 * How many of `gains`, counted from the first, belong to the line. This is the softmax mean of
 * all cut positions, not the best one, which would jump between two photos of the same palm.
 */
function computeRetainedCount(gains: number[]): number {
  let cumulativeGain = 0;
  let totalWeight = 1;
  let weightedCount = 0;
  gains.forEach((gain, index) => {
    cumulativeGain += gain;
    const weight = Math.exp(cumulativeGain / SOFTMAX_TEMPERATURE);
    totalWeight += weight;
    weightedCount += weight * (index + 1);
  });
  return Math.round(weightedCount / totalWeight);
}

/** Moves both ends of a path of at least four points to where its crease fades. */
export function refineLineEnds(creaseMap: CreaseMap, points: Point[]): Point[] {
  const pixels = resamplePolyline(extendPath(points), 1);
  const responses = sampleCreaseMap(creaseMap, pixels);
  const threshold = Math.max(
    MIN_FADE_THRESHOLD,
    RELATIVE_FADE_THRESHOLD * computeQuantile(responses, 0.6),
  );
  const gains = responses.map((response) => Math.tanh(response / threshold - 1));
  const latestStart = Math.floor(gains.length * START_FRACTION);
  const earliestEnd = Math.floor(gains.length * (1 - END_FRACTION));
  const start = latestStart - computeRetainedCount(gains.slice(0, latestStart).reverse());
  const end = earliestEnd + computeRetainedCount(gains.slice(earliestEnd));
  return resamplePolyline(pixels.slice(start, end + 1), STEP_LENGTH);
}
