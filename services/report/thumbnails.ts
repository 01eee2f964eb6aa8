import { BackendError } from '../backend/backend';
import type { AccountMedia } from '../media/accountMedia';
import { throwIfCancelled, type Progress } from '../async/steps';
import type { Thumbnails } from './html';

/** Few, since the device may have only the originals, each of which takes 50 MB to decode. */
const AT_ONCE = 4;
/** About 250 to the inch. */
const PIXELS = 112;
const PROGRESS_MS = 250;

export interface ThumbnailSource {
  media: Pick<AccountMedia, 'fetchPicture' | 'findPicture'>;
  isOnServer(key: string): boolean;
  /** Gives a small copy as a `data:` address. */
  shrink(uri: string, width: number): Promise<string>;
}

/** Those that can be had. Once the server fails to answer, only this device is asked for the rest. */
export async function gatherThumbnails(
  keys: readonly string[],
  { media, isOnServer, shrink }: ThumbnailSource,
  onProgress: Progress,
  signal: AbortSignal,
): Promise<Thumbnails> {
  let isServerAnswering = true;
  async function find(key: string): Promise<string | undefined> {
    if (isServerAnswering && isOnServer(key)) {
      await media.fetchPicture(key, 'thumbnail', signal).catch((error: unknown) => {
        isServerAnswering &&= error instanceof BackendError && error.code === 'notFound';
      });
    }
    return media.findPicture(key, 'thumbnail');
  }

  const thumbnails = new Map<string, string>();
  const waiting = [...keys].reverse();
  async function work(): Promise<void> {
    for (let key = waiting.pop(); key; key = waiting.pop()) {
      throwIfCancelled(signal);
      const uri = await find(key);
      const thumbnail = uri && (await shrink(uri, PIXELS).catch(() => undefined));
      if (thumbnail) thumbnails.set(key, thumbnail);
    }
  }
  const gathered = Promise.all(Array.from({ length: AT_ONCE }, work));
  // By the clock, so that the bar and its Cancel also show while a slow server keeps every worker waiting.
  const timer = setInterval(() => signal.aborted || onProgress(thumbnails.size / keys.length), PROGRESS_MS);
  await gathered.finally(() => clearInterval(timer));
  throwIfCancelled(signal);
  return thumbnails;
}
