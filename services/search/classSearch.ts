import {
  isComparable,
  memoize,
  propertyValue,
  VIEW_DEFAULTS,
  type DataObject,
  type Property,
} from '@rowlark/core';
import { asPart, type Steps } from '../async/steps';
import type { ClassData } from '../store/snapshot';
import {
  createViewEngine,
  foldForSearch,
  keywordsOf,
  shortened,
  type Formatter,
  type PlannedView,
} from '../views';

export interface ClassMatches {
  dataClass: ClassData;
  /** The newest first. None where only the class's name matches. */
  objects: readonly DataObject[];
}

export type ClassSearch = (classes: readonly ClassData[], search: string) => Steps<ClassMatches[]>;

const EVERYTHING: PlannedView = {
  index: 0,
  slots: VIEW_DEFAULTS.slots,
  rowOrder: { propertyId: null, sort: 'desc' },
};

const LEAD_CHARACTERS = 24;

/** Searches every property of every class, as a view's search does. Keep it while the user types: it narrows. */
export function createClassSearch(locale: string, firstWeekday: number): ClassSearch {
  const engineOf = memoize((_classId: string) => createViewEngine(locale, firstWeekday));

  function* matchesIn({ id, properties, objects }: ClassData, search: string): Steps<DataObject[]> {
    const query = { properties, objects, view: EVERYTHING, search, searchesAllProperties: true };
    const { unfinishedSearch = [] } = engineOf(id).run(query, 0);
    yield 0;
    yield* unfinishedSearch;
    const [found] = engineOf(id).run(query).groups;
    return found?.rows.map(({ object }) => object) ?? [];
  }

  return function* searchClasses(classes, search) {
    const keywords = keywordsOf(search);
    const found: ClassMatches[] = [];
    for (const [position, dataClass] of classes.entries()) {
      const objects = yield* asPart(position, classes.length, matchesIn(dataClass, search));
      const name = foldForSearch(dataClass.name);
      if (objects.length > 0 || keywords.every((word) => name.includes(word)))
        found.push({ dataClass, objects });
    }
    return found;
  };
}

/** The first value that holds a keyword which `shown` lacks, from a little before that word. */
export function excerptOf(
  object: DataObject,
  properties: readonly Property[],
  search: string,
  shown: string,
  formatter: Formatter,
): { name: string; text: string } | undefined {
  const missing = keywordsOf(search).find((word) => !foldForSearch(shown).includes(word));
  if (!missing) return undefined;
  for (const property of properties.filter(isComparable)) {
    const text = formatter.value(property, propertyValue(object, property));
    const at = foldForSearch(text).indexOf(missing);
    if (at < 0) continue;
    const from = at > LEAD_CHARACTERS ? text.lastIndexOf(' ', at - LEAD_CHARACTERS / 2) + 1 : 0;
    return { name: property.name, text: (from > 0 ? '…' : '') + shortened(text.slice(from)) };
  }
  return undefined;
}
