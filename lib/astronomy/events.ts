import { normalizeDegrees, subtractAngles } from './angles';
import { getSiderealLongitude, getSiderealMotion, type Body, type Motion } from './ephemeris';
import { findRoot, MAX_ITERATIONS } from './root-finding';

export type MotionFunction = (julianDayUt: number) => Motion;

export interface Station {
  julianDayUt: number;
  /** The motion after the station. */
  isRetrograde: boolean;
}

export interface SignIngress extends Station {
  /** The sign entered. */
  signIndex: number;
}

/** A stay in one sign, over [startJulianDay, endJulianDay) in Universal Time. */
export interface SignSpan {
  signIndex: number;
  startJulianDay: number;
  endJulianDay: number;
  /** The body entered the sign moving backwards; false for a span that the range's start cuts. */
  isRetrogradeEntry: boolean;
}

// Newton's method squares its error, so a step this small (9 s) leaves less than 1 ms.
const FINAL_NEWTON_STEP_DAYS = 1e-4;

// Each step is shorter than the body's shortest retrograde run and its fastest transit of a sign.
const SEARCH_STEP_DAYS: Record<Body, number> = {
  sun: 28,
  moon: 1.8,
  mercury: 12,
  venus: 22,
  mars: 35,
  jupiter: 100,
  saturn: 120,
  uranus: 120,
  neptune: 120,
  pluto: 120,
  rahu: 500,
  ketu: 500,
};

/** Returns the Moon's angle ahead of the Sun: 0 at new Moon and 180 at full Moon. */
export function getLunarElongation(julianDayUt: number): Motion {
  const moon = getSiderealMotion('moon', julianDayUt);
  const sun = getSiderealMotion('sun', julianDayUt);
  return {
    longitude: normalizeDegrees(moon.longitude - sun.longitude),
    dailySpeed: moon.dailySpeed - sun.dailySpeed,
  };
}

/**
 * Returns the Julian day near `estimateJulianDay` at which an angle that always increases, such as
 * the longitude of the Sun or the Moon, equals `targetDegrees`.
 */
export function findNearestCrossing(
  getMotion: MotionFunction,
  targetDegrees: number,
  estimateJulianDay: number,
): number {
  let julianDay = estimateJulianDay;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const { longitude, dailySpeed } = getMotion(julianDay);
    const step = subtractAngles(targetDegrees, longitude) / dailySpeed;
    julianDay += step;
    if (Math.abs(step) < FINAL_NEWTON_STEP_DAYS) return julianDay;
  }
  throw new Error(
    `no crossing of targetDegrees ${targetDegrees} near julianDay ${estimateJulianDay}`,
  );
}

/** Like `findNearestCrossing`, but returns the first crossing from `startJulianDay` on. */
export function findNextCrossing(
  getMotion: MotionFunction,
  targetDegrees: number,
  startJulianDay: number,
): number {
  const { longitude, dailySpeed } = getMotion(startJulianDay);
  const estimate = startJulianDay + normalizeDegrees(targetDegrees - longitude) / dailySpeed;
  return findNearestCrossing(getMotion, targetDegrees, estimate);
}

interface Sample extends Motion {
  julianDayUt: number;
}

function sampleMotion(body: Body, julianDayUt: number): Sample {
  const { longitude, dailySpeed } = getSiderealMotion(body, julianDayUt);
  return { julianDayUt, longitude, dailySpeed };
}

/** Calls `visitStep` with the samples at both ends of each search step. */
function forEachStep(
  body: Body,
  startJulianDay: number,
  endJulianDay: number,
  visitStep: (before: Sample, after: Sample) => void,
): void {
  let before = sampleMotion(body, startJulianDay);
  while (before.julianDayUt < endJulianDay) {
    const after = sampleMotion(
      body,
      Math.min(before.julianDayUt + SEARCH_STEP_DAYS[body], endJulianDay),
    );
    visitStep(before, after);
    before = after;
  }
}

function hasStation(before: Sample, after: Sample): boolean {
  return before.dailySpeed < 0 !== after.dailySpeed < 0;
}

function findStationDay(body: Body, before: Sample, after: Sample): number {
  const getSpeed = (julianDay: number) => getSiderealMotion(body, julianDay).dailySpeed;
  return findRoot(getSpeed, before.julianDayUt, after.julianDayUt);
}

/** Returns, in order, the instants at which `body` turns retrograde or direct. */
export function findStations(body: Body, startJulianDay: number, endJulianDay: number): Station[] {
  const stations: Station[] = [];
  forEachStep(body, startJulianDay, endJulianDay, (before, after) => {
    if (!hasStation(before, after)) return;
    stations.push({
      julianDayUt: findStationDay(body, before, after),
      isRetrograde: after.dailySpeed < 0,
    });
  });
  return stations;
}

/** Tells whether the body could leave its sign before a station that follows within `dayCount`. */
function canLeaveSign({ longitude, dailySpeed }: Sample, dayCount: number): boolean {
  const furthestDegree = (longitude % 30) + dailySpeed * dayCount;
  return furthestDegree < 0 || furthestDegree >= 30;
}

/** Returns, in order, every entry of `body` into a sidereal sign, retrograde ones included. */
export function findSignIngresses(
  body: Body,
  startJulianDay: number,
  endJulianDay: number,
): SignIngress[] {
  const ingresses: SignIngress[] = [];

  function collectIngress(before: Sample, after: Sample): void {
    const previousSignIndex = Math.floor(before.longitude / 30);
    const signIndex = Math.floor(after.longitude / 30);
    if (signIndex === previousSignIndex) return;
    const isRetrograde = subtractAngles(after.longitude, before.longitude) < 0;
    const boundary = 30 * (isRetrograde ? previousSignIndex : signIndex);
    const getOffset = (julianDay: number) =>
      subtractAngles(getSiderealLongitude(body, julianDay), boundary);
    const julianDayUt = findRoot(getOffset, before.julianDayUt, after.julianDayUt);
    ingresses.push({ julianDayUt, signIndex, isRetrograde });
  }

  forEachStep(body, startJulianDay, endJulianDay, (before, after) => {
    // Around a station the body can leave a sign and return to it within one step.
    if (hasStation(before, after) && canLeaveSign(before, SEARCH_STEP_DAYS[body])) {
      const station = sampleMotion(body, findStationDay(body, before, after));
      collectIngress(before, station);
      collectIngress(station, after);
    } else {
      collectIngress(before, after);
    }
  });
  return ingresses;
}

/** Splits the range into the stays of `body` in each sign. */
export function findSignSpans(
  body: Body,
  startJulianDay: number,
  endJulianDay: number,
): SignSpan[] {
  const entries = [
    {
      julianDayUt: startJulianDay,
      signIndex: Math.floor(getSiderealLongitude(body, startJulianDay) / 30),
      isRetrograde: false,
    },
    ...findSignIngresses(body, startJulianDay, endJulianDay),
  ];
  return entries.map(({ julianDayUt, signIndex, isRetrograde }, index) => ({
    signIndex,
    startJulianDay: julianDayUt,
    endJulianDay: entries[index + 1]?.julianDayUt ?? endJulianDay,
    isRetrogradeEntry: isRetrograde,
  }));
}
