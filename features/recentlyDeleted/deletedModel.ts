import {
  DAY_MS,
  groupBy,
  LIMITS,
  sumOf,
  type DataObject,
  type Presence,
  type RecordBase,
} from '@rowlark/core';
import { descending } from 'd3-array';
import type { TFunction } from 'i18next';
import type { Change } from '../../services/store/save';
import type { AccountSnapshot, ClassData } from '../../services/store/snapshot';

/** A whole class, or objects of a class that is still there. */
export interface Deletion {
  dataClass: ClassData;
  objects: readonly DataObject[];
}

export type DeletedItem =
  | ({ kind: 'class' | 'heading'; key: string; daysLeft: number } & Deletion)
  | { kind: 'object'; key: string; dataClass: ClassData; object: DataObject };

function isWholeClass({ dataClass }: Deletion): boolean {
  return dataClass.presence === 'deleted';
}

/** The records that restoring it brings back. A class's objects follow their class. */
export function recordsOf(deletion: Deletion): readonly RecordBase[] {
  return isWholeClass(deletion) ? [deletion.dataClass] : deletion.objects;
}

function deletedAt(deletion: Deletion): string {
  return (recordsOf(deletion)[0] as RecordBase).updatedAt;
}

function daysLeftAfter(instant: string, now: number): number {
  const passed = Math.max(Math.floor((now - Date.parse(instant)) / DAY_MS), 0);
  // What is overdue stays, and can be restored, until the server has emptied it.
  return Math.max(LIMITS.recentlyDeletedDays - passed, 1);
}

function newestFirst<T>(items: T[], instantOf: (item: T) => string): T[] {
  return items.sort((a, b) => descending(instantOf(a), instantOf(b)));
}

/** Objects that were deleted together stay together. Those deleted one by one are gathered by the day. */
function deletionsIn(dataClass: ClassData, now: number): Deletion[] {
  const saves = [...groupBy(dataClass.deletedObjects, ({ changeId }) => changeId).values()];
  const singles = newestFirst(
    saves.filter(({ length }) => length === 1).flat(),
    ({ updatedAt }) => updatedAt,
  );
  const days = groupBy(singles, ({ updatedAt }) => daysLeftAfter(updatedAt, now));
  return [...saves.filter(({ length }) => length > 1), ...days.values()].map((objects) => ({
    dataClass,
    objects,
  }));
}

export function listDeletions(
  { classes, deletedClasses }: Pick<AccountSnapshot, 'classes' | 'deletedClasses'>,
  now: number,
): Deletion[] {
  const whole = deletedClasses.map((dataClass) => ({ dataClass, objects: dataClass.objects }));
  return newestFirst([...whole, ...classes.flatMap((dataClass) => deletionsIn(dataClass, now))], deletedAt);
}

export function layOutDeletions(deletions: readonly Deletion[], now: number): DeletedItem[] {
  const items: DeletedItem[] = [];
  for (const deletion of deletions) {
    const { dataClass, objects } = deletion;
    const daysLeft = daysLeftAfter(deletedAt(deletion), now);
    if (isWholeClass(deletion)) {
      items.push({ kind: 'class', key: `class ${dataClass.id}`, daysLeft, ...deletion });
    } else {
      items.push({ kind: 'heading', key: `from ${objects[0]?.id}`, daysLeft, ...deletion });
      for (const object of objects) items.push({ kind: 'object', key: object.id, dataClass, object });
    }
  }
  return items;
}

/** What is chosen, class by class. Ids of what is no longer deleted count for nothing. */
export function chosenDeletions(deletions: readonly Deletion[], ids: ReadonlySet<string>): Deletion[] {
  return [...new Set(deletions.map(({ dataClass }) => dataClass))].flatMap((dataClass) => {
    const whole = { dataClass, objects: dataClass.objects };
    if (isWholeClass(whole)) return ids.has(dataClass.id) ? [whole] : [];
    const objects = dataClass.deletedObjects.filter(({ id }) => ids.has(id));
    return objects.length > 0 ? [{ dataClass, objects }] : [];
  });
}

function byKind(deletions: readonly Deletion[]): Record<'classes' | 'objects', Deletion[]> {
  return {
    classes: deletions.filter(isWholeClass),
    objects: deletions.filter((part) => !isWholeClass(part)),
  };
}

export function changeTo(presence: Presence, deletions: readonly Deletion[]): Change {
  const { classes, objects } = byKind(deletions);
  const editsOf = (parts: Deletion[]): { id: string; presence: Presence }[] =>
    parts.flatMap(recordsOf).map(({ id }) => ({ id, presence }));
  return { classes: editsOf(classes), objects: editsOf(objects) };
}

/** "1 class and 12 objects" */
export function describeDeletions(deletions: readonly Deletion[], t: TFunction): string {
  const parts = byKind(deletions);
  const classes = t('records.classes', { count: parts.classes.length });
  const objects = t('common.objectCount', {
    count: sumOf(parts.objects, (part) => part.objects.length),
  });
  if (parts.classes.length === 0) return objects;
  return parts.objects.length === 0 ? classes : t('recentlyDeleted.both', { classes, objects });
}
