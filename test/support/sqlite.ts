import { Database } from 'node-sqlite3-wasm';
import type { SqlDatabase, SqlDatabases } from '../../services/store/sqlDatabase';

/** Real SQLite in Node. A database outlives being closed, as a file would, and loses only an open transaction. */
export function createTestDatabases(): SqlDatabases & { names(): string[] } {
  const files = new Map<string, Database>();
  return {
    names: () => [...files.keys()],
    async open(name): Promise<SqlDatabase> {
      const file = files.get(name) ?? new Database();
      files.set(name, file);
      if (file.inTransaction) file.exec('ROLLBACK');
      let isOpen = true;
      const connection = () => {
        if (!isOpen) throw new Error('The database is closed.');
        return file;
      };
      return {
        execAsync: async (sql) => connection().exec(sql),
        runAsync: async (sql, parameters) => connection().run(sql, parameters),
        getAllAsync: async <Row>(sql: string, parameters: string[]) =>
          connection().all(sql, parameters) as Row[],
        closeAsync: async () => void (isOpen = false),
      };
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}
