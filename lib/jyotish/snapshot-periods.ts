import { getItem } from '../collections';
import { addDays, getWeekdayIndex } from '../geo/civil-date';
import { toInstant, toLocalDateTime } from '../geo/time-zone';
import type { BirthChart, Interval } from './chart-types';
import { computeMahadashas, computeSubPeriods, createDashaSeed, type DashaPeriod } from './dasha';
import { computeGochar, isFavourableTransit } from './gochar';
import { addYears, doIntervalsOverlap } from './intervals';
import { getTara } from './match/kootas';
import { createMoonProfile } from './match/moon-profile';
import { computePlanetPositions, getReferencePosition } from './positions';
import { computeSadeSatiTimeline } from './sade-sati';
import { mapPlanets } from './snapshot-chart';
import { findTimingWindows, TIMING_TOPICS } from './timing';
import { listTransitSpans } from './transit-spans';
import { getHouse, getPlanet, PLANETS, type Planet } from './zodiac';

/** The day from which a snapshot looks ahead, in the zone of the user's city. */
export interface SnapshotDay {
  date: string;
  tzName: string;
}

const HORIZON_YEARS = 10;
const PRATYANTARDASHA_HORIZON_YEARS = 1;
// Saturn's stay is the longest. With this margin, no stay in the horizon has a clipped date.
const MAX_STAY_YEARS = 3;
const SLOW_PLANETS: readonly Planet[] = ['jupiter', 'saturn', 'rahu'];
const DAYS_PER_WEEK = 7;

function getNoon({ date, tzName }: SnapshotDay): Date {
  return toInstant({ date, time: '12:00', tzName }).instant;
}

function getHorizon(day: SnapshotDay, yearCount = HORIZON_YEARS): Interval {
  const start = getNoon(day);
  return { start, end: addYears(start, yearCount) };
}

function toDateRange({ start, end }: Interval, { tzName }: SnapshotDay) {
  return {
    startDate: toLocalDateTime(start, tzName).date,
    endDate: toLocalDateTime(end, tzName).date,
  };
}

/** Dasha dates need the birth time, so without one the list is empty. */
export function listDashas(chart: BirthChart, day: SnapshotDay) {
  if (!chart.ascendant) return [];
  const horizon = getHorizon(day);
  const selectWithin = (range: Interval, periods: DashaPeriod[]) =>
    periods.filter((period) => doIntervalsOverlap(period, range));

  const mahadashas = selectWithin(horizon, computeMahadashas(createDashaSeed(chart), horizon.end));
  const antardashas = selectWithin(horizon, mahadashas.flatMap(computeSubPeriods));
  const pratyantardashas = selectWithin(
    getHorizon(day, PRATYANTARDASHA_HORIZON_YEARS),
    antardashas.flatMap(computeSubPeriods),
  );
  return [...mahadashas, ...antardashas, ...pratyantardashas].map((period) => ({
    level: period.level,
    lord: period.lord,
    ...toDateRange(period, day),
  }));
}

function locateSign(chart: BirthChart, signIndex: number) {
  return {
    signIndex,
    house: getHouse(signIndex, getReferencePosition(chart).signIndex),
    houseFromMoon: getHouse(signIndex, getPlanet(chart.planets, 'moon').signIndex),
  };
}

export function listSlowTransits(chart: BirthChart, day: SnapshotDay) {
  const horizon = getHorizon(day);
  const searchRange = {
    start: addYears(horizon.start, -MAX_STAY_YEARS),
    end: addYears(horizon.end, MAX_STAY_YEARS),
  };
  return SLOW_PLANETS.flatMap((planet) =>
    listTransitSpans(planet, searchRange)
      .filter((span) => doIntervalsOverlap(span, horizon))
      .map((span) => {
        const location = locateSign(chart, span.signIndex);
        const isFavourable = isFavourableTransit(planet, location.houseFromMoon);
        return { planet, ...location, isFavourable, ...toDateRange(span, day) };
      }),
  );
}

export function listWeekDays(chart: BirthChart, { date: firstDate, tzName }: SnapshotDay) {
  const natalMoon = createMoonProfile(getPlanet(chart.planets, 'moon').longitude);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    const positions = computePlanetPositions(getNoon({ date, tzName }));
    const gochar = computeGochar(positions, natalMoon.signIndex);
    const moon = createMoonProfile(getPlanet(positions, 'moon').longitude);
    return {
      date,
      // The first seven of PLANETS rule Sunday to Saturday.
      weekdayLord: getItem(PLANETS, getWeekdayIndex(date)),
      nakshatraIndex: moon.nakshatraIndex,
      tara: getTara(natalMoon, moon),
      transits: mapPlanets((planet) => {
        const { signIndex, isRetrograde } = getPlanet(positions, planet);
        const { effect } = getPlanet(gochar, planet);
        return { ...locateSign(chart, signIndex), effect, isRetrograde };
      }),
    };
  });
}

export function findSaturnCycles(chart: BirthChart, day: SnapshotDay) {
  const { currentCycle, currentPeriod, nextSadeSati } = computeSadeSatiTimeline({
    moonSignIndex: getPlanet(chart.planets, 'moon').signIndex,
    birthInstant: chart.instant,
    now: getNoon(day),
  });
  return {
    saturnCycle: currentCycle && {
      kind: currentCycle.kind,
      phase: currentPeriod && currentPeriod.phase,
      ...toDateRange(currentCycle, day),
    },
    nextSadeSati: nextSadeSati && toDateRange(nextSadeSati, day),
  };
}

export function listTimingWindows(chart: BirthChart, day: SnapshotDay) {
  const { start: startInstant, end: endInstant } = getHorizon(day);
  return TIMING_TOPICS.flatMap((topic) =>
    findTimingWindows({ chart, topic, startInstant, endInstant }).map((window) => ({
      topic,
      strength: window.strength,
      ...toDateRange(window, day),
      antardashaLord: window.dasha && window.dasha.antardashaLord,
      jupiterSignIndex: window.jupiterSignIndex,
    })),
  );
}
