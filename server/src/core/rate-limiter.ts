import { getTableName, inArray, sql } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Transaction } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError } from './api-error';
import { computeSha256 } from './sha256';

export const RATE_LIMITS = {
  loginFailuresPerAccount: { maxAttempts: 10, windowSeconds: 10 * 60 },
  // A whole crew shares one IP address.
  authRequestsPerAddress: { maxAttempts: 2000, windowSeconds: 10 * 60 },
  joinCodesPerAccount: { maxAttempts: 20, windowSeconds: 10 * 60 },
  joinCodesPerAddress: { maxAttempts: 2000, windowSeconds: 10 * 60 },
  staffInvitationsPerCompany: { maxAttempts: 20, windowSeconds: 10 * 60 },
  resetRequestsPerAccount: { maxAttempts: 5, windowSeconds: 60 * 60 },
  confirmationRequestsPerAccount: { maxAttempts: 5, windowSeconds: 60 * 60 },
  // These span codes, so requesting new codes does not give unlimited guesses.
  resetFailuresPerAccount: { maxAttempts: 20, windowSeconds: 24 * 60 * 60 },
  confirmationFailuresPerAccount: { maxAttempts: 20, windowSeconds: 24 * 60 * 60 },
  exportsPerAccount: { maxAttempts: 10, windowSeconds: 60 * 60 },
  messagesPerSender: { maxAttempts: 300, windowSeconds: 60 },
} as const;

export interface RateLimiter {
  /** Rejects with `rate_limited` once `key` has used up its attempts. */
  consumeAttempt: (key: string) => Promise<void>;
  /** Rejects like `consumeAttempt`, without counting an attempt. */
  assertAttemptAvailable: (key: string) => Promise<void>;
  resetAttempts: (key: string) => Promise<void>;
}

/** The counters are in PostgreSQL, so all server processes share them. Keys are stored hashed. */
export function createRateLimiter(database: Database, name: keyof typeof RATE_LIMITS): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: RATE_LIMITS[name].maxAttempts,
    duration: RATE_LIMITS[name].windowSeconds,
  });
  return adaptLimiter(limiter);
}

/** Each process counts for itself, which saves a hot path one database write per attempt. */
export function createLocalRateLimiter(name: keyof typeof RATE_LIMITS): RateLimiter {
  const { maxAttempts, windowSeconds } = RATE_LIMITS[name];
  return adaptLimiter(new RateLimiterMemory({ points: maxAttempts, duration: windowSeconds }));
}

/** Deletes the shared counters of `keys` under every limit. */
export async function deleteAttempts(transaction: Transaction, keys: string[]): Promise<void> {
  const keyHash = sql`split_part(${rateLimits.key}, ':', 2)`;
  await transaction.delete(rateLimits).where(inArray(keyHash, keys.map(computeSha256)));
}

function adaptLimiter(limiter: RateLimiterPostgres | RateLimiterMemory): RateLimiter {
  return {
    async consumeAttempt(key) {
      try {
        await limiter.consume(computeSha256(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new ApiError('rate_limited') : error;
      }
    },

    async assertAttemptAvailable(key) {
      const counter = await limiter.get(computeSha256(key));
      if (counter?.remainingPoints === 0) throw new ApiError('rate_limited');
    },

    async resetAttempts(key) {
      await limiter.delete(computeSha256(key));
    },
  };
}
