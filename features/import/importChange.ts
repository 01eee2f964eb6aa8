import { isMediaKind, sumOf, type Edit, type MediaSource } from '@rowlark/core';
import { mediaAt, propertyEditsFor, rememberPlan, type CheckedTable } from '../../services/importing';
import { additionOf, originCodecFor, updateOf, type Match } from '../../services/importing/recognition';
import { forEachInSteps, type Steps } from '../../services/async/steps';
import type { Change, SaveResult } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import { drawUpLedger, isAnswered, verdictOn, type Ledger, type Review } from './ledger';
import { lateLinksOf, objectsOfRows, withRowLinks } from './rowLinks';

/** The class that an import goes into. A new one has only its id and name so far. */
type TargetClass = Pick<ClassData, 'id' | 'name' | 'properties' | 'views' | 'objects' | 'importPlans'>;

/** An import so far. Each "Import the rest" adds a save. */
export interface ImportRecord {
  into: TargetClass;
  review: Review;
  /** Pasted text has none. */
  fileName?: string;
  /** How many objects each save added for it. */
  saves: Pick<SaveResult, 'added'>[];
}

export function newTargetClass(id: string, name: string): TargetClass {
  return { id, name, properties: [], views: [], objects: [], importPlans: [] };
}

/** What the saves so far, and one more with `room`, make of each line. The other rows count as past the cap. */
export function ledgerOf({ review, saves }: ImportRecord, room = 0): Ledger {
  return drawUpLedger(review, { room: sumOf(saves, ({ added }) => added) + room, isSaved: true });
}

/** A key that repeats, or that the user found to name two things, would mislead the next import. */
function keyToRemember(review: Review): string | null {
  const hasMisled = [...review.matches].some(
    ([row, { isByKey }]) => isByKey && verdictOn(review, row) === 'add',
  );
  return review.keyRepeats || hasMisled ? null : review.keyPropertyId;
}

/** Only the addresses that an edit writes are downloaded. */
function mediaWrittenBy(edits: ReadonlyMap<number, Edit<'objects'>>, reading: CheckedTable): MediaSource[] {
  const columns = reading.columns
    .filter(({ property }) => isMediaKind(property.type))
    .map((column) => ({
      ...column,
      values: column.values.map((_, row) => edits.get(row)?.values?.[column.property.id] ?? null),
    }));
  return mediaAt({ ...reading, columns }, [...edits.keys()]);
}

/** The next save of an import: the rows that fit in `room`, and the first time all else that it changes. */
export function* nextChange(record: ImportRecord, room: number): Steps<Change> {
  const { into, review, saves, fileName = '' } = record;
  const { reading, matches } = review;
  const [before, after] = [ledgerOf(record), ledgerOf(record, room)];
  const [objectsBefore, objectsAfter] = [objectsOfRows(review, before), objectsOfRows(review, after)];
  const codec = originCodecFor(reading, into);
  const isFirst = saves.length === 0;

  function editOf(row: number): Edit<'objects'> {
    const verdict = verdictOn(review, row);
    if (verdict === 'add')
      return { id: reading.rowIds?.[row], classId: into.id, ...additionOf(reading, row, codec) };
    const answer = { verdict, isGiven: isAnswered(review, row) };
    return updateOf(reading, row, matches.get(row) as Match, answer, codec);
  }

  // "The same" is stored even where it changes no value, so that the next import need not ask again.
  const confirmed = after.groups.known.filter(
    (row) => isFirst && isAnswered(review, row) && matches.get(row)?.differences.length,
  );
  const saved = new Set(isFirst ? [] : [...before.toAdd, ...before.toUpdate]);
  const inFileOrder = [...after.toAdd, ...after.toUpdate, ...confirmed].sort((a, b) => a - b);
  const edits = new Map<number, Edit<'objects'>>();
  const objects: Edit<'objects'>[] = [];
  yield* forEachInSteps(inFileOrder, (row) => {
    if (saved.has(row)) {
      objects.push(...lateLinksOf(editOf(row), objectsBefore, objectsAfter));
      return;
    }
    for (const { id, classId, values } of after.newTargets.get(row) ?? [])
      objects.push({ id, classId, values });
    const edit = withRowLinks(editOf(row), objectsAfter, codec);
    edits.set(row, edit);
    objects.push(edit);
  });

  const change = { objects, media: mediaWrittenBy(edits, reading), importedFrom: fileName };
  if (!isFirst) return change;
  const importPlans = rememberPlan(into.importPlans, {
    ...reading.plan,
    keyPropertyId: keyToRemember(review),
  });
  return {
    classes: [{ id: into.id, name: into.name, importPlans }],
    ...propertyEditsFor(reading, into),
    ...change,
  };
}

function countObjects({ toAdd, newTargets }: Ledger): number {
  return toAdd.length + [...newTargets.values()].flat().length;
}

/** The records after one more save, which has room for `room` objects and gives it to the first ones first. */
export function afterSave(records: readonly ImportRecord[], room: number): ImportRecord[] {
  let left = room;
  return records.map((record) => {
    const added = countObjects(ledgerOf(record, left)) - countObjects(ledgerOf(record));
    left -= added;
    return { ...record, saves: [...record.saves, { added }] };
  });
}

/** The next save of several imports at once, such as a workbook's sheets. */
export function* nextJointChange(records: readonly ImportRecord[], room: number): Steps<Change> {
  const changes: Change[] = [];
  for (const [index, { saves }] of afterSave(records, room).entries())
    changes.push(yield* nextChange(records[index] as ImportRecord, saves.at(-1)?.added ?? 0));
  return {
    classes: changes.flatMap(({ classes = [] }) => classes),
    properties: changes.flatMap(({ properties = [] }) => properties),
    views: changes.flatMap(({ views = [] }) => views),
    objects: changes.flatMap(({ objects = [] }) => objects),
    media: changes.flatMap(({ media = [] }) => media),
    importedFrom: changes[0]?.importedFrom,
  };
}

/** "reading_list (2).csv" gives "Reading list". Account numbers and time stamps are left out. */
export function classNameFromFile(fileName: string): string {
  const words = fileName
    .replace(/(?: \(\d+\))?\.\w+$/, '')
    .replace(/_+|(?<=\D)-+|-+(?=\D)/g, ' ')
    .replace(/ (?:[A-Z]{2})?\d{8,}\b/g, '')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
