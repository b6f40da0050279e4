import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getAlertInstant } from '@/lib/alerts/alert-time';
import type { NotificationPermission, Notifier } from './notifier';

const CHANNEL_ID = 'alerts';

// Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, an alert that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    async register(saveToken) {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      await saveToken({ token: data, platform: type === 'ios' ? 'ios' : 'android' });
    },

    async schedule(kind, localHour, date, { tzName, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${kind}:${date}`,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: getAlertInstant(localHour, date, tzName),
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(kind) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      await Promise.all(
        requests
          .filter(({ identifier }) => identifier.startsWith(`${kind}:`))
          .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
      );
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
