import { findNextCrossing, findStations, getLunarElongation } from '../astronomy/events';
import { fromJulianDay } from '../astronomy/julian-day';
import { addDays } from '../geo/civil-date';
import { toLocalDateTime } from '../geo/time-zone';
import { getLocalJulianDay } from '../panchang/solar-day';

/** Longer than any retrograde run of Mercury. */
const RETROGRADE_MARGIN_DAYS = 30;

/** The dates are civil dates in the requested zone; a full Moon ends on the date that it starts. */
export interface SkyEvent {
  kind: 'retrograde' | 'fullMoon';
  start: Date;
  startDate: string;
  endDate: string;
}

interface SkyEventQuery {
  startDate: string;
  dayCount: number;
  tzName: string;
}

function createSkyEvent(
  kind: SkyEvent['kind'],
  startJulianDay: number,
  endJulianDay: number,
  tzName: string,
): SkyEvent {
  const start = fromJulianDay(startJulianDay);
  return {
    kind,
    start,
    startDate: toLocalDateTime(start, tzName).date,
    endDate: toLocalDateTime(fromJulianDay(endJulianDay), tzName).date,
  };
}

/** Lists, by start, the full Moons and Mercury retrograde runs that overlap the requested days. */
export function listSkyEvents({ startDate, dayCount, tzName }: SkyEventQuery): SkyEvent[] {
  const rangeStart = getLocalJulianDay(startDate, '00:00', tzName);
  const rangeEnd = getLocalJulianDay(addDays(startDate, dayCount), '00:00', tzName);
  const events: SkyEvent[] = [];

  const stations = findStations(
    'mercury',
    rangeStart - RETROGRADE_MARGIN_DAYS,
    rangeEnd + RETROGRADE_MARGIN_DAYS,
  );
  stations.forEach(({ julianDayUt: start, isRetrograde }, index) => {
    const end = stations[index + 1]?.julianDayUt;
    if (isRetrograde && end !== undefined && start < rangeEnd && end >= rangeStart) {
      events.push(createSkyEvent('retrograde', start, end, tzName));
    }
  });

  let fullMoon = findNextCrossing(getLunarElongation, 180, rangeStart);
  while (fullMoon < rangeEnd) {
    events.push(createSkyEvent('fullMoon', fullMoon, fullMoon, tzName));
    fullMoon = findNextCrossing(getLunarElongation, 180, fullMoon + 1);
  }

  return events.sort((first, second) => first.start.getTime() - second.start.getTime());
}

/** An alert is active from the day before its event through the event's last day. */
export function isAlertActive({ startDate, endDate }: SkyEvent, date: string): boolean {
  return addDays(startDate, -1) <= date && date <= endDate;
}
