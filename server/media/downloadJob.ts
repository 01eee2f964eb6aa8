import type { MediaSource } from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { postponeDownload, scheduleDownload } from './downloadQueue';
import { MediaError } from './failures';
import { fetchSource } from './fetchSource';
import type { AssetId } from './folders';
import { findAsset } from './queries';
import { storeFailure, storeFile } from './storeFile';

const MAX_ATTEMPTS = 5;
const STANDBY_MS = 30_000;

type Download = MediaSource & { attempts: number };

async function beginAttempt(db: Queryable, { ownerId, key }: AssetId): Promise<Download | undefined> {
  const { rows } = await db.query<Download>(
    `UPDATE media_assets SET attempts = attempts + 1 WHERE owner_id = $1 AND key = $2 AND has_job
     RETURNING kind, source_url AS "sourceUrl", attempts`,
    [ownerId, key],
  );
  return rows[0];
}

/**
 * graphile-worker leaves the job of a killed process locked for four hours. So a second job stands by, which is
 * put off for as long as this process lives, and finds nothing to do if the download has ended.
 */
async function withStandby(db: Queryable, id: AssetId, work: () => Promise<void>): Promise<void> {
  const putOff = (): Promise<void> => scheduleDownload(db, id, STANDBY_MS);
  await putOff();
  const timer = setInterval(() => putOff().catch(() => undefined), STANDBY_MS / 3);
  await work().finally(() => clearInterval(timer));
}

/** Takes one pending asset to stored or failed. It is safe to run twice. */
export async function downloadMedia(
  context: ServerContext,
  id: AssetId,
  shutdown: AbortSignal,
): Promise<void> {
  const { pool, logger } = context;
  const policy = context.media.downloads;
  const download = await beginAttempt(pool, id);
  if (!download) return;
  const target = { ...id, kind: download.kind };
  // A file that brings the process down each time must not be tried for ever.
  if (download.attempts > MAX_ATTEMPTS) return storeFailure(context, target, 'notStored');

  try {
    await withStandby(pool, id, () =>
      fetchSource(download, policy, shutdown, (file) => storeFile(context, target, file)),
    );
  } catch (error) {
    if (shutdown.aborted) return scheduleDownload(pool, id, 0);
    // The account was deleted meanwhile.
    if (!(await findAsset(pool, id))) return;
    if (!(error instanceof MediaError)) {
      logger.error({ err: error }, 'A download could not be stored');
      return storeFailure(context, target, 'notStored');
    }
    const { failure, retryAfterMs } = error;
    if (retryAfterMs === undefined || download.attempts === MAX_ATTEMPTS)
      return storeFailure(context, target, failure);
    await changeAccount(pool, id.ownerId, (transaction) =>
      postponeDownload(transaction, id.key, retryAfterMs, policy),
    );
  }
}
