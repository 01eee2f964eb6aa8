import {
  isCalculated,
  isComparable,
  memoize,
  type DataObject,
  type Property,
  type ViewSetting,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { asPart, runFor, type Steps } from '../steps';
import { createColumns, filledColumns, type Columns } from './columns';
import { createRowFilter, readConditions, type Condition } from './filters';
import { formatterFor } from './formatter';
import { Total, uniteRows, type Group } from './group';
import { RowIndex } from './rowIndex';
import type { Row } from './rows';
import { createObjectTextReader, createRowSearch, createSlotTextReader } from './search';
import type { Slots } from './slots';

export interface ViewQuery {
  /** The class's live properties. The list is the same one for as long as none of them changes. */
  properties: readonly Property[];
  /** Never changed in place. An object that is unchanged since the last run is the same object. */
  objects: readonly DataObject[];
  view: Pick<ViewSetting, 'index' | 'slots'>;
  search?: string;
  /** Lets the search match in properties that are in no slot. */
  searchesAllProperties?: boolean;
  /** The instant that relative dates count from. */
  now?: number;
}

export interface ViewResult {
  columns: Columns;
  conditions: readonly Condition[];
  /** In the view's order. None is empty. */
  groups: readonly Group[];
  /** Everything that matches. */
  total: Total;
  /** How many objects pass the filters and match the search only thanks to properties in no slot. */
  matchesElsewhere: number;
  /** The rest of a search that outlasted the run's patience. Until it is done, the matches are the earlier ones. */
  unfinishedSearch?: Steps<unknown>;
  /** Builds the text that a search will read, for a caller with time to spare. */
  prepareSearch(): Steps<void>;
}

export interface ViewEngine {
  run(query: ViewQuery, patienceMs?: number): ViewResult;
}

type Found = Pick<ViewResult, 'groups' | 'matchesElsewhere'>;

const NOTHING_FOUND: Found = { groups: [], matchesElsewhere: 0 };

function layoutOf(columns: Columns): string {
  return filledColumns(columns)
    .map(({ index, property, slot }) => [index, property.id, slot.precision, slot.sort])
    .join(';');
}

/** Runs the views of one class. Keep it between runs in one time zone: each redoes only what its query has changed. */
export function createViewEngine(locale: string): ViewEngine {
  const formatter = formatterFor(locale);
  const objectTextFor = memoizeOne((properties: readonly Property[]) =>
    createObjectTextReader(properties.filter(isComparable), formatter),
  );
  const indexOfView = memoize((_viewIndex: number) =>
    memoizeOne(
      (properties: readonly Property[], columns: Columns) =>
        new RowIndex(columns, properties.some(isCalculated)),
      ([properties, columns], last) => properties === last[0] && layoutOf(columns) === layoutOf(last[1]),
    ),
  );

  const open = memoizeOne((viewIndex: number, slots: Slots, properties: readonly Property[]) => {
    const columns = createColumns(slots, properties, formatter);
    const searchable = properties.filter(isComparable);
    const isAllShown = searchable.every(({ id }) => slots.some(({ propertyId }) => propertyId === id));
    return {
      columns,
      index: indexOfView(viewIndex)(properties, columns),
      slotText: createSlotTextReader(columns),
      objectText: isAllShown ? () => '' : objectTextFor(properties),
      aggregations: slots.map(({ aggregation }) => aggregation).join(),
    };
  });

  let last: (Found & Pick<ViewQuery, 'objects'> & { columns: Columns }) | undefined;

  function run(
    { properties, objects, view, search = '', searchesAllProperties, now }: ViewQuery,
    patienceMs = Infinity,
  ): ViewResult {
    const { columns, index, slotText, objectText, aggregations } = open(view.index, view.slots, properties);
    const conditions = readConditions(columns, now ?? Date.now());
    const filter = createRowFilter(conditions);
    const rowSearch = createRowSearch(search, slotText, objectText);

    function* find(): Steps<Found> {
      const groups: Group[] = [];
      const foundElsewhere: (readonly Row[])[] = [];
      const buckets = index.bucketsOf(objects);
      for (const [position, bucket] of buckets.entries()) {
        const { inSlots, elsewhere } = yield* asPart(
          position,
          buckets.length,
          bucket.select(filter, rowSearch),
        );
        const members = searchesAllProperties ? inSlots.concat(elsewhere) : inSlots;
        if (elsewhere.length > 0) foundElsewhere.push(elsewhere);
        if (members.length > 0) groups.push(bucket.groupOf(members, columns, aggregations));
      }
      return { groups, matchesElsewhere: uniteRows(foundElsewhere, columns).length };
    }

    const steps = find();
    const found = runFor(steps, patienceMs);
    if (found) last = { ...found, columns, objects };
    const { groups, matchesElsewhere } =
      last?.columns === columns && last.objects === objects ? last : NOTHING_FOUND;
    const total = new Total(groups, columns);
    function* prepareSearch(): Steps<void> {
      for (const [position, row] of total.members.entries()) {
        slotText(row);
        objectText(row);
        yield position / total.count;
      }
    }
    return {
      columns,
      conditions,
      groups,
      total,
      matchesElsewhere,
      prepareSearch,
      unfinishedSearch: found ? undefined : steps,
    };
  }

  return { run };
}
