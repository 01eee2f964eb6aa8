import { memoize, rulesOf, type Filter, type Key } from '@rowlark/core';
import { filledColumns, type Column, type Columns } from './columns';
import type { Row } from './rows';

interface Operator {
  /** Takes the operand as text, whatever the property's type, and looks at the value's plain form. */
  isTextual?: true;
  acceptsNull?: true;
  prepare(operand: Key, column: Column): (key: Key) => boolean;
  /** For values that are several, such as tags, each of which is matched whole. */
  onParts?(wanted: string[], has: (part: string) => boolean): boolean;
}

// Upper case, because lower case has two forms of the Greek sigma.
export function foldCase(text: string): string {
  return text.toUpperCase();
}

export const OPERATORS: Record<Filter['op'], Operator> = {
  contains: {
    isTextual: true,
    prepare(operand, { plain }) {
      const part = foldCase(String(operand));
      return (key) => foldCase(plain(key)).includes(part);
    },
    onParts: (wanted, has) => wanted.every(has),
  },
  containedIn: {
    isTextual: true,
    prepare(operand, { plain }) {
      const whole = foldCase(String(operand));
      return (key) => whole.includes(foldCase(plain(key)));
    },
    onParts: (wanted, has) => wanted.some(has),
  },
  gt: { prepare: (operand, column) => (key) => column.compare(key, operand) > 0 },
  lt: { prepare: (operand, column) => (key) => column.compare(key, operand) < 0 },
  eq: { prepare: (operand) => (key) => key === operand, onParts: (wanted, has) => wanted.every(has) },
  neq: {
    acceptsNull: true,
    prepare: (operand) => (key) => key !== operand,
    onParts: (wanted, has) => !wanted.some(has),
  },
};

/** One filter of one slot. */
export interface Condition {
  column: Column;
  filter: Filter;
  /** Its place among the slot's filters. */
  position: number;
  /** At the slot's precision. Null while blank and undefined when unreadable: then it is not applied. */
  operand: Key | null | undefined;
}

function readOperand({ op, operand }: Filter, column: Column, now: number): Condition['operand'] {
  if (operand.trim() === '') return null;
  return OPERATORS[op].isTextual && column.family !== 'media' ? operand : column.readOperand(operand, now);
}

export function readConditions(columns: Columns, now: number): Condition[] {
  return filledColumns(columns).flatMap((column) =>
    column.slot.filters.map((filter, position) => ({
      column,
      filter,
      position,
      operand: readOperand(filter, column, now),
    })),
  );
}

/** A signature is equal for two tests, or filters, that let the same rows pass. */
export interface RowFilter {
  signature: string;
  tests: readonly { signature: string; passes(row: Row): boolean }[];
}

function prepareTest({ prepare, onParts }: Operator, operand: Key, column: Column): (key: Key) => boolean {
  const { partsOf } = rulesOf(column.property);
  if (!partsOf || !onParts) return prepare(operand, column);
  const foldedParts = (key: Key): string[] => partsOf(foldCase(String(key))).map(String);
  const wanted = foldedParts(operand);
  return memoize((key: Key) => {
    const parts = foldedParts(key);
    return onParts(wanted, (part) => parts.includes(part));
  });
}

export function createRowFilter(conditions: readonly Condition[]): RowFilter {
  const tests = conditions.flatMap(({ column, filter: { op }, operand }) => {
    if (operand === null || operand === undefined) return [];
    const { index } = column;
    const { isTextual = false, acceptsNull = false } = OPERATORS[op];
    const accepts = prepareTest(OPERATORS[op], operand, column);
    const passes = (row: Row): boolean => {
      const key = row.keys[index] ?? null;
      return key === null ? acceptsNull : accepts(key);
    };
    return { signature: JSON.stringify([index, op, operand]), passes, isTextual };
  });
  // Comparing is far cheaper than folding case, so it goes first.
  tests.sort((a, b) => Number(a.isTextual) - Number(b.isTextual));
  return { signature: tests.map(({ signature }) => signature).join(), tests };
}
