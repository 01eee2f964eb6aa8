import { LONGEST_WAIT_MS, type AccountVersion } from '@rowlark/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { AccountNotices } from '../accounts/notices';
import { findVersionForSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';

const querySchema = z.object({ since: z.coerce.number().int().min(0) });

/** Holds the request, but no database connection, while the account stays at the version that it names. */
export function waitForChange({ pool }: ServerContext, notices: AccountNotices): RequestHandler {
  return async (request, response) => {
    const { since } = parseInput(querySchema, request.query);
    // Begun before the version is read, so that no change can fall in between.
    const watch = notices.watch(response.locals.userId);
    const timer = setTimeout(watch.end, LONGEST_WAIT_MS);
    response.once('close', watch.end);
    try {
      let version = await findVersionForSession(pool, request);
      while (version === since && (await watch.next())) version = await findVersionForSession(pool, request);
      response.json({ version } satisfies AccountVersion);
    } finally {
      clearTimeout(timer);
      watch.end();
    }
  };
}
