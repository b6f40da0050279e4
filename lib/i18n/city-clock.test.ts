import { createCityClock } from './city-clock';
import { FORMATTERS } from './formatter';

function createClock(language) {
  return createCityClock(FORMATTERS[language], 'Asia/Kolkata', '2027-01-10');
}

function parseIst(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+05:30`);
}

it('rounds to the nearest minute', () => {
  expect(createClock('en').formatInstant(parseIst('10T07:16:31'))).toBe('7:17\u00a0am');
});

it('adds the date to a time after midnight', () => {
  expect(createClock('en').formatInstant(parseIst('11T02:05:00'))).toBe(
    '2:05\u00a0am, 11\u00a0Jan',
  );
});

it.each([
  ['en', '10T12:13', '10T12:55', '12:13 – 12:55 pm'],
  ['hi', '10T12:13', '10T12:55', 'दोपहर 12:13 – 12:55'],
  ['en', '10T11:15', '10T12:34', '11:15 am – 12:34 pm'],
  ['en', '10T22:50', '11T00:34', '10:50 pm – 12:34 am, 11 Jan'],
  ['en', '11T00:34', '11T02:15', '12:34 – 2:15 am, 11 Jan'],
])('formats an interval in %s from %s to %s', (language, start, end, expectedText) => {
  const text = createClock(language).formatInterval({ start: parseIst(start), end: parseIst(end) });
  expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});
