import { cleanText } from '@rowlark/core';
import { inBatches, withProgress, type Steps } from '../../async/steps';
import type { Grid } from '../grid/grid';
import type { CellRange } from './references';
import type { SheetCells, SheetColumn } from './sheetCells';

/** A sheet as its app would save it as CSV, but without the columns that hold nothing. */
export interface SheetGrid extends Grid {
  /** One for each of the columns. */
  sources: SheetColumn[];
}

export function columnsIn({ columns }: SheetCells, range?: CellRange): SheetColumn[] {
  const part = range ? columns.slice(range.firstColumn, range.lastColumn + 1) : columns;
  return part.filter((column) => column !== undefined);
}

function* areClean(columns: readonly string[][]): Steps<boolean> {
  let isClean = true;
  for (const texts of columns)
    yield* inBatches(texts.length, (from, to) => {
      const batch = texts.slice(from, to).join('\n');
      isClean &&= cleanText(batch) === batch;
    });
  return isClean;
}

/** With a range, only its columns. */
export function* toGrid(cells: SheetCells, range?: CellRange): Steps<SheetGrid> {
  const { lines, filled } = cells;
  const sources = columnsIn(cells, range);
  const columns: string[][] = [];
  for (const { texts } of sources) {
    columns.push(texts.concat(new Array<string>(lines.length - texts.length).fill('')));
    yield 0;
  }
  const sparseRows = [...filled.keys()].filter((row) => (filled[row] ?? 0) < 2);
  return {
    sources,
    columns,
    lines,
    lengths: lines.map(() => columns.length),
    rowAt: (row) => (row in lines ? columns.map((texts) => texts[row] ?? '') : []),
    sparseRows,
    isClean: yield* withProgress(1, areClean(columns)),
  };
}
