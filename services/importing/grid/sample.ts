import { LIMITS } from '@rowlark/core';
import { kindOf, type CellKind } from '../cellKinds';
import { countFilled, extentOf } from '../cells';

export const SAMPLE_ROWS = 250;
const ROWS_THAT_SHOW_A_KIND = 8;

export interface NumberedRows {
  /** For each row, the line that it starts on. */
  lines: number[];
  rowAt(row: number): string[];
}

export interface SampleRow {
  /** Its place in the sample. */
  index: number;
  gridRow: number;
  line: number;
  cells: string[];
  filled: number;
  extent: number;
  followsGap: boolean;
  kinds: () => CellKind[];
}

/** The first rows that are not empty, from row `from` of the grid and before row `to`. */
export function sampleOf(grid: NumberedRows, from: number, to: number): SampleRow[] {
  const rows: SampleRow[] = [];
  let followsGap = false;
  for (let gridRow = from; gridRow < to && rows.length < SAMPLE_ROWS; gridRow++) {
    const cells = grid.rowAt(gridRow).slice(0, LIMITS.importColumns + 1);
    const filled = countFilled(cells);
    let kinds: CellKind[] | undefined;
    if (filled > 0)
      rows.push({
        index: rows.length,
        gridRow,
        line: grid.lines[gridRow] ?? 0,
        cells,
        filled,
        extent: extentOf(cells),
        followsGap,
        kinds: () => (kinds ??= cells.map(kindOf)),
      });
    followsGap = filled === 0;
  }
  // In a double-spaced file it takes more than one empty line to set a row apart.
  const isDoubleSpaced = rows.length > 2 && rows.slice(1).every((row) => row.followsGap);
  return isDoubleSpaced
    ? rows.map((row, at) => ({ ...row, followsGap: row.line - (rows[at - 1]?.line ?? 0) > 2 }))
    : rows;
}

function commonKind(kinds: readonly CellKind[]): CellKind {
  const filled = kinds.filter((kind) => kind !== 'blank');
  const share = (...wanted: CellKind[]): number =>
    filled.filter((kind) => wanted.includes(kind)).length / filled.length;
  if (filled.length === 0) return 'blank';
  if (share('year') === 1) return 'year';
  if (share('year', 'number') > 0.5) return 'number';
  return share('date') > 0.5 ? 'date' : 'text';
}

/** What each column mostly holds. */
export function commonKinds(rows: readonly SampleRow[]): CellKind[] {
  const all = rows.map((row) => row.kinds());
  const width = Math.max(0, ...all.map(({ length }) => length));
  return Array.from({ length: width }, (_, column) =>
    commonKind(all.map((kinds) => kinds[column] ?? 'blank')),
  );
}

/** The same in the rows under row `index`. */
export function kindsBelow(rows: readonly SampleRow[], index: number): CellKind[] {
  const next = rows.slice(index + 1, index + 1 + ROWS_THAT_SHOW_A_KIND);
  // What follows an empty line may be notes under a short table.
  const gap = next.findIndex(({ followsGap }, at) => followsGap && at > 1);
  return commonKinds(next.slice(0, gap === -1 ? undefined : gap));
}
