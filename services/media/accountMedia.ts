import {
  createUploadKey,
  isUploadKey,
  mediaLinkSchema,
  type MediaKind,
  type PictureSize,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { z } from 'zod';
import { call, download, type Backend, type BackendError } from '../backend/backend';
import { chunksOf } from '../files/files';
import { mediaKeysInFormDrafts } from '../store/formDrafts';
import { runInSlices } from '../async/steps';
import type { AccountStore } from '../store/accountStore';
import type { SyncLoop } from '../sync/syncLoop';
import type { DeviceFile, MediaFolders, PickedFile } from './folder';
import {
  deliveredFiles,
  ownFileName,
  filesWithChangedUse,
  findOwnFile,
  listOwnFiles,
  localChange,
  type OwnFile,
} from './ownFiles';
import { ThumbnailPrefetch } from './thumbnailPrefetch';
import { UploadQueue } from './uploadQueue';

const SIZES_TO_FALL_BACK_ON: PictureSize[] = ['preview', 'original', 'thumbnail'];

function seenNameOf(key: string, size: PictureSize): string {
  return `${size}-${ownFileName({ key, kind: 'picture' })}`;
}

/** One account's pictures and movies: those on their way to the server, and those fetched from it. */
export class AccountMedia {
  readonly uploads: UploadQueue;

  private readonly stops: (() => void)[];
  private readonly heldKeys = new Set<string>();
  private readonly keysNotHere = new Set<string>();
  private lastReview: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: AccountStore,
    private readonly backend: Backend,
    private readonly sync: SyncLoop,
    private readonly folders: MediaFolders,
  ) {
    const uploads = (this.uploads = new UploadQueue(store, backend, sync, folders.unsent));
    const prefetch = new ThumbnailPrefetch(store, sync, {
      isHere: (key) => folders.seen.has(seenNameOf(key, 'thumbnail')),
      fetch: (key, signal) => this.fetchPicture(key, 'thumbnail', signal),
    });
    let reviewed = store.state;
    const onStoreChange = (): void => {
      const { outbox, notSaved, pull } = store.state;
      if (outbox === reviewed.outbox && notSaved === reviewed.notSaved && pull === reviewed.pull) return;
      reviewed = store.state;
      void this.review();
    };
    this.stops = [
      store.subscribe(onStoreChange),
      sync.subscribe(() => uploads.wake()),
      () => uploads.stop(),
      store.subscribe(() => prefetch.wake()),
      sync.subscribe(() => prefetch.wake()),
      () => prefetch.stop(),
    ];
    prefetch.wake();
    void this.discard(listOwnFiles(store.state.local).map(({ key }) => key));
  }

  /** Keeps the file under a new key. It uploads once a save refers to that key, and is else discarded at launch. */
  async add(
    kind: MediaKind,
    content: PickedFile | AsyncIterable<Uint8Array>,
    inPlaceOf?: string,
  ): Promise<string> {
    const key = createUploadKey();
    const earlier = inPlaceOf && findOwnFile(this.store.state.local, inPlaceOf);
    // A file that was never saved, or was itself refused, is nothing to go back to.
    const replacedKey = earlier && (!earlier.isSaved || earlier.failure) ? earlier.replacedKey : inPlaceOf;
    await this.keepDraft({ key, kind, isSaved: false, replacedKey }, content);
    return key;
  }

  /** Removes those of the files that no save has referred to, and no half-filled form holds. */
  discard(keys: Iterable<string>): Promise<void> {
    const unwanted = new Set(keys);
    const keysInForms = memoizeOne(mediaKeysInFormDrafts);
    return this.review(
      ({ key, isSaved }) => !isSaved && unwanted.has(key) && !keysInForms(this.store.state.local).has(key),
    );
  }

  /** Gives up on the files that the server refused. Their objects keep the reason. */
  discardRefused(): Promise<void> {
    return this.review(({ failure }) => failure !== undefined);
  }

  /** Tries failed uploads and downloads again. */
  async retry(keys: readonly string[]): Promise<void> {
    await this.store.update(({ local }) =>
      localChange(
        keys.flatMap((key) => findOwnFile(local, key) ?? []).map((own) => ({ ...own, failure: undefined })),
      ),
    );
    this.uploads.wake();
    const downloads = keys.filter((key) => !isUploadKey(key));
    if (downloads.length === 0) return;
    const target =
      downloads.length === 1
        ? { path: `/media/${downloads[0]}/retry` }
        : { path: '/media/retry', body: { keys: downloads } };
    await call(this.backend, { method: 'POST', ...target }, z.unknown());
    await this.sync.syncNow();
  }

  /** The original's bytes, or undefined if neither this device nor the server has them. */
  async read(key: string, signal?: AbortSignal): Promise<AsyncIterable<Uint8Array> | undefined> {
    const file = await this.openOwn(key);
    if (file) return chunksOf(file);
    if (this.store.state.assets.get(key)?.status !== 'stored') return undefined;
    return download(this.backend, `/media/${key}`, signal).catch((error: BackendError) =>
      error.code === 'notFound' ? undefined : Promise.reject(error),
    );
  }

  /** Where on this device the picture is, if it is here in any size. The size asked for comes first. */
  async findPicture(key: string, size: PictureSize): Promise<string | undefined> {
    let file = await this.openOwn(key);
    for (const other of [size, ...SIZES_TO_FALL_BACK_ON])
      file ??= await this.folders.seen.open(seenNameOf(key, other));
    return file?.uri;
  }

  /** Brings a stored picture onto this device, unless it is here in that size. */
  async fetchPicture(key: string, size: PictureSize, signal: AbortSignal): Promise<void> {
    const { seen } = this.folders;
    if (await seen.has(seenNameOf(key, size))) return;
    await seen.write(
      seenNameOf(key, size),
      await download(this.backend, `/media/${key}?size=${size}`, signal),
    );
  }

  /** Where a player finds the movie: on this device, or else for a while on the server. */
  async findMovie(key: string): Promise<string> {
    const file = await this.openOwn(key);
    if (file) return file.uri;
    const link = await call(this.backend, { method: 'POST', path: `/media/${key}/link` }, mediaLinkSchema);
    return this.backend.baseUrl + link.path;
  }

  /** Keeps the device's copy past the end of its upload, until the returned function is called. */
  hold(key: string): () => void {
    this.heldKeys.add(key);
    return () => {
      this.heldKeys.delete(key);
      void this.review();
    };
  }

  stop(): void {
    for (const stop of this.stops) stop();
  }

  private async keepDraft(own: OwnFile, content: PickedFile | AsyncIterable<Uint8Array>): Promise<void> {
    const { unsent } = this.folders;
    // The entry comes first, so that no crash leaves a file that nothing knows of.
    await this.store.update(() => localChange([own]));
    await ('uri' in content
      ? unsent.take(ownFileName(own), content)
      : unsent.write(ownFileName(own), content));
  }

  /** A picture that the server has lost is sent again if its original is still among the seen ones. */
  private async reclaimMissing(): Promise<void> {
    const { assets, local } = this.store.state;
    for (const { key, kind, failure } of assets.values()) {
      if (failure !== 'missing' || this.keysNotHere.has(key) || findOwnFile(local, key)) continue;
      const original = await this.folders.seen.open(seenNameOf(key, 'original'));
      if (original) await this.keepDraft({ key, kind, isSaved: false }, original);
      else this.keysNotHere.add(key);
    }
    if (this.store.state.local !== local) void this.review();
  }

  private async openOwn(key: string): Promise<DeviceFile | undefined> {
    const own = findOwnFile(this.store.state.local, key);
    return own && this.folders.unsent.open(ownFileName(own));
  }

  /** Brings the device's own files in line with the records. What fails here is taken up by the next review. */
  private review(isUnwanted: (own: OwnFile) => boolean = () => false): Promise<void> {
    const run = async (): Promise<void> => {
      await this.store.updateInSteps(function* (state) {
        return localChange(yield* filesWithChangedUse(state));
      });
      this.uploads.wake();
      await this.reclaimMissing();
      const onServer = await runInSlices(deliveredFiles(this.store.state));
      const delivered = onServer.filter(({ key }) => !this.heldKeys.has(key));
      for (const own of delivered) if (own.kind === 'picture') await this.moveToSeen(own.key);
      const dropped = [...delivered, ...listOwnFiles(this.store.state.local).filter(isUnwanted)];
      for (const own of dropped) await this.folders.unsent.remove(ownFileName(own));
      await this.store.update(() => localChange([], dropped));
    };
    return (this.lastReview = this.lastReview.then(run).catch(() => undefined));
  }

  private async moveToSeen(key: string): Promise<void> {
    const file = await this.openOwn(key);
    if (file) await this.folders.seen.take(seenNameOf(key, 'original'), file);
  }
}
