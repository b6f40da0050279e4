import { normalizeDegrees } from '../astronomy/angles';
import { getSiderealMotion, type Motion } from '../astronomy/ephemeris';
import {
  findNearestCrossing,
  findNextCrossing,
  getLunarElongation,
  type MotionFunction,
} from '../astronomy/events';
import type { Span } from './span';

/** An angle that always increases, divided into `partCount` equal parts. */
interface Division {
  getMotion: MotionFunction;
  partCount: number;
}

function getMoonMotion(julianDayUt: number): Motion {
  return getSiderealMotion('moon', julianDayUt);
}

function getSunMotion(julianDayUt: number): Motion {
  return getSiderealMotion('sun', julianDayUt);
}

function getYogaMotion(julianDayUt: number): Motion {
  const moon = getMoonMotion(julianDayUt);
  const sun = getSunMotion(julianDayUt);
  return {
    longitude: normalizeDegrees(moon.longitude + sun.longitude),
    dailySpeed: moon.dailySpeed + sun.dailySpeed,
  };
}

const LIMBS = {
  tithi: { getMotion: getLunarElongation, partCount: 30 },
  karana: { getMotion: getLunarElongation, partCount: 60 },
  yoga: { getMotion: getYogaMotion, partCount: 27 },
  nakshatra: { getMotion: getMoonMotion, partCount: 27 },
  pada: { getMotion: getMoonMotion, partCount: 108 },
  moonSign: { getMotion: getMoonMotion, partCount: 12 },
  sunSign: { getMotion: getSunMotion, partCount: 12 },
} satisfies Record<string, Division>;

export type Limb = keyof typeof LIMBS;

export interface LimbSpan extends Span {
  index: number;
}

export function getLimbIndex(limb: Limb, julianDayUt: number): number {
  const { getMotion, partCount } = LIMBS[limb];
  return Math.floor((getMotion(julianDayUt).longitude * partCount) / 360);
}

/** Returns the start of part `index` that lies nearest to `estimateJulianDay`. */
export function findLimbStart(limb: Limb, index: number, estimateJulianDay: number): number {
  const { getMotion, partCount } = LIMBS[limb];
  return findNearestCrossing(getMotion, (index * 360) / partCount, estimateJulianDay);
}

/**
 * Lists the parts of `limb` that overlap `range`, in order. The first starts at `range.start`; the
 * last has its true end, which can follow `range.end`.
 */
export function listLimbSpans(limb: Limb, range: Span): LimbSpan[] {
  const { getMotion, partCount } = LIMBS[limb];
  const spans: LimbSpan[] = [];
  let index = getLimbIndex(limb, range.start);
  let start = range.start;
  do {
    const end = findNextCrossing(getMotion, ((index + 1) * 360) / partCount, start);
    spans.push({ index, start, end });
    index = (index + 1) % partCount;
    start = end;
  } while (start < range.end);
  return spans;
}
