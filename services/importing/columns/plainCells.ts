import { LIMITS, readBareNumber, STORED_DATE, type Value } from '@rowlark/core';

// Most cells are already as they will be stored. Without a JIT, seeing that is far quicker than going through the
// reader. Each function gives undefined for a cell that needs a closer look.

const { stringLength } = LIMITS;
const APOSTROPHE = "'".charCodeAt(0);
const EQUALS = '='.charCodeAt(0);

export function bareNumber(cell: string): Value | undefined {
  return cell ? readBareNumber(cell) : null;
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
