import { forEachInSteps, withProgress, type Steps } from '../../async/steps';
import { readPart, readRelationships } from './parts';
import { createRowReader, type SheetRows } from './readRows';
import { readRange, type CellRange } from './references';
import { rowFrom, setCell, type SheetCells } from './sheetCells';
import { checkCellCount } from './strings';
import type { Workbook } from './workbook';
import { named } from './xml';

const MOST_DEFINED_TABLES = 50;

/** What "Format as Table" makes. */
export interface DefinedTable extends CellRange {
  name: string;
  /** As written, such as "A5:F15". */
  reference: string;
  hasHeader: boolean;
  hasTotal: boolean;
}

export interface SourceSheet extends Omit<SheetRows, 'zeroResults'> {
  merges: CellRange[];
  definedTables: DefinedTable[];
}

/** A cell that is merged down belongs to each of its rows. An empty row only makes it taller, and stays empty. */
function* fillMerges(cells: SheetCells, merges: readonly CellRange[]): Steps<void> {
  let visited = 0;
  yield* forEachInSteps(merges, ({ firstLine, lastLine, firstColumn }) => {
    const [top, end] = [rowFrom(cells, firstLine), rowFrom(cells, lastLine + 1)];
    const column = cells.columns[firstColumn];
    const text = column?.texts[top];
    if (!column || !text || cells.lines[top] !== firstLine) return;
    checkCellCount((visited += Math.max(0, end - top)));
    for (let row = top + 1; row < end; row++) {
      if (!cells.filled[row] || column.texts[row]) continue;
      setCell(column, row, text, column.formats[top]);
      (cells.filled[row] as number)++;
    }
  });
}

/** Some libraries give every formula the result 0, and ask the spreadsheet app to work out the real ones. */
function clearPlaceholders({ cells, zeroResults = [], uncalculatedLines }: SheetRows): void {
  for (const { row, column } of zeroResults) {
    const filled = cells.columns[column];
    if (!filled?.texts[row]) continue;
    setCell(filled, row, '');
    (cells.filled[row] as number)--;
    uncalculatedLines.add(cells.lines[row] ?? 0);
  }
}

function* readDefinedTables({ archive }: Workbook, sheetPath: string): Steps<DefinedTable[]> {
  const parts = (yield* readRelationships(archive, sheetPath)).filter(({ type }) => type === 'table');
  const tables: DefinedTable[] = [];
  for (const path of [...new Set(parts.map((part) => part.path))].slice(0, MOST_DEFINED_TABLES)) {
    const [table] = yield* readPart(archive, path, ['table']);
    const { ref = '', displayName = ref, headerRowCount, totalsRowCount = '0' } = table?.attributes ?? {};
    const range = readRange(ref);
    const [hasHeader, hasTotal] = [headerRowCount !== '0', totalsRowCount !== '0'];
    if (range) tables.push({ ...range, name: displayName, reference: ref, hasHeader, hasTotal });
  }
  return tables;
}

export function* readSheet(workbook: Workbook, path: string): Steps<SourceSheet> {
  const { rows, read } = createRowReader(workbook);
  const list = { container: 'sheetData', item: 'row', read };
  const elements = yield* readPart(workbook.archive, path, ['mergeCell'], list);
  if (workbook.asksForCalculation) clearPlaceholders(rows);
  const merges = named(elements, 'mergeCell').flatMap(({ attributes }) => readRange(attributes.ref) ?? []);
  yield* withProgress(1, fillMerges(rows.cells, merges));
  return { ...rows, merges, definedTables: yield* withProgress(1, readDefinedTables(workbook, path)) };
}
