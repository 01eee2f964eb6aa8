import { memoize } from '@rowlark/core';
import { isNoValueMark } from '../cells';
import type { NumberFormat } from './numberFormat';
import { columnIndexOf, readRange } from './references';
import { createCellStore, type SheetCells } from './sheetCells';
import { cellOfXmlText, joinRuns, toCell } from './strings';
import { serialOfIsoText } from './timeFormats';
import type { Workbook } from './workbook';
import { elementsIn, named, refuseAsDamaged } from './xml';

/** Groups 1 to 3: the column's letters, the line, and the other attributes. */
const CELL_TAG = 'c(?: r="([A-Z]{1,3})(\\d{1,9})"|\\b)([^<>]*?)';
const CELL_CONTENTS = [
  // 4 and 5: a formula if there is one, and the value.
  '(<f\\b[^<>]*(?:/>|>[^<]*</f>))?<v>([^<]*)</v></c>',
  // 6: text in one style.
  '<is><t(?: xml:space="preserve")?>([^<]*)</t></is></c>',
  // 7: anything else.
  '([^]*?(?:</c\\s*>|$))',
];
/** Group 8: its attributes. */
const ROW_TAG = 'row\\b([^<>]*)';
/** The start of a row, or a cell. What is in a cell goes to the parser unless it has one of the usual forms. */
const ROW_OR_CELL = new RegExp(`<(?:${CELL_TAG}(?:/>|>(?:${CELL_CONTENTS.join('|')}))|${ROW_TAG})`, 'g');
const HOLDS_SOMETHING = /<(?:v|is|f)\b/;
const REFERENCE = /\sr\s*=\s*["']([^"']*)["']/;
const HIDDEN = /\shidden\s*=\s*["'](?:1|true)/;
const REMEMBERED_ATTRIBUTES = 5_000;

const ERROR: NumberFormat = { holds: 'error', spell: String };

interface CellAttributes {
  type: string;
  format: NumberFormat;
}

export interface SheetRows {
  cells: SheetCells;
  hiddenLines: Set<number>;
  /** Where a formula was saved without its result. */
  uncalculatedLines: Set<number>;
  /**
   * The cells whose formula has the result 0. Undefined once any formula has another, which shows that they are
   * real.
   */
  zeroResults: { row: number; column: number }[] | undefined;
}

/** Reads a sheet's rows as they come. A row or cell that does not say where it is follows the one before it. */
export function createRowReader({ strings, conventions, formatOfStyle }: Workbook): {
  rows: SheetRows;
  read(xml: string): void;
} {
  const { cells, add, checkSize } = createCellStore();
  const rows: SheetRows = { cells, hiddenLines: new Set(), uncalculatedLines: new Set(), zeroResults: [] };
  const columnOf = memoize(columnIndexOf);
  const knownAttributes = new Map<string, CellAttributes>();
  let line = 0;
  let column = -1;

  /** A reference among them, where it is not the first attribute, also moves the reader to its cell. */
  function readAttributes(written: string): CellAttributes {
    const [, place] = REFERENCE.exec(written) ?? [];
    const { firstLine = line, firstColumn = column } = readRange(place) ?? {};
    line = firstLine;
    column = firstColumn;
    const others = written.replace(REFERENCE, '');
    const known = knownAttributes.get(others);
    if (known) return known;
    const { t = 'n', s = 0 } = elementsIn(`<c${others}/>`, ['c'])[0]?.attributes ?? {};
    const cell = { type: t, format: formatOfStyle(Number(s)) };
    if (knownAttributes.size < REMEMBERED_ATTRIBUTES) knownAttributes.set(others, cell);
    return cell;
  }

  function addText(text: string): void {
    if (text !== '') add(line, column, text);
  }

  function addValue({ type, format }: CellAttributes, value: string, asCell: (text: string) => string): void {
    if (value === '') return;
    if (type === 's') return addText(strings[+value] ?? refuseAsDamaged());
    if (type === 'b') return addText(/1|true/i.test(value) ? 'TRUE' : 'FALSE');
    if (type === 'e') return add(line, column, isNoValueMark(value) ? value : '#N/A', ERROR);
    let number = type === 'n' ? +value : NaN;
    if (type === 'd' && format.holds === 'time') number = serialOfIsoText(value.trim(), conventions);
    // `Number` takes a blank for 0, and would change the last digits of a long id.
    const isFaithful =
      number === 0 ? value.trim() !== '' : Math.abs(number) < 2 ** 53 || !/^\d+$/.test(value);
    if (isFaithful && Number.isFinite(number)) add(line, column, format.spell(number), format);
    else addText(asCell(value));
  }

  function noteFormula({ type }: CellAttributes, result: string): void {
    if (result === '' && type !== 'str') rows.uncalculatedLines.add(line);
    else if (result === '0') rows.zeroResults?.push({ row: cells.lines.length - 1, column });
    else rows.zeroResults = undefined;
  }

  function readUnusualCell(cell: CellAttributes, content: string): void {
    const elements = elementsIn(`<c>${content}`, ['v', 't', 'f']);
    const inline = joinRuns(elements);
    const value = named(elements, 'v')[0]?.text.trim() ?? '';
    if (inline === '') addValue(cell, value, toCell);
    else addText(toCell(inline));
    if (named(elements, 'f').length > 0) noteFormula(cell, inline || value);
  }

  function startRow(attributes: string): void {
    line = Number(REFERENCE.exec(attributes)?.[1]) || line + 1;
    column = -1;
  }

  /** Rows that hold only formatting are not read, but the rows after them may count on from their last line. */
  function skipRows(xml: string): void {
    const last = xml.slice(xml.lastIndexOf('<row')).split('>', 1).join();
    if (REFERENCE.test(last)) startRow(last);
    else line += xml.split('<row').length - 1;
  }

  function read(xml: string): void {
    if (!HOLDS_SOMETHING.test(xml)) return skipRows(xml);
    ROW_OR_CELL.lastIndex = 0;
    // The groups are taken by index, since taking a match apart is slow without a JIT.
    for (let match = ROW_OR_CELL.exec(xml); match; match = ROW_OR_CELL.exec(xml)) {
      const attributes = match[3];
      if (attributes === undefined) {
        startRow(match[8] ?? '');
        if (HIDDEN.test(match[0])) rows.hiddenLines.add(line);
        continue;
      }
      const letters = match[1];
      column = letters ? columnOf(letters) : column + 1;
      if (letters) line = Number(match[2]);
      const cell = knownAttributes.get(attributes) ?? readAttributes(attributes);
      const value = match[5];
      if (value !== undefined) {
        addValue(cell, value, cellOfXmlText);
        if (match[4]) noteFormula(cell, value);
      } else if (match[6] !== undefined) addText(cellOfXmlText(match[6]));
      else if (match[7] !== undefined && match[7] !== '</c>') readUnusualCell(cell, match[7]);
    }
    checkSize();
  }

  return { rows, read };
}
