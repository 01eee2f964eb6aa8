import { checksumShare, type RecordKind, type RecordOf } from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { Queryable } from '../database/pool';

type Column = readonly [name: string, type: string];

const BASE_COLUMNS = {
  id: ['id', 'text'],
  presence: ['presence', 'presence'],
  createdAt: ['created_at', 'timestamptz'],
  updatedAt: ['updated_at', 'timestamptz'],
  changeId: ['change_id', 'text'],
} as const;

interface TableDefinition<K extends RecordKind> {
  /** The column of each field that is particular to the kind. */
  columns: Record<Exclude<keyof RecordOf<K>, keyof typeof BASE_COLUMNS>, Column>;
  /** Further columns, each filled by an SQL expression over the record's fields. */
  derived?: Record<string, string>;
  /** Removes what records of this kind leave behind when they are erased. */
  afterErase?(transaction: AccountTransaction, erased: RecordOf<K>[]): Promise<unknown>;
}

export interface RecordTable<K extends RecordKind> {
  kind: K;
  /** The select list that gives a row the shape of its record. `expressions` stand in for some fields' columns. */
  fieldsWith(expressions?: Record<string, string>): string;
  /** The account's records that meet `condition`, whose own parameters start at $2. */
  select(db: Queryable, ownerId: string, condition: string, ...values: unknown[]): Promise<RecordOf<K>[]>;
  /** In one statement, for which PostgreSQL needs over ten times the records' size in memory. */
  store(transaction: AccountTransaction, records: RecordOf<K>[]): Promise<void>;
}

/** The table that has the kind's name. Every statement that it runs is scoped to one account. */
export function defineTable<K extends RecordKind>(kind: K, definition: TableDefinition<K>): RecordTable<K> {
  const columns = Object.entries<Column>({ ...BASE_COLUMNS, ...definition.columns });
  const fieldsWith = (expressions: Record<string, string> = {}): string =>
    columns
      .map(([field, [name, type]]) => {
        const column = type === 'timestamptz' ? `iso_instant(${name})` : name;
        return `${expressions[field] ?? column} AS "${field}"`;
      })
      .join(', ');
  const fields = fieldsWith();
  const written = Object.entries({
    version: '$2',
    checksum_share: 'share',
    ...Object.fromEntries(columns.map(([field, [name]]) => [name, `"${field}"`])),
    ...definition.derived,
  });
  const upsert = `
    INSERT INTO ${kind} (owner_id, ${written.map(([name]) => name).join(', ')})
    SELECT $1, ${written.map(([, expression]) => expression).join(', ')}
    FROM ROWS FROM (
      jsonb_to_recordset($3) AS (${columns.map(([field, [, type]]) => `"${field}" ${type}`).join(', ')}),
      unnest($4::integer[])
    ) AS record (${columns.map(([field]) => `"${field}"`).join(', ')}, share)
    ON CONFLICT (owner_id, id) DO UPDATE SET ${written.map(([name]) => `${name} = excluded.${name}`).join(', ')}`;

  return {
    kind,
    fieldsWith,
    async select(db, ownerId, condition, ...values) {
      const sql = `SELECT ${fields} FROM ${kind} WHERE owner_id = $1 AND (${condition})`;
      return (await db.query<RecordOf<K>>(sql, [ownerId, ...values])).rows;
    },
    async store(transaction, records) {
      if (records.length === 0) return;
      const { db, ownerId, version } = transaction;
      await db.query(upsert, [ownerId, version, JSON.stringify(records), records.map(checksumShare)]);
      const erased = records.filter(({ presence }) => presence === 'erased');
      if (erased.length > 0) await definition.afterErase?.(transaction, erased);
    },
  };
}
