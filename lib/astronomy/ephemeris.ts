import { normalizeDegrees } from './angles';
import { AYANAMSA_DAILY_SPEED, getMeanAyanamsa } from './ayanamsa';
import { createTableEvaluator, type Motion } from './chebyshev-table';
import { toTerrestrialTime } from './delta-t';
import { getEarthOrientation } from './earth-orientation';
import { JUPITER_TABLE } from './generated/jupiter';
import { MARS_TABLE } from './generated/mars';
import { MERCURY_TABLE } from './generated/mercury';
import { MOON_TABLE } from './generated/moon';
import { NEPTUNE_TABLE } from './generated/neptune';
import { PLUTO_TABLE } from './generated/pluto';
import { SATURN_TABLE } from './generated/saturn';
import { SUN_TABLE } from './generated/sun';
import { URANUS_TABLE } from './generated/uranus';
import { VENUS_TABLE } from './generated/venus';
import { DAYS_PER_JULIAN_CENTURY, toJulianCenturies } from './julian-day';

export type { Motion };

const NODE_DEGREES_PER_CENTURY = -1934.1362891;

/** Returns the motion of the Moon's mean ascending node, turned by `offset` degrees. */
function getMeanNodeMotion(julianDayTt: number, offset: number): Motion {
  const t = toJulianCenturies(julianDayTt);
  const longitude = 125.0445479 + t * (NODE_DEGREES_PER_CENTURY + t * (0.0020754 + t / 467_441));
  return {
    longitude: normalizeDegrees(longitude - getMeanAyanamsa(julianDayTt) + offset),
    dailySpeed: NODE_DEGREES_PER_CENTURY / DAYS_PER_JULIAN_CENTURY - AYANAMSA_DAILY_SPEED,
  };
}

const EVALUATORS = {
  sun: createTableEvaluator(SUN_TABLE),
  moon: createTableEvaluator(MOON_TABLE),
  mercury: createTableEvaluator(MERCURY_TABLE),
  venus: createTableEvaluator(VENUS_TABLE),
  mars: createTableEvaluator(MARS_TABLE),
  jupiter: createTableEvaluator(JUPITER_TABLE),
  saturn: createTableEvaluator(SATURN_TABLE),
  uranus: createTableEvaluator(URANUS_TABLE),
  neptune: createTableEvaluator(NEPTUNE_TABLE),
  pluto: createTableEvaluator(PLUTO_TABLE),
  rahu: (julianDayTt: number) => getMeanNodeMotion(julianDayTt, 0),
  ketu: (julianDayTt: number) => getMeanNodeMotion(julianDayTt, 180),
};

export type Body = keyof typeof EVALUATORS;
export type TabulatedBody = Exclude<Body, 'rahu' | 'ketu'>;

/**
 * Returns the apparent geocentric Lahiri longitude and its speed. Throws a RangeError outside
 * July 1899 to June 2101; Jupiter and Saturn reach 2169, and the nodes have no limit.
 */
export function getSiderealMotion(body: Body, julianDayUt: number): Motion {
  return EVALUATORS[body](toTerrestrialTime(julianDayUt));
}

export function getSiderealLongitude(body: Body, julianDayUt: number): number {
  return getSiderealMotion(body, julianDayUt).longitude;
}

/** Returns the apparent longitude from the true equinox of date, and its speed. */
export function getTropicalMotion(body: Body, julianDayUt: number): Motion {
  const { longitude, dailySpeed } = getSiderealMotion(body, julianDayUt);
  return {
    longitude: normalizeDegrees(longitude + getEarthOrientation(julianDayUt).ayanamsa),
    dailySpeed: dailySpeed + AYANAMSA_DAILY_SPEED,
  };
}
