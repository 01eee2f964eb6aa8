import { concatenate, rulesOf, type Key } from '@rowlark/core';
import { aggregateValues, storedValues } from './aggregations';
import type { Column, Columns } from './columns';
import type { Row } from './rows';

/** Some rows and their aggregates, which are worked out when first read. */
export abstract class Summary {
  private aggregated: (number | null)[] | undefined;

  constructor(
    /** In no particular order. */
    readonly members: readonly Row[],
    protected readonly columns: Columns,
  ) {}

  abstract valuesOf(column: Column): readonly number[];

  get count(): number {
    return this.members.length;
  }

  /** One for each slot: null where it has no aggregation, or nothing to aggregate. */
  get aggregates(): readonly (number | null)[] {
    return (this.aggregated ??= this.columns.map((column) =>
      column?.slot.aggregation && column.index > 0
        ? aggregateValues(this.valuesOf(column), column, column.slot.aggregation)
        : null,
    ));
  }
}

export class Group extends Summary {
  private readonly values: number[][] = [];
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

  valuesOf(column: Column): readonly number[] {
    return (this.values[column.index] ??= storedValues(this.members, column));
  }

  /** In the view's order. Sorted when first read, so that a chart or a group off screen never pays for it. */
  get rows(): readonly Row[] {
    return (this.sorted ??= this.sorter.sort(this.members));
  }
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

  valuesOf(column: Column): readonly number[] {
    if (groupsMayOverlap(this.columns)) return storedValues(this.members, column);
    return concatenate(this.groups.map((group) => group.valuesOf(column)));
  }
}
