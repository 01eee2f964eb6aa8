import { mediaKeyForUrl, type MediaSource, type Patch } from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import type { DeviceState } from './types';

export function isFeedOwned({ feedId }: Patch): boolean {
  return Boolean(feedId);
}

/** A feed's next run makes up for a removal, and for a row in replace mode. What it appended cannot be fetched again. */
export function isExpendable({ visible }: DeviceState, { feedId, presence }: Patch): boolean {
  if (!feedId) return false;
  return presence === 'erased' || visible.feeds.get(feedId)?.mode === 'replace';
}

/** When the feed last wrote one of these objects. Empty if it owns none. */
export function lastWriteBy(feedId: string, objects: readonly Patch[]): string {
  const written = objects.filter((object) => object.feedId === feedId);
  return written.reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), '');
}

export function* mediaUsedBy(patches: readonly Patch[], media: readonly MediaSource[]): Steps<MediaSource[]> {
  if (media.length === 0) return [];
  const unused = new Map<unknown, MediaSource>(media.map((source) => [mediaKeyForUrl(source), source]));
  const used: MediaSource[] = [];
  yield* forEachInSteps(patches, ({ values }) => {
    for (const id in values) {
      const source = unused.get(values[id]);
      if (source && unused.delete(values[id])) used.push(source);
    }
  });
  return used;
}

/** Numbers `added` so that they follow `list`. */
export function appended<T extends { position: number }>(
  list: readonly T[],
  added: readonly Omit<T, 'position'>[],
): readonly T[] {
  if (added.length === 0) return list;
  const first = (list[list.length - 1]?.position ?? 0) + 1;
  return [...list, ...added.map((item, i) => ({ ...item, position: first + i }) as T)];
}
