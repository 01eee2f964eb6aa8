import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const HOW_TO_CONNECT = `Start PostgreSQL and let your user create databases. On Debian, once:
  sudo -u postgres createuser --createdb "$(whoami)"
Or name another server:
  DATABASE_URL=postgres://user:password@localhost:5432/postgres`;

/** DATABASE_URL, or else the local server as the current user. */
function serverUrl(): URL {
  if (process.env.DATABASE_URL) return new URL(process.env.DATABASE_URL);
  const url = new URL(`postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`);
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  if (socketFolder) url.searchParams.set('host', socketFolder);
  return url;
}

function urlOf(database: string): string {
  return Object.assign(serverUrl(), { pathname: `/${database}` }).href;
}

async function administer(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: urlOf('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot use PostgreSQL: ${message || code}\n${HOW_TO_CONNECT}`, { cause: error });
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
  });
  return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) => client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`));
}
