import { getEarthOrientation, SIDEREAL_DEGREES_PER_DAY } from '../astronomy/earth-orientation';
import { getSiderealMotion } from '../astronomy/ephemeris';
import { findNextCrossing } from '../astronomy/events';
import { computeSiderealAngles } from '../astronomy/houses';
import { fromJulianDay, MILLISECONDS_PER_DAY, toJulianDay } from '../astronomy/julian-day';
import { getItem } from '../collections';
import { toLocalDateTimeAtOffset, type LocalDateTime } from '../geo/time-zone';
import type { BirthChart, Interval } from './chart-types';
import { computeMahadashas, createDashaSeed, DASHA_YEAR_DAYS, type DashaSystem } from './dasha';
import { computePlanetPositions } from './positions';
import { getVargaSignIndex, type Varga } from './vargas';
import { getPlanet } from './zodiac';

const MINUTES_PER_DAY = 1440;
const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_FROM_NOON = [-720, -360, 0, 360, 719];

/** The clock minutes, both included, for which an ascendant stays in the sign that it has. */
export interface AscendantWindow {
  signIndex: number;
  earliest: LocalDateTime;
  latest: LocalDateTime;
  minutesBefore: number;
  minutesAfter: number;
}

export interface AscendantSensitivity {
  d1: AscendantWindow;
  d9: AscendantWindow;
}

/** The Moon's stay in one sign or nakshatra, cut to the day of birth. */
export interface MoonSpan extends Interval {
  index: number;
}

/** A list has more than one item when the value changes during the day. */
export interface MoonDayRange {
  signs: MoonSpan[];
  nakshatras: MoonSpan[];
}

function findAscendantWindow(chart: BirthChart, varga: Varga): AscendantWindow {
  const orientation = getEarthOrientation(toJulianDay(chart.instant));

  function getSignIndexAt(minuteOffset: number): number {
    const siderealTime =
      orientation.siderealTime + (minuteOffset / MINUTES_PER_DAY) * SIDEREAL_DEGREES_PER_DAY;
    const { ascendant } = computeSiderealAngles({ ...orientation, siderealTime }, chart.details);
    return getVargaSignIndex(ascendant, varga);
  }

  const signIndex = getSignIndexAt(0);

  function countStableMinutes(direction: 1 | -1): number {
    let minuteCount = 0;
    while (
      minuteCount < MINUTES_PER_DAY &&
      getSignIndexAt(direction * (minuteCount + 1)) === signIndex
    ) {
      minuteCount += 1;
    }
    return minuteCount;
  }

  function getClockTime(minuteOffset: number): LocalDateTime {
    const instant = new Date(chart.instant.getTime() + minuteOffset * MILLISECONDS_PER_MINUTE);
    return toLocalDateTimeAtOffset(instant, chart.utcOffsetMinutes);
  }

  const minutesBefore = countStableMinutes(-1);
  const minutesAfter = countStableMinutes(1);
  return {
    signIndex,
    earliest: getClockTime(-minutesBefore),
    latest: getClockTime(minutesAfter),
    minutesBefore,
    minutesAfter,
  };
}

/** Returns null when the birth time is unknown. */
export function computeAscendantSensitivity(chart: BirthChart): AscendantSensitivity | null {
  if (!chart.ascendant) return null;
  return { d1: findAscendantWindow(chart, 'd1'), d9: findAscendantWindow(chart, 'd9') };
}

function listMoonSpans(day: Interval, divisionCount: number): MoonSpan[] {
  const getMoonMotion = (julianDayUt: number) => getSiderealMotion('moon', julianDayUt);
  const arc = 360 / divisionCount;
  const spans: MoonSpan[] = [];
  let start = day.start;
  let index = Math.floor(getMoonMotion(toJulianDay(start)).longitude / arc);
  while (start < day.end) {
    const exit = fromJulianDay(
      findNextCrossing(getMoonMotion, (index + 1) * arc, toJulianDay(start)),
    );
    spans.push({ index, start, end: exit < day.end ? exit : day.end });
    start = exit;
    index = (index + 1) % divisionCount;
  }
  return spans;
}

/** Lists every sign and nakshatra that the Moon holds on the civil day of birth. */
export function computeMoonDayRange(chart: BirthChart): MoonDayRange {
  const startMs =
    Date.parse(chart.details.birthDate) - chart.utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
  const day = { start: new Date(startMs), end: new Date(startMs + MILLISECONDS_PER_DAY) };
  return { signs: listMoonSpans(day, 12), nakshatras: listMoonSpans(day, 27) };
}

/**
 * Returns `chart` alone when the birth time is known. Otherwise returns it every six hours through
 * the day of birth, which is often enough to meet each sign, nakshatra, tithi and karana.
 */
export function listPossibleCharts(chart: BirthChart): BirthChart[] {
  if (chart.ascendant) return [chart];
  return MINUTES_FROM_NOON.map((minutes) => {
    const instant = new Date(chart.instant.getTime() + minutes * MILLISECONDS_PER_MINUTE);
    return { ...chart, instant, planets: computePlanetPositions(instant) };
  });
}

export function getMoonSignIndex({ planets }: BirthChart): number {
  return getPlanet(planets, 'moon').signIndex;
}

/** Returns one chart for each possible Moon sign, in order of time; `chart` stands for its own. */
export function listMoonSignCharts(chart: BirthChart): BirthChart[] {
  const candidates = [...listPossibleCharts(chart), chart];
  return [
    ...new Map(candidates.map((candidate) => [getMoonSignIndex(candidate), candidate])).values(),
  ];
}

/** Returns how far an unknown birth time can move the dasha dates from those of noon, in years. */
export function computeDashaUncertaintyYears(chart: BirthChart, system: DashaSystem): number {
  const listMahadashas = (candidate: BirthChart) =>
    computeMahadashas(createDashaSeed(candidate, system));
  // The third period at noon lies within the first round, and after birth, at any time of that day.
  const { lord, start } = getItem(listMahadashas(chart), 2);
  const shiftsMs = listPossibleCharts(chart)
    .flatMap(listMahadashas)
    .filter((period) => period.lord === lord)
    .map((period) => Math.abs(period.start.getTime() - start.getTime()));
  return Math.max(...shiftsMs) / MILLISECONDS_PER_DAY / DASHA_YEAR_DAYS;
}
