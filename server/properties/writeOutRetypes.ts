import { recentlyDeletedCutoff, splitBySize, withConvertedValue, type Property } from '@rowlark/core';
import type { Pool } from 'pg';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { forEachAccount } from '../housekeeping';
import { TABLES } from '../records/tables';

const BATCH_BYTES = 2 * 1024 * 1024;

function isDue(cutoff: string): string {
  return `retyped_at < ${cutoff} AND presence <> 'erased'
    AND converted_version < (SELECT max(version) FROM objects WHERE objects.owner_id = properties.owner_id)`;
}

function convertBatch(pool: Pool, ownerId: string, property: Property, objectIds: string[]): Promise<void> {
  return changeAccount(pool, ownerId, async (transaction) => {
    const { db } = transaction;
    // Asked again under the lock, since the owner may just have changed the type once more.
    const [current] = await TABLES.properties.select(
      db,
      ownerId,
      "id = $2 AND retypes = $3 AND presence <> 'erased'",
      property.id,
      JSON.stringify(property.retypes),
    );
    if (!current) return;
    const objects = await TABLES.objects.select(
      db,
      ownerId,
      "id = ANY($2) AND presence <> 'erased'",
      objectIds,
    );
    await TABLES.objects.store(
      transaction,
      objects.map((object) => withConvertedValue(object, current)),
    );
  });
}

async function convertValuesOf(pool: Pool, ownerId: string, property: Property): Promise<void> {
  const { rows: owners } = await pool.query<{ version: string }>('SELECT version FROM users WHERE id = $1', [
    ownerId,
  ]);
  const { rows } = await pool.query<{ id: string; bytes: number }>(
    `SELECT objects.id, byte_size AS bytes FROM properties JOIN objects USING (owner_id, class_id)
     WHERE owner_id = $1 AND properties.id = $2 AND objects.version > converted_version
       AND written_as -> $2 ->> 'retypeId' IS DISTINCT FROM retypes -> -1 ->> 'id'
       AND property_values ->> $2 IS NOT NULL`,
    [ownerId, property.id],
  );
  for (const batch of splitBySize(rows, ({ bytes }) => bytes, BATCH_BYTES)) {
    const objectIds = batch.map(({ id }) => id);
    await convertBatch(pool, ownerId, property, objectIds);
  }
  await pool.query(
    'UPDATE properties SET converted_version = $4 WHERE owner_id = $1 AND id = $2 AND retypes = $3',
    [ownerId, property.id, JSON.stringify(property.retypes), owners[0]?.version],
  );
}

/**
 * Stores values in their property's new type once the change is too old to be undone, and later those that an
 * offline device still wrote in the old one. Stamps stay, since nothing reads differently.
 */
export async function writeOutRetypes(context: ServerContext, stop?: AbortSignal): Promise<void> {
  const { pool, now } = context;
  const cutoff = recentlyDeletedCutoff(now());
  const { rows: owners } = await pool.query<{ id: string }>(
    `SELECT DISTINCT owner_id AS id FROM properties WHERE ${isDue('$1')}`,
    [cutoff],
  );
  await forEachAccount(context, owners, stop, async (ownerId) => {
    for (const property of await TABLES.properties.select(pool, ownerId, isDue('$2'), cutoff))
      await convertValuesOf(pool, ownerId, property);
  });
}
