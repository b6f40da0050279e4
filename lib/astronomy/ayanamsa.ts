import { ARCSECONDS_PER_DEGREE } from './angles';
import { DAYS_PER_JULIAN_CENTURY, toJulianCenturies } from './julian-day';

const J2000_AYANAMSA = 23.8570924;
const PRECESSION_ARCSECONDS_PER_CENTURY = 5028.796195;

export const AYANAMSA_DAILY_SPEED =
  PRECESSION_ARCSECONDS_PER_CENTURY / ARCSECONDS_PER_DEGREE / DAYS_PER_JULIAN_CENTURY;

/** Returns the Lahiri ayanamsa without nutation, in degrees. */
export function getMeanAyanamsa(julianDayTt: number): number {
  const centuries = toJulianCenturies(julianDayTt);
  const precession = centuries * (PRECESSION_ARCSECONDS_PER_CENTURY + 1.1054348 * centuries);
  return J2000_AYANAMSA + precession / ARCSECONDS_PER_DEGREE;
}
