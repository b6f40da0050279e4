import { getMonthRange, listWeeks } from './month-layout';

it.each([
  ['2028-02-10', '2028-02-29'],
  ['2026-12-31', '2026-12-31'],
])('ends the month of %s on %s', (date, expectedEndDate) => {
  expect(getMonthRange(date).endDate).toBe(expectedEndDate);
});

it('lays January 2027 out in six weeks that start on Sundays', () => {
  expect(listWeeks(getMonthRange('2027-01-10')).map(([sunday]) => sunday)).toEqual([
    '2026-12-27',
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-31',
  ]);
});
