import type { DataObject, Feed } from '@rowlark/core';
import type { Change } from '../store/save';

/** A feed owns the objects that it made, until they are edited by hand. */
export function splitByOwner(
  objects: readonly DataObject[],
  feedId: string,
): { owned: DataObject[]; others: DataObject[] } {
  return {
    owned: objects.filter((object) => object.feedId === feedId),
    others: objects.filter((object) => object.feedId !== feedId),
  };
}

/** Whether it is running, and each run moves the objects that were made or edited by hand to Recently deleted. */
export function isReplacingAll(feed: Feed | undefined): boolean {
  return feed?.state === 'running' && feed.mode === 'replace' && feed.options.replacesAll;
}

/** Turns "Replace all" into "Keep mine" while the feed runs on, and brings back what it has replaced. */
export function changeToKeepMine({ id, options }: Feed, replacedIds: readonly string[] = []): Change {
  return {
    feeds: [{ id, options: { ...options, replacesAll: false } }],
    objects: replacedIds.map((objectId) => ({ id: objectId, presence: 'live' })),
  };
}
