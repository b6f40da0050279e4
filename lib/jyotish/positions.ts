import { getSiderealMotion, type Motion } from '../astronomy/ephemeris';
import { toJulianDay } from '../astronomy/julian-day';
import type { BirthChart, PlanetPosition, ZodiacPosition } from './chart-types';
import { getDignity, isCombust } from './dignity';
import { isVargottama } from './vargas';
import { getHouse, getNakshatraIndex, getPada, getPlanet, getSignIndex, PLANETS } from './zodiac';

export function createZodiacPosition(longitude: number): ZodiacPosition {
  return {
    longitude,
    signIndex: getSignIndex(longitude),
    nakshatraIndex: getNakshatraIndex(longitude),
    pada: getPada(longitude),
  };
}

/** `motions` and the result are in the order of `PLANETS`. */
export function createPlanetPositions(
  motions: readonly Motion[],
  firstSignIndex: number | null,
): PlanetPosition[] {
  const sunLongitude = getPlanet(motions, 'sun').longitude;
  return PLANETS.map((body) => {
    const motion = getPlanet(motions, body);
    const { longitude, signIndex, nakshatraIndex, pada } = createZodiacPosition(motion.longitude);
    return {
      body,
      longitude,
      signIndex,
      nakshatraIndex,
      pada,
      house: firstSignIndex === null ? null : getHouse(signIndex, firstSignIndex),
      dailySpeed: motion.dailySpeed,
      isRetrograde: motion.dailySpeed < 0,
      isCombust: isCombust(body, motion, sunLongitude),
      isVargottama: isVargottama(longitude),
      dignity: getDignity(body, longitude),
    };
  });
}

/** Returns the nine planets at `instant`, with houses counted from `firstSignIndex` if given. */
export function computePlanetPositions(
  instant: Date,
  firstSignIndex: number | null = null,
): PlanetPosition[] {
  const julianDayUt = toJulianDay(instant);
  const motions = PLANETS.map((body) => getSiderealMotion(body, julianDayUt));
  return createPlanetPositions(motions, firstSignIndex);
}

/** Returns what defines house 1: the ascendant, or the Moon when the birth time is unknown. */
export function getReferencePosition(chart: BirthChart): ZodiacPosition {
  return chart.ascendant ?? getPlanet(chart.planets, 'moon');
}
