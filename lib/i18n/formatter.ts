import { getNakshatra, getSign, type House } from '../jyotish/zodiac';
import { formatCivilDate, type DateStyle } from './dates';
import { createTranslate, type Language } from './translator';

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
      return formatCivilDate(date, style, language);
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
