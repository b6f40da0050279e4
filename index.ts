import { z } from 'zod';
import { createDeviceServices } from '@/components/navigation/device-services';
import { registerApp } from '@/components/navigation/register-app';

const apiUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be the https URL of the server' })
  .parse(process.env.EXPO_PUBLIC_API_URL);

registerApp({ apiUrl, ...createDeviceServices() });
