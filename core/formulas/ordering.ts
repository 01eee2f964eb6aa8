import { memoize } from '../collections';
import { isCalendarDay } from '../values/dates';
import type { ValueType } from '../values/formats';
import { rulesOf, type Key } from '../values/kinds';
import type { Cell, Cells } from './columns';
import { compareDates, instantOf } from './dates';
import { compareNumbers, withoutNoise } from './noise';
import { sortOf, type Sort } from './types';

interface Ordering<V extends Key = Key> {
  compare(a: V, b: V): number;
  /** The same for values that count as equal. */
  keyOf(value: V): Key;
  /** Gives each of a column's values a number that sorts as the value does. */
  placesIn(cells: Cells<V | null>): (value: V) => number;
}

// One locale, so that every device works out the same.
const collatorOf = memoize((locale: string) => new Intl.Collator(locale, { numeric: true }));

export function withoutCase(text: string): string {
  return text.toLowerCase();
}

function compareTexts(first: string, second: string): number {
  const [a, b] = [withoutCase(first), withoutCase(second)];
  return a === b ? 0 : collatorOf('en').compare(a, b) || (a < b ? -1 : 1);
}

function textOrdering(keyOf: (text: string) => string): Ordering<string> {
  return {
    compare: compareTexts,
    keyOf,
    placesIn(cells) {
      const keys = new Set(cells.flatMap((text) => (text === null ? [] : keyOf(text))));
      const places = new Map([...keys].sort(compareTexts).map((key, place) => [key, place]));
      return (text) => places.get(keyOf(text)) as number;
    },
  };
}

const NUMBERS: Ordering<number> = {
  compare: compareNumbers,
  keyOf: withoutNoise,
  placesIn: () => withoutNoise,
};

const DATES: Ordering<string> = {
  compare: compareDates,
  keyOf: instantOf,
  // Days among themselves need no time zone, which is dear to ask for.
  placesIn: (cells) => (cells.every((date) => date === null || isCalendarDay(date)) ? Date.parse : instantOf),
};

const IDS = textOrdering((id) => id);
const ORDERINGS = { number: NUMBERS, date: DATES, text: textOrdering(withoutCase), link: IDS, media: IDS };

export function orderingOf(type: ValueType): Ordering {
  return (ORDERINGS as Record<Sort, unknown>)[sortOf(type)] as Ordering;
}

/** Formulas that go by the same column share the work, and an edit that leaves the column alone repeats none. */
function oncePerColumn<T>(work: (cells: Cells, type: ValueType) => T): (cells: Cells, type: ValueType) => T {
  const known = new WeakMap<Cells, T>();
  return (cells, type) => memoize((column: Cells) => work(column, type), known)(cells);
}

/** The rows that are not blank, ascending. Equals keep their order. */
export const ascendingRows = oncePerColumn((cells, type): readonly number[] => {
  const placeOf = orderingOf(type).placesIn(cells as Cells<Key | null>);
  // Rows with one place are chained, so that only the places are sorted, which takes no comparison function.
  const firstRowAt = new Map<number, number>();
  const nextRow = new Array<number | undefined>(cells.length).fill(undefined);
  for (let row = cells.length - 1; row >= 0; row--) {
    if (cells[row] === null) continue;
    const place = placeOf(cells[row] as Key);
    nextRow[row] = firstRowAt.get(place);
    firstRowAt.set(place, row);
  }
  const rows: number[] = [];
  for (const place of new Float64Array([...firstRowAt.keys()]).sort())
    for (let row = firstRowAt.get(place); row !== undefined; row = nextRow[row]) rows.push(row);
  return rows;
});

/** A number for each row, from 0 on, that is the same for equal values. Blanks are a group too. */
export const groupNumbers = oncePerColumn((cells, type): readonly number[] => {
  const { keyOf } = orderingOf(type);
  const blank = rulesOf(type).dimension === 'truth' ? 0 : null;
  let count = 0;
  const numberOfKey = memoize((_key: Cell) => count++);
  return cells.map(memoize((cell: Cell) => numberOfKey(cell === null ? blank : keyOf(cell as Key))));
});
