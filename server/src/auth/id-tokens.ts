import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import type { AppleSettings, GoogleSettings } from '../providers/settings.js';
import { computeSha256 } from './hashing.js';
import type { Identity } from './models.js';
import { EmailSchema } from './schemas.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const ClaimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
  email: EmailSchema.nullable().catch(null),
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});
type Claims = z.infer<typeof ClaimsSchema>;

export interface VerifiedIdToken {
  provider: Identity['provider'];
  subject: string;
  email: string | null;
  /** Whether the provider vouches that this user controls `email` now. */
  isEmailTrusted: boolean;
  /** Identifies this sign-in, which is accepted once. */
  nonceHash: string;
  expiresAt: Date;
}

/** `nonce` is the raw value, whose SHA-256 hex the app gave to the provider. */
export type IdTokenVerifier = (idToken: string, nonce?: string) => Promise<VerifiedIdToken>;

interface ProviderRules {
  provider: Identity['provider'];
  keysUrl: string;
  issuer: string | string[];
  audience: string | string[];
  isEmailTrusted(claims: Claims): boolean;
}

export function createInvalidTokenError(reason: string): ApiError {
  return new ApiError('identityTokenInvalid', `The ID token is invalid: ${reason}.`);
}

/** Tells a key set that cannot be fetched from a token that names no key in it. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    getKey(header, token).catch((cause: unknown) => {
      const isTokenFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenFault) throw cause;
      throw new ApiError('providerUnavailable', `Cannot fetch ${keysUrl}.`, {}, { cause });
    });
}

function createVerifier(rules: ProviderRules): IdTokenVerifier {
  const { provider, issuer, audience } = rules;
  const resolveKey = createKeyResolver(rules.keysUrl);

  return async (idToken, nonce) => {
    const options = { algorithms: ['RS256'], issuer, audience };
    const { payload } = await jwtVerify(idToken, resolveKey, options).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.code) : error;
    });
    const claims = ClaimsSchema.safeParse(payload).data;
    if (!claims) throw createInvalidTokenError('sub or exp is missing');
    if (claims.nonce !== (nonce && computeSha256(nonce))) {
      throw createInvalidTokenError('the nonce does not match');
    }

    // Google's native sign-in library cannot set a nonce, so there the signed content serves as one.
    const signedContent = idToken.slice(0, idToken.lastIndexOf('.'));
    return {
      provider,
      subject: claims.sub,
      email: claims.email,
      isEmailTrusted: claims.email_verified && rules.isEmailTrusted(claims),
      nonceHash: claims.nonce ?? computeSha256(signedContent),
      expiresAt: new Date(claims.exp * 1000),
    };
  };
}

export function createGoogleVerifier(settings: GoogleSettings): IdTokenVerifier {
  return createVerifier({
    provider: 'google',
    keysUrl: settings.urls.keys,
    issuer: GOOGLE_ISSUERS,
    audience: settings.clientIds,
    // Google hosts only these mailboxes. Any other may have changed owner since it was verified.
    isEmailTrusted: ({ email, hd }) => hd !== undefined || Boolean(email?.endsWith('@gmail.com')),
  });
}

export function createAppleVerifier(settings: AppleSettings): IdTokenVerifier {
  return createVerifier({
    provider: 'apple',
    keysUrl: `${settings.urls.signIn}/auth/keys`,
    issuer: APPLE_ISSUER,
    audience: settings.bundleId,
    isEmailTrusted: () => true,
  });
}
