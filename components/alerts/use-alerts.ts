import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useToday } from '@/components/today/use-today';
import { planAlerts } from '@/lib/alerts/planner';
import { cancelAlerts, replaceAlerts } from '@/lib/alerts/scheduler';
import { useNotificationPreferences, useSaveDeviceToken } from '@/lib/api/notifications';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ALERT_KINDS } from '@/lib/services/notifier';
import { useServices } from '@/lib/services/services';
import { useHomeCity } from '@/lib/stores/home-city';
import { useSession } from '@/lib/stores/session';
import { useNotificationPermission } from './use-notification-permission';

export const useSchedulingStatus = create(() => ({ hasFailed: false, retryCount: 0 }));

export function retryScheduling() {
  useSchedulingStatus.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}

/** Undefined until the preferences and the permission are known. */
export function useHasEnabledAlerts(): boolean | undefined {
  const { data: preferences } = useNotificationPreferences();
  const permission = useNotificationPermission();
  if (!preferences || !permission) return undefined;
  return permission === 'granted' && ALERT_KINDS.some((kind) => preferences[kind]);
}

function useAlertSchedule() {
  const formatter = useI18n();
  const { notifier } = useServices();
  const { tzName } = useHomeCity();
  const { today } = useToday();
  const { data: preferences } = useNotificationPreferences();
  const hasEnabledAlerts = useHasEnabledAlerts();
  const isSignedIn = useSession((session) => session.token !== null);
  const retryCount = useSchedulingStatus((status) => status.retryCount);

  // `today` extends the plan by a day at each midnight.
  useEffect(() => {
    if (!isSignedIn || !preferences || hasEnabledAlerts === undefined) return;
    const alerts = hasEnabledAlerts
      ? planAlerts({ preferences, now: new Date(), tzName, formatter })
      : [];
    replaceAlerts(notifier, alerts, formatter.t('alerts.title')).then(
      () => useSchedulingStatus.setState({ hasFailed: false }),
      () => useSchedulingStatus.setState({ hasFailed: true }),
    );
  }, [notifier, isSignedIn, preferences, hasEnabledAlerts, tzName, formatter, today, retryCount]);

  // Not an unmount cleanup: Android also unmounts the app when the user merely leaves it.
  useEffect(
    () =>
      useSession.subscribe(({ token }) => {
        if (token === null) void cancelAlerts(notifier);
      }),
    [notifier],
  );
}

/** Alerts are local, so a failure changes nothing for the user. The next launch tries again. */
function useDeviceRegistration() {
  const { notifier } = useServices();
  const hasEnabledAlerts = useHasEnabledAlerts();
  const { mutateAsync: saveToken } = useSaveDeviceToken();
  const { mutate: registerDevice } = useMutation({
    mutationFn: () => notifier.register(saveToken),
  });
  useEffect(() => {
    if (hasEnabledAlerts) registerDevice();
  }, [hasEnabledAlerts, registerDevice]);
}

function openToday() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Keeps the phone's pending alerts in step with the account for the length of a session. */
export function useAlerts() {
  const { notifier } = useServices();
  useAlertSchedule();
  useDeviceRegistration();
  // A tap that launches the app needs no listener, because Today is the first screen.
  useEffect(() => notifier.subscribeToTaps(openToday), [notifier]);
}
