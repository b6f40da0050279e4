import { useState } from 'react';
import { View } from 'react-native';
import { KundliChart } from '@/components/kundli/chart/KundliChart';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Person } from '@/lib/api/people';
import type { PrashnaMoment } from '@/lib/api/questions';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeChartAtInstant } from '@/lib/jyotish/birth-chart';
import { buildChartDiagram } from '@/lib/jyotish/diagram';
import { useChartStyle } from '@/lib/stores/chart-style';

interface MomentChartProps {
  moment: PrashnaMoment;
  person: Person;
}

function MomentChart({ moment, person }: MomentChartProps) {
  const { t } = useI18n();
  const chartStyle = useChartStyle(person);
  const chart = computeChartAtInstant(new Date(moment.instant), moment);
  return (
    <KundliChart
      diagram={buildChartDiagram(chart, 'd1')}
      chartStyle={chartStyle}
      title={t('ask.prashna.chartTitle')}
    />
  );
}

/** The moment of a Prashna, which opens to the chart that was read. */
export function PrashnaChart({
  moment,
  person,
  isInitiallyOpen,
}: MomentChartProps & { isInitiallyOpen: boolean }) {
  const { t, language, formatDate, formatTime } = useI18n();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { date, time } = toLocalDateTime(new Date(moment.instant), moment.tzName);
  return (
    <View className="gap-2">
      <Touchable
        aria-expanded={isOpen}
        accessibilityHint={t(isOpen ? 'ask.prashna.hideChart' : 'ask.prashna.showChart')}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-2 rounded-xl bg-muted px-3 py-1"
      >
        <Icon name="grid-outline" size={16} color="primary" />
        <View className="flex-1">
          <Caption color="foreground" weight="medium">
            {t('ask.prashna.moment', { date: formatDate(date), time: formatTime(time) })}
          </Caption>
          <Caption>{moment.placeName[language]}</Caption>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="mutedForeground" />
      </Touchable>
      {isOpen && (
        <View className="-mx-2">
          <MomentChart moment={moment} person={person} />
        </View>
      )}
    </View>
  );
}
