import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';
import { inTurn, type Lane } from '../accounts/fairShare';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { isMarkedAsDeleted } from './deletionMarks';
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

function unauthorized(extras = {}): HttpError {
  const body = { error: { code: 'unauthorized', message: 'Sign in to continue.' }, ...extras };
  return new HttpError({ status: 401, body }, { headers: { 'WWW-Authenticate': 'Bearer' } });
}

/** The 401 for an unknown token or account id, given by its hash. It says so if the account was deleted. */
export async function refusalOfUnknown(db: Queryable, hash: Buffer): Promise<HttpError> {
  return unauthorized((await isMarkedAsDeleted(db, hash)) ? { accountDeleted: true } : {});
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
  return inTurn(pool, lane, hash.toString('base64'), async () => {
    const { rows } = await pool.query<T>(sql, [hash]);
    if (!rows[0]) throw await refusalOfUnknown(pool, hash);
    return rows[0];
  });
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
