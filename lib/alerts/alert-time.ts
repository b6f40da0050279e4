import { toInstant } from '../geo/time-zone';

export function toClockTime(localHour: number): string {
  return `${String(localHour).padStart(2, '0')}:00`;
}

export function getAlertInstant(localHour: number, date: string, tzName: string): Date {
  return toInstant({ date, time: toClockTime(localHour), tzName }).instant;
}
