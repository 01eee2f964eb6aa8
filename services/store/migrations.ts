import { inTransaction, type SqlDatabase } from './sqlDatabase';

function withByteSize(object: string): string {
  return `json_set(${object}, '$.byteSize', (
    SELECT coalesce(sum(CASE type WHEN 'text' THEN octet_length(atom) WHEN 'null' THEN 0 ELSE 8 END), 0)
    FROM json_each(${object}, '$.values')))`;
}

/**
 * Splits each item of a version 1 list into rows. It is done in SQL, since an item may be too large to read in one
 * piece. Its whole records need no change, as they are valid patches.
 */
function splitIntoParts(table: string, list: string): string {
  const partsFrom = (path: string, field: string, element: string): string =>
    `INSERT INTO ${table} SELECT item.key || ':${field}' || element.key,
       json_object('position', CAST(item.key AS INTEGER), '${field}', json_array(json(${element})))
     FROM whole AS item, json_each(item.body, '${path}') AS element`;
  const record = `iif(json_type(element.value, '$.values') = 'object', ${withByteSize('element.value')}, element.value)`;
  return `ALTER TABLE ${table} RENAME TO whole;
    CREATE TABLE ${table} (key TEXT PRIMARY KEY, body TEXT NOT NULL);
    INSERT INTO ${table} SELECT key || ':0',
      json_set(json_remove(body, '$.records'), '$.${list}', json('[]'), '$.media', json('[]')) FROM whole;
    ${partsFrom('$.records', list, record)};
    ${partsFrom('$.media', 'media', 'element.value')};
    DROP TABLE whole`;
}

/**
 * Step n takes a store from version n to n + 1. A released step never changes. A step that changes the shape of
 * a record must rewrite it in the outbox and in Not saved too.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE classes (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE properties (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE views (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE feeds (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE objects (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE assets (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE outbox (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE not_saved (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE sync (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE local (key TEXT PRIMARY KEY, body TEXT NOT NULL);`,
  `CREATE TABLE inbox (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE conflicts (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE history (
     end_byte INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, class_id TEXT NOT NULL, saved_at TEXT NOT NULL,
     body TEXT NOT NULL);
   CREATE INDEX history_by_age ON history (saved_at);
   CREATE TABLE history_parts (entry_id TEXT NOT NULL, body TEXT NOT NULL);
   CREATE INDEX history_parts_by_entry ON history_parts (entry_id);
   CREATE TRIGGER drop_history_parts AFTER DELETE ON history
     BEGIN DELETE FROM history_parts WHERE entry_id = old.id; END;
   UPDATE objects SET body = ${withByteSize('body')};
   UPDATE sync SET body = json_set(body, '$.ownVersions', json('[]')) WHERE key = 'pull';
   ${splitIntoParts('outbox', 'patches')};
   ${splitIntoParts('not_saved', 'records')};
   UPDATE outbox SET body = json_set(body, '$.revision', hex(randomblob(6))) WHERE key LIKE '%:0'`,
];

/** A later release wrote this store. Writing to it with this one could damage it. */
export class NewerStoreError extends Error {}

export async function migrateStore(database: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerStoreError(`The store has version ${version}.`);
  // A large save then takes an eighth of the writes. It can only be set while the file is empty.
  if (version === 0) await database.execAsync('PRAGMA page_size = 32768');
  for (const [step, sql] of migrations.entries()) {
    if (step >= version)
      await inTransaction(database, () => database.execAsync(`${sql}; PRAGMA user_version = ${step + 1}`));
  }
}
