import type { Patch } from '@rowlark/core';
import type { DeviceState } from './types';

export function isFeedOwned({ feedId }: Patch): boolean {
  return Boolean(feedId);
}

/**
 * Whether losing this change does no harm. A feed's next run repeats a removal, and fetches a replace feed's rows
 * again. Rows that it appended cannot be fetched again.
 */
export function isExpendable({ visible }: DeviceState, { feedId, presence }: Patch): boolean {
  if (!feedId) return false;
  return presence === 'erased' || visible.feeds.get(feedId)?.mode === 'replace';
}

/** When the feed last wrote one of these objects. Empty if it owns none. */
export function lastWriteBy(feedId: string, objects: readonly Patch[]): string {
  const written = objects.filter((object) => object.feedId === feedId);
  return written.reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), '');
}
