import { isMediaKind, sumOf, type Edit, type MediaSource } from '@rowlark/core';
import { mediaAt, propertyEditsFor, rememberPlan, type Rows } from '../../services/importing';
import { additionOf, originCodecFor, updateOf, type Match } from '../../services/importing/recognition';
import { forEachInSteps, type Steps } from '../../services/steps';
import type { Change, SaveResult } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import { drawUpLedger, isAnswered, verdictOn, type Ledger, type Review } from './ledger';

/** The class that an import goes into. A new one has only its id and name so far. */
type TargetClass = Pick<ClassData, 'id' | 'name' | 'properties' | 'views' | 'objects' | 'importPlans'>;

/** An import so far. Each "Import the rest" adds a save. */
export interface ImportRecord {
  into: TargetClass;
  review: Review;
  /** Pasted text has none. */
  fileName?: string;
  saves: SaveResult[];
}

/** What the saves so far have made of each line. Rows that are still to be added count as past the cap. */
export function ledgerOf({ review, saves }: ImportRecord): Ledger {
  return drawUpLedger(review, { room: sumOf(saves, ({ added }) => added), isSaved: true });
}

/** A key that repeats, or that the user found to name two things, would mislead the next import. */
function keyToRemember(review: Review): string | null {
  const hasMisled = [...review.matches].some(
    ([row, { isByKey }]) => isByKey && verdictOn(review, row) === 'add',
  );
  return review.keyRepeats || hasMisled ? null : review.keyPropertyId;
}

/** Only the addresses that an edit writes are downloaded. */
function mediaWrittenBy(edits: ReadonlyMap<number, Edit<'objects'>>, reading: Rows): MediaSource[] {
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
  const { groups } = ledgerOf(record);
  const codec = originCodecFor(reading, into);
  const isFirst = saves.length === 0;
  const edits = new Map<number, Edit<'objects'>>();

  // "The same" is stored even where it changes no value, so that the next import need not ask again.
  const confirmed = groups.known.filter(
    (row) => isAnswered(review, row) && matches.get(row)?.differences.length,
  );
  yield* forEachInSteps(isFirst ? [...groups.updated, ...confirmed] : [], (row) => {
    const answer = { verdict: verdictOn(review, row), isGiven: isAnswered(review, row) };
    edits.set(row, updateOf(reading, row, matches.get(row) as Match, answer, codec));
  });
  yield* forEachInSteps(groups.pastCap.slice(0, room), (row) => {
    edits.set(row, { classId: into.id, ...additionOf(reading, row, codec) });
  });

  const change = {
    objects: [...edits.values()],
    media: mediaWrittenBy(edits, reading),
    importedFrom: fileName,
  };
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

/** "reading_list (2).csv" gives "Reading list". Account numbers and time stamps are left out. */
export function classNameFromFile(fileName: string): string {
  const words = fileName
    .replace(/(?: \(\d+\))?\.\w+$/, '')
    .replace(/_+|(?<=\D)-+|-+(?=\D)/g, ' ')
    .replace(/ (?:[A-Z]{2})?\d{8,}\b/g, '')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
