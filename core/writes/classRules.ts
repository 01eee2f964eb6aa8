import { z } from 'zod';
import { LIMITS } from '../limits';
import { CLASS_DEFAULTS, dataClassSchema, REMEMBERED_IMPORT_PLANS } from '../records/dataClass';
import { isPlanUnderstood } from '../records/understood';
import { admitEach, checkedPatch, ERASED_NAME, liveDelta, type WriteRules } from './rules';
import { noUsage, totalUsage } from './usage';

// An edit that leaves the answer alone must pass even where a newer Rowlark pinned it.
const withUncheckedAnswer = dataClassSchema.extend({ answer: z.unknown().optional() });

export const classRules: WriteRules<'classes'> = {
  idFor: (_edit, nextId) => nextId(),

  patchFor(edit, base, stored) {
    if (base.presence === 'erased')
      return checkedPatch('classes', dataClassSchema, stored, {
        ...CLASS_DEFAULTS,
        name: ERASED_NAME,
        answer: null,
        ...base,
      });
    // Its properties and objects are gone, so there is nothing left to bring back.
    if (stored?.presence === 'erased') return { id: base.id, reason: 'classDeleted' };
    const wanted = { ...CLASS_DEFAULTS, ...stored, ...edit, ...base };
    const schema = wanted.answer === stored?.answer ? withUncheckedAnswer : dataClassSchema;
    const newerPlans = stored?.importPlans.filter((plan) => !isPlanUnderstood(plan)) ?? [];
    if (newerPlans.length === 0) return checkedPatch('classes', schema, stored, wanted);
    // No screen is shown the plans of a newer Rowlark, so no edit means to drop them.
    const importPlans = [...new Set([...wanted.importPlans, ...newerPlans])].slice(
      0,
      REMEMBERED_IMPORT_PLANS,
    );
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
