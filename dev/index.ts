import { Platform } from 'react-native';
import { createDeviceServices } from '@/components/navigation/device-services';
import { registerApp } from '@/components/navigation/register-app';
import { getDevApiUrl } from './api-url';
import { createBrowserServices } from './services/browser-services';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerApp({ apiUrl: getDevApiUrl(), ...platformServices });
