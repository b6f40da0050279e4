export const MILLISECONDS_PER_DAY = 86_400_000;
export const SECONDS_PER_DAY = 86_400;
export const J2000_JULIAN_DAY = 2_451_545;
export const DAYS_PER_JULIAN_CENTURY = 36_525;

const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;

/** Returns the Julian day in Universal Time. UTC is taken as UT1, from which it is under 1 s. */
export function toJulianDay(instant: Date): number {
  return instant.getTime() / MILLISECONDS_PER_DAY + UNIX_EPOCH_JULIAN_DAY;
}

export function fromJulianDay(julianDayUt: number): Date {
  return new Date(Math.round((julianDayUt - UNIX_EPOCH_JULIAN_DAY) * MILLISECONDS_PER_DAY));
}

/** Returns the Julian centuries since J2000. */
export function toJulianCenturies(julianDay: number): number {
  return (julianDay - J2000_JULIAN_DAY) / DAYS_PER_JULIAN_CENTURY;
}
