import { SystemDateTimePicker } from '@/components/ui/SystemDateTimePicker';
import { deviceArchiveSharer } from '@/lib/services/archive-sharer';
import { createDeviceNotifier } from '@/lib/services/device-notifier';
import { deviceHeadingSensor } from '@/lib/services/heading-sensor';
import { devicePalmCamera } from '@/lib/services/palm-camera';
import { devicePdfSharer } from '@/lib/services/pdf-sharer';
import { secureTokenStore } from '@/lib/services/token-store';

/** The adapters that run on any phone, in a release build and in Expo Go. */
export function createDeviceServices() {
  return {
    tokenStore: secureTokenStore,
    palmCamera: devicePalmCamera,
    archiveSharer: deviceArchiveSharer,
    pdfSharer: devicePdfSharer,
    headingSensor: deviceHeadingSensor,
    notifier: createDeviceNotifier(),
    DateTimePicker: SystemDateTimePicker,
  };
}
