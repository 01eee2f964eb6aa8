import { PROPERTY_TYPES } from '@rowlark/core';
import { isValueKind, type CellKind } from '../cellKinds';
import { cellText } from '../cells';
import { headerKey, type KnownHeaders } from '../table';
import { kindsBelow } from './sample';
import type { Split } from './separator';
import { findUnitsRows } from './unitsRows';

export interface Head {
  /** 0 without a header. */
  headerLine: number;
  headers: string[];
  firstDataLine: number;
  /** 0 without units. */
  lastUnitsLine: number;
  kinds: CellKind[];
}

/** The top of the table, as it was found or as a person set it. */
export function readHead(
  { rows, start }: Split,
  chosenLine: number | undefined,
  knownHeaders: KnownHeaders,
): Head {
  const index = chosenLine
    ? rows.findLastIndex(({ line }, at) => at === 0 || line <= chosenLine)
    : start.index;
  const { line = 1, cells = [] } = rows[index] ?? {};
  // In a short table, rows of units would outvote the numbers under them.
  const firstValues = rows.slice(index + 1, index + 4).findIndex((row) => row.kinds().some(isValueKind));
  const seen = kindsBelow(rows, index + Math.max(0, firstValues));
  const kinds = cells.map((header, column) => {
    const type = knownHeaders.get(headerKey(cellText(header)));
    const family = type && PROPERTY_TYPES[type].family;
    return family === 'media' ? 'text' : (family ?? seen[column] ?? 'blank');
  });
  if (chosenLine === 0 || (chosenLine === undefined && !start.isHeader))
    return { headerLine: 0, headers: cells.map(() => ''), firstDataLine: line, lastUnitsLine: 0, kinds };
  const lastUnitsLine = findUnitsRows(rows.slice(index + 1), kinds).at(-1)?.line ?? 0;
  return { headerLine: line, headers: cells, firstDataLine: line + 1, lastUnitsLine, kinds };
}
