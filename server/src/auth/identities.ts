import { UniqueConstraintError, type Transaction } from 'sequelize';

import { findOrCreateUser, lockUser } from '../account/users.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/schemas.js';
import { consumeEmailCode } from './email-codes.js';
import { createInvalidTokenError, type VerifiedIdToken } from './id-tokens.js';
import { Identity, UsedNonce } from './models.js';
import { createSession } from './sessions.js';

async function consumeNonce({ nonceHash, expiresAt }: VerifiedIdToken, transaction: Transaction) {
  try {
    await UsedNonce.create({ nonceHash, expiresAt }, { transaction });
  } catch (error) {
    throw error instanceof UniqueConstraintError ? createInvalidTokenError('already used') : error;
  }
}

/**
 * A known subject signs in to its account. A new one joins or creates the account of its address,
 * but only when the provider is trusted for that address or the user enters a code sent to it.
 */
export async function signInWithIdToken(
  idToken: VerifiedIdToken,
  { language, code }: { language: Language; code?: string },
  dependencies: Dependencies,
) {
  const { provider, subject, email, isEmailTrusted } = idToken;
  const identity = await Identity.findOne({ where: { provider, subject } });

  if (!identity && email !== null && !isEmailTrusted) {
    if (!code) throw new ApiError('emailCodeRequired', 'Confirm the address by code.', { email });
    await consumeEmailCode(email, code, dependencies);
  }

  return dependencies.sequelize.transaction(async (transaction) => {
    await consumeNonce(idToken, transaction);
    if (identity) return createSession(await lockUser(identity.userId, transaction), transaction);

    const user = await findOrCreateUser({ email, language, provider }, transaction);
    await Identity.create({ userId: user.id, provider, subject }, { transaction });
    return createSession(user, transaction);
  });
}
