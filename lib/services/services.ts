import { createContext, use, type ComponentType } from 'react';
import type { DateTimePickerProps } from './date-time-picker';
import type { HeadingSensor } from './heading-sensor';
import type { PalmCamera } from './palm-camera';
import type { PdfSharer } from './pdf-sharer';
import type { TokenStore } from './token-store';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  palmCamera: PalmCamera;
  pdfSharer: PdfSharer;
  headingSensor: HeadingSensor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
