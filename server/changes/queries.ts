import { RECORD_KINDS } from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { TABLES } from '../records/tables';

const PAGE_OBJECTS = 10_000;
const PAGE_BYTES = 16 * 1024 * 1024;

interface ObjectPage {
  /** A JSON array, left as text because parsing it only to write it again would double a first pull's time. */
  json: string;
  next: string | null;
}

/** The objects changed after the position `version:id`, in that order. */
export async function pageOfObjects(db: Queryable, ownerId: string, after: string): Promise<ObjectPage> {
  const [version, id] = after.split(':');
  const isAfter = 'owner_id = $1 AND (version, id) > ($2, $3)';
  const {
    rows: [end],
  } = await db.query<{ version: string; id: string }>(
    `SELECT version, id FROM (
       SELECT version, id, row_number() OVER so_far AS objects, sum(byte_size) OVER so_far AS bytes
       FROM objects WHERE ${isAfter} WINDOW so_far AS (ORDER BY version, id ROWS UNBOUNDED PRECEDING)
     ) AS running WHERE objects >= ${PAGE_OBJECTS} OR bytes >= ${PAGE_BYTES} ORDER BY version, id LIMIT 1`,
    [ownerId, version, id],
  );
  const { rows } = await db.query<{ json: string | null }>(
    `SELECT json_agg(object)::text AS json FROM (
       SELECT ${TABLES.objects.fields} FROM objects
       WHERE ${isAfter} AND ($4::bigint IS NULL OR (version, id) <= ($4, $5))
     ) AS object`,
    [ownerId, version, id, end?.version, end?.id],
  );
  return { json: rows[0]?.json ?? '[]', next: end ? `${end.version}:${end.id}` : null };
}

export async function accountChecksum(db: Queryable, ownerId: string): Promise<number> {
  const sums = RECORD_KINDS.map(
    (kind) => `(SELECT coalesce(sum(checksum_share), 0) FROM ${kind} WHERE owner_id = $1)`,
  );
  const { rows } = await db.query<{ checksum: string }>(`SELECT ${sums.join(' + ')} AS checksum`, [ownerId]);
  return Number(rows[0]?.checksum);
}
