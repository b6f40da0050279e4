import type { Transaction } from 'sequelize';

import { Entitlement } from '../entitlements/model.js';
import { ApiError } from '../http/errors.js';
import { User } from './model.js';

type NewUser = Pick<User, 'email' | 'language' | 'provider'>;

/** For a request whose account was deleted after its session was checked. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthenticated', 'The account has been deleted.');
}

/** The caller must have verified `email`. A null `email` always creates an account. */
export async function findOrCreateUser(values: NewUser, transaction: Transaction): Promise<User> {
  const existing =
    values.email && (await User.findOne({ where: { email: values.email }, transaction }));
  if (existing) return existing;

  const user = await User.create(values, { transaction });
  await Entitlement.create({ userId: user.id }, { transaction });
  return user;
}

/** Serializes the transactions that call it for one user. Call it before any other write. */
export async function lockUser(userId: string, transaction: Transaction): Promise<User> {
  const user = await User.findByPk(userId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
  if (!user) throw createDeletedAccountError();
  return user;
}
