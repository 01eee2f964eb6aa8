import { isValueKind } from '../cellKinds';
import { cellText } from '../cells';
import { headerKey, type KnownHeaders } from '../table';
import { hasKinds, isAboutTheFile, looksLikeTitle, roleOf, startsSeries } from './rowRoles';
import { kindsBelow, type SampleRow } from './sample';
import { isUnitsRow } from './unitsRows';

export const LONGEST_USUAL_PREAMBLE = 20;

/** Where a table starts among the sampled rows. */
export interface TableStart {
  index: number;
  /** False when that row is already data, as some banks write it. */
  isHeader: boolean;
  /** How many of its cells are headers that the class expects. */
  knownCount: number;
}

interface Candidate extends SampleRow {
  knownCount: number;
}

/** Whether the rows between the two are data under `current`, so that `row` is only one more of them. */
function headsItsOwnTable(current: SampleRow, row: SampleRow, rows: readonly SampleRow[]): boolean {
  const between = rows.slice(current.index + 1, row.index);
  if (between.length === 0 || [current, ...between].every(isAboutTheFile)) return false;
  const isDetails = current.filled === 2 && current.kinds()[0] === 'text' && roleOf(current, rows) === 'data';
  const below = kindsBelow(rows, row.index);
  if (!isDetails && between.some((other) => hasKinds(other, below))) return true;
  const isNarrower = between.filter(({ filled }) => filled < row.filled).length * 2 > between.length;
  if (current.filled >= row.filled || !isNarrower) return !followsDetails(row, current, rows);
  return between.length > LONGEST_USUAL_PREAMBLE && between.length >= rows.length - row.index;
}

function holdsForMostBelow(
  row: SampleRow,
  rows: readonly SampleRow[],
  test: (below: SampleRow) => boolean,
): boolean {
  const body = rows.slice(row.index + 1, row.index + 10);
  return body.filter(test).length * 2 >= body.length;
}

/** "Account, 12345" may be as wide as the header right under it, and a logger's line about itself is wider. */
function followsDetails(row: SampleRow, current: SampleRow, rows: readonly SampleRow[]): boolean {
  const distance = row.index - current.index;
  if (distance < 5 && roleOf(current, rows) === 'data') return true;
  return (
    distance === 1 &&
    current.kinds().includes('number') &&
    holdsForMostBelow(row, rows, ({ cells }) => cells.length < current.extent)
  );
}

/**
 * Whether `current` has a name for each cell of `row`. Two cells may be a label and its value, and a sentence has
 * commas too.
 */
function namesEveryColumn(current: SampleRow, row: SampleRow): boolean {
  const { cells, filled, kinds } = current;
  const isProse = cells
    .slice(1)
    .every((cell, at) => cell.startsWith(' ') && !row.cells[at + 1]?.startsWith(' '));
  return (
    filled > 2 &&
    filled >= row.filled &&
    cells.length === row.cells.length &&
    !(isProse || kinds().some(isValueKind) || isAboutTheFile(current) || looksLikeTitle(current, row))
  );
}

function looksLikeBetterStart(row: SampleRow, current: SampleRow, rows: readonly SampleRow[]): boolean {
  if (namesEveryColumn(current, row)) return false;
  const isWider = row.filled > current.filled;
  const isSetApart = row.followsGap || looksLikeTitle(current, row);
  const isUnderDetails = followsDetails(row, current, rows);
  const isSeries =
    (row.index > current.index + 1 || row.filled !== current.filled) && startsSeries(row, rows);
  const standsOut = isSetApart || isUnderDetails || isSeries;
  if (!isWider && !standsOut) return false;
  // "Date, Hours" could be units too, but only right under names for them.
  const isUnderNames =
    row.index === current.index + 1 && !row.followsGap && !isUnderDetails && row.extent <= current.extent;
  if (isUnderNames && isUnitsRow(row, kindsBelow(rows, row.index))) return false;
  if (!isSeries && headsItsOwnTable(current, row, rows)) return false;

  const mostBelow = (test: (below: SampleRow) => boolean): boolean => holdsForMostBelow(row, rows, test);
  const role = roleOf(row, rows);
  // Without wider rows under it, a wide row only has a stray separator.
  const widens = mostBelow(
    ({ cells, extent }) => extent > current.filled || cells.length > current.cells.length,
  );
  if (role === 'header') return (standsOut || widens) && mostBelow(({ filled }) => filled < row.filled * 2);
  if (!isWider) return role === 'unclear' && row.followsGap && isAboutTheFile(current);
  // "Name,," has a place for each cell under it, and nothing shows that the next row names them better.
  if (current.index === row.index - 1 && !row.followsGap && current.cells.length >= row.extent) return false;
  const outgrowsCurrent = row.extent > current.extent && widens;
  return outgrowsCurrent && (isSetApart || (row.index < rows.length - 1 && row.filled > current.filled * 2));
}

/** The class's own names count for more than any look. */
function isBetterStart(row: Candidate, current: Candidate, rows: readonly SampleRow[]): boolean {
  const isKnown = row.knownCount > 1 || (row.knownCount === row.filled && row.filled >= current.filled);
  if (isKnown && row.knownCount > current.knownCount) return true;
  // One known name may be a title's, as in "Date, 2024-03-01".
  if (current.knownCount > 1 || (current.knownCount === current.filled && row.filled <= current.filled))
    return false;
  return looksLikeBetterStart(row, current, rows);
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
  // The last of the opening comments may name the columns.
  const lastComment = rows.findIndex(({ cells }) => !/^#(?!\w)/.test(cells[0] ?? '')) - 1;
  for (const row of rows.slice(Math.max(0, lastComment))) {
    const knownCount = new Set(
      row.cells
        .map(cellText)
        .map(headerKey)
        .filter((key) => knownHeaders.has(key)),
    ).size;
    const candidate = { ...row, knownCount };
    if (!best || isBetterStart(candidate, best, rows)) best = candidate;
    if (best.knownCount > 2) break;
  }
  if (!best) return { index: 0, isHeader: true, knownCount: 0 };
  return { index: best.index, knownCount: best.knownCount, isHeader: !isAlreadyData(best, rows) };
}
