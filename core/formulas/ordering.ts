import { concatenate, memoize } from '../collections';
import { isCalendarDay } from '../values/dates';
import type { ValueType } from '../values/formats';
import { rulesOf, type Key } from '../values/kinds';
import { allRows, type Cell, type Cells, type RowIndexes } from './columns';
import { compareDates, instantOf } from './dates';
import { compareNumbers, withoutNoise } from './noise';
import { familyOf, type Family } from './types';

interface Ordering<V extends Key = Key> {
  compare(a: V, b: V): number;
  /** The same for values that count as equal. */
  keyOf(value: V): Key;
  /** Gives each of the values a number that sorts as the value does. */
  placesIn(values: V[]): (value: V) => number;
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
    placesIn(texts) {
      const keys = new Set(texts.map(keyOf));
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
  placesIn: (dates) => (dates.every(isCalendarDay) ? Date.parse : instantOf),
};

const IDS = textOrdering((id) => id);
const ORDERINGS = { number: NUMBERS, date: DATES, text: textOrdering(withoutCase), link: IDS, media: IDS };

export function orderingOf(type: ValueType): Ordering {
  return (ORDERINGS as Record<Family, unknown>)[familyOf(type)] as Ordering;
}

/** The rows by the key of their cell, which is worked out once for each different cell. */
function rowsByKey<K>(cells: Cells, rows: RowIndexes, keyOf: (cell: Cell) => K): Map<K, number[]> {
  const byKey = new Map<K, number[]>();
  const rowsWithKey = memoize((_key: K): number[] => [], byKey);
  const byCell = new Map<Cell, number[]>();
  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at] as number;
    const cell = cells[row] as Cell;
    let members = byCell.get(cell);
    if (!members) byCell.set(cell, (members = rowsWithKey(keyOf(cell))));
    members.push(row);
  }
  return byKey;
}

const knownOrders = new WeakMap<Cells, RowIndexes>();

/** The rows that are not blank, ascending. Equals keep their order. Formulas that go by one column share the work. */
export function ascendingRows(column: Cells, type: ValueType): RowIndexes {
  function sort(cells: Cells): RowIndexes {
    const values = new Set(cells);
    values.delete(null);
    const placeOf = orderingOf(type).placesIn([...values] as Key[]);
    const byPlace = rowsByKey(cells, allRows(cells.length), (cell) =>
      cell === null ? NaN : placeOf(cell as Key),
    );
    byPlace.delete(NaN);
    // A typed array sorts without a comparison function, which is many times quicker.
    const places = new Float64Array([...byPlace.keys()]).sort();
    return concatenate(Array.from(places, (place) => byPlace.get(place) as RowIndexes));
  }
  return memoize(sort, knownOrders)(column);
}

/** The rows in groups of equal values. Blanks are a group too, except that an empty tick goes with no. */
export function splitRows(rows: RowIndexes, cells?: Cells, type?: ValueType): RowIndexes[] {
  if (!cells || !type) return [rows];
  const { keyOf } = orderingOf(type);
  const blank = rulesOf(type).dimension === 'truth' ? 0 : null;
  return [...rowsByKey(cells, rows, (cell) => (cell === null ? blank : keyOf(cell as Key))).values()];
}
