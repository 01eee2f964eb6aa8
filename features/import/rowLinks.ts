import type { Edit, Value } from '@rowlark/core';
import type { OriginCodec } from '../../services/importing/origins';
import { verdictOn, type Ledger, type Review } from './ledger';

/** By the id that links give a row, its object's: that id, an earlier object's, or null while it is past the cap. */
export type RowObjects = ReadonlyMap<Value | undefined, string | null>;

export function objectsOfRows(review: Review, { toAdd }: Ledger): RowObjects {
  const added = new Set(toAdd);
  return new Map(
    review.reading.rowIds?.map((id, row) => {
      const earlier = verdictOn(review, row) === 'add' ? undefined : review.matches.get(row)?.object.id;
      return [id, added.has(row) ? id : (earlier ?? null)];
    }),
  );
}

/** Leads a row's links to other rows to their objects. One that stays blank is not noted, so a later import fills it. */
export function withRowLinks(
  edit: Edit<'objects'>,
  objects: RowObjects,
  codec: OriginCodec,
): Edit<'objects'> {
  if (objects.size === 0) return edit;
  const values = { ...edit.values };
  const notes = codec.read(edit.origin);
  for (const id of Object.keys(values).filter((propertyId) => objects.has(values[propertyId]))) {
    values[id] = objects.get(values[id]) ?? null;
    if (values[id] === null) notes.delete(id);
  }
  return { ...edit, values, origin: codec.write(notes) };
}

/** For a row that is saved already: its links to the rows that were past the cap `before`, and are not `now`. */
export function lateLinksOf(
  { id, values = {} }: Edit<'objects'>,
  before: RowObjects,
  now: RowObjects,
): Edit<'objects'>[] {
  const late = Object.entries(values).filter(([, value]) => before.get(value) === null && now.get(value));
  return late.length > 0 ? [{ id, values: Object.fromEntries(late) }] : [];
}
