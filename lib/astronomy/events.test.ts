import events from '../../test/fixtures/reference-events.json';
import { getSeparation } from './angles';
import { getSiderealLongitude } from './ephemeris';
import {
  findNextCrossing,
  findSignIngresses,
  findSignSpans,
  findStations,
  getLunarElongation,
} from './events';
import { SECONDS_PER_DAY, toJulianDay } from './julian-day';

function parseJulianDay(text) {
  return toJulianDay(new Date(text));
}

describe.each([
  ['saturn', events.saturnIngresses],
  ['jupiter', events.jupiterIngresses],
  ['sun', events.sankrantis],
])('ingresses of %s', (body, expected) => {
  const ingresses = findSignIngresses(
    body,
    parseJulianDay(expected[0].utc) - 1,
    parseJulianDay(expected.at(-1).utc) + 1,
  );

  it('has the reference signs and directions', () => {
    expect(ingresses.map(({ signIndex, isRetrograde }) => [signIndex, isRetrograde])).toEqual(
      expected.map(({ signIndex, retrograde }) => [signIndex, retrograde]),
    );
  });

  it('is within 2″ of travel from each reference instant, or 4″ within 1° of the Sun', () => {
    const outliers = expected.filter(({ utc, dailySpeed }, index) => {
      const julianDay = parseJulianDay(utc);
      const sunDistance = getSeparation(
        getSiderealLongitude(body, julianDay),
        getSiderealLongitude('sun', julianDay),
      );
      const errorArcseconds = Math.abs(
        (ingresses[index].julianDayUt - julianDay) * dailySpeed * 3600,
      );
      return errorArcseconds >= (body !== 'sun' && sunDistance < 1 ? 4 : 2);
    });
    expect(outliers).toEqual([]);
  });
});

it.each(['mercury', 'venus', 'mars', 'rahu'])(
  'the sign spans of %s agree with daily samples',
  (body) => {
    const spans = findSignSpans(body, parseJulianDay('2000-01-01'), parseJulianDay('2040-01-01'));
    const mismatchedDays = [];
    for (const { signIndex, startJulianDay, endJulianDay } of spans) {
      for (let day = startJulianDay + 0.001; day < endJulianDay - 0.001; day += 1) {
        if (Math.floor(getSiderealLongitude(body, day) / 30) !== signIndex)
          mismatchedDays.push(day);
      }
    }
    expect(mismatchedDays).toEqual([]);
  },
);

it('finds every station of Mercury within 5 minutes', () => {
  const stations = findStations(
    'mercury',
    parseJulianDay('2025-01-01'),
    parseJulianDay('2033-01-01'),
  );
  const errors = events.mercuryStations.map(({ utc }, index) =>
    Math.abs(stations[index].julianDayUt - parseJulianDay(utc)),
  );
  expect(stations.map(({ isRetrograde }) => isRetrograde)).toEqual(
    events.mercuryStations.map(({ retrograde }) => retrograde),
  );
  expect(Math.max(...errors) * SECONDS_PER_DAY).toBeLessThan(300);
});

it.each([
  ['new', 0, events.newMoons],
  ['full', 180, events.fullMoons],
])('finds the next %s Moon within 3 s from 28 days before', (_name, elongation, instants) => {
  const errors = instants
    .map(parseJulianDay)
    .map((expected) =>
      Math.abs(findNextCrossing(getLunarElongation, elongation, expected - 28) - expected),
    );
  expect(Math.max(...errors) * SECONDS_PER_DAY).toBeLessThan(3);
});
