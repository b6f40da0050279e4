/** Conversions between instants and local clock times. None depends on the device's zone. */
import { DAY_MS, toEpochDay } from './civil-date';
import { classifyClock, findZonePeriod, type ClockKind, type ZonePeriod } from './zone-history';

export { isTimeZoneName, type ClockKind } from './zone-history';

export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` or `HH:mm:ss` */
  time: string;
}

export interface ZonedDateTime extends LocalDateTime {
  tzName: string;
}

export interface OffsetInstant {
  instant: Date;
  /** East is positive. Fractional for local mean time. */
  utcOffsetMinutes: number;
}

export interface LocalTimeCandidate extends OffsetInstant {
  clock: ClockKind;
}

export interface LocalTimeResolution {
  kind: 'unique' | 'skipped' | 'repeated';
  /** Unless the time is unique: the offset before the transition, then the offset after it. */
  candidates: [LocalTimeCandidate, ...LocalTimeCandidate[]];
}

/** The last unit of a formatted time. Smaller units are truncated, as on a clock. */
export type TimePrecision = 'minute' | 'second';

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/;

/** Returns the epoch milliseconds at which a UTC clock shows this date and time. */
function toWallClockMs({ date, time }: LocalDateTime): number {
  const match = TIME_PATTERN.exec(time);
  if (!match) throw new RangeError('time is not a 24-hour time in the form HH:mm or HH:mm:ss');
  const seconds = Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
  return toEpochDay(date) * DAY_MS + seconds * 1000;
}

function toOffsetMs(utcOffsetMinutes: number): number {
  return Math.round(utcOffsetMinutes * 60) * 1000;
}

function applyOffset(wallClockMs: number, utcOffsetMinutes: number): OffsetInstant {
  return { instant: new Date(wallClockMs - toOffsetMs(utcOffsetMinutes)), utcOffsetMinutes };
}

function matchPeriods(
  tzName: string,
  wallClockMs: number,
): { kind: LocalTimeResolution['kind']; first: ZonePeriod; second?: ZonePeriod } {
  const toEpochMs = (period: ZonePeriod) => wallClockMs - period.offsetSeconds * 1000;
  // Every UTC offset is under a day, so no earlier period can contain the time.
  let first = findZonePeriod(tzName, wallClockMs - DAY_MS);
  while (first.endMs < wallClockMs + DAY_MS) {
    const second = findZonePeriod(tzName, first.endMs);
    const isBeforeTransition = toEpochMs(first) < first.endMs;
    const isAfterTransition = toEpochMs(second) >= first.endMs;
    if (isBeforeTransition === isAfterTransition) {
      return { kind: isBeforeTransition ? 'repeated' : 'skipped', first, second };
    }
    if (isBeforeTransition) break;
    first = second;
  }
  return { kind: 'unique', first };
}

/** Lists the instants that a local time can mean, and whether clocks skipped or repeated it. */
export function resolveLocalTime(local: ZonedDateTime): LocalTimeResolution {
  const wallClockMs = toWallClockMs(local);
  const { kind, first, second } = matchPeriods(local.tzName, wallClockMs);
  const createCandidate = (period: ZonePeriod): LocalTimeCandidate => ({
    ...applyOffset(wallClockMs, period.offsetSeconds / 60),
    clock: classifyClock(local.tzName, period, wallClockMs - period.offsetSeconds * 1000),
  });
  return {
    kind,
    candidates: second
      ? [createCandidate(first), createCandidate(second)]
      : [createCandidate(first)],
  };
}

/**
 * Converts a local time to an instant. A `utcOffsetMinutes` equal to `Math.round` of a candidate's
 * offset selects that candidate with its exact offset; any other value overrides the zone. Without
 * one, the offset before a transition applies.
 */
export function toInstant(
  local: ZonedDateTime & { utcOffsetMinutes?: number | null },
): OffsetInstant {
  const wallClockMs = toWallClockMs(local);
  const { first, second = first } = matchPeriods(local.tzName, wallClockMs);
  const requestedOffset = local.utcOffsetMinutes ?? first.offsetSeconds / 60;
  const exactOffset = [first.offsetSeconds / 60, second.offsetSeconds / 60].find(
    (offset) => Math.round(offset) === requestedOffset,
  );
  return applyOffset(wallClockMs, exactOffset ?? requestedOffset);
}

/** Tells whether the zone left out the whole of `date` by moving across the date line. */
export function isSkippedDate(date: string, tzName: string): boolean {
  const { instant } = toInstant({ date, time: '12:00', tzName });
  return toLocalDateTime(instant, tzName).date !== date;
}

export function getUtcOffsetMinutes(instant: Date, tzName: string): number {
  return findZonePeriod(tzName, instant.getTime()).offsetSeconds / 60;
}

export function toLocalDateTimeAtOffset(
  instant: Date,
  utcOffsetMinutes: number,
  precision: TimePrecision = 'minute',
): LocalDateTime {
  const isoText = new Date(instant.getTime() + toOffsetMs(utcOffsetMinutes)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, precision === 'second' ? 19 : 16) };
}

export function toLocalDateTime(
  instant: Date,
  tzName: string,
  precision: TimePrecision = 'minute',
): LocalDateTime {
  return toLocalDateTimeAtOffset(instant, getUtcOffsetMinutes(instant, tzName), precision);
}
