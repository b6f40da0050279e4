import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

const environmentSchema = z.object({
  API_URL: z.url({ protocol: /^https$/ }),
  GOOGLE_WEB_CLIENT_ID: z.string().regex(GOOGLE_CLIENT_ID_PATTERN),
  GOOGLE_IOS_CLIENT_ID: z.string().regex(GOOGLE_CLIENT_ID_PATTERN),
});

export interface ReleaseSettings {
  apiUrl: string;
  googleClientIds: { webClientId: string; iosClientId: string };
}

/** Adds a release's settings to app.json. The development app in dev/ does not use this file. */
export default function createConfig({ config }: ConfigContext) {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (!environment)
    throw new Error(`Invalid release settings (see docs/releasing.md):\n${z.prettifyError(error)}`);

  const settings: ReleaseSettings = {
    apiUrl: environment.API_URL,
    googleClientIds: {
      webClientId: environment.GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.GOOGLE_IOS_CLIENT_ID,
    },
  };
  const iosUrlScheme = environment.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
    extra: { ...config.extra, ...settings },
  };
}
