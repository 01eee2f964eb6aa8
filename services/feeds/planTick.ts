import { holdsDates, type DataObject, type Edit, type Feed, type Values } from '@rowlark/core';
import { matchRows, mediaAt, valuesAt, type Rows } from '../importing';
import { forEachInSteps, type Steps } from '../steps';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { splitByOwner } from './ownership';
import type { ReadReply } from './readReply';

export type TickChange = Required<Pick<Change, 'objects' | 'media'>>;

/** Oldest first. Some APIs list the newest row first and some last, so a date column decides where there is one. */
function newestRows({ columns }: Rows, rows: number[], count: number): number[] {
  const dates = columns.find(({ property }) => holdsDates(property))?.values ?? [];
  const byAge = (a: number, b: number): number => {
    const [first, second] = [dates[a] ?? '', dates[b] ?? ''];
    if (first === second) return a - b;
    return first < second ? -1 : 1;
  };
  return rows.sort(byAge).slice(-count);
}

/** Rows past the newest N are dropped before matching, or every tick would add them only to remove them again. */
function keptRows(reply: Rows, keepNewest: number | null): Rows {
  if (keepNewest === null) return reply;
  const kept = newestRows(reply, [...reply.table.lines.keys()], keepNewest);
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
  for (const id in row) if (row[id] !== (values[id] ?? null)) (changed ??= {})[id] = row[id] ?? null;
  return changed;
}

/** The least that has to be written for a reply: nothing, where the class already holds its rows. */
export function* planTick(
  { id: feedId, classId, mode, options }: Feed,
  { rows: reply, isPartial }: ReadReply,
  { objects, properties }: Pick<ClassData, 'objects' | 'properties'>,
  fetchedAt: string,
): Steps<TickChange> {
  const { keyPropertyId, keepNewest, fetchTimePropertyId } = options;
  const rows = keptRows(reply, keepNewest);
  const { owned, others } = splitByOwner(objects, feedId);
  // An object's row may be among the lines that were not read.
  const holdsBack = isPartial && mode === 'replace';
  const replacesOthers = mode === 'replace' && options.replacesAll && !holdsBack;
  const addsEveryRow = mode === 'append' && keyPropertyId === null;

  // An object that was edited by hand still stands for its row, which would otherwise come back as a twin.
  const candidates = replacesOthers ? owned : [...owned, ...others];
  const match = yield* matchRows(rows, addsEveryRow ? [] : candidates, keyPropertyId);
  const paired = match.paired.filter(({ object }) => object.feedId === feedId);

  // The property may have been deleted or retyped since Start.
  const timeProperty = properties.filter(holdsDates).find(({ id }) => id === fetchTimePropertyId);
  const fetchTime = timeProperty && { [timeProperty.id]: fetchedAt };
  const blanks = blankRow(options);
  const written = new Map<number, Edit<'objects'>>();
  yield* forEachInSteps(paired, ({ row, object }) => {
    const values = differences(object, { ...blanks, ...valuesAt(rows, row) });
    if (values) written.set(row, { id: object.id, feedId, values: { ...values, ...fetchTime } });
  });
  yield* forEachInSteps(match.fresh, (row) => {
    written.set(row, { classId, feedId, values: { ...valuesAt(rows, row), ...fetchTime } });
  });

  const inReply = new Set(paired.map(({ object }) => object));
  const earlier = owned.filter((object) => !inReply.has(object));
  const roomForEarlier =
    mode === 'replace' ? 0 : (keepNewest ?? Infinity) - inReply.size - match.fresh.length;
  const surplus = holdsBack ? [] : earlier.slice(0, Math.max(0, earlier.length - roomForEarlier));

  return {
    objects: [
      ...(replacesOthers ? others : []).map(({ id }) => ({ id, presence: 'deleted' as const })),
      ...surplus.map(({ id }) => ({ id, feedId, presence: 'erased' as const })),
      ...written.values(),
    ],
    media: mediaAt(rows, [...written.keys()]),
  };
}
