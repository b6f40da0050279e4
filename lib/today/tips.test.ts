import { createRange } from '../collections';
import { addDays } from '../geo/civil-date';
import { describeTip } from '../i18n/descriptions/today';
import { FORMATTERS } from '../i18n/formatter';
import { getTip } from './tips';

const DATES = createRange(800).map((dayOffset) => addDays('2026-12-01', dayOffset));

test.each(['en', 'hi'])('any 91 consecutive days have 91 different tips in %s', (language) => {
  const texts = DATES.map((date) => describeTip(FORMATTERS[language], getTip(date)).body);
  const distinctCounts = createRange(DATES.length - 91).map(
    (start) => new Set(texts.slice(start, start + 91)).size,
  );
  expect(new Set(distinctCounts)).toEqual(new Set([91]));
});

test('the tips of a week belong to the lords of Sunday to Saturday', () => {
  const lords = createRange(7).map((dayOffset) => getTip(addDays('2027-01-10', dayOffset)).lord);
  expect(lords).toEqual(['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn']);
});

test('every seven days include an upay and a Vastu tip', () => {
  const kinds = DATES.map((date) => getTip(date).kind);
  for (const start of createRange(DATES.length - 7)) {
    expect(new Set(kinds.slice(start, start + 7))).toEqual(new Set(['upay', 'vastu']));
  }
});
