import { aggregate } from './aggregations';
import type { Columns, Key } from './columns';
import type { Row } from './rows';

/** A set of rows and their aggregates, which are worked out when first read. */
export class Summary {
  private aggregated: (number | null)[] | undefined;

  constructor(
    /** In no particular order. */
    readonly members: readonly Row[],
    private readonly columns: Columns,
  ) {}

  get count(): number {
    return this.members.length;
  }

  /** One for each slot: null where it has no aggregation, or nothing to aggregate. */
  get aggregates(): readonly (number | null)[] {
    return (this.aggregated ??= this.columns.map((column) =>
      column?.slot.aggregation && column.index > 0
        ? aggregate(this.members, column, column.slot.aggregation)
        : null,
    ));
  }
}

export class Group extends Summary {
  private sorted: readonly Row[] | undefined;

  constructor(
    /** Null for the objects without a value, and for the one group of a view that has no slot 0. */
    readonly key: Key | null,
    members: readonly Row[],
    columns: Columns,
    private readonly sorter: { sort(rows: readonly Row[]): readonly Row[] },
  ) {
    super(members, columns);
  }

  /** In the view's order. Sorted when first read, so that a chart or a group off screen never pays for it. */
  get rows(): readonly Row[] {
    return (this.sorted ??= this.sorter.sort(this.members));
  }
}
