import { z } from 'zod';

import { definePublicRoute } from '../http/define-route.js';
import { exchangeAppleCode } from './apple-tokens.js';
import { signInWithIdToken } from './identities.js';
import { Identity } from './models.js';
import { getClientKey } from './rate-limits.js';
import { CodeSchema, SignInResultSchema, SignUpSchema } from './schemas.js';

const NonceSchema = z
  .string()
  .min(16)
  .max(256)
  .describe('The random value whose SHA-256 hex was given to the provider.');

const ProviderSignInSchema = SignUpSchema.extend({
  idToken: z.string().min(1).max(8192),
  code: CodeSchema.optional().describe(
    'After emailCodeRequired: repeat the request with a code from /auth/email/start.',
  ),
});

const PROVIDER_ERRORS = [
  'identityTokenInvalid',
  'emailCodeRequired',
  'codeIncorrect',
  'codeExpired',
  'codeLocked',
  'providerUnavailable',
  'rateLimited',
] as const;

export const providerRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/google',
    operationId: 'signInWithGoogle',
    summary: 'Sign in or sign up with a Google ID token',
    body: ProviderSignInSchema.extend({ nonce: NonceSchema.optional() }),
    response: SignInResultSchema,
    errors: PROVIDER_ERRORS,
    async handler({ body, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      const idToken = await dependencies.verifyGoogleIdToken(body.idToken, body.nonce);
      return signInWithIdToken(idToken, body, dependencies);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'signInWithApple',
    summary: 'Sign in or sign up with an Apple ID token',
    body: ProviderSignInSchema.extend({
      nonce: NonceSchema,
      authorizationCode: z.string().min(1).max(1024),
    }),
    response: SignInResultSchema,
    errors: PROVIDER_ERRORS,
    async handler({ body, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      const idToken = await dependencies.verifyAppleIdToken(body.idToken, body.nonce);
      const session = await signInWithIdToken(idToken, body, dependencies);

      // The sign-in stands without a refresh token; deletion then asks for a manual revocation.
      try {
        const refreshToken = await exchangeAppleCode(dependencies.apple, body.authorizationCode);
        const where = { provider: 'apple', subject: idToken.subject };
        await Identity.update({ refreshToken }, { where });
      } catch (error) {
        dependencies.logger.error({ error }, 'Apple authorization code exchange failed');
      }
      return session;
    },
  }),
];
