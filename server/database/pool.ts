import { Pool, Query, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client within a transaction. */
export type Queryable = Pick<PoolClient, 'query'>;

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
    // Ends the wait for a database that has gone silent.
    query_timeout: 65_000,
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
  });
  // Without both listeners, a dropped connection ends the process.
  const logLostConnection = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Lost a database connection');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

/** Hands on each row while PostgreSQL is still making the next ones. `client` cannot be a pool. */
export function forEachRow<Row extends QueryResultRow>(
  client: Queryable,
  text: string,
  values: unknown[],
  onRow: (row: Row) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const query = new Query<Row>(text, values, (error) => (error ? reject(error) : resolve()));
    client.query(query).on('row', onRow);
  });
}

async function runTransaction<T>(
  pool: Pool,
  begin: string,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export function inTransaction<T>(pool: Pool, work: (client: PoolClient) => Promise<T>): Promise<T> {
  return runTransaction(pool, 'BEGIN', work);
}

/** Several reads that all see the database as it was at one moment. */
export function inSnapshot<T>(pool: Pool, work: (client: PoolClient) => Promise<T>): Promise<T> {
  return runTransaction(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work);
}
