import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server listens on the bundler's host, one port above it. */
export function getDevApiUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}
