import { fnv1a, type DataObject, type Feed, type Values } from '@rowlark/core';
import { matchRows, valuesAt, type CheckedTable } from '../importing';
import { inBatches, type Steps } from '../async/steps';

interface ReplyMatch {
  /** Rows that no object stands for. */
  fresh: number[];
  /** The feed's objects that stand for a row. */
  paired: { row: number; object: DataObject }[];
  /** Duplicates: the user deleted a row's object, the feed added the row again, and the user then restored the first. */
  twins: DataObject[];
  /** The feed's objects whose rows are no longer in the reply. */
  earlier: DataObject[];
}

export function addsEveryRow({ mode, options }: Feed): boolean {
  return mode === 'append' && options.keyPropertyId === null;
}

/** The `origin` of a row's object, by which the feed knows it after a hand edit: a digest of its key, or else of it all. */
export function originOf(row: Values, keyPropertyId: string | null): string {
  const filled = Object.keys(row).filter((id) => row[id] !== null);
  const telling = keyPropertyId !== null && filled.includes(keyPropertyId) ? [keyPropertyId] : filled.sort();
  return `f${fnv1a(JSON.stringify(telling.map((id) => [id, row[id]]))).toString(36)}`;
}

/** The objects that a person has taken over, each with the values of the row that it came from, if that is in the reply. */
function* asFetched(
  rows: CheckedTable,
  objects: readonly DataObject[],
  keyPropertyId: string | null,
): Steps<DataObject[]> {
  if (objects.length === 0) return [];
  const byOrigin = new Map<unknown, Values>();
  yield* inBatches(rows.rowCount, (from, to) => {
    for (let row = from; row < to; row++) {
      const values = valuesAt(rows, row);
      byOrigin.set(originOf(values, keyPropertyId), values);
    }
  });
  return objects.map((object) => {
    const values = byOrigin.get(object.origin) ?? byOrigin.get(originOf(object.values, keyPropertyId));
    return values ? { ...object, values } : object;
  });
}

/** Rows are matched with `others` first, so that the row of an object that was edited by hand is not added again. */
export function* matchReply(
  rows: CheckedTable,
  feed: Feed,
  { owned, others }: Record<'owned' | 'others', readonly DataObject[]>,
): Steps<ReplyMatch> {
  const { keyPropertyId } = feed.options;
  const candidates = addsEveryRow(feed) ? [] : [...(yield* asFetched(rows, others, keyPropertyId)), ...owned];
  const match = yield* matchRows(rows, candidates, keyPropertyId);

  const unpaired = new Set(owned);
  const takenSince = new Map<unknown, string>();
  const result: ReplyMatch = { fresh: match.fresh, paired: [], twins: [], earlier: [] };
  for (const pair of match.paired) {
    const { origin, createdAt } = pair.object;
    if (unpaired.delete(pair.object)) result.paired.push(pair);
    else if (origin) takenSince.set(origin, createdAt);
  }
  for (const object of unpaired) {
    const firstCreatedAt = takenSince.get(object.origin);
    if (firstCreatedAt && firstCreatedAt < object.createdAt) result.twins.push(object);
    else result.earlier.push(object);
  }
  return result;
}
