import { DAY_MS, isHttpUrl, LIMITS, mediaKeyForUrl, mediaKindSchema } from '@rowlark/core';
import type { ServerContext } from '../context';
import type { AccountTransaction } from '../records/table';
import { dispatchDownloads } from './downloadQueue';
import { assetFolder, removeAbandonedFolders, removeFolder } from './folders';
import { changeAssets } from './queries';

/**
 * Deleted objects and properties count, since they can come back. So does a property that is or once was a
 * picture or movie: the URLs that it held as text are keys when read, and a change of type can be undone.
 */
async function referencedKeys({ db, ownerId }: AccountTransaction): Promise<string[]> {
  const { rows } = await db.query<{ value: string }>(
    `SELECT DISTINCT property_values ->> properties.id AS value
     FROM properties JOIN objects USING (owner_id, class_id)
     WHERE owner_id = $1 AND property_values ->> properties.id IS NOT NULL AND (
       type = ANY($2)
       OR jsonb_path_query_array(retypes, '$[*].from') ?| $2
       OR written_as -> properties.id ->> 'type' = ANY($2)
     )`,
    [ownerId, mediaKindSchema.options],
  );
  return rows.flatMap(({ value }) =>
    isHttpUrl(value)
      ? mediaKindSchema.options.map((kind) => mediaKeyForUrl({ kind, sourceUrl: value }))
      : value,
  );
}

async function sweepAccount(
  { media, now }: ServerContext,
  transaction: AccountTransaction,
  cutoff: Date,
): Promise<void> {
  const { db, ownerId, version } = transaction;
  await db.query(
    `UPDATE media_assets SET unused_since = CASE WHEN unused_since IS NULL THEN $3::timestamptz END
     WHERE owner_id = $1 AND (key = ANY($2)) = (unused_since IS NOT NULL)`,
    [ownerId, await referencedKeys(transaction), new Date(now())],
  );
  const expired = await db.query<{ key: string }>(
    'DELETE FROM media_assets WHERE owner_id = $1 AND unused_since < $2 RETURNING key',
    [ownerId, cutoff],
  );
  await db.query(
    'INSERT INTO media_sweeps VALUES ($1, $2) ON CONFLICT (owner_id) DO UPDATE SET version = $2',
    [ownerId, version],
  );
  // Before the commit, so that a removal that is cut short is taken up again.
  for (const { key } of expired.rows) await removeFolder(assetFolder(media, { ownerId, key }));
  await dispatchDownloads(transaction, media.downloads);
}

/** Removes the files to which nothing has referred for as long as Recently deleted keeps things. */
export async function removeUnusedMedia(context: ServerContext): Promise<void> {
  const { pool, media, now } = context;
  const cutoff = new Date(now() - LIMITS.recentlyDeletedDays * DAY_MS);
  const owners = await pool.query<{ id: string }>(
    `SELECT id FROM users LEFT JOIN media_sweeps AS sweeps ON sweeps.owner_id = id
     WHERE EXISTS (SELECT FROM media_assets WHERE owner_id = id AND unused_since < $1)
       OR (users.version IS DISTINCT FROM sweeps.version AND EXISTS (SELECT FROM media_assets WHERE owner_id = id))`,
    [cutoff],
  );
  for (const { id } of owners.rows)
    await changeAssets(pool, id, (transaction) => sweepAccount(context, transaction, cutoff));
  await pool.query('DELETE FROM media_hosts WHERE booked_until < $1', [cutoff]);
  await removeAbandonedFolders(media);
}
