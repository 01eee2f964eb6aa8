import { concatenate, rulesOf, type Key } from '@rowlark/core';
import { inBatches, type Steps } from '../async/steps';
import { aggregateValues, ColumnValues, collectValues } from './aggregations';
import type { Column, Columns } from './columns';
import type { ViewPlan } from './plan';
import { signOf, type Row } from './rows';

/** Some rows and their aggregates, which are worked out when first read. */
export abstract class Summary {
  private aggregated: (number | null)[] | undefined;

  constructor(
    /** In no particular order. */
    readonly members: readonly Row[],
    protected readonly columns: Columns,
  ) {}

  abstract valuesIn(column: Column): ColumnValues;

  get count(): number {
    return this.members.length;
  }

  /** One for each slot: null where it has no aggregation, or nothing to aggregate. */
  get aggregates(): readonly (number | null)[] {
    return (this.aggregated ??= this.columns.map((column) =>
      column?.aggregation && column.index > 0
        ? aggregateValues(this.valuesIn(column), column, column.aggregation)
        : null,
    ));
  }
}

interface Sorter {
  sort(rows: readonly Row[]): readonly Row[];
  pickFirst(rows: readonly Row[], count: number): readonly Row[] | undefined;
}

/** More than a list draws when it opens. */
const FIRST_ROWS = 100;

export class Group extends Summary {
  private readonly collected: ColumnValues[] = [];
  private sorted: readonly Row[] | undefined;
  private firstRows: readonly Row[] | undefined;

  constructor(
    /** Null for the objects without a value, and for the one group of a view that has no slot 0. */
    readonly key: Key | null,
    members: readonly Row[],
    columns: Columns,
    private readonly sorter: Sorter,
  ) {
    super(members, columns);
  }

  valuesIn(column: Column): ColumnValues {
    return (this.collected[column.index] ??= collectValues(this.members, column));
  }

  /** In the view's order. Sorted when first read, so that a chart or a group off screen never pays for it. */
  get rows(): readonly Row[] {
    return (this.sorted ??= this.sorter.sort(this.members));
  }

  /** One of `rows`. The top of a long group shows before the rest is sorted. */
  rowAt(position: number): Row | undefined {
    if (this.sorted || position >= FIRST_ROWS) return this.rows[position];
    this.firstRows ??= this.sorter.pickFirst(this.members, FIRST_ROWS);
    return (this.firstRows ?? this.rows)[position];
  }

  /** Sorts the rest of a group whose top has been shown, for a caller with time to spare. */
  *finishSorting(): Steps<void> {
    if (!this.firstRows || this.sorted) return;
    yield* inBatches(this.count, (from, to) => this.sorter.sort(this.members.slice(from, to)));
  }
}

/** Groups that tie stay in the order of their values. Those without an aggregate, and the blank one, come last. */
export function orderGroups(groups: Group[], { groupOrder }: Pick<ViewPlan, 'groupOrder'>): Group[] {
  if (!groupOrder) return groups;
  const { column, sort } = groupOrder;
  const sizeOf = (group: Group): number | null =>
    column ? (group.aggregates[column.index] ?? null) : group.count;
  function rankOf(group: Group): number {
    if (group.key === null) return 2;
    return sizeOf(group) === null ? 1 : 0;
  }
  return groups.sort((a, b) => rankOf(a) - rankOf(b) || signOf(sort) * ((sizeOf(a) ?? 0) - (sizeOf(b) ?? 0)));
}

function groupsMayOverlap([grouping]: Columns): boolean {
  return Boolean(grouping && rulesOf(grouping.property).partsOf);
}

/** The rows of several groups, each once, though one with several tags is in several. */
export function uniteRows(rowsOfGroups: readonly (readonly Row[])[], columns: Columns): Row[] {
  const rows = concatenate(rowsOfGroups);
  return groupsMayOverlap(columns) ? [...new Set(rows)] : rows;
}

export class Total extends Summary {
  constructor(
    private readonly groups: readonly Group[],
    columns: Columns,
  ) {
    super(
      uniteRows(
        groups.map(({ members }) => members),
        columns,
      ),
      columns,
    );
  }

  isOf(groups: readonly Group[]): boolean {
    return groups.length === this.groups.length && groups.every((group, at) => group === this.groups[at]);
  }

  valuesIn(column: Column): ColumnValues {
    if (groupsMayOverlap(this.columns)) return collectValues(this.members, column);
    return ColumnValues.unite(this.groups.map((group) => group.valuesIn(column)));
  }
}

/** Gives the same total again for the same groups, as when a key of the search is deleted. */
export function createTotals(): (groups: readonly Group[], columns: Columns) => Total {
  // By their first group, so that a total is forgotten when that group is.
  const totals = new WeakMap<Group, Total>();
  return (groups, columns) => {
    const [first] = groups;
    const known = first && totals.get(first);
    if (known?.isOf(groups)) return known;
    const total = new Total(groups, columns);
    if (first) totals.set(first, total);
    return total;
  };
}
