import {
  createRecordSets,
  isLive,
  pendingAssetFor,
  RECORD_KINDS,
  setOf,
  type MediaAsset,
  type RecordSets,
} from '@rowlark/core';
import { runNow } from '../async/steps';
import { visibleChangesFor } from './deviceState';
import { canRetry, retryEntries } from './retrying';
import { createSnapshotReader, type ClassData } from './snapshot';
import type { DeviceState, NotSavedEntry } from './types';

export interface HeldOverlay {
  classes: readonly ClassData[];
  included: readonly NotSavedEntry[];
  /** Values that their property can no longer hold, and changes to a class that is deleted. */
  leftOut: readonly NotSavedEntry[];
}

/** A copy of the records, as they would be after a retry that the server took. */
function recordsAfterRetry(state: DeviceState, entries: readonly NotSavedEntry[]): RecordSets {
  const retry = runNow(retryEntries({ ...state, notSaved: entries }, entries, 0));
  const changes = runNow(visibleChangesFor(state, { outbox: retry?.outbox }));
  const records = createRecordSets();
  for (const kind of RECORD_KINDS) {
    const copies = setOf(records, kind);
    for (const record of state.visible[kind].all()) copies.set(record.id, record);
    changes[kind].forEach((record, id) => copies.set(id, record));
  }
  return records;
}

/**
 * The classes with what waits in Not saved laid over them, for an export or backup. A deletion that waits there is
 * left out, so that the file lacks nothing.
 */
export function withHeldChanges(state: DeviceState, shown: readonly ClassData[]): HeldOverlay {
  const entries = state.notSaved
    .map((entry) => ({ ...entry, records: entry.records.filter(isLive) }))
    .filter(({ records }) => records.length > 0);
  const retriable = entries.filter(
    (entry) => canRetry(entry) && state.visible.classes.get(entry.classId)?.presence !== 'erased',
  );
  if (retriable.length === 0) return { classes: shown, included: [], leftOut: entries };
  const { classes } = createSnapshotReader().read(
    { ...state, visible: recordsAfterRetry(state, retriable) },
    0,
  );
  const included = retriable.filter(({ classId }) => classes.some(({ id }) => id === classId));
  return { classes, included, leftOut: entries.filter((entry) => !included.includes(entry)) };
}

/** The assets with those whose URL has not reached the server, so that a file can name it. */
export function withUnsentAssets({
  assets,
  outbox,
  notSaved,
}: Pick<DeviceState, 'assets' | 'outbox' | 'notSaved'>): ReadonlyMap<string, MediaAsset> {
  const unsent = [...outbox, ...notSaved].flatMap(({ media }) => media.map(pendingAssetFor));
  if (unsent.length === 0) return assets;
  return new Map([...unsent.map((asset) => [asset.key, asset] as const), ...assets]);
}
