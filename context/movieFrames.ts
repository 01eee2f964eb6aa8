import type { PictureSize } from '@rowlark/core';
import { useQuery } from '@tanstack/react-query';
import type { MediaState } from '../services/media/mediaState';
import { FRAME_PIXELS, type MovieFrame } from '../services/media/movieFrame';
import { readMovieFrame } from '../services/platform/readMovieFrame';
import { throwIfCancelled } from '../services/async/steps';
import { useOpenAccount, useSyncState } from './account';

// A phone has few video decoders, so frames are read in turn. A row that has scrolled away loses its turn.
let lastReading: Promise<unknown> = Promise.resolve();

function inTurn(read: () => Promise<MovieFrame>): Promise<MovieFrame> {
  const reading = lastReading.then(read);
  lastReading = reading.catch(() => undefined);
  return reading;
}

/** A frame of the movie and its length. Undefined until they are read, and where they cannot be. */
export function useMovieFrame(
  key: string,
  size: PictureSize,
  place: MediaState['place'],
): MovieFrame | undefined {
  const { media } = useOpenAccount();
  const { isOnline, isServerReachable } = useSyncState();
  return useQuery({
    queryKey: ['movieFrame', key, size],
    queryFn: ({ signal }) =>
      inTurn(async () => {
        throwIfCancelled(signal);
        return readMovieFrame(await media.findMovie(key), FRAME_PIXELS[size]);
      }),
    enabled: place === 'device' || (place === 'server' && isOnline && isServerReachable),
    staleTime: Infinity,
    // The device's file goes when its upload is done, and the server's then takes its place.
    retry: 1,
    refetchOnWindowFocus: false,
  }).data;
}
