import {
  isAssetUnderstood,
  isMediaKind,
  isUploadKey,
  type MediaAsset,
  type MediaFailure,
  type MediaKind,
} from '@rowlark/core';
import type { AccountSnapshot, ClassData } from '../store/snapshot';
import { findOwnFile, mayPassLater, type OwnFile } from './ownFiles';

/** What a screen shows for a key. */
export interface MediaState {
  /** Where the file can be had from, if anywhere. */
  place: 'device' | 'server' | undefined;
  /** Saved on this device, and not yet on the server. */
  isUnsent: boolean;
  failure: MediaFailure | 'needsUpdate' | undefined;
  canRetry: boolean;
  sourceUrl: string | undefined;
}

/** A key that the server has not reported yet is pending: it has no place and no failure. */
export function mediaStateOf(
  key: string,
  asset: MediaAsset | undefined,
  own: OwnFile | undefined,
): MediaState {
  const sourceUrl = asset?.sourceUrl ?? undefined;
  const isStored = asset?.status === 'stored';
  if (asset && !isStored && !own && !isAssetUnderstood(asset))
    return { place: undefined, isUnsent: false, failure: 'needsUpdate', canRetry: false, sourceUrl };
  // While the device holds the file, it knows better than the server whether another try is due.
  const failure = isStored ? undefined : ((own ?? asset)?.failure ?? undefined);
  return {
    place: own ? 'device' : isStored ? 'server' : undefined,
    isUnsent: own?.isSaved === true && !isStored,
    failure,
    canRetry: failure !== undefined && (own ? mayPassLater(own) : !isUploadKey(key)),
    sourceUrl,
  };
}

interface FailedMedia {
  /** The keys of failed pictures and movies that this device can try again. */
  retriable: string[];
  /** What those are, unless they are of both kinds. */
  kind: MediaKind | undefined;
  /** The first object that holds one. */
  objectId: string | undefined;
}

export function failedMediaOf(
  { properties, objects }: Pick<ClassData, 'properties' | 'objects'>,
  { assets, local }: Pick<AccountSnapshot, 'assets' | 'local'>,
): FailedMedia {
  const kindsByKey = new Map<string, MediaKind>();
  let objectId: string | undefined;
  for (const { id, type } of properties) {
    if (!isMediaKind(type)) continue;
    for (const object of objects) {
      const key = object.values[id];
      if (typeof key !== 'string') continue;
      if (!mediaStateOf(key, assets.get(key), findOwnFile(local, key)).canRetry) continue;
      kindsByKey.set(key, type);
      objectId ??= object.id;
    }
  }
  const [kind, otherKind] = new Set(kindsByKey.values());
  return { retriable: [...kindsByKey.keys()], kind: otherKind ? undefined : kind, objectId };
}
