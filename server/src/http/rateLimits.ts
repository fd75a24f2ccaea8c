import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { hashSha256 } from '../utils/hash.js';

interface RateLimiter {
  /** Counts one attempt, and throws RATE_LIMITED when `key` has none left. */
  consumeAttempt(key: string): Promise<void>;
  /** Undoes `consumeAttempt` after a success, for a limit that counts only failures. */
  refundAttempt(key: string): Promise<void>;
}

export type RateLimiters = Record<
  | 'failedSignIn'
  | 'resetCode'
  | 'resetRequestByEmail'
  | 'resetRequestByAddress'
  | 'passkeyFlow'
  | 'signUp'
  | 'unknownReferralCode'
  | 'selfieCheck',
  RateLimiter
>;

export function createRateLimiters(pool: pg.Pool): RateLimiters {
  return {
    failedSignIn: createRateLimiter(pool, { name: 'failedSignIn', limit: 10, windowMinutes: 15 }),
    resetCode: createRateLimiter(pool, { name: 'resetCode', limit: 10, windowMinutes: 15 }),
    resetRequestByEmail: createRateLimiter(pool, {
      name: 'resetRequestByEmail',
      limit: 5,
      windowMinutes: 60,
    }),
    resetRequestByAddress: createRateLimiter(pool, {
      name: 'resetRequestByAddress',
      limit: 100,
      windowMinutes: 60,
    }),
    passkeyFlow: createRateLimiter(pool, { name: 'passkeyFlow', limit: 100, windowMinutes: 15 }),
    signUp: createRateLimiter(pool, { name: 'signUp', limit: 100, windowMinutes: 60 }),
    unknownReferralCode: createRateLimiter(pool, {
      name: 'unknownReferralCode',
      limit: 20,
      windowMinutes: 15,
    }),
    selfieCheck: createRateLimiter(pool, { name: 'selfieCheck', limit: 20, windowMinutes: 15 }),
  };
}

function createRateLimiter(
  pool: pg.Pool,
  { name, limit, windowMinutes }: { name: string; limit: number; windowMinutes: number },
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowMinutes * 60,
  });

  // Keys are hashed because they contain emails and client addresses.
  return {
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashSha256(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError('RATE_LIMITED', `${name}: over ${limit} in ${windowMinutes} minutes`);
      }
    },
    async refundAttempt(key) {
      await limiter.reward(hashSha256(key));
    },
  };
}
