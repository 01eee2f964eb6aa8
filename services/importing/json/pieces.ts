import type { Json, JsonObject } from './parseJson';

// A long document is cut at commas. Brackets make each piece a document of its own, for `JSON.parse` to read.

/** An array or object that a cut runs through. */
export interface OpenContainer {
  isArray: boolean;
  /** Its key as JSON writes it, if it lies in an object. */
  quotedKey: string;
}

/** Stands in for the key of a value that began in an earlier piece. */
const CONTINUED = '\0continued';

export function closersOf(open: readonly OpenContainer[]): string {
  return open.reduce((closers, { isArray }) => (isArray ? ']' : '}') + closers, '');
}

export function reopenersOf(open: readonly OpenContainer[]): string {
  const reopeners = open.map(({ isArray }, depth) => {
    if (isArray) return '[';
    return depth < open.length - 1 ? `{${JSON.stringify(CONTINUED)}:` : '{';
  });
  return reopeners.join('');
}

/** Adds a piece to its document. The piece starts inside `inner`, and there inside `deeper`. */
export function graft(document: Json, piece: Json, [inner, ...deeper]: readonly OpenContainer[]): void {
  if (Array.isArray(document)) {
    const items = piece as Json[];
    if (inner) graft(document.at(-1) as Json, items.shift() as Json, deeper);
    for (const item of items) document.push(item);
    return;
  }
  const continued = inner && (document as JsonObject)[JSON.parse(inner.quotedKey) as string];
  for (const [key, value] of Object.entries(piece as JsonObject)) {
    if (continued && key === CONTINUED) graft(continued, value, deeper);
    // An assignment to "__proto__" would make no key.
    else
      Object.defineProperty(document, key, { value, enumerable: true, writable: true, configurable: true });
  }
}
