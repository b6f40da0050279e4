import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserHeadingSensor } from './browser-heading-sensor';
import { browserPdfSharer } from './browser-pdf-sharer';
import { browserTokenStore } from './browser-token-store';

/** Stand-ins for the adapters that need a phone. */
export function createBrowserServices() {
  return {
    tokenStore: browserTokenStore,
    pdfSharer: browserPdfSharer,
    headingSensor: browserHeadingSensor,
    DateTimePicker: BrowserDateTimePicker,
  };
}
