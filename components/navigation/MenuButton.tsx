import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MENU_ITEMS } from './menu-items';

export function MenuButton() {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(href: Href) {
    setIsOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <IconButton
        icon="menu-outline"
        label={t('navigation.openMenu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.appName')} onClose={() => setIsOpen(false)}>
          <ListCard>
            {MENU_ITEMS.map(({ key, href, icon, color }) => (
              <ListRow
                key={key}
                title={t(`navigation.menu.${key}.title`)}
                subtitle={t(`navigation.menu.${key}.description`)}
                leading={<IconTile name={icon} color={color} />}
                onPress={() => openRoute(href)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
