import type { PullQuery } from '@rowlark/core';
import type { Response } from 'express';
import { z } from 'zod';
import { findAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { inSnapshot, type Queryable } from '../database/pool';
import { parseInput } from '../http/errors';
import { PageWriter } from './pageWriter';
import {
  findChangedLists,
  findPageEnd,
  LISTS,
  readChecksum,
  readRecordTexts,
  type Position,
} from './queries';

const PAGE_BYTES = 8 * 1024 * 1024;

// Sorts after every id.
const LAST_ID = '~';

/** A position in each list, so that what changes in any of them between two pages still comes. */
const afterSchema = z.object({
  after: z
    .string()
    .transform((after) => after.split(',').map((position) => position.split(':')))
    .pipe(
      z
        .array(z.tuple([z.string().regex(/^\d{1,16}$/), z.string().regex(/^[\w~-]{1,64}$/)]))
        .length(LISTS.length),
    ),
});

const NO_LISTS = Object.fromEntries(LISTS.map((list) => [list, []]));

/** Writes the lists until the page is full, and resolves with the page's other fields. */
async function writeLists(
  db: Queryable,
  ownerId: string,
  query: PullQuery,
  page: PageWriter,
): Promise<object> {
  const account = await findAccount(db, ownerId);
  const positions = query.after
    ? parseInput(afterSchema, query).after
    : LISTS.map((): Position => [String(query.since), LAST_ID]);
  const hasChanges = await findChangedLists(db, ownerId, query, positions);
  let room = Math.min(query.pageBytes ?? PAGE_BYTES, PAGE_BYTES);
  let isFull = false;
  for (const [index, list] of LISTS.entries()) {
    page.beginList(list);
    if (hasChanges[index] && !isFull) {
      const rest = { ownerId, list, query, after: positions[index] as Position };
      const end = await findPageEnd(db, rest, room);
      await readRecordTexts(db, rest, end, (json) => {
        page.addRecord(json);
        room -= json.length;
      });
      positions[index] = end ?? [String(account.version), LAST_ID];
      isFull = end !== undefined;
    }
    page.endList();
  }
  return isFull
    ? { ...account, checksum: null, next: positions.map((position) => position.join(':')).join() }
    : { ...account, ...(await readChecksum(db, ownerId)), next: null };
}

/** Answers with a page of `GET /changes`. */
export async function sendChanges(
  { pool, now }: ServerContext,
  response: Response,
  query: PullQuery,
): Promise<void> {
  const ownerId = response.locals.userId;
  const serverTime = new Date(now()).toISOString();
  const account = query.since > 0 && !query.after ? await findAccount(pool, ownerId) : undefined;
  if (account?.version === query.since) {
    response.json({ ...NO_LISTS, ...account, checksum: null, next: null, serverTime });
    return;
  }
  const page = new PageWriter(response.type('json'));
  const fields = await inSnapshot(pool, (db) => writeLists(db, ownerId, query, page));
  page.end({ ...fields, serverTime });
}
