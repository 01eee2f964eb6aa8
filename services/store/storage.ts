import { groupBy, RECORD_KINDS, splitBySize } from '@rowlark/core';
import { writeEntry } from '../history/historyTables';
import type { Progress } from '../async/steps';
import { noChanges } from './deviceState';
import { inTransaction, type SqlDatabase } from './sqlDatabase';
import { deleteRows, jsonOfEach, putRows, readTable, type StoredRow, type TableName } from './tables';
import type { DeviceState, PullState, StateChange } from './types';

interface ListItem {
  position: number;
}

/** The fields of a list's item that grow with a save. They are stored in parts, each in a row of its own. */
const LONG_FIELDS = ['patches', 'records', 'bases', 'media'];
const PART_CHARACTERS = 128 * 1024;

/** `onProgress` is told what share of a list is written. */
function* rowsOfItems(items: readonly ListItem[], onProgress?: Progress): Generator<StoredRow> {
  for (const item of items) {
    const fields = Object.entries<unknown>({ ...item });
    const lists = fields.filter(([field]) => LONG_FIELDS.includes(field)) as [string, unknown[]][];
    const head = { ...item, ...Object.fromEntries(lists.map(([field]) => [field, []])) };
    let count = 0;
    yield [`${item.position}:${count++}`, JSON.stringify(head)];
    for (const [field, list] of lists) {
      let written = 0;
      for (const part of splitBySize(jsonOfEach(list), ({ length }) => length, PART_CHARACTERS)) {
        if (written > 0) onProgress?.(written / list.length);
        yield [`${item.position}:${count++}`, `{"position":${item.position},"${field}":[${part.join()}]}`];
        written += part.length;
      }
    }
  }
}

async function readList<T extends ListItem>(database: SqlDatabase, table: TableName): Promise<T[]> {
  const rows = await readTable<ListItem & Record<string, unknown>>(database, table);
  const items = [...groupBy(rows.values(), ({ position }) => position).values()].map((parts) => {
    const item: Record<string, unknown> = { ...parts[0] };
    for (const field of LONG_FIELDS)
      if (field in item) item[field] = parts.flatMap((part) => part[field] ?? []);
    return item as T;
  });
  return items.sort((a, b) => a.position - b.position);
}

async function writeList(
  database: SqlDatabase,
  table: TableName,
  before: readonly ListItem[],
  after = before,
  onProgress?: Progress,
): Promise<void> {
  if (after === before) return;
  const [old, current] = [new Set(before), new Set(after)];
  const gone = before.filter((item) => !current.has(item)).map(({ position }) => position);
  // A key is "position:part", of which the cast leaves the position.
  await deleteRows(database, table, gone, 'CAST(key AS INTEGER)');
  const added = after.filter((item) => !old.has(item));
  await putRows(database, table, rowsOfItems(added, onProgress));
}

function* rowsOfMap(bodies: ReadonlyMap<string, unknown>): Generator<StoredRow> {
  for (const [key, body] of bodies) if (body !== undefined) yield [key, JSON.stringify(body)];
}

async function writeMap(
  database: SqlDatabase,
  table: TableName,
  bodies?: ReadonlyMap<string, unknown>,
): Promise<void> {
  if (!bodies) return;
  const gone = [...bodies.keys()].filter((key) => bodies.get(key) === undefined);
  await deleteRows(database, table, gone);
  await putRows(database, table, rowsOfMap(bodies));
}

/** All that is stored, as the change that fills an empty state with it. */
export async function readStoredState(database: SqlDatabase, onProgress?: Progress): Promise<StateChange> {
  const mirror = noChanges();
  for (const kind of RECORD_KINDS)
    mirror[kind] = await readTable(database, kind, kind === 'objects' ? onProgress : undefined);
  return {
    mirror,
    assets: await readTable(database, 'assets'),
    outbox: await readList(database, 'outbox'),
    notSaved: await readList(database, 'not_saved'),
    conflicts: await readList(database, 'conflicts'),
    inbox: await readList(database, 'inbox'),
    pull: (await readTable<PullState>(database, 'sync')).get('pull'),
    local: await readTable(database, 'local'),
  };
}

export function storeChange(
  database: SqlDatabase,
  before: DeviceState,
  change: StateChange,
  onProgress?: Progress,
): Promise<void> {
  return inTransaction(database, async () => {
    for (const kind of RECORD_KINDS) await writeMap(database, kind, change.mirror?.[kind]);
    await writeMap(database, 'assets', change.assets);
    await writeList(database, 'outbox', before.outbox, change.outbox, onProgress);
    await writeList(database, 'not_saved', before.notSaved, change.notSaved);
    await writeList(database, 'conflicts', before.conflicts, change.conflicts);
    await writeList(database, 'inbox', before.inbox, change.inbox);
    await writeMap(database, 'sync', change.pull && new Map([['pull', change.pull]]));
    await writeMap(database, 'local', change.local);
    for (const entry of change.history ?? []) await writeEntry(database, entry);
  });
}
