import type { ChartFacts, ChartSnapshot, Dasha, HouseFacts, Transit } from './snapshot-schemas.js';
import type { DashaLevel, House, HouseReference, Planet } from './vocabulary.js';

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

export function overlaps(first: DateRange, second: DateRange): boolean {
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
