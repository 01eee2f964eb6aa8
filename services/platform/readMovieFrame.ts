import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { FRAME_PATIENCE_MS, frameTimeIn, type MovieFrame } from '../media/movieFrame';

/** Before that, iOS has no asset to take a frame from, and neither system knows the length. */
function whenReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The movie took too long to load.')), FRAME_PATIENCE_MS);
    function check({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'error') reject(new Error('The movie cannot be read.'));
      else resolve();
    }
    player.addListener('statusChange', check);
    check(player);
  });
}

export async function readMovieFrame(uri: string, pixels: number): Promise<MovieFrame> {
  const player = createVideoPlayer(uri);
  try {
    player.muted = true;
    // By itself Android would fetch the first 20 seconds.
    player.bufferOptions = { preferredForwardBufferDuration: 1 };
    await whenReady(player);
    // Android gives a negative length for one that it does not know.
    const seconds = Math.max(player.duration, 0);
    const [source] = await player.generateThumbnailsAsync([frameTimeIn(seconds)], {
      maxWidth: pixels,
      maxHeight: pixels,
    });
    if (!source) throw new Error('The movie has no frame.');
    return { source, seconds };
  } finally {
    player.release();
  }
}
