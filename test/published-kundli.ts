import type { BirthDetails } from '../lib/jyotish/chart-types';

export { default as PUBLISHED } from './fixtures/published-kundli.json';

interface PublishedBirth {
  local_time: string;
  utc_offset_hours: number;
  latitude: number;
  longitude: number;
}

export function toBirthDetails(row: PublishedBirth): BirthDetails {
  return {
    birthDate: row.local_time.slice(0, 10),
    birthTime: row.local_time.slice(11, 16),
    tzName: 'Asia/Kolkata',
    utcOffsetMinutes: row.utc_offset_hours * 60,
    latitude: row.latitude,
    longitude: row.longitude,
  };
}

/** `signNumber` counts from 1, and `angle` is `degrees:minutes:seconds` within that sign. */
export function parseLongitude(signNumber: number, angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.split(':').map(Number);
  return (signNumber - 1) * 30 + degrees + minutes / 60 + seconds / 3600;
}
