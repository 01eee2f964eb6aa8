import {
  byCreation,
  hasContent,
  isLive,
  isUnderstood,
  memoize,
  sumOf,
  totalUsage,
  type MediaAsset,
  type UserProfile,
} from '@rowlark/core';
import type { Steps } from '../steps';
import { isFeedOwned } from './batches';
import { createClassReader, type ClassData, type ClassReader } from './classData';
import { visibleAccount } from './deviceState';
import { createLinker } from './links';
import { sendableItems } from './outbox';
import type { DeviceState, NotSavedEntry, OutboxItem } from './types';

export type { ClassData };

/** Local entries whose key starts with this count as work that the server does not have yet. */
export const UNSENT_LOCAL_PREFIX = 'unsent:';

export interface AccountSnapshot {
  profile: UserProfile;
  /** False until the account's data has arrived on this device for the first time. */
  hasPulled: boolean;
  /** How many objects of a long pull have arrived. They show once all have. */
  pulledSoFar: number;
  canWrite: boolean;
  cap: number;
  usedObjects: number;
  /** In creation order. */
  classes: readonly ClassData[];
  deletedClasses: readonly ClassData[];
  /** How many classes are in neither list, because they need a newer Rowlark. */
  newerClassCount: number;
  assets: ReadonlyMap<string, MediaAsset>;
  outbox: readonly OutboxItem[];
  /** How many of the user's changes are still on their way to the server. */
  waiting: number;
  notSaved: readonly NotSavedEntry[];
  local: ReadonlyMap<string, unknown>;
}

const countHandPatches = memoize(
  ({ patches }: OutboxItem) => patches.filter((patch) => !isFeedOwned(patch)).length,
  new WeakMap(),
);

function countWaiting(state: DeviceState): number {
  const files = [...state.local.keys()].filter((key) => key.startsWith(UNSENT_LOCAL_PREFIX));
  return sumOf(sendableItems(state), countHandPatches) + files.length;
}

interface SnapshotReader {
  /** Makes the next `read` quick. */
  prepare(state: DeviceState): Steps<void>;
  read(state: DeviceState, now: number): AccountSnapshot;
}

/** Makes the immutable picture that screens read, redoing only the classes that changed. */
export function createSnapshotReader(): SnapshotReader {
  const readers = new Map<string, ClassReader>();
  const readerOf = memoize<string, ClassReader>(createClassReader, readers);
  const withLinks = createLinker();
  return {
    *prepare({ visible }) {
      for (const id of readers.keys()) if (!hasContent(visible.classes.get(id))) readers.delete(id);
      for (const { id } of visible.classes.all().filter(hasContent)) yield* readerOf(id).prepare(visible, id);
    },

    read(state, now) {
      const stored = state.visible.classes.all().filter(hasContent);
      const all = withLinks(
        stored
          .filter((dataClass) => isUnderstood('classes', dataClass))
          .sort(byCreation)
          .map((dataClass) => readerOf(dataClass.id).read(state.visible, dataClass)),
      );
      const { isSubscribed, cap, usage } = visibleAccount(state, now);
      return {
        profile: state.pull.profile,
        hasPulled: state.pull.cursor !== null,
        pulledSoFar: sumOf(state.inbox, ({ page }) => page.objects.length),
        canWrite: isSubscribed,
        cap,
        usedObjects: totalUsage(usage.values()).liveObjects,
        classes: all.filter(isLive),
        deletedClasses: all.filter(({ presence }) => presence === 'deleted'),
        newerClassCount: stored.length - all.length,
        assets: state.assets,
        outbox: state.outbox,
        waiting: countWaiting(state),
        notSaved: state.notSaved,
        local: state.local,
      };
    },
  };
}

/** Whether removing the account's data from this device would lose anything. */
export function hasUnsentWork({ waiting, notSaved }: AccountSnapshot): boolean {
  return waiting > 0 || notSaved.length > 0;
}
