import {
  holdsFractions,
  readDateSpan,
  rulesOf,
  type Filter,
  type Grain,
  type Key,
  type Property,
} from '@rowlark/core';
import { createValueColumn, isKeyed, type ValueColumn } from './columns';
import type { Formatter } from './formatter';
import { OPERATORS, type OperandKind, type Operands } from './operators';
import type { Row } from './rows';

/** A filter or a highlight, read for one moment. */
export interface Condition {
  /** At the precision that is compared. */
  column: ValueColumn;
  filter: Filter;
  /** One that is still blank, or cannot be read, is not applied. */
  status: 'applied' | 'blank' | 'unreadable';
  /** As they are compared. */
  operands: Operands;
}

/** What relative dates and weeks count from. */
export interface Moment {
  now: number;
  formatter: Formatter;
}

/** Gives null for a blank operand, and undefined for one that it cannot read. */
type OperandReader = (filter: Filter, column: ValueColumn, moment: Moment) => Operands | null | undefined;

function typed(
  read: (text: string, column: ValueColumn, moment: Moment) => Operands | undefined,
): OperandReader {
  return ({ operand }, column, moment) =>
    operand.trim() === '' ? null : read(operand.trim(), column, moment);
}

const OPERAND_READERS: Record<OperandKind, OperandReader> = {
  text: typed((text, { family }) => (family === 'media' ? undefined : [text])),
  value: typed((text, { readOperand }, { now }) => {
    const key = readOperand(text, now);
    return key === undefined ? undefined : [key];
  }),
  list({ operands = [] }, { readOperand }, { now }) {
    const keys = operands.map((operand) => (operand === '' ? null : readOperand(operand, now)));
    if (keys.length === 0) return null;
    return keys.every((key) => key !== undefined) ? keys : undefined;
  },
  span: typed((text, { family }, { now, formatter }) =>
    family === 'date' ? readDateSpan(text, now, formatter.firstWeekday) : undefined,
  ),
  none: () => [],
};

const AS_STORED: Grain = { precision: null };

/**
 * For a condition that is no slot's filter. Unless it has a precision of its own, it compares a number with decimals at
 * the precision that it is `shownAt`, and a date as finely as the operand is written.
 */
export function columnToCompare(
  property: Property,
  { precision, period, operand }: Filter & Partial<Grain>,
  formatter: Formatter,
  shownAt: Grain['precision'] = null,
): ValueColumn {
  if (precision !== undefined) return createValueColumn(property, { precision, period }, formatter);
  const grain = holdsFractions(property) ? { precision: shownAt } : rulesOf(property).grainOf?.(operand);
  return createValueColumn(property, grain ?? AS_STORED, formatter);
}

export function readCondition(filter: Filter, given: ValueColumn, moment: Moment): Condition {
  const { takes } = OPERATORS[filter.op];
  // A span means its days, whatever the precision.
  const column = takes === 'span' ? createValueColumn(given.property, AS_STORED, moment.formatter) : given;
  const operands = OPERAND_READERS[takes](filter, column, moment);
  if (operands) return { column, filter, operands, status: 'applied' };
  return { column, filter, operands: [], status: operands === null ? 'blank' : 'unreadable' };
}

export function isApplied({ status }: Condition): boolean {
  return status === 'applied';
}

/** For a condition that is applied. */
export function prepareTest({ column, filter, operands }: Condition): (row: Row) => boolean {
  const { acceptsBlank, prepare } = OPERATORS[filter.op];
  const blankPasses = acceptsBlank?.(operands) ?? false;
  const accepts = prepare(operands, column);
  const { keyIn } = column;
  const index = isKeyed(column) ? column.index : -1;
  return (row) => {
    const key = index < 0 ? keyIn(row) : (row.keys[index] as Key | null);
    return key === null ? blankPasses : accepts(key);
  };
}
