import { createId, groupBy, isDeepEqual, isLive, type RecordSets } from '@rowlark/core';
import { holdsForAll, type Steps } from '../async/steps';
import type { Change, SaveResult } from '../store/save';
import type { DeviceState } from '../store/types';
import { isBlankAt, writtenAt } from '../store/writtenValues';
import { aroundDifference, cutTo } from './differences';
import { foldedInto } from './folding';
import {
  editedFields,
  pickFields,
  revisionsOf,
  verbOf,
  type Fields,
  type Revision,
  type Verb,
} from './revisions';

/** One save's changes to one class. It is small, and says enough for a line in History. */
export interface HistoryEntry {
  id: string;
  classId: string;
  savedAt: string;
  /** The revision that names the entry in History, with its values cut short. */
  lead: Revision;
  revisionCount: number;
  objectCounts: Partial<Record<Verb, number>>;
  /** Whether all of its objects were given the same values. */
  isUniform: boolean;
  /** How many changes it made to the class and its properties. */
  designCount: number;
  /** How many values went with the property, where the lead deletes one. */
  valueCount?: number;
  importedFrom?: string;
  /** It brought back what had lost to another device. */
  answersConflicts?: boolean;
  /** The entries that it takes back. */
  undoes?: readonly string[];
  /** The undo could not take all of those entries back. */
  isPartial?: boolean;
}

export interface NewEntry {
  entry: HistoryEntry;
  revisions: readonly Revision[];
}

type SaveDetails = Pick<
  HistoryEntry,
  'savedAt' | 'importedFrom' | 'answersConflicts' | 'undoes' | 'isPartial'
>;

const LEAD_VALUES = 3;
const LEAD_CHARACTERS = 200;
const LEAD_CONTEXT = 60;

function isIntended(revision: Revision): boolean {
  return verbOf(revision) !== 'edited' || editedFields(revision).length > 0;
}

function isDesignChange(revision: Revision): boolean {
  if (revision.kind !== 'classes' && revision.kind !== 'properties') return false;
  return verbOf(revision) !== 'edited' || editedFields(revision).some((field) => field !== 'order');
}

/** The first of these that any revision meets picks the lead. A save that meets none makes no entry. */
const LEAD_TESTS: ((revision: Revision) => boolean)[] = [
  (revision) => revision.kind === 'classes' && verbOf(revision) !== 'edited',
  (revision) => revision.kind === 'properties' && verbOf(revision) === 'deleted',
  isDesignChange,
  (revision) => revision.kind === 'objects' && isIntended(revision),
  isIntended,
];

export function cutShort(revision: Revision): Revision {
  const { kind, before, after } = revision;
  function cut(side: Fields, other: Fields | undefined): Fields {
    if (kind !== 'objects') return pickFields(side, ['presence', ...editedFields(revision)]);
    const { values, writtenAs } = writtenAt(side, Object.keys(side.values ?? {}).slice(0, LEAD_VALUES));
    for (const [id, value] of Object.entries(values)) {
      const otherText = String(other?.values?.[id] ?? '');
      if (typeof value === 'string' && Math.max(value.length, otherText.length) > LEAD_CHARACTERS)
        values[id] = cutTo(LEAD_CHARACTERS, aroundDifference(value, otherText, LEAD_CONTEXT)[0]);
    }
    return { presence: side.presence, values, writtenAs };
  }
  return { ...revision, before: before && cut(before, after), after: cut(after, before) };
}

function countValues(lead: Revision, { objects }: RecordSets): number | undefined {
  if (lead.kind !== 'properties' || verbOf(lead) !== 'deleted') return undefined;
  return objects.ofClass(lead.classId).filter((object) => isLive(object) && !isBlankAt(object, lead.id))
    .length;
}

/** One for each class that a save has changed. */
export function* entriesOf(
  change: Change,
  result: SaveResult,
  details: SaveDetails,
  before: DeviceState,
): Steps<NewEntry[]> {
  const all = yield* revisionsOf(change, result, before);
  const entries: NewEntry[] = [];
  for (const [classId, revisions] of groupBy(all, (revision) => revision.classId)) {
    const lead = LEAD_TESTS.map((test) => revisions.find(test)).find(Boolean);
    if (!lead) continue;
    const objects = revisions.filter(({ kind }) => kind === 'objects');
    const counts = [...groupBy(objects, verbOf)].map(([verb, { length }]) => [verb, length]);
    const entry = {
      ...details,
      id: createId(),
      classId,
      lead: cutShort(lead),
      revisionCount: revisions.length,
      objectCounts: Object.fromEntries(counts),
      isUniform: yield* holdsForAll(objects, ({ after }) => isDeepEqual(after.values, lead.after.values)),
      designCount: revisions.filter(isDesignChange).length,
      valueCount: countValues(lead, before.visible),
    };
    entries.push(foldedInto(before.lastEntry, { entry, revisions }));
  }
  return entries;
}
