import * as Haptics from 'expo-haptics';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useProfileSetupPrompt } from '@/components/people/use-profile-setup-prompt';
import { Icon } from '@/components/ui/Icon';
import { TabBarHeightContext } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardVisible } from '@/lib/hooks/use-is-keyboard-visible';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';

const BAR_HEIGHT = 62;
const BAR_MARGIN = 8;

const TABS = [
  { routeName: 'index', key: 'today', icon: 'sunny' },
  { routeName: 'kundli', key: 'kundli', icon: 'grid' },
  { routeName: 'palm', key: 'palm', icon: 'hand-left' },
  { routeName: 'panchang', key: 'panchang', icon: 'calendar' },
  { routeName: 'ask', key: 'ask', icon: 'chatbubbles' },
] as const;

function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useI18n();
  if (useIsKeyboardVisible()) return null;

  function openTab(routeName: string) {
    void Haptics.selectionAsync();
    navigation.navigate(routeName);
  }

  return (
    <>
      {/* Hides the content that scrolls past, below the bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: insets.bottom + BAR_MARGIN + BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="absolute inset-x-3 flex-row rounded-[22px] border border-border bg-card p-1"
        style={{
          bottom: insets.bottom + BAR_MARGIN,
          height: BAR_HEIGHT,
          boxShadow: '0 6px 20px rgba(15, 18, 32, 0.16)',
        }}
      >
        {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
          ({ routeName, key, icon }) => {
            const isSelected = state.routes[state.index]?.name === routeName;
            const color = isSelected ? 'primary' : 'mutedForeground';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={t(`navigation.tabs.${key}`)}
                aria-selected={isSelected}
                onPress={() => openTab(routeName)}
                className={mergeClasses(
                  'min-w-12 grow items-center justify-center rounded-[18px] px-1 pt-1',
                  isSelected && 'bg-primary/10',
                )}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text
                  size="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  allowFontScaling={false}
                >
                  {t(`navigation.tabs.${key}`)}
                </Text>
              </Touchable>
            );
          },
        )}
      </View>
    </>
  );
}

export function TabsLayout() {
  useProfileSetupPrompt();
  return (
    <TabBarHeightContext value={BAR_HEIGHT + BAR_MARGIN}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      />
    </TabBarHeightContext>
  );
}
