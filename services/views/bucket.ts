import type { DataObject, Key } from '@rowlark/core';
import { quickselect } from 'd3-array';
import type { Steps } from '../async/steps';
import type { Columns } from './columns';
import type { RowFilter } from './filters';
import { Group } from './group';
import { mergeSorted, type Comparison, type Row } from './rows';
import type { Matches, RowSearch } from './search';

// When a smaller share of the rows has changed, sorting each one in is quicker than checking the old order.
const SHARE_WORTH_CHECKING = 0.05;
// Fewer rows than this are sorted in about the time that picking the first ones takes.
const WORTH_PICKING_FROM = 1_000;

/** What a search matched, and the shorter search that it narrowed. */
interface Searched {
  text: string;
  matches: Matches;
  earlier?: Searched;
}

/** The longest search so far that `text` goes on from. Typing on can only narrow what that has matched. */
function longestPrefixOf(text: string, last: Searched): Searched {
  let searched = last;
  while (searched.earlier && !text.startsWith(searched.text)) searched = searched.earlier;
  return searched;
}

function* narrow(record: { searched: Searched }, earlier: Searched, search: RowSearch): Steps<Matches> {
  const matches = yield* search.apply(earlier.matches, earlier.text);
  record.searched = { text: search.text, matches, earlier };
  return matches;
}

/** All rows with one group key. Each step keeps its last outcome, and redoes only what a new query changes. */
export class Bucket {
  /** What was left after each test of the last filter, in the order they were applied. */
  private stages: { signature: string; rows: readonly Row[] }[] = [];
  private filtered?: { signature: string; searched: Searched };
  private grouped?: { aggregations: string; groups: WeakMap<readonly Row[], Group> };

  constructor(
    readonly key: Key | null,
    readonly rows: readonly Row[],
    private readonly compare: Comparison<Row>,
    /** The rows that have been shown so far. */
    private sorted: readonly Row[] = [],
  ) {}

  changed(removed: ReadonlySet<DataObject>, added: readonly Row[]): Bucket {
    const stays = (row: Row): boolean => !removed.has(row.object);
    const rows = this.rows.filter(stays).concat(added);
    return new Bucket(
      this.key,
      rows,
      this.compare,
      this.sortedInPlace(removed, added) ?? this.sorted.filter(stays),
    );
  }

  /** Forgets the search text and its matches, for when calculated values in no slot may have changed. */
  forgetSearch(): void {
    for (const row of this.rows) row.objectText = undefined;
    // A search that is under way keeps the old record.
    if (this.filtered)
      this.filtered = { ...this.filtered, searched: longestPrefixOf('', this.filtered.searched) };
  }

  /** The matches if they are known, as they are when a key is deleted. Otherwise the steps that find them. */
  select(filter: RowFilter, search: RowSearch): Matches | Steps<Matches> {
    if (this.filtered?.signature !== filter.signature) {
      const matches = { inSlots: this.applyFilter(filter), elsewhere: [] };
      this.filtered = { signature: filter.signature, searched: { text: '', matches } };
    }
    const { filtered } = this;
    const searched = (filtered.searched = longestPrefixOf(search.text, filtered.searched));
    return searched.text === search.text ? searched.matches : narrow(filtered, searched, search);
  }

  /** `aggregations` is equal for two runs whose slots aggregate alike. */
  groupOf(members: readonly Row[], columns: Columns, aggregations: string): Group {
    if (this.grouped?.aggregations !== aggregations) this.grouped = { aggregations, groups: new WeakMap() };
    const { groups } = this.grouped;
    let group = groups.get(members);
    if (!group) groups.set(members, (group = new Group(this.key, members, columns, this)));
    return group;
  }

  /** Orders some of the rows, comparing only those that were never sorted before. */
  sort(rows: readonly Row[]): readonly Row[] {
    if (rows.length === 1) return rows;
    if (this.sorted.length === 0) return (this.sorted = rows.slice().sort(this.compare));
    const unplaced = new Set(rows);
    const placed = this.sorted.filter((row) => unplaced.delete(row));
    if (unplaced.size === 0) return placed;
    this.sorted = mergeSorted(this.sorted, unplaced, this.compare);
    return this.sort(rows);
  }

  /** The first of the rows in order, for a tenth of the comparisons. Undefined where `sort` would do as well. */
  pickFirst(rows: readonly Row[], count: number): readonly Row[] | undefined {
    if (rows.length - this.sorted.length < WORTH_PICKING_FROM) return undefined;
    // Its types allow a comparison of plain values only, though it takes any.
    const parted = quickselect(rows.slice(), count, 0, rows.length - 1, this.compare as never);
    return parted.slice(0, count).sort(this.compare);
  }

  /** The sorted rows, with those that were only recalculated in their old places. Undefined if that breaks the order. */
  private sortedInPlace(removed: ReadonlySet<DataObject>, added: readonly Row[]): Row[] | undefined {
    if (this.sorted.length === 0 || added.length < this.sorted.length * SHARE_WORTH_CHECKING)
      return undefined;
    if (!added.some(({ object }) => removed.has(object))) return undefined;
    const renewed = new Map(added.map((row) => [row.object, row]));
    const rows = this.sorted
      .map((row) => (removed.has(row.object) ? renewed.get(row.object) : row))
      .filter((row) => row !== undefined);
    const isInOrder = rows.every((row, at) => {
      const next = rows[at + 1];
      return !next || !(renewed.has(row.object) || renewed.has(next.object)) || this.compare(row, next) < 0;
    });
    return isInOrder ? rows : undefined;
  }

  private applyFilter({ tests }: RowFilter): readonly Row[] {
    let { rows } = this;
    let isUnchanged = true;
    this.stages = tests.map(({ signature, passes }, step) => {
      const last = this.stages[step];
      isUnchanged &&= last?.signature === signature;
      rows = last && isUnchanged ? last.rows : rows.filter(passes);
      return { signature, rows };
    });
    return rows;
  }
}
