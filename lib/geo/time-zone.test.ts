import fc from 'fast-check';

import timeZoneFixture from '../../test/fixtures/time-zones.json';
import { REFERENCE_CHARTS } from '../../test/reference-charts';
import {
  getUtcOffsetMinutes,
  isSkippedDate,
  isTimeZoneName,
  resolveLocalTime,
  toInstant,
  toLocalDateTime,
  toLocalDateTimeAtOffset,
} from './time-zone';

describe('resolveLocalTime', () => {
  test.each(timeZoneFixture.cases)(
    'resolves $input.birthDate $input.birthTime in $input.tzName',
    ({ input, expected }) => {
      const { birthDate: date, birthTime: time, tzName } = input;
      const { kind, candidates } = resolveLocalTime({ date, time, tzName });
      const expectedInstants = [expected.utc, expected.alternativeUtc].filter(Boolean);

      expect(kind).toBe(expected.kind);
      expect(candidates.map(({ instant }) => instant)).toEqual(
        expectedInstants.map((utc) => new Date(utc)),
      );
      expect(candidates[0].utcOffsetMinutes).toBeCloseTo(expected.utcOffsetMinutes, 5);
    },
  );

  test.each([
    ['1903-06-15', 'Asia/Kolkata', 'localMean'],
    ['1942-01-15', 'Asia/Kolkata', 'war'],
    ['1944-08-20', 'Asia/Kolkata', 'war'],
    ['1990-01-01', 'Asia/Calcutta', 'standard'],
    ['1996-08-01', 'Asia/Colombo', 'standard'],
    ['2009-06-01', 'Asia/Karachi', 'daylight'],
    ['1943-01-15', 'America/New_York', 'war'],
    ['2090-07-01', 'America/New_York', 'daylight'],
    ['1970-01-15', 'Europe/London', 'standard'],
    ['2020-01-15', 'Europe/Dublin', 'standard'],
    ['1960-07-01', 'Europe/Oslo', 'daylight'],
  ])('names the clock on %s in %s as %s', (date, tzName, expectedClock) => {
    const { candidates } = resolveLocalTime({ date, time: '12:00', tzName });
    expect(candidates[0].clock).toBe(expectedClock);
  });

  test.each([
    ['date', { date: '2023-02-29', time: '12:00', tzName: 'Asia/Kolkata' }],
    ['time', { date: '2023-02-28', time: '24:00', tzName: 'Asia/Kolkata' }],
    ['tzName', { date: '2023-02-28', time: '12:00', tzName: 'Asia/Delhi' }],
  ])('rejects an invalid %s', (parameter, local) => {
    expect(() => resolveLocalTime(local)).toThrow(new RegExp(`^${parameter} `));
  });
});

describe('toInstant', () => {
  const repeatedTime = { date: '1945-10-14', time: '23:30', tzName: 'Asia/Kolkata' };

  test('gives the UTC instant of every reference birth', () => {
    const instants = REFERENCE_CHARTS.map(
      ({ input }) =>
        toInstant({ date: input.birthDate, time: input.birthTime, tzName: input.tzName }).instant,
    );
    expect(instants).toEqual(REFERENCE_CHARTS.map(({ utc }) => new Date(utc)));
  });

  test('uses the offset before a transition by default', () => {
    expect(toInstant(repeatedTime).instant).toEqual(new Date('1945-10-14T17:00:00Z'));
  });

  test('selects the candidate that has the stored offset', () => {
    const { instant } = toInstant({ ...repeatedTime, utcOffsetMinutes: 330 });
    expect(instant).toEqual(new Date('1945-10-14T18:00:00Z'));
  });

  test('restores the seconds of a rounded local mean time offset', () => {
    const local = { date: '1903-06-15', time: '12:00', tzName: 'Asia/Kolkata' };
    const { instant } = toInstant({ ...local, utcOffsetMinutes: 321 });
    expect(instant).toEqual(new Date('1903-06-15T06:38:50Z'));
  });

  test.each([
    [291, '1945-10-14T18:39:00Z'],
    [0, '1945-10-14T23:30:00Z'],
  ])('treats offset %d as a manual override', (utcOffsetMinutes, expectedUtc) => {
    expect(toInstant({ ...repeatedTime, utcOffsetMinutes })).toEqual({
      instant: new Date(expectedUtc),
      utcOffsetMinutes,
    });
  });
});

describe('toLocalDateTime', () => {
  const instant = new Date('2024-12-31T18:45:59Z');

  test('truncates to the minute on the local date', () => {
    expect(toLocalDateTime(instant, 'Asia/Kolkata')).toEqual({ date: '2025-01-01', time: '00:15' });
  });

  test('gives seconds at a fixed offset', () => {
    expect(toLocalDateTimeAtOffset(instant, -240, 'second').time).toBe('14:45:59');
  });

  test('is inverted by toInstant', () => {
    const tzNames = timeZoneFixture.cases.map(({ input }) => input.tzName);
    const epochSeconds = fc.integer({ min: Date.UTC(1900, 0) / 1e3, max: Date.UTC(2100, 0) / 1e3 });
    const roundTrip = fc.property(fc.constantFrom(...tzNames), epochSeconds, (tzName, seconds) => {
      const expectedInstant = new Date(seconds * 1000);
      const local = toLocalDateTime(expectedInstant, tzName, 'second');
      const utcOffsetMinutes = Math.round(getUtcOffsetMinutes(expectedInstant, tzName));
      expect(toInstant({ ...local, tzName, utcOffsetMinutes }).instant).toEqual(expectedInstant);
    });
    fc.assert(roundTrip, { seed: 1, numRuns: 2000 });
  });
});

test.each([
  ['Asia/Kathmandu', true],
  ['Asia/Calcutta', true],
  ['Asia', false],
  ['', false],
])('isTimeZoneName(%j) is %s', (text, expected) => {
  expect(isTimeZoneName(text)).toBe(expected);
});

test.each([
  ['2011-12-29', 'Pacific/Apia', false],
  ['2011-12-30', 'Pacific/Apia', true],
  ['2011-12-31', 'Pacific/Apia', false],
  ['2019-03-10', 'America/Los_Angeles', false],
])('isSkippedDate for %s in %s is %s', (date, tzName, expected) => {
  expect(isSkippedDate(date, tzName)).toBe(expected);
});
