import { holdsDates, type DataObject, type Feed, type Property } from '@rowlark/core';
import type { ReadReply } from './readReply';

/** Sorts after every date, since the reply in hand came after all that is stored. */
const JUST_NOW = '~';

/** How old a row or an object is, for "Keep newest": by its own date, then by when it was fetched, then by position. */
export interface Age {
  time: string;
  fetchedAt: string;
  place: number;
}

interface Ages {
  ofRow(row: number): Age;
  /** `place` counts in creation order. */
  ofObject(object: DataObject, place: number): Age;
}

type Retention = Pick<Feed, 'mode'> & Pick<Feed['options'], 'keepNewest' | 'newestRows'>;

/** Whether rows would be removed by their date, where the reply has none and its order could run either way. */
export function lacksOrder(
  { mode, keepNewest, newestRows }: Retention,
  { rowCount, columns }: ReadReply['rows'],
): boolean {
  if (keepNewest === null || newestRows !== 'latestDate') return false;
  const harmlessCount = mode === 'replace' ? keepNewest : 1;
  return rowCount > harmlessCount && !columns.some(({ property }) => holdsDates(property));
}

/** The date property that tells a row's age. It is looked up in the plan, since an empty reply has no columns. */
function firstDateId(
  { options }: Feed,
  { newMapping }: ReadReply,
  properties: readonly Property[],
): string | undefined {
  if (options.newestRows === 'first' || options.newestRows === 'last') return undefined;
  const dates = properties.filter(holdsDates).filter(({ id }) => id !== options.fetchTimePropertyId);
  const columns = (newMapping ?? options.mapping)?.plan.columns ?? [];
  return columns.flatMap(({ propertyId }) => dates.find(({ id }) => id === propertyId) ?? [])[0]?.id;
}

/** One scale for a reply's rows and the feed's objects. An object without a date is as old as its fetch. */
export function agesFor(feed: Feed, reply: ReadReply, properties: readonly Property[]): Ages {
  const dateId = firstDateId(feed, reply, properties) ?? '';
  const dates = reply.rows.columns.find(({ property }) => property.id === dateId)?.values ?? [];
  const given = dates.filter((date) => date !== null);
  const listsNewestFirst = feed.options.newestRows === 'first' || `${given[0]}` > `${given.at(-1)}`;
  const direction = listsNewestFirst ? -1 : 1;
  const undated = given.length > 0 ? '' : JUST_NOW;
  return {
    ofRow: (row) => ({ time: `${dates[row] ?? undated}`, fetchedAt: JUST_NOW, place: direction * row }),
    ofObject: ({ values, createdAt }, place) => ({
      time: `${values[dateId] ?? createdAt}`,
      fetchedAt: createdAt,
      place: direction * place,
    }),
  };
}

function compareTexts(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The items that are not among the newest `count`. */
export function pastNewest<T extends { age: Age }>(items: readonly T[], count: number): T[] {
  const oldestFirst = ({ age: a }: T, { age: b }: T): number =>
    compareTexts(a.time, b.time) || compareTexts(a.fetchedAt, b.fetchedAt) || a.place - b.place;
  return items.length > count ? [...items].sort(oldestFirst).slice(0, -count) : [];
}
