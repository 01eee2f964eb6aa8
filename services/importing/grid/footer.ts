import { readNumberWith } from '@rowlark/core';
import { isValueKind, kindOf, type CellKind } from '../cellKinds';
import { cellText, countFilled, isBlank } from '../cells';
import { isUnitLabel, unitAfterNumber, withoutUnit } from '../units';
import { MENTIONS_TOTAL, ONLY_TOTAL, SOURCE_NOTE, STATISTIC } from './closingWords';

export const LONGEST_FOOTER = 20;
/** How far a sum may be off, since its parts may have been rounded after they were added. */
const SLACK = 0.002;
const DRAWN_LINE = /^[-_=]{5,}$/;

type FooterReason = 'totalRow' | 'closingNote';

export interface BodyRows {
  rowCount: number;
  rowAt(row: number): string[];
  columnAt(column: number): string[];
  kinds: readonly CellKind[];
}

interface Body extends BodyRows {
  /** The first row after the last empty line that has rows on both sides, else 0. */
  rowAfterGap: number;
}

/** Whether the cell in `row` is the sum of those above it. */
export function addsUp(cells: readonly string[], row: number): boolean {
  const unit = unitAfterNumber(cellText(cells[row] ?? ''));
  return (['.', ','] as const).some((mark) => {
    const read = (cell = ''): number => readNumberWith(mark, withoutUnit(cellText(cell), unit)) ?? 0;
    const total = read(cells[row]);
    if (total === 0) return false;
    const sum = cells.slice(0, row).reduce((soFar, cell) => soFar + read(cell), 0);
    return Math.abs(sum - total) <= Math.abs(total) * SLACK;
  });
}

/** Whether the rows have a date each, up to this one or the few right above it. */
function isUndated({ columnAt, kinds }: Body, row: number): boolean {
  return kinds.some((kind, column) => {
    const dates = kind === 'date' ? columnAt(column).slice(0, row + 1) : [];
    const first = dates.findIndex(isBlank);
    return first > 0 && row - first < 3 && dates.slice(first).every(isBlank);
  });
}

/**
 * "Total" is also a petrol station and a workout, and sums happen by chance. So a total needs two of: its label, a
 * sum, no date.
 */
function isTotal(body: Body, row: number): boolean {
  const cells = body.rowAt(row);
  const kinds = cells.map(kindOf);
  const labelColumn = kinds.indexOf('text');
  const label = cellText(cells[labelColumn] ?? '');
  const numberColumns = [...kinds.keys()].filter((column) => isValueKind(kinds[column]));
  const isSum = (column: number): boolean => addsUp(body.columnAt(column), row);

  // An average or a count belongs to the footer only under a total.
  if (STATISTIC.test(label)) return body.rowCount - row < LONGEST_FOOTER && isTotal(body, row - 1);
  if (label !== '' && !MENTIONS_TOTAL.test(label)) return false;
  if (body.kinds[labelColumn] === 'date') return true;
  // A date or other text makes it a row. The same label again does not: lists side by side each have their "Total".
  const hasOwnData = cells.some(
    (cell, column) =>
      kinds[column] === 'date' ||
      (column > labelColumn &&
        kinds[column] === 'text' &&
        cellText(cell) !== label &&
        !/^\d+ /.test(cell) &&
        !isUnitLabel(cell.trim())),
  );
  if (hasOwnData || numberColumns.length === 0) return false;
  if (ONLY_TOTAL.test(label)) {
    if (isValueKind(body.kinds[labelColumn])) return true;
    const isCategory = body.columnAt(labelColumn).indexOf(cells[labelColumn] ?? '') < row;
    return !isCategory && (isUndated(body, row) || (row > 1 && numberColumns.some(isSum)));
  }
  if (row < 2) return false;
  if (isUndated(body, row)) return numberColumns.some(isSum);
  return !isValueKind(kinds[0]) && numberColumns.length > 1 && numberColumns.every(isSum);
}

/** A sentence where a row should be. */
function isNote({ rowAt, kinds }: Body, row: number, isSetApart: boolean): boolean {
  const cells = rowAt(row);
  const first = cellText(cells[0] ?? '');
  const holdsValue = cells.some((cell, column) => isValueKind(kinds[column]) && isValueKind(kindOf(cell)));
  if (kinds.length < 2 || kindOf(first) !== 'text' || holdsValue) return false;
  const filled = countFilled(cells);
  const isAmongValues = isValueKind(kinds[0]);
  if (SOURCE_NOTE.test(first)) return isAmongValues || isSetApart || cells.length === 1;
  if (isAmongValues) return /[: ]/.test(first) && (filled === 1 || (isSetApart && filled < kinds.length));
  // With a cell for each column it is a row, as a long title without an author is.
  return isSetApart && cells.length === 1 && /:|\S+ \S+ \S+ /.test(first.slice(0, 200));
}

/** The first row of the notes that a drawn line or an empty one parts from the table. */
function findClosingBlock(body: Body, firstRow: number): number {
  const { rowCount, rowAt, rowAfterGap } = body;
  for (let row = firstRow; row < rowCount; row++) if (DRAWN_LINE.test(rowAt(row).join(''))) return row;
  return rowAfterGap >= firstRow && isNote(body, rowAfterGap, true) ? rowAfterGap : Infinity;
}

/** Why each of the last rows is not data, from the very last one upwards. */
export function findFooter(body: Body): FooterReason[] {
  const { rowCount, rowAt, kinds } = body;
  const firstRow = Math.max(1, rowCount - LONGEST_FOOTER);
  const closingBlock = findClosingBlock(body, firstRow);
  const reasons: FooterReason[] = [];
  for (let row = rowCount - 1; row >= firstRow; row--) {
    const isSetApart = row >= closingBlock;
    const isAlone = kinds.length > 1 && countFilled(rowAt(row)) === 1;
    if (isTotal(body, row)) reasons.push('totalRow');
    else if (isNote(body, row, isSetApart) || (isSetApart && isAlone)) reasons.push('closingNote');
    else break;
  }
  return reasons;
}
