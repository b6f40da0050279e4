import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getAgeInYears,
  getWeekdayIndex,
  isCivilDate,
} from './civil-date';

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['1900-02-28', 1, '1900-03-01'],
  ['2025-01-01', -1, '2024-12-31'],
])('%s plus %d days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween inverts addDays', () => {
  const roundTrip = fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
    expect(countDaysBetween('2000-01-01', addDays('2000-01-01', dayCount))).toBe(dayCount);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test.each([
  ['1947-08-15', 5],
  ['1950-01-26', 4],
  ['2023-01-01', 0],
])('%s has weekday index %d', (date, expectedIndex) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});

test.each([
  ['2000-06-15', '2018-06-14', 17],
  ['2000-06-15', '2018-06-15', 18],
  ['2000-02-29', '2018-02-28', 17],
  ['2000-02-29', '2018-03-01', 18],
])('a person born on %s is, on %s, aged %d', (birthDate, date, expectedAge) => {
  expect(getAgeInYears(birthDate, date)).toBe(expectedAge);
});

test.each(['2023-02-29', '2023-13-01', '2023-1-1', ''])('%j is not a civil date', (text) => {
  expect(isCivilDate(text)).toBe(false);
});
