import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/components/navigation/device-services';
import { registerApp } from '@/components/navigation/register-app';
import { appleIdentityProvider } from '@/lib/services/apple-identity';
import { createGoogleIdentityProvider } from '@/lib/services/google-identity';
import { storeBilling } from '@/modules/store-billing';
import type { ReleaseSettings } from './app.config';

// app.config.ts has validated these, so a build with a missing setting fails before it ships.
const { apiUrl, googleClientIds } = Constants.expoConfig?.extra as ReleaseSettings;
const googleProvider = createGoogleIdentityProvider(googleClientIds);

registerApp({
  apiUrl,
  billing: storeBilling,
  identityProviders:
    Platform.OS === 'ios' ? [appleIdentityProvider, googleProvider] : [googleProvider],
  ...createDeviceServices(),
});
