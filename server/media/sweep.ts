import { mediaKeyForUrl, recentlyDeletedCutoff } from '@rowlark/core';
import { changeAccount, type AccountTransaction } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { forEachAccount } from '../housekeeping';
import { dispatchDownloads, registerSources } from './downloadQueue';
import { assetFolder, removeAbandonedFolders, removeFolder } from './folders';
import { lookForUpload, type ExpectedUpload } from './missingUploads';
import { findReferences } from './references';

// How many files one round removes, and how many missing uploads it looks for. The rest waits for the next round.
const FILES_PER_ROUND = 10_000;

/**
 * Forgets the assets that were unused for too long, and gives their keys. An upload stays as a failed asset, so that
 * a device whose object was offline all this time sends its copy again.
 */
async function expireAssets({ db, ownerId, version }: AccountTransaction, cutoff: Date): Promise<string[]> {
  const { rows } = await db.query<{ key: string }>(
    `WITH expired AS (
       SELECT key FROM media_assets WHERE owner_id = $1 AND unused_since < $2 LIMIT ${FILES_PER_ROUND}
     ), downloads AS (
       DELETE FROM media_assets WHERE owner_id = $1 AND key = ANY(ARRAY(TABLE expired)) AND source_url IS NOT NULL
     ), uploads AS (
       UPDATE media_assets
       SET version = $3, status = 'failed', failure = 'removed', byte_size = 0, unused_since = NULL
       WHERE owner_id = $1 AND key = ANY(ARRAY(TABLE expired)) AND source_url IS NULL
     ) TABLE expired`,
    [ownerId, cutoff, version],
  );
  return rows.map(({ key }) => key);
}

/** Adds the keys to `used_keys`, and returns those that have no asset. */
async function noteAsUsed({ db, ownerId }: AccountTransaction, keys: string[]): Promise<Set<string>> {
  const { rows } = await db.query<{ key: string }>(
    `WITH noted AS (INSERT INTO used_keys SELECT unnest($2::text[]) ON CONFLICT DO NOTHING)
     SELECT unnest($2) AS key EXCEPT SELECT key FROM media_assets WHERE owner_id = $1 AND key = ANY($2)`,
    [ownerId, keys],
  );
  return new Set(rows.map(({ key }) => key));
}

/** Returns the uploads that objects refer to and the database lacks. */
async function sweepAccount(
  { media, now }: ServerContext,
  transaction: AccountTransaction,
  cutoff: Date,
): Promise<Iterable<ExpectedUpload>> {
  const { db, ownerId, version } = transaction;
  const awaited = new Map<string, ExpectedUpload>();
  await db.query('CREATE TEMPORARY TABLE used_keys (key text COLLATE "C" PRIMARY KEY) ON COMMIT DROP');
  for await (const { keys, sources, uploads } of findReferences(transaction)) {
    const unknown = await noteAsUsed(transaction, keys);
    // The device that changed a property's type asked only for the URLs that it knew of.
    const unasked = sources.filter((source) => unknown.has(mediaKeyForUrl(source)));
    if (unasked.length > 0) await registerSources(transaction, unasked, media.downloads);
    for (const upload of uploads.filter(({ key }) => unknown.has(key))) {
      const other = awaited.get(upload.key);
      const isEarlierUse = other !== undefined && upload.savedAt < other.savedAt;
      const hasRoom = other === undefined && awaited.size < FILES_PER_ROUND;
      if (isEarlierUse || hasRoom) awaited.set(upload.key, upload);
    }
  }

  // Marks what has lost its last reference, and unmarks what has one again, whose download can then go on.
  await db.query(
    `UPDATE media_assets SET unused_since = CASE WHEN unused_since IS NULL THEN $2::timestamptz END
     WHERE owner_id = $1
       AND EXISTS (SELECT FROM used_keys WHERE key = media_assets.key) = (unused_since IS NOT NULL)`,
    [ownerId, new Date(now())],
  );
  await dispatchDownloads(transaction, media.downloads);
  // Before the commit, so that a removal that is cut short is taken up again.
  for (const key of await expireAssets(transaction, cutoff))
    await removeFolder(assetFolder(media, { ownerId, key }));

  // The account counts as swept at this version. While uploads are awaited it does not, and the next round looks
  // again.
  if (awaited.size === 0) {
    await db.query(
      'INSERT INTO media_sweeps VALUES ($1, $2) ON CONFLICT (owner_id) DO UPDATE SET version = $2',
      [ownerId, version],
    );
  }
  return awaited.values();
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
