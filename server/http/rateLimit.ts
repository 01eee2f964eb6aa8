import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashOf } from '../auth/secrets';
import { HttpError } from './errors';

export interface RateLimit {
  /** Counts one use, and throws a 429 when there have been too many. */
  use(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

function refuseWith(message: string): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1_000);
    const body = { error: { code: 'tooManyRequests', message }, retryAfterSeconds };
    throw new HttpError({ status: 429, body }, { headers: { 'Retry-After': String(retryAfterSeconds) } });
  };
}

/** For signed-in routes. Each process counts for itself, so that it costs no statement. */
export function limitAccountRate(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  const refuse = refuseWith(`The account is over the limit of ${requestsPerMinute} requests a minute.`);
  return async (_request, { locals }, next) => {
    await limiter.consume(locals.userId).catch(refuse);
    next();
  };
}

/** Counted in PostgreSQL, so that all server processes share it. */
export function createRateLimit(pool: Pool, name: string, uses: number, seconds: number): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // Its timer would outlive the pool. A chore clears the table instead.
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: seconds,
  });
  const digest = (key: string): string => hashOf(key).toString('base64url');
  return {
    async use(key) {
      await limiter.consume(digest(key)).catch(refuseWith('Too many tries. Try again later.'));
    },
    async reset(key) {
      await limiter.delete(digest(key));
    },
  };
}

/** The key for a limit per caller. One IPv6 subscriber holds a whole /64. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
