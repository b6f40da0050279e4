import fc from 'fast-check';

import { computeSeriesLongitude } from '../../scripts/ephemeris/source-series';
import { getErrorArcseconds, REFERENCE_CHARTS } from '../../test/reference-charts';
import { getSeparation } from './angles';
import { getDeltaTSeconds, toTerrestrialTime } from './delta-t';
import { getEarthOrientation } from './earth-orientation';
import { getSiderealLongitude, getSiderealMotion, getTropicalMotion } from './ephemeris';
import { toJulianDay } from './julian-day';

const TABULATED_PLANETS = ['sun', 'moon', 'mercury', 'venus', 'mars', 'jupiter', 'saturn'];

function getWorstError(body, charts) {
  return Math.max(
    0,
    ...charts.map(({ julianDayUt, longitudes }) =>
      getErrorArcseconds(getSiderealLongitude(body, julianDayUt), longitudes[body]),
    ),
  );
}

function isNearSun(body, { longitudes }) {
  return body !== 'sun' && getSeparation(longitudes[body], longitudes.sun) < 1;
}

describe.each([...TABULATED_PLANETS, 'rahu'])('%s', (body) => {
  it('is within 2″ of Swiss Ephemeris', () => {
    const charts = REFERENCE_CHARTS.filter((chart) => !isNearSun(body, chart));
    expect(getWorstError(body, charts)).toBeLessThan(2);
  });

  it('is within 4″ when the Sun deflects its light', () => {
    expect(getWorstError(body, REFERENCE_CHARTS)).toBeLessThan(4);
  });

  it('has the reference speed', () => {
    const errors = REFERENCE_CHARTS.map(({ julianDayUt, dailySpeeds }) =>
      Math.abs(getSiderealMotion(body, julianDayUt).dailySpeed - dailySpeeds[body]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.002);
  });
});

it.each(['uranus', 'neptune', 'pluto'])('%s is within 5″ of Swiss Ephemeris', (body) => {
  expect(getWorstError(body, REFERENCE_CHARTS)).toBeLessThan(5);
});

it.each(TABULATED_PLANETS)('the %s table follows its source series from 1900 to 2100', (body) => {
  const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2101-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (instant) => {
      const julianDayUt = toJulianDay(instant);
      const expected = computeSeriesLongitude(body, toTerrestrialTime(julianDayUt));
      expect(getErrorArcseconds(getSiderealLongitude(body, julianDayUt), expected)).toBeLessThan(
        0.3,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('matches the reference ayanamsa within 0.3″', () => {
  const errors = REFERENCE_CHARTS.map(({ julianDayUt, ayanamsa }) =>
    getErrorArcseconds(getEarthOrientation(julianDayUt).ayanamsa, ayanamsa),
  );
  expect(Math.max(...errors)).toBeLessThan(0.3);
});

it('matches the reference delta T within 1.5 s', () => {
  const errors = REFERENCE_CHARTS.map(({ julianDayUt, deltaTSeconds }) =>
    Math.abs(getDeltaTSeconds(julianDayUt) - deltaTSeconds),
  );
  expect(Math.max(...errors)).toBeLessThan(1.5);
});

it('puts the tropical Sun at 0° at the March equinox of 2024', () => {
  const { longitude } = getTropicalMotion('sun', toJulianDay(new Date('2024-03-20T03:06:24Z')));
  expect(getErrorArcseconds(longitude, 0)).toBeLessThan(2);
});

it.each(['1899-01-01', '2102-01-01', 'invalid'])('rejects the date %s', (date) => {
  expect(() => getSiderealLongitude('moon', toJulianDay(new Date(date)))).toThrow(
    /outside the ephemeris range/,
  );
});
