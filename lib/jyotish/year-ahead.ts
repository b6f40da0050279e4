import { findSignIngresses, findStations } from '../astronomy/events';
import { fromJulianDay, toJulianDay } from '../astronomy/julian-day';
import type { BirthChart, Interval } from './chart-types';
import {
  computeMahadashas,
  computeSubPeriods,
  createDashaSeed,
  type DashaLevel,
  type DashaPeriod,
} from './dasha';
import { containsInstant, doIntervalsOverlap } from './intervals';
import { getHouse, getPlanet, type House, type Planet } from './zodiac';

const INGRESS_PLANETS: readonly Planet[] = ['sun', 'mars', 'jupiter', 'saturn', 'rahu', 'ketu'];
const STATION_PLANETS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;

/** The planets that stay in a sign for a year or more. Ketu always moves with Rahu. */
export const SLOW_PLANETS: readonly Planet[] = ['jupiter', 'saturn', 'rahu'];

export type YearEvent = { instant: Date } & (
  | {
      kind: 'ingress';
      planet: Planet;
      signIndex: number;
      houseFromMoon: House;
      isRetrograde: boolean;
    }
  | { kind: 'station'; planet: (typeof STATION_PLANETS)[number]; isRetrograde: boolean }
  | { kind: 'dasha'; planet: Planet; level: DashaLevel }
);

export function isMajorEvent(event: YearEvent): boolean {
  if (event.kind === 'dasha') return event.level !== 'pratyantardasha';
  return event.kind === 'ingress' && SLOW_PLANETS.includes(event.planet);
}

/** A sub-period that starts together with its parent is not a separate change. */
function listDashaChanges(periods: DashaPeriod[], range: Interval, parentStart: Date): YearEvent[] {
  return periods
    .filter((period) => doIntervalsOverlap(period, range))
    .flatMap((period) => {
      const changes = listDashaChanges(computeSubPeriods(period), range, period.start);
      if (period.start > parentStart && containsInstant(range, period.start)) {
        changes.push({
          kind: 'dasha',
          instant: period.start,
          planet: period.lord,
          level: period.level,
        });
      }
      return changes;
    });
}

/**
 * Returns the ingresses, stations and Vimshottari changes of `range`, in order. Dasha dates need
 * the birth time, so without one they are left out.
 */
export function listYearEvents(chart: BirthChart, range: Interval): YearEvent[] {
  const startJulianDay = toJulianDay(range.start);
  const endJulianDay = toJulianDay(range.end);
  const moonSignIndex = getPlanet(chart.planets, 'moon').signIndex;

  const ingresses = INGRESS_PLANETS.flatMap((planet) =>
    findSignIngresses(planet, startJulianDay, endJulianDay).map(
      ({ julianDayUt, signIndex, isRetrograde }): YearEvent => ({
        kind: 'ingress',
        instant: fromJulianDay(julianDayUt),
        planet,
        signIndex,
        houseFromMoon: getHouse(signIndex, moonSignIndex),
        isRetrograde,
      }),
    ),
  );
  const stations = STATION_PLANETS.flatMap((planet) =>
    findStations(planet, startJulianDay, endJulianDay).map(
      ({ julianDayUt, isRetrograde }): YearEvent => ({
        kind: 'station',
        instant: fromJulianDay(julianDayUt),
        planet,
        isRetrograde,
      }),
    ),
  );
  const mahadashas = chart.ascendant ? computeMahadashas(createDashaSeed(chart), range.end) : [];
  return [...ingresses, ...stations, ...listDashaChanges(mahadashas, range, chart.instant)].sort(
    (first, second) => first.instant.getTime() - second.instant.getTime(),
  );
}
