import { isSubscribed, MEDIA_BYTE_LIMITS, mediaKindSchema, REFUSALS } from '@rowlark/core';
import type { BackendAnswer, BackendRequest } from '../../services/backend/backend';
import type { MemoryAccount } from './memoryAccount';
import { errorAnswer, parse } from './recordRoutes';

const filesByAccount = new WeakMap<MemoryAccount, Map<string, Uint8Array>>();

async function* inOneChunk(bytes: Uint8Array) {
  yield bytes;
}

/** Keeps uploads as they come, gives the original for every size, and leaves a retried URL pending. */
export async function routeMedia(
  account: MemoryAccount,
  { path, body, file }: BackendRequest,
  now: number,
): Promise<BackendAnswer> {
  const files = filesByAccount.get(account) ?? new Map<string, Uint8Array>();
  filesByAccount.set(account, files);
  const [route = '', search] = path.split('?');
  const [, , key = ''] = route.split('/');

  if (!file && !route.endsWith('/retry')) {
    const bytes = files.get(key);
    if (!bytes) return errorAnswer(404, 'notFound');
    return { status: 200, body: route.endsWith('/link') ? { path: `/media/${key}` } : inOneChunk(bytes) };
  }
  if (!isSubscribed(account.profile, now)) return errorAnswer(REFUSALS.lapsed.status, 'lapsed');

  if (!file) {
    const { keys = [key] } = (body ?? {}) as { keys?: string[] };
    for (const asset of account.changes(0, now).media) {
      if (keys.includes(asset.key) && asset.status === 'failed' && asset.sourceUrl)
        account.putAsset({ ...asset, status: 'pending', failure: null });
    }
    return { status: 204, body: '' };
  }

  const query = new URLSearchParams(search);
  const kind = parse(mediaKindSchema, query.get('kind'));
  if (file.size > MEDIA_BYTE_LIMITS[kind]) return errorAnswer(413, 'tooLarge');
  const asset = {
    key: query.get('key')!,
    kind,
    sourceUrl: null,
    byteSize: file.size,
    status: 'stored',
    failure: null,
  } as const;
  files.set(asset.key, await file.read(0, file.size));
  account.putAsset(asset);
  return { status: 201, body: asset };
}
