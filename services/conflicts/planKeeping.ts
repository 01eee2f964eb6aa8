import {
  createId,
  hasContent,
  mergeValues,
  type Edit,
  type Property,
  type RecordSets,
  type WrittenValues,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import type { Change } from '../store/save';
import type { OpenConflict } from '../store/types';
import { agreeAt, isBlankAt, writtenAt } from '../store/writtenValues';
import { joinValues } from './joinValues';

/**
 * "both" keeps the winning values too, in a second object if need be. "replaced" puts the losing values in their
 * place.
 */
export type Keeping = 'both' | 'replaced';

/** Sorts the lost values into those that fit into the object as it is now, and those that need a second object. */
export function fitInto(
  current: WrittenValues,
  { lost, base }: OpenConflict,
  { properties }: RecordSets,
): { fitting: WrittenValues; clashing: Property[] } {
  let fitting = writtenAt(lost, []);
  const clashing: Property[] = [];
  for (const id in lost.values) {
    const property = properties.get(id);
    if (!hasContent(property) || agreeAt(current, lost, id)) continue;
    const isFree = isBlankAt(current, id) || agreeAt(current, base, id);
    if (!isFree && isBlankAt(lost, id)) continue;
    const fitted = isFree ? writtenAt(lost, [id]) : joinValues(property, current, lost, base);
    if (fitted) fitting = mergeValues(fitting, fitted);
    else clashing.push(property);
  }
  return { fitting, clashing };
}

/** False where there is nothing to bring back, or no class to bring it to. */
export function canKeep({ classId, objectId }: OpenConflict, { classes }: RecordSets): boolean {
  return objectId !== undefined && hasContent(classes.get(classId));
}

/** The change that brings back what the conflicts hold, and the objects that it writes for each. */
export function* planKeeping(
  conflicts: readonly OpenConflict[],
  keeping: Keeping,
  records: RecordSets,
): Steps<{ change: Change; objectIds: Map<OpenConflict, string[]> }> {
  const objects: Edit<'objects'>[] = [];
  const objectIds = new Map<OpenConflict, string[]>();
  // An object may be in several conflicts, so each one builds on what the earlier ones planned.
  const planned = new Map<string, WrittenValues>();

  yield* forEachInSteps(conflicts, (conflict) => {
    const { classId, objectId: id = '', lost, removed } = conflict;
    if (!canKeep(conflict, records)) return;
    const stored = records.objects.get(id);
    const current = planned.get(id) ?? (hasContent(stored) ? stored : undefined);
    objectIds.set(conflict, [id]);
    if (!current) {
      const { values, writtenAs } = removed ?? lost;
      objects.push({
        id,
        classId,
        values,
        writtenAs,
        createdAt: removed?.createdAt,
        origin: removed?.origin,
      });
      planned.set(id, { values, writtenAs });
      return;
    }
    const { fitting, clashing } =
      keeping === 'both' ? fitInto(current, conflict, records) : { fitting: lost, clashing: [] };
    objects.push({ id, ...fitting });
    planned.set(id, mergeValues(current, fitting));
    if (clashing.length === 0) return;
    const second = { id: createId(), classId, ...mergeValues(current, lost) };
    objects.push(second);
    objectIds.set(conflict, [id, second.id]);
  });

  const classes = [...new Set([...objectIds.keys()].map(({ classId }) => classId))]
    .filter((id) => records.classes.get(id)?.presence === 'deleted')
    .map((id) => ({ id }));
  return { change: { classes, objects }, objectIds };
}
