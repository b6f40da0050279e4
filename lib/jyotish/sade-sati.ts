import type { Interval } from './chart-types';
import { addYears, containsInstant } from './intervals';
import { listTransitSpans, type TransitSpan } from './transit-spans';
import { getHouse, type House } from './zodiac';

export type SadeSatiPhase = 'rising' | 'peak' | 'setting' | 'dhaiya';

/** One unbroken stay of Saturn in one sign. */
export interface SadeSatiPeriod extends TransitSpan {
  phase: SadeSatiPhase;
  houseFromMoon: House;
}

/** One Sade Sati or dhaiya, from Saturn's first entry to its last exit. */
export interface SaturnCycle extends Interval {
  kind: 'sadeSati' | 'dhaiya';
  periods: SadeSatiPeriod[];
}

export interface SadeSatiTimeline extends Interval {
  cycles: SaturnCycle[];
  currentCycle: SaturnCycle | null;
  /** Null outside a cycle, and inside one while Saturn has stepped out before a re-entry. */
  currentPeriod: SadeSatiPeriod | null;
  nextSadeSati: SaturnCycle | null;
}

const TIMELINE_YEARS = 100;

const PHASES_BY_HOUSE: Partial<Record<House, SadeSatiPhase>> = {
  12: 'rising',
  1: 'peak',
  2: 'setting',
  4: 'dhaiya',
  8: 'dhaiya',
};

// Saturn is back within a year of a temporary exit, and takes longer to reach the next cycle.
const MAX_GAP_YEARS = 1;
// The search runs this far past the timeline, so that the last cycle has its real end.
const MAX_CYCLE_YEARS = 10;

/** Every ingress starts a new period, retrograde ones included. The range cuts both ends. */
export function findSadeSatiPeriods(query: {
  moonSignIndex: number;
  startInstant: Date;
  endInstant: Date;
}): SadeSatiPeriod[] {
  return listTransitSpans('saturn', { start: query.startInstant, end: query.endInstant }).flatMap(
    (span) => {
      const houseFromMoon = getHouse(span.signIndex, query.moonSignIndex);
      const phase = PHASES_BY_HOUSE[houseFromMoon];
      return phase ? [{ ...span, phase, houseFromMoon }] : [];
    },
  );
}

function groupIntoCycles(periods: SadeSatiPeriod[]): SaturnCycle[] {
  const cycles: SaturnCycle[] = [];
  for (const period of periods) {
    const kind = period.phase === 'dhaiya' ? 'dhaiya' : 'sadeSati';
    const cycle = cycles.at(-1);
    if (cycle?.kind === kind && period.start < addYears(cycle.end, MAX_GAP_YEARS)) {
      cycle.periods.push(period);
      cycle.end = period.end;
    } else {
      cycles.push({ kind, start: period.start, end: period.end, periods: [period] });
    }
  }
  return cycles;
}

/** Lists the cycles that begin in the 100 years from birth, or up to `now` if that is later. */
export function computeSadeSatiTimeline(query: {
  moonSignIndex: number;
  birthInstant: Date;
  now: Date;
}): SadeSatiTimeline {
  const { moonSignIndex, birthInstant, now } = query;
  const end = new Date(Math.max(addYears(birthInstant, TIMELINE_YEARS).getTime(), now.getTime()));
  const periods = findSadeSatiPeriods({
    moonSignIndex,
    startInstant: birthInstant,
    endInstant: addYears(end, MAX_CYCLE_YEARS),
  });
  const cycles = groupIntoCycles(periods).filter(({ start }) => start <= end);
  return {
    start: birthInstant,
    end,
    cycles,
    currentCycle: cycles.find((cycle) => containsInstant(cycle, now)) ?? null,
    currentPeriod: periods.find((period) => containsInstant(period, now)) ?? null,
    nextSadeSati: cycles.find(({ kind, start }) => kind === 'sadeSati' && start > now) ?? null,
  };
}
