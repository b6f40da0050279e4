import { createContext, use, type ComponentType } from 'react';
import type { ArchiveSharer } from './archive-sharer';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './date-time-picker';
import type { HeadingSensor } from './heading-sensor';
import type { IdentityProvider } from './identity';
import type { Notifier } from './notifier';
import type { PalmCamera } from './palm-camera';
import type { PdfSharer } from './pdf-sharer';
import type { TokenStore } from './token-store';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  palmCamera: PalmCamera;
  identityProviders: readonly IdentityProvider[];
  /** Null in a build without the billing module. */
  billing: Billing | null;
  archiveSharer: ArchiveSharer;
  pdfSharer: PdfSharer;
  headingSensor: HeadingSensor;
  notifier: Notifier;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
