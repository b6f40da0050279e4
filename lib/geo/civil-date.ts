/** Calendar arithmetic on `YYYY-MM-DD` strings. No function depends on a time zone. */

export const DAY_MS = 86_400_000;
export const ADULT_AGE = 18;

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const EPOCH_WEEKDAY_INDEX = 4;

function parseEpochMs(date: string): number {
  const epochMs = DATE_PATTERN.test(date) ? Date.parse(date) : NaN;
  // Date.parse rolls 30 February over into March.
  return new Date(epochMs).getUTCDate() === Number(date.slice(8)) ? epochMs : NaN;
}

export function isCivilDate(text: string): boolean {
  return !Number.isNaN(parseEpochMs(text));
}

/** Returns the number of days since 1970-01-01. */
export function toEpochDay(date: string): number {
  const epochMs = parseEpochMs(date);
  if (Number.isNaN(epochMs)) {
    throw new RangeError('date is not a calendar date in the form YYYY-MM-DD');
  }
  return epochMs / DAY_MS;
}

export function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Sunday is 0. */
export function getWeekdayIndex(date: string): number {
  return (((toEpochDay(date) + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7;
}

/** Completed years on `date`. In a common year, a 29 February birthday falls on 1 March. */
export function getAgeInYears(birthDate: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}
