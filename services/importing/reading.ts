import {
  cleanText,
  isMediaKind,
  sumOf,
  type CellFormat,
  type ImportPlan,
  type JoinRole,
  type MediaSource,
  type Notation,
  type Property,
  type Value,
  type Values,
  type ValueType,
  type YearNumbering,
} from '@rowlark/core';
import { cellText } from './cells';
import type { Converted } from './columns/convert';
import type { Links } from './links';
import { excerpt, type ImportNotice } from './messages';
import type { CellUnits, SourceColumn, SourceTable } from './table';

export type TargetProperty = Pick<Property, 'id' | 'name' | 'isTitle' | 'formula' | keyof ValueType> &
  Partial<Pick<Property, 'retypes'>>;

/** A second column that takes part in a property's value. */
export interface JoinedColumn {
  source: SourceColumn;
  role: JoinRole;
}

/** How one property's values come from the file. */
export interface ColumnRecipe extends CellUnits {
  source: SourceColumn;
  joined?: JoinedColumn;
  /** With the type that it has after the import. */
  property: TargetProperty;
  /** Set for a link. Until its titles are matched, `property` has their type. */
  link?: TargetProperty;
  /** The property has yet to be saved. */
  isNew: boolean;
  /** Set where the import changes the property's type. */
  retypedWith?: Required<Notation>;
  format: CellFormat | null;
  years?: YearNumbering;
}

export interface ReadColumn extends ColumnRecipe, Converted {
  /** The dates as the last file of this kind would have been read, where its order was another. */
  inEarlierOrder?: Value[];
  /** The values as the property would have taken them before each of its changes of type or format. */
  inEarlierTypes?: Value[][];
}

/** Values by column, wherever they come from. */
export interface ValueColumns {
  rowCount: number;
  columns: Pick<ReadColumn, 'property' | 'isNew' | 'retypedWith' | 'values'>[];
}

/** A table with every cell checked. Columns that are ignored are not among `columns`. */
export interface CheckedTable extends ValueColumns {
  table: SourceTable;
  columns: ReadColumn[];
}

export type FormatAnswer = CellFormat | YearNumbering;

/** A column that reads more than one way. */
export interface ColumnQuestion {
  column: ReadColumn;
  /** The field of the column's choice that takes the answer. */
  topic: 'format' | 'years' | 'currency' | keyof CellUnits;
  /** A cell that shows the difference. */
  text: string;
  /** The answer in force. */
  chosen: string | undefined;
  /** `value` is what the cell then reads as, where that says more than the answer's name. */
  answers: { answer: string; name: string; value?: Value }[];
}

/** A change of a property's type that would be part of the import. */
export interface RetypeOffer {
  source: SourceColumn;
  /** As it is now. */
  property: TargetProperty;
  to: ValueType;
  /** A cell that stays blank without it. Undefined where the reason is that the property has no values yet. */
  text: string | undefined;
  isAccepted: boolean;
}

export interface ImportReading extends CheckedTable, Links {
  questions: ColumnQuestion[];
  retypes: RetypeOffer[];
  notices: ImportNotice[];
  /** Reads the next file of this kind the same way. Its key is the one remembered for these headers. */
  plan: ImportPlan;
}

export interface Warning {
  line: number;
  column: ReadColumn;
  text: string;
  /** The workbook itself has an error there. */
  isError?: boolean;
}

export function valuesAt({ columns }: ValueColumns, row: number): Values {
  const values: Values = {};
  // By index, since without a JIT an iterator for each row takes longer than copying its values.
  for (let at = 0, column = columns[0]; column; column = columns[++at])
    values[column.property.id] = column.values[row] ?? null;
  return values;
}

export function textAt({ source, joined }: Pick<ReadColumn, 'source' | 'joined'>, row: number): string {
  const text = cellText(source.cells[row] ?? '');
  return joined ? `${text} ${textAt(joined, row)}`.trim() : text;
}

/** The URLs behind the picture and movie values of the given rows, each once. */
export function mediaAt({ columns }: CheckedTable, rows: readonly number[]): MediaSource[] {
  const sources = new Map<Value, MediaSource>();
  for (const column of columns) {
    const kind = column.property.type;
    if (!isMediaKind(kind)) continue;
    for (const row of rows) {
      const key = column.values[row];
      if (key) sources.set(key, { kind, sourceUrl: cleanText(textAt(column, row)).trim() });
    }
  }
  return [...sources.values()];
}

export function newPropertiesOf({ columns }: ValueColumns): TargetProperty[] {
  return columns.filter(({ isNew }) => isNew).map(({ property }) => property);
}

export function countWarnings({ columns }: CheckedTable): number {
  return sumOf(columns, ({ unreadable }) => unreadable.length);
}

/** The first cells that could not be read, in file order. */
export function listWarnings({ table, columns }: CheckedTable, limit: number): Warning[] {
  return columns
    .flatMap((column) =>
      column.unreadable.slice(0, limit).map((row) => ({
        line: table.lines[row] ?? 0,
        column,
        text: excerpt(textAt(column, row)),
        isError: column.source.errorRows?.includes(row),
      })),
    )
    .sort((a, b) => a.line - b.line)
    .slice(0, limit);
}
