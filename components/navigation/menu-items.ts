import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { navigation } from '@/lib/i18n/en/navigation';
import type { ColorName } from '@/lib/theme/tokens';

interface MenuItem {
  key: keyof typeof navigation.menu;
  href: Href;
  icon: IconName;
  color: ColorName;
}

export const MENU_ITEMS: readonly MenuItem[] = [
  { key: 'people', href: '/people', icon: 'people-outline', color: 'primary' },
  { key: 'match', href: '/match', icon: 'heart-outline', color: 'venus' },
  { key: 'readings', href: '/readings', icon: 'book-outline', color: 'saturn' },
  { key: 'tools', href: '/tools', icon: 'compass-outline', color: 'mercury' },
  { key: 'plans', href: '/plans', icon: 'star-outline', color: 'jupiter' },
  { key: 'settings', href: '/settings', icon: 'settings-outline', color: 'rahu' },
];
