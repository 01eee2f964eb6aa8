import memoizeOne from 'memoize-one';
import { memoize } from '../collections';
import type { Value } from '../values/value';

/** A list holds the values of the objects that link to one. */
export type Cell = Value | readonly Value[];

/** One for each object of a class, in creation order. Never changed in place. */
export type Cells<C = Cell> = readonly C[];

/** It may remember its last answer, so each use in a formula gets one of its own. */
export type ColumnFunction<C = Cell> = (...columns: Cells<C>[]) => Cells;

export type RowIndexes = readonly number[];

type CellFunction = (...cells: never[]) => Cell;

/** Stands for a column without keeping it alive, or each column would hold on to all of its predecessors. */
const tokenOf = memoize((_column: object) => ({}), new WeakMap());
/** For a column, the rows in which it differs from the one before it, so that its next reader need not compare them. */
const knownChanges = new WeakMap<object, { since: object; rows: RowIndexes }>();

export const allRows = memoizeOne((count: number): RowIndexes => [...new Array(count).keys()]);

/** `rows` holds every row in which the columns differ, and may hold others. */
export function noteChanges(before: object, after: object, rows: RowIndexes): void {
  knownChanges.set(after, { since: tokenOf(before), rows });
}

function changesIn<C>(before: Cells<C>, after: Cells<C>): RowIndexes {
  const known = knownChanges.get(after);
  if (known?.since === tokenOf(before)) return known.rows;
  const rows: number[] = [];
  for (let row = 0, count = after.length; row < count; row++) if (after[row] !== before[row]) rows.push(row);
  noteChanges(before, after, rows);
  return rows;
}

/** The rows in which any of the columns may differ from what it was. */
export function changedRows<C>(before: Cells<C>[], after: Cells<C>[]): RowIndexes {
  const changes = after.flatMap((column, at) =>
    column === before[at] ? [] : [changesIn(before[at] ?? [], column)],
  );
  return changes.length > 1 ? [...new Set(changes.flat())] : (changes[0] ?? []);
}

/** Has `fill` work out only the rows in which a column has changed. If they come out as before, so does the list. */
export function incremental<C>(
  fill: (results: Cell[], rows: RowIndexes, columns: Cells<C>[]) => void,
): ColumnFunction<C> {
  let lastColumns: Cells<C>[] | undefined;
  let last: Cells = [];

  function update(before: Cells<C>[], columns: Cells<C>[], count: number): Cells {
    const rows = changedRows(before, columns);
    if (rows.length === 0 && count === last.length) return last;
    const results = last.slice();
    results.length = count;
    fill(results, rows, columns);
    if (count === last.length && rows.every((row) => results[row] === last[row])) return last;
    noteChanges(last, results, rows);
    return results;
  }

  function start(columns: Cells<C>[], count: number): Cells {
    const results = blanks(count);
    fill(results, allRows(count), columns);
    return results;
  }

  return (...columns) => {
    const count = columns[0]?.length ?? 0;
    last = lastColumns ? update(lastColumns, columns, count) : start(columns, count);
    lastColumns = columns;
    return last;
  };
}

export function blanks(count: number): Cell[] {
  return new Array<Cell>(count).fill(null);
}

function fillFromOne(
  results: Cell[],
  rows: RowIndexes,
  cells: Cells,
  calculate: (cell: unknown) => Cell,
): void {
  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at] as number;
    const cell = cells[row];
    results[row] = cell === null ? null : calculate(cell);
  }
}

/** Applies a function of up to four cells to each row. A blank among them gives a blank, unless it `takesBlanks`. */
export function eachRow(calculate: CellFunction, { takesBlanks = false } = {}): ColumnFunction {
  const call = calculate as (...cells: unknown[]) => Cell;
  return incremental<Cell>((results, rows, [first = [], second, third, fourth]) => {
    // Spelled out, since a list of arguments for each row takes several times as long without a JIT.
    if (!second && !takesBlanks) return fillFromOne(results, rows, first, call);
    for (let at = 0, count = rows.length; at < count; at++) {
      const row = rows[at] as number;
      const a = first[row];
      const b = second?.[row];
      const c = third?.[row];
      const d = fourth?.[row];
      results[row] =
        takesBlanks || (a !== null && b !== null && c !== null && d !== null) ? call(a, b, c, d) : null;
    }
  });
}

/** The same for any number of cells, blanks included. */
export function eachRowOfMany(calculate: (cells: Cell[]) => Cell): ColumnFunction {
  return incremental<Cell>((results, rows, columns) => {
    for (const row of rows) results[row] = calculate(cellsAt(columns, row));
  });
}

export function cellsAt(columns: readonly Cells[], row: number): Cell[] {
  return columns.map((column) => column[row] ?? null);
}

/** The row of each object's id. */
export const rowsById = memoize((ids: Cells): ReadonlyMap<Cell, number> => {
  const rows = new Map<Cell, number>();
  for (let row = 0; row < ids.length; row++) rows.set(ids[row] as Cell, row);
  return rows;
}, new WeakMap());
