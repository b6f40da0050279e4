import { z } from 'zod';

import { StartupError } from './startup-error.js';

export const DatabaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const EnvironmentSchema = DatabaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
  SECRET_KEY: z.string().min(32),
  PHOTO_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
});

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
