import { getLunarElongation } from '../astronomy/events';
import { fromJulianDay } from '../astronomy/julian-day';
import { findLimbStart, getLimbIndex } from './limbs';
import { getPaksha } from './names';
import { getTimeAtFraction, type Span } from './span';

const MEAN_SYNODIC_MONTH_DAYS = 29.530589;
const VIKRAM_SAMVAT_OFFSET_YEARS = 57;
const SHAKA_SAMVAT_OFFSET_YEARS = -78;

export type MonthSystem = 'purnimanta' | 'amanta';

export interface LunarMonth {
  /** Chaitra is 0. */
  index: number;
  isAdhika: boolean;
}

/** An amanta month: the span from one new Moon to the next. */
export interface Lunation extends Span, LunarMonth {
  /** It holds two sankrantis, and so also stands for month `index + 1`. */
  isKshaya: boolean;
}

function createLunation(start: number, end: number): Lunation {
  const startSignIndex = getLimbIndex('sunSign', start);
  const sankrantiCount = (getLimbIndex('sunSign', end) - startSignIndex + 12) % 12;
  return {
    start,
    end,
    // The month that starts with the Sun in Pisces is Chaitra.
    index: (startSignIndex + 1) % 12,
    isAdhika: sankrantiCount === 0,
    isKshaya: sankrantiCount === 2,
  };
}

function findNewMoon(estimateJulianDay: number): number {
  return findLimbStart('tithi', 0, estimateJulianDay);
}

/** Returns the lunation that contains `julianDayUt`. */
export function findLunation(julianDayUt: number): Lunation {
  const elapsedFraction = getLunarElongation(julianDayUt).longitude / 360;
  const start = findNewMoon(julianDayUt - elapsedFraction * MEAN_SYNODIC_MONTH_DAYS);
  return createLunation(start, findNewMoon(start + MEAN_SYNODIC_MONTH_DAYS));
}

/** Lists the lunations that overlap `range`, in order. */
export function listLunations(range: Span): Lunation[] {
  let lunation = findLunation(range.start);
  const lunations = [lunation];
  while (lunation.end < range.end) {
    lunation = createLunation(lunation.end, findNewMoon(lunation.end + MEAN_SYNODIC_MONTH_DAYS));
    lunations.push(lunation);
  }
  return lunations;
}

/** `tithiIndex` can be 30, for the first tithi of the next lunation. */
export function findTithiSpan(lunation: Lunation, tithiIndex: number): Span {
  const findStart = (index: number) =>
    findLimbStart('tithi', index, getTimeAtFraction(lunation, index / 30));
  return { start: findStart(tithiIndex), end: findStart(tithiIndex + 1) };
}

/** A Krishna paksha takes the next month's name, except in an adhika month. */
function getPurnimantaMonth(lunation: Lunation, tithiIndex: number): LunarMonth {
  const { index, isAdhika, isKshaya } = lunation;
  if (isAdhika || getPaksha(tithiIndex) === 'shukla') return { index, isAdhika };
  return { index: (index + (isKshaya ? 2 : 1)) % 12, isAdhika };
}

export function getMonths(lunation: Lunation, tithiIndex: number): Record<MonthSystem, LunarMonth> {
  return {
    amanta: { index: lunation.index, isAdhika: lunation.isAdhika },
    purnimanta: getPurnimantaMonth(lunation, tithiIndex),
  };
}

/** Both eras advance at the new Moon that starts Chaitra. */
export function getSamvatYears(lunation: Lunation): { vikramSamvat: number; shakaSamvat: number } {
  // The estimate lies within a month of the start of Chaitra, far from 1 January.
  const chaitraEstimate = lunation.start - lunation.index * MEAN_SYNODIC_MONTH_DAYS;
  const year = fromJulianDay(chaitraEstimate).getUTCFullYear();
  return {
    vikramSamvat: year + VIKRAM_SAMVAT_OFFSET_YEARS,
    shakaSamvat: year + SHAKA_SAMVAT_OFFSET_YEARS,
  };
}
