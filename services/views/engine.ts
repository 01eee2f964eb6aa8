import { PROPERTY_TYPES, type DataObject, type Property, type ViewSetting } from '@rowlark/core';
import type { Bucket, RowSearch } from './bucket';
import { createColumns, type Columns } from './columns';
import { createRowFilter, readConditions, type Condition } from './filters';
import { formatterFor } from './formatter';
import { Group, Summary } from './group';
import { Latest, memoize } from './memo';
import { RowIndex } from './rowIndex';
import type { Row } from './rows';
import {
  createObjectTextReader,
  createSlotTextReader,
  matchRows,
  readKeywords,
  type TextReader,
} from './search';

export interface ViewQuery {
  /** The class's live properties. */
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
  total: Summary;
  /** How many objects pass the filters and match the search only thanks to properties in no slot. */
  matchesElsewhere: number;
}

export interface ViewEngine {
  run(query: ViewQuery): ViewResult;
  /** Builds the text that a search will read, one object at each step, for a caller with time to spare. */
  prepareSearch(query: ViewQuery): Generator<void>;
}

function layoutOf(columns: Columns): string {
  return columns
    .map(
      (column) =>
        column && [column.property.id, column.property.type, column.slot.precision, column.slot.sort],
    )
    .join(';');
}

/** Runs the views of one class. Keep it between runs: each redoes only what its query has changed. */
export function createViewEngine(locale: string): ViewEngine {
  const formatter = formatterFor(locale);
  const indexOfView = memoize((_viewIndex: number) => new Latest<RowIndex>());
  const objectTexts = new Latest<TextReader>();

  function open({ properties, objects, view }: ViewQuery): {
    columns: Columns;
    buckets: readonly Bucket[];
    slotText: TextReader;
    objectText: TextReader | undefined;
  } {
    const columns = createColumns(view.slots, properties, formatter);
    const index = indexOfView(view.index).get(layoutOf(columns), () => new RowIndex(columns));
    const searchable = properties.filter(({ type }) => PROPERTY_TYPES[type].family !== 'media');
    const hasOthers = searchable.some(({ id }) => !view.slots.some(({ propertyId }) => propertyId === id));
    const shape = searchable.map(({ id, type }) => [id, type]).join(';');
    return {
      columns,
      buckets: index.bucketsOf(objects),
      slotText: createSlotTextReader(columns),
      objectText: hasOthers
        ? objectTexts.get(shape, () => createObjectTextReader(searchable, formatter))
        : undefined,
    };
  }

  return {
    run(query) {
      const { columns, buckets, slotText, objectText } = open(query);
      const conditions = readConditions(columns, query.now ?? Date.now());
      const filter = createRowFilter(conditions);
      const keywords = readKeywords(query.search ?? '');
      const search: RowSearch = {
        text: keywords.join(' '),
        apply: (candidates) => matchRows(candidates, keywords, slotText, objectText),
      };

      const groups: Group[] = [];
      const everything: Row[] = [];
      let matchesElsewhere = 0;
      for (const bucket of buckets) {
        const { inSlots, anywhere } = bucket.select(filter, search);
        const members = query.searchesAllProperties ? anywhere : inSlots;
        matchesElsewhere += anywhere.length - inSlots.length;
        if (members.length > 0) groups.push(new Group(bucket.key, members, columns, bucket));
        for (let i = 0; i < members.length; i++) everything.push(members[i] as Row);
      }
      return { columns, conditions, groups, total: new Summary(everything, columns), matchesElsewhere };
    },

    *prepareSearch(query) {
      const { buckets, slotText, objectText } = open(query);
      for (const { rows } of buckets) {
        for (const row of rows) {
          slotText(row);
          objectText?.(row);
          yield;
        }
      }
    },
  };
}
