import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

export function NumberTile({ value, color = 'primary' }: { value: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <View
      className="h-[38px] w-[38px] items-center justify-center rounded-[11px]"
      style={{ backgroundColor: tintColor(colors[color]) }}
    >
      <Text weight="bold" color={color} allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}
