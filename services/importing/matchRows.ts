import type { Value, Values } from '@rowlark/core';
import { asPart, inBatches, type Steps } from '../async/steps';
import type { CheckedTable } from './reading';

interface HasValues {
  values: Values;
}

/** Rows are given by their index, and every list is in file order. */
export interface RowMatch<O> {
  /** Rows that no object stands for. */
  fresh: number[];
  paired: { row: number; object: O }[];
}

/** Pairs rows and objects that are still single and have the same signature, first with first. Null pairs nothing. */
function* pairUp<O>(
  partners: (O | undefined)[],
  single: Set<O>,
  ofObject: (object: O) => Value,
  ofRow: (row: number) => Value,
): Steps<void> {
  const waiting = new Map<Value, O[]>();
  const lastFirst = [...single].reverse();
  yield* inBatches(lastFirst.length, (from, to) => {
    for (const object of lastFirst.slice(from, to)) {
      const signature = ofObject(object);
      if (signature !== null && !waiting.get(signature)?.push(object)) waiting.set(signature, [object]);
    }
  });
  yield* inBatches(partners.length, (from, to) => {
    for (let row = from; row < to && single.size > 0; row++) {
      const object = partners[row] ? undefined : waiting.get(ofRow(row))?.pop();
      if (!object) continue;
      partners[row] = object;
      single.delete(object);
    }
  });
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
  const partners = new Array<O | undefined>(rows.rowCount).fill(undefined);
  const single = new Set(objects);
  const compared = rows.columns.filter(({ isNew }) => !isNew);
  const key = compared.find(({ property }) => property.id === keyPropertyId);

  if (compared.length > 0) {
    const ofObject = ({ values }: O): string =>
      JSON.stringify(compared.map(({ property }) => values[property.id] ?? null));
    const ofRow = (row: number): string => JSON.stringify(compared.map(({ values }) => values[row]));
    yield* asPart(0, 2, pairUp(partners, single, ofObject, ofRow));
  }
  if (key) {
    const ofObject = ({ values }: O): Value => values[key.property.id] ?? null;
    yield* asPart(
      1,
      2,
      pairUp(partners, single, ofObject, (row) => key.values[row] ?? null),
    );
  }

  const match: RowMatch<O> = { fresh: [], paired: [] };
  partners.forEach((object, row) => {
    if (object) match.paired.push({ row, object });
    else match.fresh.push(row);
  });
  return match;
}
