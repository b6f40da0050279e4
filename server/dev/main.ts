import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { parseEnvironment } from '../src/config.js';
import { JOBS } from '../src/jobs/jobs.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { runCommand } from '../src/startup-error.js';
import { createDevApp } from './app.js';
import { getDevDatabaseUrl } from './database.js';

const DevEnvironmentSchema = z.object({
  /** Expo's port. The server listens on the next one. */
  DEV_PORT: z.coerce.number().int().min(1).max(65_534).default(8081),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('warn'),
  PHOTO_DIRECTORY: z.string().optional(),
});

await runCommand(async () => {
  const { DEV_PORT, LOG_LEVEL, PHOTO_DIRECTORY } = parseEnvironment(
    DevEnvironmentSchema,
    process.env,
  );
  const port = DEV_PORT + 1;
  const databaseUrl = getDevDatabaseUrl();
  const { app, dependencies } = await createDevApp({
    baseUrl: `http://127.0.0.1:${port}`,
    databaseUrl,
    photoDirectory:
      PHOTO_DIRECTORY ?? path.join(tmpdir(), 'tararekha-photos', new URL(databaseUrl).pathname),
    logger: createLogger(LOG_LEVEL),
  });
  await startServer(app, { port, jobs: JOBS }, dependencies);

  console.log(`API server:    http://localhost:${port}`);
  console.log(`Sign-in codes: http://localhost:${port}/dev/inbox`);
});
