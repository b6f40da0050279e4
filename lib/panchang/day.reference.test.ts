import published from '../../test/fixtures/published-panchang.json';
import reference from '../../test/fixtures/reference-panchang.json';
import { addDays } from '../geo/civil-date';
import { toInstant } from '../geo/time-zone';
import { getNakshatra } from '../jyotish/zodiac';
import { computePanchangDay } from './day';
import { getKarana, getLunarMonthName, getNityaYoga, getTithi } from './names';

function getErrorSeconds(instant, expectedInstant) {
  return Math.abs(instant.getTime() - new Date(expectedInstant).getTime()) / 1000;
}

function computeDays(rows) {
  return rows.map((row) => ({ ...row, day: computePanchangDay(row.input) }));
}

describe('beside Swiss Ephemeris on 200 city-days', () => {
  const rows = computeDays(reference.days);

  it.each([
    ['sunrise', 15],
    ['sunset', 15],
    ['moonrise', 30],
  ])('has each %s within %i s', (field, toleranceSeconds) => {
    const errors = rows
      .filter(({ expected }) => expected[field])
      .map(({ day, expected }) => getErrorSeconds(day[field], expected[field]));
    expect(Math.max(...errors)).toBeLessThan(toleranceSeconds);
  });

  it('has no moonrise on the same days', () => {
    expect(rows.map(({ day }) => day.moonrise === null)).toEqual(
      rows.map(({ expected }) => expected.moonrise === null),
    );
  });

  describe.each(['tithi', 'nakshatra', 'yoga', 'karana'])('the %s at sunrise', (limb) => {
    it('is the same', () => {
      expect(rows.map(({ day }) => day[`${limb}s`][0].index)).toEqual(
        rows.map(({ expected }) => expected[limb].index),
      );
    });

    it('ends within 10 s', () => {
      const errors = rows.map(({ day, expected }) =>
        getErrorSeconds(day[`${limb}s`][0].end, expected[limb].end),
      );
      expect(Math.max(...errors)).toBeLessThan(10);
    });
  });
});

describe('beside Drik Panchang and AstroSage on 82 days', () => {
  const rows = computeDays(published.days);
  const listRowsWith = (field) => rows.filter(({ expected }) => expected[field]);

  function parsePublishedTime({ date, tzName }, clockTime) {
    const hour = Number(clockTime.slice(0, 2));
    const time = `${String(hour % 24).padStart(2, '0')}${clockTime.slice(2)}`;
    return toInstant({ date: addDays(date, Math.floor(hour / 24)), time, tzName }).instant;
  }

  it.each(['sunrise', 'sunset'])('has each %s within 2 minutes', (field) => {
    const errors = listRowsWith(field).map(({ input, day, expected }) =>
      getErrorSeconds(day[field], parsePublishedTime(input, expected[field])),
    );
    expect(Math.max(...errors)).toBeLessThan(120);
  });

  it.each(['rahuKaal', 'yamaganda', 'gulika', 'abhijit'])(
    'has each %s within 2 minutes',
    (field) => {
      const errors = listRowsWith(field).flatMap(({ input, day, expected }) => [
        getErrorSeconds(day.periods[field].start, parsePublishedTime(input, expected[field][0])),
        getErrorSeconds(day.periods[field].end, parsePublishedTime(input, expected[field][1])),
      ]);
      expect(Math.max(...errors)).toBeLessThan(120);
    },
  );

  it('leaves Abhijit unobserved on the days for which they print none', () => {
    const abhijitRows = rows.filter(({ expected }) => expected.abhijit !== undefined);
    expect(abhijitRows.map(({ day }) => day.periods.isAbhijitObserved)).toEqual(
      abhijitRows.map(({ expected }) => expected.abhijit !== null),
    );
  });

  describe.each([
    ['tithis', getTithi],
    ['nakshatras', getNakshatra],
    ['yogas', getNityaYoga],
    ['karanas', getKarana],
  ])('the %s', (field, getName) => {
    const limbs = listRowsWith(field).flatMap(({ input, day, expected }) =>
      expected[field].map((expectedLimb, order) => ({
        input,
        expectedLimb,
        limb: day[field][order],
      })),
    );

    it('have the published names, in order', () => {
      expect(limbs.map(({ input, limb }) => [input.date, getName(limb.index)])).toEqual(
        limbs.map(({ input, expectedLimb }) => [input.date, expectedLimb.name]),
      );
    });

    it('end within 4 minutes', () => {
      const errors = limbs
        .filter(({ expectedLimb }) => expectedLimb.end)
        .map(({ input, limb, expectedLimb }) =>
          getErrorSeconds(limb.end, parsePublishedTime(input, expectedLimb.end)),
        );
      expect(Math.max(...errors)).toBeLessThan(240);
    });
  });

  it.each(['amanta', 'purnimanta'])('names each %s month', (system) => {
    const months = listRowsWith(system).map(({ day }) => day.months[system]);
    expect(
      months.map(({ index, isAdhika }) => ({ name: getLunarMonthName(index), isAdhika })),
    ).toEqual(listRowsWith(system).map(({ expected }) => expected[system]));
  });

  // AstroSage advances the year a fortnight earlier, at the start of purnimanta Chaitra.
  it.each(['vikramSamvat', 'shakaSamvat'])("has Drik Panchang's %s", (field) => {
    const drikRows = listRowsWith(field).filter(({ publisher }) => publisher === 'Drik Panchang');
    expect(drikRows.map(({ day }) => day[field])).toEqual(
      drikRows.map(({ expected }) => expected[field]),
    );
  });
});
