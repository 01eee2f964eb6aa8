import { classIdOf, hasContent, isSameStamp } from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { appended } from '../store/appended';
import { patchChains, replacePatches } from '../store/outbox';
import type { DeviceState, RecordChanges } from '../store/types';
import { writtenAt } from '../store/writtenValues';

/**
 * Deleting a class for good holds only for the class as this device knew it. Where a pull shows that another one has
 * worked on it meanwhile, the erasure leaves the outbox and the user is told.
 */
export function* withdrawErasures(state: DeviceState, pulled: RecordChanges): Steps<DeviceState> {
  const { outbox, mirror, visible } = state;
  const erasing = [...patchChains(outbox, 'classes').keys()].filter(
    (id) => visible.classes.get(id)?.presence === 'erased',
  );
  if (erasing.length === 0) return state;

  const workedOn = new Set<string>();
  for (const kind of ['classes', 'objects'] as const) {
    const chains = patchChains(outbox, kind);
    yield* forEachInSteps(pulled[kind], ([id, record]) => {
      if (!hasContent(record) || !erasing.includes(classIdOf(record))) return;
      const known = [mirror[kind].get(id), ...(chains.get(id) ?? [])];
      if (!known.some((version) => isSameStamp(version, record))) workedOn.add(classIdOf(record));
    });
  }
  const nothing = writtenAt(undefined, []);
  return {
    ...state,
    outbox: yield* replacePatches(outbox, (patch, { kind }) =>
      kind === 'classes' && patch.presence === 'erased' && workedOn.has(patch.id) ? undefined : patch,
    ),
    conflicts: appended(
      state.conflicts,
      [...workedOn].map((classId) => ({ classId, lost: nothing, base: nothing })),
    ),
  };
}
