import { LIMITS } from '@rowlark/core';
import type { AccountStore } from '../store/accountStore';
import { sendableItems } from '../store/outbox';
import type { DeviceState } from '../store/types';
import type { SyncLoop } from '../sync/syncLoop';
import { splitSavedFiles } from './ownFiles';

const PAUSE_MS = { afterFetch: 20, afterFailure: 10_000, beforeStart: 2_000 };
/** Checking that a file is there gives the screen no turn to draw, so a pass pauses after this many checks. */
const CHECKS_PER_PAUSE = 50;

interface Thumbnails {
  isHere(key: string): Promise<boolean>;
  fetch(key: string, signal: AbortSignal): Promise<void>;
}

function hasWorkToSync(state: DeviceState): boolean {
  const isUploading = splitSavedFiles(state.local).waiting.length > 0;
  return isUploading || state.inbox.length > 0 || sendableItems(state).length > 0;
}

/**
 * Fetches the thumbnails of an account's pictures before they are looked at, so that they show offline. It takes one
 * at a time, and only while nothing waits to be synced. The files are its whole record, so it resumes after a restart.
 */
export class ThumbnailPrefetch {
  private readonly stopped = new AbortController();
  private readonly done = new Set<string>();
  /** The assets of the last pass. What failed in it is tried again when they change, or the connection returns. */
  private passedOver: DeviceState['assets'] | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(
    private readonly store: AccountStore,
    private readonly sync: SyncLoop,
    private readonly thumbnails: Thumbnails,
  ) {}

  wake(): void {
    if (!this.isConnected()) this.passedOver = undefined;
    if (this.isRunning || this.passedOver === this.store.state.assets || !this.mayFetch()) return;
    this.isRunning = true;
    void this.run().then(() => {
      this.isRunning = false;
      this.wake();
    });
  }

  stop(): void {
    this.stopped.abort();
    clearTimeout(this.timer);
  }

  private isConnected(): boolean {
    const { isOnline, isServerReachable } = this.sync.state();
    return isOnline && isServerReachable;
  }

  private mayFetch(): boolean {
    return !this.stopped.signal.aborted && this.isConnected() && !hasWorkToSync(this.store.state);
  }

  private async run(): Promise<void> {
    const { assets } = this.store.state;
    this.passedOver = assets;
    const keys = [...assets.values()]
      .filter(({ kind, status }) => kind === 'picture' && status === 'stored')
      .slice(0, LIMITS.thumbnailsFetchedAhead)
      .map(({ key }) => key)
      .filter((key) => !this.done.has(key));
    if (keys.length > 0) await this.pause(PAUSE_MS.beforeStart);
    for (const [position, key] of keys.entries()) {
      if (!this.mayFetch()) {
        this.passedOver = undefined;
        return;
      }
      const pause = await this.bring(key);
      if (pause > 0 || position % CHECKS_PER_PAUSE === 0) await this.pause(pause);
    }
  }

  /** Gives how long to pause afterwards. */
  private async bring(key: string): Promise<number> {
    try {
      const wasHere = await this.thumbnails.isHere(key);
      if (!wasHere) await this.thumbnails.fetch(key, this.stopped.signal);
      this.done.add(key);
      return wasHere ? 0 : PAUSE_MS.afterFetch;
    } catch {
      // A tile that comes on screen asks for its picture itself, and shows if that fails.
      return PAUSE_MS.afterFailure;
    }
  }

  /** It never ends once the account is closed. */
  private pause(milliseconds: number): Promise<void> {
    return new Promise((resume) => {
      if (!this.stopped.signal.aborted) this.timer = setTimeout(resume, milliseconds);
    });
  }
}
