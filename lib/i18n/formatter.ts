import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { getItem } from '../collections';
import { getNakshatra, getSign, type House } from '../jyotish/zodiac';
import { createTranslate, type Language } from './translator';

// date-fns drops the abbreviation sign, and "जन" or "नव" then reads as another word.
// prettier-ignore
const HINDI_SHORT_MONTHS = [
  'जन॰', 'फ़र॰', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अग॰', 'सित॰', 'अक्टू॰', 'नव॰', 'दिस॰',
];

const hindiLocale: Locale = {
  ...hi,
  localize: {
    ...hi.localize,
    month: (monthIndex, options) =>
      options?.width === 'abbreviated'
        ? getItem(HINDI_SHORT_MONTHS, monthIndex)
        : hi.localize.month(monthIndex, options),
  },
};

const DATE_LOCALES: Record<Language, Locale> = { en: enIN, hi: hindiLocale };

const DATE_PATTERNS = {
  short: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  dayMonth: 'd MMM',
  dayLongMonth: 'd\u00a0MMMM',
  weekdayDayMonth: 'EEEE, d MMMM',
  monthYear: 'MMM yyyy',
  longMonthYear: 'MMMM yyyy',
  month: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}

function createFormatter(language: Language) {
  const t = createTranslate(language);
  return {
    language,
    t,

    /** `date` is a civil date, `YYYY-MM-DD`, already in the zone to display. */
    formatDate(date: string, style: DateStyle = 'short'): string {
      return format(parseISO(`${date}T12:00`), DATE_PATTERNS[style], {
        locale: DATE_LOCALES[language],
      });
    },

    /** `time` is a clock time, `HH:mm` or `HH:mm:ss`, already in the zone to display. */
    formatTime(time: string): string {
      const hour = Number(time.slice(0, 2));
      return t(`common.time.${getDayPeriod(hour)}`, {
        clock: `${hour % 12 || 12}${time.slice(2)}`,
        meridiem: hour < 12 ? 'am' : 'pm',
      });
    },

    formatList(items: readonly string[]): string {
      const lastItem = items.at(-1) ?? '';
      if (items.length < 2) return lastItem;
      return t('common.listPair', { first: items.slice(0, -1).join(', '), second: lastItem });
    },

    formatSign: (signIndex: number) => t(`zodiac.signs.${getSign(signIndex)}`),
    formatNakshatra: (nakshatraIndex: number) =>
      t(`zodiac.nakshatras.${getNakshatra(nakshatraIndex)}`),
    formatHouse: (house: House) => t('zodiac.house', { ordinal: t(`zodiac.ordinals.${house}`) }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  hi: createFormatter('hi'),
};
