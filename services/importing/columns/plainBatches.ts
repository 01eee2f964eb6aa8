import { cleanText, LIMITS, readNumberWith, STORED_DATE, type Value } from '@rowlark/core';
import { mayHoldSpreadsheetMarks } from '../cells';

// Most cells are already as they will be stored. Without a JIT, asking that of a whole batch with built-in
// functions is far quicker than calling a reader for each cell. Each function gives undefined for a batch
// that needs the reader.

export function plainNumbers(cells: readonly string[]): Value[] | undefined {
  // After a first digit from 1 to 9, `Number` accepts nothing that the reader would not.
  const values = cells.map((cell) => {
    if (cell >= '1' && cell < ':') return +cell;
    return cell ? (readNumberWith('.', cell) ?? NaN) : null;
  });
  return [NaN, Infinity, -Infinity].some((unfit) => values.includes(unfit)) ? undefined : values;
}

export function plainDates(cells: readonly string[]): Value[] | undefined {
  return cells.filter(Boolean).every(RegExp.prototype.test, STORED_DATE)
    ? cells.map((cell) => cell || null)
    : undefined;
}

export function plainStrings(cells: readonly string[]): Value[] | undefined {
  const all = ` ${cells.join(' ')}`;
  if (mayHoldSpreadsheetMarks(all) || cleanText(all) !== all) return undefined;
  const { stringLength } = LIMITS;
  const values = cells.map((cell) => (cell.length > stringLength ? NaN : cell.trim() || null));
  return values.includes(NaN) ? undefined : values;
}
