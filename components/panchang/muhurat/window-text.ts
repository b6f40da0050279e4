import type { CityClock } from '@/lib/i18n/city-clock';
import type { Formatter } from '@/lib/i18n/formatter';
import { formatWeekday } from '@/lib/i18n/panchang-labels';
import type { Translate } from '@/lib/i18n/translator';
import type { MuhuratWindow, PersonalStrength } from '@/lib/panchang/muhurat-ranking';
import type { Interval } from '@/lib/panchang/span';

export type ReasonTone = 'favourable' | 'neutral' | 'caution';

interface WindowReason {
  tone: ReasonTone;
  text: string;
}

export function formatDuration(t: Translate, { start, end }: Interval): string {
  const totalMinutes = Math.round((end.getTime() - start.getTime()) / 60_000);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return t(values.hours > 0 ? 'muhurat.duration.hours' : 'muhurat.duration.minutes', values);
}

function listPersonalReasons(
  strength: PersonalStrength,
  name: string,
  { t, formatHouse }: Formatter,
): WindowReason[] {
  const taraTone = strength.isTaraFavourable ? 'favourable' : 'caution';
  const moonTone = strength.isMoonHouseFavourable ? 'favourable' : 'neutral';
  return [
    {
      tone: taraTone,
      text: t(`muhurat.reasons.tara.${taraTone}`, {
        name,
        tara: t(`match.attributes.tara.${strength.tara}`),
      }),
    },
    {
      tone: moonTone,
      text: t(`muhurat.reasons.moon.${moonTone}`, { name, house: formatHouse(strength.moonHouse) }),
    },
  ];
}

/** Lists why `window` qualifies and what decides its rank. */
export function listWindowReasons(
  window: MuhuratWindow,
  personName: string,
  formatter: Formatter,
  clock: CityClock,
): WindowReason[] {
  const { t, formatList, formatNakshatra } = formatter;
  const { nakshatraIndexes, personalStrength, rahuKaal } = window;
  const weekdayTone = window.isWeekdayFavourable ? 'favourable' : 'neutral';
  const reasons: WindowReason[] = [
    {
      tone: 'favourable',
      text: t('muhurat.reasons.nakshatra', {
        count: nakshatraIndexes.length,
        nakshatras: formatList(nakshatraIndexes.map(formatNakshatra)),
      }),
    },
    {
      tone: weekdayTone,
      text: t(`muhurat.reasons.weekday.${weekdayTone}`, {
        weekday: formatWeekday(t, window.weekdayIndex),
      }),
    },
  ];
  if (personalStrength)
    reasons.push(...listPersonalReasons(personalStrength, personName, formatter));
  if (rahuKaal)
    reasons.push({
      tone: 'caution',
      text: t('muhurat.reasons.rahuKaal', { range: clock.formatInterval(rahuKaal) }),
    });
  return reasons;
}
