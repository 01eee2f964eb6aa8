import type { Backend } from './backend/backend';
import type { Clock } from './store/serverClock';
import type { SqlDatabases } from './store/sqlDatabase';

/** Small pieces of text by key. Null removes one. */
export interface TextStore {
  get(key: string): string | null;
  set(key: string, value: string | null): void;
}

/** What an entry point hands to the app. */
export interface AppServices {
  backend: Backend;
  clock: Clock;
  databases: SqlDatabases;
  preferences: TextStore;
  secrets: TextStore;
}
