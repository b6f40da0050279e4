/** Real charts from the phone's own builder, so the tests cover the contract between the two. */
import fc from 'fast-check';

import { addDays } from '../../lib/geo/civil-date';
import { computeBirthChart } from '../../lib/jyotish/birth-chart';
import type { BirthDetails, Gender } from '../../lib/jyotish/chart-types';
import { buildChartSnapshot } from '../../lib/jyotish/snapshot';
import { ChartSnapshotSchema } from '../src/readings/snapshot-schemas.js';

export const SNAPSHOT_DATE = '2027-01-10';

const LOCATIONS = [
  { tzName: 'Asia/Kolkata', latitude: 28.61, longitude: 77.21 },
  { tzName: 'Asia/Kolkata', latitude: 13.08, longitude: 80.27 },
  { tzName: 'Asia/Kathmandu', latitude: 27.72, longitude: 85.32 },
  { tzName: 'Europe/London', latitude: 51.51, longitude: -0.13 },
  { tzName: 'America/New_York', latitude: 40.71, longitude: -74.01 },
  { tzName: 'Australia/Sydney', latitude: -33.87, longitude: 151.21 },
];
const UNKNOWN_TIME_INTERVAL = 5;

export function createSeededChart(
  details: BirthDetails,
  { gender = 'female', date = SNAPSHOT_DATE }: { gender?: Gender; date?: string } = {},
) {
  const chart = computeBirthChart(details);
  const snapshot = buildChartSnapshot({ chart, gender, date, tzName: 'Asia/Kolkata' });
  return { chart, snapshot: ChartSnapshotSchema.parse(snapshot) };
}

/** Adults born on distinct days from 1950 to 2008. Every fifth has no birth time. */
export function listSeededBirths(count: number, seed = 1): BirthDetails[] {
  const birth = fc.record({
    dayOffset: fc.integer({ min: 0, max: 21_000 }),
    minute: fc.integer({ min: 0, max: 1439 }),
    location: fc.constantFrom(...LOCATIONS),
  });
  const births = fc.uniqueArray(birth, {
    minLength: count,
    maxLength: count,
    selector: ({ dayOffset }) => dayOffset,
  });
  return fc
    .sample(fc.noBias(births), { seed, numRuns: 1 })
    .flat()
    .map(({ dayOffset, minute, location }, index) => ({
      birthDate: addDays('1950-01-01', dayOffset),
      birthTime:
        index % UNKNOWN_TIME_INTERVAL === UNKNOWN_TIME_INTERVAL - 1
          ? null
          : new Date(minute * 60_000).toISOString().slice(11, 16),
      ...location,
    }));
}

export function createSeededCharts(count: number, seed = 1) {
  return listSeededBirths(count, seed).map((details) => createSeededChart(details));
}

/** The `person` or `partner` of a reading request, as the phone builds it today from `person`. */
export function chartPerson(person, date = new Date().toISOString().slice(0, 10)) {
  const { id, birthDetailsVersion, birthDate, birthTime, tzName, gender } = person;
  const details = { birthDate, birthTime, tzName, latitude: person.lat, longitude: person.lon };
  const { chart, snapshot } = createSeededChart(details, { gender, date });
  return { chart, input: { id, birthDetailsVersion, snapshot } };
}
