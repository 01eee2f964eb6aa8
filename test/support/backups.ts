import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createUploadKey, type Tier } from '@rowlark/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openBackup, restoreBackup, usedMedia, writeBackup } from '../../services/backup';
import { chunksOf, type FileBytes } from '../../services/files/files';
import type { SliceOptions } from '../../services/async/steps';
import { zipFile } from '../../services/zip/writeZip';
import { openLocalStore } from './localStore';

/** A backup as its version's first release wrote it. None is ever made again, since users hold files like it. */
export function sampleBackup(version: number) {
  return readFileSync(path.join(__dirname, `../fixtures/backup-v${version}.zip`));
}

export const VERSION_1_BACKUP = sampleBackup(1);

export function inMemory(bytes: Uint8Array): FileBytes {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** The archive unpacked, changed and packed again. */
export function repacked(archive: Uint8Array, change: (files: Record<string, Uint8Array>) => unknown) {
  const files = unzipSync(archive);
  change(files);
  return zipSync(files);
}

export function withText(archive: Uint8Array, file: string, from: string | RegExp, to: string) {
  return repacked(archive, (files) => (files[file] = strToU8(strFromU8(files[file]).replace(from, to))));
}

const named = <C extends { name: string }>(classes: readonly C[], only?: string) =>
  classes.filter(({ name }) => name === (only ?? name));

/** An account's store on real SQLite, with its pictures and movies in `files`. */
export async function createKeeper(tier: Tier = 't9999') {
  const store = await openLocalStore(tier);
  const files = new Map<string, Buffer>();
  const media = {
    read: async (key: string) => (files.has(key) ? chunksOf(inMemory(files.get(key)!)) : undefined),
    async add(_kind: string, chunks: any) {
      const key = createUploadKey();
      files.set(key, await buffer(chunks));
      return key;
    },
    async discard(keys: Iterable<string>) {
      const used = usedMedia(store.snapshot().classes, new Map()).map(({ key }) => key);
      for (const key of keys) if (!used.includes(key)) files.delete(key);
    },
  };

  return {
    store,
    files,
    backUp(options?: SliceOptions & { only?: string }) {
      const { assets } = store.snapshot();
      const classes = named(store.snapshot().classes, options?.only);
      const content = { classes, media: usedMedia(classes, assets), mediaSource: media, now: Date.now() };
      return buffer(zipFile('Backup', writeBackup(content, options).entries).content);
    },
    async restore(archive: Uint8Array, options?: SliceOptions & { only?: string }) {
      const backup = await openBackup(inMemory(archive));
      const target = { classes: store.snapshot().classes, media, save: store.save.bind(store) };
      return restoreBackup(backup, named(backup.manifest.classes, options?.only), target, options);
    },
  };
}
