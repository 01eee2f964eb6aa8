import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';
import { inTurn, type Lane } from '../accounts/fairShare';
import type { Queryable } from '../database/pool';
import { httpError, type HttpError } from '../http/errors';
import { hashOf, randomToken } from './secrets';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    userId: string;
  }
}

function bearerHashOf(request: Request): Buffer {
  const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!token) throw unauthorized();
  return hashOf(token);
}

export function unauthorized(): HttpError {
  return httpError(401, 'unauthorized', 'Sign in to continue.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}

export async function startSession(db: Queryable, userId: string): Promise<string> {
  const token = randomToken();
  await db.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [hashOf(token), userId]);
  return token;
}

export async function endSession(db: Queryable, request: Request): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [bearerHashOf(request)]);
}

/** The columns of the request's session, from `sql` with its token's hash as $1. Without a session, a 401. */
async function lookUp<T extends object>(pool: Pool, lane: Lane, request: Request, sql: string): Promise<T> {
  const hash = bearerHashOf(request);
  const { rows } = await inTurn(pool, lane, hash.toString('base64'), () => pool.query<T>(sql, [hash]));
  if (!rows[0]) throw unauthorized();
  return rows[0];
}

/** The version of the request's account, for as long as its session lasts. */
export async function findVersionForSession(pool: Pool, request: Request): Promise<number> {
  const sql = 'SELECT version::float8 FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1';
  return (await lookUp<{ version: number }>(pool, 'heldLookups', request, sql)).version;
}

export function requireSession(pool: Pool, lane: Lane = 'lookups'): RequestHandler {
  return async (request, response, next) => {
    const { userId, isStale } = await lookUp<{ userId: string; isStale: boolean }>(
      pool,
      lane,
      request,
      `SELECT user_id AS "userId", used_at < now() - interval '1 day' AS "isStale" FROM sessions WHERE token_hash = $1`,
    );
    if (isStale)
      await pool.query('UPDATE sessions SET used_at = now() WHERE token_hash = $1', [bearerHashOf(request)]);
    response.locals.userId = userId;
    next();
  };
}
