import { randomBytes } from 'node:crypto';

import type { Request } from 'express';
import type { Transaction } from 'sequelize';

import { serializeUser, type User, type UserProfile } from '../account/model.js';
import { defineBatchedQuery } from '../database/batched-query.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { DAY_MS, getInstantFromNow } from '../time.js';
import { computeSha256 } from './hashing.js';
import { Session } from './models.js';

/** A session ends after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const SESSION_EXTENSION_INTERVAL_MS = DAY_MS;

const selectSessionUser = defineBatchedQuery<UserProfile & { sessionExpiresAt: Date }>(
  'selectSessionUser',
  () => `
  SELECT users.id, email, provider, language, home_city_id AS "homeCityId",
    password_hash IS NOT NULL AS "hasPassword", age_confirmed_at AS "ageConfirmedAt",
    users.created_at AS "createdAt", expires_at AS "sessionExpiresAt", token_hash AS "batchKey"
  FROM sessions JOIN users ON users.id = user_id
  WHERE token_hash = ANY($1)`,
);

export interface SessionContext {
  user: UserProfile;
  sessionTokenHash: string;
}

export async function createSession(user: User, transaction?: Transaction) {
  const token = randomBytes(32).toString('base64url');
  await Session.create(
    {
      tokenHash: computeSha256(token),
      userId: user.id,
      createdAt: new Date(),
      expiresAt: getInstantFromNow(SESSION_IDLE_TIMEOUT_MS),
    },
    { transaction },
  );
  return { token, user: serializeUser(user) };
}

export async function requireSession(
  request: Request,
  { sequelize }: Dependencies,
): Promise<SessionContext> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The bearer token is missing.');

  const tokenHash = computeSha256(token);
  const [row] = await selectSessionUser(sequelize, tokenHash);
  if (!row || row.sessionExpiresAt.getTime() <= Date.now()) {
    throw new ApiError('unauthenticated', 'The session has ended.');
  }

  const { sessionExpiresAt, ...user } = row;
  const expiresAt = getInstantFromNow(SESSION_IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - sessionExpiresAt.getTime() > SESSION_EXTENSION_INTERVAL_MS) {
    await Session.update({ expiresAt }, { where: { tokenHash } });
  }
  return { user, sessionTokenHash: tokenHash };
}
