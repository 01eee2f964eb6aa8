import { NEUTRAL_NOTATION, readDate, readNumberWith } from '@rowlark/core';
import { cellText, isNoValueMark } from './cells';
import { unitAfterNumber } from './units';

/** Years stand apart from other numbers because they often head columns. */
export type CellKind = 'blank' | 'text' | 'year' | 'number' | 'date';

export function kindOf(cell: string): CellKind {
  const text = cellText(cell);
  if (text === '' || isNoValueMark(text)) return 'blank';
  // An accounting format writes 0 as "$ -".
  if (!/\p{Nd}|^-|-$/u.test(text)) return 'text';
  if (/^(?:1[89]|2[01])\d\d$/.test(text)) return 'year';
  if ((readNumberWith('.', text) ?? readNumberWith(',', text) ?? unitAfterNumber(text)) !== undefined)
    return 'number';
  const isDate = (['dmy', 'mdy'] as const).some((dateOrder) =>
    readDate(text, { ...NEUTRAL_NOTATION, dateOrder }),
  );
  return isDate ? 'date' : 'text';
}

export function isValueKind(kind: CellKind | undefined): boolean {
  return kind === 'number' || kind === 'year' || kind === 'date';
}

/** A year is a number like any other here. */
export function isSameKind(first: CellKind | undefined, second: CellKind | undefined): boolean {
  return (first === 'year' ? 'number' : first) === (second === 'year' ? 'number' : second);
}
