import { readNumberWith } from '@rowlark/core';
import { isValueKind, kindOf, type CellKind } from '../cellKinds';
import { cellText, isBlank } from '../cells';
import { isUnitLabel } from '../units';
import { countFilled } from './rows';

const LONGEST_FOOTER = 20;

const TOTAL_WORDS =
  '(?:(?:grand |sub-?)?totals?|sum|(?:gesamt|end|zwischen)?summe|(?:ins)?gesamt|gesamt(?:betrag|ergebnis)|totaal|totale|totalt|' +
  'summa|suma|somme|razem|celkem|итого|всего|合計|合计|总计|합계|' +
  '(?:closing|opening|ending|beginning|final) balance|(?:end|anfangs|schluss)saldo|(?:alter |neuer )?kontostand)';
const STARTS_AS_TOTAL = new RegExp(`^${TOTAL_WORDS}(?![a-z])`, 'i');
const TOTAL_LABEL = new RegExp(`^${TOTAL_WORDS}(?: (?:amount|general|général|geral|\\(.*\\)))? ?:?$`, 'i');
const STATISTIC = /^(?:average|avg|mean|median|min(?:imum)?|max(?:imum)?|count):?$/i;
const SOURCE_NOTE =
  /^(?:[#*] |©|(?:sources?|notes?|quelle) ?:|(?:generated|exported|printed|downloaded) (?:on|at|by|from)\b|end of (?:report|statement|file))/i;

type FooterReason = 'totalRow' | 'closingNote';

interface Body {
  columns: readonly string[][];
  kinds: readonly CellKind[];
  /** The first row after the last empty line that has rows on both sides. */
  rowAfterGap: number | undefined;
}

function addsUp(cells: readonly string[], row: number): boolean {
  return (['.', ','] as const).some((mark) => {
    const read = (cell = ''): number | undefined => readNumberWith(mark, cellText(cell));
    const total = read(cells[row]);
    if (!total) return false;
    const sum = cells.slice(0, row).reduce((soFar, cell) => soFar + (read(cell) ?? 0), 0);
    // The parts may have been rounded after they were added.
    return Math.abs(sum - total) <= Math.abs(total) * 0.0002;
  });
}

/** The only row without a first cell, and nothing but sums. Small numbers may add up by chance. */
function isUnlabelledTotal(columns: Body['columns'], cells: readonly string[], row: number): boolean {
  return (
    row > 1 &&
    isBlank(cells[0] ?? '') &&
    cells.join('').length > 3 &&
    columns[0]?.findIndex(isBlank) === row &&
    columns.every((column) => isBlank(column[row] ?? '') || addsUp(column, row))
  );
}

function isTotal(body: Body, cells: readonly string[], row: number): boolean {
  const { columns, kinds } = body;
  const cellKinds = cells.map(kindOf);
  const labelColumn = cellKinds.indexOf('text');
  if (labelColumn === -1) return isUnlabelledTotal(columns, cells, row);
  const label = cellText(cells[labelColumn] ?? '');
  const above = columns.map((column) => column[row - 1] ?? '');
  const isRepeated = columns[labelColumn]?.indexOf(cells[labelColumn] ?? '') !== row;
  if (STATISTIC.test(label)) return !isRepeated && row > 1 && isTotal(body, above, row - 1);
  if (!STARTS_AS_TOTAL.test(label)) return false;
  if (isValueKind(kinds[labelColumn])) return true;

  // Among names, "Total" may be a petrol station, a category like any other or the start of a film's title.
  const hasOtherText = cells.some(
    (cell, column) => column > labelColumn && cellKinds[column] === 'text' && !isUnitLabel(cell.trim()),
  );
  if (isRepeated || hasOtherText || cellKinds.includes('date') || !cellKinds.some(isValueKind)) return false;
  const leavesGaps = countFilled(cells) < countFilled(above) && /[1-9]/.test(cells.join());
  const isClear = TOTAL_LABEL.test(label) && (leavesGaps || !/^(?:total|sum)$/i.test(label));
  return isClear || columns.some((column) => addsUp(column, row));
}

function isNote({ columns, kinds }: Body, cells: readonly string[], isSetApart: boolean): boolean {
  const first = cellText(cells[0] ?? '');
  const filled = countFilled(cells);
  if (kindOf(first) !== 'text' || filled === columns.length) return false;
  const isSentence = /:|\S+ \S+ \S+ /.test(first.slice(0, 200));
  if (isValueKind(kinds[0]))
    return isSetApart || (filled * 2 <= columns.length && (isSentence || first.includes(' ')));
  return filled === 1 && (SOURCE_NOTE.test(first) || (isSetApart && isSentence));
}

/** Why each of the last rows is not data, from the very last one upwards. */
export function findFooter(body: Body): FooterReason[] {
  const rowCount = body.columns[0]?.length ?? 0;
  const cellsOf = (row: number): string[] => body.columns.map((cells) => cells[row] ?? '');
  const firstRow = Math.max(1, rowCount - LONGEST_FOOTER);
  const gap = body.rowAfterGap ?? 0;
  const hasClosingBlock = gap >= firstRow && isNote(body, cellsOf(gap), true);

  const reasons: FooterReason[] = [];
  for (let row = rowCount - 1; row >= firstRow; row--) {
    const cells = cellsOf(row);
    const isSetApart = hasClosingBlock && row >= gap;
    if (isTotal(body, cells, row)) reasons.push('totalRow');
    else if (isNote(body, cells, isSetApart) || (isSetApart && countFilled(cells) === 1))
      reasons.push('closingNote');
    else break;
  }
  return reasons;
}
