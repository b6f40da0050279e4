import { DAY_MS } from '../time.js';
import type { ChartFacts, ChartSnapshot, Dasha, HouseFacts, Transit } from './snapshot-schemas.js';
import type { DashaLevel, House, HouseReference, Planet } from './vocabulary.js';

const DAYS_PER_YEAR = 365;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside [0, ${items.length})`);
  return item;
}

export function getHouseFacts(chart: ChartFacts, house: House): HouseFacts {
  return getItem(chart.houses, house - 1);
}

export function getHouseReference(chart: ChartFacts): HouseReference {
  return chart.ascendant ? 'ascendant' : 'moon';
}

export function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date < endDate;
}

export function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate < second.endDate && second.startDate < first.endDate;
}

export function findDasha(
  snapshot: ChartSnapshot,
  level: DashaLevel,
  date = snapshot.date,
): Dasha | undefined {
  return snapshot.dashas.find((dasha) => dasha.level === level && containsDate(dasha, date));
}

export function findTransit(
  snapshot: ChartSnapshot,
  planet: Planet,
  date = snapshot.date,
): Transit | undefined {
  return snapshot.transits.find((stay) => stay.planet === planet && containsDate(stay, date));
}

const ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export function getElement(signIndex: number): Element {
  return getItem(ELEMENTS, signIndex % ELEMENTS.length);
}

/** Returns the number of days since 1970-01-01. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the part that two overlapping ranges share. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findHighest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));
}

/** Returns the period that covers most of `range`. */
export function findLongest<Period extends DateRange>(
  periods: Period[],
  range: DateRange,
): Period | null {
  const overlapping = periods.filter((period) => doRangesOverlap(period, range));
  if (overlapping.length === 0) return null;
  return findHighest(overlapping, (period) => countDays(intersectRanges(period, range)));
}

export function getYearAhead({ date }: ChartSnapshot): DateRange {
  return { startDate: date, endDate: addDays(date, DAYS_PER_YEAR) };
}

/** Returns Jupiter's longest stay in the year ahead. */
export function findMainJupiterStay(snapshot: ChartSnapshot): Transit | null {
  return findLongest(
    snapshot.transits.filter(({ planet }) => planet === 'jupiter'),
    getYearAhead(snapshot),
  );
}
