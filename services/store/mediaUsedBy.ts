import { mediaKeyForUrl, type MediaSource, type Patch } from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';

/** Those of the URLs whose keys the patches write. */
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
