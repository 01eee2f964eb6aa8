import { FRAME_PATIENCE_MS, frameTimeIn, type MovieFrame } from '../media/movieFrame';

function when(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The movie cannot be read.'));
    video.addEventListener(event, resolve);
    video.addEventListener('error', fail);
    setTimeout(fail, FRAME_PATIENCE_MS);
  });
}

/** expo-video makes no thumbnails in a browser. */
export async function readMovieFrame(uri: string, pixels: number): Promise<MovieFrame> {
  const video = document.createElement('video');
  try {
    // A canvas does not give back what came from another origin without CORS.
    Object.assign(video, { crossOrigin: 'anonymous', muted: true, preload: 'metadata', src: uri });
    await when(video, 'loadedmetadata');
    const seconds = Number.isFinite(video.duration) ? video.duration : 0;
    video.currentTime = frameTimeIn(seconds);
    await when(video, 'seeked');

    const scale = Math.min(pixels / Math.max(video.videoWidth, video.videoHeight), 1);
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return { source: canvas.toDataURL('image/jpeg'), seconds };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
