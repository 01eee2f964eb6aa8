import { PROPERTY_TYPES } from '@rowlark/core';
import type { CellKind } from '../cellKinds';
import { cellText } from '../cells';
import { headerKey, type KnownHeaders } from '../table';
import { isUnitsRow } from './header';
import { kindsBelow } from './sample';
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
export function readHead(
  { rows, start }: Split,
  chosenLine: number | undefined,
  knownHeaders: KnownHeaders,
): Head {
  const index = chosenLine
    ? rows.findLastIndex(({ line }, at) => at === 0 || line <= chosenLine)
    : start.index;
  const { line = 1, cells = [] } = rows[index] ?? {};
  const seen = kindsBelow(rows, index);
  const kinds = cells.map((header, column) => {
    const type = knownHeaders.get(headerKey(cellText(header)));
    const family = type && PROPERTY_TYPES[type].family;
    return family === 'media' ? 'text' : (family ?? seen[column] ?? 'blank');
  });
  if (chosenLine === 0 || (chosenLine === undefined && !start.isHeader)) {
    return { headerLine: 0, headers: cells.map(() => ''), firstDataLine: line, unitsLine: undefined, kinds };
  }
  return {
    headerLine: line,
    headers: cells,
    firstDataLine: line + 1,
    unitsLine: isUnitsRow(rows[index + 1], kinds) ? rows[index + 1]?.line : undefined,
    kinds,
  };
}
