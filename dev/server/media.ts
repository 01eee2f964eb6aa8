import path from 'node:path';
import { LIMITS } from '@rowlark/core';
import { PUBLIC_DOWNLOADS, type MediaSettings } from '../../server/media/settings';

/** Each database has a directory of its own. Downloads may come from this machine, and wait for no host. */
export function devMedia(databaseUrl: string): MediaSettings {
  return {
    directory: path.join(__dirname, '..', '..', '.cache', 'media', new URL(databaseUrl).pathname),
    quotaBytes: LIMITS.mediaBytesPerAccount,
    downloads: { ...PUBLIC_DOWNLOADS, privateAddresses: ['127.0.0.1', '::1'], gapMs: 0 },
  };
}
