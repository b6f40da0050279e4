/**
 * Formats `YYYY-MM-DD` dates with date-fns's names. Its `format` would pass through a Date in the
 * device's zone, which may have skipped the date, and is slow without a JIT.
 */
import type { Day, Locale, Month } from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { createRange, getItem } from '../collections';
import { getWeekdayIndex } from '../geo/civil-date';
import type { Language } from './translator';

// date-fns drops the abbreviation sign, and "जन" or "नव" then reads as another word.
// prettier-ignore
const HINDI_SHORT_MONTHS = [
  'जन॰', 'फ़र॰', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अग॰', 'सित॰', 'अक्टू॰', 'नव॰', 'दिस॰',
];

function listNames({ localize }: Locale, width: 'wide' | 'abbreviated') {
  return {
    months: createRange(12).map((index) => localize.month(index as Month, { width })),
    weekdays: createRange(7).map((index) => localize.day(index as Day, { width })),
  };
}

const LONG_NAMES = { en: listNames(enIN, 'wide'), hi: listNames(hi, 'wide') };
const SHORT_NAMES = {
  en: listNames(enIN, 'abbreviated'),
  hi: { ...listNames(hi, 'abbreviated'), months: HINDI_SHORT_MONTHS },
};

function getDateParts(date: string, language: Language) {
  const weekdayIndex = getWeekdayIndex(date);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return {
    year: date.slice(0, 4),
    day: Number(date.slice(8)),
    longMonth: getItem(LONG_NAMES[language].months, monthIndex),
    shortMonth: getItem(SHORT_NAMES[language].months, monthIndex),
    longWeekday: getItem(LONG_NAMES[language].weekdays, weekdayIndex),
    shortWeekday: getItem(SHORT_NAMES[language].weekdays, weekdayIndex),
  };
}

const DATE_TEMPLATES = {
  short: ({ day, shortMonth, year }) => `${day} ${shortMonth} ${year}`,
  long: ({ day, longMonth, year }) => `${day} ${longMonth} ${year}`,
  dayMonth: ({ day, shortMonth }) => `${day} ${shortMonth}`,
  dayLongMonth: ({ day, longMonth }) => `${day}\u00a0${longMonth}`,
  weekdayDayMonth: ({ longWeekday, day, longMonth }) => `${longWeekday}, ${day} ${longMonth}`,
  monthYear: ({ shortMonth, year }) => `${shortMonth} ${year}`,
  longMonthYear: ({ longMonth, year }) => `${longMonth} ${year}`,
  month: ({ shortMonth }) => shortMonth,
  weekday: ({ longWeekday }) => longWeekday,
  shortWeekday: ({ shortWeekday }) => shortWeekday,
} satisfies Record<string, (parts: ReturnType<typeof getDateParts>) => string>;

export type DateStyle = keyof typeof DATE_TEMPLATES;

export function formatCivilDate(date: string, style: DateStyle, language: Language): string {
  return DATE_TEMPLATES[style](getDateParts(date, language));
}
