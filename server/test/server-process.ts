import { spawn } from 'node:child_process';
import type { KeyPairKeyObjectResult } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createAppStoreSigner, generateEcKeys, generateRsaKeys } from '../dev/providers/keys.js';
import type { ServerOptions } from '../src/dependencies.js';

const START_COMMAND_PATH = fileURLToPath(new URL('../src/commands/start.ts', import.meta.url));

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A complete production configuration with throwaway keys. */
export async function buildProductionEnvironment({
  databaseUrl,
  photoDirectory,
  secretKey,
}: Pick<ServerOptions, 'databaseUrl' | 'photoDirectory' | 'secretKey'>) {
  const exportPem = ({ privateKey }: KeyPairKeyObjectResult) =>
    privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const applePrivateKey = exportPem(await generateEcKeys());
  return {
    DATABASE_URL: databaseUrl,
    PORT: String(await findFreePort()),
    TRUSTED_PROXY_COUNT: '0',
    SECRET_KEY: secretKey,
    PHOTO_DIRECTORY: photoDirectory,
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'Tararekha <sender@example.com>',
    GOOGLE_CLIENT_IDS: 'client-id',
    GOOGLE_PACKAGE_NAME: 'com.example.tararekha',
    GOOGLE_SERVICE_ACCOUNT_EMAIL: 'service-account@example.com',
    GOOGLE_SERVICE_ACCOUNT_PRIVATE_KEY: exportPem(await generateRsaKeys()).replaceAll('\n', '\\n'),
    APPLE_BUNDLE_ID: 'com.example.tararekha',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'SIGNIN',
    APPLE_SIGN_IN_PRIVATE_KEY: applePrivateKey,
    APPLE_STORE_ISSUER_ID: 'issuer',
    APPLE_STORE_KEY_ID: 'STORE',
    APPLE_STORE_PRIVATE_KEY: applePrivateKey,
    APPLE_ROOT_CERTIFICATE: (await createAppStoreSigner()).rootCertificate.toString(),
    // Turns the jobs off, since one of them calls Google Play.
    RUN_JOBS: 'false',
  };
}

/** Runs the production entry point, and resolves once it is listening or has exited. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', START_COMMAND_PATH], {
    env: environment,
  });
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, stderr }));
  await Promise.race([exit, once(child.stdout.resume(), 'data')]);

  return {
    baseUrl: `http://127.0.0.1:${environment.PORT}`,
    exit,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
