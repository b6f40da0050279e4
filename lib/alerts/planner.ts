import type { NotificationPreferences } from '../api/notifications';
import { createRange } from '../collections';
import { addDays } from '../geo/civil-date';
import { toLocalDateTime } from '../geo/time-zone';
import { describeSkyAlert } from '../i18n/descriptions/sky-events';
import { describeTip } from '../i18n/descriptions/today';
import type { Formatter } from '../i18n/formatter';
import type { AlertDetails, AlertKind } from '../services/notifier';
import { getTip } from '../today/tips';
import { getAlertInstant } from './alert-time';
import { listSkyEvents } from './sky-events';

// iOS keeps 64 pending alerts. A year has at most 13 full Moons and 4 retrograde runs.
const TIP_DAY_COUNT = 42;
const SKY_EVENT_DAY_COUNT = 365;
/** iOS rejects a trigger that has passed by the time that it is scheduled. */
const MIN_LEAD_MS = 10_000;

export interface PlannedAlert extends AlertDetails {
  kind: AlertKind;
  localHour: number;
  date: string;
}

interface PlanInput {
  preferences: NotificationPreferences;
  now: Date;
  tzName: string;
  formatter: Formatter;
}

/** Returns every future alert that `preferences` enable, at most one for each kind and date. */
export function planAlerts({ preferences, now, tzName, formatter }: PlanInput): PlannedAlert[] {
  const { localHour } = preferences;
  const today = toLocalDateTime(now, tzName).date;

  const tipAlerts = createRange(TIP_DAY_COUNT).map((dayOffset) => {
    const date = addDays(today, dayOffset);
    return { kind: 'dailyTip' as const, date, ...describeTip(formatter, getTip(date)) };
  });
  const skyAlerts = listSkyEvents({ startDate: today, dayCount: SKY_EVENT_DAY_COUNT, tzName }).map(
    (event) => {
      const date = addDays(event.startDate, -1);
      return { kind: event.kind, date, ...describeSkyAlert(formatter, event, date, tzName) };
    },
  );

  return [...tipAlerts, ...skyAlerts]
    .filter(({ kind }) => preferences[kind])
    .filter(
      ({ date }) =>
        getAlertInstant(localHour, date, tzName).getTime() > now.getTime() + MIN_LEAD_MS,
    )
    .map((alert) => ({ ...alert, localHour, tzName }));
}
