import { RECORD_KINDS, type PullQuery } from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { ASSET_FIELDS } from '../media/queries';
import { TABLES } from '../records/tables';

/** The lists of a page, in the order in which they are filled. */
export const LISTS = ['objects', 'classes', 'properties', 'views', 'feeds', 'media'] as const;

export type List = (typeof LISTS)[number];

/** Rows are read in the order of their version and id. */
export type Position = [version: string, id: string];

export interface ListPage {
  /** A JSON array, left as text because parsing it only to write it again would double a first pull's time. */
  json: string;
  /** The last row, unless the list has ended. */
  end: Position | undefined;
}

const ROWS_PER_PAGE = 10_000;
// What an object's fields other than its values come to in JSON.
const OBJECT_FRAME_BYTES = 250;

interface Source {
  table: string;
  id: string;
  isWanted: string;
  json: string;
  bytes: string;
}

/** The query's numbers have passed its schema, so they can stand in SQL as they are. */
function sourceOf(list: List, { since, patches, own, erasedAfter }: PullQuery): Source {
  const fields = list === 'media' ? ASSET_FIELDS : TABLES[list].fieldsWith();
  const whole = `(SELECT row_to_json(record)::text FROM (SELECT ${fields}) AS record)`;
  const plain = { table: list, id: 'id', isWanted: 'true', json: whole, bytes: `octet_length(${whole})` };
  if (list === 'media') return { ...plain, table: 'media_assets', id: 'key' };
  // Their ids come back, so a device needs their tombstones in order to stamp past them.
  if (list === 'views' || list === 'feeds') return plain;
  const isWanted = `(presence <> 'erased' OR version > ${erasedAfter})`;
  if (list !== 'objects') return { ...plain, isWanted };
  const patch = patches ? `CASE WHEN previous_version <= ${since} THEN last_patch END` : 'NULL';
  return {
    ...plain,
    isWanted: `${isWanted} AND version <> ALL('{${own.join()}}'::bigint[])`,
    json: `coalesce(${patch}, ${whole})`,
    bytes: `coalesce(octet_length(${patch}), byte_size + coalesce(octet_length(origin), 0) + ${OBJECT_FRAME_BYTES})`,
  };
}

function rowsAfter({ table, id, isWanted }: Source, firstParameter: number): string {
  return `${table} WHERE owner_id = $1 AND (version, ${id}) > ($${firstParameter}, $${firstParameter + 1}) AND ${isWanted}`;
}

/** Whether each of the lists has anything after its position. */
export async function findChangedLists(
  db: Queryable,
  ownerId: string,
  query: PullQuery,
  positions: readonly Position[],
): Promise<boolean[]> {
  const tests = LISTS.map(
    (list, index) => `EXISTS (SELECT FROM ${rowsAfter(sourceOf(list, query), 2 + 2 * index)})`,
  );
  const { rows } = await db.query<boolean[]>({
    text: `SELECT ${tests.join()}`,
    values: [ownerId, ...positions.flat()],
    rowMode: 'array',
  });
  return rows[0] ?? [];
}

/** The rows after a position, up to and including the one that fills `room` bytes. */
export async function readListPage(
  db: Queryable,
  ownerId: string,
  list: List,
  query: PullQuery,
  after: Position,
  room: number,
): Promise<ListPage> {
  const source = sourceOf(list, query);
  const { id, json, bytes } = source;
  const {
    rows: [end],
  } = await db.query<Position>({
    text: `SELECT version, id FROM (
        SELECT version, ${id} AS id, row_number() OVER so_far AS rows, sum(${bytes}) OVER so_far AS bytes
        FROM ${rowsAfter(source, 2)} WINDOW so_far AS (ORDER BY version, ${id} ROWS UNBOUNDED PRECEDING)
      ) AS running WHERE rows >= ${ROWS_PER_PAGE} OR bytes >= $4 ORDER BY version, id LIMIT 1`,
    values: [ownerId, ...after, room],
    rowMode: 'array',
  });
  const { rows } = await db.query<{ json: string | null }>(
    `SELECT string_agg(${json}, ',') AS json
     FROM ${rowsAfter(source, 2)} AND ($4::bigint IS NULL OR (version, ${id}) <= ($4, $5))`,
    [ownerId, ...after, end?.[0], end?.[1]],
  );
  return { json: `[${rows[0]?.json ?? ''}]`, end };
}

/** What lets a device check that it holds all that the server does. */
export async function readChecksum(
  db: Queryable,
  ownerId: string,
): Promise<{ checksum: number; forgottenVersion: number } | undefined> {
  const sums = RECORD_KINDS.map(
    (kind) => `(SELECT coalesce(sum(checksum_share), 0) FROM ${kind} WHERE owner_id = $1)`,
  );
  const { rows } = await db.query<{ checksum: number; forgottenVersion: number }>(
    `SELECT (${sums.join(' + ')})::float8 AS checksum, forgotten_version::float8 AS "forgottenVersion"
     FROM users WHERE id = $1`,
    [ownerId],
  );
  return rows[0];
}
