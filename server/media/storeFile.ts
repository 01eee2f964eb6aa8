import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_BYTE_LIMITS, type MediaFailure, type MediaKind } from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import { inTurn } from '../accounts/fairShare';
import type { ServerContext } from '../context';
import { dispatchDownloads } from './downloadQueue';
import { MediaError } from './failures';
import { assetFolder, replaceFolder, withIncomingFolder, type AssetId } from './folders';
import { inspectFile } from './inspectFile';
import { countStoredBytes, findContentType, recordOutcome } from './queries';

export interface Target extends AssetId {
  kind: MediaKind;
}

export interface IncomingFile {
  chunks: AsyncIterable<Uint8Array>;
  /** What the sender claims, which is only good for refusing early. */
  declaredBytes: number;
}

/** The one way in for uploads and downloads alike. It throws a `MediaError` and leaves nothing when it refuses. */
export async function storeFile(
  { pool, media }: ServerContext,
  target: Target,
  { chunks, declaredBytes }: IncomingFile,
): Promise<void> {
  const { ownerId, kind } = target;
  function checkSize(bytes: number, storedBytes: number): void {
    if (bytes > MEDIA_BYTE_LIMITS[kind]) throw new MediaError('tooLarge');
    if (storedBytes + bytes > media.quotaBytes) throw new MediaError('overQuota');
  }

  const storedAtStart = await countStoredBytes(pool, ownerId);
  checkSize(declaredBytes, storedAtStart);
  let byteSize = 0;
  async function* counted(): AsyncIterable<Uint8Array> {
    for await (const chunk of chunks) {
      byteSize += chunk.length;
      checkSize(byteSize, storedAtStart);
      yield chunk;
    }
  }

  await withIncomingFolder(media, async (folder) => {
    const original = path.join(folder, 'original');
    // Flushed, since the device lets go of its copy once it hears that this one is stored.
    await writeFile(original, counted(), { flush: true });
    const contentType = await inTurn(pool, 'fileChecks', ownerId, () => inspectFile(original, kind));
    await changeAccount(pool, ownerId, async (transaction) => {
      if (await findContentType(transaction.db, target)) return;
      checkSize(byteSize, await countStoredBytes(transaction.db, ownerId));
      await recordOutcome(transaction, target, { byteSize, contentType });
      await dispatchDownloads(transaction, media.downloads);
      await replaceFolder(assetFolder(media, target), folder);
    });
  });
}

export function storeFailure(
  { pool, media }: ServerContext,
  target: Target,
  failure: MediaFailure,
): Promise<void> {
  return changeAccount(pool, target.ownerId, async (transaction) => {
    await recordOutcome(transaction, target, { failure });
    await dispatchDownloads(transaction, media.downloads);
  });
}
