import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { httpError } from './errors';

export interface RateLimit {
  /** Counts one use, and throws a 429 when there have been too many. */
  use(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

/** Counted in PostgreSQL, so that all server processes share it. */
export function createRateLimit(pool: Pool, name: string, uses: number, seconds: number): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: uses,
    duration: seconds,
  });
  const digest = (key: string): string => createHash('sha256').update(key).digest('base64url');
  return {
    async use(key) {
      try {
        await limiter.consume(digest(key));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? httpError(429, 'tooManyRequests', 'Too many tries. Try again later.')
          : error;
      }
    },
    async reset(key) {
      await limiter.delete(digest(key));
    },
  };
}
