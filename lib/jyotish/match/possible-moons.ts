import { normalizeDegrees } from '../../astronomy/angles';
import { createRange, getItem } from '../../collections';
import type { BirthChart } from '../chart-types';
import { computePlanetPositions } from '../positions';
import { computeMoonDayRange } from '../sensitivity';
import { getPlanet } from '../zodiac';
import { createMoonProfile, type MoonProfile } from './moon-profile';

/** Half a pada. Every boundary of a sign, nakshatra, pada or vashya is a multiple of it. */
const SEGMENT_DEGREES = 360 / 216;

function getMoonLongitude(instant: Date): number {
  return getPlanet(computePlanetPositions(instant), 'moon').longitude;
}

/**
 * Returns the birth Moon or, when the birth time is unknown, one Moon for each segment that it
 * crosses on the day of birth, in order of time.
 */
export function listPossibleMoons(chart: BirthChart): MoonProfile[] {
  if (chart.details.birthTime !== null) {
    return [createMoonProfile(getPlanet(chart.planets, 'moon').longitude)];
  }
  const { signs } = computeMoonDayRange(chart);
  const startLongitude = getMoonLongitude(getItem(signs, 0).start);
  const dayArc = normalizeDegrees(
    getMoonLongitude(getItem(signs, signs.length - 1).end) - startLongitude,
  );
  const firstSegment = Math.floor(startLongitude / SEGMENT_DEGREES);
  const lastSegment = Math.floor((startLongitude + dayArc) / SEGMENT_DEGREES);
  return createRange(lastSegment - firstSegment + 1, firstSegment).map((segment) =>
    createMoonProfile(normalizeDegrees((segment + 0.5) * SEGMENT_DEGREES)),
  );
}
