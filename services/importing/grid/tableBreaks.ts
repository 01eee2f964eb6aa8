import { inBatches, type Steps } from '../../async/steps';
import { isSameKind, isValueKind, kindOf, type CellKind } from '../cellKinds';
import { countFilled } from '../cells';
import { rowsBetween, type Grid } from './grid';
import { hasKinds, isAboutTheFile, isSameRow } from './rowRoles';
import { commonKinds, sampleOf, type SampleRow } from './sample';

const ROWS_COMPARED = 8;
const ROWS_SEARCHED = 30;
/** As backups name their tables: "## Fills" or "[Fills]". */
export const SECTION_NAME = /^(?:##|\[.+\]$)/;

/** Where another table starts. */
export interface TableBreak {
  /** The row after the table above. */
  from: number;
  header: number;
  title: string | undefined;
}

function namesItsSections(grid: Grid): boolean {
  const [first] = sampleOf(grid, 0, ROWS_COMPARED);
  return first?.filled === 1 && SECTION_NAME.test(first.cells[0] ?? '');
}

function rowsUnder(sample: readonly SampleRow[]): SampleRow[] {
  const end = sample.findIndex(({ index, followsGap, filled }) => index > 0 && (followsGap || filled < 2));
  return sample.slice(1, end === -1 ? undefined : end);
}

/** Whether some column changes its kind, as from dates to text. */
function kindsClash(above: readonly CellKind[], below: readonly CellKind[]): boolean {
  return below.some((kind, column) => {
    const before = above[column];
    // A column of remarks may hold a number now and then.
    const isTelling = isValueKind(before) || (before === 'text' && !above.some(isValueKind));
    return isTelling && kind !== 'blank' && !isSameKind(kind, before);
  });
}

/** A row of words heads another table where a title says so, or the rows below could not belong to the one above. */
function isBreak(grid: Grid, tableStart: number, { from, header, title }: TableBreak): boolean {
  const cells = grid.rowAt(header);
  if (cells.some((cell) => ['number', 'date'].includes(kindOf(cell)))) return false;
  const sample = sampleOf(grid, header, header + ROWS_COMPARED);
  const [names] = sample;
  const below = rowsUnder(sample);
  const topEnd = Math.min(from, tableStart + ROWS_SEARCHED);
  const aboveStart = Math.max(tableStart + 1, from - ROWS_COMPARED);
  const earlier = [...rowsBetween(grid, tableStart, topEnd), ...rowsBetween(grid, aboveStart, from)];
  if (earlier.some((row) => row[1] === cells[1] && isSameRow(row, cells))) return false;
  if (SECTION_NAME.test(title ?? '') && namesItsSections(grid)) return true;
  if (!names || below.length === 0 || isAboutTheFile(names)) return false;

  const kinds = commonKinds(below);
  const namedValues = kinds.filter((kind, at) => isValueKind(kind) && names.kinds()[at] === 'text').length;
  const followsGap = countFilled(grid.rowAt(from)) === 0;
  if (followsGap && title !== undefined && namedValues > 1) return true;
  const hasOwnWidth =
    below.every((row) => row.cells.length === cells.length) &&
    earlier.every(({ length }) => length !== cells.length);
  if (!hasOwnWidth && !(followsGap && namedValues > 0)) return false;

  const above = sampleOf(grid, aboveStart, from);
  const entries = [...above, ...sampleOf(grid, tableStart, topEnd)].filter((row) =>
    row.kinds().some(isValueKind),
  );
  const goesOn = (later: SampleRow): boolean =>
    entries.some((entry) => hasKinds(entry, later.kinds()) && hasKinds(later, entry.kinds()));
  if (sampleOf(grid, header, header + ROWS_SEARCHED).some(goesOn)) return false;
  const isWider = earlier.every((row) => countFilled(row) < names.filled);
  return (hasOwnWidth && namedValues > 0) || isWider || kindsClash(commonKinds(above), kinds);
}

/** `between` are the empty lines and lone cells right above `header`. */
function breakAt(header: number, between: readonly string[][]): TableBreak {
  const firstEmpty = between.findIndex((cells) => countFilled(cells) === 0);
  // Lone cells before the empty line are short rows of the table above.
  const own = between.slice(firstEmpty);
  const title = own.map((cells) => cells.join('').trim()).findLast(Boolean);
  return { from: header - own.length, header, title };
}

export function* findTableBreaks(grid: Grid): Steps<TableBreak[]> {
  const { sparseRows, lines } = grid;
  const breaks: TableBreak[] = [];
  let runStart = 0;
  yield* inBatches(sparseRows.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const row = sparseRows[at] ?? 0;
      if (sparseRows[at - 1] !== row - 1) runStart = row;
      const header = row + 1;
      if (runStart === 0 || header === lines.length || sparseRows[at + 1] === header) continue;
      const candidate = breakAt(header, rowsBetween(grid, runStart, header));
      if (isBreak(grid, breaks.at(-1)?.header ?? 0, candidate)) breaks.push(candidate);
    }
  });
  return breaks;
}
