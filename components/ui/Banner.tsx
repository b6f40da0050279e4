import { View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'primary', icon: 'information-circle-outline' },
  notice: { color: 'accent', icon: 'alert-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-card p-3"
      style={{ backgroundColor: tintColor(colors[color]) }}
    >
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <View className="flex-1">
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text size="caption">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={12} className="self-start pt-1">
            <Text size="caption" weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
