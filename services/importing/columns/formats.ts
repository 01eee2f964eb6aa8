import { rulesOf, type CellFormat, type DateOrder, type Notation, type ValueType } from '@rowlark/core';
import type { Steps } from '../../async/steps';
import { kindOf } from '../cellKinds';
import { cellText, firstTexts } from '../cells';
import type { SourceColumn } from '../table';
import { cellReader, convertColumn, type Converted } from './convert';
import { countFormatOf } from './countedDates';
import { inLikelyEra } from './years';

const PROBED_CELLS = 50;
/** A date such as 25/03/24, whose year could stand at either end. */
const ALL_SHORT_DATE = /^\d\d[-/.] ?\d\d?[-/.] ?\d\d?(?!\d)/;

/** What a column's own cells say about its format. */
export interface Evidence {
  /** The formats that read the most cells. */
  best: CellFormat[];
  /** Those, and any other that reads a cell which they cannot. */
  possible: CellFormat[];
  /** No one format reads every cell that some format reads. */
  isMixed: boolean;
  /** A row that the possible formats read differently. */
  disputedRow: number | undefined;
}

interface Attempt extends Converted {
  format: CellFormat;
}

function undisputed(...formats: CellFormat[]): Evidence {
  return { best: formats, possible: formats, isMixed: false, disputedRow: undefined };
}

function* attempt(column: SourceColumn, format: CellFormat): Steps<Attempt> {
  return { format, ...(yield* convertColumn(column, format)) };
}

/** Whether a few cells already show that `rival` reads less than `first`, which spares reading them all twice. */
function isOutdone(rival: CellFormat, first: Attempt, column: SourceColumn): boolean {
  const read = cellReader(column, rival);
  const reads = (row: number): boolean => read(cellText(column.cells[row] ?? '')) !== undefined;
  return (
    first.unreadable.length <= PROBED_CELLS &&
    !first.unreadable.some(reads) &&
    first.values.slice(0, PROBED_CELLS).some((value, row) => value !== null && !reads(row))
  );
}

function findDispute(first: Attempt, { values }: Attempt): number | undefined {
  const row = first.values.findIndex(
    (value, at) => value !== null && values[at] !== null && values[at] !== value,
  );
  return row === -1 ? undefined : row;
}

function weigh(first: Attempt, second: Attempt): Evidence {
  const [winner, loser] =
    second.unreadable.length < first.unreadable.length ? [second, first] : [first, second];
  const isTie = winner.unreadable.length === loser.unreadable.length;
  const isMixed = winner.unreadable.some((row) => loser.values[row] !== null);
  if (!isTie && !isMixed) return undisputed(winner.format);
  const possible = [first.format, second.format];
  return {
    best: isTie ? possible : [winner.format],
    possible,
    isMixed,
    disputedRow: findDispute(first, second),
  };
}

function hasMarks({ cells }: SourceColumn): boolean {
  const all = cells.join('');
  return all.includes('.') || all.includes(',');
}

function* compare(column: SourceColumn, usual: CellFormat, other: CellFormat): Steps<Evidence> {
  const [readUsual, readOther] = [cellReader(column, usual), cellReader(column, other)];
  const needsOther = (text: string): boolean =>
    readUsual(text) === undefined && readOther(text) !== undefined;
  // The likelier goes first, so that the rival can be ruled out without reading every cell.
  const [format, rival] = firstTexts(column.cells, 10).some(needsOther) ? [other, usual] : [usual, other];
  const first = yield* attempt(column, format);
  if (isOutdone(rival, first, column)) return undisputed(format);
  if (format === '.' && !hasMarks(column)) return undisputed(format, rival);
  const second = yield* attempt(column, rival);
  return second.values === first.values ? undisputed(format, rival) : weigh(first, second);
}

export function* weighNumberFormats(column: SourceColumn): Steps<Evidence> {
  if (column.holdsTypedNumbers) return undisputed('.');
  return yield* compare(column, '.', ',');
}

function countYears({ values }: Attempt): number {
  return new Set(values.slice(0, 1_000).flatMap((value) => (value === null ? [] : String(value).slice(0, 4))))
    .size;
}

export function* weighDateFormats(written: SourceColumn, localOrder: DateOrder): Steps<Evidence> {
  const column = inLikelyEra(written);
  const texts = firstTexts(column.cells, 9);
  const counts = texts.flatMap((text) => countFormatOf(text) ?? []).sort();
  const commonCount = counts[Math.floor(counts.length / 2)];
  if (commonCount && counts.length > texts.filter((text) => kindOf(text) === 'date').length)
    return undisputed(commonCount);

  const evidence = yield* compare(column, 'dmy', 'mdy');
  if (!texts.some((text) => ALL_SHORT_DATE.test(text))) return evidence;

  // Nearly every 25/03/24 could also be 24 March 2025. That is worth asking only where people write the year
  // first, or where it brings the dates closer together.
  const yearFirst = yield* attempt(column, 'ymd');
  const yearLast = yield* attempt(column, evidence.best[0] ?? 'dmy');
  const moreCellsRead = yearLast.unreadable.length - yearFirst.unreadable.length;
  if (moreCellsRead < 0) return evidence;
  if (localOrder !== 'ymd' && countYears(yearFirst) >= countYears(yearLast)) return evidence;
  return {
    best: moreCellsRead > 0 ? ['ymd'] : [...evidence.best, 'ymd'],
    possible: [...evidence.possible, 'ymd'],
    isMixed: evidence.isMixed && moreCellsRead === 0,
    disputedRow: evidence.disputedRow ?? findDispute(yearLast, yearFirst),
  };
}

export function isDecimalMark(format: CellFormat | null): format is Notation['decimalMark'] {
  return format === '.' || format === ',';
}

export function suitsProperty(format: CellFormat, property: ValueType): boolean {
  return rulesOf(property).family === (isDecimalMark(format) ? 'number' : 'date');
}

export function isDateOrder(format: CellFormat | null | undefined): format is DateOrder {
  return format === 'dmy' || format === 'mdy' || format === 'ymd';
}
