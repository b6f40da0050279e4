import fc from 'fast-check';

import { getErrorArcseconds, REFERENCE_CHARTS } from '../../test/reference-charts';
import { normalizeDegrees } from './angles';
import { getEarthOrientation } from './earth-orientation';
import {
  computePlacidusCusps,
  computeSiderealAngles,
  computeSripatiHouses,
  findHouseIndex,
} from './houses';
import { J2000_JULIAN_DAY } from './julian-day';

function computeAngles({ julianDayUt, input }) {
  return computeSiderealAngles(getEarthOrientation(julianDayUt), input);
}

function getWorstError(getActual, getExpected) {
  return Math.max(
    ...REFERENCE_CHARTS.flatMap((chart) => {
      const actual = getActual(chart);
      return getExpected(chart).map((expected, index) =>
        getErrorArcseconds(actual[index], expected),
      );
    }),
  );
}

it.each(['ascendant', 'midheaven'])('the %s is within 5″ of Swiss Ephemeris', (angle) => {
  const error = getWorstError(
    (chart) => [computeAngles(chart)[angle]],
    (chart) => [chart[angle]],
  );
  expect(error).toBeLessThan(5);
});

it.each([
  ['midpoints', 'sripatiMidpoints'],
  ['boundaries', 'sripatiBoundaries'],
])('Sripati %s are within 5″ of Swiss Ephemeris', (field, referenceField) => {
  const error = getWorstError(
    (chart) => computeSripatiHouses(computeAngles(chart))[field],
    (chart) => chart[referenceField],
  );
  expect(error).toBeLessThan(5);
});

it('Placidus cusps are within 5″ of Swiss Ephemeris', () => {
  const error = getWorstError(
    ({ julianDayUt, input }) => computePlacidusCusps(getEarthOrientation(julianDayUt), input),
    (chart) => chart.placidusCusps ?? [],
  );
  expect(error).toBeLessThan(5);
});

it('has no Placidus cusps inside the polar circle', () => {
  const tromso = { latitude: 69.65, longitude: 18.96 };
  expect(computePlacidusCusps(getEarthOrientation(J2000_JULIAN_DAY), tromso)).toBeNull();
});

it('finds the one house whose arc holds a longitude, also across 0° Aries', () => {
  const longitudes = fc.integer({ min: 0, max: 359_999 }).map((value) => value / 1000);
  fc.assert(
    fc.property(
      longitudes,
      longitudes,
      fc.integer({ min: -85, max: 85 }),
      (longitude, meridian, latitude) => {
        const angles = computeAngles({
          julianDayUt: J2000_JULIAN_DAY,
          input: { latitude, longitude: meridian },
        });
        const { boundaries } = computeSripatiHouses(angles);
        const holdingIndexes = boundaries.flatMap((start, index) => {
          const arc = normalizeDegrees(boundaries[(index + 1) % 12] - start);
          return normalizeDegrees(longitude - start) < arc ? [index] : [];
        });
        expect(holdingIndexes).toEqual([findHouseIndex(longitude, boundaries)]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
