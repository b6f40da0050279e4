import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import { createRateLimits, type RateLimits } from './auth/rate-limits.js';
import { connectDatabase } from './database/connection.js';
import type { Mailer } from './mail/mailer.js';
import { createPhotoStore, type PhotoStore } from './photos/photo-store.js';

/** What differs between production, development and tests. Each entry point supplies it. */
export interface ServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  secretKey: string;
  trustedProxyCount: number;
  signInRequestsPerClientPerHour: number;
  logger: Logger;
  mailer: Mailer;
}

export interface Dependencies extends ServerOptions {
  sequelize: Sequelize;
  photoStore: PhotoStore;
  rateLimits: RateLimits;
}

export async function createDependencies(options: ServerOptions): Promise<Dependencies> {
  const sequelize = await connectDatabase(options.databaseUrl);
  return {
    ...options,
    sequelize,
    photoStore: await createPhotoStore(options.photoDirectory),
    rateLimits: createRateLimits(sequelize, options),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.sequelize.close();
}
