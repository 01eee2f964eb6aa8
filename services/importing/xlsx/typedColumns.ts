import { readNumberWith, type ValueType } from '@rowlark/core';
import { isBlank, isNoValueMark } from '../cells';
import { commonUnitOf } from '../columns/convert';
import type { SourceColumn } from '../table';
import type { NumberFormat } from './numberFormat';
import type { SheetColumn } from './sheetCells';

function needsDecimalComma(text: string): boolean {
  return (
    text.includes(',') && readNumberWith('.', text) === undefined && readNumberWith(',', text) !== undefined
  );
}

function sharedType(formats: readonly NumberFormat[]): ValueType | undefined {
  const types = new Set(formats.map(({ statedType }) => JSON.stringify(statedType)));
  return types.size === 1 ? formats[0]?.statedType : undefined;
}

/** Among percentages, a number that has lost its format is still a fraction: 0.5 is 50%. */
function cellsInOneScale(
  column: SourceColumn,
  formats: SheetColumn['formats'],
  used: readonly NumberFormat[],
): SourceColumn['cells'] {
  const percent = used.find(({ isPercent }) => isPercent);
  if (!percent || commonUnitOf(column) !== '%') return column.cells;
  return column.cells.map((cell, row) =>
    formats[row]?.holds === 'number' && Number.isFinite(+cell) ? percent.spell(+cell) : cell,
  );
}

/** Adds what a workbook knows about a column and a CSV file cannot say. `rows` are its rows in the sheet. */
export function withCellTypes(
  column: SourceColumn,
  source: SheetColumn,
  rows: readonly number[],
): SourceColumn {
  const formats = rows.map((row) => source.formats[row]);
  const used = [...new Set(formats)].filter((format) => format !== undefined);
  if (used.length === 0) return column;
  const cells = cellsInOneScale(column, formats, used);
  const ofValues = used.filter(({ holds }) => holds !== 'error');
  const texts = cells.filter(
    (cell, row) => cell && !formats[row] && !isBlank(cell) && !isNoValueMark(cell.trim()),
  );
  const errorRows =
    ofValues.length < used.length
      ? [...formats.keys()].filter((row) => formats[row]?.holds === 'error')
      : undefined;

  // Numbers that were typed as text, as "1,50" among real ones, decide how all are written.
  if (texts.some(needsDecimalComma)) {
    const withComma = (cell: string, row: number): string =>
      formats[row]?.holds === 'number' ? cell.replace(/(\d)\.(?=\d)/, '$1,') : cell;
    return { ...column, errorRows, cells: cells.map(withComma) };
  }
  return {
    ...column,
    cells,
    errorRows,
    holdsTypedNumbers: ofValues.some(({ holds }) => holds !== 'text'),
    statedType: texts.length === 0 ? sharedType(ofValues) : undefined,
  };
}
