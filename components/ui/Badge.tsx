import { View } from 'react-native';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  onPress?: () => void;
}

export function Badge({ label, color = 'mutedForeground', icon, onPress }: BadgeProps) {
  const { colors } = useTheme();
  const badge = (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-0.5"
      style={{ backgroundColor: tintColor(colors[color]) }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text size="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return badge;
  return (
    <Touchable aria-label={label} hitSlop={10} onPress={onPress} className="max-w-full">
      {badge}
    </Touchable>
  );
}
