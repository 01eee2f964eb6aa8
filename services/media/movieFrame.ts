import type { PictureSize } from '@rowlark/core';
import type { VideoThumbnail } from 'expo-video';

export interface MovieFrame {
  /** For expo-image. */
  source: VideoThumbnail | string;
  /** Zero where the file does not tell. */
  seconds: number;
}

export const FRAME_PIXELS: Record<PictureSize, number> = { thumbnail: 192, preview: 1_080, original: 1_080 };

/** Frames are read one at a time, so a movie that does not load must make way. */
export const FRAME_PATIENCE_MS = 15_000;

/** Many movies begin in black. */
export function frameTimeIn(seconds: number): number {
  return Math.min(1, seconds / 2);
}

/** As a player writes it: "0:07", "12:30", "1:02:05". */
export function writeMovieLength(seconds: number): string {
  return new Date(Math.max(Math.round(seconds), 1) * 1_000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}
