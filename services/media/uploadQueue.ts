import {
  fileFailureSchema,
  mediaAssetSchema,
  mediaKindSchema,
  type MediaFailure,
  type MediaKind,
} from '@rowlark/core';
import { errorCodeOf, type Backend } from '../backend/backend';
import { createListeners } from '../async/listeners';
import type { AccountStore } from '../store/accountStore';
import { backoffDelay } from '../sync/backoff';
import type { SyncLoop } from '../sync/syncLoop';
import type { MediaFolder } from './folder';
import { ownFileName, findOwnFile, localChange, splitSavedFiles, type OwnFile } from './ownFiles';

// After the last byte, the server still has to check the file.
const UPLOAD_TIMEOUT_MS = 60_000;

const uploadedSchema = mediaAssetSchema.pick({ key: true });

/** Sends saved files beside the sync loop: one picture and one movie at a time, so that a movie holds nothing up. */
export class UploadQueue {
  /** From 0 to 1, for the files that are being sent, until a pull shows them stored. */
  private readonly progress = new Map<string, number>();
  private readonly lostAttempts = new Map<string, number>();
  private readonly busyKinds = new Set<MediaKind>();
  private readonly timers = new Map<MediaKind, ReturnType<typeof setTimeout>>();
  private readonly listeners = createListeners();
  private readonly stopping = new AbortController();

  constructor(
    private readonly store: AccountStore,
    private readonly backend: Backend,
    private readonly sync: SyncLoop,
    private readonly folder: MediaFolder,
  ) {}

  readonly subscribe = this.listeners.subscribe;

  progressOf(key: string): number | undefined {
    return this.progress.get(key);
  }

  wake(): void {
    for (const key of this.progress.keys()) if (this.isStored(key)) this.progress.delete(key);
    for (const kind of mediaKindSchema.options) if (!this.busyKinds.has(kind)) void this.work(kind);
  }

  stop(): void {
    this.stopping.abort();
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  private isStored(key: string): boolean {
    return this.store.state.assets.get(key)?.status === 'stored';
  }

  /** A file that keeps getting lost lets the others go first. */
  private next(kind: MediaKind): OwnFile | undefined {
    const { local, pull } = this.store.state;
    const { isOnline, isServerReachable } = this.sync.state();
    if (this.stopping.signal.aborted || !isOnline || !isServerReachable || !pull.wasSubscribed)
      return undefined;
    const attemptsAt = ({ key }: OwnFile): number => this.lostAttempts.get(key) ?? 0;
    const { waiting } = splitSavedFiles(local);
    return waiting
      .filter((file) => file.kind === kind)
      .filter(({ key }) => !this.progress.has(key) && !this.isStored(key))
      .sort((a, b) => attemptsAt(a) - attemptsAt(b))[0];
  }

  private async work(kind: MediaKind): Promise<void> {
    let file = this.next(kind);
    if (!file) return;
    this.busyKinds.add(kind);
    for (let failuresInARow = 0; file; file = this.next(kind)) {
      try {
        await this.deliver(file);
        failuresInARow = 0;
      } catch {
        this.setProgress(file.key, undefined);
        this.lostAttempts.set(file.key, (this.lostAttempts.get(file.key) ?? 0) + 1);
        if (this.stopping.signal.aborted) return;
        const delay = backoffDelay(++failuresInARow);
        await new Promise((resolve) => this.timers.set(kind, setTimeout(resolve, delay)));
      }
    }
    this.busyKinds.delete(kind);
    void this.sync.syncNow();
  }

  /** Throws when it is worth trying again. */
  private async deliver(own: OwnFile): Promise<void> {
    const { key, kind } = own;
    const file = await this.folder.open(ownFileName(own));
    if (!file) return this.markRefused(own, 'notStored');
    this.setProgress(key, 0);
    const answer = await this.backend.request({
      method: 'POST',
      path: `/media?kind=${kind}&key=${key}`,
      file,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      signal: this.stopping.signal,
      // A last report can trail behind a failure.
      onProgress: (bytesSent) => this.progress.has(key) && this.setProgress(key, bytesSent / file.size),
    });
    if (uploadedSchema.safeParse(answer.body).success) return this.setProgress(key, 1);
    const { data: failure } = fileFailureSchema.safeParse(errorCodeOf(answer));
    // A proxy's own size limit will not give way either.
    if (failure || answer.status === 413) return this.markRefused(own, failure ?? 'notStored');
    throw new Error(`The upload was answered with ${answer.status}.`);
  }

  private async markRefused(own: OwnFile, failure: MediaFailure): Promise<void> {
    await this.store.update(({ local }) => findOwnFile(local, own.key) && localChange([{ ...own, failure }]));
    this.setProgress(own.key, undefined);
  }

  private setProgress(key: string, fraction: number | undefined): void {
    if (fraction === undefined) this.progress.delete(key);
    else this.progress.set(key, fraction);
    this.listeners.notify();
  }
}
