import {
  PROPERTY_TYPES,
  readDate,
  readNumberWith,
  type CellFormat,
  type Notation,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import { cellText, firstTexts } from '../cells';
import { inBatches, type Steps } from '../steps';
import type { SourceColumn } from '../table';
import { unitAfterNumber } from '../units';
import { readCountedDate } from './countedDates';

export interface Converted {
  /** One for each row. */
  values: Value[];
  /** The rows whose cell was not blank and could not be read. */
  unreadable: number[];
}

/** Numbers and dates are read by their column's format, everything else by its type. */
export type ReadAs = CellFormat | PropertyType;

type CellReader = (text: string) => Value | undefined;

/** Without offsets, times that name no zone are read in the device's. */
const IN_DEVICE_ZONE: Notation = { decimalMark: '.', dateOrder: 'ymd' };

/** The unit that a column's numbers carry. Cells in any other unit stay unread, since 300 g is not 300 kg. */
export function unitOf({ cells }: SourceColumn): string | undefined {
  return firstTexts(cells, 20).map(unitAfterNumber).find(Boolean);
}

export function cellReader(column: SourceColumn, readAs: ReadAs): CellReader {
  switch (readAs) {
    case '.':
    case ',': {
      const unit = unitOf(column);
      return (text) => {
        const value = readNumberWith(
          readAs,
          unit && text.endsWith(unit) ? text.slice(0, -unit.length) : text,
        );
        // Adding zero turns -0 into 0.
        return value === undefined ? value : value + 0;
      };
    }
    case 'dmy':
    case 'mdy':
    case 'ymd': {
      const notation = { ...IN_DEVICE_ZONE, dateOrder: readAs };
      return (text) => readDate(text, notation);
    }
    case 'serialDays':
    case 'epochSeconds':
    case 'epochMilliseconds':
      return (text) => readCountedDate(readAs, text, IN_DEVICE_ZONE);
    default: {
      const { parse } = PROPERTY_TYPES[readAs];
      return (text) => parse(text, IN_DEVICE_ZONE);
    }
  }
}

// Suggesting a type, weighing formats and each change in the preview all ask for the same conversions.
const conversions = new WeakMap<SourceColumn, Partial<Record<ReadAs, Converted>>>();

export function* convertColumn(column: SourceColumn, readAs: ReadAs): Steps<Converted> {
  const known = conversions.get(column)?.[readAs];
  if (known) return known;

  const { cells } = column;
  const read = cellReader(column, readAs);
  const values = new Array<Value>(cells.length).fill(null);
  const unreadable: number[] = [];
  yield* inBatches(cells.length, (from, to) => {
    for (let row = from; row < to; row++) {
      const text = cellText(cells[row] ?? '');
      if (text === '') continue;
      const value = read(text);
      if (value === undefined) unreadable.push(row);
      else values[row] = value;
    }
  });
  conversions.set(column, { ...conversions.get(column), [readAs]: { values, unreadable } });
  return { values, unreadable };
}

export function isWhole(value: Value): boolean {
  return value === null || Number.isSafeInteger(value);
}

/** Numbers as an integer property takes them. */
export function onlyIntegers(numbers: Converted): Converted {
  if (numbers.values.every(isWhole)) return numbers;
  const unreadable = [...numbers.unreadable];
  const values = numbers.values.map((value, row) => {
    if (isWhole(value)) return value;
    unreadable.push(row);
    return null;
  });
  return { values, unreadable: unreadable.sort((a, b) => a - b) };
}
