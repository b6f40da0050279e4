import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { Op, type Transaction } from 'sequelize';

import { User } from '../account/model.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { Session } from './models.js';

/** Verified when there is no stored hash, so that the response time does not reveal an account. */
const DECOY_HASH = await hashPassword(randomUUID());

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, 2 passes, 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export function createCredentialsError(): ApiError {
  return new ApiError('credentialsIncorrect', 'The address or the password is incorrect.');
}

export async function verifyPassword(
  email: string,
  password: string,
  { rateLimits }: Dependencies,
): Promise<User> {
  await rateLimits.passwordAttemptByEmail.consume(email);
  const user = await User.findOne({ where: { email } });
  const isCorrect = await verify(user?.passwordHash ?? DECOY_HASH, password);
  if (!user || !isCorrect) throw createCredentialsError();

  await rateLimits.passwordAttemptByEmail.reset(email);
  return user;
}

/** Ends every session of the user, except the one with `keptTokenHash`. */
export async function replacePassword(
  user: User,
  passwordHash: string,
  transaction: Transaction,
  keptTokenHash?: string,
): Promise<void> {
  await user.update({ passwordHash }, { transaction });
  await Session.destroy({
    where: { userId: user.id, ...(keptTokenHash && { tokenHash: { [Op.ne]: keptTokenHash } }) },
    transaction,
  });
}
