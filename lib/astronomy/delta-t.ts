import { FIRST_DELTA_T_YEAR, YEARLY_DELTA_T_SECONDS } from './generated/delta-t';
import { J2000_JULIAN_DAY, SECONDS_PER_DAY } from './julian-day';

const DAYS_PER_YEAR = 365.25;
const PREDICTION_START_YEAR = 2026;
const PREDICTION_START_SECONDS = 69.1;

/** Returns Terrestrial Time minus Universal Time: measured through 2023, predicted after. */
export function getDeltaTSeconds(julianDayUt: number): number {
  const year = 2000 + (julianDayUt - J2000_JULIAN_DAY) / DAYS_PER_YEAR;
  if (year >= PREDICTION_START_YEAR) {
    const elapsedYears = year - PREDICTION_START_YEAR;
    return PREDICTION_START_SECONDS + elapsedYears * (0.14 + 0.0025 * elapsedYears);
  }
  const position = year - FIRST_DELTA_T_YEAR;
  const index = Math.floor(position);
  const before = YEARLY_DELTA_T_SECONDS[index] ?? PREDICTION_START_SECONDS;
  const after = YEARLY_DELTA_T_SECONDS[index + 1] ?? PREDICTION_START_SECONDS;
  return before + (after - before) * (position - index);
}

export function toTerrestrialTime(julianDayUt: number): number {
  return julianDayUt + getDeltaTSeconds(julianDayUt) / SECONDS_PER_DAY;
}
