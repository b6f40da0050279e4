import { createRange } from '@/lib/collections';
import { addDays, getWeekdayIndex } from '@/lib/geo/civil-date';
import type { DateRange } from '@/lib/panchang/festivals';

function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** Returns the first and last dates of the Gregorian month of `date`. */
export function getMonthRange(date: string): DateRange {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDays(getMonthStart(addDays(startDate, 31)), -1) };
}

/** Returns the month's weeks from Sunday to Saturday, with the neighbouring dates that fill them. */
export function listWeeks({ startDate, endDate }: DateRange): string[][] {
  const leadingDayCount = getWeekdayIndex(startDate);
  const weekCount = Math.ceil((leadingDayCount + Number(endDate.slice(8))) / 7);
  return createRange(weekCount).map((weekIndex) =>
    createRange(7, 7 * weekIndex - leadingDayCount).map((offset) => addDays(startDate, offset)),
  );
}
