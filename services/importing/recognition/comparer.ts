import memoizeOne from 'memoize-one';
import { BLANK, comparableText, coversRow, type OriginCodec } from '../origins';
import type { Steps } from '../../async/steps';
import type { ReadColumn, CheckedTable } from '../reading';
import {
  comparedValue,
  digestObjects,
  offsetFor,
  type Digests,
  type KnownObject,
  type ObjectDigests,
} from './digests';

/** How a row stands to an object, column by column. */
export interface ObjectComparison {
  /** The row has what the object has, or what it was imported with. */
  agreed: ReadColumn[];
  /** The row has a value, and the object never had one. */
  fills: ReadColumn[];
  /** The row is blank, and the object came with a value. */
  lacks: ReadColumn[];
  /** The row has a value that the object neither has nor was imported with. */
  conflicts: ReadColumn[];
  /** The object has been changed here since it was imported, and the row says otherwise. */
  edited: ReadColumn[];
  hasOrigin: boolean;
}

/** Holds the rows of a file against a list of objects. Both are given by their index. */
export interface Comparer extends ObjectDigests {
  columns: readonly ReadColumn[];
  rowCount: number;
  objects: readonly KnownObject[];
  rows: Digests;
  /** A quick look at the digests alone, which rules out most pairs. */
  hasMoreConflictsThan(limit: number, row: number, object: number): boolean;
  compare(row: number, object: number): ObjectComparison;
}

export function* createComparer(
  { columns, rowCount }: CheckedTable,
  rows: Digests,
  objects: readonly KnownObject[],
  codec: OriginCodec,
): Steps<Comparer> {
  const { current, imported } = yield* digestObjects(objects, columns, codec);
  const width = columns.length;
  const notesOf = memoizeOne(codec.read);

  // Two values can share a digest, so a match is confirmed by the values wherever the object still has its own.
  function isSameValue(column: ReadColumn, row: number, { values, origin }: KnownObject): boolean {
    const { id } = column.property;
    const inFile = comparedValue(column, column.values[row]);
    const inObject = comparedValue(column, values[id]);
    return (
      inFile === inObject ||
      comparableText(inFile, offsetFor(column, inFile, undefined)) ===
        comparableText(inObject, offsetFor(column, inObject, notesOf(origin).get(id)))
    );
  }

  function hasMoreConflictsThan(limit: number, row: number, object: number): boolean {
    let conflicts = 0;
    for (let column = 0; column < width && conflicts <= limit; column++) {
      const digest = rows[row * width + column];
      const at = object * width + column;
      if (digest === BLANK || digest === current[at] || digest === imported[at]) continue;
      if (current[at] !== BLANK || imported[at] !== BLANK) conflicts++;
    }
    return conflicts > limit;
  }

  function compare(row: number, index: number): ObjectComparison {
    const object = objects[index] as KnownObject;
    const hasOrigin = coversRow(object.origin);
    const found: ObjectComparison = {
      agreed: [],
      fills: [],
      lacks: [],
      conflicts: [],
      edited: [],
      hasOrigin,
    };
    columns.forEach((column, position) => {
      const digest = rows[row * width + position];
      const now = current[index * width + position];
      const then = imported[index * width + position];
      const isEdited = now !== then;
      if (isEdited && now !== digest) found.edited.push(column);
      if (digest === BLANK) {
        if (then !== BLANK && now !== BLANK) found.lacks.push(column);
        return;
      }
      const agrees = digest === now ? isSameValue(column, row, object) : digest === then;
      if (agrees) found.agreed.push(column);
      else if (now === BLANK && then === BLANK) found.fills.push(column);
      else found.conflicts.push(column);
    });
    return found;
  }

  return { columns, rowCount, objects, rows, current, imported, hasMoreConflictsThan, compare };
}
