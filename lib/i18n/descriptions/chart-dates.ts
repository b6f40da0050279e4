import { toLocalDateTime } from '@/lib/geo/time-zone';
import type { BirthChart, Interval } from '@/lib/jyotish/chart-types';
import type { DateStyle } from '../dates';
import type { Formatter } from '../formatter';

export type ChartDateStyle = DateStyle | 'year';

/** Formats the dates of a chart's periods in the zone of the birth place. */
export function createChartDates({ t, formatDate }: Formatter, chart: BirthChart) {
  function toDate(instant: Date): string {
    const { birthDate, tzName } = chart.details;
    const { date } = toLocalDateTime(instant, tzName);
    // With a manual offset, the zone's date at birth can precede birthDate.
    return instant >= chart.instant && date < birthDate ? birthDate : date;
  }

  function formatInstant(instant: Date, style: ChartDateStyle = 'short'): string {
    const date = toDate(instant);
    return style === 'year' ? date.slice(0, 4) : formatDate(date, style);
  }

  /** States a shared year once: "6 Oct – 18 Dec 2026". */
  function formatRange(
    { start, end }: Interval,
    style: 'year' | 'monthYear' | 'short' = 'short',
  ): string {
    const endText = formatInstant(end, style);
    if (formatInstant(start, style) === endText) return endText;
    const isSameYear = formatInstant(start, 'year') === formatInstant(end, 'year');
    const shortenedStyle = style === 'short' ? 'dayMonth' : 'month';
    return t('kundliSections.shared.range', {
      start: formatInstant(start, isSameYear ? shortenedStyle : style),
      end: endText,
    });
  }

  return { toDate, formatInstant, formatRange };
}

export type ChartDates = ReturnType<typeof createChartDates>;
