import type { YearEvent } from '@/lib/jyotish/year-ahead';
import { isNode } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';
import { formatDashaName } from './dashas';

export function describeYearEvent(
  formatter: Formatter,
  event: YearEvent,
): { title: string; detail: string } {
  const { t, formatHouse, formatSign } = formatter;
  const planet = t(`zodiac.bodies.${event.planet}`);
  switch (event.kind) {
    case 'ingress': {
      // The nodes always move backwards, so theirs is never a return.
      const isReturn = event.isRetrograde && !isNode(event.planet);
      return {
        title: t(`kundliSections.yearAhead.${isReturn ? 'returns' : 'enters'}`, {
          planet,
          sign: formatSign(event.signIndex),
        }),
        detail: t('kundliSections.yearAhead.houseFromMoon', {
          house: formatHouse(event.houseFromMoon),
          themes: t(`interpretations.houses.${event.houseFromMoon}.themes`),
        }),
      };
    }
    case 'station':
      return {
        title: t(
          `kundliSections.yearAhead.${event.isRetrograde ? 'turnsRetrograde' : 'turnsDirect'}`,
          { planet },
        ),
        detail: t(`kundliSections.yearAhead.${event.isRetrograde ? 'review' : 'resume'}`, {
          matters: t(`kundliSections.yearAhead.matters.${event.planet}`),
        }),
      };
    case 'dasha':
      return {
        title: t('kundliSections.yearAhead.dashaBegins', {
          period: formatDashaName(formatter, event.planet, event.level),
        }),
        detail: t(
          event.level === 'pratyantardasha'
            ? `interpretations.planets.${event.planet}`
            : `interpretations.dashaLords.${event.planet}.${event.level}`,
        ),
      };
  }
}
