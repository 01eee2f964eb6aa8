import { RECORD_KINDS } from '@rowlark/core';
import type { Pool } from 'pg';
import { inTransaction } from '../../server/database/pool';

/** Copies an account's rows, and returns a function that puts the database back to that copy. */
export async function backUpAccount(pool: Pool, ownerId: string) {
  const {
    rows: [{ version }],
  } = await pool.query('SELECT version FROM users WHERE id = $1', [ownerId]);
  const copies = new Map<string, string>();
  for (const table of [...RECORD_KINDS, 'media_assets']) {
    const { rows } = await pool.query(
      `SELECT json_agg(t)::text AS json FROM ${table} t WHERE owner_id = $1`,
      [ownerId],
    );
    copies.set(table, rows[0].json ?? '[]');
  }
  return () =>
    inTransaction(pool, async (db) => {
      await db.query('UPDATE users SET version = $2 WHERE id = $1', [ownerId, version]);
      for (const table of ['classes', 'media_assets'])
        await db.query(`DELETE FROM ${table} WHERE owner_id = $1`, [ownerId]);
      for (const [table, json] of copies) {
        await db.query(
          `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
          [json],
        );
      }
    });
}
