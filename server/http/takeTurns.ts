import { once } from 'node:events';
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { inTurn, type Lane } from '../accounts/fairShare';

/** A caller that neither sends nor reads for this long loses its connection, and with it its turn. */
export const STALL_MS = 60_000;

/** Lets a request in when it is the account's turn, which lasts until the caller has the whole answer. */
export function takeTurns(pool: Pool, lane: Lane): RequestHandler {
  return (_request, response, next) =>
    inTurn(pool, lane, response.locals.userId, async () => {
      if (response.closed) return;
      response.setTimeout(STALL_MS);
      next();
      await once(response, 'close');
    });
}
