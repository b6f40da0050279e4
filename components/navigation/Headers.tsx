import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Caption, Heading } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MenuButton } from './MenuButton';

interface HeaderProps {
  title: string;
  /** A string, or a control such as a city or person switcher. */
  subtitle?: ReactNode;
  actions?: ReactNode;
}

/** Goes back, or to the first tab when a link opened the screen directly. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function HeaderTitle({ title, subtitle, size }: HeaderProps & { size: 'title' | 'display' }) {
  return (
    <View className="flex-1">
      <Heading size={size} numberOfLines={size === 'display' ? 1 : 2} maxFontSizeMultiplier={1.3}>
        {title}
      </Heading>
      {typeof subtitle === 'string' ? <Caption numberOfLines={2}>{subtitle}</Caption> : subtitle}
    </View>
  );
}

/** The header of a tab: a large title and the menu. */
export function TabHeader({
  actions,
  size = 'display',
  ...titleProps
}: HeaderProps & { size?: 'title' | 'display' }) {
  return (
    <View className="flex-row items-center gap-2">
      <HeaderTitle {...titleProps} size={size} />
      {actions}
      <MenuButton />
    </View>
  );
}

/** The header of a pushed screen: a back button and a title. */
export function StackHeader({ actions, ...titleProps }: HeaderProps) {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      <HeaderTitle {...titleProps} size="title" />
      {actions}
    </View>
  );
}
