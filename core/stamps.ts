import type { Presence } from './records/base';
import { fnv1a } from './text';

/** Orders the versions of one record. `changeId` breaks ties between equal times. */
export interface Stamp {
  updatedAt: string;
  changeId: string;
}

interface Version extends Stamp {
  feedId?: string | null;
}

/** Positive when `a` wins over `b`. The later stamp wins, except that a hand edit always beats a feed's write. */
export function compareVersions(a: Version, b: Version): number {
  const isOnlyOneFromFeed = Boolean(a.feedId) !== Boolean(b.feedId);
  if (isOnlyOneFromFeed) return a.feedId ? -1 : 1;
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? 1 : -1;
  if (a.changeId !== b.changeId) return a.changeId > b.changeId ? 1 : -1;
  return 0;
}

export function isSameStamp(a: Stamp | null | undefined, b: Stamp | null | undefined): boolean {
  return a?.updatedAt === b?.updatedAt && a?.changeId === b?.changeId;
}

/** The earliest time that beats `base`. */
export function justAfter(base: Stamp): string {
  return new Date(Date.parse(base.updatedAt) + 1).toISOString();
}

/** `stamp`, moved past the version being edited so that a slow clock cannot make an edit lose to its base. */
export function stampAfter(base: Stamp | undefined, stamp: Stamp): Stamp {
  if (!base || base.updatedAt < stamp.updatedAt) return stamp;
  return { updatedAt: justAfter(base), changeId: stamp.changeId };
}

/**
 * A record's share of the account's checksum, which is the plain sum of the shares (31-bit FNV-1a).
 * Erased records count nothing, so that either side may forget them.
 */
export function checksumShare(record: Stamp & { id: string; presence: Presence }): number {
  if (record.presence === 'erased') return 0;
  return fnv1a(record.id + record.updatedAt + record.changeId) >>> 1;
}
