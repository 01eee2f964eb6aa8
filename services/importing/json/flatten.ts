import { inBatches, RECORDS_PER_STEP, type Steps } from '../../async/steps';
import { checkTableSize, headerKey, type RawColumn } from '../table';
import { isObject, isScalar, type Json } from './parseJson';
import type { JsonRows } from './rows';

const LONGEST_TUPLE = 4;

function isTuple(value: Json): boolean {
  return (
    Array.isArray(value) &&
    value.length > 1 &&
    value.length <= LONGEST_TUPLE &&
    value.every((item) => typeof (item ?? 0) === 'number')
  );
}

/** Where every cell is a short list of numbers, such as coordinates, each place gets a column. */
function splitTuples({ header, cells }: RawColumn): RawColumn[] {
  const tuples = cells.map((cell) => cell.split(', '));
  const length = tuples.reduce((longest, tuple) => Math.max(longest, tuple.length), 0);
  return Array.from({ length }, (_, place) => ({
    header: `${header}.${place}`,
    holdsTypedNumbers: true,
    cells: tuples.map((tuple) => tuple[place] ?? ''),
  }));
}

/** "Title" in some rows and "title" in the others are one column. */
function mergeSpellings(columns: readonly RawColumn[]): RawColumn[] {
  const firstByKey = new Map<string, RawColumn>();
  return columns.filter((column) => {
    const first = firstByKey.get(headerKey(column.header));
    if (!first) {
      firstByKey.set(headerKey(column.header), column);
      return true;
    }
    const someRowHasBoth = column.cells.some((cell, row) => cell && first.cells[row]);
    if (someRowHasBoth) return true;
    first.cells = first.cells.map((cell, row) => cell || (column.cells[row] ?? ''));
    first.holdsTypedNumbers ||= column.holdsTypedNumbers;
    return false;
  });
}

/** Nested objects become dotted columns. */
export function* flatten(rows: JsonRows): Steps<RawColumn[]> {
  const columns = new Map<string, RawColumn>();
  const parents = new Set<string>();
  const holdsTuples = new Map<RawColumn, boolean>();

  const columnFor = (header: string): RawColumn => {
    checkTableSize(rows.count, columns.size + 1);
    const column = { header, cells: new Array<string>(rows.count).fill('') };
    columns.set(header, column);
    return column;
  };
  const put = (row: number, header: string, value: Json): void => {
    if (isObject(value)) {
      parents.add(header);
      for (const [key, inner] of Object.entries(value)) put(row, `${header}.${key}`, inner);
      return;
    }
    const column = columns.get(header) ?? columnFor(header);
    // {"a.b": 1, "a": {"b": 2}} repeats a header. The space, which is trimmed later, keeps the two apart.
    if (column.cells[row]) return put(row, `${header} `, value);
    if (typeof value === 'number') column.holdsTypedNumbers = true;
    if (!Array.isArray(value)) column.cells[row] = String(value ?? '');
    else column.cells[row] = value.every(isScalar) ? value.join(', ') : JSON.stringify(value);
    if (column.cells[row] && holdsTuples.get(column) !== false) holdsTuples.set(column, isTuple(value));
  };

  const putRows = (from: number, to: number): void => {
    for (let row = from; row < to; row++) {
      const record = rows.at(row);
      if (isObject(record)) for (const key of Object.keys(record)) put(row, key, record[key] ?? null);
      else put(row, 'value', record);
    }
  };
  yield* inBatches(rows.count, putRows, RECORDS_PER_STEP);
  // A null where other rows have an object is no column of its own.
  const real = [...columns.values()]
    .filter(({ header, cells }) => !parents.has(header) || cells.some(Boolean))
    .flatMap((column) => (holdsTuples.get(column) ? splitTuples(column) : column));
  checkTableSize(rows.count, real.length);
  // JavaScript lists keys such as "2024" first, wherever the file has them.
  const isNumeric = ({ header }: RawColumn): number => Number(/^\d+$/.test(header));
  return mergeSpellings(real).sort((a, b) => isNumeric(a) - isNumeric(b));
}
