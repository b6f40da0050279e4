import { computeSigmoid, roundValue } from './statistics.js';

/** The median and robust standard deviation of a measurement over the reference photos. */
export interface Distribution {
  median: number;
  spread: number;
}

/** Within this many spreads of the median, where three palms in four lie, is the middle level. */
const MIDDLE_LEVEL_LIMIT = 1.15;
/** Makes the logistic function approximate the normal distribution function. */
const LOGISTIC_SCALE = 1.7;

/** Returns the level of `measurement` and, as `value`, its approximate percentile in [0, 1]. */
export function gradeMeasurement<const Level extends string>(
  measurement: number,
  { median, spread }: Distribution,
  [lowLevel, middleLevel, highLevel]: readonly [Level, Level, Level],
): { level: Level; value: number } {
  const standardScore = (measurement - median) / spread;
  const value = roundValue(computeSigmoid(LOGISTIC_SCALE * standardScore), 2);
  if (Math.abs(standardScore) <= MIDDLE_LEVEL_LIMIT) return { level: middleLevel, value };
  return { level: standardScore < 0 ? lowLevel : highLevel, value };
}
