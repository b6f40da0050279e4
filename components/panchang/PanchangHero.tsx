import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { TermButton } from '@/components/ui/Term';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { getItem } from '@/lib/collections';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { formatLunarMonth, formatPaksha, formatTithiName } from '@/lib/i18n/panchang-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { PanchangDay } from '@/lib/panchang/day';
import { containsInstant } from '@/lib/panchang/span';
import { useMonthSystem } from '@/lib/stores/month-system';
import { mergeClasses } from '@/lib/theme/class-names';
import { DayTimeline } from './DayTimeline';
import { MoonPhase } from './MoonPhase';
import { useCityClock } from './use-city-clock';

interface LegendRowProps {
  period: 'abhijit' | 'rahuKaal';
  timeText: string;
  dotClassName: string;
}

function LegendRow({ period, timeText, dotClassName }: LegendRowProps) {
  const { t } = useI18n();
  const isCramped = useIsTextCramped();
  return (
    <TermButton
      term={period}
      className={mergeClasses(
        'min-h-9 py-1',
        !isCramped && 'flex-row flex-wrap content-center items-center justify-between gap-x-1',
      )}
    >
      <View className="flex-row items-center gap-1.5">
        <View className={mergeClasses('h-2 w-2 rounded-full', dotClassName)} />
        <Caption>{t(`panchang.periods.${period}`)}</Caption>
      </View>
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {timeText}
      </Text>
    </TermButton>
  );
}

/** The day at a glance: its limbs at sunrise, the Moon's phase and the daylight hours. */
export function PanchangHero({ day, now }: { day: PanchangDay; now: Date }) {
  const { t, formatNakshatra } = useI18n();
  const clock = useCityClock(day.date);
  const month = day.months[useMonthSystem()];
  const isCramped = useIsTextCramped();
  const { periods } = day;
  const tithiIndex = getItem(day.tithis, 0).index;
  const middleOfDay = new Date((day.start.getTime() + day.end.getTime()) / 2);

  return (
    <HeroCard>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Caption>{`${formatLunarMonth(t, month)} · ${formatPaksha(t, tithiIndex)}`}</Caption>
          <Heading size="display" maxFontSizeMultiplier={1.15}>
            {formatTithiName(t, tithiIndex)}
          </Heading>
          <Text>
            {t('panchang.nakshatraName', {
              nakshatra: formatNakshatra(getItem(day.nakshatras, 0).index),
            })}
          </Text>
        </View>
        <View className="-my-2 -ml-1 -mr-3">
          <MoonPhase
            instant={containsInstant(day, now) ? now : middleOfDay}
            size={isCramped ? 60 : 92}
          />
        </View>
      </View>
      {periods ? (
        <>
          <DayTimeline periods={periods} now={now} clock={clock} />
          <View className="rounded-xl bg-foreground/10 px-2">
            <LegendRow
              period="abhijit"
              timeText={clock.formatInterval(periods.abhijit)}
              dotClassName={periods.isAbhijitObserved ? 'bg-success' : 'border border-foreground'}
            />
            <View className="h-px bg-foreground/10" />
            <LegendRow
              period="rahuKaal"
              timeText={clock.formatInterval(periods.rahuKaal)}
              dotClassName="bg-danger"
            />
          </View>
          {!periods.isAbhijitObserved && (
            <Caption>{t('panchang.periods.abhijitWednesday')}</Caption>
          )}
        </>
      ) : (
        <View className="mt-1 rounded-xl bg-foreground/10 px-3 py-2">
          <Text weight="semibold">
            {t(`panchang.polar.${day.isSunUpAtNoon ? 'midnightSun' : 'polarNight'}`)}
          </Text>
          <Caption>
            {t('panchang.polar.explanation', { time: clock.formatInstant(day.start) })}
          </Caption>
        </View>
      )}
    </HeroCard>
  );
}
