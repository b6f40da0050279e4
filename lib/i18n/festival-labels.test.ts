import { DELHI } from '../../test/panchang-locations';
import { listFestivals } from '../panchang/festivals';
import { formatFestivalName, formatFestivalReason } from './festival-labels';
import { FORMATTERS } from './formatter';

const festivals = listFestivals({ year: 2026, ...DELHI });

it.each([
  ['ekadashi', '2026-06-25', 'Nirjala Ekadashi'],
  ['purnima', '2026-05-31', 'Adhika Jyeshtha Purnima'],
  ['sankranti', '2026-04-14', 'Mesha Sankranti'],
  ['makarSankranti', '2026-01-14', 'Makar Sankranti'],
])('names the %s of %s', (key, date, expectedName) => {
  const festival = festivals.find((candidate) => candidate.key === key && candidate.date === date);
  expect(formatFestivalName(FORMATTERS.en, festival)).toBe(expectedName);
});

it.each(['en', 'hi'])('fills every placeholder of the reasons of a year in %s', (language) => {
  const reasons = festivals.map((festival) => formatFestivalReason(FORMATTERS[language], festival));
  expect(reasons.filter((reason) => /%\{|missing/.test(reason))).toEqual([]);
});
