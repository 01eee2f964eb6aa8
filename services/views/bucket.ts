import type { DataObject } from '@rowlark/core';
import type { Key } from './columns';
import type { RowFilter } from './filters';
import { mergeSorted, type Comparison, type Row } from './rows';
import type { Matches } from './search';

export interface RowSearch {
  /** The keywords, joined by spaces. */
  text: string;
  apply(candidates: Matches): Matches;
}

/** All rows with one group key. It keeps its last filter, last search and known order for the next run. */
export class Bucket {
  private filtered?: { signature: string; matches: Matches };
  private searched?: { text: string; matches: Matches };

  constructor(
    readonly key: Key | null,
    readonly rows: readonly Row[],
    private readonly compare: Comparison<Row>,
    /** The rows that have been shown so far. */
    private sorted: readonly Row[] = [],
  ) {}

  changed(removed: ReadonlySet<DataObject>, added: readonly Row[]): Bucket {
    const stays = (row: Row): boolean => !removed.has(row.object);
    return new Bucket(
      this.key,
      this.rows.filter(stays).concat(added),
      this.compare,
      this.sorted.filter(stays),
    );
  }

  select(filter: RowFilter, search: RowSearch): Matches {
    if (this.filtered?.signature !== filter.signature) {
      const passing = filter.apply(this.rows);
      this.filtered = { signature: filter.signature, matches: { inSlots: passing, anywhere: passing } };
      this.searched = undefined;
    }
    if (this.searched?.text !== search.text) {
      // Typing on can only narrow what has already matched.
      const base =
        this.searched && search.text.startsWith(this.searched.text) ? this.searched : this.filtered;
      this.searched = { text: search.text, matches: search.apply(base.matches) };
    }
    return this.searched.matches;
  }

  /** Orders some of the rows, comparing only those that were never sorted before. */
  sort(rows: readonly Row[]): readonly Row[] {
    if (this.sorted.length === 0) return (this.sorted = rows.slice().sort(this.compare));
    const unplaced = new Set(rows);
    const placed = this.sorted.filter((row) => unplaced.delete(row));
    if (unplaced.size === 0) return placed;
    this.sorted = mergeSorted(this.sorted, unplaced, this.compare);
    return this.sort(rows);
  }
}
