import type { PlannedAlert } from '@/lib/alerts/planner';
import type { NotificationPermission, Notifier } from '@/lib/services/notifier';

export interface FakeNotifier extends Notifier {
  /** Every `register`, `schedule` and `cancel` call: the method's name, then its arguments. */
  calls: unknown[][];
  /** Holds duplicates too, so that a test can detect them. */
  pendingAlerts: PlannedAlert[];
  permission: NotificationPermission;
  /** What the user answers to the permission prompt. */
  promptResult: NotificationPermission;
  tapAlert(): void;
}

export function createFakeNotifier(permission: NotificationPermission = 'requestable') {
  const tapListeners = new Set<() => void>();
  const notifier: FakeNotifier = {
    calls: [],
    pendingAlerts: [],
    permission,
    promptResult: 'granted',
    tapAlert: () => tapListeners.forEach((listener) => listener()),

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'requestable') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    configureChannel: async () => {},
    async register(saveToken) {
      notifier.calls.push(['register']);
      await saveToken({ token: 'fake-device-token', platform: 'android' });
    },
    async schedule(kind, localHour, date, details) {
      notifier.calls.push(['schedule', kind, localHour, date]);
      notifier.pendingAlerts.push({ kind, localHour, date, ...details });
    },
    async cancel(kind) {
      notifier.calls.push(['cancel', kind]);
      notifier.pendingAlerts = notifier.pendingAlerts.filter((alert) => alert.kind !== kind);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return notifier;
}
