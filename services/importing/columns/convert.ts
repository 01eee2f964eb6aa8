import {
  currenciesNamedBy,
  currencyIn,
  currencyMarkIn,
  holdsStrings,
  memoize,
  PLAIN,
  readDate,
  readNumberWith,
  rulesOf,
  type CellFormat,
  type Notation,
  type Value,
} from '@rowlark/core';
import type { Steps } from '../../async/steps';
import { cellText, firstTexts } from '../cells';
import type { SourceColumn } from '../table';
import { unitAfterNumber, withoutUnit } from '../units';
import { readCountedDate } from './countedDates';
import { formattedNumberReader } from './formattedNumbers';
import { bareNumber, plainDate, plainString } from './plainCells';
import { YEAR_RULES } from './years';

export interface Converted {
  /** One for each row. */
  values: Value[];
  /** The rows whose cell was not blank and could not be read. */
  unreadable: number[];
}

/** Numbers and dates are read by their column's format. Text has none. */
type ReadAs = CellFormat | null;

type CellReader = (text: string) => Value | undefined;

const CHARACTERS_PER_STEP = 64 * 1024;
// What reading any cell costs, counted in characters of text.
const CELL_COST = 128;

/** Without offsets, times that name no zone are read in the device's. */
export const IN_DEVICE_ZONE: Notation = { decimalMark: '.', dateOrder: 'ymd' };

/** The unit that most of a column's numbers carry. Cells in any other stay unread, since 300 g is not 300 kg. */
export function commonUnitOf({ cells }: SourceColumn): string | undefined {
  const units = firstTexts(cells, 20).map(unitAfterNumber);
  return units.find((unit) => units.filter((other) => other === unit).length * 2 > units.length);
}

/** The currencies of a column's first cells, the commonest first. */
export function currenciesOf({ cells }: SourceColumn): string[] {
  const all = firstTexts(cells, 50).flatMap((text) => currencyIn(text) ?? []);
  const count = (currency: string): number => all.filter((other) => other === currency).length;
  return [...new Set(all)].sort((a, b) => count(b) - count(a));
}

/** Among "A$5", a bare "$6" is Australian too. */
function mayBeIn(currency: string | undefined, text: string): boolean {
  const [code = ''] = currenciesNamedBy(currency ?? '');
  return currenciesNamedBy(currencyMarkIn(text) ?? '').includes(code);
}

/** As with units, a column has one currency: €5 among dollars stays unread. */
function numberReader(column: SourceColumn, decimalMark: '.' | ','): CellReader {
  const unit = commonUnitOf(column);
  let [currency] = currenciesOf(column);
  return (text) => {
    const number = readNumberWith(decimalMark, withoutUnit(text, unit));
    const own = number ? currencyIn(text) : undefined;
    currency ??= own;
    return !own || own === currency || mayBeIn(currency, text) ? number : undefined;
  };
}

export function cellReader(column: SourceColumn, readAs: ReadAs): CellReader {
  switch (readAs) {
    case '.':
    case ',':
      return column.valueType
        ? formattedNumberReader(column.valueType, readAs, column)
        : numberReader(column, readAs);
    case 'dmy':
    case 'mdy':
    case 'ymd': {
      const notation = { ...IN_DEVICE_ZONE, dateOrder: readAs };
      const toYear = YEAR_RULES[column.years ?? 'usual'];
      return (text) => readDate(text, notation, toYear);
    }
    case 'serialDays':
    case 'epochSeconds':
    case 'epochMilliseconds':
      return (text) => readCountedDate(readAs, text, IN_DEVICE_ZONE);
    case null: {
      const { parse, isCategory } = rulesOf(column.valueType ?? PLAIN.string);
      const read: CellReader = (text) => parse(text, IN_DEVICE_ZONE);
      return isCategory ? memoize(read) : read;
    }
  }
}

const needsCloserLook: CellReader = () => undefined;

function plainReader({ isClean, years, valueType }: SourceColumn, readAs: ReadAs): CellReader {
  if (valueType) {
    const { check, isCoded, isCategory } = rulesOf(valueType);
    if (isCoded || isCategory) return needsCloserLook;
    if (readAs === '.') return (cell) => check(bareNumber(cell));
    return isClean && holdsStrings(valueType) ? plainString : needsCloserLook;
  }
  if (readAs === '.') return bareNumber;
  return readAs === 'dmy' && !years ? plainDate : needsCloserLook;
}

// Suggesting a type, weighing formats and each change in the preview all ask for the same conversions.
const conversions = new WeakMap<SourceColumn, Partial<Record<`${ReadAs}`, Converted>>>();

export function* convertColumn(column: SourceColumn, readAs: ReadAs): Steps<Converted> {
  const known = conversions.get(column)?.[`${readAs}`];
  if (known) return known;

  const { cells } = column;
  const values = cells.map(plainReader(column, readAs));
  const unreadable: number[] = [];
  const read = cellReader(column, readAs);
  const errorRows = new Set(column.errorRows);
  for (const row of errorRows) values[row] = undefined;
  let row = values.indexOf(undefined);
  const isPlain = row === -1;
  for (let characters = 0; row !== -1; row = values.indexOf(undefined, row + 1)) {
    const text = cellText(cells[row] ?? '');
    const value = errorRows.has(row) ? undefined : text === '' ? null : read(text);
    if (value === undefined) unreadable.push(row);
    values[row] = value ?? null;
    characters += text.length + CELL_COST;
    if (characters < CHARACTERS_PER_STEP) continue;
    characters = 0;
    yield row / cells.length;
  }
  yield 1;

  const converted = { values: values as Value[], unreadable };
  // ISO dates are the same in every order.
  const alike = isPlain && readAs === 'dmy' && { mdy: converted, ymd: converted };
  conversions.set(column, { ...conversions.get(column), ...alike, [`${readAs}`]: converted });
  return converted;
}

export function areAllWhole(values: readonly Value[]): boolean {
  return values.every((value) => value === null || Number.isSafeInteger(value));
}

/** Leaves the values unread that do not fit. */
export function onlyFitting(converted: Converted, fits: (value: Value) => boolean): Converted {
  if (converted.values.every((value) => value === null || fits(value))) return converted;
  const unreadable = [...converted.unreadable];
  const values = converted.values.map((value, row) => {
    if (value === null || fits(value)) return value;
    unreadable.push(row);
    return null;
  });
  return { values, unreadable: unreadable.sort((a, b) => a - b) };
}
