export const ALERT_KINDS = ['dailyTip', 'retrograde', 'fullMoon'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** `blocked`: the system shows no further prompt, so only its settings can grant permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface AlertDetails {
  /** The zone of the alert's hour and date. */
  tzName: string;
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames Android's channel, which must exist before a prompt or an alert. */
  configureChannel(name: string): Promise<void>;
  /** Passes the phone's push token to `saveToken`. Rejects in a build that cannot receive push. */
  register(saveToken: (deviceToken: DeviceToken) => Promise<unknown>): Promise<void>;
  /** Replaces a pending alert of the same `kind` and `date`. */
  schedule(kind: AlertKind, localHour: number, date: string, details: AlertDetails): Promise<void>;
  /** Cancels every pending alert of `kind`. */
  cancel(kind: AlertKind): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
