import { getErrorArcseconds, REFERENCE_CHARTS } from '../../../test/reference-charts';
import { computeBirthChart } from '../birth-chart';
import { computeWesternChart, findAspects } from './western-chart';

const [REFERENCE] = REFERENCE_CHARTS;

function computeChart(changes, houseSystem = 'placidus') {
  return computeWesternChart(computeBirthChart({ ...REFERENCE.input, ...changes }), houseSystem);
}

it('puts all ten planets at their tropical longitudes', () => {
  const errors = computeChart({}).planets.map(({ body, longitude }) =>
    getErrorArcseconds(longitude, REFERENCE.longitudes[body] + REFERENCE.ayanamsa),
  );
  expect(errors).toHaveLength(10);
  expect(Math.max(...errors)).toBeLessThan(5);
});

// The Sun is at 19° Pisces and the ascendant at 26° Pisces.
it.each([
  ['placidus', 12],
  ['wholeSign', 1],
])('with %s houses, the Sun just above the ascendant is in house %s', (houseSystem, expected) => {
  expect(computeChart({}, houseSystem).planets[0].house).toBe(expected);
});

it('uses Whole Sign where Placidus is undefined', () => {
  expect(computeChart({ latitude: 69.65 }).houses.system).toBe('wholeSign');
});

it('has no houses and no aspects of the Moon when the time is unknown', () => {
  const { houses, aspects } = computeChart({ birthTime: null });
  expect(houses).toBeNull();
  expect(aspects.flatMap(({ first, second }) => [first.body, second.body])).not.toContain('moon');
});

it.each([
  [3, ['conjunction']],
  [56, ['sextile']],
  [265, ['square']],
  [123, ['trine']],
  [124, []],
  [180, ['opposition']],
])('planets at 355° and %s° have the aspects %j', (longitude, expected) => {
  expect(findAspects([{ longitude: 355 }, { longitude }]).map(({ kind }) => kind)).toEqual(
    expected,
  );
});
