import { byCreation, type DataObject } from '@rowlark/core';
import { filledColumns, type Column, type Columns, type Key } from './columns';

export interface Row {
  readonly object: DataObject;
  /** One for each slot. */
  readonly keys: readonly (Key | null)[];
  /** Filled in by the first search that reaches the row. */
  searchText: string | undefined;
}

export type Comparison<T> = (a: T, b: T) => number;

export function createRows(objects: readonly DataObject[], columns: Columns): Row[] {
  const filled = filledColumns(columns);
  return objects.map((object) => {
    const keys: (Key | null)[] = [null, null, null, null, null];
    for (let i = 0; i < filled.length; i++) {
      const column = filled[i] as Column;
      const value = object.values[column.property.id] ?? null;
      if (value !== null) keys[column.index] = column.keyOf(value);
    }
    return { object, keys, searchText: undefined };
  });
}

/** In the slot's direction, with nulls last either way. */
export function keyComparison({ compare, slot }: Column): Comparison<Key | null> {
  const direction = slot.sort === 'asc' ? 1 : -1;
  return (a, b) => (a === b ? 0 : a === null ? 1 : b === null ? -1 : direction * compare(a, b));
}

/** By slots 1 to 4, then by creation. */
export function rowComparison(columns: Columns): Comparison<Row> {
  return filledColumns(columns.slice(1)).reduceRight<Comparison<Row>>(
    (breakTie, column) => {
      const { index } = column;
      const compare = keyComparison(column);
      return (a, b) => compare(a.keys[index] ?? null, b.keys[index] ?? null) || breakTie(a, b);
    },
    (a, b) => byCreation(a.object, b.object),
  );
}

/** Adds items to a sorted list without comparing the list's own items again. */
export function mergeSorted<T>(sorted: readonly T[], added: Iterable<T>, compare: Comparison<T>): T[] {
  const merged: T[] = [];
  let taken = 0;
  for (const item of [...added].sort(compare)) {
    let low = taken;
    for (let high = sorted.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (compare(sorted[middle] as T, item) <= 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(sorted[taken++] as T);
    merged.push(item);
  }
  return merged.concat(sorted.slice(taken));
}
