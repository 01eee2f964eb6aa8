import type { Value, Values } from '@rowlark/core';
import { asPart, inBatches, type Steps } from '../async/steps';
import type { CheckedTable, ReadColumn } from './reading';

interface HasValues {
  values: Values;
}

/** Rows are given by their index, and every list is in file order. */
export interface RowMatch<O> {
  /** Rows that no object stands for. */
  fresh: number[];
  paired: { row: number; object: O }[];
}

interface Pairing<O> {
  /** The object that each row has been paired with, if any. */
  objectOfRow: (O | undefined)[];
  unpairedObjects: Set<O>;
}

/** A row and an object match when they have the same signature. Null matches nothing. */
interface Signatures<O> {
  ofRow(row: number): Value;
  ofObject(object: O): Value;
}

/** Each list has its first object last, so that `pop` takes them in order. */
function* stackBySignature<O>(objects: Set<O>, { ofObject }: Signatures<O>): Steps<Map<Value, O[]>> {
  const stacks = new Map<Value, O[]>();
  const lastFirst = [...objects].reverse();
  yield* inBatches(lastFirst.length, (from, to) => {
    for (const object of lastFirst.slice(from, to)) {
      const signature = ofObject(object);
      if (signature === null) continue;
      const stack = stacks.get(signature);
      if (stack) stack.push(object);
      else stacks.set(signature, [object]);
    }
  });
  return stacks;
}

/** Gives each row that has no object yet the first unpaired object with its signature. */
function* pairUp<O>({ objectOfRow, unpairedObjects }: Pairing<O>, signatures: Signatures<O>): Steps<void> {
  const stacks = yield* stackBySignature(unpairedObjects, signatures);
  yield* inBatches(objectOfRow.length, (from, to) => {
    for (let row = from; row < to && unpairedObjects.size > 0; row++) {
      if (objectOfRow[row]) continue;
      const object = stacks.get(signatures.ofRow(row))?.pop();
      if (!object) continue;
      objectOfRow[row] = object;
      unpairedObjects.delete(object);
    }
  });
}

function byAllValues(columns: readonly ReadColumn[]): Signatures<HasValues> {
  return {
    ofRow: (row) => JSON.stringify(columns.map(({ values }) => values[row])),
    ofObject: ({ values }) => JSON.stringify(columns.map(({ property }) => values[property.id] ?? null)),
  };
}

function byKey(key: ReadColumn): Signatures<HasValues> {
  return {
    ofRow: (row) => key.values[row] ?? null,
    ofObject: ({ values }) => values[key.property.id] ?? null,
  };
}

/**
 * Finds the rows of a feed's reply that are already there. Each object stands for one row at most, so of two equal
 * rows and one such object, one is fresh. Rows pair by their values first, and the rest by the key, if there is one.
 */
export function* matchRows<O extends HasValues>(
  rows: CheckedTable,
  objects: readonly O[],
  keyPropertyId: string | null,
): Steps<RowMatch<O>> {
  const pairing: Pairing<O> = {
    objectOfRow: new Array<O | undefined>(rows.rowCount).fill(undefined),
    unpairedObjects: new Set(objects),
  };
  const compared = rows.columns.filter(({ isNew }) => !isNew);
  const key = compared.find(({ property }) => property.id === keyPropertyId);

  if (compared.length > 0) yield* asPart(0, 2, pairUp(pairing, byAllValues(compared)));
  if (key) yield* asPart(1, 2, pairUp(pairing, byKey(key)));

  const match: RowMatch<O> = { fresh: [], paired: [] };
  pairing.objectOfRow.forEach((object, row) => {
    if (object) match.paired.push({ row, object });
    else match.fresh.push(row);
  });
  return match;
}
