import { groupBy, memoize, sumOf } from '@rowlark/core';
import { splitSavedFiles } from '../media/ownFiles';
import { isExpendable } from './feedRows';
import { sendableItems } from './outbox';
import type { DeviceState, OutboxItem } from './types';

/** How many changes only this device has. */
export interface UnsentWork {
  /** All of them, open conflicts too. Only at 0 may a screen say "saved" or "safe". */
  unsent: number;
  /** Those that go out as soon as the server can be reached. */
  waiting: number;
  /** View settings, files and downloads that go out once there is a subscription again. */
  awaitingPlan: number;
  /** Those in Not saved. */
  held: number;
  refusedFiles: number;
}

/**
 * An item's patches, grouped by all that `isExpendable` looks at. Counting a large item then takes one call for each
 * group.
 */
const groupsOf = memoize(
  ({ patches }: OutboxItem) => [
    ...groupBy(patches, ({ feedId, presence }) => feedId && `${feedId} ${presence}`).values(),
  ],
  new WeakMap(),
);

function countChanges(state: DeviceState, item: OutboxItem): number {
  if (item.patches.length === 0) return item.media.length;
  return sumOf(groupsOf(item), (group) => (group[0] && isExpendable(state, group[0]) ? 0 : group.length));
}

/** What is not yet on the server. Every screen has its answer from here, through the snapshot. */
export function findUnsentWork(state: DeviceState): UnsentWork {
  const files = splitSavedFiles(state.local);
  const changesIn = (items: readonly OutboxItem[]): number =>
    sumOf(items, (item) => countChanges(state, item));
  const queued = changesIn(state.outbox) + files.waiting.length;
  const waiting = state.pull.wasSubscribed ? queued : changesIn(sendableItems(state));
  const held = sumOf(state.notSaved, ({ records }) => records.length);
  const refusedFiles = files.refused.length;
  return {
    unsent: queued + held + refusedFiles + state.conflicts.length,
    waiting,
    awaitingPlan: queued - waiting,
    held,
    refusedFiles,
  };
}
