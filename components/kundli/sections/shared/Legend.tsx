import { View } from 'react-native';
import { Caption } from '@/components/ui/Text';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

export function ColorDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

export function Legend({ items }: { items: readonly { label: string; color: ColorName }[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4">
      {items.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <ColorDot color={color} />
          <Caption>{label}</Caption>
        </View>
      ))}
    </View>
  );
}
