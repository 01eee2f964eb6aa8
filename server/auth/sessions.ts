import { createHash, randomBytes } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Queryable } from '../database/pool';
import { httpError, type HttpError } from '../http/errors';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    userId: string;
  }
}

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function bearerTokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
}

export function unauthorized(): HttpError {
  return httpError(401, 'unauthorized', 'Sign in to continue.');
}

export async function startSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [hashOf(token), userId]);
  return token;
}

export async function endSession(db: Queryable, request: Request): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [hashOf(bearerTokenOf(request))]);
}

export function requireSession(db: Queryable): RequestHandler {
  return async (request, response, next) => {
    const { rows } = await db.query<{ user_id: string }>(
      'SELECT user_id FROM sessions WHERE token_hash = $1',
      [hashOf(bearerTokenOf(request))],
    );
    if (!rows[0]) throw unauthorized();
    response.locals.userId = rows[0].user_id;
    next();
  };
}
