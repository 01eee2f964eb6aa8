import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@rowlark/core';
import type { MediaSettings } from './settings';

export interface AssetId {
  ownerId: string;
  key: string;
}

// Within the media directory, so that storing a finished file is one atomic rename.
async function incomingRoot({ directory }: MediaSettings): Promise<string> {
  const root = path.resolve(directory, 'incoming');
  await mkdir(root, { recursive: true });
  return root;
}

export function accountFolder({ directory }: MediaSettings, ownerId: string): string {
  return path.resolve(directory, ownerId);
}

/** Holds one file for each size. */
export function assetFolder(settings: MediaSettings, { ownerId, key }: AssetId): string {
  return path.join(accountFolder(settings, ownerId), key);
}

export function removeFolder(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

export async function replaceFolder(target: string, source: string): Promise<void> {
  await mkdir(path.dirname(target), { recursive: true });
  await removeFolder(target);
  await rename(source, target);
}

/** Lends `work` an empty folder, and removes it afterwards unless it was moved away. */
export async function withIncomingFolder<T>(
  settings: MediaSettings,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp((await incomingRoot(settings)) + path.sep);
  try {
    return await work(folder);
  } finally {
    await removeFolder(folder);
  }
}

/** Clears up after processes that were killed in mid-transfer. */
export async function removeAbandonedFolders(settings: MediaSettings): Promise<void> {
  const root = await incomingRoot(settings);
  for (const name of await readdir(root)) {
    const folder = path.join(root, name);
    const stats = await stat(folder).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - DAY_MS) await removeFolder(folder);
  }
}
