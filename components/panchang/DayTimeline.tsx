import { View, type DimensionValue } from 'react-native';
import { Caption } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { DayPeriods } from '@/lib/panchang/day-periods';
import { containsInstant, type Interval } from '@/lib/panchang/span';
import type { CityClock } from '@/lib/i18n/city-clock';

export interface DayPeriodsProps {
  periods: DayPeriods;
  now: Date;
  clock: CityClock;
}

/** A bar from sunrise to sunset that marks Abhijit, Rahu Kaal and, by day, the Sun. */
export function DayTimeline({ periods, now, clock }: DayPeriodsProps) {
  const { t } = useI18n();
  const { daytime } = periods;

  function toPercentage(start: Date, end: Date): DimensionValue {
    const daytimeMs = daytime.end.getTime() - daytime.start.getTime();
    return `${(100 * (end.getTime() - start.getTime())) / daytimeMs}%`;
  }

  function getSegmentStyle({ start, end }: Interval) {
    return { left: toPercentage(daytime.start, start), width: toPercentage(start, end) };
  }

  return (
    <View className="gap-0.5">
      <View aria-hidden className="h-6 justify-center">
        <View className="h-2.5 overflow-hidden rounded-full bg-foreground/20">
          {periods.isAbhijitObserved && (
            <View className="absolute h-full bg-success" style={getSegmentStyle(periods.abhijit)} />
          )}
          <View className="absolute h-full bg-danger" style={getSegmentStyle(periods.rahuKaal)} />
        </View>
        {containsInstant(daytime, now) && (
          <View
            className="absolute -ml-3 h-6 w-6 items-center justify-center rounded-full bg-primary/30"
            style={{ left: toPercentage(daytime.start, now) }}
          >
            <View className="h-4 w-4 rounded-full bg-primary" />
          </View>
        )}
      </View>
      <View className="flex-row justify-between gap-3">
        <Caption className="shrink">{`${t('panchang.sunrise')} ${clock.formatInstant(daytime.start)}`}</Caption>
        <Caption className="shrink text-right">{`${t('panchang.sunset')} ${clock.formatInstant(daytime.end)}`}</Caption>
      </View>
    </View>
  );
}
