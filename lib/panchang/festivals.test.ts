import fc from 'fast-check';
import published from '../../test/fixtures/published-festivals.json';
import { DELHI, SYDNEY, TEST_LOCATIONS } from '../../test/panchang-locations';
import { addDays, countDaysBetween } from '../geo/civil-date';
import { toInstant, toLocalDateTime } from '../geo/time-zone';
import { ANNUAL_FESTIVALS } from './festival-definitions';
import { listFestivals, listFestivalsInRange, omitDuplicateObservances } from './festivals';
import { getLunarMonthName } from './names';

const KANPUR = { tzName: 'Asia/Kolkata', latitude: 26.4499, longitude: 80.3319 };
const PROPERTY_OPTIONS = { seed: 6, numRuns: 25 };

const anyYearInput = fc
  .tuple(fc.integer({ min: 1900, max: 2100 }), fc.constantFrom(...TEST_LOCATIONS))
  .map(([year, location]) => ({ year, ...location }));

function listOnDate(date, location = DELHI) {
  return listFestivalsInRange({ startDate: date, endDate: date, ...location });
}

function findOnDate(key, date, location = DELHI) {
  return listOnDate(date, location).find((festival) => festival.key === key);
}

function listDates(key, year, location = DELHI) {
  return listFestivals({ year, ...location })
    .filter((festival) => festival.key === key)
    .map(({ date }) => date);
}

describe('beside the published calendars for New Delhi', () => {
  it('has at least 99% of the 323 dates', () => {
    const matchedRows = published.rows.filter(
      ({ key, date, alternativeDate = date }) =>
        findOnDate(key, date) ?? findOnDate(key, alternativeDate),
    );
    expect(matchedRows.length / published.rows.length).toBeGreaterThanOrEqual(0.99);
  });

  it('names each Ekadashi of 2026', () => {
    const rows = published.rows.filter(({ key, name }) => key === 'ekadashi' && name);
    expect(
      rows.map(({ date }) => `${findOnDate('ekadashi', date).ekadashi.name}ekadashi`.toLowerCase()),
    ).toEqual(rows.map(({ name }) => name.replaceAll(' ', '').toLowerCase()));
  });
});

describe('a tithi that spans two evenings', () => {
  it.each(['2024-09-29', '2025-02-09'])('puts Pradosh on %s', (date) => {
    expect(findOnDate('pradosh', date)).toBeDefined();
  });

  it('puts Holi 2026 on 4 March in Kanpur', () => {
    expect(listDates('holi', 2026, KANPUR)).toEqual(['2026-03-04']);
  });

  it('puts Diwali 2024 on 31 October in Delhi', () => {
    expect(listDates('diwali', 2024)).toEqual(['2024-10-31']);
  });
});

describe('in adhika Jyeshtha 2026', () => {
  it('keeps Ganga Dussehra in the adhika month only', () => {
    expect(listDates('gangaDussehra', 2026)).toEqual(['2026-05-25']);
  });

  it('leaves Vat Purnima to the regular month', () => {
    expect(listDates('vatPurnima', 2026)).toEqual(['2026-06-29']);
  });
});

it('keeps the festivals of both months in the kshaya month of 1983', () => {
  expect(listDates('vasantPanchami', 1983)).toHaveLength(1);
});

describe('parana', () => {
  // Published by News18 for Delhi and by the Hindu Council of Australia.
  it.each([
    ['in the morning', '2021-02-23', DELHI, '06:50', '09:08'],
    ['before Dwadashi ends', '2022-12-20', SYDNEY, '05:41', '06:15'],
  ])('falls %s after the fast of %s', (_case, date, location, startTime, endTime) => {
    const { parana } = findOnDate('ekadashi', date, location).ekadashi;
    const getErrorMinutes = (instant, time) =>
      Math.abs(
        instant - toInstant({ date: addDays(date, 1), time, tzName: location.tzName }).instant,
      ) / 60_000;
    expect(getErrorMinutes(parana.start, startTime)).toBeLessThan(2);
    expect(getErrorMinutes(parana.end, endTime)).toBeLessThan(2);
  });

  it('waits until after midday when Ekadashi lasts past the sunrise of the next day', () => {
    const { parana } = findOnDate('ekadashi', '2026-07-10').ekadashi;
    expect(toLocalDateTime(parana.start, DELHI.tzName).time > '13:00').toBe(true);
  });
});

it('gives Diwali the same date in amanta Ashwina as in purnimanta Kartika', () => {
  const monthIndexes = ['amanta', 'purnimanta'].map(
    (monthSystem) => findOnDate('diwali', '2026-11-08', { ...DELHI, monthSystem }).month.index,
  );
  expect(monthIndexes.map(getLunarMonthName)).toEqual(['ashwina', 'kartika']);
});

it('makes Raksha Bandhan 2023 wait for Bhadra, which ends at night', () => {
  const { bhadraEnd } = findOnDate('rakshaBandhan', '2023-08-30');
  expect(toLocalDateTime(bhadraEnd, DELHI.tzName).time > '20:00').toBe(true);
});

it('lists Maha Shivaratri without the monthly Shivaratri of the same night', () => {
  expect(omitDuplicateObservances(listOnDate('2026-02-15')).map(({ key }) => key)).toEqual([
    'mahaShivaratri',
  ]);
});

describe('in any year and city', () => {
  it('lists each festival from Holi to Kartika once', () => {
    const keys = Object.keys(ANNUAL_FESTIVALS).filter(
      (key) => !['margashirsha', 'magha'].includes(ANNUAL_FESTIVALS[key].month),
    );
    fc.assert(
      fc.property(anyYearInput, (input) => {
        const listedKeys = listFestivals(input)
          .map(({ key }) => key)
          .filter((key) => keys.includes(key));
        expect(listedKeys.sort()).toEqual([...keys].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has an Ekadashi every 13 to 17 days', () => {
    fc.assert(
      fc.property(anyYearInput, ({ year, ...location }) => {
        const dates = listDates('ekadashi', year, location);
        const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
        expect(gaps.filter((gap) => gap < 13 || gap > 17)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives each parana a positive duration', () => {
    fc.assert(
      fc.property(anyYearInput, (input) => {
        const paranas = listFestivals(input).flatMap(({ ekadashi }) => ekadashi?.parana ?? []);
        expect(paranas.filter(({ start, end }) => end <= start)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists for one month what the year lists for it', () => {
    fc.assert(
      fc.property(anyYearInput, ({ year, ...location }) => {
        const toKeys = (festivals) => festivals.map(({ date, key }) => `${date} ${key}`);
        const october = listFestivalsInRange({
          startDate: `${year}-10-01`,
          endDate: `${year}-10-31`,
          ...location,
        });
        expect(toKeys(october)).toEqual(
          toKeys(listFestivals({ year, ...location }).filter(({ date }) => date.includes('-10-'))),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists for the date of any festival what the year lists for it', () => {
    fc.assert(
      fc.property(anyYearInput, ({ year, ...location }) => {
        const festivals = listFestivals({ year, ...location });
        for (const { date } of festivals) {
          const listedOnDate = listFestivalsInRange({
            startDate: date,
            endDate: date,
            ...location,
          });
          const expected = festivals.filter((festival) => festival.date === date);
          expect(listedOnDate.map(({ key }) => key)).toEqual(expected.map(({ key }) => key));
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3 },
    );
  });
});
