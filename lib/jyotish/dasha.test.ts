import fc from 'fast-check';

import { parseLongitude, PUBLISHED, toBirthDetails } from '../../test/published-kundli';
import { MILLISECONDS_PER_DAY } from '../astronomy/julian-day';
import { computeBirthChart } from './birth-chart';
import {
  computeDashaBalance,
  computeMahadashas,
  computeSubPeriods,
  createDashaSeed,
  DASHA_SYSTEMS,
  findRunningDashas,
} from './dasha';

const { expected: publishedChart } = PUBLISHED.fullChart;
const PUBLISHED_SEED = {
  system: 'vimshottari',
  moonLongitude: publishedChart.bodies.moon.longitude,
  birthInstant: new Date('2025-04-09T20:51+05:30'),
};

const seeds = fc.record({
  system: fc.constantFrom(...DASHA_SYSTEMS),
  moonLongitude: fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true }),
  birthInstant: fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  }),
});

function getWorstErrorDays(periods, publishedStarts) {
  const startsByLord = new Map(
    Object.entries(publishedStarts).map(([lord, start]) => [lord.toLowerCase(), start]),
  );
  const errors = periods.map(({ lord, notionalStart }) =>
    Math.abs(notionalStart - new Date(`${startsByLord.get(lord)}+05:30`)),
  );
  return Math.max(...errors) / MILLISECONDS_PER_DAY;
}

function expectTiling(periods, { start, end }) {
  expect([...periods.map((period) => period.start), end]).toEqual([
    start,
    ...periods.map((period) => period.end),
  ]);
}

it('starts each Vimshottari mahadasha within a day of the published date', () => {
  expect(
    getWorstErrorDays(computeMahadashas(PUBLISHED_SEED), publishedChart.vimshottari_starts),
  ).toBeLessThan(1);
});

it('counts antardashas from the notional start before birth', () => {
  const antardashas = computeSubPeriods(computeMahadashas(PUBLISHED_SEED)[0]);
  expect(antardashas.map(({ lord }) => lord)).toEqual([
    'rahu',
    'jupiter',
    'saturn',
    'mercury',
    'ketu',
  ]);
  expect(getWorstErrorDays(antardashas, publishedChart.venus_antardasha_starts)).toBeLessThan(1);
});

it.each(PUBLISHED.dashas)('has the published lord at the birth of $local_time', (row) => {
  const system = row.expected.vimshottari_lord ? 'vimshottari' : 'ashtottari';
  const [first] = computeMahadashas(
    createDashaSeed(computeBirthChart(toBirthDetails(row)), system),
  );
  expect(first.lord).toBe(row.expected[`${system}_lord`].toLowerCase());
});

it('measures the Ashtottari balance over the whole group of nakshatras', () => {
  const row = PUBLISHED.dashas.find(({ expected }) => expected.ashtottari_period);
  const periods = computeMahadashas(
    createDashaSeed(computeBirthChart(toBirthDetails(row)), 'ashtottari'),
  );
  const startYear = periods.find(({ lord }) => lord === 'moon').start.getUTCFullYear();
  expect(Math.abs(startYear - row.expected.ashtottari_period.start_year)).toBeLessThanOrEqual(1);
});

it('has half of the Ashtottari Rahu period left at 0° Aries', () => {
  expect(computeDashaBalance({ system: 'ashtottari', moonLongitude: 0 })).toMatchObject({
    lord: 'rahu',
    years: 6,
  });
});

it('gives the published balance at birth', () => {
  const [row] = PUBLISHED.dashaBalances;
  const moonLongitude = parseLongitude(row.moon_sign, row.moon_degree_dms);
  expect(computeDashaBalance({ system: 'vimshottari', moonLongitude })).toEqual({
    lord: 'mars',
    years: expect.closeTo(row.expected.balance_years, 5),
    duration: { years: 2, months: 2, days: 29 },
  });
});

it('ends an 18-year Rahu period 18 calendar years after its start', () => {
  const [rahu] = computeMahadashas({
    system: 'vimshottari',
    moonLongitude: 66.666667,
    birthInstant: new Date('1973-03-17T00:00Z'),
  });
  expect(rahu.end.toISOString().slice(0, 10)).toBe('1991-03-17');
});

it('tiles every period with its sub-periods, from birth on', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const mahadashas = computeMahadashas(seed);
      expectTiling(mahadashas, { start: seed.birthInstant, end: mahadashas.at(-1).end });
      for (const period of [...mahadashas, ...computeSubPeriods(mahadashas[0])]) {
        expectTiling(computeSubPeriods(period), period);
      }
    }),
    { seed: 1 },
  );
});

it('finds three running periods at any age, past the first round too', () => {
  fc.assert(
    fc.property(seeds, fc.nat(130 * 365), (seed, ageDays) => {
      const instant = new Date(seed.birthInstant.getTime() + ageDays * MILLISECONDS_PER_DAY);
      const levels = findRunningDashas(seed, instant).map(({ level }) => level);
      expect(levels).toEqual(['mahadasha', 'antardasha', 'pratyantardasha']);
    }),
    { seed: 1 },
  );
});
