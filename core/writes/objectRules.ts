import { memoize } from '../collections';
import { LIMITS } from '../limits';
import { isLive, type RecordBase } from '../records/base';
import type { StoredObject } from '../records/dataObject';
import type { Edit } from '../records/kinds';
import { firstTypeOf, storedProperties, type Property } from '../records/property';
import { currentTypeOf, readValue } from '../records/readObject';
import { isUnderstood } from '../records/understood';
import { byteSizeOf } from '../values/byteSize';
import { rulesOf } from '../values/kinds';
import { emptyPatch, hasContent, type Patch, type WrittenValues } from './patch';
import type { Refusal } from './refusal';
import { admitEach, liveDelta, type WriteRules } from './rules';
import { countWrite, noUsage, totalUsage } from './usage';

const indexProperties = memoize(
  (properties: readonly Property[]) => ({
    byId: new Map(
      properties.map((property) => {
        const takesValues = hasContent(property) && isUnderstood('properties', property);
        return [
          property.id,
          { property, takesValues, currentType: currentTypeOf(property), currentRules: rulesOf(property) },
        ];
      }),
    ),
    blanks: Object.fromEntries(
      storedProperties(properties)
        .filter(isLive)
        .map(({ id }) => [id, null]),
    ),
  }),
  new WeakMap(),
);

/**
 * Fills `target` with those of the edit's values that change anything, in their stored form. An edit without
 * `writtenAs` is written in the current types.
 */
function writeValues(
  target: WrittenValues & { id: string },
  edit: Edit<'objects'>,
  stored: StoredObject | undefined,
  properties: readonly Property[],
): Refusal | undefined {
  const { byId } = indexProperties(properties);
  for (const id in edit.values) {
    const known = byId.get(id);
    if (!known) return { id: target.id, reason: 'unknownProperty' };
    const { property, takesValues, currentType, currentRules } = known;
    if (!takesValues) continue;
    // A device's late value, or one that Undo puts back, is kept for when the property is a stored one again.
    if (property.formula && !edit.writtenAs) {
      if (edit.values[id] === null) continue;
      return {
        id: target.id,
        reason: 'invalid',
        detail: `${property.name} is calculated, and takes no value.`,
      };
    }
    const written = edit.writtenAs ? edit.writtenAs[id] : currentType;
    const isCurrent = written?.retypeId === currentType?.retypeId;
    // A value of an earlier type is held to today's format by its conversion.
    const rules = isCurrent ? currentRules : rulesOf({ type: (written ?? firstTypeOf(property)).type });
    const given = edit.values[id];
    const value = given === null ? null : rules.check(given);
    if (value === undefined)
      return { id: target.id, reason: 'invalid', detail: `${property.name} must be ${rules.expects}.` };
    // An unchanged value keeps its original, so that undoing a change of type still finds it.
    if (stored && !edit.writtenAs && value === readValue(stored, property)) continue;
    target.values[id] = value;
    if (written && value !== null) target.writtenAs[id] = written;
  }
  return undefined;
}

function newObject(
  edit: Edit<'objects'>,
  base: RecordBase,
  classId: string,
  properties: readonly Property[],
): StoredObject | Refusal {
  const object = {
    id: base.id,
    presence: base.presence,
    createdAt: base.createdAt,
    updatedAt: base.updatedAt,
    changeId: base.changeId,
    classId,
    values: {} as StoredObject['values'],
    writtenAs: {},
    feedId: edit.feedId ?? null,
    origin: null as string | null,
    byteSize: 0,
  };
  if (base.presence === 'erased') return object;
  object.origin = edit.origin ?? null;
  // A blank tells a later conflict that the property was known and left empty.
  if (!edit.writtenAs) object.values = { ...indexProperties(properties).blanks };
  const refusal = writeValues(object, edit, undefined, properties);
  for (const id in object.values) object.byteSize += byteSizeOf(object.values[id]);
  return refusal ?? object;
}

export const objectRules: WriteRules<'objects'> = {
  idFor: (_edit, nextId) => nextId(),

  patchFor(edit, base, stored, account) {
    const classId = stored?.classId ?? edit.classId;
    if (classId === undefined)
      return {
        id: base.id,
        reason: 'invalid',
        detail: 'No object has this id, and a new one needs a classId.',
      };
    const properties = account.propertiesOf(classId);
    // Deleting it again must not put an empty object into Recently deleted.
    const staysErased = stored?.presence === 'erased' && base.presence === 'deleted' && !edit.values;
    if (!hasContent(stored))
      return newObject(edit, staysErased ? { ...base, presence: 'erased' } : base, classId, properties);

    const patch: Patch = emptyPatch(stored, base);
    patch.presence = base.presence;
    patch.feedId = edit.feedId ?? null;
    if (base.presence === 'erased') return patch;
    if (edit.origin !== undefined && edit.origin !== (stored.origin ?? null)) patch.origin = edit.origin;
    if (!edit.values) return patch;
    return (
      writeValues(Object.assign(patch, { values: {}, writtenAs: {} }), edit, stored, properties) ?? patch
    );
  },

  admit(writes, { usage, cap }) {
    const used = totalUsage(usage.values());
    // Over the cap, a feed's replace would remove objects that it could not put back.
    const isShortReplace =
      used.liveObjects > cap &&
      writes.some((write) => liveDelta(write) < 0) &&
      writes.some((write) => liveDelta(write) !== 0 && write.after.feedId !== null);
    if (isShortReplace) return admitEach(writes, () => 'limit');

    // Removals make room first, wherever they stand in the batch, and no limit refuses them.
    for (const write of writes) if (liveDelta(write) < 0) countWrite(used, write.before, write.after);
    return admitEach(writes, (write) => {
      const { liveObjects, liveBytes, deletedBytes } = countWrite(noUsage(), write.before, write.after);
      if (liveObjects > 0 && used.liveObjects >= cap) return 'limit';
      if (liveBytes > 0 && used.liveBytes + liveBytes > LIMITS.valueBytesPerAccount) return 'storageFull';
      if (liveBytes + deletedBytes > 0 && used.deletedBytes > LIMITS.valueBytesPerAccount)
        return 'deletedFull';
      if (liveObjects >= 0) countWrite(used, write.before, write.after);
      return undefined;
    });
  },
};
