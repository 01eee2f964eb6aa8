import type { StoredObject, WrittenAs } from '../records/dataObject';
import type { Edit } from '../records/kinds';
import { firstTypeOf, type Property } from '../records/property';
import { currentTypeOf, readValue } from '../records/readObject';
import { isUnderstood } from '../records/understood';
import { PROPERTY_TYPES } from '../values/propertyTypes';
import type { Values } from '../values/value';
import { countUsedObjects } from './account';
import { isRefusal, type Refusal } from './refusal';
import { admitEach, liveDelta, type WriteRules } from './rules';

/**
 * Fills `object` with the edit's values. A property that the edit leaves out keeps its stored value, since the
 * sender may never have known of it. An edit without `writtenAs` is written in the current types.
 */
function writeValues(
  object: StoredObject,
  edit: Edit<'objects'>,
  stored: StoredObject | undefined,
  properties: readonly Property[],
): Refusal | undefined {
  const given: Values = edit.values ?? {};
  let unmatched = Object.keys(given).length;
  for (const property of properties) {
    const { id } = property;
    let value = given[id];
    let written: WrittenAs | undefined;
    if (value !== undefined) unmatched--;
    if (property.presence === 'erased') continue;
    if (!isUnderstood('properties', property)) value = undefined;

    if (value !== undefined && value !== null) {
      written = edit.writtenAs ? edit.writtenAs[id] : currentTypeOf(property);
      const rules = PROPERTY_TYPES[written?.type ?? firstTypeOf(property)];
      value = rules.check(value);
      if (value === undefined) {
        return { id: object.id, reason: 'invalid', detail: `${property.name} must be ${rules.expects}.` };
      }
    }
    // An unchanged value keeps its original, so that undoing a change of type still finds it.
    if (stored && (value === undefined || (!edit.writtenAs && value === readValue(stored, property)))) {
      value = stored.values[id];
      written = stored.writtenAs[id];
    }
    // A device lists every property that it knows, so a missing one marks a property that it never knew.
    if (value !== undefined || !edit.writtenAs) object.values[id] = value ?? null;
    if (written) object.writtenAs[id] = written;
  }
  return unmatched > 0 ? { id: object.id, reason: 'unknownProperty' } : undefined;
}

export const objectRules: WriteRules<'objects'> = {
  idFor: (_edit, nextId) => nextId(),

  merge(edit, base, stored, account) {
    const classId = stored?.classId ?? edit.classId;
    if (classId === undefined) {
      return {
        id: base.id,
        reason: 'invalid',
        detail: 'No object has this id, and a new one needs a classId.',
      };
    }
    // Deleting it again must not put an empty object into Recently deleted.
    if (stored?.presence === 'erased' && base.presence === 'deleted' && !edit.values) return stored;
    const object: StoredObject = {
      ...(base.presence === 'erased' ? undefined : stored),
      id: base.id,
      presence: base.presence,
      createdAt: base.createdAt,
      updatedAt: base.updatedAt,
      changeId: base.changeId,
      classId,
      values: {},
      writtenAs: {},
      feedId: edit.feedId ?? null,
      origin: null,
    };
    if (base.presence === 'erased') return object;
    object.origin = edit.origin === undefined ? (stored?.origin ?? null) : edit.origin;
    if (stored && !edit.values) return { ...object, values: stored.values, writtenAs: stored.writtenAs };
    return writeValues(object, edit, stored, account.propertiesOf(classId)) ?? object;
  },

  // Whichever of two edits arrives first, values that the later one never knew of are kept.
  salvage(edit, stored, account) {
    const unknown = Object.entries(edit.values ?? {}).filter(
      ([id, value]) => value !== null && stored.values[id] === undefined,
    );
    if (unknown.length === 0 || edit.feedId || stored.presence === 'erased') return stored;
    const addition = { values: Object.fromEntries(unknown), writtenAs: edit.writtenAs };
    const merged = objectRules.merge(addition, stored, stored, account);
    return isRefusal(merged) ? stored : merged;
  },

  admit(writes, account) {
    const adds = writes.filter((write) => liveDelta(write) > 0);
    if (adds.length === 0) return { writes, refused: [] };
    const used = countUsedObjects(account);
    const removals = writes.filter((write) => liveDelta(write) < 0).length;
    // Over the cap, a feed's replace would remove objects that it could not put back.
    const isShortReplace =
      used > account.cap && removals > 0 && adds.some(({ after }) => after.feedId !== null);
    let room = account.cap - used + removals;
    return admitEach(writes, (write) =>
      isShortReplace || (liveDelta(write) > 0 && room-- <= 0) ? 'limit' : undefined,
    );
  },
};
