import { router } from 'expo-router';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/lib/i18n/use-i18n';

const SHORTCUTS = [
  { key: 'match', href: '/match', icon: 'heart-outline', color: 'venus' },
  { key: 'muhurat', href: '/panchang?section=muhurat', icon: 'sparkles-outline', color: 'accent' },
  { key: 'vastu', href: '/tools/vastu', icon: 'compass-outline', color: 'mercury' },
  { key: 'names', href: '/tools/names', icon: 'happy-outline', color: 'saturn' },
] as const;

export function Shortcuts() {
  const { t } = useI18n();
  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ key, href, icon, color }) => (
        <Touchable
          key={key}
          onPress={() => router.navigate(href)}
          className="flex-1 items-center gap-1.5 rounded-card border border-border bg-card pb-2.5 pt-3"
        >
          <IconTile name={icon} color={color} />
          <Text size="caption" weight="semibold" maxFontSizeMultiplier={1.15}>
            {t(`today.shortcuts.${key}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
