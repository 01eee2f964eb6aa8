import { LIMITS, splitBySize } from '@rowlark/core';
import { httpError, type HttpError } from './errors';

const ITEMS_PER_BATCH = 10_000;

export interface JsonList {
  batches(): Iterable<unknown[]> | AsyncIterable<unknown[]>;
}

/** A JSON value with its long lists taken out. A list's path is `$` for the value itself, or `$.field`. */
export interface SplitJson {
  /** The value, with those lists empty. */
  outline: unknown;
  lists: ReadonlyMap<string, JsonList>;
}

export function notJson(error: unknown): HttpError {
  return httpError(400, 'badRequest', (error as Error).message);
}

export function checkItemCount(count: number): void {
  if (count > LIMITS.editsPerRequest)
    throw httpError(400, 'badRequest', `A list is over the limit of ${LIMITS.editsPerRequest} records.`);
}

export function checkValueCount(count: number): void {
  if (count > LIMITS.jsonValuesPerRecord)
    throw httpError(
      413,
      'tooLarge',
      `A record is over the limit of ${LIMITS.jsonValuesPerRecord} JSON values.`,
    );
}

function checkValuesIn(record: unknown): void {
  const unvisited = [record];
  for (let count = 1; unvisited.length > 0;) {
    const container = unvisited.pop();
    if (typeof container !== 'object' || container === null) continue;
    const values: unknown[] = Array.isArray(container) ? container : Object.values(container);
    count += values.length;
    checkValueCount(count);
    for (const value of values) if (typeof value === 'object') unvisited.push(value);
  }
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw notJson(error);
  }
}

export function splitJson(bytes: Buffer, paths: readonly string[]): SplitJson {
  const outline = parseJson(bytes);
  const lists = new Map<string, JsonList>();
  for (const path of paths) {
    const list = path === '$' ? outline : (outline as Record<string, unknown> | null)?.[path.slice(2)];
    if (!Array.isArray(list)) continue;
    checkItemCount(list.length);
    const items: unknown[] = list.splice(0);
    lists.set(path, {
      *batches() {
        for (const batch of splitBySize(items, () => 1, ITEMS_PER_BATCH)) {
          batch.forEach(checkValuesIn);
          yield batch;
        }
      },
    });
  }
  checkValuesIn(outline);
  return { outline, lists };
}
