import { isCalculated, isComparable, memoize, type DataObject, type Key, type Property } from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { asPart, runFor, type Steps } from '../async/steps';
import type { Bucket } from './bucket';
import { filledColumns, type Columns } from './columns';
import { createRowFilter, type RowFilter } from './filters';
import { formatterFor, type Formatter } from './formatter';
import { createTotals, orderGroups, uniteRows, type Group, type Total } from './group';
import { createPlanner, type PlannedView, type ViewPlan } from './plan';
import { RowIndex } from './rowIndex';
import { type Row, type RowOrder } from './rows';
import { createObjectTextReader, createRowSearch, createSlotTextReader } from './search';

export interface ViewQuery {
  /** The class's live properties. The list is the same one for as long as none of them changes. */
  properties: readonly Property[];
  /** Never changed in place. An object that is unchanged since the last run is the same object. */
  objects: readonly DataObject[];
  view: PlannedView;
  search?: string;
  /** Lets the search match in properties that are in no slot. */
  searchesAllProperties?: boolean;
  /** The instant that relative dates count from. */
  now?: number;
}

export interface ViewResult extends ViewPlan {
  /** In the view's order. None is empty. */
  groups: readonly Group[];
  /** The position of each group among all that the class has, whatever the filters and the search leave. */
  groupPlaces: ReadonlyMap<Key | null, number>;
  /** The search that the matches are for. */
  search: string;
  /** Everything that matches. */
  total: Total;
  /** How many objects pass the filters and match the search only thanks to properties in no slot. */
  matchesElsewhere: number;
  /** The rest of a search that outlasted the run's patience. Until it is done, the matches and their objects are the earlier ones. */
  unfinishedSearch?: Steps<unknown>;
  /** Builds the text that a search will read, for a caller with time to spare. */
  prepareSearch(): Steps<void>;
}

export interface ViewEngine {
  run(query: ViewQuery, patienceMs?: number): ViewResult;
}

type Found = Pick<ViewResult, 'groups' | 'groupPlaces' | 'search' | 'matchesElsewhere'>;

const NOTHING_FOUND: Found = { groups: [], groupPlaces: new Map(), search: '', matchesElsewhere: 0 };

/** Equal for two plans that can share their rows. */
function rowShapeOf({ keyed, order }: Pick<ViewPlan, 'keyed' | 'order'>): string {
  const columns = filledColumns(keyed).map(({ index, property, grain, sort }) => [
    index,
    property.id,
    grain,
    sort,
  ]);
  return JSON.stringify([columns, order.columns.map(({ index }) => index), order.creation]);
}

type PlanQuery = Omit<ViewQuery, 'view' | 'now'>;

function createPlanRunner(
  formatter: Formatter,
): (plan: ViewPlan, query: PlanQuery, patienceMs: number) => ViewResult {
  const objectTextFor = memoizeOne((properties: readonly Property[]) =>
    createObjectTextReader(properties.filter(isComparable), formatter),
  );
  const indexOfPlan = memoize((_planId: number) =>
    memoizeOne(
      (properties: readonly Property[], { keyed, order }: Pick<ViewPlan, 'keyed' | 'order'>) =>
        new RowIndex(keyed, order, properties.some(isCalculated)),
      ([properties, plan], last) => properties === last[0] && rowShapeOf(plan) === rowShapeOf(last[1]),
    ),
  );

  const open = memoizeOne(
    (id: number, columns: Columns, keyed: Columns, order: RowOrder, properties: readonly Property[]) => {
      const searchable = properties.filter(isComparable);
      const isAllShown = searchable.every((one) => columns.some((column) => column?.property === one));
      return {
        index: indexOfPlan(id)(properties, { keyed, order }),
        slotText: createSlotTextReader(columns),
        objectText: isAllShown ? () => '' : objectTextFor(properties),
        aggregations: columns.map((column) => column?.aggregation).join(),
      };
    },
  );

  const placesOf = memoizeOne(
    (buckets: readonly Bucket[]) => new Map(buckets.map(({ key }, place) => [key, place])),
  );
  const totalOf = createTotals();
  const filters = new Map<number, RowFilter>();
  let last: { found: Found; columns: Columns } | undefined;

  return (plan, { properties, objects, search = '', searchesAllProperties }, patienceMs) => {
    const { id, columns, keyed, order, conditions } = plan;
    const { index, slotText, objectText, aggregations } = open(id, columns, keyed, order, properties);
    const filter = createRowFilter(conditions, filters.get(id));
    filters.set(id, filter);
    const rowSearch = createRowSearch(search, slotText, objectText);

    function* find(): Steps<Found> {
      const groups: Group[] = [];
      const foundElsewhere: (readonly Row[])[] = [];
      const buckets = index.bucketsOf(objects);
      for (let at = 0, bucket = buckets[0]; bucket; bucket = buckets[++at]) {
        const selected = bucket.select(filter, rowSearch);
        const { inSlots, elsewhere } =
          'inSlots' in selected ? selected : yield* asPart(at, buckets.length, selected);
        const members = searchesAllProperties ? inSlots.concat(elsewhere) : inSlots;
        if (elsewhere.length > 0) foundElsewhere.push(elsewhere);
        if (members.length > 0) groups.push(bucket.groupOf(members, columns, aggregations));
      }
      return {
        groups: orderGroups(groups, plan),
        groupPlaces: placesOf(buckets),
        search,
        matchesElsewhere: uniteRows(foundElsewhere, columns).length,
      };
    }

    const steps = find();
    const found = runFor(steps, patienceMs);
    if (found) last = { found, columns };
    const shown = last?.columns === columns ? last.found : NOTHING_FOUND;
    const total = totalOf(shown.groups, columns);
    function* prepareSearch(): Steps<void> {
      for (const [position, row] of total.members.entries()) {
        slotText(row);
        objectText(row);
        yield position / total.count;
      }
    }
    return {
      ...plan,
      ...shown,
      total,
      prepareSearch,
      unfinishedSearch: found ? undefined : steps,
    };
  };
}

/** Runs the views of one class. Keep it between runs in one time zone: each redoes only what its query has changed. */
export function createViewEngine(locale: string, firstWeekday?: number): ViewEngine {
  const formatter = formatterFor(locale, firstWeekday);
  const planOf = createPlanner(formatter);
  const runPlan = createPlanRunner(formatter);
  return {
    run: (query, patienceMs = Infinity) =>
      runPlan(planOf(query.view, query.properties, query.now ?? Date.now()), query, patienceMs),
  };
}
