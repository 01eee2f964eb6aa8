import {
  applyPatch,
  compareVersions,
  isBasedOn,
  isLive,
  isSameStamp,
  RECORD_KINDS,
  type Patch,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { findConflicts } from '../conflicts/findConflicts';
import { forEachInSteps, type Steps } from '../async/steps';
import { appended } from '../store/appended';
import { composeChain, itemOf, patchChains, replacePatches } from '../store/outbox';
import type { DeviceState, NewConflict, OutboxItem } from '../store/types';
import { mergeVersions } from '../conflicts/mergeVersions';

/** Whether a server that holds `record` would take the patch. */
export function wouldApplyTo(patch: Patch, record: Patch | undefined): boolean {
  return isBasedOn(patch, record) && (!record || compareVersions(patch, record) > 0);
}

/** Keeps the items that lost all their patches but still name URLs, which the server has yet to download. */
function keepDownloads(before: readonly OutboxItem[], after: readonly OutboxItem[]): readonly OutboxItem[] {
  if (after.length === before.length) return after;
  const left = new Map(after.map((item) => [item.position, item]));
  return before
    .filter(({ position, media }) => left.has(position) || media.length > 0)
    .map((item) => left.get(item.position) ?? { ...item, ...itemOf({ ...item, patches: [] }, item.savedAt) });
}

/**
 * The outbox without the patches that the server turns out to hold, and with the others based on what it holds now.
 * Every conflict between two devices is settled here, on the one whose change comes second, and that one keeps
 * what lost.
 */
export function* rebaseOutbox(
  state: DeviceState,
  onServer: (kind: RecordKind, id: string) => RecordOf | undefined,
): Steps<DeviceState> {
  const { outbox, mirror } = state;
  const replacements = new Map<Patch, Patch | undefined>();
  const found: NewConflict[] = [];

  function rebase(
    kind: RecordKind,
    unsent: Patch[],
    start: RecordOf | undefined,
    held: RecordOf | undefined,
  ): void {
    let [base, theirs] = [start, held];
    // An object's patches are merged as one, since it wins or loses whole. Those of other records are merged one by
    // one and keep their places, since the saves between may depend on them.
    for (const patches of kind === 'objects' ? [unsent] : unsent.map((patch) => [patch])) {
      const changed = composeChain(kind, patches);
      const mine = applyPatch(kind, base, changed);
      // The server may have neither the record nor a tombstone, as for a row that a feed removed. An edit adds it
      // again.
      const addedAgain = isLive(mine) ? mine : undefined;
      const merged = theirs ? mergeVersions(kind, { base, changed, mine, theirs }) : addedAgain;
      for (const patch of patches) replacements.set(patch, undefined);
      // The merged patch takes the last one's place, since it may need a property that was added after the first.
      replacements.set(patches[patches.length - 1] as Patch, merged);
      const outcome = merged ? applyPatch(kind, theirs, merged) : theirs;
      // A record that this device made has no base. Its first patch is what every version started from.
      if (theirs && outcome) found.push(...findConflicts(base ?? patches[0], [mine, theirs], outcome));
      [base, theirs] = [mine, outcome];
    }
  }

  for (const kind of RECORD_KINDS) {
    yield* forEachInSteps([...patchChains(outbox, kind)], ([id, chain]) => {
      const theirs = onServer(kind, id);
      // The server may hold some of the patches already, if its answer was lost.
      const storedCount = chain.findLastIndex((patch) => isSameStamp(patch, theirs)) + 1;
      for (const stored of chain.slice(0, storedCount)) replacements.set(stored, undefined);
      const unsent = chain.slice(storedCount);
      if (!unsent[0] || wouldApplyTo(unsent[0], theirs)) return;
      rebase(kind, unsent, storedCount > 0 ? theirs : mirror[kind].get(id), theirs);
    });
  }
  const rebased = yield* replacePatches(outbox, (patch) =>
    replacements.has(patch) ? replacements.get(patch) : patch,
  );
  return { ...state, outbox: keepDownloads(outbox, rebased), conflicts: appended(state.conflicts, found) };
}
