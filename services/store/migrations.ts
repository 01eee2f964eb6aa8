import { inTransaction, type SqlDatabase } from './sqlDatabase';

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
