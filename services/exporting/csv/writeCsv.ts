import { holdsDates, holdsFractions, holdsNumbers, rulesOf, sumOf, type Value } from '@rowlark/core';
import Papa from 'papaparse';
import { encodeInTurns, type StreamedFile } from '../../files/files';
import { escapeFormula } from '../../files/spreadsheetText';
import { inTurns, type Progress } from '../../async/steps';
import type { ExportSheet, ExportColumn } from '../sheet';

const CELLS_PER_PART = 6_000;
const CHARACTERS_PER_PART = 192 * 1024;
const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\ufeff';
// Whatever opens the file guesses its separator and its kind. Quotes keep text from passing for either.
const NEEDS_QUOTES = /[",;|\t\r\n\ufeff]|^[[{<#` ]| $/;
// No stored text holds one, so it can part the cells of a column.
const NUL = '\0';

/** "semicolon" also writes decimal commas, as spreadsheets in much of Europe expect. */
export type Dialect = 'comma' | 'semicolon';

/** Papa is slow to find that a text needs no quotes, so it gets only those that do. */
function quoted(texts: readonly Value[]): Value[] {
  const written = texts.slice();
  const places: number[] = [];
  for (let at = 0; at < texts.length; at++)
    if (NEEDS_QUOTES.test((texts[at] ?? '') as string)) places.push(at);
  const inQuotes = Papa.unparse([places.map((at) => texts[at])], { delimiter: NUL, quotes: true }).split(NUL);
  places.forEach((at, turn) => (written[at] = inQuotes[turn] as string));
  return written;
}

function holdsText({ valueType }: ExportColumn<unknown>): boolean {
  return !holdsNumbers(valueType) && !holdsDates(valueType);
}

/** A column's cells as a spreadsheet should see them. */
function spelled(column: ExportColumn<unknown>, items: readonly unknown[], dialect: Dialect): Value[] {
  const { toCell } = rulesOf(column.valueType);
  const values = items.map(column.cellOf);
  const { blankLabel = null } = column;
  function cellOf(value: Value): Value {
    if (value === null) return blankLabel;
    return toCell ? toCell(value) : value;
  }
  const cells = toCell || blankLabel ? values.map(cellOf) : values;
  if (holdsText(column)) return cells.map((cell) => cell && escapeFormula(cell as string));
  const hasCommas = holdsFractions(column.valueType) && dialect === 'semicolon';
  return hasCommas ? cells.map((cell) => cell && `${cell}`.replace('.', ',')) : cells;
}

function countCharacters(texts: readonly Value[]): number {
  let count = 0;
  for (let at = 0; at < texts.length; at++) count += (texts[at] as string | null)?.length ?? 0;
  return count;
}

/** The cells of some items, by column. Items with too much text for one part are halved until they fit. */
function* inRuns(
  { columns, items }: ExportSheet,
  dialect: Dialect,
): Generator<{ run: readonly unknown[]; cells: Value[][] }> {
  const cells = columns.map((column) => spelled(column, items, dialect));
  const texts = cells.filter((_, at) => holdsText(columns[at] as ExportColumn<unknown>));
  if (items.length === 1 || sumOf(texts, countCharacters) <= CHARACTERS_PER_PART)
    return yield { run: items, cells };
  const half = items.length >> 1;
  yield* inRuns({ columns, items: items.slice(0, half) }, dialect);
  yield* inRuns({ columns, items: items.slice(half) }, dialect);
}

function* csvParts(
  sheet: ExportSheet,
  dialect: Dialect,
  start: string,
  onProgress?: Progress,
): Generator<string> {
  const { columns, items } = sheet;
  const separator = dialect === 'semicolon' ? ';' : ',';
  const isOneNumber = columns.length === 1 && columns.every(({ valueType }) => holdsFractions(valueType));
  // With no semicolon in sight a reader would take 1,234 for over a thousand, so each line ends in one.
  const end = dialect === 'semicolon' && isOneNumber ? ';' : '';
  // An empty line is no row to a CSV reader, but `""` is.
  const lineOf = (cells: unknown[]): string => cells.join(separator) + end || '""';

  yield start + lineOf(quoted(columns.map(({ name }) => escapeFormula(name))));
  let rowCount = 0;
  const rowsPerPart = Math.ceil(CELLS_PER_PART / columns.length);
  while (rowCount < items.length) {
    const next = items.slice(rowCount, rowCount + rowsPerPart);
    for (const { run, cells } of inRuns({ columns, items: next }, dialect)) {
      // Numbers and dates never need quotes, and looking for that need is most of what writing a cell costs.
      const written = columns.map((column, at) =>
        holdsText(column) ? quoted(cells[at] ?? []) : (cells[at] ?? []),
      );
      const line: unknown[] = [];
      let text = '';
      for (let row = 0; row < run.length; row++) {
        for (let at = 0; at < written.length; at++) line[at] = (written[at] as Value[])[row];
        text += LINE_END + lineOf(line);
      }
      yield text;
      rowCount += run.length;
      onProgress?.(rowCount / items.length);
    }
  }
}

/** In one go, as for a preview. */
export function csvText(sheet: ExportSheet, dialect: Dialect): string {
  return [...csvParts(sheet, dialect, '')].join('');
}

export async function csvTextInTurns(
  sheet: ExportSheet,
  dialect: Dialect,
  onProgress: Progress,
): Promise<string> {
  let text = '';
  for await (const part of inTurns(csvParts(sheet, dialect, '', onProgress))) text += part;
  return text;
}

/** Starts with a byte order mark, without which Excel misreads accents. */
export function csvFile(
  title: string,
  sheet: ExportSheet,
  dialect: Dialect = 'comma',
  onProgress?: Progress,
): StreamedFile {
  const content = encodeInTurns(csvParts(sheet, dialect, BYTE_ORDER_MARK, onProgress));
  return { title, extension: 'csv', mimeType: 'text/csv', content };
}
