import type { ReadingSummary } from '../../api/readings';
import type { Formatter } from '../formatter';

/** Returns the days that a reading covers or, if it is not about a period, the day it was written. */
export function formatReadingPeriod(
  { t, formatDate }: Formatter,
  { kind, periodStart, periodEnd }: ReadingSummary,
): string {
  if (periodEnd === null || kind === 'daily' || kind === 'natal') return formatDate(periodStart);
  const isWeek = kind === 'weekly';
  return t('readings.period', {
    start: formatDate(periodStart, isWeek ? 'dayMonth' : 'monthYear'),
    end: formatDate(periodEnd, isWeek ? 'short' : 'monthYear'),
  });
}
