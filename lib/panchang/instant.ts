import { getLunarElongation } from '../astronomy/events';
import { fromJulianDay, toJulianDay } from '../astronomy/julian-day';
import type { GeoLocation } from '../geo/location';
import { getLimbIndex } from './limbs';
import { createSolarCalendar } from './solar-day';

export interface InstantPanchang {
  /** The date of the sunrise-to-sunrise day that contains the instant. */
  date: string;
  /** Sunday is 0. It changes at sunrise. */
  weekdayIndex: number;
  tithiIndex: number;
  nakshatraIndex: number;
  yogaIndex: number;
  karanaIndex: number;
  sunrise: Date | null;
  sunset: Date | null;
  /** The Sun is above the horizon. */
  isDaytime: boolean;
}

export function toOptionalInstant(julianDayUt: number | null): Date | null {
  return julianDayUt === null ? null : fromJulianDay(julianDayUt);
}

/** Returns the Moon's angle ahead of the Sun in degrees: 0 at new Moon, 180 at full Moon. */
export function getMoonPhaseAngle(instant: Date): number {
  return getLunarElongation(toJulianDay(instant)).longitude;
}

/** Returns the five limbs in force at `instant`, such as a birth. */
export function computeInstantPanchang({
  instant,
  ...location
}: GeoLocation & { instant: Date }): InstantPanchang {
  const julianDayUt = toJulianDay(instant);
  const day = createSolarCalendar(location).getDayAt(julianDayUt);
  return {
    date: day.date,
    weekdayIndex: day.weekdayIndex,
    tithiIndex: getLimbIndex('tithi', julianDayUt),
    nakshatraIndex: getLimbIndex('nakshatra', julianDayUt),
    yogaIndex: getLimbIndex('yoga', julianDayUt),
    karanaIndex: getLimbIndex('karana', julianDayUt),
    sunrise: toOptionalInstant(day.sunrise),
    sunset: toOptionalInstant(day.sunset),
    isDaytime: day.isSunUpAtNoon && (day.sunset === null || julianDayUt < day.sunset),
  };
}
