import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { createDashaSeed, findRunningDashas } from '@/lib/jyotish/dasha';
import { getElapsedFraction } from '@/lib/jyotish/intervals';

export function RunningDashaCard({ chart, now }: { chart: BirthChart; now: Date }) {
  const { t, formatDate } = useI18n();
  const [mahadasha, antardasha] = findRunningDashas(createDashaSeed(chart), now);
  if (!mahadasha || !antardasha) return null;
  const endDate = toLocalDateTime(antardasha.end, chart.details.tzName).date;
  return (
    <Touchable onPress={() => router.setParams({ section: 'dashas' })}>
      <Card className="py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold">
            {t('kundli.runningDasha', {
              mahadasha: t(`zodiac.bodies.${mahadasha.lord}`),
              antardasha: t(`zodiac.bodies.${antardasha.lord}`),
            })}
          </Text>
          <Caption>{t('kundli.until', { date: formatDate(endDate, 'monthYear') })}</Caption>
        </View>
        <Meter fraction={getElapsedFraction(antardasha, now)} color={mahadasha.lord} />
      </Card>
    </Touchable>
  );
}
