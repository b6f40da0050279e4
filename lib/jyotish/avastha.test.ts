import { buildTestChart } from '../../test/chart-builder';
import { computeAvasthas } from './avastha';
import { getPlanet } from './zodiac';

function computeFor(planet, longitudes) {
  const { planets } = buildTestChart(longitudes);
  return computeAvasthas(getPlanet(planets, planet), planets);
}

it.each([
  [0, 'bala'],
  [12, 'yuva'],
  [29, 'mrita'],
  [30, 'mrita'],
  [49, 'kumara'],
])('the Baladi avastha at %s° is %s', (mars, expected) => {
  expect(computeFor('mars', { mars }).baladi).toBe(expected);
});

it.each([
  [10, 'jagrat'],
  [160, 'swapna'],
  [280, 'sushupti'],
])('the Jagradadi avastha of the Sun at %s° is %s', (sun, expected) => {
  expect(computeFor('sun', { sun }).jagradadi).toBe(expected);
});

it.each([
  [{ sun: 10 }, 'deepta'],
  [{ sun: 145 }, 'swastha'],
  [{ sun: 190 }, 'khala'],
  [{ sun: 250, jupiter: 280 }, 'pramudita'],
  [{ sun: 250, jupiter: 70 }, 'dina'],
  [{ sun: 160, mercury: 165 }, 'dukhita'],
])('the Deeptadi avastha of the Sun with %j is %s', (longitudes, expected) => {
  expect(computeFor('sun', longitudes).deeptadi).toBe(expected);
});

it('flags a planet that is with a malefic and combust', () => {
  expect(computeFor('venus', { sun: 10, venus: 15 }).flags).toEqual(['vikala', 'kopa']);
});

it('gives a node without dignity only a Baladi avastha', () => {
  expect(computeFor('rahu', { rahu: 1 })).toEqual({
    baladi: 'bala',
    jagradadi: null,
    deeptadi: null,
    flags: [],
  });
});
