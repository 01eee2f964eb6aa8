import { cleanText, LIMITS, STORED_DATE, type Value } from '@rowlark/core';
import { mayHoldSpreadsheetMarks } from '../cells';

// Most cells are already as they will be stored. Without a JIT, asking that of a whole batch with built-in
// functions is far quicker than calling a reader for each cell. Each function gives undefined for a batch
// that needs the reader.

const BEYOND_BARE_NUMBERS = /[^-.\d]/;

export function plainNumbers(cells: readonly string[]): Value[] | undefined {
  if (BEYOND_BARE_NUMBERS.test(cells.join(''))) return undefined;
  // Adding zero turns -0 into 0.
  const values = cells.map((cell) => (cell ? +cell + 0 : null));
  return [NaN, Infinity, -Infinity].some((unfit) => values.includes(unfit)) ? undefined : values;
}

export function plainDates(cells: readonly string[]): Value[] | undefined {
  return cells.filter(Boolean).every(RegExp.prototype.test, STORED_DATE)
    ? cells.map((cell) => cell || null)
    : undefined;
}

export function plainStrings(cells: readonly string[]): Value[] | undefined {
  const all = ['', ...cells].join(' ');
  if (mayHoldSpreadsheetMarks(all) || cleanText(all) !== all) return undefined;
  const { stringLength } = LIMITS;
  const values = cells.map((cell) => (cell.length > stringLength ? NaN : cell.trim() || null));
  return values.includes(NaN) ? undefined : values;
}
