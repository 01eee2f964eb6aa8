import { splitBySize, type RecordKind } from '@rowlark/core';
import type { Progress } from '../async/steps';
import type { SqlDatabase } from './sqlDatabase';

/** Each holds JSON bodies by key. */
export type TableName =
  RecordKind | 'assets' | 'outbox' | 'not_saved' | 'conflicts' | 'inbox' | 'sync' | 'local';

export type StoredRow = [key: string, json: string];

// About six times as fast as a statement for each row.
const ROWS_PER_STATEMENT = 500;
// On Android every text crosses as a Java string, and no call may take long to prepare or to parse.
export const BYTES_PER_STATEMENT = 512 * 1024;

export function* jsonOfEach(values: readonly unknown[]): Generator<string> {
  for (const value of values) yield JSON.stringify(value);
}

/** A page arrives as one text, because each value that crosses from SQLite costs more than parsing it. */
export async function readTable<T>(
  database: SqlDatabase,
  table: TableName,
  onProgress?: Progress,
): Promise<Map<string, T>> {
  const rows = new Map<string, T>();
  for (let after = 0; ;) {
    const [page] = await database.getAllAsync<{
      last: number | null;
      end: number | null;
      pairs: string | null;
    }>(
      `WITH next AS (
         SELECT rowid AS place, octet_length(body) AS bytes FROM ${table}
         WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT}
       ), running AS (SELECT place, sum(bytes) OVER (ORDER BY place) - bytes AS bytes_before FROM next)
       SELECT max(rowid) AS last, (SELECT max(rowid) FROM ${table}) AS "end",
         group_concat('[' || json_quote(key) || ',' || body || ']') AS pairs
       FROM ${table} WHERE rowid > ${after}
         AND rowid <= (SELECT max(place) FROM running WHERE bytes_before < ${BYTES_PER_STATEMENT})`,
      [],
    );
    for (const [key, body] of JSON.parse(`[${page?.pairs ?? ''}]`) as [string, T][]) rows.set(key, body);
    if (!page?.last || page.last === page.end) return rows;
    after = page.last;
    onProgress?.(after / (page.end ?? after));
  }
}

/** `keyExpression` turns a row's key into what `keys` lists. */
export async function deleteRows(
  database: SqlDatabase,
  table: TableName,
  keys: readonly (string | number)[],
  keyExpression = 'key',
): Promise<void> {
  for (const some of splitBySize(keys, (key) => String(key).length, BYTES_PER_STATEMENT)) {
    await database.runAsync(
      `DELETE FROM ${table} WHERE ${keyExpression} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(some)],
    );
  }
}

/** The rows are asked for one statement at a time, so they can be made as they go. */
export async function putRows(
  database: SqlDatabase,
  table: TableName,
  rows: Iterable<StoredRow>,
): Promise<void> {
  const sizeOf = ([, json]: StoredRow): number =>
    Math.max(json.length, BYTES_PER_STATEMENT / ROWS_PER_STATEMENT);
  for (const some of splitBySize(rows, sizeOf, BYTES_PER_STATEMENT)) {
    await database.runAsync(
      `INSERT INTO ${table} (key, body) VALUES ${some.map(() => '(?, ?)').join()}
       ON CONFLICT (key) DO UPDATE SET body = excluded.body`,
      some.flat(),
    );
  }
}
