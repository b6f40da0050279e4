import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Caption } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ChartKind } from '@/lib/jyotish/chart-types';
import { listChartKinds } from '@/lib/jyotish/diagram';
import { setChartStyle, useChartStyle } from '@/lib/stores/chart-style';
import type { SectionProps } from '../section-props';
import { WesternView } from '../sections/western/WesternView';
import { ChartSummary } from './ChartSummary';
import { MethodCard } from './MethodCard';
import { RunningDashaCard } from './RunningDashaCard';
import { SensitivityCard } from './SensitivityCard';
import { VedicChart } from './VedicChart';

const CHART_STYLES = ['north', 'south'] as const;
const ZODIACS = ['vedic', 'western'] as const;

export function ChartsSection({ person, chart, now }: SectionProps) {
  const { t } = useI18n();
  const chartStyle = useChartStyle(person);
  const [kind, setKind] = useState<ChartKind>('d1');
  const [showsTransits, setShowsTransits] = useState(false);
  const [zodiac, setZodiac] = useState<(typeof ZODIACS)[number]>('vedic');
  const zodiacControl = (
    <SegmentedControl
      label={t('kundli.zodiacs.label')}
      options={ZODIACS.map((value) => ({ value, label: t(`kundli.zodiacs.${value}`) }))}
      value={zodiac}
      onChange={(value) => startTransition(() => setZodiac(value))}
      className="grow"
    />
  );
  if (zodiac === 'western')
    return (
      <WesternView chart={chart} controls={<View className="flex-row">{zodiacControl}</View>} />
    );

  return (
    <>
      <SegmentedControl
        label={t('kundli.chartKind')}
        options={listChartKinds(chart).map((value) => ({
          value,
          label: t(
            value === 'd1' && !chart.ascendant
              ? 'kundli.kinds.d1.moonTab'
              : `kundli.kinds.${value}.tab`,
          ),
        }))}
        value={kind}
        onChange={setKind}
      />
      <VedicChart
        key={kind}
        person={person}
        chart={chart}
        kind={kind}
        chartStyle={chartStyle}
        transitInstant={showsTransits && kind === 'd1' ? now : null}
      />
      <View className="flex-row flex-wrap gap-2">
        <SegmentedControl
          label={t('people.editor.chartStyle')}
          options={CHART_STYLES.map((value) => ({
            value,
            label: t(`people.chartStyles.${value}`),
          }))}
          value={chartStyle}
          onChange={(value) => setChartStyle(person, value)}
          className="grow"
        />
        {zodiacControl}
      </View>
      {kind !== 'd1' && (
        <Caption className="px-1">
          {t(`glossary.${kind === 'moon' ? 'moonChart' : kind}.meaning`)}
        </Caption>
      )}
      {/* A divisional chart has other signs than the summary's. */}
      {kind !== 'd9' && kind !== 'd10' && <ChartSummary chart={chart} />}
      {kind === 'd1' && (
        <ListCard>
          <SwitchRow
            label={t('kundli.transits.toggle')}
            description={showsTransits ? t('kundli.transits.legend') : undefined}
            value={showsTransits}
            onChange={setShowsTransits}
          />
        </ListCard>
      )}
      {chart.ascendant && <RunningDashaCard chart={chart} now={now} />}
      <SensitivityCard chart={chart} />
      <MethodCard chart={chart} />
    </>
  );
}
