import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ name, size = 40, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tintColor(colors[color]),
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
