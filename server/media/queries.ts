import { pendingAssetFor, type MediaAsset, type MediaSource } from '@rowlark/core';
import type { Queryable } from '../database/pool';
import type { AccountTransaction } from '../records/table';

/** Adds a pending asset for each new URL. Known ones take the new version, so that the sender's next pull shows them. */
export async function registerSources(
  { db, ownerId, version }: AccountTransaction,
  sources: readonly MediaSource[],
): Promise<void> {
  await db.query(
    `INSERT INTO media_assets (owner_id, version, key, kind, source_url)
     SELECT DISTINCT $1::uuid, $2::bigint, key, kind, "sourceUrl"
     FROM jsonb_to_recordset($3) AS source (key text, kind text, "sourceUrl" text)
     ON CONFLICT (owner_id, key) DO UPDATE SET version = excluded.version`,
    [ownerId, version, JSON.stringify(sources.map(pendingAssetFor))],
  );
}

export async function assetsChangedSince(
  db: Queryable,
  ownerId: string,
  since: number,
): Promise<MediaAsset[]> {
  const { rows } = await db.query<MediaAsset>(
    `SELECT key, kind, source_url AS "sourceUrl", byte_size AS "byteSize", status, failure
     FROM media_assets WHERE owner_id = $1 AND version > $2`,
    [ownerId, since],
  );
  return rows;
}
