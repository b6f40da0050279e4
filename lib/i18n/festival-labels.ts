import { getSign } from '../jyotish/zodiac';
import type { Festival } from '../panchang/festivals';
import type { Formatter } from './formatter';
import { formatLunarMonth, formatTithi } from './panchang-labels';

/** Formats the name of this occurrence, such as "Nirjala Ekadashi" or "Mesha Sankranti". */
export function formatFestivalName({ t }: Formatter, festival: Festival): string {
  const name = t(`festivals.entries.${festival.key}.name`);
  if (festival.calendar === 'solar') {
    return festival.key === 'sankranti'
      ? `${t(`festivals.sankrantis.${getSign(festival.signIndex)}`)} ${name}`
      : name;
  }
  if (festival.ekadashi) return `${t(`festivals.ekadashis.${festival.ekadashi.name}`)} ${name}`;
  const isNamedByMonth = festival.key === 'purnima' || festival.key === 'amavasya';
  return isNamedByMonth ? `${formatLunarMonth(t, festival.month)} ${name}` : name;
}

/** Formats what the festival falls on, such as "Kartika Krishna Chaturthi". */
export function formatFestivalBasis({ t, formatSign }: Formatter, festival: Festival): string {
  if (festival.calendar === 'solar')
    return t('festivals.sunEnters', { sign: formatSign(festival.signIndex) });
  return `${formatLunarMonth(t, festival.month)} ${formatTithi(t, festival.tithiIndex)}`;
}

export function formatFestivalReason(formatter: Formatter, festival: Festival): string {
  const values: Record<string, string> =
    festival.calendar === 'solar'
      ? { sign: formatter.formatSign(festival.signIndex) }
      : { tithi: formatFestivalBasis(formatter, festival) };
  return formatter.t(`festivals.reasons.${festival.reason}`, values);
}
