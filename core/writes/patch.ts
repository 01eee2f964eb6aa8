import isDeepEqual from 'fast-deep-equal';
import type { StoredObject } from '../records/dataObject';
import type { RecordKind, RecordOf } from '../records/kinds';
import { isSameStamp, type Stamp } from '../stamps';
import { byteSizeOf } from '../values/byteSize';

export { isDeepEqual };

/** The fields of every kind of record. Properties and feeds each have a `format` of their own. */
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

/** The fields that say something about the record, and not about the write. */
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

/** Whether both hold the same value for the property, written under the same type. */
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

/**
 * When the field last changed. A device whose clock ran ahead corrects the record's stamp but not these times, so the
 * stamp caps them.
 */
export function timeOfChange({ changedAt, updatedAt }: Patch, field: Field): string | undefined {
  const time = changedAt?.[field];
  return time && time > updatedAt ? updatedAt : time;
}

function settingPatchBetween(before: Patch, after: Patch, fields: readonly Field[]): Patch {
  const patch = emptyPatch(before, after);
  // A field that a record lacks counts as null, since JSON would drop it from the patch.
  const changed = fields.filter((field) => !isDeepEqual(before[field] ?? null, after[field] ?? null));
  if (changed.length === 0) return patch;
  const times = changed.map((field) => [field, timeOfChange(after, field) ?? after.updatedAt]);
  return {
    ...patch,
    changedAt: { ...before.changedAt, ...Object.fromEntries(times) },
    ...Object.fromEntries(changed.map((field) => [field, after[field] ?? null])),
  };
}

function objectPatchBetween(before: StoredObject, after: StoredObject, fields: readonly Field[]): Patch {
  const patch: Patch = { ...emptyPatch(before, after), presence: after.presence, feedId: after.feedId };
  if (fields.includes('origin') && after.origin !== undefined && after.origin !== before.origin)
    patch.origin = after.origin;
  if (!fields.includes('values') || after.presence === 'erased') return patch;
  return { ...patch, ...pickValues(after, (id) => !hasSameValue(before, after, id)) };
}

/** The patch that gives `before` the stamp of `after`, and its content in the given fields. */
export function patchBetween(
  kind: RecordKind,
  before: Patch | undefined,
  after: Patch,
  fields: readonly Field[] = fieldsOf(after),
): Patch {
  if (!hasContent(before)) return after;
  return kind === 'objects'
    ? objectPatchBetween(before as StoredObject, after as StoredObject, fields)
    : settingPatchBetween(before, after, fields);
}
