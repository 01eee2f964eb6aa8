import { RECORD_KINDS, type PullQuery } from '@rowlark/core';
import { forEachRow, type Queryable } from '../database/pool';
import { ASSET_FIELDS } from '../media/queries';
import { TABLES } from '../records/tables';

/** The lists of a page, in the order in which they are filled. */
export const LISTS = ['objects', 'classes', 'properties', 'views', 'feeds', 'media'] as const;

export type List = (typeof LISTS)[number];

/** Rows are read in the order of their version and id. */
export type Position = [version: string, id: string];

/** The part of one of an account's lists that a pull has yet to send. */
interface ListRest {
  ownerId: string;
  list: List;
  query: PullQuery;
  after: Position;
}

const ROWS_PER_PAGE = 10_000;
// What an object's fields other than its values come to in JSON.
const OBJECT_FRAME_BYTES = 250;

/** The pieces of SQL in which the lists differ. */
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
  // A new view or feed reuses the id of an erased one, so a device needs the tombstone to give it a later stamp.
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

/** The row that fills `room` bytes. Undefined if the list ends first. */
export async function findPageEnd(
  db: Queryable,
  { ownerId, list, query, after }: ListRest,
  room: number,
): Promise<Position | undefined> {
  const source = sourceOf(list, query);
  const { id, bytes } = source;
  const { rows } = await db.query<Position>({
    text: `SELECT version, id FROM (
        SELECT version, ${id} AS id, row_number() OVER so_far AS rows, sum(${bytes}) OVER so_far AS bytes
        FROM ${rowsAfter(source, 2)} WINDOW so_far AS (ORDER BY version, ${id} ROWS UNBOUNDED PRECEDING)
      ) AS running WHERE rows >= ${ROWS_PER_PAGE} OR bytes >= $4 ORDER BY version, id LIMIT 1`,
    values: [ownerId, ...after, room],
    rowMode: 'array',
  });
  return rows[0];
}

/** Hands on each row up to and including `end`, as JSON text. Parsing it only to write it again would double a pull's time. */
export function readRecordTexts(
  db: Queryable,
  { ownerId, list, query, after }: ListRest,
  end: Position | undefined,
  onRecord: (json: string) => void,
): Promise<void> {
  const source = sourceOf(list, query);
  return forEachRow<{ json: string }>(
    db,
    `SELECT ${source.json} AS json
     FROM ${rowsAfter(source, 2)} AND ($4::bigint IS NULL OR (version, ${source.id}) <= ($4, $5))`,
    [ownerId, ...after, end?.[0], end?.[1]],
    ({ json }) => onRecord(json),
  );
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
