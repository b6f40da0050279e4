import { createFakeNotifier, type FakeNotifier } from './fake-notifier';

const PERMISSION_KEY = 'dev.notificationPermission';

declare global {
  interface Window {
    /** For the console and the browser tests. */
    fakeNotifier: FakeNotifier;
  }
}

/** The recording fake, with a granted permission that survives a reload as it does on a phone. */
export function createBrowserNotifier(): FakeNotifier {
  const isGranted = localStorage.getItem(PERMISSION_KEY) === 'granted';
  const notifier = createFakeNotifier(isGranted ? 'granted' : 'requestable');
  window.fakeNotifier = notifier;
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSION_KEY, notifier.permission),
  );
  return notifier;
}
