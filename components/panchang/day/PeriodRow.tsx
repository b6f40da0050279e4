import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { InfoIcon, TermButton, type GlossaryTerm } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import type { CityClock } from '@/lib/i18n/city-clock';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { PeriodQuality } from '@/lib/panchang/day-periods';
import { containsInstant, type Interval } from '@/lib/panchang/span';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

const QUALITY_COLORS: Record<PeriodQuality, ColorName> = {
  good: 'success',
  neutral: 'mutedForeground',
  unfavourable: 'danger',
};

interface PeriodRowProps {
  name: string;
  interval: Interval;
  quality: PeriodQuality;
  term?: GlossaryTerm;
  note?: string;
  now: Date;
  clock: CityClock;
}

export function PeriodRow({ name, interval, quality, term, note, now, clock }: PeriodRowProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const color = QUALITY_COLORS[quality];
  return (
    <TermButton term={term} className="min-h-12 flex-row items-center gap-3 py-2">
      <View className="h-6 w-1 rounded-full" style={{ backgroundColor: colors[color] }} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text weight="semibold">{name}</Text>
          {term && <InfoIcon />}
          {containsInstant(interval, now) && <Badge label={t('common.now')} color="accent" />}
        </View>
        <Caption>{clock.formatInterval(interval)}</Caption>
        {note !== undefined && <Caption>{note}</Caption>}
      </View>
      <Badge label={t(`panchang.qualities.${quality}`)} color={color} />
    </TermButton>
  );
}
