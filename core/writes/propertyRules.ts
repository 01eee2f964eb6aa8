import { groupBy, memoize } from '../collections';
import { newConversion } from '../conversions';
import { createShortId } from '../ids';
import { LIMITS } from '../limits';
import { isLive } from '../records/base';
import type { Edit } from '../records/kinds';
import {
  convertsValues,
  firstTypeOf,
  isCalculated,
  propertySchema,
  retype,
  type Property,
} from '../records/property';
import { nameKey, uniqueName } from '../text';
import { FORMAT_TYPES, formatSuitsType, type ValueType } from '../values/formats';
import { isBasic } from '../values/kinds';
import { NEUTRAL_NOTATION } from '../values/notation';
import type { AccountState } from './account';
import { defaultAfter, findSettingFault } from './propertyChecks';
import { invalidEdit } from './refusal';
import {
  admitEach,
  checkedPatch,
  ERASED_NAME,
  liveDelta,
  type Write,
  type WriteOutcome,
  type WriteRules,
} from './rules';

const ERASED_PROPERTY = { name: ERASED_NAME, format: null, default: null, formula: null };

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
  const outcome = admitEach(writes, (write) => {
    if (liveDelta(write) <= 0) return undefined;
    if (room <= 0) return 'tooManyProperties';
    room--;
    return undefined;
  });

  // Two devices may pick one name while apart. Both properties stay, and the later arrival is numbered.
  const renamed = outcome.writes.filter((write) => !keepsItsName(write));
  const renamedIds = new Set(renamed.map(({ after }) => after.id));
  const taken = new Set(live.filter(({ id }) => !renamedIds.has(id)).map(({ name }) => nameKey(name)));
  for (const write of renamed.filter(({ after }) => isLive(after))) {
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

/**
 * Release 1.0.0 sends a property's changes of type with every edit, but without their formats and version, so that the
 * values would read differently. A stored change therefore stays as it is, and one that is taken back takes its format
 * with it.
 */
function withStoredRetypes(edit: Edit<'properties'>, stored: Property): Edit<'properties'> {
  if (!edit.retypes) return edit;
  const retypes = edit.retypes.map((sent) => stored.retypes.find(({ id }) => id === sent.id) ?? sent);
  const takenBack = stored.retypes.find((one) => !retypes.includes(one) && one.fromFormat !== undefined);
  const earlier = { type: stored.type, format: takenBack?.fromFormat ?? null };
  return takenBack && convertsValues(earlier, stored)
    ? { ...edit, retypes, ...typeAfter(edit, earlier) }
    : { ...edit, retypes };
}

export const propertyRules: WriteRules<'properties'> = {
  idFor: createShortId,

  patchFor(sent, base, stored, account, indexInBatch) {
    const edit = stored ? withStoredRetypes(sent, stored) : sent;
    const current = stored
      ? { ...stored, ...retype(stored, typeAfter(edit, stored), newConversion(NEUTRAL_NOTATION)) }
      : { retypes: [], order: nextOrder(account.propertiesOf(edit.classId ?? '')) + indexInBatch };
    const erasure = base.presence === 'erased' && ERASED_PROPERTY;
    const wanted = { ...current, ...edit, ...erasure, ...base };
    if (stored && firstTypeOf({ ...stored, ...wanted }).type !== firstTypeOf(stored).type)
      return invalidEdit(base.id, "retypes: Must start from the property's first type.");

    // An edit that comes by sync has a stamp, and its link and default were checked when it was saved. They are not
    // checked again, since what another device has changed meanwhile must not get the edit refused.
    const newlySaved = edit.changeId === undefined ? suitedPropertySchema.safeParse(wanted).data : undefined;
    if (!newlySaved) return checkedPatch('properties', suitedPropertySchema, stored, wanted);
    const fault = findSettingFault(edit, stored, newlySaved, account);
    if (fault) return invalidEdit(base.id, fault);
    const withDefault = { ...wanted, ...defaultAfter(edit, stored, newlySaved) };
    return checkedPatch('properties', suitedPropertySchema, stored, withDefault);
  },

  admit(writes, account) {
    const outcomes = [...groupBy(writes, ({ after }) => after.classId)].map(([classId, classWrites]) =>
      admitToClass(classId, classWrites, account),
    );
    return {
      writes: outcomes.flatMap((outcome) => outcome.writes),
      refused: outcomes.flatMap((outcome) => outcome.refused),
    };
  },
};
