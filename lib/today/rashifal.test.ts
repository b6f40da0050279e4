import fc from 'fast-check';
import referenceEvents from '../../test/fixtures/reference-events.json';
import { createRange } from '../collections';
import { addDays } from '../geo/civil-date';
import { formatForecast, formatTransitSource } from '../i18n/descriptions/today';
import { FORMATTERS } from '../i18n/formatter';
import { SIGNS } from '../jyotish/zodiac';
import { computeDayTransits, computeRashifal } from './rashifal';

const TZ_NAME = 'Asia/Kolkata';

function computeSignRashifal(date, sign) {
  return computeRashifal(computeDayTransits(date, TZ_NAME), SIGNS.indexOf(sign));
}

function findArea(rashifal, planet) {
  return rashifal.areas.find((area) => area.planet === planet);
}

// On 10 January 2027 the Sun is in Sagittarius, Jupiter in Leo and Ketu in Cancer.
test('the Sun in the 11th is favourable for Aquarius', () => {
  expect(findArea(computeSignRashifal('2027-01-10', 'aquarius'), 'sun')).toMatchObject({
    houseFromMoon: 11,
    effect: 'favourable',
  });
});

test('the source of an obstructed transit names the planets in its vedha house', () => {
  const rashifal = computeSignRashifal('2027-01-10', 'aries');
  const source = formatTransitSource(
    FORMATTERS.en,
    findArea(rashifal, 'jupiter'),
    rashifal,
    TZ_NAME,
  );
  expect(source).toMatch(/^Jupiter in Leo, 5th from Aries, until .+ · vedha by Ketu$/);
});

test('the Sun’s transit ends at the reference sankranti', () => {
  const sankranti = referenceEvents.sankrantis.find(({ utc }) => utc > '2027-01-10');
  const { end } = findArea(computeSignRashifal('2027-01-10', 'aries'), 'sun');
  expect(Math.abs(end.getTime() - Date.parse(sankranti.utc))).toBeLessThan(60_000);
});

test('the day’s lord leads the areas', () => {
  expect(computeSignRashifal('2027-01-14', 'aries').areas[0].planet).toBe('jupiter');
});

test('a sign never reads the same Moon forecast on consecutive days', () => {
  const days = createRange(90).map((offset) =>
    computeDayTransits(addDays('2027-01-01', offset), TZ_NAME),
  );
  for (const signIndex of createRange(12)) {
    const texts = days.map((day) =>
      formatForecast(FORMATTERS.en, computeRashifal(day, signIndex).moon, day.date),
    );
    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  }
});

describe('on any date', () => {
  const transitsArbitrary = fc
    .integer({ min: 0, max: 25_000 })
    .map((dayOffset) => computeDayTransits(addDays('2025-01-01', dayOffset), TZ_NAME));

  function assertForAllSigns(assertRashifals) {
    fc.assert(
      fc.property(transitsArbitrary, (transits) => {
        assertRashifals(createRange(12).map((signIndex) => computeRashifal(transits, signIndex)));
      }),
      { seed: 6, numRuns: 60 },
    );
  }

  test.each(['en', 'hi'])('the twelve signs have 84 different forecasts in %s', (language) => {
    assertForAllSigns((rashifals) => {
      const texts = rashifals.flatMap(({ moon, areas, date }) =>
        [moon, ...areas].map((transit) => formatForecast(FORMATTERS[language], transit, date)),
      );
      expect(new Set(texts).size).toBe(84);
    });
  });

  test('the verdict never contradicts the Moon', () => {
    assertForAllSigns((rashifals) => {
      const pairs = rashifals.map(({ verdict, moon }) => `${verdict} ${moon.effect}`);
      expect(pairs).not.toContain('strong unfavourable');
      expect(pairs).not.toContain('gentle favourable');
    });
  });
});
