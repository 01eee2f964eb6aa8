import { RECORD_KINDS, type RecordKind } from '@rowlark/core';
import { inTransaction, type SqlDatabase } from './sqlDatabase';
import type { DeviceState, MirrorChanges, PullState, StateChange } from './types';

type Table = RecordKind | 'assets' | 'outbox' | 'not_saved' | 'sync' | 'local';

// About six times as fast as a statement for each row.
const ROWS_PER_STATEMENT = 500;

/** A page arrives as one text, because each value that crosses from SQLite costs more than parsing it. */
async function readTable<T>(database: SqlDatabase, table: Table): Promise<Map<string, T>> {
  const rows = new Map<string, T>();
  for (let after = 0; ;) {
    const [page] = await database.getAllAsync<{ last: number; pairs: string | null }>(
      `SELECT max(place) AS last, group_concat('[' || json_quote(key) || ',' || body || ']') AS pairs
       FROM (SELECT rowid AS place, * FROM ${table} WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT})`,
      [],
    );
    const pairs = JSON.parse(`[${page?.pairs ?? ''}]`) as [string, T][];
    for (const [key, body] of pairs) rows.set(key, body);
    if (!page || pairs.length < ROWS_PER_STATEMENT) return rows;
    after = page.last;
  }
}

async function readList<T extends { position: number }>(database: SqlDatabase, table: Table): Promise<T[]> {
  return [...(await readTable<T>(database, table)).values()].sort((a, b) => a.position - b.position);
}

async function writeTable(
  database: SqlDatabase,
  table: Table,
  rows?: ReadonlyMap<string, unknown>,
): Promise<void> {
  const removed: string[] = [];
  const written: string[] = [];
  rows?.forEach((body, key) => (body === undefined ? removed : written).push(key));
  if (removed.length > 0) {
    await database.runAsync(`DELETE FROM ${table} WHERE key IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(removed),
    ]);
  }
  for (let start = 0; start < written.length; start += ROWS_PER_STATEMENT) {
    const keys = written.slice(start, start + ROWS_PER_STATEMENT);
    const placeholders = keys.map(() => '(?, ?)').join();
    await database.runAsync(
      `INSERT INTO ${table} (key, body) VALUES ${placeholders} ON CONFLICT (key) DO UPDATE SET body = excluded.body`,
      keys.flatMap((key) => [key, JSON.stringify(rows?.get(key))]),
    );
  }
}

function listChanges<T extends { position: number }>(
  before: readonly T[],
  after = before,
): Map<string, T | undefined> {
  const changes = new Map<string, T | undefined>();
  const [old, current] = [new Set(before), new Set(after)];
  for (const item of before) if (!current.has(item)) changes.set(String(item.position), undefined);
  for (const item of after) if (!old.has(item)) changes.set(String(item.position), item);
  return changes;
}

/** All that is stored, as the change that fills an empty state with it. */
export async function readStoredState(database: SqlDatabase): Promise<StateChange> {
  const mirror = {} as MirrorChanges;
  for (const kind of RECORD_KINDS) mirror[kind] = await readTable(database, kind);
  return {
    mirror,
    assets: await readTable(database, 'assets'),
    outbox: await readList(database, 'outbox'),
    notSaved: await readList(database, 'not_saved'),
    pull: (await readTable<PullState>(database, 'sync')).get('pull'),
    local: await readTable(database, 'local'),
  };
}

export function storeChange(database: SqlDatabase, before: DeviceState, change: StateChange): Promise<void> {
  return inTransaction(database, async () => {
    for (const kind of RECORD_KINDS) await writeTable(database, kind, change.mirror?.[kind]);
    await writeTable(database, 'assets', change.assets);
    await writeTable(database, 'outbox', listChanges(before.outbox, change.outbox));
    await writeTable(database, 'not_saved', listChanges(before.notSaved, change.notSaved));
    await writeTable(database, 'sync', change.pull && new Map([['pull', change.pull]]));
    await writeTable(database, 'local', change.local);
  });
}
