import { byCreation, type DataObject, type Direction, type Key, type Results } from '@rowlark/core';
import { filledColumns, type Column, type Columns } from './columns';

export interface Row {
  readonly object: DataObject;
  /** One for each of its plan's keyed columns. */
  readonly keys: readonly (Key | null)[];
  /** Whether any of its numbers differs from the stored one. */
  readonly isRounded: boolean;
  /** Filled in by the first search that reaches the row. */
  slotText: string | undefined;
  objectText: string | undefined;
}

export type Comparison<T> = (a: T, b: T) => number;

/** For each slot that holds a calculated property, its results. */
export type SlotResults = readonly (Results | undefined)[];

export function createRows(objects: readonly DataObject[], columns: Columns, results: SlotResults): Row[] {
  const filled = filledColumns(columns).map(({ index, property, keyOf, blankKey = null }) => ({
    index,
    id: property.id,
    calculate: results[index]?.read,
    keyOf,
    blankKey,
  }));
  const blanks = columns.map(() => null);
  return objects.map((object) => {
    const { values } = object;
    const keys: (Key | null)[] = blanks.slice();
    let isRounded = false;
    for (let i = 0, column = filled[0]; column; column = filled[++i]) {
      const value = (column.calculate ? column.calculate(object) : values[column.id]) ?? column.blankKey;
      if (value === null) continue;
      const key = (keys[column.index] = column.keyOf(value));
      if (typeof value === 'number' && key !== value) isRounded = true;
    }
    return { object, keys, isRounded, slotText: undefined, objectText: undefined };
  });
}

export function signOf(direction: Direction): number {
  return direction === 'asc' ? 1 : -1;
}

/** By one column in its direction, with nulls last either way. */
export function columnComparison<T extends Pick<Row, 'keys'>>(
  { index, sort, compare }: Column,
  breakTie: Comparison<T>,
): Comparison<T> {
  const direction = signOf(sort);
  return (rowA, rowB) => {
    const a = rowA.keys[index] ?? null;
    const b = rowB.keys[index] ?? null;
    if (a === b) return breakTie(rowA, rowB);
    if (a === null || b === null) return a === null ? 1 : -1;
    return direction * compare(a, b) || breakTie(rowA, rowB);
  };
}

/** By each column in turn, then by creation. */
export interface RowOrder {
  columns: readonly Column[];
  creation: Direction;
}

export function rowComparison({ columns, creation }: RowOrder): Comparison<Row> {
  const direction = signOf(creation);
  return columns.reduceRight<Comparison<Row>>(
    (breakTie, column) => columnComparison(column, breakTie),
    (a, b) => direction * byCreation(a.object, b.object),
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
