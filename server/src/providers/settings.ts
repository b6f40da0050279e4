import type { KeyObject, X509Certificate } from 'node:crypto';

export interface SigningKey {
  id: string;
  privateKey: KeyObject;
}

export interface GoogleSettings {
  urls: typeof GOOGLE_URLS;
  clientIds: string[];
  packageName: string;
  serviceAccount: { email: string; privateKey: KeyObject };
}

export interface AppleSettings {
  urls: typeof APPLE_URLS;
  bundleId: string;
  teamId: string;
  signInKey: SigningKey;
  storeIssuerId: string;
  storeKey: SigningKey;
  rootCertificate: X509Certificate;
}

export const GOOGLE_URLS = {
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
  token: 'https://oauth2.googleapis.com/token',
  play: 'https://androidpublisher.googleapis.com',
};

export const APPLE_URLS = {
  signIn: 'https://appleid.apple.com',
  productionStore: 'https://api.storekit.apple.com',
  sandboxStore: 'https://api.storekit-sandbox.apple.com',
};
