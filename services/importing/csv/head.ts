import { isUnitsRow } from './header';
import { kindsBelow, type CellKind } from './sample';
import type { Split } from './separator';

export interface Head {
  /** 0 without a header. */
  headerLine: number;
  headers: string[];
  firstDataLine: number;
  unitsLine: number | undefined;
  kinds: CellKind[];
}

/** The top of the table, as it was found or as a person set it. */
export function readHead({ rows, start }: Split, chosenLine: number | undefined): Head {
  const index = chosenLine
    ? rows.findLastIndex(({ line }, at) => at === 0 || line <= chosenLine)
    : start.index;
  const { line = 1, cells = [] } = rows[index] ?? {};
  const kinds = kindsBelow(rows, index);
  if (chosenLine === 0 || (chosenLine === undefined && !start.isHeader)) {
    return { headerLine: 0, headers: cells.map(() => ''), firstDataLine: line, unitsLine: undefined, kinds };
  }
  return {
    headerLine: line,
    headers: cells,
    firstDataLine: line + 1,
    unitsLine: isUnitsRow(rows, index + 1) ? rows[index + 1]?.line : undefined,
    kinds,
  };
}
