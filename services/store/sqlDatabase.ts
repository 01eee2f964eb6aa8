/** The part of expo-sqlite that the store uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: string[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlDatabases {
  open(name: string): Promise<SqlDatabase>;
  remove(name: string): Promise<void>;
}

export function databaseNameOf(accountId: string): string {
  return `${accountId}.db`;
}

/** The caller keeps other statements out meanwhile, because the web build has no exclusive transactions. */
export async function inTransaction(database: SqlDatabase, work: () => Promise<void>): Promise<void> {
  await database.execAsync('BEGIN');
  try {
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and says so with an error of its own.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
