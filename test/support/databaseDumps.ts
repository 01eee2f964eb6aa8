import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createId } from '@rowlark/core';
import { Client } from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startTestServer, type TestServer } from './testServer';

const SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, collation_name, is_nullable, column_default) AS line
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT regexp_replace(indexdef, 'INDEX \\S+', 'INDEX') FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT conrelid::regclass || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
  UNION SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    AND tgrelid IN (SELECT oid FROM pg_class WHERE relnamespace = 'public'::regnamespace)
  UNION SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
  ORDER BY line`;

export async function schemaOf({ context }: TestServer) {
  return (await context.pool.query(SCHEMA)).rows;
}

/** The real server, on a database that it has just migrated from a frozen dump in test/server/databases. */
export async function startServerOnDump(file: string, now: () => number): Promise<TestServer> {
  const databaseName = `rowlark_test_${createId().toLowerCase()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(path.join(__dirname, '..', 'server', 'databases', file), 'utf8'));
  await client.end();
  const server = await startTestServer({ databaseUrl, now });
  return { ...server, close: () => server.close().then(() => dropDatabase(databaseName)) };
}
