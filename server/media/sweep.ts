import { mediaKeyForUrl, recentlyDeletedCutoff } from '@rowlark/core';
import { changeAccount, type AccountTransaction } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { forEachAccount } from '../housekeeping';
import { registerSources } from './downloadQueue';
import { assetFolder, removeAbandonedFolders, removeFolder } from './folders';
import { lookForUpload, type ExpectedUpload } from './missingUploads';
import { assetsChangedSince } from './queries';
import { findReferences } from './references';

/** An upload stays as a failed asset, so that a device whose object has waited all this time sends its copy again. */
async function expireAssets({ db, ownerId, version }: AccountTransaction, cutoff: Date): Promise<string[]> {
  const { rows } = await db.query<{ key: string }>(
    `WITH downloads AS (
       DELETE FROM media_assets WHERE owner_id = $1 AND unused_since < $2 AND source_url IS NOT NULL RETURNING key
     ), uploads AS (
       UPDATE media_assets
       SET version = $3, status = 'failed', failure = 'removed', byte_size = 0, unused_since = NULL
       WHERE owner_id = $1 AND unused_since < $2 AND source_url IS NULL RETURNING key
     ) TABLE downloads UNION ALL TABLE uploads`,
    [ownerId, cutoff, version],
  );
  return rows.map(({ key }) => key);
}

/** Returns the uploads that objects refer to and the database lacks. */
async function sweepAccount(
  { media, now }: ServerContext,
  transaction: AccountTransaction,
  cutoff: Date,
): Promise<ExpectedUpload[]> {
  const { db, ownerId, version } = transaction;
  const { keys, sources, uploads } = await findReferences(transaction);
  // Marks what has lost its last reference, and unmarks what has one again.
  await db.query(
    `UPDATE media_assets SET unused_since = CASE WHEN unused_since IS NULL THEN $3::timestamptz END
     WHERE owner_id = $1 AND (key = ANY($2)) = (unused_since IS NOT NULL)`,
    [ownerId, keys, new Date(now())],
  );
  // Before the commit, so that a removal that is cut short is taken up again.
  for (const key of await expireAssets(transaction, cutoff))
    await removeFolder(assetFolder(media, { ownerId, key }));

  const known = new Set((await assetsChangedSince(db, ownerId, 0)).map(({ key }) => key));
  // The device that changed a property's type asked only for the URLs that it knew of.
  await registerSources(
    transaction,
    sources.filter((source) => !known.has(mediaKeyForUrl(source))),
    media.downloads,
  );

  const awaited = uploads.filter(({ key }) => !known.has(key));
  // Without this row, the account is looked through again in the next round.
  if (awaited.length === 0) {
    await db.query(
      'INSERT INTO media_sweeps VALUES ($1, $2) ON CONFLICT (owner_id) DO UPDATE SET version = $2',
      [ownerId, version],
    );
  }
  return awaited;
}

/** Removes the files to which nothing has referred for as long as Recently deleted keeps things. */
export async function removeUnusedMedia(context: ServerContext, stop?: AbortSignal): Promise<void> {
  const { pool, media, now } = context;
  const cutoff = recentlyDeletedCutoff(now());
  const owners = await pool.query<{ id: string }>(
    `SELECT owner_id AS id FROM media_assets WHERE unused_since < $1
     UNION
     SELECT id FROM users LEFT JOIN media_sweeps AS sweeps ON sweeps.owner_id = users.id
     WHERE users.version IS DISTINCT FROM sweeps.version AND (
       EXISTS (SELECT FROM media_assets WHERE owner_id = users.id)
       OR EXISTS (SELECT FROM properties WHERE owner_id = users.id AND type IN ('picture', 'movie'))
     )`,
    [cutoff],
  );
  await forEachAccount(context, owners.rows, stop, async (id) => {
    const awaited = await changeAccount(pool, id, (transaction) =>
      sweepAccount(context, transaction, cutoff),
    );
    for (const upload of awaited) if (!stop?.aborted) await lookForUpload(context, upload);
  });
  await pool.query('DELETE FROM media_hosts WHERE booked_until < $1', [cutoff]);
  await removeAbandonedFolders(media);
}
