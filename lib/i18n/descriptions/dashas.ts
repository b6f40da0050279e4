import { DASHA_YEAR_DAYS, type DashaBalance, type DashaLevel } from '@/lib/jyotish/dasha';
import type { Planet } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';

/** Formats "Saturn mahadasha". */
export function formatDashaName({ t }: Formatter, lord: Planet, level: DashaLevel): string {
  return t(`kundliSections.dashas.levels.${level}`, { planet: t(`zodiac.bodies.${lord}`) });
}

export function formatDashaBalance({ t }: Formatter, { lord, duration }: DashaBalance): string {
  return t('kundliSections.dashas.balanceValue', {
    planet: t(`zodiac.bodies.${lord}`),
    ...duration,
  });
}

/** Names the ayanamsa and the year length, on which the dates depend. */
export function describeDashaMethod({ t }: Formatter): string {
  return t('kundliSections.dashas.method', { days: DASHA_YEAR_DAYS });
}
