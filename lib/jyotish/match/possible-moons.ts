import { normalizeDegrees } from '../../astronomy/angles';
import { getSiderealLongitude } from '../../astronomy/ephemeris';
import { toJulianDay } from '../../astronomy/julian-day';
import { createRange } from '../../collections';
import type { BirthChart } from '../chart-types';
import { getPlanet } from '../zodiac';
import { createMoonProfile, type MoonProfile } from './moon-profile';

/** Half a pada. Every boundary of a sign, a nakshatra or a vashya is a multiple of it. */
const SEGMENT_DEGREES = 360 / 216;

function hasSameScores(first: MoonProfile, second: MoonProfile | undefined): boolean {
  return (
    first.signIndex === second?.signIndex &&
    first.nakshatraIndex === second.nakshatraIndex &&
    first.vashya === second.vashya
  );
}

/**
 * Returns the birth Moon or, when the birth time is unknown, one Moon for each combination of
 * sign, nakshatra and vashya on the day of birth, in order of time.
 */
export function listPossibleMoons(chart: BirthChart): MoonProfile[] {
  if (chart.details.birthTime !== null) {
    return [createMoonProfile(getPlanet(chart.planets, 'moon').longitude)];
  }
  const noonJulianDay = toJulianDay(chart.instant);
  const startLongitude = getSiderealLongitude('moon', noonJulianDay - 0.5);
  const dayArc = normalizeDegrees(
    getSiderealLongitude('moon', noonJulianDay + 0.5) - startLongitude,
  );
  const firstSegment = Math.floor(startLongitude / SEGMENT_DEGREES);
  const lastSegment = Math.floor((startLongitude + dayArc) / SEGMENT_DEGREES);
  return createRange(lastSegment - firstSegment + 1, firstSegment)
    .map((segment) => createMoonProfile(normalizeDegrees((segment + 0.5) * SEGMENT_DEGREES)))
    .filter((moon, index, moons) => !hasSameScores(moon, moons[index - 1]));
}
