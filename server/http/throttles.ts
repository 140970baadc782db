import { hash } from 'node:crypto';
import type pg from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
} from 'rate-limiter-flexible';
import { ApiError } from './ApiError';

export const RATE_LIMITS = {
  userRequestsPerMinute: 600,
  visitorRequestsPerMinute: 600,
  codesPerHour: 5,
  wrongPasswordsPerAddress: 10,
  wrongPasswordsPerAccount: 50,
};
export type RateLimits = typeof RATE_LIMITS;

const HOUR_SECONDS = 60 * 60;
const WRONG_PASSWORD_WINDOW_SECONDS = 15 * 60;

export interface Throttle {
  /** Counts one use, and refuses it if it is over the limit. */
  spend(key: string): Promise<void>;
  /** Refuses if nothing is left, and counts nothing. */
  check(key: string): Promise<void>;
}

export interface Throttles {
  userRequests: Throttle;
  visitorRequests: Throttle;
  codesThisHour: Throttle;
  codesToday: Throttle;
  wrongPasswordsFromAddress: Throttle;
  wrongPasswordsForAccount: Throttle;
}

/** Limits on load are counted by each server. Limits on guessing are counted in PostgreSQL, across them all. */
export function createThrottles(pool: pg.Pool, limits: RateLimits): Throttles {
  const perServer = (points: number): Throttle =>
    throttle(new RateLimiterMemory({ points, duration: 60 }));
  const shared = (
    keyPrefix: string,
    points: number,
    duration: number,
  ): Throttle =>
    throttle(
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'throttles',
        tableCreated: true,
        keyPrefix,
        points,
        duration,
      }),
    );

  return {
    userRequests: perServer(limits.userRequestsPerMinute),
    visitorRequests: perServer(limits.visitorRequestsPerMinute),
    codesThisHour: shared('codes', limits.codesPerHour, HOUR_SECONDS),
    // At the hourly rate alone, a year of guessing would hit a code one time in five.
    codesToday: shared(
      'daily-codes',
      2 * limits.codesPerHour,
      24 * HOUR_SECONDS,
    ),
    wrongPasswordsFromAddress: shared(
      'address',
      limits.wrongPasswordsPerAddress,
      WRONG_PASSWORD_WINDOW_SECONDS,
    ),
    wrongPasswordsForAccount: shared(
      'account',
      limits.wrongPasswordsPerAccount,
      WRONG_PASSWORD_WINDOW_SECONDS,
    ),
  };
}

// Keys are hashed because they hold emails and addresses.
function throttle(limiter: RateLimiterAbstract): Throttle {
  return {
    async spend(key) {
      const used = await limiter.penalty(hash('sha256', key));
      if (used.consumedPoints > limiter.points) {
        throw tryLater(used.msBeforeNext);
      }
    },
    async check(key) {
      const used = await limiter.get(hash('sha256', key));
      if (used?.remainingPoints === 0) {
        throw tryLater(used.msBeforeNext);
      }
    },
  };
}

function tryLater(waitMs: number): ApiError {
  return new ApiError(
    'too_many_requests',
    `Too many tries. Try again in ${Math.ceil(waitMs / 60_000)} min`,
  );
}
