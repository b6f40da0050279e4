import { createPrivateKey, X509Certificate } from 'node:crypto';

import { z } from 'zod';

import {
  APPLE_URLS,
  GOOGLE_URLS,
  type AppleSettings,
  type GoogleSettings,
} from './providers/settings.js';
import { StartupError } from './startup-error.js';

/** PEM text, with real line breaks or with `\n` escapes as in Google's service account file. */
function definePem<Output>(parse: (pem: string) => Output) {
  return z.string().transform((text, context) => {
    try {
      return parse(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('not valid PEM');
      return z.NEVER;
    }
  });
}

const TextSchema = z.string().min(1);
const PrivateKeySchema = definePem(createPrivateKey);

export const DatabaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const EnvironmentSchema = DatabaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  RUN_JOBS: z.stringbool().default(true),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
  SECRET_KEY: z.string().min(32),
  PHOTO_DIRECTORY: TextSchema,
  PALM_WORKER_COUNT: z.coerce.number().int().min(1).max(64).default(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: TextSchema,
  GOOGLE_CLIENT_IDS: TextSchema.transform((text) => text.split(',').map((id) => id.trim())),
  GOOGLE_PACKAGE_NAME: TextSchema,
  GOOGLE_SERVICE_ACCOUNT_EMAIL: z.email(),
  GOOGLE_SERVICE_ACCOUNT_PRIVATE_KEY: PrivateKeySchema,
  APPLE_BUNDLE_ID: TextSchema,
  APPLE_TEAM_ID: TextSchema,
  APPLE_SIGN_IN_KEY_ID: TextSchema,
  APPLE_SIGN_IN_PRIVATE_KEY: PrivateKeySchema,
  APPLE_STORE_ISSUER_ID: TextSchema,
  APPLE_STORE_KEY_ID: TextSchema,
  APPLE_STORE_PRIVATE_KEY: PrivateKeySchema,
  APPLE_ROOT_CERTIFICATE: definePem((pem) => new X509Certificate(pem)),
});
type Environment = z.infer<typeof EnvironmentSchema>;

export function getGoogleSettings(environment: Environment): GoogleSettings {
  return {
    urls: GOOGLE_URLS,
    clientIds: environment.GOOGLE_CLIENT_IDS,
    packageName: environment.GOOGLE_PACKAGE_NAME,
    serviceAccount: {
      email: environment.GOOGLE_SERVICE_ACCOUNT_EMAIL,
      privateKey: environment.GOOGLE_SERVICE_ACCOUNT_PRIVATE_KEY,
    },
  };
}

export function getAppleSettings(environment: Environment): AppleSettings {
  return {
    urls: APPLE_URLS,
    bundleId: environment.APPLE_BUNDLE_ID,
    teamId: environment.APPLE_TEAM_ID,
    signInKey: {
      id: environment.APPLE_SIGN_IN_KEY_ID,
      privateKey: environment.APPLE_SIGN_IN_PRIVATE_KEY,
    },
    storeIssuerId: environment.APPLE_STORE_ISSUER_ID,
    storeKey: {
      id: environment.APPLE_STORE_KEY_ID,
      privateKey: environment.APPLE_STORE_PRIVATE_KEY,
    },
    rootCertificate: environment.APPLE_ROOT_CERTIFICATE,
  };
}

/** Throws a StartupError that names every missing or invalid variable, without its value. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${environment[name] === undefined ? 'not set' : message}`;
  });
  throw new StartupError(['Invalid configuration:', ...problems].join('\n'));
}
