import { z } from 'zod';

import { serializeUser } from '../account/model.js';
import { UserSchema } from '../account/schemas.js';
import { findOrCreateUser, lockUser } from '../account/users.js';
import { definePublicRoute, defineRoute } from '../http/define-route.js';
import { ApiError } from '../http/errors.js';
import { consumeEmailCode, sendEmailCode } from './email-codes.js';
import {
  createCredentialsError,
  hashPassword,
  replacePassword,
  verifyPassword,
} from './passwords.js';
import { getClientKey } from './rate-limits.js';
import { CodeRequestSchema, CodeSignInSchema, EmailSchema, SignInResultSchema } from './schemas.js';
import { createSession } from './sessions.js';

// Keyboards encode some Devanagari letters in two ways.
const PasswordSchema = z.string().max(128).normalize('NFKC');
const NewPasswordSchema = PasswordSchema.min(8);

export const passwordRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/password',
    operationId: 'signInWithPassword',
    summary: 'Sign in with a password',
    body: z.object({ email: EmailSchema, password: PasswordSchema }),
    response: SignInResultSchema,
    errors: ['credentialsIncorrect', 'rateLimited'],
    async handler({ body, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      const { id, passwordHash } = await verifyPassword(body.email, body.password, dependencies);

      return dependencies.sequelize.transaction(async (transaction) => {
        const user = await lockUser(id, transaction);
        const wasResetMeanwhile = user.passwordHash !== passwordHash;
        if (wasResetMeanwhile) throw createCredentialsError();
        return createSession(user, transaction);
      });
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/reset',
    operationId: 'startPasswordReset',
    summary: 'Email a password reset code, whether or not the address has an account',
    body: CodeRequestSchema,
    errors: ['rateLimited', 'mailUnavailable'],
    async handler({ body, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      await sendEmailCode(body, 'passwordReset', dependencies);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    operationId: 'confirmPasswordReset',
    summary: 'Set a password with an emailed code, end all other sessions and sign in or sign up',
    body: CodeSignInSchema.extend({ password: NewPasswordSchema }),
    response: SignInResultSchema,
    errors: ['codeIncorrect', 'codeExpired', 'codeLocked', 'rateLimited'],
    async handler({ body: { email, code, language, password }, clientAddress, dependencies }) {
      await dependencies.rateLimits.signInByClient.consume(getClientKey(clientAddress));
      await consumeEmailCode(email, code, dependencies);
      await dependencies.rateLimits.passwordAttemptByEmail.reset(email);
      const passwordHash = await hashPassword(password);

      return dependencies.sequelize.transaction(async (transaction) => {
        const user = await findOrCreateUser({ email, language, provider: 'email' }, transaction);
        await replacePassword(user, passwordHash, transaction);
        return createSession(user, transaction);
      });
    },
  }),

  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'setPassword',
    summary: 'Set or change the password, and end all other sessions',
    body: z.object({
      password: NewPasswordSchema,
      currentPassword: PasswordSchema.optional().describe('Required when hasPassword is true.'),
    }),
    response: UserSchema,
    errors: ['credentialsIncorrect', 'rateLimited', 'conflict'],
    async handler({ user: { id, email, hasPassword }, sessionTokenHash, body, dependencies }) {
      if (email === null) throw new ApiError('conflict', 'The account has no email address.');
      if (hasPassword) await verifyPassword(email, body.currentPassword ?? '', dependencies);
      const passwordHash = await hashPassword(body.password);

      return dependencies.sequelize.transaction(async (transaction) => {
        const user = await lockUser(id, transaction);
        await replacePassword(user, passwordHash, transaction, sessionTokenHash);
        return serializeUser(user);
      });
    },
  }),
];
