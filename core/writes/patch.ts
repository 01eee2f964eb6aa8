import isDeepEqual from 'fast-deep-equal';
import type { StoredObject } from '../records/dataObject';
import type { RecordKind, RecordOf } from '../records/kinds';
import { isSameStamp, type Stamp } from '../stamps';
import { byteSizeOf } from '../values/byteSize';

export { isDeepEqual };

type AnyFields = RecordOf<'classes'> &
  Omit<RecordOf<'properties'>, 'format'> &
  RecordOf<'views'> &
  Omit<RecordOf<'feeds'>, 'format'> &
  StoredObject & { format: RecordOf<'properties' | 'feeds'>['format'] };

/**
 * A change to one record: its new stamp, and the fields that changed. Of an object's values it holds only the
 * changed ones, and it always states the object's presence and feed.
 */
export interface Patch extends Stamp, Partial<Omit<AnyFields, keyof Stamp>> {
  id: string;
  /** The version that it changes. Without one it is a whole record, for an id that is new or was erased. */
  basedOn?: Stamp;
}

export type Field = keyof AnyFields;

/** Values together with the types that they were written under. */
export type WrittenValues = Pick<StoredObject, 'values' | 'writtenAs'>;

const BOOKKEEPING = [
  'id',
  'classId',
  'createdAt',
  'updatedAt',
  'changeId',
  'changedAt',
  'basedOn',
  'byteSize',
];

export function fieldsOf(patch: Patch): Field[] {
  return Object.keys(patch).filter((field) => !BOOKKEEPING.includes(field)) as Field[];
}

/** A tombstone has no content for a patch to build on. */
export function hasContent<R extends Patch>(
  record: R | undefined,
): record is R & { presence: 'live' | 'deleted' } {
  return record !== undefined && record.presence !== 'erased';
}

export function isBasedOn(patch: { basedOn?: Stamp | null }, record: Patch | undefined): boolean {
  return isSameStamp(patch.basedOn, hasContent(record) ? record : undefined);
}

/** A patch that gives the record a new stamp and changes nothing else. */
export function emptyPatch({ id, classId, updatedAt, changeId }: Patch, stamp: Stamp): Patch {
  const patch: Patch = {
    id,
    basedOn: { updatedAt, changeId },
    updatedAt: stamp.updatedAt,
    changeId: stamp.changeId,
  };
  if (classId !== undefined) patch.classId = classId;
  return patch;
}

/** Those of the values that `isWanted` picks by their property's id. */
export function pickValues(source: Partial<WrittenValues>, isWanted: (id: string) => boolean): WrittenValues {
  const picked: WrittenValues = { values: {}, writtenAs: {} };
  for (const id in source.values) {
    if (!isWanted(id)) continue;
    picked.values[id] = source.values[id] ?? null;
    const written = source.writtenAs?.[id];
    if (written) picked.writtenAs[id] = written;
  }
  return picked;
}

export function hasSameValue(a: WrittenValues, b: WrittenValues, id: string): boolean {
  return a.values[id] === b.values[id] && a.writtenAs[id]?.retypeId === b.writtenAs[id]?.retypeId;
}

export function mergeValues(earlier: Partial<WrittenValues>, later: Partial<WrittenValues>): WrittenValues {
  const writtenAs = { ...earlier.writtenAs };
  for (const id in later.values) delete writtenAs[id];
  return {
    values: { ...earlier.values, ...later.values },
    writtenAs: Object.assign(writtenAs, later.writtenAs),
  };
}

function patchObject(object: StoredObject, patch: Patch): StoredObject {
  if (patch.presence === 'erased')
    return { ...object, ...patch, values: {}, writtenAs: {}, origin: null, byteSize: 0 };
  if (!patch.values) return { ...object, ...patch };
  let byteSize = object.byteSize ?? 0;
  for (const id in patch.values) byteSize += byteSizeOf(patch.values[id]) - byteSizeOf(object.values[id]);
  return { ...object, ...patch, ...mergeValues(object, patch), byteSize };
}

export function applyPatch<K extends RecordKind>(
  kind: K,
  record: RecordOf<K> | undefined,
  patch: Patch,
): RecordOf<K> {
  if (!hasContent(record)) return patch as RecordOf<K>;
  const { basedOn: _basedOn, ...fields } = patch;
  return (
    kind === 'objects' ? patchObject(record as RecordOf as StoredObject, fields) : { ...record, ...fields }
  ) as RecordOf<K>;
}

/** One patch that does what the two do in turn. */
export function composePatches(kind: RecordKind, first: Patch, second: Patch): Patch {
  if (!first.basedOn || !second.basedOn) return applyPatch(kind, first as RecordOf, second);
  const { basedOn } = first;
  if (kind === 'objects' && second.presence === 'erased') return { ...second, basedOn };
  const values = kind === 'objects' && second.values ? mergeValues(first, second) : undefined;
  return { ...first, ...second, ...values, basedOn };
}

/** Never past the record's own stamp, which is set back where the device's clock ran ahead. */
export function timeOfChange({ changedAt, updatedAt }: Patch, field: Field): string | undefined {
  const time = changedAt?.[field];
  return time && time > updatedAt ? updatedAt : time;
}

/** The patch that gives `before` the stamp of `after`, and its content in the given fields. */
export function patchBetween(
  kind: RecordKind,
  before: Patch | undefined,
  after: Patch,
  fields: readonly Field[] = fieldsOf(after),
): Patch {
  if (!hasContent(before)) return after;
  const patch = emptyPatch(before, after);
  if (kind !== 'objects') {
    // A field that a record lacks counts as null, since JSON would drop it from the patch.
    const changed = fields.filter((field) => !isDeepEqual(before[field] ?? null, after[field] ?? null));
    for (const field of changed)
      patch.changedAt = {
        ...(patch.changedAt ?? before.changedAt),
        [field]: timeOfChange(after, field) ?? after.updatedAt,
      };
    return { ...patch, ...Object.fromEntries(changed.map((field) => [field, after[field] ?? null])) };
  }
  const [from, to] = [before, after] as [StoredObject, StoredObject];
  Object.assign(patch, { presence: to.presence, feedId: to.feedId });
  if (fields.includes('origin') && to.origin !== undefined && to.origin !== from.origin)
    patch.origin = to.origin;
  if (!fields.includes('values') || to.presence === 'erased') return patch;
  return { ...patch, ...pickValues(to, (id) => !hasSameValue(from, to, id)) };
}
