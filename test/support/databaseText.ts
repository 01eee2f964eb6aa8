import type { TestServer } from './testServer';

/** Every row of every table as JSON, one a line, the job queue's included. */
export async function databaseText({ context: { pool } }: TestServer) {
  const tables = await pool.query(
    "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );
  const selects = tables.rows.map(
    ({ name }) => `SELECT to_json(stored)::text AS line FROM ${name} AS stored`,
  );
  const { rows } = await pool.query(`${selects.join(' UNION ALL ')} ORDER BY line`);
  return rows.map(({ line }) => line).join('\n');
}
