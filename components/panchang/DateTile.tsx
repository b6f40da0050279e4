import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

interface DateTileProps {
  date: string;
  /** What stands above the day of the month. */
  caption: 'shortWeekday' | 'month';
  color?: ColorName;
}

export function DateTile({ date, caption, color = 'primary' }: DateTileProps) {
  const { formatDate } = useI18n();
  const { colors } = useTheme();
  return (
    <View
      className="min-w-12 items-center rounded-xl px-1 py-1"
      style={{ backgroundColor: tintColor(colors[color]) }}
    >
      <Text size="caption" weight="medium" color={color}>
        {formatDate(date, caption)}
      </Text>
      <Text weight="bold" color={color} className="-mt-1">
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
