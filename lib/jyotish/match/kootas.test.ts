import published from '../../../test/fixtures/published-matches.json';
import { KOOTAS, scoreKoota } from './kootas';
import { createMoonPair } from './moon-profile';

function computeKootaScores(longitudes) {
  return KOOTAS.map((name) => scoreKoota(name, createMoonPair(longitudes)));
}

const listScores = (row) => computeKootaScores(row).map(({ score }) => score);

/** The middle of a pada; `nakshatraNumber` and `pada` start at 1. */
const getLongitude = (nakshatraNumber, pada) =>
  ((nakshatraNumber - 1) * 4 + pada - 0.5) * (360 / 108);

function getKoota(name, brideMoonLongitude, groomMoonLongitude) {
  return computeKootaScores({ brideMoonLongitude, groomMoonLongitude }).find(
    (koota) => koota.name === name,
  );
}

test.each([
  ['astrosage', 185],
  ['drik', 3],
])('every koota equals the score that %s published', (source, rowCount) => {
  const rows = published.rows.filter((row) => row.source === source && !row.restoresNadi);
  expect(rows).toHaveLength(rowCount);
  expect(rows.map(listScores)).toEqual(rows.map((row) => row.scores));
});

test('where Drik restores the Nadi points, Nadi stays 0 and names the cancellation', () => {
  const row = published.rows.find(({ restoresNadi }) => restoresNadi);
  expect(listScores(row)).toEqual([...row.scores.slice(0, 7), 0]);
  expect(computeKootaScores(row)[7].cancellation).toBe('differentPada');
});

test('the kootas have the maxima 1 to 8, in the traditional order', () => {
  const scores = computeKootaScores({ brideMoonLongitude: 0, groomMoonLongitude: 0 });
  expect(scores.map(({ name, max }) => `${name} ${max}`)).toEqual([
    'varna 1',
    'vashya 2',
    'tara 3',
    'yoni 4',
    'grahaMaitri 5',
    'gana 6',
    'bhakoot 7',
    'nadi 8',
  ]);
});

test.each([
  ['Aries and Scorpio', 15, 225, 'sameLord'],
  ['Aries and Leo', 15, 135, 'friendlyLords'],
  ['Aries and Virgo', 15, 165, null],
])('Bhakoot of %s scores 0 with its cancellation', (_signs, bride, groom, cancellation) => {
  expect(getKoota('bhakoot', bride, groom)).toMatchObject({ score: 0, cancellation });
});

test.each([
  ['Krittika in Aries and Taurus', getLongitude(3, 1), getLongitude(3, 2), 'differentSign'],
  ['Krittika and Rohini in Taurus', getLongitude(3, 2), getLongitude(4, 1), 'differentNakshatra'],
  ['one pada', getLongitude(4, 1), getLongitude(4, 1), null],
  ['Ashwini and Ardra', getLongitude(1, 1), getLongitude(6, 1), null],
])('Nadi of %s scores 0 with its cancellation', (_moons, bride, groom, cancellation) => {
  expect(getKoota('nadi', bride, groom)).toMatchObject({ score: 0, cancellation });
});

test.each([-1, 360, NaN])('the longitude %d is rejected', (brideMoonLongitude) => {
  expect(() => computeKootaScores({ brideMoonLongitude, groomMoonLongitude: 0 })).toThrow(
    RangeError,
  );
});
