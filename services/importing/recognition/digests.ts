import { holdsDates, linkedTitleOf, type DataObject, type Value } from '@rowlark/core';
import { titleKey } from '../../links/titles';
import { BLANK, coversRow, digestValue, type CellNote, type OriginCodec } from '../origins';
import { forEachInSteps, type Steps } from '../../async/steps';
import type { ReadColumn, CheckedTable } from '../reading';
import { deviceOffsetOf, hasLocalTimes, isInstant } from './localTimes';

export type KnownObject = Pick<DataObject, 'id' | 'values' | 'origin'>;

/** One digest for each column of the reading, row after row or object after object. */
export type Digests = Int32Array;

export interface ObjectDigests {
  current: Digests;
  /** As the objects' files had them. For an object without an origin, as they are now. */
  imported: Digests;
}

/** A file knows a link by its title, which also outlasts a restore. */
export function comparedValue({ property }: ReadColumn, value: Value = null): Value {
  const title = value === null ? undefined : linkedTitleOf(property, `${value}`);
  return title ? titleKey(title.type, title.value) : value;
}

export function noteOf(column: ReadColumn, row: number): CellNote {
  const value = comparedValue(column, column.values[row]);
  const offset = holdsDates(column.property) && hasLocalTimes(column) ? deviceOffsetOf(value) : undefined;
  return { digest: digestValue(value, offset), offset };
}

/** The offset at which an object's value compares with a column: its time as the clock showed it when it was imported. */
export function offsetFor(column: ReadColumn, value: Value, note: CellNote | undefined): number | undefined {
  return hasLocalTimes(column) && isInstant(value) ? (note?.offset ?? deviceOffsetOf(value)) : undefined;
}

export function* digestRows({ columns, rowCount, table }: CheckedTable): Steps<Digests> {
  const digests = new Int32Array(rowCount * columns.length);
  let at = 0;
  yield* forEachInSteps(table.lines.keys(), (row) => {
    for (const column of columns) digests[at++] = noteOf(column, row).digest;
  });
  return digests;
}

/** For each digest that a cell had under an earlier type or format, the one that it has now. */
function* convertDigests(column: ReadColumn): Steps<Map<number, number>> {
  const converted = new Map<number, number>();
  for (const values of column.inEarlierTypes ?? [])
    yield* forEachInSteps(values.keys(), (row) => {
      converted.set(digestValue(values[row] ?? null), noteOf(column, row).digest);
    });
  converted.delete(BLANK);
  return converted;
}

export function* digestObjects(
  objects: readonly KnownObject[],
  columns: readonly ReadColumn[],
  codec: OriginCodec,
): Steps<ObjectDigests> {
  const current = new Int32Array(objects.length * columns.length);
  const imported = new Int32Array(current.length);
  const conversions = new Map<ReadColumn, ReadonlyMap<number, number>>();
  for (const column of columns) conversions.set(column, yield* convertDigests(column));
  let at = 0;
  yield* forEachInSteps(objects, ({ values, origin }) => {
    const notes = codec.read(origin);
    const hasOrigin = coversRow(origin);
    for (const column of columns) {
      const value = comparedValue(column, values[column.property.id]);
      const note = notes.get(column.property.id);
      const offset = offsetFor(column, value, note);
      const digest = digestValue(value, offset);
      const noted = note?.digest ?? (hasOrigin ? BLANK : digest);
      const isUnedited = noted === (note?.offset === offset ? digest : digestValue(value, note?.offset));
      current[at] = digest;
      imported[at++] = isUnedited ? digest : (conversions.get(column)?.get(noted) ?? noted);
    }
  });
  return { current, imported };
}
