import { LIMITS } from '../limits';
import { CLASS_DEFAULTS, dataClassSchema, REMEMBERED_IMPORT_PLANS } from '../records/dataClass';
import { isPlanUnderstood } from '../records/understood';
import { countUsedObjects } from './account';
import { isRefusal } from './refusal';
import { admitEach, ERASED_NAME, liveDelta, validated, type WriteRules } from './rules';

export const classRules: WriteRules<'classes'> = {
  idFor: (_edit, nextId) => nextId(),

  merge(edit, base, stored) {
    // Its properties and objects are gone, so there is nothing left to bring back.
    if (stored?.presence === 'erased' && base.presence !== 'erased')
      return { id: base.id, reason: 'classDeleted' };
    if (base.presence === 'erased')
      return validated(dataClassSchema, { ...CLASS_DEFAULTS, name: ERASED_NAME, ...base });
    const wanted = { ...CLASS_DEFAULTS, ...stored, ...edit, ...base };
    const understood = { ...wanted, importPlans: wanted.importPlans.filter(isPlanUnderstood) };
    const dataClass = validated(dataClassSchema, understood);
    if (isRefusal(dataClass)) return dataClass;
    // No screen is shown the plans of a newer Rowlark, so no edit means to drop them.
    const newerPlans = stored?.importPlans.filter((plan) => !isPlanUnderstood(plan)) ?? [];
    const importPlans = [...dataClass.importPlans, ...newerPlans].slice(0, REMEMBERED_IMPORT_PLANS);
    return { ...dataClass, importPlans };
  },

  admit(writes, account) {
    let classCount = account.liveClassIds().length;
    let objectCount = countUsedObjects(account);
    return admitEach(writes, (write) => {
      const delta = liveDelta(write);
      const objects = delta * account.countLiveObjects(write.after.id);
      if (delta > 0 && classCount >= LIMITS.classesPerAccount) return 'tooManyClasses';
      if (objects > 0 && objectCount + objects > account.cap) return 'limit';
      classCount += delta;
      objectCount += objects;
      return undefined;
    });
  },
};
