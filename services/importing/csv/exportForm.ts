import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { isValueKind, kindOf } from '../cellKinds';
import type { ImportSource } from '../decode';
import type { FoundTable } from '../table';

const SAMPLED_ROWS = 20;
const BARE_NUMBER = /^-?\d+(?:[.,]\d*[1-9])?(?:e[-+]?\d+)?%?$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d(?:T|$)/;

function isSpelledAsExported(cell: string): boolean {
  return BARE_NUMBER.test(cell) || ISO_DATE.test(cell) || !isValueKind(kindOf(cell));
}

/** Whether a CSV file is written just as Export writes one, in which every line is an object. */
export function hasExportForm(source: ImportSource, text: string, table: FoundTable): boolean {
  const { layout, leftOut, unevenLines, columns } = table;
  const lastCells = columns.flatMap(({ cells }) => cells.slice(-SAMPLED_ROWS));
  // The clipboard has no byte order mark, and dated rows that are pasted with a total are likelier a statement.
  const isLikelyOurs =
    typeof source === 'string'
      ? !lastCells.some((cell) => ISO_DATE.test(cell))
      : getBOMEncoding(source) === 'utf-8';
  return (
    isLikelyOurs &&
    text.includes('\r\n') &&
    !text.endsWith('\n') &&
    layout.headerLine === 1 &&
    layout.tableCount === 1 &&
    (layout.separator === ',' || layout.separator === ';') &&
    unevenLines.length === 0 &&
    leftOut.every(({ reason }) => reason !== 'tooManyCells' && reason !== 'repeatedHeader') &&
    lastCells.every(isSpelledAsExported)
  );
}
