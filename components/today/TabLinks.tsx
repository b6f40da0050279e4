import { router } from 'expo-router';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useI18n } from '@/lib/i18n/use-i18n';

const LINKS = [
  { key: 'panchang', href: '/panchang?section=day', icon: 'calendar-outline', color: 'accent' },
  { key: 'kundli', href: '/kundli', icon: 'grid-outline', color: 'jupiter' },
  { key: 'palm', href: '/palm', icon: 'hand-left-outline', color: 'venus' },
  { key: 'ask', href: '/ask', icon: 'chatbubbles-outline', color: 'saturn' },
] as const;

export function TabLinks() {
  const { t } = useI18n();
  return (
    <>
      <SectionHeading title={t('today.links.title')} />
      <ListCard>
        {LINKS.map(({ key, href, icon, color }) => (
          <ListRow
            key={key}
            title={t(`today.links.${key}.title`)}
            subtitle={t(`today.links.${key}.description`)}
            leading={<IconTile name={icon} color={color} />}
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListCard>
    </>
  );
}
