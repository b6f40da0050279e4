import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/List';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import { SwitchRow } from '@/components/ui/Toggles';
import {
  useNotificationPreferences,
  useSaveNotificationPreferences,
  type NotificationPreferences,
} from '@/lib/api/notifications';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ALERT_KINDS, type AlertKind } from '@/lib/services/notifier';
import { AlertHourRow } from './AlertHourRow';
import { retryScheduling, useSchedulingStatus } from './use-alerts';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from './use-notification-permission';

function AlertControls({ savedPreferences }: { savedPreferences: NotificationPreferences }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const permission = useNotificationPermission();
  const permissionRequest = useRequestNotificationPermission();
  const save = useSaveNotificationPreferences();
  const hasSchedulingFailed = useSchedulingStatus((status) => status.hasFailed);

  const preferences = save.isPending ? save.variables : savedPreferences;
  const isGranted = permission === 'granted';
  const isRefused = permission === 'blocked' || (!isGranted && permissionRequest.isSuccess);
  const isDisabled = !isOnline || save.isPending || permissionRequest.isPending;

  function setAlertEnabled(kind: AlertKind, isEnabled: boolean) {
    const saveChange = () => save.mutate({ ...preferences, [kind]: isEnabled });
    if (isGranted) return saveChange();
    permissionRequest.mutate(undefined, {
      onSuccess: (result) => result === 'granted' && saveChange(),
    });
  }

  return (
    <>
      {isRefused && (
        <Banner
          tone="notice"
          icon="notifications-off-outline"
          title={t('alerts.refused.title')}
          message={t('alerts.refused.message')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('alerts.offline')} />}
      {hasSchedulingFailed && (
        <Banner
          tone="error"
          message={t('alerts.schedulingFailed')}
          action={{ label: t('common.retry'), onPress: retryScheduling }}
        />
      )}
      <ErrorBanner error={save.error ?? permissionRequest.error} />
      <ListCard>
        {ALERT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`alerts.${kind}.name`)}
            description={t(`alerts.${kind}.description`)}
            value={isGranted && preferences[kind]}
            disabled={isDisabled || permission === 'blocked'}
            onChange={(isEnabled) => setAlertEnabled(kind, isEnabled)}
          />
        ))}
        <AlertHourRow
          localHour={preferences.localHour}
          disabled={isDisabled}
          onChange={(localHour) => save.mutate({ ...preferences, localHour })}
        />
      </ListCard>
    </>
  );
}

export function AlertSettings() {
  const preferences = useNotificationPreferences();
  if (preferences.data) return <AlertControls savedPreferences={preferences.data} />;
  if (preferences.isError && !preferences.isFetching) {
    return <ErrorBanner error={preferences.error} onRetry={() => void preferences.refetch()} />;
  }
  return <Skeleton heights={[260]} />;
}
