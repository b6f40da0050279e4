import fc from 'fast-check';
import { fromEpochDay } from '../geo/civil-date';
import { computeBhagyank, computeMulank, computeNameNumber } from './numerology';

test('Mulank reduces the day of the month, with no master numbers', () => {
  expect(computeMulank('1990-08-29')).toEqual({
    terms: [2, 9],
    sums: [11, 2],
    root: 2,
    planet: 'moon',
  });
});

test('Bhagyank adds the digits of day, month and year', () => {
  expect(computeBhagyank('1990-08-29')).toMatchObject({
    terms: [2, 9, 0, 8, 1, 9, 9, 0],
    sums: [38, 11, 2],
  });
});

test('Bhagyank equals the date taken as one number, modulo 9', () => {
  fc.assert(
    fc.property(fc.integer({ min: -25000, max: 25000 }).map(fromEpochDay), (date) => {
      expect(computeBhagyank(date).root).toBe(Number(date.replaceAll('-', '')) % 9 || 9);
    }),
    { seed: 5 },
  );
});

test('the letters have their Chaldean values', () => {
  expect(computeNameNumber('abcdefghijklmnopqrstuvwxyz').terms.join('')).toBe(
    '12345835112345781234666517',
  );
});

test.each(['Asha Rao', '  asha   RAO ', 'Āshā Rao', 'Asha-Rao.'])('"%s" adds up to 20', (name) => {
  expect(computeNameNumber(name).sums).toEqual([20, 2]);
});

test.each(['आशा', 'Asha राव', '', ' 42 '])('"%s" has no name number', (name) => {
  expect(computeNameNumber(name)).toBeNull();
});
