import { Platform } from 'react-native';
import { createDeviceServices } from '@/components/navigation/device-services';
import { registerApp } from '@/components/navigation/register-app';
import { getDevApiUrl } from './api-url';
import { createBrowserServices } from './services/browser-services';
import { fakeBilling } from './services/fake-billing';
import { createFakeIdentityProvider } from './services/fake-identity';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerApp({
  apiUrl: getDevApiUrl(),
  billing: fakeBilling,
  identityProviders: [createFakeIdentityProvider('apple'), createFakeIdentityProvider('google')],
  ...platformServices,
});
