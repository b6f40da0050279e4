import { MILLISECONDS_PER_DAY } from '../astronomy/julian-day';
import type { BirthChart, Interval } from './chart-types';
import { DASHA_CYCLES, findLordAt, listLordsFrom, type DashaSystem } from './dasha-systems';
import { containsInstant, doIntervalsOverlap } from './intervals';
import { getPlanet, type Planet } from './zodiac';

export { DASHA_SYSTEMS, type DashaSystem } from './dasha-systems';

/** The sidereal year. */
export const DASHA_YEAR_DAYS = 365.256364;
const YEAR_MILLISECONDS = DASHA_YEAR_DAYS * MILLISECONDS_PER_DAY;

export type DashaLevel = 'mahadasha' | 'antardasha' | 'pratyantardasha';

const SUB_LEVELS: Record<DashaLevel, DashaLevel | null> = {
  mahadasha: 'antardasha',
  antardasha: 'pratyantardasha',
  pratyantardasha: null,
};

export interface DashaSeed {
  system: DashaSystem;
  moonLongitude: number;
  birthInstant: Date;
}

export interface DashaPeriod extends Interval {
  system: DashaSystem;
  level: DashaLevel;
  lord: Planet;
  /** Earlier than `start` for a period that was running at birth. Sub-periods count from here. */
  notionalStart: Date;
}

export interface DashaBalance {
  lord: Planet;
  /** The years of the first mahadasha that remain at birth. */
  years: number;
  /** The same span in whole years, months of a twelfth of a year, and days. */
  duration: { years: number; months: number; days: number };
}

export function createDashaSeed(chart: BirthChart, system: DashaSystem = 'vimshottari'): DashaSeed {
  return {
    system,
    moonLongitude: getPlanet(chart.planets, 'moon').longitude,
    birthInstant: chart.instant,
  };
}

function findBirthLord({ system, moonLongitude }: Omit<DashaSeed, 'birthInstant'>) {
  const { lords, firstNakshatraIndex, nakshatraCount } = DASHA_CYCLES[system];
  const position = ((moonLongitude * 27) / 360 + 27 - firstNakshatraIndex) % nakshatraCount;
  return findLordAt(lords, position, (lord) => lord.nakshatraCount);
}

export function computeDashaBalance(seed: Omit<DashaSeed, 'birthInstant'>): DashaBalance {
  const { lord, years: fullYears, elapsedFraction } = findBirthLord(seed);
  const years = fullYears * (1 - elapsedFraction);
  const months = years * 12;
  return {
    lord,
    years,
    duration: {
      years: Math.floor(years),
      months: Math.floor(months) % 12,
      days: Math.floor(((months % 1) * DASHA_YEAR_DAYS) / 12),
    },
  };
}

/** Shares `notionalStart` to `end` among all lords, and drops what lies before `start`. */
function dividePeriod(period: Omit<DashaPeriod, 'level'>, level: DashaLevel): DashaPeriod[] {
  const { system } = period;
  const originMs = period.notionalStart.getTime();
  const lengthMs = period.end.getTime() - originMs;
  const periods: DashaPeriod[] = [];
  let elapsedYears = 0;
  let notionalStart = period.notionalStart;
  for (const { lord, years } of listLordsFrom(system, period.lord)) {
    elapsedYears += years;
    const end = new Date(
      originMs + Math.round(lengthMs * (elapsedYears / DASHA_CYCLES[system].totalYears)),
    );
    if (end.getTime() > period.start.getTime()) {
      const start = notionalStart.getTime() < period.start.getTime() ? period.start : notionalStart;
      periods.push({ system, level, lord, start, end, notionalStart });
    }
    notionalStart = end;
  }
  return periods;
}

/**
 * Returns one round of mahadashas from birth on, and as many of the next round as it takes to
 * include `throughInstant`.
 */
export function computeMahadashas(
  seed: DashaSeed,
  throughInstant = seed.birthInstant,
): DashaPeriod[] {
  const { system, birthInstant } = seed;
  const { lord, years, elapsedFraction } = findBirthLord(seed);
  const cycleMs = Math.round(DASHA_CYCLES[system].totalYears * YEAR_MILLISECONDS);
  const listRound = (start: Date, notionalStartMs: number) =>
    dividePeriod(
      {
        system,
        lord,
        start,
        notionalStart: new Date(notionalStartMs),
        end: new Date(notionalStartMs + cycleMs),
      },
      'mahadasha',
    );

  const originMs = birthInstant.getTime() - Math.round(years * elapsedFraction * YEAR_MILLISECONDS);
  const periods = listRound(birthInstant, originMs);
  for (let startMs = originMs + cycleMs; startMs <= throughInstant.getTime(); startMs += cycleMs) {
    periods.push(
      ...listRound(new Date(startMs), startMs).filter(({ start }) => start <= throughInstant),
    );
  }
  return periods;
}

/** Returns the periods one level down, which tile `period`; none for a pratyantardasha. */
export function computeSubPeriods(period: DashaPeriod): DashaPeriod[] {
  const level = SUB_LEVELS[period.level];
  return level ? dividePeriod(period, level) : [];
}

/** Returns the mahadasha, antardasha and pratyantardasha at `instant`; none before birth. */
export function findRunningDashas(seed: DashaSeed, instant: Date): DashaPeriod[] {
  function findChain(periods: DashaPeriod[]): DashaPeriod[] {
    const period = periods.find((candidate) => containsInstant(candidate, instant));
    return period ? [period, ...findChain(computeSubPeriods(period))] : [];
  }
  return findChain(computeMahadashas(seed, instant));
}

/** Returns, unclipped and in order, the antardashas that overlap `range`. */
export function listAntardashas(
  seed: DashaSeed,
  range: Interval,
): (DashaPeriod & { mahadashaLord: Planet })[] {
  return computeMahadashas(seed, range.end)
    .filter((mahadasha) => doIntervalsOverlap(mahadasha, range))
    .flatMap((mahadasha) =>
      computeSubPeriods(mahadasha)
        .filter((antardasha) => doIntervalsOverlap(antardasha, range))
        .map((antardasha) => ({ ...antardasha, mahadashaLord: mahadasha.lord })),
    );
}
