import { createApp } from '../app.js';
import { SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR } from '../auth/rate-limits.js';
import {
  EnvironmentSchema,
  getAppleSettings,
  getGoogleSettings,
  parseEnvironment,
} from '../config.js';
import { assertMigrated } from '../database/migrator.js';
import { createDependencies } from '../dependencies.js';
import { JOBS } from '../jobs/jobs.js';
import { createLogger } from '../logger.js';
import { createSmtpMailer } from '../mail/mailer.js';
import { startServer } from '../server.js';
import { runCommand } from '../startup-error.js';

await runCommand(async () => {
  const environment = parseEnvironment(EnvironmentSchema, process.env);
  const dependencies = await createDependencies({
    databaseUrl: environment.DATABASE_URL,
    photoDirectory: environment.PHOTO_DIRECTORY,
    palmWorkerCount: environment.PALM_WORKER_COUNT,
    secretKey: environment.SECRET_KEY,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    signInRequestsPerClientPerHour: SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR,
    logger: createLogger(environment.LOG_LEVEL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    google: getGoogleSettings(environment),
    apple: getAppleSettings(environment),
  });
  await assertMigrated(dependencies.sequelize);
  const jobs = environment.RUN_JOBS ? JOBS : [];
  await startServer(createApp(dependencies), { port: environment.PORT, jobs }, dependencies);
});
