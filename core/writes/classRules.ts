import { z } from 'zod';
import { LIMITS } from '../limits';
import { CLASS_DEFAULTS, dataClassSchema, REMEMBERED_IMPORT_PLANS } from '../records/dataClass';
import { isPlanUnderstood } from '../records/understood';
import { admitEach, checkedPatch, ERASED_NAME, liveDelta, type WriteRules } from './rules';
import { noUsage, totalUsage } from './usage';

// An edit that leaves the answer alone must pass, even if a newer Rowlark pinned one that this schema refuses.
const withUncheckedAnswer = dataClassSchema.extend({ answer: z.unknown().optional() });

const ERASED_CLASS = { ...CLASS_DEFAULTS, name: ERASED_NAME, answer: null };

export const classRules: WriteRules<'classes'> = {
  idFor: (_edit, nextId) => nextId(),

  patchFor(edit, base, stored) {
    if (base.presence === 'erased')
      return checkedPatch('classes', dataClassSchema, stored, { ...ERASED_CLASS, ...base });
    // An erased class cannot be restored, since its properties and objects are gone.
    if (stored?.presence === 'erased') return { id: base.id, reason: 'classDeleted' };
    const wanted = { ...CLASS_DEFAULTS, ...stored, ...edit, ...base };
    const schema = wanted.answer === stored?.answer ? withUncheckedAnswer : dataClassSchema;
    const newerPlans = stored?.importPlans.filter((plan) => !isPlanUnderstood(plan)) ?? [];
    if (newerPlans.length === 0) return checkedPatch('classes', schema, stored, wanted);

    // Import plans that a newer Rowlark wrote are hidden from the screens, so an edit's list lacks them. They stay.
    const allPlans = [...new Set([...wanted.importPlans, ...newerPlans])];
    const importPlans = allPlans.slice(0, REMEMBERED_IMPORT_PLANS);
    const withUncheckedPlans = schema.extend({ importPlans: z.array(z.unknown()) });
    return checkedPatch('classes', withUncheckedPlans, stored, { ...wanted, importPlans });
  },

  admit(writes, { usage, cap }) {
    let classCount = [...usage.values()].filter(({ isLive }) => isLive).length;
    const used = totalUsage(usage.values());
    return admitEach(writes, (write) => {
      const delta = liveDelta(write);
      const { liveObjects, liveBytes } = usage.get(write.after.id) ?? noUsage();
      if (delta > 0) {
        if (classCount >= LIMITS.classesPerAccount) return 'tooManyClasses';
        if (liveObjects > 0 && used.liveObjects + liveObjects > cap) return 'limit';
        if (liveBytes > 0 && used.liveBytes + liveBytes > LIMITS.valueBytesPerAccount) return 'storageFull';
      }
      classCount += delta;
      used.liveObjects += delta * liveObjects;
      used.liveBytes += delta * liveBytes;
      return undefined;
    });
  },
};
