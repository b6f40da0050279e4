import { findOrCreateUser } from '../account/users.js';
import { definePublicRoute, defineRoute } from '../http/define-route.js';
import { consumeEmailCode, sendEmailCode } from './email-codes.js';
import { Session } from './models.js';
import { getClientKey } from './rate-limits.js';
import { CodeRequestSchema, CodeSignInSchema, SignInResultSchema } from './schemas.js';
import { createSession } from './sessions.js';

export const emailRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/email/start',
    operationId: 'startEmailSignIn',
    summary: 'Email a six-digit sign-in code',
    body: CodeRequestSchema,
    errors: ['rateLimited', 'mailUnavailable'],
    async handler({ body, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      await sendEmailCode(body, 'signIn', dependencies);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/email/verify',
    operationId: 'verifyEmailCode',
    summary: 'Sign in or sign up with an emailed code',
    body: CodeSignInSchema,
    response: SignInResultSchema,
    errors: ['codeIncorrect', 'codeExpired', 'codeLocked', 'rateLimited'],
    async handler({ body: { email, code, language }, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      await consumeEmailCode(email, code, dependencies);
      return dependencies.sequelize.transaction(async (transaction) => {
        const user = await findOrCreateUser({ email, language, provider: 'email' }, transaction);
        return createSession(user, transaction);
      });
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End this session',
    async handler({ sessionTokenHash }) {
      await Session.destroy({ where: { tokenHash: sessionTokenHash } });
    },
  }),
];
