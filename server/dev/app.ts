import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';

import { createApp } from '../src/app.js';
import { createMigrator } from '../src/database/migrator.js';
import { createDependencies } from '../src/dependencies.js';
import { createRouter } from '../src/http/define-route.js';
import { createErrorHandler } from '../src/http/error-handler.js';
import { devAccountRoutes } from './account-routes.js';
import { createDatabaseIfMissing } from './database.js';
import { devHistoryRoute } from './history-routes.js';
import { createInboxRouter, InboxMailer } from './inbox.js';
import { createDevProviderRoutes } from './provider-routes.js';
import { createMockProviders } from './providers/mock-providers.js';

export interface DevAppOptions {
  /** The loopback address at which the returned app will be served. */
  baseUrl: string;
  databaseUrl: string;
  photoDirectory: string;
  logger: Logger;
  signInRequestsPerClientPerHour?: number;
}

/** The production app on a migrated database, with stand-ins and the /dev routes. */
export async function createDevApp({ baseUrl, ...options }: DevAppOptions) {
  await createDatabaseIfMissing(options.databaseUrl);
  const inbox = new InboxMailer();
  const providers = await createMockProviders(baseUrl);
  const dependencies = await createDependencies({
    secretKey: 'secret-key-for-development-and-tests',
    trustedProxyCount: 0,
    palmWorkerCount: 1,
    // End-to-end flows all sign in from one loopback address.
    signInRequestsPerClientPerHour: 1_000_000,
    mailer: inbox,
    ...providers.settings,
    ...options,
  });
  await createMigrator(dependencies.sequelize).up();

  const app = express()
    .use(cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 600 }))
    .use(createInboxRouter(inbox))
    .use(createRouter([...devAccountRoutes, devHistoryRoute], dependencies))
    .use(createRouter(createDevProviderRoutes(providers), dependencies))
    .use(providers.router)
    .use(createApp(dependencies))
    .use(createErrorHandler(options.logger));
  return { app, dependencies, inbox, providers };
}
