import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { formatTithi } from '@/lib/i18n/panchang-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { MuhuratWindow } from '@/lib/panchang/muhurat-ranking';
import type { ColorName } from '@/lib/theme/tokens';
import { DateTile } from '../DateTile';
import { MoonPhase } from '../MoonPhase';
import { useCityClock } from '../use-city-clock';
import { formatDuration, listWindowReasons, type ReasonTone } from './window-text';

const REASON_ICONS: Record<ReasonTone, { name: IconName; color: ColorName }> = {
  favourable: { name: 'checkmark-circle', color: 'success' },
  neutral: { name: 'remove-circle-outline', color: 'mutedForeground' },
  caution: { name: 'alert-circle', color: 'accent' },
};

interface WindowCardProps {
  label: string;
  window: MuhuratWindow;
  personName: string;
}

/** A window's date, times and reasons. */
export function WindowCard({ label, window, personName }: WindowCardProps) {
  const formatter = useI18n();
  const { t, formatDate } = formatter;
  const clock = useCityClock(window.date);
  const tithiNames = window.tithiIndexes.map((index) => formatTithi(t, index));
  return (
    <HeroCard>
      <View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Caption weight="semibold" color="primary">
              {label}
            </Caption>
            <Heading>{formatDate(window.date, 'long')}</Heading>
          </View>
          <View className="-my-2 -mr-2">
            <MoonPhase instant={window.start} size={60} />
          </View>
        </View>
        <Text weight="semibold">{clock.formatInterval(window)}</Text>
        <Caption>{`${formatDuration(t, window)} · ${tithiNames.join(', ')}`}</Caption>
      </View>
      <View className="gap-1 rounded-xl bg-foreground/10 px-3 py-2">
        {listWindowReasons(window, personName, formatter, clock).map(({ tone, text }) => (
          <View key={text} className="flex-row gap-2">
            <View className="pt-0.5">
              <Icon {...REASON_ICONS[tone]} size={16} />
            </View>
            <Text size="caption" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

interface WindowRowProps {
  window: MuhuratWindow;
  rank: number;
  onPress: () => void;
}

export function WindowRow({ window, rank, onPress }: WindowRowProps) {
  const { t, formatDate, formatNakshatra } = useI18n();
  const clock = useCityClock(window.date);
  const summaryParts = [
    t('muhurat.rank', { rank }),
    formatDate(window.date, 'weekday'),
    window.nakshatraIndexes.map(formatNakshatra).join(', '),
  ];
  return (
    <ListRow
      title={clock.formatInterval(window)}
      subtitle={summaryParts.join(' · ')}
      leading={<DateTile date={window.date} caption="month" />}
      onPress={onPress}
    />
  );
}
