import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ChartDates } from '@/lib/i18n/descriptions/chart-dates';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeSubPeriods, type DashaPeriod } from '@/lib/jyotish/dasha';
import { containsInstant } from '@/lib/jyotish/intervals';
import { mergeClasses } from '@/lib/theme/class-names';
import { ExpandableRow } from './shared/ExpandableRow';
import { ColorDot } from './shared/Legend';

const LEVEL_STYLES = {
  mahadasha: { className: '', dateStyle: 'year' },
  antardasha: { className: 'pl-1', dateStyle: 'monthYear' },
  pratyantardasha: { className: 'pl-6', dateStyle: 'short' },
} as const;

interface DashaRowProps {
  period: DashaPeriod;
  dates: ChartDates;
  now: Date;
  /** False when the birth time is unknown, which leaves the shorter periods without meaning. */
  hasSubPeriods: boolean;
}

function PeriodHeader({ period, dates, now }: DashaRowProps) {
  const { t } = useI18n();
  const { lord, level } = period;
  return (
    <>
      {level === 'mahadasha' ? <PlanetTile body={lord} /> : <ColorDot color={lord} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Text weight={level === 'pratyantardasha' ? 'medium' : 'semibold'}>
            {t(`zodiac.bodies.${lord}`)}
          </Text>
          {containsInstant(period, now) && <Badge label={t('common.now')} color="accent" />}
        </View>
        <Caption>{dates.formatRange(period, LEVEL_STYLES[level].dateStyle)}</Caption>
      </View>
    </>
  );
}

function SubPeriods({ period, ...props }: DashaRowProps) {
  const { t } = useI18n();
  const subPeriods = computeSubPeriods(period);
  const runningIndex = subPeriods.findIndex((subPeriod) => containsInstant(subPeriod, props.now));
  // Past periods fold away, so that the running one is in view. A single one is not worth a fold.
  const [foldedCount, setFoldedCount] = useState(runningIndex > 1 ? runningIndex : 0);
  return (
    <>
      {period.level === 'mahadasha' && (
        <View className="gap-1 pb-3">
          <Text size="caption" weight="semibold">
            {props.dates.formatRange(period)}
          </Text>
          <Caption>{t(`interpretations.dashaLords.${period.lord}.mahadasha`)}</Caption>
        </View>
      )}
      {foldedCount > 0 && (
        <>
          <Divider />
          <Touchable
            onPress={() => setFoldedCount(0)}
            className={mergeClasses(
              'min-h-11 flex-row items-center gap-2',
              period.level === 'antardasha' && 'pl-5',
            )}
          >
            <Icon name="ellipsis-vertical" size={16} color="primary" />
            <Text size="caption" weight="semibold" color="primary">
              {t('kundliSections.dashas.showEarlier', { count: foldedCount })}
            </Text>
          </Touchable>
        </>
      )}
      {subPeriods.slice(foldedCount).map((subPeriod) => (
        <View key={subPeriod.lord}>
          <Divider />
          <DashaRow period={subPeriod} {...props} />
        </View>
      ))}
    </>
  );
}

/** A period that expands to its sub-periods. The running one starts open. */
export function DashaRow(props: DashaRowProps) {
  const { period, now, hasSubPeriods } = props;
  const { className } = LEVEL_STYLES[period.level];
  if (!hasSubPeriods || period.level === 'pratyantardasha') {
    return (
      <View
        accessible
        className={mergeClasses('min-h-11 flex-row items-center gap-3 py-2', className)}
      >
        <PeriodHeader {...props} />
      </View>
    );
  }
  return (
    <ExpandableRow
      header={<PeriodHeader {...props} />}
      isInitiallyOpen={containsInstant(period, now)}
      className={className}
    >
      <SubPeriods {...props} />
    </ExpandableRow>
  );
}
