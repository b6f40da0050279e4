import { SignJWT } from 'jose';
import { z } from 'zod';

import { createUnavailableError, requestProvider } from '../providers/request.js';
import type { AppleSettings } from '../providers/settings.js';
import { APPLE_ISSUER } from './id-tokens.js';

async function postForm(settings: AppleSettings, path: string, fields: Record<string, string>) {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.signInKey.id })
    .setIssuer(settings.teamId)
    .setSubject(settings.bundleId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.signInKey.privateKey);

  const url = settings.urls.signIn + path;
  const { status, body } = await requestProvider('providerUnavailable', url, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: settings.bundleId,
      client_secret: clientSecret,
      ...fields,
    }),
  });
  if (status !== 200) throw createUnavailableError('providerUnavailable', url, status);
  return body;
}

/** Returns the refresh token, which account deletion has to revoke. */
export async function exchangeAppleCode(settings: AppleSettings, code: string): Promise<string> {
  const body = await postForm(settings, '/auth/token', { grant_type: 'authorization_code', code });
  return z.object({ refresh_token: z.string() }).parse(body).refresh_token;
}

export async function revokeAppleToken(settings: AppleSettings, token: string): Promise<void> {
  await postForm(settings, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
