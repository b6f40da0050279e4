import { router } from 'expo-router';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHasEnabledAlerts } from './use-alerts';

/** Leads to Settings while every alert is off. */
export function AlertInvitation() {
  const { t } = useI18n();
  if (useHasEnabledAlerts() !== false) return null;
  return (
    <ListCard>
      <ListRow
        title={t('alerts.invitation.title')}
        subtitle={t('alerts.invitation.description')}
        leading={<IconTile name="notifications-outline" />}
        onPress={() => router.navigate('/settings')}
      />
    </ListCard>
  );
}
