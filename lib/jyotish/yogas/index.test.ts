import { buildTestChart } from '../../../test/chart-builder';
import { findYogas, YOGA_KEYS } from '.';

/** With an Aries ascendant, puts each named planet at 10° of a house; the rest are in house 3. */
function buildChart(houses) {
  const longitudes = Object.entries(houses).map(([body, house]) => [
    body,
    house && house * 30 - 20,
  ]);
  return buildTestChart(Object.fromEntries(longitudes));
}

function findYoga(key, houses, gender = 'male') {
  return findYogas(buildChart(houses), gender).find((yoga) => yoga.key === key);
}

function placeAll(house) {
  return {
    sun: house,
    moon: house,
    mars: house,
    mercury: house,
    jupiter: house,
    venus: house,
    saturn: house,
  };
}

const SEVEN_PLANETS = 'sun moon mars mercury jupiter venus saturn';

// The yoga, the houses that form it, the one change that breaks it, and the planets it names.
const CASES = [
  ['ruchaka', { mars: 1 }, { mars: 8 }, 'mars'],
  ['bhadra', { ascendant: 3, mercury: 6 }, { ascendant: 2 }, 'mercury'],
  ['hamsa', { jupiter: 4 }, { jupiter: 7 }, 'jupiter'],
  ['malavya', { venus: 7 }, { venus: 12 }, 'venus'],
  ['shasha', { saturn: 10 }, { saturn: 11 }, 'saturn'],
  ['vesi', { sun: 8, mars: 9, moon: 9 }, { mars: 10 }, 'sun mars'],
  ['vasi', { sun: 8, mars: 7, rahu: 7 }, { mars: 6 }, 'sun mars'],
  ['ubhayachari', { sun: 8, mars: 7, venus: 9 }, { venus: 8 }, 'sun mars venus'],
  ['sunapha', { moon: 8, mars: 9, sun: 9 }, { mars: 10 }, 'moon mars'],
  ['anapha', { moon: 8, mars: 7 }, { mars: 6 }, 'moon mars'],
  ['durudhara', { moon: 8, mars: 7, venus: 9 }, { venus: 8 }, 'moon mars venus'],
  ['kemadruma', { moon: 8, sun: 9 }, { saturn: 10 }, 'moon'],
  ['budhaditya', { sun: 5, mercury: 5 }, { mercury: 6 }, 'sun mercury'],
  ['chandraMangala', { moon: 5, mars: 5 }, { mars: 11 }, 'moon mars'],
  ['guruMangala', { jupiter: 5, mars: 11 }, { mars: 9 }, 'jupiter mars'],
  ['gajakesari', { moon: 5, jupiter: 8 }, { jupiter: 9 }, 'moon jupiter'],
  [
    'adhi',
    { moon: 1, mercury: 6, jupiter: 7, venus: 8 },
    { venus: 9 },
    'moon mercury jupiter venus',
  ],
  ['amala', { venus: 10 }, { rahu: 10 }, 'venus'],
  ['shakata', { jupiter: 2, moon: 7 }, { jupiter: 1, moon: 6 }, 'moon jupiter'],
  ['vasumati', { mercury: 6, jupiter: 10, venus: 11 }, { venus: 12 }, 'mercury jupiter venus'],
  ['parvata', { jupiter: 7 }, { saturn: 8 }, 'jupiter'],
  ['kahala', { moon: 2, jupiter: 5, mars: 9 }, { mars: 4 }, 'moon jupiter mars'],
  ['shankha', { sun: 6, mercury: 6, mars: 8 }, { mercury: 7 }, 'sun mercury mars'],
  ['lakshmi', { jupiter: 4, mars: 10 }, { jupiter: 9 }, 'jupiter mars'],
  ['saraswati', { mercury: 2, venus: 4, jupiter: 5 }, { jupiter: 7 }, 'mercury jupiter venus'],
  ['chamara', { mars: 10, jupiter: 2 }, { jupiter: 1 }, 'mars jupiter'],
  ['chamara', { mercury: 9, venus: 9 }, { venus: 10 }, 'mercury venus'],
  ['shubhaKartari', { venus: 2, jupiter: 12 }, { jupiter: 11 }, 'venus jupiter'],
  ['papaKartari', { saturn: 2, rahu: 12 }, { saturn: 1 }, 'saturn rahu'],
  ['harsha', { mercury: 8 }, { mercury: 7 }, 'mercury'],
  ['sarala', { mars: 12 }, { mars: 11 }, 'mars'],
  ['vimala', { jupiter: 6 }, { jupiter: 5 }, 'jupiter'],
  ['mahabhagya', { sun: 5, moon: 7 }, { moon: 8 }, 'sun moon'],
  ['rajju', { ...placeAll(1), saturn: 7 }, { saturn: 8 }, SEVEN_PLANETS],
  ['musala', { ...placeAll(2), saturn: 8 }, { saturn: 9 }, SEVEN_PLANETS],
  ['nala', { saturn: 9 }, { saturn: 10 }, SEVEN_PLANETS],
  ['raja', { sun: 5, jupiter: 12, mars: 1, saturn: 11 }, { saturn: 3 }, 'sun saturn'],
  ['dharmaKarmadhipati', { jupiter: 10, saturn: 9 }, { saturn: 8 }, 'jupiter saturn'],
  ['dhana', { sun: 5, jupiter: 12, mars: 1, venus: 5 }, { venus: 4 }, 'sun venus'],
  ['parivartana', { sun: 4, moon: 5 }, { moon: 6 }, 'sun moon'],
  ['neechaBhanga', { sun: 7, venus: 10, moon: 2 }, { venus: 9 }, 'sun venus'],
  ['guruChandala', { jupiter: 5, rahu: 5 }, { rahu: 11 }, 'jupiter rahu'],
];

describe.each(CASES)('%s', (key, houses, breakingChange, expectedPlanets) => {
  it('forms, and names its planets', () => {
    expect(findYoga(key, houses)?.planets.join(' ')).toBe(expectedPlanets);
  });

  it(`just misses with ${JSON.stringify(breakingChange)}`, () => {
    expect(findYoga(key, { ...houses, ...breakingChange })).toBeUndefined();
  });
});

it('has a case for every yoga', () => {
  expect(new Set(CASES.map(([key]) => key))).toEqual(new Set(YOGA_KEYS));
});

it('forms Mahabhagya for a woman in even signs only by night', () => {
  const dayChart = buildChart({ ascendant: 2, sun: 4, moon: 6 });
  const nightChart = { ...dayChart, instant: new Date('1990-01-01T23:00+05:30') };
  const hasYoga = (chart) => findYogas(chart, 'female').some(({ key }) => key === 'mahabhagya');
  expect([hasYoga(dayChart), hasYoga(nightChart)]).toEqual([false, true]);
});

it('marks Gajakesari as full only with the support of a benefic', () => {
  expect(findYoga('gajakesari', { moon: 1, jupiter: 4, venus: 10 }).isFull).toBe(true);
  expect(findYoga('gajakesari', { moon: 1, jupiter: 4 }).isFull).toBe(false);
});

it('omits a yoga that needs the ascendant when the time is unknown', () => {
  expect(findYoga('ruchaka', { ascendant: null, mars: 1 })).toBeUndefined();
});

it('keeps a yoga of the Moon when the time is unknown', () => {
  expect(findYoga('gajakesari', { ascendant: null, moon: 1, jupiter: 4 })).toBeDefined();
});
