import {
  byCreation,
  hasContent,
  isLive,
  isUnderstood,
  memoize,
  sumOf,
  totalUsage,
  type MediaAsset,
  type RecordSets,
  type UserProfile,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import type { Steps } from '../async/steps';
import { createCalculations } from './calculations';
import { createClassReader, type ClassData, type ClassReader } from './classData';
import { visibleAccount } from './deviceState';
import { createLinker } from './links';
import { systemClock, type Clock } from './serverClock';
import type { DeviceState, NotSavedEntry, OpenConflict, OutboxItem } from './types';
import { findUnsentWork, type UnsentWork } from './unsent';

export type { ClassData };

export interface AccountSnapshot extends UnsentWork {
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
  notSaved: readonly NotSavedEntry[];
  conflicts: readonly OpenConflict[];
  lastEntry: DeviceState['lastEntry'];
  /**
   * Every record as it is stored, deleted ones too. These sets are changed in place, so an old snapshot shows
   * today's.
   */
  records: RecordSets;
  local: ReadonlyMap<string, unknown>;
}

export interface SnapshotReader {
  /** Makes the next `read` quick. */
  prepare(state: DeviceState): Steps<void>;
  read(state: DeviceState, now: number): AccountSnapshot;
  /** Whether the passing of time alone has changed what the last `read` showed. */
  isOutdated(): boolean;
}

/** Makes the immutable picture that screens read, redoing only the classes that changed. */
export function createSnapshotReader(clock: Clock = systemClock): SnapshotReader {
  const readers = new Map<string, ClassReader>();
  const readerOf = memoize<string, ClassReader>(createClassReader, readers);
  const calculations = createCalculations();
  const withLinks = createLinker();
  // The same classes give the same list, so that a form's draft or a sync round renders no list of them again.
  const listOf = memoizeOne((...classes: ClassData[]) => classes);
  return {
    isOutdated: () => calculations.areOutdatedAt(clock.now()),

    *prepare({ visible }) {
      for (const id of readers.keys()) if (!hasContent(visible.classes.get(id))) readers.delete(id);
      for (const { id } of visible.classes.all().filter(hasContent)) yield* readerOf(id).prepare(visible, id);
    },

    read(state, now) {
      const stored = state.visible.classes.all().filter(hasContent);
      const classes = stored
        .filter((dataClass) => isUnderstood('classes', dataClass))
        .sort(byCreation)
        .map((dataClass) => readerOf(dataClass.id).read(state.visible, dataClass));
      const all = withLinks(calculations.attach(classes, clock.now()));
      const { isSubscribed, cap, usage } = visibleAccount(state, now);
      return {
        profile: state.pull.profile,
        hasPulled: state.pull.cursor !== null,
        pulledSoFar: sumOf(state.inbox, ({ page }) => page.objects.length),
        canWrite: isSubscribed,
        cap,
        usedObjects: totalUsage(usage.values()).liveObjects,
        classes: listOf(...all.filter(isLive)),
        deletedClasses: all.filter(({ presence }) => presence === 'deleted'),
        newerClassCount: stored.length - all.length,
        assets: state.assets,
        outbox: state.outbox,
        ...findUnsentWork(state),
        notSaved: state.notSaved,
        conflicts: state.conflicts,
        lastEntry: state.lastEntry,
        records: { ...state.visible },
        local: state.local,
      };
    },
  };
}
