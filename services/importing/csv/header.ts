import { isValueKind, type CellKind } from '../cellKinds';
import { cellText, isBlank } from '../cells';
import { headerKey, type KnownHeaders } from '../table';
import { isUnitLabel } from '../units';
import { kindsBelow, type SampleRow } from './sample';

const LONGEST_USUAL_PREAMBLE = 20;

/** Where a table starts among the sampled rows. */
export interface TableStart {
  index: number;
  /** False when that row is already data, as some banks write it. */
  isHeader: boolean;
  /** How many of its cells are headers that the class expects. */
  knownCount: number;
}

interface Candidate extends SampleRow {
  index: number;
  knownCount: number;
}

/** As in "Name, 1, 2, 3" and "Name, 2023, 2024". */
function countsUp({ cells, kinds }: SampleRow): boolean {
  const numbers = cells.filter((_, column) => isValueKind(kinds()[column])).map(Number);
  const fewest = kinds().includes('year') ? 2 : 3;
  return numbers.length >= fewest && numbers.every((number, step) => number - step === numbers[0]);
}

/** Data has a number over numbers or a date over dates. A clear header has only names over them. */
function roleOf(row: Candidate, rows: readonly SampleRow[]): 'data' | 'header' | 'unclear' {
  let role: 'header' | 'unclear' = 'unclear';
  for (const [column, below] of kindsBelow(rows, row.index).entries()) {
    const kind = row.kinds()[column];
    if (!isValueKind(below)) continue;
    if (kind === below && !countsUp(row)) return 'data';
    if (kind === 'text' || kind === 'date') role = 'header';
  }
  return role;
}

export function isUnitsRow(row: SampleRow | undefined, below: readonly CellKind[]): boolean {
  if (!row || row.kinds().some(isValueKind)) return false;
  const { cells, kinds } = row;
  // Nothing but dashes: columns without units, or the rule under a Markdown header.
  if (cells.every((cell) => /^[-: ]*$/.test(cell)))
    return (
      cells.length > 1 &&
      cells.some((cell, column) => cell.includes(isValueKind(below[column]) ? '-' : '---'))
    );

  const textsOver = (values: boolean): string[] =>
    cells
      .filter((_, column) => kinds()[column] === 'text' && isValueKind(below[column]) === values)
      .map(cellText);
  const unitCount = textsOver(true).filter(isUnitLabel).length;
  // "Dune, (none)" is a row with one unreadable cell.
  const hasName = textsOver(false).some((text) => !/^[([]/.test(text));
  return unitCount >= (hasName ? 2 : 1);
}

function looksLikeTitle({ cells, filled }: SampleRow, next: SampleRow): boolean {
  const names = cells.filter((cell) => !isBlank(cell));
  const isGroupNames = new Set(names).size * 1.5 <= filled;
  return (filled === 1 && next.filled > 1) || isGroupNames || /^#.|:$/.test(names[0]?.trim() ?? '');
}

/** Whether the rows between the two belong to `current`, so that `row` is only part of its table or an appendix. */
function headsItsOwnTable(current: Candidate, row: Candidate, rows: readonly SampleRow[]): boolean {
  const between = rows.slice(current.index + 1, row.index);
  if (between.length === 0 || roleOf(current, rows) === 'data') return false;
  if (between[0]?.kinds().join() === rows[row.index + 1]?.kinds().join()) return true;
  const isShorter = between.length < rows.length - row.index;
  const isNarrower = between.filter(({ filled }) => filled < row.filled).length * 2 > between.length;
  if (isNarrower) return !isShorter && between.length > LONGEST_USUAL_PREAMBLE;
  return !(isShorter && (row.followsGap || looksLikeTitle(current, row)));
}

function isBetterStart(row: Candidate, current: Candidate, rows: readonly SampleRow[]): boolean {
  const isKnown = row.knownCount > 1 || (row.knownCount === row.filled && row.filled >= current.filled);
  if (isKnown && row.knownCount > current.knownCount) return true;
  const isWider = row.filled > current.filled;
  // One known name may be a title's, as in "Date, 2024-03-01".
  if (current.knownCount > 1 || (current.knownCount === current.filled && !isWider)) return false;

  const isSetApart = row.followsGap || looksLikeTitle(current, row);
  // "Account, 12345" may be as wide as the header right under it.
  const followsDetails = row.index - current.index < 5 && roleOf(current, rows) === 'data';
  if (!isWider && !isSetApart && !followsDetails) return false;
  if (headsItsOwnTable(current, row, rows) || isUnitsRow(row, kindsBelow(rows, row.index))) return false;

  const body = rows.slice(row.index + 1, row.index + 10);
  const holdsForMost = (test: (below: SampleRow) => boolean): boolean =>
    body.filter(test).length * 2 >= body.length;
  const role = roleOf(row, rows);
  if (role === 'header') return holdsForMost(({ filled }) => filled < row.filled * 2);
  if (!isWider) return false;
  if (role === 'unclear' && current.filled === 1 && row.filled > 2) return true;
  const outgrowsCurrent =
    row.extent > current.extent && holdsForMost(({ extent }) => extent > current.extent);
  return outgrowsCurrent && (isSetApart || (body.length > 0 && row.filled > current.filled * 2));
}

function isAlreadyData(row: Candidate, rows: readonly SampleRow[]): boolean {
  if (row.knownCount > 0) return false;
  const kinds = row.kinds();
  // Dates may head columns, and so may numbers, but not both.
  if (kinds.includes('date') && kinds.includes('number')) return true;
  const namesValues = kindsBelow(rows, row.index).some(
    (below, column) => isValueKind(below) && kinds[column] === 'text',
  );
  return !namesValues && roleOf(row, rows) === 'data';
}

/** The first row is the header, unless a later one is clearly the start of the table. */
export function findTableStart(rows: readonly SampleRow[], knownHeaders: KnownHeaders): TableStart {
  let best: Candidate | undefined;
  for (const [index, row] of rows.entries()) {
    const knownCount = new Set(
      row.cells
        .map(cellText)
        .map(headerKey)
        .filter((key) => knownHeaders.has(key)),
    ).size;
    const candidate = { ...row, index, knownCount };
    if (!best || isBetterStart(candidate, best, rows)) best = candidate;
    if (best.knownCount > 2) break;
  }
  if (!best) return { index: 0, isHeader: true, knownCount: 0 };
  return { index: best.index, knownCount: best.knownCount, isHeader: !isAlreadyData(best, rows) };
}
