import { ApiError } from '../http/errors.js';
import { getInstantFromNow, HOUR_MS } from '../time.js';

const ADULT_AGE_YEARS = 18;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Today's date in the time zone that is furthest ahead, since the user's own zone is unknown. */
export function getLatestCurrentDate(): string {
  return getInstantFromNow(MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function isAdult({ birthDate }: { birthDate: string }): boolean {
  const adultYear = Number(birthDate.slice(0, 4)) + ADULT_AGE_YEARS;
  return `${adultYear}${birthDate.slice(4)}` <= getLatestCurrentDate();
}

/** A child gets no palm scan, match or marriage timing. */
export function assertAdult(person: { birthDate: string }): void {
  if (!isAdult(person)) {
    throw new ApiError('personUnderage', `The person is under ${ADULT_AGE_YEARS}.`);
  }
}
