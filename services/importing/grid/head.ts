import { holdsNumbers, rulesOf } from '@rowlark/core';
import { isValueKind, type CellKind } from '../cellKinds';
import { cellText } from '../cells';
import { headerKey, type KnownHeaders } from '../table';
import { kindsBelow } from './sample';
import type { Section } from './sections';
import { findUnitsRows } from './unitsRows';

export interface Head {
  /** 0 without a header. */
  headerLine: number;
  headers: string[];
  firstDataLine: number;
  /** 0 without units. */
  lastUnitsLine: number;
  kinds: CellKind[];
  /** How many cells most rows have. Some programs end each row, but not the header, with a separator. */
  usualLength: number;
}

/** The top of a table. */
export function readHead({ sample, start: { index, isHeader } }: Section, knownHeaders: KnownHeaders): Head {
  const { line = 1, cells = [] } = sample[index] ?? {};
  const body = sample.slice(index + 1);
  // In a short table, rows of units would outvote the numbers under them.
  const firstValues = body.slice(0, 3).findIndex((row) => row.kinds().some(isValueKind));
  const seen = kindsBelow(sample, index + Math.max(0, firstValues));
  const kinds = cells.map((header, column) => {
    const property = knownHeaders.get(headerKey(cellText(header)));
    // Numbers with a format may be written as words: "TRUE", "1h 30m".
    const family =
      !property || (property.format && holdsNumbers(property)) ? undefined : rulesOf(property).family;
    return family === 'media' ? 'text' : (family ?? seen[column] ?? 'blank');
  });
  const lengths = body.map((row) => row.cells.length).sort((a, b) => a - b);
  const median = lengths[lengths.length >> 1] ?? 0;
  const isUsual = lengths.filter((length) => length === median).length * 2 > lengths.length;
  const shape = { kinds, usualLength: isUsual ? median : cells.length };

  if (!isHeader)
    return { ...shape, headerLine: 0, headers: cells.map(() => ''), firstDataLine: line, lastUnitsLine: 0 };
  const lastUnitsLine = findUnitsRows(body, kinds).at(-1)?.line ?? 0;
  return { ...shape, headerLine: line, headers: cells, firstDataLine: line + 1, lastUnitsLine };
}
