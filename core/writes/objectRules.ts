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
import { invalidEdit, type Refusal } from './refusal';
import { admitEach, liveDelta, type WriteRules } from './rules';
import { countWrite, noUsage, totalUsage } from './usage';

/** What checking a value needs to know of its property. */
interface Column {
  property: Property;
  /** False for a property that is erased, or that needs a newer Rowlark. Its values are passed over. */
  takesValues: boolean;
  currentType: ReturnType<typeof currentTypeOf>;
  currentRules: ReturnType<typeof rulesOf>;
}

function columnOf(property: Property): Column {
  return {
    property,
    takesValues: hasContent(property) && isUnderstood('properties', property),
    currentType: currentTypeOf(property),
    currentRules: rulesOf(property),
  };
}

// Both are worked out once for a class, and not for each object of an import.
const columnsById = memoize(
  (properties: readonly Property[]) =>
    new Map(properties.map((property) => [property.id, columnOf(property)])),
  new WeakMap(),
);

const blankValuesOf = memoize((properties: readonly Property[]) => {
  const writable = storedProperties(properties).filter(isLive);
  return Object.fromEntries(writable.map(({ id }) => [id, null]));
}, new WeakMap());

/**
 * Fills `target` with those of the edit's values that change anything, in their stored form. A form, an import or an
 * API call writes in the properties' current types. Sync and Undo bring values that were written earlier, and name
 * each one's type in `writtenAs`.
 */
function writeValues(
  target: WrittenValues & { id: string },
  edit: Edit<'objects'>,
  stored: StoredObject | undefined,
  properties: readonly Property[],
): Refusal | undefined {
  const columns = columnsById(properties);
  for (const id in edit.values) {
    const column = columns.get(id);
    if (!column) return { id: target.id, reason: 'unknownProperty' };
    const { property, takesValues, currentType, currentRules } = column;
    if (!takesValues) continue;
    // A calculated property takes no new value. One that was written before it got its formula is kept, and shows
    // again if the formula is removed.
    if (property.formula && !edit.writtenAs) {
      if (edit.values[id] === null) continue;
      return invalidEdit(target.id, `${property.name} is calculated, and takes no value.`);
    }
    const written = edit.writtenAs ? edit.writtenAs[id] : currentType;
    const isCurrent = written?.retypeId === currentType?.retypeId;
    // A value of an earlier type is checked as that type only. Its conversion on reading makes it fit today's format.
    const rules = isCurrent ? currentRules : rulesOf({ type: (written ?? firstTypeOf(property)).type });
    const given = edit.values[id];
    const value = given === null ? null : rules.check(given);
    if (value === undefined) return invalidEdit(target.id, `${property.name} must be ${rules.expects}.`);
    // A form sends back values that it showed converted. Skipping those keeps the originals for undoing the change of
    // type.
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
  // Empty values are stored as nulls. A merge can then tell them from properties that this device did not know of.
  if (!edit.writtenAs) object.values = { ...blankValuesOf(properties) };
  const refusal = writeValues(object, edit, undefined, properties);
  for (const id in object.values) object.byteSize += byteSizeOf(object.values[id]);
  return refusal ?? object;
}

export const objectRules: WriteRules<'objects'> = {
  idFor: (_edit, nextId) => nextId(),

  patchFor(edit, base, stored, account) {
    const classId = stored?.classId ?? edit.classId;
    if (classId === undefined)
      return invalidEdit(base.id, 'No object has this id, and a new one needs a classId.');
    const properties = account.propertiesOf(classId);
    // Deleting an erased object leaves it erased. Otherwise an empty object would turn up in Recently deleted.
    const staysErased = stored?.presence === 'erased' && base.presence === 'deleted' && !edit.values;
    if (!hasContent(stored))
      return newObject(edit, staysErased ? { ...base, presence: 'erased' } : base, classId, properties);

    const patch: Patch = emptyPatch(stored, base);
    patch.presence = base.presence;
    patch.feedId = edit.feedId ?? null;
    if (base.presence === 'erased') return patch;
    if (edit.origin !== undefined && edit.origin !== (stored.origin ?? null)) patch.origin = edit.origin;
    if (!edit.values) return patch;
    const withValues = Object.assign(patch, { values: {}, writtenAs: {} });
    return writeValues(withValues, edit, stored, properties) ?? withValues;
  },

  admit(writes, { usage, cap }) {
    const used = totalUsage(usage.values());
    // A feed's replace removes rows and adds new ones. Over the cap only the removals would pass, so all of it is
    // refused.
    const isReplaceOverCap =
      used.liveObjects > cap &&
      writes.some((write) => liveDelta(write) < 0) &&
      writes.some((write) => liveDelta(write) !== 0 && write.after.feedId !== null);
    if (isReplaceOverCap) return admitEach(writes, () => 'limit');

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
