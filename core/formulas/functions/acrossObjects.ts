import memoizeOne from 'memoize-one';
import { concatenate } from '../../collections';
import { PLAIN, type ValueType } from '../../values/formats';
import type { Key } from '../../values/kinds';
import {
  allRows,
  blanks,
  changedRows,
  noteChanges,
  type Cell,
  type Cells,
  type ColumnFunction,
  type RowIndexes,
} from '../columns';
import { add, finite } from '../noise';
import { ascendingRows, orderingOf, splitRows } from '../ordering';
import { averageType, sumType } from '../types';
import { wholePart } from './numbers';
import type { FormulaFunction } from './operation';

/** Fills in the results of one group's rows. Those before the place `from` hold what they gave last time. */
type GroupWork = (rows: RowIndexes, from: number, results: Cell[], ...columns: Cells[]) => void;

// Looking for the places of more than these takes longer than starting over.
const FEW_CHANGES = 20;

/**
 * Goes through each group of objects. `perAt` is the part that makes the groups, and `orderAt` the one that orders
 * their rows, which leaves out those where it is blank. Work that `looksOnlyBack` goes on from a group's first change.
 */
function eachGroup(
  types: ValueType[],
  { orderAt, perAt, looksOnlyBack }: { orderAt?: number; perAt: number; looksOnlyBack?: boolean },
  work: GroupWork,
): ColumnFunction {
  const groupsOf = memoizeOne(splitRows);
  let last: { groups: RowIndexes[]; columns: Cells[]; results: Cells } | undefined;
  return memoizeOne((...columns: Cells[]) => {
    const count = columns[0]?.length ?? 0;
    const groups = groupsOf(
      orderAt === undefined
        ? allRows(count)
        : ascendingRows(columns[orderAt] as Cells, types[orderAt] as ValueType),
      columns[perAt],
      types[perAt],
    );
    const kept = last?.groups === groups ? last : undefined;
    const changed = kept && changedRows(kept.columns, columns);
    const results = kept ? kept.results.slice() : blanks(count);
    const redone: RowIndexes[] = [];
    for (const rows of groups) {
      const first = firstOf(changed, rows);
      if (first === rows.length) continue;
      const from = looksOnlyBack ? first : 0;
      work(rows, from, results, ...columns);
      if (kept) redone.push(rows.slice(from));
    }
    if (kept) noteChanges(kept.results, results, concatenate(redone));
    last = { groups, columns, results };
    return results;
  });
}

/** The place among `rows` before which none has changed. */
function firstOf(changed: RowIndexes | undefined, rows: RowIndexes): number {
  if (!changed || changed.length > FEW_CHANGES) return 0;
  return Math.min(rows.length, ...changed.map((row) => rows.indexOf(row)).filter((place) => place >= 0));
}

const previous: GroupWork = (rows, from, results, values) => {
  for (let at = Math.max(1, from), count = rows.length; at < count; at++) {
    const before = rows[at - 1] as number;
    const value = values[before];
    results[rows[at] as number] = (value === null || value === '' ? results[before] : value) as Cell;
  }
};

const runningSum: GroupWork = (rows, from, results, values) => {
  let sum = from > 0 ? ((results[rows[from - 1] as number] ?? NaN) as number) : 0;
  for (let at = from, count = rows.length; at < count; at++) {
    const row = rows[at] as number;
    const value = values[row];
    if (value !== null) sum = add(sum, value as number);
    results[row] = finite(sum);
  }
};

const total: GroupWork = (rows, _from, results, values) => {
  const sum = finite(rows.reduce((soFar, row) => add(soFar, (values[row] ?? 0) as number), 0));
  for (const row of rows) results[row] = sum;
};

/** Sums any stretch in a few additions (a segment tree). A sliding sum would keep the noise of a huge value that has left it. */
function createStretchSums(values: readonly number[]): (from: number, to: number) => number {
  const { length } = values;
  const tree = values.concat(values);
  const at = (node: number): number => tree[node] as number;
  for (let node = length - 1; node > 0; node--) tree[node] = add(at(2 * node), at(2 * node + 1));
  return (from, to) => {
    let sum = 0;
    for (let low = from + length, high = to + length; low < high; low >>= 1, high >>= 1) {
      if (low % 2 === 1) sum = add(sum, at(low++));
      if (high % 2 === 1) sum = add(sum, at(--high));
    }
    return sum;
  };
}

const movingAverage: GroupWork = (rows, _from, results, values, counts) => {
  const sumOf = createStretchSums(rows.flatMap((row) => values[row] ?? []) as number[]);
  let seen = 0;
  for (const row of rows) {
    if (values[row] !== null) seen++;
    const count = Math.min(seen, wholePart((counts[row] ?? 0) as number));
    results[row] = count > 0 ? finite(sumOf(seen - count, seen) / count) : null;
  }
};

function rank(type: ValueType): GroupWork {
  const { compare } = orderingOf(type);
  return (rows, _from, results, values) => {
    let above: number | undefined;
    [...rows].reverse().forEach((row, ahead) => {
      const isTie = above !== undefined && compare(values[row] as Key, values[above] as Key) === 0;
      results[row] = isTie ? (results[above as number] ?? null) : ahead + 1;
      above = row;
    });
  };
}

export const FUNCTIONS_ACROSS_OBJECTS = {
  PREVIOUS: {
    takes: { value: 'result', order: 'order', per: 'any' },
    optional: 1,
    example: 'PREVIOUS([Odometer], [Date], [Car])',
    gives: ({ type }) => type,
    calculate: (...types) => eachGroup(types, { orderAt: 1, perAt: 2, looksOnlyBack: true }, previous),
    whyBlank: ([, order]) => (order === null ? 1 : 'noEarlier'),
  },
  RUNNINGSUM: {
    takes: { number: 'number', order: 'order', per: 'any' },
    optional: 1,
    example: 'RUNNINGSUM([Amount], [Date])',
    gives: (value) => sumType(value),
    calculate: (...types) => eachGroup(types, { orderAt: 1, perAt: 2, looksOnlyBack: true }, runningSum),
    whyBlank: ([, order]) => (order === null ? 1 : 'tooLarge'),
  },
  MOVINGAVERAGE: {
    takes: { number: 'number', count: 'number', order: 'order', per: 'any' },
    optional: 1,
    example: 'MOVINGAVERAGE([Weight], 7, [Date])',
    gives: (value) => averageType(value),
    calculate: (...types) => eachGroup(types, { orderAt: 2, perAt: 3 }, movingAverage),
    whyBlank: (cells) => [1, 2].find((part) => cells[part] === null) ?? 'noValues',
  },
  TOTAL: {
    takes: { number: 'number', per: 'any' },
    optional: 1,
    example: '[Amount] / TOTAL([Amount])',
    gives: (value) => sumType(value),
    calculate: (...types) => eachGroup(types, { perAt: 1 }, total),
    whyBlank: () => 'tooLarge',
  },
  RANK: {
    takes: { value: 'quantity', per: 'any' },
    optional: 1,
    example: 'RANK([Weight])',
    gives: () => PLAIN.integer,
    calculate: (...types) => eachGroup(types, { orderAt: 0, perAt: 1 }, rank(types[0] as ValueType)),
  },
} satisfies Record<string, FormulaFunction>;
