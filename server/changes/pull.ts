import type { PullQuery } from '@rowlark/core';
import { z } from 'zod';
import { findAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { inSnapshot, type Queryable } from '../database/pool';
import { parseInput } from '../http/errors';
import { findChangedLists, LISTS, readChecksum, readListPage, type Position } from './queries';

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

function pageJson(lists: readonly string[], rest: object): string {
  const fields = LISTS.map((list, index) => `"${list}":${lists[index] ?? '[]'}`);
  return `{${fields.join()},${JSON.stringify({ checksum: null, next: null, ...rest }).slice(1)}`;
}

async function readPage(
  db: Queryable,
  ownerId: string,
  query: PullQuery,
  serverTime: string,
): Promise<string> {
  const account = await findAccount(db, ownerId);
  const positions = query.after
    ? parseInput(afterSchema, query).after
    : LISTS.map((): Position => [String(query.since), LAST_ID]);
  const hasChanges = await findChangedLists(db, ownerId, query, positions);
  const lists: string[] = [];
  let room = Math.min(query.pageBytes ?? PAGE_BYTES, PAGE_BYTES);
  for (const [index, list] of LISTS.entries()) {
    if (!hasChanges[index]) continue;
    const { json, end } = await readListPage(db, ownerId, list, query, positions[index] as Position, room);
    lists[index] = json;
    room -= json.length;
    positions[index] = end ?? [String(account.version), LAST_ID];
    if (end) {
      const next = positions.map((position) => position.join(':')).join();
      return pageJson(lists, { ...account, serverTime, next });
    }
  }
  return pageJson(lists, { ...account, serverTime, ...(await readChecksum(db, ownerId)) });
}

/** A page of `GET /changes`, as JSON text. */
export async function pullChanges(
  { pool, now }: ServerContext,
  ownerId: string,
  query: PullQuery,
): Promise<string> {
  const serverTime = new Date(now()).toISOString();
  const account = query.since > 0 && !query.after ? await findAccount(pool, ownerId) : undefined;
  if (account?.version === query.since) return pageJson([], { ...account, serverTime });
  return inSnapshot(pool, (db) => readPage(db, ownerId, query, serverTime));
}
