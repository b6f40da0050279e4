import { toLocalDateTime } from '../geo/time-zone';
import type { Interval } from '../panchang/span';
import type { Formatter } from './formatter';

const MINUTE_MS = 60_000;
const CLOCK_PATTERN = /\d+:\d\d/;

/** Keeps a time or a date on one line. */
export function replaceBreakingSpaces(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/**
 * Formats instants in the zone `tzName`, to the nearest minute as almanacs do. A time that is not
 * on `displayedDate` carries its own date.
 */
export function createCityClock(
  { t, formatDate, formatTime }: Formatter,
  tzName: string,
  displayedDate: string,
) {
  function localizeInstant(instant: Date) {
    const roundedInstant = new Date(Math.round(instant.getTime() / MINUTE_MS) * MINUTE_MS);
    const { date, time } = toLocalDateTime(roundedInstant, tzName);
    return { date, text: replaceBreakingSpaces(formatTime(time)) };
  }

  function appendDate(text: string, date: string): string {
    return t('panchang.timeWithDate', {
      time: text,
      date: replaceBreakingSpaces(formatDate(date, 'dayMonth')),
    });
  }

  function appendOtherDate(text: string, date: string): string {
    return date === displayedDate ? text : appendDate(text, date);
  }

  function formatInstant(instant: Date): string {
    const { date, text } = localizeInstant(instant);
    return appendOtherDate(text, date);
  }

  function formatInstantWithDate(instant: Date): string {
    const { date, text } = localizeInstant(instant);
    return appendDate(text, date);
  }

  /** States a shared "pm" or part of the day once: "12:13 – 12:55 pm". */
  function formatInterval(interval: Interval): string {
    const start = localizeInstant(interval.start);
    const end = localizeInstant(interval.end);
    if (start.date !== end.date)
      return `${formatInstant(interval.start)} – ${formatInstant(interval.end)}`;
    const hasSameDayPeriod =
      start.text.replace(CLOCK_PATTERN, '') === end.text.replace(CLOCK_PATTERN, '');
    const text = hasSameDayPeriod
      ? end.text.replace(
          CLOCK_PATTERN,
          (endClock) => `${start.text.match(CLOCK_PATTERN)?.[0]} – ${endClock}`,
        )
      : `${start.text} – ${end.text}`;
    return appendOtherDate(text, end.date);
  }

  return { formatInstant, formatInstantWithDate, formatInterval };
}

export type CityClock = ReturnType<typeof createCityClock>;
