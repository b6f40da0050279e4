import { FORMATTERS } from './formatter';
import { formatAngle, formatUtcOffset, normalizeDigits } from './numbers';

test.each([
  ['en', '00:05', '12:05 am'],
  ['en', '12:30', '12:30 pm'],
  ['hi', '09:20', 'सुबह 9:20'],
  ['hi', '17:45', 'शाम 5:45'],
])('formatTime in %s shows %s as %s', (language, time, expectedText) => {
  expect(FORMATTERS[language].formatTime(time)).toBe(expectedText);
});

test('formatDate uses Hindi month names with ASCII digits', () => {
  expect(FORMATTERS.hi.formatDate('1992-08-14', 'long')).toBe('14 अगस्त 1992');
});

test('formatDate marks a shortened Hindi month', () => {
  expect(FORMATTERS.hi.formatDate('1992-08-14')).toBe('14 अग॰ 1992');
});

test.each([
  ['en', 'Friday, 30 December'],
  ['hi', 'शुक्रवार, 30 दिसंबर'],
])('formatDate in %s names the weekday', (language, expectedText) => {
  expect(FORMATTERS[language].formatDate('2011-12-30', 'weekdayDayMonth')).toBe(expectedText);
});

test('formatList joins the last item with a conjunction', () => {
  expect(FORMATTERS.en.formatList(['Sun', 'Mars', 'Venus'])).toBe('Sun, Mars and Venus');
});

test('a placeholder inside an interpolated value stays text', () => {
  expect(FORMATTERS.en.t('common.listPair', { first: '$& %{second}', second: 'B' })).toBe(
    '$& %{second} and B',
  );
});

test('formatAngle truncates and never rounds into the next sign', () => {
  expect(formatAngle(29 + 59 / 60 + 50 / 3600)).toBe('29°59′');
});

test('formatUtcOffset keeps the seconds of a local mean time', () => {
  expect(formatUtcOffset(321 + 10 / 60)).toBe('+5:21:10');
});

test('normalizeDigits converts Devanagari digits', () => {
  expect(normalizeDigits('१२३ ४५०')).toBe('123 450');
});
