import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import {
  createAppleVerifier,
  createGoogleVerifier,
  type IdTokenVerifier,
} from './auth/id-tokens.js';
import { createRateLimits, type RateLimits } from './auth/rate-limits.js';
import { AppStore } from './billing/app-store.js';
import { GooglePlay } from './billing/google-play.js';
import { connectDatabase } from './database/connection.js';
import type { Mailer } from './mail/mailer.js';
import type { PalmAnalysisPool } from './palm/pool.js';
import { createPhotoStore, type PhotoStore } from './photos/photo-store.js';
import type { AppleSettings, GoogleSettings } from './providers/settings.js';
import { createLazyPalmPool } from './scans/lazy-pool.js';

/** What differs between production, development and tests. Each entry point supplies it. */
export interface ServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  palmWorkerCount: number;
  secretKey: string;
  trustedProxyCount: number;
  signInRequestsPerClientPerHour: number;
  logger: Logger;
  mailer: Mailer;
  google: GoogleSettings;
  apple: AppleSettings;
}

export interface Dependencies extends ServerOptions {
  sequelize: Sequelize;
  photoStore: PhotoStore;
  palmPool: PalmAnalysisPool;
  rateLimits: RateLimits;
  verifyGoogleIdToken: IdTokenVerifier;
  verifyAppleIdToken: IdTokenVerifier;
  stores: { apple: AppStore; google: GooglePlay };
}

export async function createDependencies(options: ServerOptions): Promise<Dependencies> {
  const sequelize = await connectDatabase(options.databaseUrl);
  return {
    ...options,
    sequelize,
    photoStore: await createPhotoStore(options.photoDirectory),
    palmPool: createLazyPalmPool(options.palmWorkerCount),
    rateLimits: createRateLimits(sequelize, options),
    verifyGoogleIdToken: createGoogleVerifier(options.google),
    verifyAppleIdToken: createAppleVerifier(options.apple),
    stores: { apple: new AppStore(options.apple), google: new GooglePlay(options.google) },
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.palmPool.close();
  await dependencies.sequelize.close();
}
