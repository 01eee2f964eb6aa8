import type { Backend } from '../backend/backend';
import type { Billing } from '../billing/billing';
import type { Clock } from '../store/serverClock';
import type { SqlDatabases } from '../store/sqlDatabase';

/** Small pieces of text by key. Null removes one. */
export interface TextStore {
  get(key: string): string | null;
  set(key: string, value: string | null): void;
}

/** What an entry point hands to the app. */
export interface AppServices {
  backend: Backend;
  /** Without it, as on the web, plans cannot be bought. */
  billing?: Billing;
  clock: Clock;
  databases: SqlDatabases;
  preferences: TextStore;
  secrets: TextStore;
}
