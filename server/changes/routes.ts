import { constants } from 'node:zlib';
import type { ChangesPage } from '@rowlark/core';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';
import { findAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { inSnapshot, type Queryable } from '../database/pool';
import { parseInput } from '../http/errors';
import { assetsChangedSince } from '../media/queries';
import { TABLES } from '../records/tables';
import { accountChecksum, pageOfObjects } from './queries';

const querySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  after: z
    .string()
    .regex(/^\d{1,15}:[\w-]{1,64}$/)
    .optional(),
});

// Sorts after every id.
const LAST_ID = '~';

const NOTHING_NEW = {
  checksum: null,
  next: null,
  classes: [],
  properties: [],
  views: [],
  feeds: [],
  objects: [],
  media: [],
};

async function readChanges(
  db: Queryable,
  ownerId: string,
  { since, after }: z.infer<typeof querySchema>,
  now: number,
): Promise<string> {
  const { profile, version } = await findAccount(db, ownerId);
  const objects = await pageOfObjects(db, ownerId, after ?? `${since}:${LAST_ID}`);
  // The small kinds travel on the last page, whose snapshot is the one that the checksum describes.
  const carriesSmallKinds = objects.next === null && version > since;
  const changed = <T>(
    select: (db: Queryable, ownerId: string, condition: string, since: number) => Promise<T[]>,
  ) => (carriesSmallKinds ? select(db, ownerId, 'version > $2', since) : []);
  const rest: Omit<ChangesPage, 'objects'> = {
    profile,
    version,
    serverTime: new Date(now).toISOString(),
    checksum: await accountChecksum(db, ownerId),
    next: objects.next,
    classes: await changed(TABLES.classes.select),
    properties: await changed(TABLES.properties.select),
    views: await changed(TABLES.views.select),
    feeds: await changed(TABLES.feeds.select),
    media: carriesSmallKinds ? await assetsChangedSince(db, ownerId, since) : [],
  };
  return `{"objects":${objects.json},${JSON.stringify(rest).slice(1)}`;
}

export function changesRoutes({ pool, now }: ServerContext): Router {
  const compressQuickly = compression({
    level: 3,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  return Router().get('/', compressQuickly, async (request, response) => {
    const query = parseInput(querySchema, request.query);
    const { userId } = response.locals;
    // Every open device asks every few seconds, and nearly always for nothing.
    const account = query.since > 0 ? await findAccount(pool, userId) : undefined;
    if (account?.version === query.since) {
      const serverTime = new Date(now()).toISOString();
      response.json({ ...account, serverTime, ...NOTHING_NEW } satisfies ChangesPage);
      return;
    }
    response.type('json').send(await inSnapshot(pool, (db) => readChanges(db, userId, query, now())));
  });
}
