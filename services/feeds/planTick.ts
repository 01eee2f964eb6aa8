import {
  holdsDates,
  storedProperties,
  type DataObject,
  type Edit,
  type Feed,
  type Values,
} from '@rowlark/core';
import { mediaAt, valuesAt, type CheckedTable } from '../importing';
import { forEachInSteps, type Steps } from '../async/steps';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { agesFor, pastNewest, type Age } from './ages';
import { addsEveryRow, matchReply, originOf } from './matchReply';
import { isReplacingAll, splitByOwner } from './ownership';
import type { ReadReply } from './readReply';

export type TickChange = Required<Pick<Change, 'objects' | 'media'>>;

/** The class, with those of its objects that wait in Not saved. */
type TickTarget = Pick<ClassData, 'objects' | 'properties'> & { held: readonly DataObject[] };

/** A row of the reply, an object of the feed, or both. */
interface Entry {
  row?: number;
  object?: DataObject;
}

function onlyRows(reply: CheckedTable, kept: readonly number[]): CheckedTable {
  if (kept.length === reply.rowCount) return reply;
  const columns = reply.columns.map(({ source, values, ...column }) => ({
    ...column,
    source: { ...source, cells: kept.map((row) => source.cells[row] ?? '') },
    values: kept.map((row) => values[row] ?? null),
  }));
  return { ...reply, rowCount: kept.length, columns };
}

/** Unlike in an import, a value that the source has dropped is cleared, also where its whole column is gone. */
function blankRow({ mapping, fetchTimePropertyId }: Feed['options']): Values {
  const ids = mapping?.plan.columns.flatMap(({ propertyId }) => propertyId ?? []) ?? [];
  return Object.fromEntries(ids.filter((id) => id !== fetchTimePropertyId).map((id) => [id, null]));
}

function differences({ values }: DataObject, row: Values): Values | undefined {
  let changed: Values | undefined;
  for (const id in row) {
    if (row[id] === (values[id] ?? null)) continue;
    changed ??= {};
    changed[id] = row[id] ?? null;
  }
  return changed;
}

/** Rows past the newest N are dropped before matching, or every tick would add them only to remove them again. */
function keptRows({ rowCount }: CheckedTable, ageOf: (row: number) => Age, keepNewest: number): number[] {
  const all = Array.from({ length: rowCount }, (_, row) => ({ row, age: ageOf(row) }));
  const dropped = new Set(pastNewest(all, keepNewest));
  return all.filter((entry) => !dropped.has(entry)).map(({ row }) => row);
}

/** The least that has to be written for a reply: nothing, where the class already holds its rows. */
export function* planTick(
  feed: Feed,
  reply: ReadReply,
  { objects, properties, held }: TickTarget,
  fetchedAt: string,
): Steps<TickChange> {
  const { id: feedId, classId, mode, options } = feed;
  const { keyPropertyId, keepNewest, fetchTimePropertyId } = options;
  const ages = agesFor(feed, reply, storedProperties(properties));
  const kept = keptRows(reply.rows, ages.ofRow, keepNewest ?? Infinity);
  const rows = onlyRows(reply.rows, kept);
  const { owned, others } = splitByOwner(objects, feedId);
  // A replace removes nothing after a reply that was read in part: an object's row may be among the unread lines.
  const holdsBack = reply.isPartial && mode === 'replace';
  const replaced = isReplacingAll(feed) && !holdsBack ? others : [];
  const staying = replaced.length > 0 ? [] : [...others, ...held];
  const { fresh, paired, twins, earlier } = yield* matchReply(rows, feed, { owned, others: staying });
  const inReply: (Entry & { row: number })[] = [...paired, ...fresh.map((row) => ({ row }))];

  function findSurplus(): Entry[] {
    if (mode === 'replace') return holdsBack ? [] : earlier.map((object) => ({ object }));
    if (keepNewest === null) return [];
    const all = [
      ...earlier.map((object, place) => ({ object, age: ages.ofObject(object, place) })),
      ...inReply.map((entry) => ({ ...entry, age: ages.ofRow(kept[entry.row] ?? 0) })),
    ];
    return pastNewest(all, keepNewest);
  }

  const surplus = findSurplus();
  const surplusRows = new Set(surplus.map(({ row }) => row));
  const erased = [...twins, ...surplus.flatMap(({ object }) => object ?? [])];

  // The property may have been deleted or retyped since Start.
  const timeProperty = storedProperties(properties)
    .filter(holdsDates)
    .find(({ id }) => id === fetchTimePropertyId);
  const fetchTime = timeProperty && { [timeProperty.id]: fetchedAt };
  const blanks = blankRow(options);
  const written = new Map<number, Edit<'objects'>>();
  yield* forEachInSteps(inReply, ({ row, object }) => {
    const fetched = valuesAt(rows, row);
    const values = object ? differences(object, { ...blanks, ...fetched }) : fetched;
    if (!values || surplusRows.has(row)) return;
    const origin = addsEveryRow(feed) ? undefined : originOf(fetched, keyPropertyId);
    written.set(row, { id: object?.id, classId, feedId, origin, values: { ...values, ...fetchTime } });
  });

  return {
    objects: [
      ...replaced.map(({ id }) => ({ id, presence: 'deleted' as const })),
      ...erased.map(({ id }) => ({ id, feedId, presence: 'erased' as const })),
      ...written.values(),
    ],
    media: mediaAt(rows, [...written.keys()]),
  };
}
