import { randomUUID, type KeyObject, type KeyPairKeyObjectResult } from 'node:crypto';

import express, { Router } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

const KEY_ID = 'mock-key';
const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };

/** The key set of both identity providers, and Apple's token and revocation endpoints. */
export function createMockIdentityProvider(
  clientId: string,
  idTokenKeys: KeyPairKeyObjectResult,
  clientSecretPublicKey: KeyObject,
) {
  const unusedCodes = new Set<string>();
  const activeRefreshTokens = new Set<string>();

  function signIdToken(provider: keyof typeof ISSUERS, claims: JWTPayload): Promise<string> {
    const iat = Math.floor(Date.now() / 1000);
    const defaults = { iss: ISSUERS[provider], aud: clientId, iat, exp: iat + 600 };
    return new SignJWT({ ...defaults, jti: randomUUID(), ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(idTokenKeys.privateKey);
  }

  function createAuthorizationCode(): string {
    const code = randomUUID();
    unusedCodes.add(code);
    return code;
  }

  const router = Router()
    .get('/auth/keys', (_request, response) => {
      const key = idTokenKeys.publicKey.export({ format: 'jwk' });
      response.json({ keys: [{ ...key, kid: KEY_ID, alg: 'RS256', use: 'sig' }] });
    })
    .use(express.urlencoded(), async (request, _response, next) => {
      const options = { audience: ISSUERS.apple, subject: clientId };
      await jwtVerify(request.body.client_secret, clientSecretPublicKey, options);
      next();
    })
    .post('/auth/token', (request, response) => {
      if (!unusedCodes.delete(request.body.code)) {
        response.status(400).json({ error: 'invalid_grant' });
        return;
      }
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      response.json({ refresh_token: refreshToken });
    })
    .post('/auth/revoke', (request, response) => {
      activeRefreshTokens.delete(request.body.token);
      response.end();
    });

  return { router, signIdToken, createAuthorizationCode, activeRefreshTokens };
}
