import {
  getKarana,
  getLunarMonthName,
  getNityaYoga,
  getPaksha,
  getTithi,
  getWeekday,
} from '../panchang/names';
import type { Translate } from './translator';

/** Formats the tithi without its paksha, such as "Tritiya". */
export function formatTithiName(t: Translate, tithiIndex: number): string {
  return t(`panchang.tithis.${getTithi(tithiIndex)}`);
}

/** Formats "Shukla Tritiya". Purnima and Amavasya imply their paksha and omit it. */
export function formatTithi(t: Translate, tithiIndex: number): string {
  const name = formatTithiName(t, tithiIndex);
  const tithi = getTithi(tithiIndex);
  if (tithi === 'purnima' || tithi === 'amavasya') return name;
  return `${t(`panchang.pakshas.${getPaksha(tithiIndex)}`)} ${name}`;
}

/** Formats "Shukla paksha". */
export function formatPaksha(t: Translate, tithiIndex: number): string {
  return t('panchang.pakshaName', { paksha: t(`panchang.pakshas.${getPaksha(tithiIndex)}`) });
}

export function formatNityaYoga(t: Translate, yogaIndex: number): string {
  return t(`panchang.yogas.${getNityaYoga(yogaIndex)}`);
}

export function formatKarana(t: Translate, karanaIndex: number): string {
  return t(`panchang.karanas.${getKarana(karanaIndex)}`);
}

export function formatWeekday(t: Translate, weekdayIndex: number): string {
  return t(`panchang.weekdays.${getWeekday(weekdayIndex)}`);
}

export function formatLunarMonth(
  t: Translate,
  month: { index: number; isAdhika: boolean },
): string {
  const name = t(`panchang.months.${getLunarMonthName(month.index)}`);
  return month.isAdhika ? t('panchang.adhikaMonth', { month: name }) : name;
}
