import fc from 'fast-check';
import { createRange } from '../../collections';
import { fromEpochDay } from '../../geo/civil-date';
import { computeBirthChart } from '../birth-chart';
import { computeMatch, getScoreBand } from './match';

const DELHI = { tzName: 'Asia/Kolkata', latitude: 28.62, longitude: 77.21 };
const createChart = (birthDate, birthTime) => computeBirthChart({ ...DELHI, birthDate, birthTime });
const groom = createChart('1990-08-15', '09:20');

const QUARTER_HOURS = createRange(96).map(
  (index) =>
    `${String(Math.floor(index / 4)).padStart(2, '0')}:${String((index % 4) * 15).padStart(2, '0')}`,
);

test.each([
  [17.5, 'low'],
  [18, 'fair'],
  [24, 'good'],
  [32, 'excellent'],
])('a total of %d is %s', (total, expectedBand) => {
  expect(getScoreBand(total)).toBe(expectedBand);
});

test('known birth times give one total', () => {
  const { total, totalRange } = computeMatch({ bride: createChart('1992-03-04', '18:05'), groom });
  expect(totalRange).toEqual({ lowest: total, highest: total });
});

test('an unknown birth time gives the range of the totals at every time of that day', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 12000 }).map(fromEpochDay), (birthDate) => {
      const totals = [...QUARTER_HOURS, '23:59'].map(
        (time) => computeMatch({ bride: createChart(birthDate, time), groom }).total,
      );
      expect(computeMatch({ bride: createChart(birthDate, null), groom }).totalRange).toEqual({
        lowest: Math.min(...totals),
        highest: Math.max(...totals),
      });
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('Manglik is compared for an unknown birth time only when every time of that day agrees', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 12000 }).map(fromEpochDay), (birthDate) => {
      const { manglikComparison } = computeMatch({ bride: createChart(birthDate, null), groom });
      fc.pre(manglikComparison !== null);
      for (const time of ['00:00', '06:00', '18:00', '23:59']) {
        const timedMatch = computeMatch({ bride: createChart(birthDate, time), groom });
        expect(timedMatch.manglikComparison).toBe(manglikComparison);
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});
