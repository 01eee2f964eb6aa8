import { groupBy, memoize } from '../collections';
import { newConversion } from '../conversions';
import { createShortId } from '../ids';
import { LIMITS } from '../limits';
import { isLive } from '../records/base';
import type { Edit } from '../records/kinds';
import { firstTypeOf, isCalculated, propertySchema, retype, type Property } from '../records/property';
import { nameKey, uniqueName } from '../text';
import { FORMAT_TYPES, formatSuitsType, type ValueType } from '../values/formats';
import { isBasic } from '../values/kinds';
import { NEUTRAL_NOTATION } from '../values/notation';
import type { AccountState } from './account';
import { defaultAfter, findSettingFault } from './propertyChecks';
import {
  admitEach,
  checkedPatch,
  ERASED_NAME,
  liveDelta,
  type Write,
  type WriteOutcome,
  type WriteRules,
} from './rules';

const nextOrder = memoize(
  (siblings: readonly Property[]) =>
    siblings.reduce((highest, { order }) => Math.max(highest, order), -1) + 1,
  new WeakMap(),
);

function keepsItsName({ before, after }: Write<'properties'>): boolean {
  return isLive(before) && isLive(after) && before.name === after.name;
}

function admitToClass(
  classId: string,
  writes: Write<'properties'>[],
  account: AccountState,
): WriteOutcome<'properties'> {
  const live = account.propertiesOf(classId).filter(isLive);
  let room = LIMITS.propertiesPerClass - live.length + writes.filter((write) => liveDelta(write) < 0).length;
  const outcome = admitEach(writes, (write) =>
    liveDelta(write) > 0 && room-- <= 0 ? 'tooManyProperties' : undefined,
  );

  // Two devices may pick one name while apart. Both properties stay, and the later arrival is numbered.
  const moving = outcome.writes.filter((write) => !keepsItsName(write));
  const movingIds = new Set(moving.map(({ after }) => after.id));
  const taken = new Set(live.filter(({ id }) => !movingIds.has(id)).map(({ name }) => nameKey(name)));
  for (const write of moving.filter(({ after }) => isLive(after))) {
    const name = uniqueName(write.after.name, taken, LIMITS.propertyNameLength);
    taken.add(nameKey(name));
    if (name === write.after.name) continue;
    write.after = { ...write.after, name };
    write.patch &&= { ...write.patch, name };
  }
  return outcome;
}

const suitedPropertySchema = propertySchema.superRefine((property, context) => {
  if (isCalculated(property) && !isBasic({ type: property.type }))
    context.addIssue({
      code: 'custom',
      path: ['type'],
      message: 'A calculated property needs a basic type.',
    });
  if (!property.format || formatSuitsType(property)) return;
  const { kind } = property.format;
  const message = `The format ${kind} needs the type ${FORMAT_TYPES[kind].join(' or ')}.`;
  context.addIssue({ code: 'custom', path: ['format'], message });
});

/** An edit that names only a type drops a format that cannot go with it. */
export function typeAfter(edit: Edit<'properties'>, stored: ValueType): ValueType {
  const { type = stored.type, format = formatSuitsType({ ...stored, type }) ? stored.format : null } = edit;
  return { type, format };
}

export const propertyRules: WriteRules<'properties'> = {
  idFor: createShortId,

  patchFor(edit, base, stored, account, place) {
    const current = stored
      ? { ...stored, ...retype(stored, typeAfter(edit, stored), newConversion(NEUTRAL_NOTATION)) }
      : { retypes: [], order: nextOrder(account.propertiesOf(edit.classId ?? '')) + place };
    const erasure = base.presence === 'erased' && {
      name: ERASED_NAME,
      format: null,
      default: null,
      formula: null,
    };
    const wanted = { ...current, ...edit, ...erasure, ...base };
    if (stored && firstTypeOf({ ...stored, ...wanted }).type !== firstTypeOf(stored).type)
      return {
        id: base.id,
        reason: 'invalid',
        detail: "retypes: Must start from the property's first type.",
      };
    // What sync brings has a stamp, and was checked when it was saved. Another device's change must not undo that.
    const fresh = edit.changeId === undefined ? suitedPropertySchema.safeParse(wanted).data : undefined;
    const detail = fresh && findSettingFault(edit, stored, fresh, account);
    if (detail) return { id: base.id, reason: 'invalid', detail };
    const settled = { ...wanted, ...(fresh && defaultAfter(edit, stored, fresh)) };
    return checkedPatch('properties', suitedPropertySchema, stored, settled);
  },

  admit(writes, account) {
    const outcomes = [...groupBy(writes, ({ after }) => after.classId)].map(([classId, classWrites]) =>
      admitToClass(classId, classWrites, account),
    );
    return { writes: outcomes.flatMap((o) => o.writes), refused: outcomes.flatMap((o) => o.refused) };
  },
};
