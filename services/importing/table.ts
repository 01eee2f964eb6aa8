import {
  cleanText,
  createShortId,
  LIMITS,
  nameKey,
  uniqueName,
  type PlannedColumn,
  type TableLayout,
  type ValueType,
  type YearNumbering,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { cellText, isBlank } from './cells';
import { ImportError, type LeftOutReason, type ImportNotice, type ImportProblem } from './messages';
import type { FileFormat } from './readers';

/** What cells that name no unit are counted in. */
export type CellUnits = Pick<PlannedColumn, 'bareUnit' | 'clockForm'>;

/** What decides how cells read, beside their column's format. */
export interface CellOptions extends CellUnits {
  years?: YearNumbering;
  valueType?: ValueType;
}

export interface SourceColumn extends CellOptions {
  /** The id that a property made from this column gets. */
  id: string;
  /** Counted from 1. */
  position: number;
  /** The file's own header or dotted JSON key. It may be blank or repeated. */
  header: string;
  /** Unique in its table, and the same in the next file of its kind. */
  key: string;
  /** A better name than the header, where the format has one. */
  shortName?: string;
  /** The file stores its numbers as numbers, so their decimal mark is not in question. */
  holdsTypedNumbers?: boolean;
  /** What the formats of a workbook's cells say that they all hold. */
  statedType?: ValueType;
  /** The rows in which a workbook has an error, such as #N/A. No property takes that for a value. */
  errorRows?: readonly number[];
  /** `cleanText` would change none of its cells. */
  isClean?: boolean;
  cells: string[];
}

/** One row of the file that is not read, or a run of empty lines. `keptLines` takes it back in by its `line`. */
export interface LeftOutLines {
  reason: LeftOutReason;
  line: number;
  lastLine: number;
  /** Enough to recognise it by. Empty for empty lines. */
  text: string;
}

/** One of several tables in a file. */
export interface TableChoice {
  /** What to choose in order to read it. */
  layout: Pick<LayoutChoices, 'location' | 'headerLine' | 'range'>;
  /** Empty for the top level of a JSON document, and for a whole sheet. */
  name: string;
  rowCount: number;
  isChosen: boolean;
}

export interface SheetChoice {
  name: string;
  isHidden: boolean;
  isChosen: boolean;
}

export interface SourceTable {
  format: FileFormat;
  /** As chosen or worked out. */
  layout: TableLayout;
  columns: SourceColumn[];
  /** For each row, the line that it starts on. In JSON, its number in the list. */
  lines: number[];
  /** All of the file that is neither the header nor a row, in file order. */
  leftOut: LeftOutLines[];
  /** Lines that are rows only because they were taken back in. */
  keptLines?: readonly number[];
  /** Rows that were padded or lost empty cells, where the others needed neither. */
  unevenLines: number[];
  /** Empty unless the file holds several. */
  tables: TableChoice[];
  /** A workbook's. */
  sheets?: SheetChoice[];
  /** What only this format's reader can know. */
  notices?: ImportNotice[];
  /** Why this sheet has no rows, in a workbook whose other sheets can still be chosen. */
  problem?: ImportProblem;
  isGarbled?: boolean;
}

/** A table as its format's reader gives it. */
export type FoundTable = Omit<SourceTable, 'format'>;

export interface LayoutChoices extends TableLayout {
  /** Lines to read as data although they look like something else. */
  keptLines?: readonly number[];
  /** The name of a workbook's sheet. */
  sheet?: string;
  /** The cells of a table that the sheet defines, such as "A5:F15". Empty for the whole sheet. */
  range?: string;
}

/** By `headerKey`, the headers that a class expects, each with its property if it has one. */
export type KnownHeaders = ReadonlyMap<string, ValueType | undefined>;

export type RawColumn = Omit<SourceColumn, 'id' | 'position' | 'key'>;

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Headers and property names with the same key match. */
export function headerKey(header: string): string {
  return nameKey(oneLine(header.replace(/[\u200b\u200e\u200f]/g, '')));
}

export function toSourceColumns(rawColumns: readonly RawColumn[], margin = 0): SourceColumn[] {
  const takenKeys = new Set<string>();
  return rawColumns.flatMap((raw, index) => {
    const header = cellText(cleanText(raw.header));
    if (header === '' && raw.cells.every(isBlank)) return [];
    const position = margin + index + 1;
    const key = uniqueName(oneLine(header) || `#${position}`, takenKeys, LIMITS.stringLength);
    takenKeys.add(nameKey(key));
    return { ...raw, id: createShortId(), position, header, key };
  });
}

/** A row's cells as the file has them, one for each of `columns`. */
export function rowCellsOf({ columns }: SourceTable, row: number): string[] {
  return columns.map(({ cells }) => cells[row] ?? '');
}

export function chosenSheetOf({ sheets }: SourceTable): string | undefined {
  return sheets?.find(({ isChosen }) => isChosen)?.name;
}

/** What counts as skipped: the rows left out below the header that hold anything. */
export function skippedLines({ leftOut, layout: { headerLine = 0 } }: FoundTable): LeftOutLines[] {
  return leftOut.filter(
    ({ reason, line, text }) => text !== '' && reason !== 'aboveHeader' && line > headerLine,
  );
}

/** What a column is called on screen and in messages. */
export function columnLabel({ header, key, position }: SourceColumn, t: TFunction): string {
  return header === '' ? t('importing.unnamedColumn', { position }) : key;
}

/** Short rows are padded, so a small file could otherwise ask for a vast table. */
export function checkTableSize(rowCount: number, columnCount: number): void {
  if (columnCount > LIMITS.importColumns)
    throw new ImportError({ code: 'tooManyColumns', limit: LIMITS.importColumns });
  if (rowCount * columnCount > LIMITS.importBytes) throw new ImportError({ code: 'tooSparse' });
}
