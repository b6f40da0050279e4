import type { TimingTopic, TimingWindow } from '@/lib/jyotish/timing';
import type { Signification } from '@/lib/jyotish/timing-significators';
import type { Planet } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';
import { formatDashaName } from './dashas';

export interface TimingReasonText {
  planet: Planet;
  text: string;
}

function formatRole(
  { t, formatHouse }: Formatter,
  signification: Signification,
  topic: TimingTopic,
): string {
  if (signification.role === 'karaka') return t(`kundliSections.timing.karakas.${topic}`);
  const roleKey = signification.role === 'vargaLord' ? signification.varga : signification.role;
  return t(`kundliSections.timing.roles.${roleKey}`, { house: formatHouse(signification.house) });
}

/** Returns one sentence for each dasha lord that counts, and one for each contact of Jupiter. */
export function describeTimingReasons(
  formatter: Formatter,
  window: TimingWindow,
): TimingReasonText[] {
  const { t, formatHouse, formatList, formatSign } = formatter;
  const dashaReasons = window.reasons.filter((reason) => reason.source !== 'jupiter');
  const transitReasons = window.reasons.filter((reason) => reason.source === 'jupiter');

  const dashaTexts = (['antardasha', 'mahadasha'] as const).flatMap((level) => {
    const significations = dashaReasons.filter(({ source }) => source === level);
    const planet = significations[0]?.planet;
    if (!planet) return [];
    const text = t('kundliSections.timing.dashaReason', {
      period: formatDashaName(formatter, planet, level),
      planet: t(`zodiac.bodies.${planet}`),
      roles: formatList(
        significations.map((signification) => formatRole(formatter, signification, window.topic)),
      ),
    });
    return [{ planet, text }];
  });

  const transitTexts = transitReasons.map(({ contact, target, house, lord }) => ({
    planet: 'jupiter' as const,
    text: t(`kundliSections.timing.jupiter.${contact}.${target}`, {
      sign: formatSign(window.jupiterSignIndex),
      house: formatHouse(house),
      lord: t(lord === 'jupiter' ? 'kundliSections.timing.natalJupiter' : `zodiac.bodies.${lord}`),
    }),
  }));
  return [...dashaTexts, ...transitTexts];
}

/** Names the window's dasha, or Jupiter's sign when it rests on the transit alone. */
export function formatTimingBasis(
  { t, formatSign }: Formatter,
  { dasha, jupiterSignIndex }: TimingWindow,
): string {
  if (!dasha) {
    return t('kundliSections.shared.planetInSign', {
      planet: t('zodiac.bodies.jupiter'),
      sign: formatSign(jupiterSignIndex),
    });
  }
  return t('kundliSections.timing.dashaPair', {
    mahadasha: t(`zodiac.bodies.${dasha.mahadashaLord}`),
    antardasha: t(`zodiac.bodies.${dasha.antardashaLord}`),
  });
}
