import { addDays, countDaysBetween } from '../geo/civil-date';
import type { GeoLocation } from '../geo/location';
import { createRange } from '../collections';
import type { DateRange } from './festivals';
import { findLunation, type Lunation } from './lunar-month';
import { isDayBlocked, type LunationLookup, type MuhuratBlocker } from './muhurat-blockers';
import { compareWindows, createMuhuratWindow, type MuhuratWindow } from './muhurat-ranking';
import { listAllowedSpans, MUHURAT_RULES, type MuhuratEventType } from './muhurat-rules';
import { assertPanchangDate, createSolarCalendar, LAST_PANCHANG_DATE } from './solar-day';
import { containsTime } from './span';

export const MAX_MUHURAT_DAY_COUNT = 90;
const NEXT_WINDOW_SEARCH_DAY_COUNT = 366;

export interface MuhuratQuery extends GeoLocation, DateRange {
  eventType: MuhuratEventType;
  /** The sidereal Moon longitude of the person to rank the windows for. */
  natalMoonLongitude?: number;
}

export interface BlockedPeriod extends DateRange {
  blocker: MuhuratBlocker;
}

export function isMuhuratRange({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_MUHURAT_DAY_COUNT;
}

function listQueryDates({ startDate, endDate }: DateRange): string[] {
  if (!isMuhuratRange({ startDate, endDate })) {
    throw new RangeError(
      `startDate ${startDate} to endDate ${endDate} must span 1 to ${MAX_MUHURAT_DAY_COUNT} days`,
    );
  }
  assertPanchangDate(startDate);
  assertPanchangDate(endDate);
  return createRange(countDaysBetween(startDate, endDate) + 1).map((offset) =>
    addDays(startDate, offset),
  );
}

/** The lookup keeps its last result, because a search moves through the days in order. */
function createLunationLookup(): LunationLookup {
  let lunation: Lunation | undefined;
  return (julianDayUt) => {
    if (!lunation || !containsTime(lunation, julianDayUt)) lunation = findLunation(julianDayUt);
    return lunation;
  };
}

function createDayJudge(query: MuhuratQuery) {
  const rule = MUHURAT_RULES[query.eventType];
  const calendar = createSolarCalendar(query);
  const getLunation = createLunationLookup();
  const isBlocked = (blocker: MuhuratBlocker, date: string) =>
    isDayBlocked(blocker, calendar.getDay(date), getLunation);

  function listWindows(date: string): MuhuratWindow[] {
    if (rule.blockers.some((blocker) => isBlocked(blocker, date))) return [];
    const day = calendar.getDay(date);
    return listAllowedSpans(rule, day).map((span) =>
      createMuhuratWindow(day, span, query.natalMoonLongitude),
    );
  }

  return { isBlocked, listWindows };
}

/** Returns every window of the range, best first. Throws a RangeError beyond 90 days. */
export function findMuhuratWindows(query: MuhuratQuery): MuhuratWindow[] {
  return listQueryDates(query).flatMap(createDayJudge(query).listWindows).sort(compareWindows);
}

/** Returns the periods that rule out days of the range, with their full extent, in order. */
export function listBlockedPeriods(query: MuhuratQuery): BlockedPeriod[] {
  const { isBlocked } = createDayJudge(query);

  function findLastBlockedDate(blocker: MuhuratBlocker, blockedDate: string, step: 1 | -1): string {
    let date = blockedDate;
    while (isBlocked(blocker, addDays(date, step))) date = addDays(date, step);
    return date;
  }

  const periods: BlockedPeriod[] = [];
  for (const date of listQueryDates(query)) {
    for (const blocker of MUHURAT_RULES[query.eventType].blockers) {
      const isListed = periods.some(
        (period) => period.blocker === blocker && date <= period.endDate,
      );
      if (isListed || !isBlocked(blocker, date)) continue;
      periods.push({
        blocker,
        startDate: findLastBlockedDate(blocker, date, -1),
        endDate: findLastBlockedDate(blocker, date, 1),
      });
    }
  }
  return periods;
}

/** Returns the first window within a year after the range, or null. */
export function findNextMuhuratWindow(query: MuhuratQuery): MuhuratWindow | null {
  const { listWindows } = createDayJudge(query);
  const dayCount = Math.min(
    NEXT_WINDOW_SEARCH_DAY_COUNT,
    countDaysBetween(query.endDate, LAST_PANCHANG_DATE),
  );
  for (let offset = 1; offset <= dayCount; offset += 1) {
    const [firstWindow] = listWindows(addDays(query.endDate, offset));
    if (firstWindow) return firstWindow;
  }
  return null;
}
