import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export class RateLimitError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    const minuteCount = Math.ceil(retryAfterMs / 60_000);
    const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
    super(
      429,
      'rate_limited',
      `That’s too many for now. Try again in ${delay}.`,
    );
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}

/** Counters live in PostgreSQL, so all instances share them. */
export interface RateLimiter {
  /** Counts one use of `limit` by `key`. Throws a RateLimitError past `limit.maxCount`. */
  countUse(limit: RateLimit, key: string): Promise<void>;
  resetCount(limit: RateLimit, key: string): Promise<void>;
  deleteExpiredCounts(): Promise<void>;
}

// Keys are email and IP addresses, which need not be stored.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const createLimiter = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });

  return {
    async countUse(limit, key) {
      try {
        await createLimiter(limit).consume(hashKey(key));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new RateLimitError(error.msBeforeNext)
          : error;
      }
    },
    async resetCount(limit, key) {
      await createLimiter(limit).delete(hashKey(key));
    },
    async deleteExpiredCounts() {
      await pool.query('DELETE FROM rate_limits WHERE expire < $1', [
        Date.now(),
      ]);
    },
  };
}
