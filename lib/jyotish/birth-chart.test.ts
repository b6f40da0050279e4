import { DELHI } from '../../test/chart-builder';
import { getErrorArcseconds, REFERENCE_CHARTS } from '../../test/reference-charts';
import { computeBirthChart, computeChartAtInstant } from './birth-chart';
import { getPlanet, PLANETS } from './zodiac';

const BIRTH = { birthDate: '1990-08-15', birthTime: '12:00', ...DELHI };

describe('from local birth details', () => {
  const cases = REFERENCE_CHARTS.map((expected) => ({
    expected,
    chart: computeBirthChart(expected.input),
  }));

  it('resolves every reference instant', () => {
    expect(cases.map(({ chart }) => chart.instant)).toEqual(
      cases.map(({ expected }) => new Date(expected.utc)),
    );
  });

  it('has every ascendant within 5″', () => {
    const errors = cases.map(({ chart, expected }) =>
      getErrorArcseconds(chart.ascendant.longitude, expected.ascendant),
    );
    expect(Math.max(...errors)).toBeLessThan(5);
  });

  it('has every planet within 4″, and Ketu opposite Rahu', () => {
    const errors = cases.flatMap(({ chart, expected: { longitudes } }) =>
      chart.planets.map(({ body, longitude }) =>
        getErrorArcseconds(longitude, body === 'ketu' ? longitudes.rahu + 180 : longitudes[body]),
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(4);
  });
});

it('applies the daylight time of Asunción in March 1985', () => {
  const { planets } = computeBirthChart({
    birthDate: '1985-03-10',
    birthTime: '06:30',
    tzName: 'America/Asuncion',
    latitude: -25.2865,
    longitude: -57.647,
  });
  expect(getErrorArcseconds(getPlanet(planets, 'moon').longitude, 192.328424)).toBeLessThan(2);
});

it('lists the planets in their fixed order', () => {
  expect(computeBirthChart(BIRTH).planets.map(({ body }) => body)).toEqual(PLANETS);
});

it('calculates an unknown time at local noon', () => {
  expect(computeBirthChart({ ...BIRTH, birthTime: null }).instant).toEqual(
    new Date('1990-08-15T06:30:00Z'),
  );
});

it('has no ascendant and no houses for an unknown time', () => {
  const { ascendant, planets } = computeBirthChart({ ...BIRTH, birthTime: null });
  expect(ascendant).toBeNull();
  expect(planets.filter(({ house }) => house !== null)).toEqual([]);
});

it('gives an instant the same chart as its local time', () => {
  expect(computeChartAtInstant(new Date('1990-08-15T06:30:00Z'), DELHI)).toEqual(
    computeBirthChart(BIRTH),
  );
});

it.each([91, NaN])('rejects the latitude %s', (latitude) => {
  expect(() => computeBirthChart({ ...BIRTH, latitude })).toThrow(RangeError);
});
