import { fromJulianDay, toJulianDay } from '../astronomy/julian-day';
import { findSunEvents, type SunEvents } from '../astronomy/rise-set';
import { addDays, getWeekdayIndex, isCivilDate } from '../geo/civil-date';
import type { GeoLocation } from '../geo/location';
import { toInstant, toLocalDateTime } from '../geo/time-zone';
import type { Span } from './span';

export const FIRST_PANCHANG_DATE = '1900-01-01';
export const LAST_PANCHANG_DATE = '2100-12-31';

const QUARTER_DAY = 0.25;

/**
 * The Vedic day, from sunrise to the next sunrise. Where the Sun does not rise or set, the
 * boundaries fall six hours either side of solar noon.
 */
export interface SolarDay extends Span, SunEvents {
  date: string;
  weekdayIndex: number;
  daytime: Span;
  night: Span;
}

/** The solar days of one location. Each day is calculated once. */
export interface SolarCalendar {
  location: GeoLocation;
  getDay(date: string): SolarDay;
  getNextDay(day: SolarDay): SolarDay;
  getPreviousDay(day: SolarDay): SolarDay;
  /** Returns the day whose span contains `julianDayUt`. */
  getDayAt(julianDayUt: number): SolarDay;
}

export function isPanchangDate(text: string): boolean {
  return isCivilDate(text) && FIRST_PANCHANG_DATE <= text && text <= LAST_PANCHANG_DATE;
}

export function assertPanchangDate(date: string): void {
  if (!isPanchangDate(date)) {
    throw new RangeError(
      `date ${date} is not a date in the Panchang range [${FIRST_PANCHANG_DATE}, ${LAST_PANCHANG_DATE}]`,
    );
  }
}

export function getLocalJulianDay(date: string, time: string, tzName: string): number {
  return toJulianDay(toInstant({ date, time, tzName }).instant);
}

export function getCivilDate(julianDayUt: number, tzName: string): string {
  return toLocalDateTime(fromJulianDay(julianDayUt), tzName).date;
}

function cacheByDate<Value>(compute: (date: string) => Value): (date: string) => Value {
  const valuesByDate = new Map<string, Value>();
  return (date) => {
    const value = valuesByDate.get(date) ?? compute(date);
    valuesByDate.set(date, value);
    return value;
  };
}

function getDayStart({ sunrise, solarNoon }: SunEvents): number {
  return sunrise ?? solarNoon - QUARTER_DAY;
}

export function createSolarCalendar(location: GeoLocation): SolarCalendar {
  const getSunEvents = cacheByDate((date) =>
    findSunEvents(getLocalJulianDay(date, '12:00', location.tzName), location),
  );

  const getDay = cacheByDate((date): SolarDay => {
    const events = getSunEvents(date);
    const start = getDayStart(events);
    const end = getDayStart(getSunEvents(addDays(date, 1)));
    const nightStart = events.sunset ?? events.solarNoon + QUARTER_DAY;
    return {
      ...events,
      date,
      weekdayIndex: getWeekdayIndex(date),
      start,
      end,
      daytime: { start, end: nightStart },
      night: { start: nightStart, end },
    };
  });

  const getNextDay = (day: SolarDay) => getDay(addDays(day.date, 1));
  const getPreviousDay = (day: SolarDay) => getDay(addDays(day.date, -1));

  function getDayAt(julianDayUt: number): SolarDay {
    const day = getDay(getCivilDate(julianDayUt, location.tzName));
    if (julianDayUt < day.start) return getPreviousDay(day);
    // Near the midnight Sun, a sunrise can precede civil midnight.
    return julianDayUt < day.end ? day : getNextDay(day);
  }

  return { location, getDay, getNextDay, getPreviousDay, getDayAt };
}
