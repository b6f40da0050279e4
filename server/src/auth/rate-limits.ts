import { isIPv6 } from 'node:net';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Sequelize } from 'sequelize';

import type { ServerOptions } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { computeHmac } from './hashing.js';

/** Generous, because mobile carriers put many subscribers behind one address. */
export const SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR = 300;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Call these outside a transaction: each takes its own connection from the pool. */
export interface RateLimit {
  /** Throws rateLimited once `key` has used up its window. */
  consume(key: string): Promise<void>;
  /** Returns one consumed point, for work that failed through no fault of the caller. */
  refund(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

/** An IPv6 subscriber controls a whole /64 network, so that network is one client. */
export function getClientKey(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;

  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, 4).join(':');
}

export function createRateLimits(sequelize: Sequelize, options: ServerOptions) {
  const hashKey = (key: string) => computeHmac(options.secretKey, key);

  function createRateLimit(name: string, points: number, durationSeconds: number): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: sequelize,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: durationSeconds,
    });
    return {
      async consume(key) {
        try {
          await limiter.consume(hashKey(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new ApiError('rateLimited', `The limit is ${points} per ${durationSeconds} s.`, {
            retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
          });
        }
      },
      async refund(key) {
        await limiter.reward(hashKey(key));
      },
      async reset(key) {
        await limiter.delete(hashKey(key));
      },
    };
  }

  return {
    signInByClient: createRateLimit('client', options.signInRequestsPerClientPerHour, HOUR_SECONDS),
    codeResendByEmail: createRateLimit('codeResend', 1, MINUTE_SECONDS),
    codeSendByEmail: createRateLimit('codeSend', 10, HOUR_SECONDS),
    passwordAttemptByEmail: createRateLimit('password', 10, 15 * MINUTE_SECONDS),
    receiptByUser: createRateLimit('receipt', 120, HOUR_SECONDS),
    exportByUser: createRateLimit('export', 10, HOUR_SECONDS),
    palmAnalysisByUser: createRateLimit('palmAnalysis', 30, DAY_SECONDS),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
