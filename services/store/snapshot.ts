import {
  byCreation,
  capOf,
  isLive,
  isUnderstood,
  sumOf,
  type MediaAsset,
  type UserProfile,
} from '@rowlark/core';
import { isFeedOwned } from './batches';
import { createClassReader, type ClassData } from './classData';
import { canWrite } from './deviceState';
import { sendableItems } from './outbox';
import type { DeviceState, NotSavedEntry, OutboxItem } from './types';

export type { ClassData };

/** Local entries whose key starts with this count as work that the server does not have yet. */
export const UNSENT_LOCAL_PREFIX = 'unsent:';

export interface AccountSnapshot {
  profile: UserProfile;
  /** False until the account's data has arrived on this device for the first time. */
  hasPulled: boolean;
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

function countWaiting(state: DeviceState): number {
  const records = sendableItems(state).reduce(
    (sum, item) => sum + item.records.filter((record) => !isFeedOwned(record)).length,
    0,
  );
  return records + [...state.local.keys()].filter((key) => key.startsWith(UNSENT_LOCAL_PREFIX)).length;
}

/** Makes the immutable picture that screens read, redoing only the classes that changed. */
export function createSnapshotReader(): (state: DeviceState, now: number) => AccountSnapshot {
  let classReaders = new Map<string, ReturnType<typeof createClassReader>>();
  return (state, now) => {
    const earlierReaders = classReaders;
    classReaders = new Map();
    const stored = state.visible.classes.all().filter(({ presence }) => presence !== 'erased');
    const all = stored
      .filter((dataClass) => isUnderstood('classes', dataClass))
      .sort(byCreation)
      .map((dataClass) => {
        const read = earlierReaders.get(dataClass.id) ?? createClassReader();
        classReaders.set(dataClass.id, read);
        return read(state.visible, dataClass);
      });
    const classes = all.filter(isLive);
    return {
      profile: state.pull.profile,
      hasPulled: state.pull.cursor !== null,
      canWrite: canWrite(state.pull, now),
      cap: capOf(state.pull.profile),
      usedObjects: sumOf(stored.filter(isLive), ({ id }) => state.visible.objects.countLive(id)),
      classes,
      deletedClasses: all.filter(({ presence }) => presence === 'deleted'),
      newerClassCount: stored.length - all.length,
      assets: state.assets,
      outbox: state.outbox,
      waiting: countWaiting(state),
      notSaved: state.notSaved,
      local: state.local,
    };
  };
}

/** Whether removing the account's data from this device would lose anything. */
export function hasUnsentWork({ waiting, notSaved }: AccountSnapshot): boolean {
  return waiting > 0 || notSaved.length > 0;
}
