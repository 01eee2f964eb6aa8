import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';
import { inTurn } from '../accounts/fairShare';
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

/** The version of the request's account, for as long as its session lasts. */
export async function findVersionForSession(db: Queryable, request: Request): Promise<number> {
  const { rows } = await db.query<{ version: number }>(
    'SELECT version::float8 FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1',
    [bearerHashOf(request)],
  );
  if (!rows[0]) throw unauthorized();
  return rows[0].version;
}

export function requireSession(pool: Pool): RequestHandler {
  return async (request, response, next) => {
    const hash = bearerHashOf(request);
    const { rows } = await inTurn(pool, 'sessionLookups', hash.toString('base64'), () =>
      pool.query<{ userId: string; isStale: boolean }>(
        `SELECT user_id AS "userId", used_at < now() - interval '1 day' AS "isStale" FROM sessions WHERE token_hash = $1`,
        [hash],
      ),
    );
    if (!rows[0]) throw unauthorized();
    if (rows[0].isStale)
      await pool.query('UPDATE sessions SET used_at = now() WHERE token_hash = $1', [hash]);
    response.locals.userId = rows[0].userId;
    next();
  };
}
