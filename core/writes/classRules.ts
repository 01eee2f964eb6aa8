import { LIMITS } from '../limits';
import { CLASS_DEFAULTS, dataClassSchema } from '../records/dataClass';
import { countUsedObjects } from './account';
import { admitEach, ERASED_NAME, liveDelta, validated, type WriteRules } from './rules';

export const classRules: WriteRules<'classes'> = {
  idFor: (_edit, nextId) => nextId(),

  merge(edit, base, stored) {
    // Its properties and objects are gone, so there is nothing left to bring back.
    if (stored?.presence === 'erased' && base.presence !== 'erased')
      return { id: base.id, reason: 'classDeleted' };
    const content = base.presence === 'erased' ? { name: ERASED_NAME } : { ...stored, ...edit };
    return validated(dataClassSchema, { ...CLASS_DEFAULTS, ...content, ...base });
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
