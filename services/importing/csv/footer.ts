import { readNumberWith } from '@rowlark/core';
import { CLEAR_TOTAL, markedAsData, SOURCE_NOTE, MENTIONS_TOTAL, STATISTIC } from '../../closingRows';
import { isValueKind, kindOf, type CellKind } from '../cellKinds';
import { cellText, countFilled, isBlank } from '../cells';
import { isUnitLabel, unitAfterNumber, withoutUnit } from '../units';

const LONGEST_FOOTER = 20;
/** How far a sum may be off, since its parts may have been rounded after they were added. */
const SLACK = { labelled: 0.005, unlabelled: 0.0002 };

type FooterReason = 'totalRow' | 'closingNote';

interface Body {
  text: string;
  separator: string;
  headers: readonly string[];
  columns: readonly string[][];
  kinds: readonly CellKind[];
  /** The first row after the last empty line that has rows on both sides. */
  rowAfterGap: number | undefined;
}

function cellsOf({ columns }: Body, row: number): string[] {
  return columns.map((cells) => cells[row] ?? '');
}

function addsUp(cells: readonly string[], row: number, slack: number): boolean {
  const unit = unitAfterNumber(cellText(cells[row] ?? ''));
  return (['.', ','] as const).some((mark) => {
    const read = (cell = ''): number => readNumberWith(mark, withoutUnit(cellText(cell), unit)) ?? 0;
    const total = read(cells[row]);
    if (total === 0) return false;
    const sum = cells.slice(0, row).reduce((soFar, cell) => soFar + read(cell), 0);
    return Math.abs(sum - total) <= Math.abs(total) * slack;
  });
}

/** Whether this is the only row without a date. */
function isUndated({ columns, kinds }: Body, row: number): boolean {
  return columns.some((cells, column) => kinds[column] === 'date' && cells.findIndex(isBlank) === row);
}

/** The only row without a first cell, and nothing but sums. Small numbers may add up by chance. */
function isUnlabelledTotal(body: Body, row: number): boolean {
  return (
    row > 1 &&
    body.columns[0]?.findIndex(isBlank) === row &&
    (cellsOf(body, row).join('').length > 3 || isUndated(body, row)) &&
    body.columns.every((cells) => isBlank(cells[row] ?? '') || addsUp(cells, row, SLACK.unlabelled))
  );
}

function isTotal(body: Body, row: number): boolean {
  const { columns, kinds } = body;
  const cells = cellsOf(body, row);
  const cellKinds = cells.map(kindOf);
  const labelColumn = cellKinds.indexOf('text');
  if (labelColumn === -1) return isUnlabelledTotal(body, row);
  const label = cellText(cells[labelColumn] ?? '');
  const isRepeated = (): boolean => columns[labelColumn]?.indexOf(cells[labelColumn] ?? '') !== row;
  if (STATISTIC.test(label)) return !isRepeated() && row > 1 && isTotal(body, row - 1);
  if (!MENTIONS_TOTAL.test(label)) return false;
  if (isValueKind(kinds[labelColumn])) return true;

  // Among names, "Total" may be a petrol station, a category like any other or the start of a film's title.
  const hasOtherText = cells.some(
    (cell, column) =>
      column > labelColumn &&
      cellKinds[column] === 'text' &&
      !/^\d+ /.test(cell) &&
      !isUnitLabel(cell.trim()),
  );
  if (hasOtherText || cellKinds.includes('date') || !cellKinds.some(isValueKind) || isRepeated())
    return false;
  if (CLEAR_TOTAL.test(label) || (!label.includes(' ') && isUndated(body, row))) return true;
  // Under a single row, an equal number proves little.
  const mayBeSum = row > 1 || countFilled(cells) < countFilled(cellsOf(body, 0));
  return mayBeSum && columns.some((column) => addsUp(column, row, SLACK.labelled));
}

function isNote(body: Body, row: number, isSetApart: boolean): boolean {
  const cells = cellsOf(body, row);
  const first = cellText(cells[0] ?? '');
  if (kindOf(first) !== 'text') return false;
  const filled = countFilled(cells);
  const isAmongValues = isValueKind(body.kinds[0]);
  const isAlone = filled === 1 && cells.length > 1;
  if (SOURCE_NOTE.test(first) && (isAmongValues || isAlone || isSetApart)) return true;
  if (isAmongValues)
    return isSetApart ? filled < cells.length : filled * 2 <= cells.length && /[: ]/.test(first);
  return isSetApart && isAlone && /:|\S+ \S+ \S+ /.test(first.slice(0, 200));
}

/** The first row of the notes that a drawn line or an empty one parts from the table. */
function findClosingBlock(body: Body, firstRow: number): number {
  const rule = body.columns[0]?.slice(firstRow).findIndex((cell) => /^[-_=]{5,}$/.test(cell)) ?? -1;
  if (rule !== -1 && countFilled(cellsOf(body, firstRow + rule)) === 1) return firstRow + rule;
  const gap = body.rowAfterGap ?? 0;
  return gap >= firstRow && isNote(body, gap, true) ? gap : Infinity;
}

/** Export quotes every cell of such a row. Some programs do that to all their rows, which says nothing. */
function endsInMarkedRow(body: Body, lastRow: number): boolean {
  const { text, separator, headers } = body;
  return (
    text.endsWith(markedAsData(cellsOf(body, lastRow), separator)) &&
    ![headers, cellsOf(body, lastRow - 1)].some((cells) => text.includes(markedAsData(cells, separator)))
  );
}

/** Why each of the last rows is not data, from the very last one upwards. */
export function findFooter(body: Body): FooterReason[] {
  const { columns } = body;
  const lastRow = (columns[0]?.length ?? 0) - 1;
  const firstRow = Math.max(1, lastRow + 1 - LONGEST_FOOTER);
  if (endsInMarkedRow(body, lastRow)) return [];

  const closingBlock = findClosingBlock(body, firstRow);
  const reasons: FooterReason[] = [];
  for (let row = lastRow; row >= firstRow; row--) {
    const isSetApart = row >= closingBlock;
    const isAlone = columns.length > 1 && countFilled(cellsOf(body, row)) === 1;
    if (isTotal(body, row)) reasons.push('totalRow');
    else if (isNote(body, row, isSetApart) || (isSetApart && isAlone)) reasons.push('closingNote');
    else break;
  }
  return reasons;
}
