import { LIMITS, readNumberWith, STORED_DATE, type Value } from '@rowlark/core';

// Most cells are already as they will be stored. Without a JIT, seeing that is far quicker than going through the
// reader. Each function gives undefined for a cell that needs a closer look.

const { stringLength } = LIMITS;
const [APOSTROPHE, ONE, NINE, EQUALS] = [39, 49, 57, 61];

export function plainNumber(cell: string): Value | undefined {
  if (!cell) return null;
  // `Number` also takes blanks and "0x1F", but those are never negative and start with no digit from 1 to 9.
  const first = cell.charCodeAt(0);
  const value = +cell;
  if (first >= ONE) return first <= NINE && value < Infinity ? value : undefined;
  return value < 0 && value > -Infinity ? value : readNumberWith('.', cell);
}

export function plainDate(cell: string): Value | undefined {
  if (!cell) return null;
  return STORED_DATE.test(cell) ? cell : undefined;
}

/** For cells that need no cleaning. */
export function plainString(cell: string): Value | undefined {
  const text = cell.trim();
  if (!text) return null;
  const first = text.charCodeAt(0);
  return first === APOSTROPHE || first === EQUALS || text.length > stringLength ? undefined : text;
}
