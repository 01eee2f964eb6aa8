import type { MediaAsset, MediaFailure, MediaKind } from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { Queryable } from '../database/pool';
import type { AssetId } from './folders';

export const ASSET_FIELDS = 'key, kind, source_url AS "sourceUrl", byte_size AS "byteSize", status, failure';

type Outcome = { byteSize: number; contentType: string } | { failure: MediaFailure };

export async function findAsset(db: Queryable, { ownerId, key }: AssetId): Promise<MediaAsset | undefined> {
  const sql = `SELECT ${ASSET_FIELDS} FROM media_assets WHERE owner_id = $1 AND key = $2`;
  return (await db.query<MediaAsset>(sql, [ownerId, key])).rows[0];
}

/** Undefined unless the asset is stored. */
export async function findContentType(db: Queryable, { ownerId, key }: AssetId): Promise<string | undefined> {
  const { rows } = await db.query<{ content_type: string }>(
    "SELECT content_type FROM media_assets WHERE owner_id = $1 AND key = $2 AND status = 'stored'",
    [ownerId, key],
  );
  return rows[0]?.content_type;
}

export async function countStoredBytes(db: Queryable, ownerId: string): Promise<number> {
  const { rows } = await db.query<{ bytes: string | null }>(
    'SELECT sum(byte_size) AS bytes FROM media_assets WHERE owner_id = $1',
    [ownerId],
  );
  return Number(rows[0]?.bytes);
}

/** Sets an asset to stored or failed. One that is stored never changes again. */
export async function recordOutcome(
  { db, ownerId, version }: AccountTransaction,
  { key, kind }: { key: string; kind: MediaKind },
  outcome: Outcome,
): Promise<void> {
  const columns =
    'failure' in outcome
      ? ['failed', outcome.failure, 0, null]
      : ['stored', null, outcome.byteSize, outcome.contentType];
  await db.query(
    `INSERT INTO media_assets (owner_id, key, version, kind, status, failure, byte_size, content_type)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (owner_id, key) DO UPDATE
     SET (version, kind, status, failure, byte_size, content_type) = ($3, $4, $5, $6, $7, $8),
       has_job = false, unused_since = NULL
     WHERE media_assets.status <> 'stored'`,
    [ownerId, key, version, kind, ...columns],
  );
}
