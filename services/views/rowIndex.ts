import { groupBy, memoize, rulesOf, type DataObject, type Key } from '@rowlark/core';
import { Bucket } from './bucket';
import type { Columns } from './columns';
import {
  columnComparison,
  createRows,
  mergeSorted,
  rowComparison,
  type Comparison,
  type Row,
  type RowOrder,
  type SlotResults,
} from './rows';

/** What one snapshot has that the other lacks. Most changes touch a short stretch, so equal ends are skipped. */
function difference<T>(before: readonly T[], after: readonly T[]): { removed: T[]; added: readonly T[] } {
  if (before.length === 0) return { removed: [], added: after };
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  const removed = new Set(before.slice(start, beforeEnd));
  const added = after.slice(start, afterEnd).filter((item) => !removed.delete(item));
  return { removed: [...removed], added };
}

/** The objects whose calculated values differ between two moments, as all later ones do in a running balance. */
function recalculated(objects: readonly DataObject[], before: SlotResults, after: SlotResults): DataObject[] {
  return after.flatMap((now, slot) => {
    const then = before[slot];
    if (!now || !then || now === then) return [];
    const isAligned = now.ids === then.ids;
    return objects.filter((object, row) =>
      isAligned && now.ids[row] === object.id
        ? now.values[row] !== then.values[row]
        : now.read(object) !== then.read(object),
    );
  });
}

/** A row with several tags stands under each. */
function byGroupKey(rows: readonly Row[], [grouping]: Columns): Map<Key | null, Row[]> {
  const byWholeKey = groupBy(rows, ({ keys }) => keys[0] ?? null);
  const partsOf = grouping && rulesOf(grouping.property).partsOf;
  if (!partsOf) return byWholeKey;
  const byPart = new Map<Key | null, Row[]>();
  const rowsWith = memoize((_part: Key | null): Row[] => [], byPart);
  for (const [key, members] of byWholeKey)
    for (const part of key === null ? [null] : partsOf(key))
      for (const row of members) rowsWith(part).push(row);
  return byPart;
}

/** A collator may find two different strings equal, such as "7" and "07". */
function byExactGroupKey(a: Pick<Row, 'keys'>, b: Pick<Row, 'keys'>): number {
  return String(a.keys[0]) < String(b.keys[0]) ? -1 : 1;
}

/** A class's objects as rows in buckets, for one choice of properties, precisions and directions. */
export class RowIndex {
  private objects: readonly DataObject[] = [];
  private results: SlotResults = [];
  private buckets: readonly Bucket[] = [];
  private readonly compareRows: Comparison<Row>;
  private readonly compareBuckets: Comparison<Bucket>;

  constructor(
    private readonly columns: Columns,
    order: RowOrder,
    /** Whether search reads calculated properties, which may change in any object. */
    private readonly hasFormulas: boolean,
  ) {
    const compareGroups = columns[0] ? columnComparison(columns[0], byExactGroupKey) : byExactGroupKey;
    this.compareRows = rowComparison(order);
    this.compareBuckets = (a, b) => compareGroups({ keys: [a.key] }, { keys: [b.key] });
  }

  /** The buckets of a snapshot, in the view's order. Those that it did not change are kept. */
  bucketsOf(objects: readonly DataObject[]): readonly Bucket[] {
    if (objects === this.objects) return this.buckets;
    const { removed, added } = difference(this.objects, objects);
    const { columns } = this;
    const results = columns.map((column) => column?.property.calculation?.results());
    const renewed = recalculated(objects, this.results, results);
    const gone = new Set(removed.concat(renewed));
    const toBuild = renewed.length > 0 ? [...new Set(added.concat(renewed))] : added;
    const leaving = byGroupKey(createRows([...gone], columns.slice(0, 1), this.results), columns);
    const arriving = byGroupKey(createRows(toBuild, columns, results), columns);
    if (this.hasFormulas) for (const bucket of this.buckets) bucket.forgetSearch();

    const kept = this.buckets
      .map((bucket) => {
        const arrivals = arriving.get(bucket.key);
        arriving.delete(bucket.key);
        return arrivals || leaving.has(bucket.key) ? bucket.changed(gone, arrivals ?? []) : bucket;
      })
      .filter(({ rows }) => rows.length > 0);
    const created = Array.from(arriving, ([key, rows]) => new Bucket(key, rows, this.compareRows));

    this.objects = objects;
    this.results = results;
    return (this.buckets = mergeSorted(kept, created, this.compareBuckets));
  }
}
