import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { computeAscendantSensitivity, type AscendantWindow } from '@/lib/jyotish/sensitivity';

/** A birth time within this many minutes of a sign change is called out. */
const NEAR_BOUNDARY_MINUTES = 5;

function WindowRow({
  label,
  window,
  birthDate,
}: {
  label: string;
  window: AscendantWindow;
  birthDate: string;
}) {
  const { t, formatDate, formatTime, formatSign } = useI18n();
  const { minutesBefore, minutesAfter } = window;
  const [earliest = '', latest = ''] = [window.earliest, window.latest].map(({ date, time }) =>
    date === birthDate ? formatTime(time) : `${formatTime(time)}, ${formatDate(date, 'dayMonth')}`,
  );
  const sign = formatSign(window.signIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={t('kundli.sensitivity.window', { label, sign, earliest, latest })}
      className="gap-1 pt-1"
    >
      <Text weight="semibold">{`${label}: ${sign}`}</Text>
      <View className="h-4 flex-row items-center">
        <View
          className="h-1.5 rounded-l-full bg-primary/30"
          style={{ flex: minutesBefore + 0.5 }}
        />
        <View className="h-4 w-1 rounded-full bg-primary" />
        <View className="h-1.5 rounded-r-full bg-primary/30" style={{ flex: minutesAfter + 0.5 }} />
      </View>
      <View className="flex-row justify-between">
        <Caption>{earliest}</Caption>
        <Caption>{latest}</Caption>
      </View>
    </View>
  );
}

export function SensitivityCard({ chart }: { chart: BirthChart }) {
  const { t } = useI18n();
  const sensitivity = computeAscendantSensitivity(chart);
  if (!sensitivity) return null;
  const { d1, d9 } = sensitivity;
  const isNearBoundary = Math.min(d1.minutesBefore, d1.minutesAfter) < NEAR_BOUNDARY_MINUTES;
  return (
    <Card>
      <Heading>{t('kundli.sensitivity.title')}</Heading>
      <Caption>
        {t(isNearBoundary ? 'kundli.sensitivity.nearBoundary' : 'kundli.sensitivity.message')}
      </Caption>
      <WindowRow
        label={t('kundli.summary.lagna')}
        window={d1}
        birthDate={chart.details.birthDate}
      />
      <WindowRow
        label={t('kundli.sensitivity.d9Lagna')}
        window={d9}
        birthDate={chart.details.birthDate}
      />
    </Card>
  );
}
