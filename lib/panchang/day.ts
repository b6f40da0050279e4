import { fromJulianDay } from '../astronomy/julian-day';
import { findMoonrise } from '../astronomy/rise-set';
import { addDays } from '../geo/civil-date';
import type { GeoLocation } from '../geo/location';
import { computeDayPeriods, type DayPeriods } from './day-periods';
import { toOptionalInstant } from './instant';
import { getLimbIndex, listLimbSpans, type Limb } from './limbs';
import {
  findLunation,
  getMonths,
  getSamvatYears,
  type LunarMonth,
  type MonthSystem,
} from './lunar-month';
import {
  assertPanchangDate,
  createSolarCalendar,
  getLocalJulianDay,
  type SolarDay,
} from './solar-day';
import { toInterval, type Interval } from './span';

export interface LimbEntry {
  index: number;
  end: Date;
}

/**
 * One day from sunrise (`start`) to the next sunrise (`end`). Each list of limbs starts with the
 * one in force at `start`; its last entry ends at or after `end`.
 */
export interface PanchangDay extends Interval {
  date: string;
  weekdayIndex: number;
  /** Null where the Sun does not rise; `start` is then six hours before solar noon. */
  sunrise: Date | null;
  sunset: Date | null;
  /** False during the polar night. */
  isSunUpAtNoon: boolean;
  /** The moonrise between the civil midnights of `date`, if there is one. */
  moonrise: Date | null;
  tithis: LimbEntry[];
  nakshatras: LimbEntry[];
  yogas: LimbEntry[];
  karanas: LimbEntry[];
  moonSigns: LimbEntry[];
  sunSignIndex: number;
  months: Record<MonthSystem, LunarMonth>;
  vikramSamvat: number;
  shakaSamvat: number;
  periods: DayPeriods | null;
}

function listLimbEntries(limb: Limb, day: SolarDay): LimbEntry[] {
  return listLimbSpans(limb, day).map(({ index, end }) => ({ index, end: fromJulianDay(end) }));
}

function findCivilDayMoonrise(date: string, location: GeoLocation): number | null {
  const midnight = getLocalJulianDay(date, '00:00', location.tzName);
  const nextMidnight = getLocalJulianDay(addDays(date, 1), '00:00', location.tzName);
  return findMoonrise(midnight, nextMidnight, location);
}

/** `date` is `YYYY-MM-DD` in the zone of the location. Throws a RangeError outside 1900 to 2100. */
export function computePanchangDay({
  date,
  ...location
}: GeoLocation & { date: string }): PanchangDay {
  assertPanchangDate(date);
  const day = createSolarCalendar(location).getDay(date);
  const lunation = findLunation(day.start);
  return {
    date,
    weekdayIndex: day.weekdayIndex,
    ...toInterval(day),
    sunrise: toOptionalInstant(day.sunrise),
    sunset: toOptionalInstant(day.sunset),
    isSunUpAtNoon: day.isSunUpAtNoon,
    moonrise: toOptionalInstant(findCivilDayMoonrise(date, location)),
    tithis: listLimbEntries('tithi', day),
    nakshatras: listLimbEntries('nakshatra', day),
    yogas: listLimbEntries('yoga', day),
    karanas: listLimbEntries('karana', day),
    moonSigns: listLimbEntries('moonSign', day),
    sunSignIndex: getLimbIndex('sunSign', day.start),
    months: getMonths(lunation, getLimbIndex('tithi', day.start)),
    ...getSamvatYears(lunation),
    periods: computeDayPeriods(day),
  };
}
