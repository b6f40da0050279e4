import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserTokenStore } from './browser-token-store';

/** Stand-ins for the adapters that need a phone. */
export function createBrowserServices() {
  return {
    tokenStore: browserTokenStore,
    DateTimePicker: BrowserDateTimePicker,
  };
}
