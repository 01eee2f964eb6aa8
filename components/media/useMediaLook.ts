import type { MediaKind, PictureSize } from '@rowlark/core';
import { useState } from 'react';
import { useMediaState, usePicture } from '../../context/media';
import { useMovieFrame } from '../../context/movieFrames';
import type { MediaState } from '../../services/media/mediaState';
import type { MovieFrame } from '../../services/media/movieFrame';
import type { IconName } from '../ui';

export interface MediaProps {
  kind: MediaKind;
  mediaKey: string;
  /** The property's name. */
  label: string;
}

type Look = 'shown' | 'loading' | 'pending' | 'failed' | 'unavailable';

interface MediaLook extends MediaState {
  look: Look;
  /** What stands in when there is no picture to draw. */
  icon: IconName;
  /** A movie's length, once its frame is read. */
  seconds: number | undefined;
  /** For expo-image: the picture, or a frame of the movie. */
  picture:
    | { source: MovieFrame['source']; recyclingKey: string; cachePolicy: 'memory'; onError(): void }
    | undefined;
}

const LOOK_ICONS: Record<Look, IconName> = {
  shown: 'play',
  loading: 'image-outline',
  pending: 'time-outline',
  failed: 'alert-circle-outline',
  unavailable: 'cloud-offline-outline',
};

/** What to draw for a key: its picture, a play sign, or the placeholder that says why neither. */
export function useMediaLook({ kind, mediaKey }: MediaProps, size: PictureSize): MediaLook {
  const state = useMediaState(mediaKey);
  const { uri, isLoading } = usePicture(mediaKey, size, kind === 'picture' ? state.place : undefined);
  const frame = useMovieFrame(mediaKey, size, kind === 'movie' ? state.place : undefined);
  const [brokenUri, setBrokenUri] = useState<string>();
  const isBroken = uri !== undefined && uri === brokenUri;
  // A picked file that cannot be drawn will be refused, and the user should see that before saving.
  const failure = state.failure ?? (isBroken && state.place === 'device' ? 'wrongType' : undefined);

  function lookOf(): Look {
    if (kind === 'movie' ? state.place && !failure : uri && !isBroken) return 'shown';
    if (failure) return 'failed';
    if (!state.place) return 'pending';
    return isLoading ? 'loading' : 'unavailable';
  }

  const look = lookOf();
  const onError = (): void => setBrokenUri(uri);
  const playable = look === 'shown' ? frame : undefined;
  const source = isBroken ? undefined : (uri ?? playable?.source);
  return {
    ...state,
    seconds: playable?.seconds,
    failure,
    look,
    icon: LOOK_ICONS[look],
    // The file is already on disk, in a folder that signing out removes.
    picture: source ? { source, recyclingKey: mediaKey, cachePolicy: 'memory', onError } : undefined,
  };
}
