import { pipeline } from 'node:stream/promises';
import { checksumShare, type StoredObject, type Write } from '@rowlark/core';
import { from as copyFrom } from 'pg-copy-streams';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { Queryable } from '../database/pool';
import { defineTable } from '../records/table';

// An object keeps its last patch, for pulls to send. PostgreSQL would store a longer one out of line, and it would
// save little.
const LONGEST_KEPT_PATCH = 1_500;

export const objectTable = defineTable('objects', {
  columns: {
    classId: ['class_id', 'text'],
    feedId: ['feed_id', 'text'],
    origin: ['origin', 'text'],
    byteSize: ['value_bytes', 'integer'],
    writtenAs: ['written_as', 'jsonb'],
    values: ['property_values', 'jsonb'],
  },
  derived: { byte_size: 'pg_column_size("values")', previous_version: 'NULL', last_patch: 'NULL' },
});

/** The stored size of those of the objects that exist. */
export async function findObjectSizes(
  db: Queryable,
  ownerId: string,
  ids: string[],
): Promise<Map<string, number>> {
  const { rows } = await db.query<[string, number]>({
    text: 'SELECT id, byte_size FROM objects WHERE owner_id = $1 AND id = ANY($2)',
    values: [ownerId, ids],
    rowMode: 'array',
  });
  return new Map(rows);
}

/** The objects with only their values for the given properties. With none given, no value is read. */
export async function selectPartialObjects(
  db: Queryable,
  ownerId: string,
  ids: string[],
  propertyIds: string[],
): Promise<StoredObject[]> {
  const someValues = `CASE WHEN cardinality($3::text[]) = 0 THEN '{}' ELSE
    (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(property_values) WHERE key = ANY($3)) END`;
  const { rows } = await db.query<StoredObject>(
    `SELECT ${objectTable.fieldsWith({ values: someValues })} FROM objects WHERE owner_id = $1 AND id = ANY($2)`,
    [ownerId, ids, propertyIds],
  );
  return rows;
}

/** In COPY's text format. JSON holds no tabs or line ends, so only its backslashes have a meaning there. */
function jsonCell(value: object): string {
  return JSON.stringify(value).replaceAll('\\', '\\\\');
}

function textCell(text: string | null = null): string {
  return text?.replace(/[\\\t\n\r]/g, (special) => JSON.stringify(special).slice(1, -1)) ?? '\\N';
}

/** Adds objects that are known to be new. PostgreSQL stores each group while the next is being made. */
export function copyObjects(
  { db, ownerId, version }: AccountTransaction,
  groups: Iterable<StoredObject[]>,
): Promise<void> {
  function lineOf(object: StoredObject): string {
    const { id, presence, createdAt, updatedAt, changeId, classId, byteSize } = object;
    const values = jsonCell(object.values);
    const base = [ownerId, version, id, presence, createdAt, updatedAt, changeId, checksumShare(object)];
    const own = [classId, textCell(object.feedId), textCell(object.origin), jsonCell(object.writtenAs)];
    return `${[...base, ...own, values, Buffer.byteLength(values), byteSize].join('\t')}\n`;
  }
  function* lines(): Generator<string> {
    for (const group of groups) yield group.map(lineOf).join('');
  }
  const copy =
    copyFrom(`COPY objects (owner_id, version, id, presence, created_at, updated_at, change_id, checksum_share,
    class_id, feed_id, origin, written_as, property_values, byte_size, value_bytes) FROM STDIN`);
  return pipeline(lines(), db.query(copy));
}

/** Changes stored objects in place. A patch without values leaves them where they lie. */
export async function patchObjects(
  { db, ownerId, version }: AccountTransaction,
  writes: readonly Write<'objects'>[],
): Promise<void> {
  if (writes.length === 0) return;
  const rows = writes.map(({ after, patch }) => {
    const text = JSON.stringify(patch);
    const share = checksumShare(after);
    return { ...after, values: patch?.values, share, patch: text.length > LONGEST_KEPT_PATCH ? null : text };
  });
  await db.query(
    `UPDATE objects SET
       (presence, updated_at, change_id, checksum_share, feed_id, origin, value_bytes, written_as) =
         (new.presence, "updatedAt", "changeId", share, "feedId", new.origin, "byteSize", "writtenAs"),
       property_values = CASE WHEN "values" IS NULL THEN property_values ELSE property_values || "values" END,
       byte_size = CASE WHEN "values" IS NULL THEN byte_size ELSE pg_column_size(property_values || "values") END,
       -- After a second patch in one transaction, no device holds what that was based on.
       last_patch = CASE WHEN version < $2 THEN patch END,
       previous_version = CASE WHEN version < $2 THEN version ELSE previous_version END,
       version = $2
     FROM jsonb_to_recordset($3) AS new (id text COLLATE "C", presence presence, "updatedAt" timestamptz,
       "changeId" text, share integer, "feedId" text, origin text, "byteSize" integer, "writtenAs" jsonb,
       "values" jsonb, patch text)
     WHERE owner_id = $1 AND objects.id = new.id`,
    [ownerId, version, JSON.stringify(rows)],
  );
}
