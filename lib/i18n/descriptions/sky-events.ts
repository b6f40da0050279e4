import type { SkyEvent } from '../../alerts/sky-events';
import { toLocalDateTime } from '../../geo/time-zone';
import type { Formatter } from '../formatter';

function getTitleKey({ kind, startDate, endDate }: SkyEvent, date: string) {
  if (date < startDate) return `alerts.${kind}.tomorrow` as const;
  if (date === startDate) return `alerts.${kind}.today` as const;
  return date === endDate ? 'alerts.retrograde.lastDay' : 'alerts.retrograde.running';
}

/** Returns the text of an alert that is active on `date`, for the screen and the notification. */
export function describeSkyAlert(
  { t, formatDate, formatTime }: Formatter,
  event: SkyEvent,
  date: string,
  tzName: string,
) {
  return {
    title: t(getTitleKey(event, date)),
    body: t(`alerts.${event.kind}.body`, {
      time: formatTime(toLocalDateTime(event.start, tzName).time),
      start: formatDate(event.startDate, 'dayLongMonth'),
      end: formatDate(event.endDate, 'dayLongMonth'),
    }),
  };
}
