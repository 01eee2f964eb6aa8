import { PROPERTY_TYPES, type PropertyType, type Value } from '@rowlark/core';
import Papa from 'papaparse';
import { encodeInTurns, type StreamedFile } from '../files';
import { escapeFormula } from '../formulaText';

const CELLS_PER_PART = 6_000;
const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\ufeff';
// Whatever opens the file guesses its separator and its kind. Quotes keep text from passing for either.
const MISLEADING = /[,;\t|]|^[[{<#`]/;
// No stored text holds one, so it can part the cells of a column.
const NUL = '\0';

/** "semicolon" also writes decimal commas, as spreadsheets in much of Europe expect. */
export type Dialect = 'comma' | 'semicolon';

export interface SheetColumn<Item> {
  name: string;
  type: PropertyType;
  cellOf(item: Item): Value;
}

/** One row for each item. */
export interface Sheet<Item = unknown> {
  columns: readonly SheetColumn<Item>[];
  items: readonly Item[];
}

function quoted(texts: Value[]): string[] {
  return Papa.unparse([texts], { delimiter: NUL, quotes: (text) => MISLEADING.test(text) }).split(NUL);
}

function holdsText(type: PropertyType): boolean {
  const { family } = PROPERTY_TYPES[type];
  return family !== 'number' && family !== 'date';
}

/** A column's cells as a spreadsheet should see them. */
function spelled(
  { cellOf, type }: SheetColumn<unknown>,
  items: readonly unknown[],
  dialect: Dialect,
): Value[] {
  const cells = items.map(cellOf);
  if (holdsText(type)) return cells.map((cell) => cell && escapeFormula(cell as string));
  const hasCommas = type === 'double' && dialect === 'semicolon';
  return hasCommas ? cells.map((cell) => cell && `${cell}`.replace('.', ',')) : cells;
}

function* csvParts({ columns, items }: Sheet, dialect: Dialect, start: string): Generator<string> {
  const separator = dialect === 'semicolon' ? ';' : ',';
  // With no semicolon in sight a reader would take 1,234 for over a thousand, so each line ends in one.
  const end = dialect === 'semicolon' && columns.length === 1 && columns[0]?.type === 'double' ? ';' : '';
  // An empty line is no row to a CSV reader, but `""` is.
  const lineOf = (cells: unknown[]): string => cells.join(separator) + end || '""';

  yield start + lineOf(quoted(columns.map(({ name }) => escapeFormula(name))));
  const rowsPerPart = Math.ceil(CELLS_PER_PART / columns.length);
  for (let from = 0; from < items.length; from += rowsPerPart) {
    const part = items.slice(from, from + rowsPerPart);
    const written = columns.map((column) => {
      const cells = spelled(column, part, dialect);
      // Numbers and dates never need quotes, and looking for that need is most of what writing a cell costs.
      return holdsText(column.type) ? quoted(cells) : cells;
    });
    yield part.map((_, row) => LINE_END + lineOf(written.map((cells) => cells[row]))).join('');
  }
}

/** For the clipboard and the preview. */
export function csvText(sheet: Sheet, dialect: Dialect): string {
  return [...csvParts(sheet, dialect, '')].join('');
}

/** Starts with a byte order mark, without which Excel misreads accents. */
export function csvFile(title: string, sheet: Sheet, dialect: Dialect = 'comma'): StreamedFile {
  const content = encodeInTurns(csvParts(sheet, dialect, BYTE_ORDER_MARK));
  return { title, extension: 'csv', mimeType: 'text/csv', content };
}
