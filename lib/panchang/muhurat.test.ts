import fc from 'fast-check';
import published from '../../test/fixtures/published-muhurats.json';
import { DELHI, TEST_LOCATIONS } from '../../test/panchang-locations';
import { createRange } from '../collections';
import { addDays, countDaysBetween } from '../geo/civil-date';
import { toLocalDateTime } from '../geo/time-zone';
import { computePanchangDay } from './day';
import { findMuhuratWindows, findNextMuhuratWindow, listBlockedPeriods } from './muhurat';
import { MUHURAT_EVENT_TYPES } from './muhurat-rules';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };
const ROHINI_MOON_LONGITUDE = 45;

const anyQuery = fc
  .tuple(
    fc.constantFrom(...MUHURAT_EVENT_TYPES),
    fc.integer({ min: 0, max: 73_000 }),
    fc.constantFrom(...TEST_LOCATIONS),
  )
  .map(([eventType, dayOffset, location]) => {
    const startDate = addDays('1900-01-01', dayOffset);
    return { eventType, startDate, endDate: addDays(startDate, 89), ...location };
  });

function createQuery(eventType, startDate, endDate = startDate) {
  return { eventType, startDate, endDate, ...DELHI };
}

function listChronologically(query) {
  return findMuhuratWindows(query).sort((first, second) => first.start - second.start);
}

describe.each(['wedding', 'grihaPravesh', 'vehicle'])(
  'beside Drik Panchang for %s',
  (eventType) => {
    const rows = published.rows.filter((row) => row.eventType === eventType);

    it('agrees on at least 99% of the days', () => {
      const agreements = rows.flatMap(({ startDate, endDate, isAvailable }) => {
        const openDates = findMuhuratWindows(createQuery(eventType, startDate, endDate)).map(
          ({ date }) => date,
        );
        return createRange(countDaysBetween(startDate, endDate) + 1).map(
          (offset) => openDates.includes(addDays(startDate, offset)) === isAvailable,
        );
      });
      expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThanOrEqual(0.99);
    });

    it('has at least 95% of the printed windows within 3 minutes', () => {
      const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
      const isClose = (instant, time) =>
        Math.abs(toMinutes(toLocalDateTime(instant, DELHI.tzName).time) - toMinutes(time)) <= 3;
      const agreements = rows
        .filter(({ firstWindow }) => firstWindow)
        .map(({ startDate, firstWindow: [startTime, endTime] }) => {
          const [window] = listChronologically(createQuery(eventType, startDate));
          return isClose(window.start, startTime) && isClose(window.end, endTime);
        });
      expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThanOrEqual(0.95);
    });
  },
);

it('keeps every window inside its own sunrise-to-sunrise day', () => {
  fc.assert(
    fc.property(anyQuery, (query) => {
      const strayWindows = findMuhuratWindows(query).filter(({ date, start, end }) => {
        const day = computePanchangDay({ ...query, date });
        return start < day.start || end > day.end || end <= start;
      });
      expect(strayWindows).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('a new start', () => {
  const windows = findMuhuratWindows(createQuery('newStart', '2027-01-10', '2027-04-09'));

  it('ends by sunset', () => {
    expect(windows.length).toBeGreaterThan(10);
    expect(
      windows.filter(({ date, end }) => end > computePanchangDay({ date, ...DELHI }).sunset),
    ).toEqual([]);
  });

  it('avoids Chaturthi, Navami, Chaturdashi and Amavasya', () => {
    const excludedIndexes = [3, 8, 13, 18, 23, 28, 29];
    expect(
      windows
        .flatMap(({ tithiIndexes }) => tithiIndexes)
        .filter((index) => excludedIndexes.includes(index)),
    ).toEqual([]);
  });
});

describe('ranking', () => {
  const query = createQuery('wedding', '2026-02-01', '2026-04-30');

  it('puts Monday, Wednesday, Thursday and Friday first', () => {
    const flags = findMuhuratWindows(query).map(({ weekdayIndex }) =>
      [1, 3, 4, 5].includes(weekdayIndex),
    );
    expect(flags.indexOf(false)).toBe(flags.lastIndexOf(true) + 1);
  });

  it('then prefers a favourable Tara', () => {
    const flags = findMuhuratWindows({ ...query, natalMoonLongitude: ROHINI_MOON_LONGITUDE })
      .filter(({ isWeekdayFavourable }) => isWeekdayFavourable)
      .map(({ personalStrength }) => personalStrength.isTaraFavourable);
    expect(flags.indexOf(false)).toBe(flags.lastIndexOf(true) + 1);
  });

  it("counts Tara and house from the person's Moon", () => {
    // The Moon is in Hasta, in Virgo: the 10th nakshatra from Rohini and the 5th sign from Taurus.
    const [window] = findMuhuratWindows({
      ...createQuery('wedding', '2026-02-06'),
      natalMoonLongitude: ROHINI_MOON_LONGITUDE,
    });
    expect(window.personalStrength).toEqual({
      tara: 'janma',
      isTaraFavourable: true,
      moonHouse: 5,
      isMoonHouseFavourable: false,
    });
  });

  it('flags a Rahu Kaal inside the window, and no other', () => {
    const [daytimeWindow] = listChronologically(createQuery('wedding', '2026-02-06'));
    const [nightWindow] = listChronologically(createQuery('grihaPravesh', '2026-02-06'));
    expect([daytimeWindow.rahuKaal === null, nightWindow.rahuKaal === null]).toEqual([false, true]);
  });
});

describe('a range without a window', () => {
  it('names the whole of Chaturmas for September 2026', () => {
    expect(listBlockedPeriods(createQuery('wedding', '2026-09-01', '2026-09-30'))).toEqual([
      { blocker: 'chaturmas', startDate: '2026-07-24', endDate: '2026-11-20' },
    ]);
  });

  it('ends the Venus asta of early 2026 on 4 February', () => {
    expect(listBlockedPeriods(createQuery('wedding', '2026-01-20', '2026-02-04'))).toEqual([
      expect.objectContaining({ blocker: 'venusAsta', endDate: '2026-02-04' }),
    ]);
  });

  it('points to the first wedding day after Chaturmas', () => {
    expect(findNextMuhuratWindow(createQuery('wedding', '2026-09-01', '2026-09-30')).date).toBe(
      '2026-11-21',
    );
  });

  it.each(['1900-01-01', '2100-12-31'])(
    'follows Kharmas past the end of the range at %s',
    (date) => {
      expect(
        listBlockedPeriods(createQuery('wedding', date)).map(({ blocker }) => blocker),
      ).toContain('kharmas');
    },
  );

  it('has no next window after 2100', () => {
    expect(findNextMuhuratWindow(createQuery('wedding', '2100-12-31'))).toBeNull();
  });
});

it.each([
  ['91 days', '2026-01-01', '2026-04-01'],
  ['an end before the start', '2026-01-02', '2026-01-01'],
])('rejects %s', (_case, startDate, endDate) => {
  expect(() => findMuhuratWindows(createQuery('vehicle', startDate, endDate))).toThrow(
    /1 to 90 days/,
  );
});
