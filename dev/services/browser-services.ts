import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserHeadingSensor } from './browser-heading-sensor';
import { createBrowserNotifier } from './browser-notifier';
import { browserPalmCamera } from './browser-palm-camera';
import { browserArchiveSharer } from './browser-archive-sharer';
import { browserPdfSharer } from './browser-pdf-sharer';
import { browserTokenStore } from './browser-token-store';

/** Stand-ins for the adapters that need a phone. */
export function createBrowserServices() {
  return {
    tokenStore: browserTokenStore,
    palmCamera: browserPalmCamera,
    archiveSharer: browserArchiveSharer,
    pdfSharer: browserPdfSharer,
    headingSensor: browserHeadingSensor,
    notifier: createBrowserNotifier(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
