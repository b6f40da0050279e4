import { useState } from 'react';
import { View } from 'react-native';
import { ChartLegend } from '@/components/kundli/chart/ChartLegend';
import { KundliChart } from '@/components/kundli/chart/KundliChart';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { buildChartDiagram } from '@/lib/jyotish/diagram';
import { mapCouple, SIDES, type Couple } from '@/lib/jyotish/match/moon-profile';
import { getCoupleNames } from './couple';

const CHART_KINDS = ['d1', 'd9', 'moon'] as const;

interface BothChartsSheetProps {
  couple: Couple<Person>;
  charts: Couple<BirthChart>;
  /** One style for both charts, so that they can be compared. */
  chartStyle: Person['chartStyle'];
  onClose: () => void;
}

export function BothChartsSheet({ couple, charts, chartStyle, onClose }: BothChartsSheetProps) {
  const { t } = useI18n();
  const [kind, setKind] = useState<(typeof CHART_KINDS)[number]>('d1');
  const names = getCoupleNames(couple);
  const diagrams = mapCouple(charts, (chart) => buildChartDiagram(chart, kind));
  return (
    <Sheet title={t('match.charts.title')} isFullHeight onClose={onClose}>
      <SegmentedControl
        label={t('kundli.chartKind')}
        options={CHART_KINDS.map((value) => ({ value, label: t(`kundli.kinds.${value}.tab`) }))}
        value={kind}
        onChange={setKind}
      />
      {SIDES.map((side) => (
        <View key={side} className="w-full max-w-[288px] gap-1 self-center">
          <Text
            weight="semibold"
            numberOfLines={1}
          >{`${t(`match.sides.${side}`)} · ${couple[side].name}`}</Text>
          <KundliChart diagram={diagrams[side]} chartStyle={chartStyle} title={names[side]} />
          {!charts[side].ascendant && kind !== 'moon' && (
            <Caption>{t('match.charts.moonFirst')}</Caption>
          )}
        </View>
      ))}
      <ChartLegend
        diagram={{
          ...diagrams.bride,
          placements: SIDES.flatMap((side) => diagrams[side].placements),
        }}
      />
    </Sheet>
  );
}
