import {
  applyPatch,
  compareVersions,
  emptyPatch,
  hasContent,
  patchBetween,
  stampAfter,
  type Patch,
  type RecordOf,
} from '@rowlark/core';
import { findConflicts } from '../conflicts/findConflicts';
import { forEachInSteps, type Steps } from '../async/steps';
import { mergeVersions } from '../conflicts/mergeVersions';
import { appended } from './appended';
import { mediaUsedBy } from './mediaUsedBy';
import { noChanges, recordAfter, visibleAccount } from './deviceState';
import { lostValueEntries } from './lostValues';
import { baseOf, isSuperseded, withoutRecords, type NewEntry } from './notSaved';
import { itemOf } from './outbox';
import { StagedAccount } from './stagedAccount';
import type { DeviceState, NewConflict, NotSavedEntry, NotSavedReason, StateChange } from './types';

/**
 * Entries with these reasons stay until the user acts. The others are sent again once a pull shows that they would be
 * taken.
 */
const NEEDS_A_PERSON: readonly NotSavedReason[] = [
  'invalid',
  'needsUpdate',
  'setAside',
  'propertyChanged',
  'erasedElsewhere',
];

export function needsAPerson(reason: NotSavedReason): boolean {
  return NEEDS_A_PERSON.includes(reason);
}

/**
 * An entry for a changed property is only a copy of the lost value. The rest of its edit is saved, so there is
 * nothing to send.
 */
export function canRetry({ reason }: NotSavedEntry): boolean {
  return reason !== 'propertyChanged';
}

/** A held record keeps its stamp, so it still loses to later edits. */
function patchFor(
  record: RecordOf,
  { kind, fields }: NotSavedEntry,
  current: RecordOf | undefined,
): Patch | undefined {
  if (current && isSuperseded(record, current, fields)) return undefined;
  // Other devices may have added to the class while its erasure waited, so it only goes to Recently deleted.
  if (kind === 'classes' && record.presence === 'erased' && hasContent(current))
    return { ...emptyPatch(current, stampAfter(current, record)), presence: 'deleted' };
  const changed = patchBetween(kind, current, record, fields);
  return current && compareVersions(record, current) <= 0
    ? mergeVersions(kind, { base: undefined, changed, mine: record, theirs: current })
    : changed;
}

function* requeue(
  state: DeviceState,
  entries: readonly NotSavedEntry[],
  savedAt: number,
): Steps<StateChange | undefined> {
  if (entries.length === 0) return undefined;
  const queued = noChanges();
  let { outbox } = state;
  const conflicts: NewConflict[] = [];
  for (const entry of entries) {
    const { kind, media } = entry;
    const patches: Patch[] = [];
    yield* forEachInSteps(entry.records, (record) => {
      const current = recordAfter(state.visible, queued, kind, record.id);
      const patch = patchFor(record, entry, current);
      const outcome = patch ? applyPatch(kind, current, patch) : current;
      if (current && outcome)
        conflicts.push(...findConflicts(baseOf(record, entry), [record, current], outcome));
      if (!patch) return;
      patches.push(patch);
      queued[kind].set(record.id, outcome);
    });
    if (patches.length > 0)
      outbox = appended(outbox, [
        itemOf({ kind, patches, media: yield* mediaUsedBy(patches, media) }, savedAt),
      ]);
  }

  const lost: NewEntry[] = [];
  for (const entry of entries) {
    for (const asItWas of entry.properties) {
      const asItIs = state.visible.properties.get(asItWas.id) ?? asItWas;
      lost.push(...(yield* lostValueEntries(state, entry, asItWas, asItIs)));
    }
  }
  const moved = new Set(entries.flatMap(({ records }) => records));
  const staying = yield* withoutRecords(
    state.notSaved,
    (record, entry) => canRetry(entry) && moved.has(record),
  );
  return { outbox, notSaved: appended(staying, lost), conflicts: appended(state.conflicts, conflicts) };
}

export function retryEntries(
  state: DeviceState,
  entries: readonly NotSavedEntry[],
  savedAt: number,
): Steps<StateChange | undefined> {
  const chosen = state.notSaved.filter((entry) => canRetry(entry) && entries.includes(entry));
  return requeue(state, chosen, savedAt);
}

/** Queues, in order, whatever the account now has room, a subscription or a class for. */
export function* retryWhatFits(state: DeviceState, now: number): Steps<StateChange | undefined> {
  const account = new StagedAccount(visibleAccount(state, now));
  const fitting: NotSavedEntry[] = [];
  for (const entry of state.notSaved) {
    const [first] = entry.records;
    if (!first || needsAPerson(entry.reason)) continue;
    const admitted = new Set<string>();
    for (const { writes } of account.apply(entry.kind, entry.records, first)) {
      if (writes.length === 0) break;
      for (const { after } of writes) admitted.add(after.id);
      yield 0;
    }
    if (admitted.size > 0)
      fitting.push({ ...entry, records: entry.records.filter(({ id }) => admitted.has(id)) });
  }
  return yield* requeue(state, fitting, now - state.pull.clockOffset);
}
