import { pendingAssetFor, splitBySize, type MediaSource } from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { Queryable } from '../database/pool';
import type { AssetId } from './folders';
import type { DownloadPolicy } from './settings';

/**
 * An account has only this many jobs at a time, and each one that ends adds the next at the back of the queue.
 * So accounts take turns, at the workers and at a host, however many URLs one of them has imported.
 */
export const JOBS_PER_ACCOUNT = 3;

const SOURCES_PER_STATEMENT = 1_000;

export function jobKeyOf({ ownerId, key }: AssetId): string {
  return `${ownerId}/${key}`;
}

/** Replaces the asset's job, or follows it if that one is running. */
export async function scheduleDownload(
  db: Queryable,
  { ownerId, key }: AssetId,
  delayMs: number,
): Promise<void> {
  await db.query(
    `SELECT graphile_worker.add_job('downloadMedia', $1, job_key => $2, run_at => now() + $3 * interval '1 ms')`,
    [{ ownerId, key }, jobKeyOf({ ownerId, key }), delayMs],
  );
}

/** Books the host's next free turn, and says how long it is until then. */
async function bookHost(db: Queryable, host: string, { burst, gapMs }: DownloadPolicy): Promise<number> {
  const { rows } = await db.query<{ bookedMs: string }>(
    `INSERT INTO media_hosts AS hosts VALUES ($1, now() + $2 * interval '1 ms')
     ON CONFLICT (host) DO UPDATE SET booked_until = greatest(hosts.booked_until, now()) + $2 * interval '1 ms'
     RETURNING 1000 * extract(epoch FROM booked_until - now()) AS "bookedMs"`,
    [host, gapMs],
  );
  return Math.max(Number(rows[0]?.bookedMs) - burst * gapMs, 0);
}

/** Gives jobs to the account's next pending assets, those with the least busy hosts first. */
export async function dispatchDownloads(
  { db, ownerId }: AccountTransaction,
  policy: DownloadPolicy,
): Promise<void> {
  // Hosts are booked in one order, so that two accounts cannot deadlock.
  const { rows } = await db.query<{ key: string; host: string }>(
    `WITH dispatched AS (
       UPDATE media_assets SET has_job = true WHERE owner_id = $1 AND key = ANY(ARRAY(
         SELECT key FROM media_assets LEFT JOIN media_hosts USING (host)
         WHERE owner_id = $1 AND status = 'pending' AND NOT has_job AND unused_since IS NULL
         ORDER BY greatest(booked_until, now()), position
         LIMIT $2 - (SELECT count(*) FROM media_assets WHERE owner_id = $1 AND has_job)
       )) RETURNING key, host, position
     ) SELECT key, host FROM dispatched ORDER BY host, position`,
    [ownerId, JOBS_PER_ACCOUNT],
  );
  for (const { key, host } of rows)
    await scheduleDownload(db, { ownerId, key }, await bookHost(db, host, policy));
}

async function addAssets(
  { db, ownerId, version }: AccountTransaction,
  sources: MediaSource[],
): Promise<void> {
  const assets = new Map(sources.map(pendingAssetFor).map((asset) => [asset.key, asset]));
  const rows = [...assets.values()].map(({ key, kind, sourceUrl }) => ({
    key,
    kind,
    url: sourceUrl,
    host: URL.parse(sourceUrl ?? '')?.hostname ?? '',
  }));
  await db.query(
    `INSERT INTO media_assets (owner_id, version, key, kind, source_url, host)
     SELECT $1, $2, key, kind, url, left(host, 255)
     FROM jsonb_to_recordset($3) AS source (key text, kind text, url text, host text)
     ON CONFLICT (owner_id, key) DO UPDATE SET version = excluded.version, unused_since = NULL`,
    [ownerId, version, JSON.stringify(rows)],
  );
}

/** Adds a pending asset for each new URL. Known ones take the new version, so that the sender's next pull shows them. */
export async function registerSources(
  transaction: AccountTransaction,
  sources: readonly MediaSource[],
  policy: DownloadPolicy,
): Promise<void> {
  for (const batch of splitBySize(sources, () => 1, SOURCES_PER_STATEMENT))
    await addAssets(transaction, batch);
  await dispatchDownloads(transaction, policy);
}

/** Puts those of the assets whose download failed back in line. */
export async function retryDownloads(
  transaction: AccountTransaction,
  keys: readonly string[],
  policy: DownloadPolicy,
): Promise<void> {
  const { db, ownerId, version } = transaction;
  await db.query(
    `UPDATE media_assets SET version = $2, status = 'pending', failure = NULL, attempts = 0, unused_since = NULL
     WHERE owner_id = $1 AND key = ANY($3) AND status = 'failed' AND source_url IS NOT NULL`,
    [ownerId, version, keys],
  );
  await dispatchDownloads(transaction, policy);
}

/** Leaves a busy host alone for a while, and puts the asset back in line. */
export async function postponeDownload(
  transaction: AccountTransaction,
  key: string,
  delayMs: number,
  policy: DownloadPolicy,
): Promise<void> {
  await transaction.db.query(
    `WITH asset AS (UPDATE media_assets SET has_job = false WHERE owner_id = $1 AND key = $2 RETURNING host)
     INSERT INTO media_hosts AS hosts SELECT host, now() + $3 * interval '1 ms' FROM asset
     ON CONFLICT (host) DO UPDATE SET booked_until = greatest(hosts.booked_until, excluded.booked_until)`,
    [transaction.ownerId, key, delayMs + policy.burst * policy.gapMs],
  );
  await dispatchDownloads(transaction, policy);
}
