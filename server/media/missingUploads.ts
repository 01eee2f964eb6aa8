import { open } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@rowlark/core';
import type { ServerContext } from '../context';
import { MediaError } from './failures';
import { assetFolder } from './folders';
import { storeFailure, storeFile, type Target } from './storeFile';

/** A file that an object has referred to since `savedAt`. */
export interface ExpectedUpload extends Target {
  savedAt: Date;
}

/**
 * An object refers to an upload that the database lacks. After a restore of the database, the file may still be in
 * the media directory. If not, it is marked as missing after a day, and is still taken if it comes later.
 */
export async function lookForUpload(context: ServerContext, upload: ExpectedUpload): Promise<void> {
  const file = await open(path.join(assetFolder(context.media, upload), 'original')).catch(() => undefined);
  if (!file) {
    if (upload.savedAt.getTime() < context.now() - DAY_MS) await storeFailure(context, upload, 'missing');
    return;
  }
  try {
    await storeFile(context, upload, { chunks: file.createReadStream(), declaredBytes: 0 });
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    await storeFailure(context, upload, error.failure);
  } finally {
    await file.close();
  }
}
