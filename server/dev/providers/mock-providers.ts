import { Router } from 'express';

import type { AppleSettings, GoogleSettings } from '../../src/providers/settings.js';
import { generateEcKeys, generateRsaKeys } from './keys.js';
import { PurchaseLedger } from './ledger.js';
import { createMockAppStore } from './mock-app-store.js';
import { createMockGooglePlay } from './mock-google-play.js';
import { createMockIdentityProvider } from './mock-identity.js';

const APP_ID = 'com.example.tararekha';
const MOUNT_PATH = '/dev/providers';

/** Local Google and Apple services, with the settings that point the real clients at them. */
export async function createMockProviders(baseUrl: string) {
  const [rsaKeys, ecKeys] = await Promise.all([generateRsaKeys(), generateEcKeys()]);
  const ledger = new PurchaseLedger();
  const identity = createMockIdentityProvider(APP_ID, rsaKeys, ecKeys.publicKey);
  const appStore = await createMockAppStore(ledger, APP_ID, ecKeys.publicKey);
  const outage = { isActive: false };

  const services = Router()
    .use((_request, response, next) => (outage.isActive ? response.sendStatus(503) : next()))
    .use('/identity', identity.router)
    .use('/app-store', appStore.router)
    .use('/play', createMockGooglePlay(ledger, APP_ID, rsaKeys.publicKey));

  const url = baseUrl + MOUNT_PATH;
  const google: GoogleSettings = {
    urls: { keys: `${url}/identity/auth/keys`, token: `${url}/play/token`, play: `${url}/play` },
    clientIds: [APP_ID],
    packageName: APP_ID,
    serviceAccount: { email: 'service-account@example.com', privateKey: rsaKeys.privateKey },
  };
  const apple: AppleSettings = {
    urls: {
      signIn: `${url}/identity`,
      productionStore: `${url}/app-store/Production`,
      sandboxStore: `${url}/app-store/Sandbox`,
    },
    bundleId: APP_ID,
    teamId: 'MOCKTEAMID',
    signInKey: { id: 'MOCKSIGNIN', privateKey: ecKeys.privateKey },
    storeIssuerId: 'mock-issuer',
    storeKey: { id: 'MOCKSTORE', privateKey: ecKeys.privateKey },
    rootCertificate: appStore.rootCertificate,
  };

  const router = Router().use(MOUNT_PATH, services);
  return { router, settings: { google, apple }, ledger, identity, appStore, outage };
}

export type MockProviders = Awaited<ReturnType<typeof createMockProviders>>;
