import type { PictureSize } from '@rowlark/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { BackendError } from '../services/backend/backend';
import type { AccountMedia } from '../services/media/accountMedia';
import { mediaStateOf, type MediaState } from '../services/media/mediaState';
import { findOwnFile } from '../services/media/ownFiles';
import { shrinkPicture } from '../services/platform/shrinkPicture';
import { gatherThumbnails, type Thumbnails } from '../services/report';
import type { Progress } from '../services/async/steps';
import { useOpenAccount, useSnapshot, useSyncState } from './account';
import { useFeedback } from './feedback';
import { openPaywall } from './paywall';
import { useSoleMutation } from './soleMutation';

export function useMediaState(key: string): MediaState {
  const asset = useSnapshot(({ assets }) => assets.get(key));
  const own = useSnapshot(({ local }) => findOwnFile(local, key));
  return mediaStateOf(key, asset, own);
}

/** For bringing files into the account and taking them out. Showing one goes through the hooks below. */
export function useMediaFiles(): Pick<AccountMedia, 'add' | 'read' | 'discard' | 'discardRefused'> {
  return useOpenAccount().media;
}

/** Gives small copies of pictures: from the server while it can be reached, and else from this device. */
export function useThumbnails(): (
  keys: readonly string[],
  onProgress: Progress,
  signal: AbortSignal,
) => Promise<Thumbnails> {
  const { media, store, sync } = useOpenAccount();
  function isOnServer(key: string): boolean {
    const { isOnline, isServerReachable } = sync.state();
    return isOnline && isServerReachable && store.state.assets.get(key)?.status === 'stored';
  }
  return (keys, onProgress, signal) =>
    gatherThumbnails(keys, { media, isOnServer, shrink: shrinkPicture }, onProgress, signal);
}

interface Picture {
  uri: string | undefined;
  /** Whether it, or a better size of it, is still on its way. */
  isLoading: boolean;
}

/** Gives at once whatever size the device has, and fetches the one asked for for as long as the caller is mounted. */
export function usePicture(key: string, size: PictureSize, place: MediaState['place']): Picture {
  const { media } = useOpenAccount();
  const { isOnline, isServerReachable } = useSyncState();
  const fetched = useQuery({
    queryKey: ['picture', key, size, 'fetched'],
    async queryFn({ signal }) {
      await media.fetchPicture(key, size, signal);
      return (await media.findPicture(key, size)) ?? null;
    },
    enabled: place === 'server' && isOnline && isServerReachable,
    retry: 2,
    refetchOnWindowFocus: false,
  });
  const atHand = useQuery({
    queryKey: ['picture', key, size, place],
    queryFn: async () => (await media.findPicture(key, size)) ?? null,
    enabled: place !== undefined && !fetched.data,
    // The file moves when its upload is done, which should not make it blink.
    placeholderData: (uri, query) => (query?.queryKey[1] === key ? uri : undefined),
  });
  return { uri: fetched.data ?? atHand.data ?? undefined, isLoading: fetched.isLoading || atHand.isLoading };
}

/** An address to play the movie from. A file on the device is not moved while the caller is mounted. */
export function useMovieUri(key: string): UseQueryResult<string> {
  const { media } = useOpenAccount();
  useEffect(() => media.hold(key), [media, key]);
  // A link expires, so each opening and each retry asks for its own. A new one would restart the movie.
  return useQuery({
    queryKey: ['movie', key],
    queryFn: () => media.findMovie(key),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** How much of these files has been sent, from 0 to 1. Undefined while none of them is being sent. */
export function useUploadProgress(keys: readonly string[]): number | undefined {
  const { uploads } = useOpenAccount().media;
  return useSyncExternalStore(uploads.subscribe, () => {
    const fractions = keys.flatMap((key) => uploads.progressOf(key) ?? []);
    return fractions.length > 0 ? sum(fractions) / keys.length : undefined;
  });
}

export function useMediaRetry(): { retry(keys: readonly string[]): void; isRetrying: boolean } {
  const { media } = useOpenAccount();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const { mutate, isPending } = useSoleMutation({
    mutationFn: (keys: readonly string[]) =>
      canWrite ? media.retry(keys) : Promise.reject(new BackendError('lapsed')),
    onError(error) {
      if (error instanceof BackendError && error.code === 'lapsed') openPaywall({ reason: 'lapsed' });
      else toast({ message: t('media.retryFailed') });
    },
  });
  return { retry: mutate, isRetrying: isPending };
}
