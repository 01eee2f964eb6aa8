import { isMediaKind } from '@rowlark/core';
import { createOriginCodec, type OriginCodec } from '../origins';
import type { Steps } from '../../async/steps';
import type { ReadColumn, CheckedTable } from '../reading';
import { createComparer, type ObjectComparison } from './comparer';
import { digestRows, type KnownObject } from './digests';
import { createDoubtJudge } from './doubts';
import { isPlainUpdate, isUniqueKey, pairByKey } from './keys';
import { differencesOf, weighColumns } from './likeness';
import { pairDoubtful, pairSwappedDates } from './pairDoubtful';
import { pairCertain, type OnPair, type Unpaired } from './pairing';

/** "same" fills the object's blanks, "update" also replaces its values, and "add" makes another object. */
export type Verdict = 'same' | 'update' | 'add';

/** A row and the object that it is, or might be. */
export interface Match {
  object: KnownObject;
  standing: 'known' | 'deleted' | 'doubtful';
  /** What happens unless the user says otherwise. Undefined where the user has to say. */
  suggested: Verdict | undefined;
  /** Blank in the object, and not in the row. */
  fills: ReadColumn[];
  /** The row is blank where the object has a value, which stays. */
  hasBlanks: boolean;
  /** What "update" would replace. */
  conflicts: ReadColumn[];
  /** All that speaks against the match. */
  differences: ReadColumn[];
  /** The user has changed the object since its import, where the row says otherwise. */
  isEdited: boolean;
  isByKey: boolean;
}

export interface Recognition {
  /** By row. New rows have none. */
  matches: ReadonlyMap<number, Match>;
  /** Null unless the file has a column for it. */
  keyPropertyId: string | null;
  /** Two rows share a key, or two objects. */
  keyRepeats: boolean;
}

/** What rows are looked for in. */
export interface KnownClass {
  properties: readonly { id: string }[];
  objects: readonly KnownObject[];
  deletedObjects: readonly KnownObject[];
}

export function originCodecFor(
  { columns }: CheckedTable,
  { properties }: Pick<KnownClass, 'properties'>,
): OriginCodec {
  return createOriginCodec([...properties, ...columns.map(({ property }) => property)].map(({ id }) => id));
}

/** Finds the rows that a class holds already, has had deleted, or might hold. */
export function* recognizeRows(
  reading: CheckedTable,
  known: KnownClass,
  keyPropertyId: string | null,
): Steps<Recognition> {
  const key = reading.columns.find(({ property }) => property.id === keyPropertyId);
  const keyRepeats = key !== undefined && !isUniqueKey(key, known);
  const matches = new Map<number, Match>();
  const recognition = { matches, keyPropertyId: key?.property.id ?? null, keyRepeats };
  // Whoever has emptied a class is starting over.
  if (known.objects.length === 0) return recognition;

  const codec = originCodecFor(reading, known);
  const digests = yield* digestRows(reading);
  const rows = new Set(reading.table.lines.keys());

  function* unpairedAmong(objects: readonly KnownObject[]): Steps<Unpaired> {
    const comparer = yield* createComparer(reading, digests, objects, codec);
    const likeness = yield* weighColumns(comparer);
    return { comparer, likeness, rows, objects: new Set(likeness.profiles.length > 0 ? objects.keys() : []) };
  }

  function record(
    comparison: ObjectComparison,
    row: number,
    object: KnownObject | undefined,
    judgement: Pick<Match, 'standing' | 'suggested'>,
  ): void {
    const { agreed, fills, lacks, conflicts, edited } = comparison;
    matches.set(row, {
      ...judgement,
      object: object as KnownObject,
      fills,
      hasBlanks: lacks.length > 0,
      conflicts,
      differences: differencesOf(comparison),
      // A restore gives pictures and movies new keys, which is nobody's edit.
      isEdited: edited.some(({ property }) => !isMediaKind(property.type)),
      isByKey: key !== undefined && agreed.includes(key),
    });
  }

  const live = yield* unpairedAmong(known.objects);
  yield* pairCertain(live, (comparison, row, object) =>
    record(comparison, row, known.objects[object], { standing: 'known', suggested: 'same' }),
  );
  const certainCount = matches.size;

  const mayHaveDeleted = rows.size > 0 && known.deletedObjects.length > 0;
  const deleted = mayHaveDeleted ? yield* unpairedAmong(known.deletedObjects) : undefined;
  const recordDeleted: OnPair = (comparison, row, object) =>
    record(comparison, row, known.deletedObjects[object], { standing: 'deleted', suggested: 'same' });
  if (deleted) {
    yield* pairCertain(deleted, recordDeleted);
    // Whoever has deleted every row of this file is starting over too.
    if (certainCount === 0 && rows.size === 0) return { ...recognition, matches: new Map() };
  }

  const judge = createDoubtJudge(live);
  function recordDoubt(comparison: ObjectComparison, row: number, object: number): void {
    const suggested = judge.isLikelySame(comparison, row, object) ? 'same' : undefined;
    record(comparison, row, known.objects[object], { standing: 'doubtful', suggested });
  }

  yield* pairSwappedDates(live, reading, codec, recordDoubt);
  if (key) {
    // Rows that are there already show that the key means the same in this file as in the class.
    const isKeyProven = !keyRepeats && certainCount > 0;
    yield* pairByKey(live, key, (comparison, row, object) => {
      const judgement =
        isKeyProven && isPlainUpdate(comparison, live.likeness)
          ? ({ standing: 'known', suggested: 'update' } as const)
          : ({ standing: 'doubtful', suggested: undefined } as const);
      record(comparison, row, known.objects[object], judgement);
    });
    if (deleted && isKeyProven)
      yield* pairByKey(deleted, key, recordDeleted, (comparison) => isPlainUpdate(comparison, live.likeness));
  }

  const hasOtherKey = ({ conflicts }: ObjectComparison): boolean =>
    !!key && !keyRepeats && conflicts.includes(key);
  yield* pairDoubtful(live, judge, hasOtherKey, recordDoubt);
  return recognition;
}
