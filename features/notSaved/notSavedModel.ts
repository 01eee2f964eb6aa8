import {
  byOrder,
  createId,
  createShortId,
  groupBy,
  isCalculated,
  isLive,
  isUnderstood,
  readValue,
  type Presence,
  type Property,
  type StoredObject,
  type Value,
  type Values,
} from '@rowlark/core';
import { withLinkTargets } from '../../services/store/links';
import { needsAPerson } from '../../services/store/retrying';
import type { Change } from '../../services/store/save';
import type { AccountSnapshot, ClassData } from '../../services/store/snapshot';
import type { NotSavedEntry, NotSavedReason } from '../../services/store/types';

/** All that one class has waiting for one reason. */
export interface HeldChanges extends Pick<NotSavedEntry, 'classId' | 'className' | 'reason' | 'detail'> {
  key: string;
  entries: NotSavedEntry[];
  properties: Property[];
  /** Those that were added or edited. */
  objects: { id: string; values: Values }[];
}

interface RescuedColumn {
  property: Property;
  /** One for each object. */
  values: Value[];
}

/** Keeps every value: also those of a deleted property, and as text those that a new type cannot hold. */
function rescueColumn(property: Property, objects: readonly StoredObject[]): RescuedColumn | undefined {
  if (!isUnderstood('properties', property)) return undefined;
  const written = objects.map(({ values }) => values[property.id] ?? null);
  const isBlank = written.every((value) => value === null);
  if (isBlank && (!isLive(property) || isCalculated(property))) return undefined;

  const read = objects.map((object, row) => (written[row] === null ? null : readValue(object, property)));
  const losesValues = read.some((value, row) => value === null && written[row] !== null);
  if (!losesValues) return { property, values: read };
  return {
    property: { ...property, type: 'text', format: null },
    values: written.map((value) => (value === null ? null : String(value))),
  };
}

function rescue(
  stored: readonly StoredObject[],
  known: readonly Property[],
): Pick<HeldChanges, 'properties' | 'objects'> {
  const columns = known.flatMap((property) => rescueColumn(property, stored) ?? []);
  return {
    properties: columns.map(({ property }) => property),
    objects: stored.map(({ id }, row) => ({
      id,
      values: Object.fromEntries(columns.map(({ property, values }) => [property.id, values[row] ?? null])),
    })),
  };
}

/** Links find their titles in `classes`. */
export function groupHeldChanges(
  notSaved: readonly NotSavedEntry[],
  classes: readonly ClassData[],
): HeldChanges[] {
  const groups = groupBy(notSaved, ({ classId, reason, detail }) => [classId, reason, detail].join());
  return [...groups].map(([key, entries]) => {
    const { classId, className, reason, detail } = entries[entries.length - 1] as NotSavedEntry;
    const known = new Map(
      entries.flatMap(({ properties }) => properties.map((property) => [property.id, property])),
    );
    const stored = entries.flatMap(({ kind, records }) =>
      kind === 'objects' ? (records as StoredObject[]) : [],
    );
    const properties = [...known.values()]
      .sort(byOrder)
      .map((property) => withLinkTargets(property, classes));
    return {
      key,
      entries,
      classId,
      className,
      reason,
      detail,
      ...rescue(stored.filter(isLive), properties),
    };
  });
}

export type Obstacle = NotSavedReason | 'classGone' | 'classNotSaved';

/** What holds the changes back now. Their class may have been deleted, erased or restored since they were refused. */
export function obstacleTo(
  { classId, reason, entries }: HeldChanges,
  classPresence: Presence | undefined,
  { notSaved, canWrite }: Pick<AccountSnapshot, 'notSaved' | 'canWrite'>,
): Obstacle {
  const wouldAddClass = (entry: NotSavedEntry): boolean =>
    entry.kind === 'classes' &&
    entry.classId === classId &&
    !['classDeleted', 'erasedElsewhere'].includes(entry.reason);
  if (reason === 'propertyChanged') return reason;
  if (classPresence === 'erased' || (!classPresence && !notSaved.some(wouldAddClass))) return 'classGone';
  if (needsAPerson(reason) || entries.some(wouldAddClass)) return reason;
  if (classPresence !== 'live') return classPresence ? 'classDeleted' : 'classNotSaved';
  if (!canWrite) return 'lapsed';
  // With their class and a plan back, they would have gone out if there were room.
  return reason === 'classDeleted' || reason === 'lapsed' ? 'limit' : reason;
}

/** A class with the properties that the held objects had, and with those objects. */
export function changeToNewClass({ entries, properties, objects }: HeldChanges, name: string): Change {
  const classId = createId();
  const columns = properties.map((property) => ({ property, id: createShortId() }));
  return {
    classes: [{ id: classId, name }],
    properties: columns.map(({ property, id }, order) => ({
      id,
      classId,
      order,
      name: property.name,
      type: property.type,
      format: property.format,
    })),
    objects: objects.map(({ values }) => ({
      classId,
      values: Object.fromEntries(columns.map(({ property, id }) => [id, values[property.id] ?? null])),
    })),
    media: entries.flatMap(({ media }) => media),
  };
}
