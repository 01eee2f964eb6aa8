import {
  compareVersions,
  isBasedOn,
  isSameStamp,
  RECORD_KINDS,
  type Patch,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../steps';
import { composeChain, patchChains, replacePatches } from '../store/outbox';
import type { DeviceState, OutboxItem } from '../store/types';
import { mergeVersions } from './mergeVersions';

/** Whether a server that holds `record` would take the patch. */
export function followsOn(patch: Patch, record: Patch | undefined): boolean {
  return isBasedOn(patch, record) && (!record || compareVersions(patch, record) > 0);
}

/**
 * The outbox without the patches that the server turns out to hold, and with the others based on what it holds now.
 * Every conflict between two devices is settled here, on the one whose change comes second.
 */
export function* rebaseOutbox(
  { outbox, mirror, visible }: DeviceState,
  onServer: (kind: RecordKind, id: string) => RecordOf | undefined,
): Steps<readonly OutboxItem[]> {
  const replacements = new Map<Patch, Patch | undefined>();

  function rebase(kind: RecordKind, id: string, unsent: Patch[]): Patch | undefined {
    const [mine, theirs] = [visible[kind].get(id) as RecordOf, onServer(kind, id)];
    // The server soon forgets what a feed has removed.
    if (!theirs) return mine.presence === 'live' ? mine : undefined;
    return mergeVersions(kind, {
      base: mirror[kind].get(id),
      changed: composeChain(kind, unsent),
      mine,
      theirs,
    });
  }

  for (const kind of RECORD_KINDS) {
    yield* forEachInSteps([...patchChains(outbox, kind)], ([id, chain]) => {
      const theirs = onServer(kind, id);
      const unsent = chain.splice(chain.findLastIndex((patch) => isSameStamp(patch, theirs)) + 1);
      for (const stored of chain) replacements.set(stored, undefined);
      if (!unsent[0] || followsOn(unsent[0], theirs)) return;
      for (const patch of unsent) replacements.set(patch, undefined);
      // In the last one's place, since it may need a property that was added after the first.
      replacements.set(unsent[unsent.length - 1] as Patch, rebase(kind, id, unsent));
    });
  }
  return yield* replacePatches(outbox, (patch) =>
    replacements.has(patch) ? replacements.get(patch) : patch,
  );
}
