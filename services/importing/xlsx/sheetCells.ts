import { bisectLeft } from 'd3-array';
import { checkTableSize } from '../table';
import type { NumberFormat } from './numberFormat';
import { checkUnpackedSize } from './parts';
import { checkCellCount } from './strings';

/** It may end before the sheet's last row. */
export interface SheetColumn {
  texts: string[];
  /** Undefined for text. */
  formats: (NumberFormat | undefined)[];
}

/** The cells that hold something. Of a run of empty lines, only the first and the last are rows. */
export interface SheetCells {
  /** For each row, its number in the sheet. */
  lines: number[];
  /** How many cells each row has. */
  filled: number[];
  /** By their place in the sheet, with holes for the empty ones. */
  columns: (SheetColumn | undefined)[];
}

interface CellStore {
  cells: SheetCells;
  add(line: number, column: number, text: string, format?: NumberFormat): void;
  /** Throws past a limit. */
  checkSize(): void;
}

export function setCell(
  { texts, formats }: SheetColumn,
  row: number,
  text: string,
  format?: NumberFormat,
): void {
  while (texts.length < row) {
    texts.push('');
    formats.push(undefined);
  }
  texts[row] = text;
  formats[row] = format;
}

export function createCellStore(): CellStore {
  const cells: SheetCells = { lines: [], filled: [], columns: [] };
  const { lines, filled, columns } = cells;
  let currentLine: number | undefined;
  let row = -1;
  let cellCount = 0;
  let columnCount = 0;
  let characters = 0;

  function addRow(line: number): void {
    row = lines.push(line) - 1;
    filled.push(0);
  }

  function moveTo(line: number): void {
    const next = (lines[row] ?? 0) + 1;
    if (line > next) addRow(next);
    if (line > next + 1) addRow(line - 1);
    addRow(Math.max(line, next));
    currentLine = line;
  }

  function checkSize(): void {
    checkTableSize(lines.length, columnCount);
    checkCellCount(cellCount);
    // Any number of cells can share one long string.
    checkUnpackedSize(characters);
  }

  function addColumn(column: number): SheetColumn {
    columnCount++;
    checkSize();
    return (columns[column] = { texts: [], formats: [] });
  }

  return {
    cells,
    checkSize,
    add(line, column, text, format) {
      if (line !== currentLine) moveTo(line);
      setCell(columns[column] ?? addColumn(column), row, text, format);
      (filled[row] as number)++;
      cellCount++;
      characters += text.length;
    },
  };
}

/** The first row on `line` or below it. */
export function rowFrom({ lines }: Pick<SheetCells, 'lines'>, line: number): number {
  return bisectLeft(lines, line);
}
