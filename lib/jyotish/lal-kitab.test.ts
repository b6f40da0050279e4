import { buildTestChart } from '../../test/chart-builder';
import { getPlanetHouse } from './house-facts';
import { computeLalKitab } from './lal-kitab';

function findDebt(key, planet, house) {
  const longitude = house * 30 - 15;
  const longitudes =
    planet === 'ketu' ? { rahu: (longitude + 180) % 360 } : { [planet]: longitude };
  return computeLalKitab(buildTestChart({ moon: 105, ...longitudes })).debts.find(
    (debt) => debt.key === key,
  );
}

describe.each([
  ['pitru', 'mercury', 9, 10],
  ['swa', 'saturn', 5, 6],
  ['matru', 'ketu', 4, 5],
  ['stri', 'sun', 7, 8],
  ['sambandhi', 'ketu', 8, 7],
  ['bahin', 'moon', 3, 2],
  ['nirdayi', 'mars', 11, 12],
  ['ajanma', 'venus', 12, 11],
  ['kudrati', 'mars', 6, 7],
])('the %s debt', (key, planet, house, otherHouse) => {
  it(`exists with ${planet} in house ${house}`, () => {
    expect(findDebt(key, planet, house).placements).toEqual([{ planet, house }]);
  });

  it(`is absent with ${planet} in house ${otherHouse}`, () => {
    expect(findDebt(key, planet, otherHouse)).toBeUndefined();
  });
});

it('labels house 1 as Aries and keeps each planet in its house', () => {
  const { diagram } = computeLalKitab(buildTestChart({ ascendant: 130, mars: 10 }));
  expect([diagram.firstSignIndex, getPlanetHouse(diagram, 'mars')]).toEqual([0, 9]);
});

it('is null when the time is unknown', () => {
  expect(computeLalKitab(buildTestChart({ ascendant: null }))).toBeNull();
});
