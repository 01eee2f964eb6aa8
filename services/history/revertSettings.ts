import { fieldsOf, formatSchema, isDeepEqual, TYPE_FIELDS, type Field, type Patch } from '@rowlark/core';
import { INCIDENTAL_FIELDS, isComposite, pickFields, type Fields } from './revisions';

/** `list` without one copy of each of `others`. */
function without(list: readonly unknown[], others: readonly unknown[]): unknown[] {
  const rest = [...list];
  for (const other of others) {
    const index = rest.findIndex((item) => isDeepEqual(item, other));
    if (index >= 0) rest.splice(index, 1);
  }
  return rest;
}

/** Takes out the items that were added and puts back those that were removed. Undefined if one was edited since. */
function revertList(before: unknown[], after: unknown[], current: unknown[]): unknown[] | undefined {
  const [added, removed] = [without(after, before), without(before, after)];
  const reverted = without(current, added);
  const addedSince = without(current, [...after, ...removed]);
  if (without(added, current).length > 0 && (removed.length > 0 || addedSince.length > 0)) return undefined;
  for (const item of without(removed, reverted)) reverted.splice(before.indexOf(item), 0, item);
  return reverted;
}

/** `current` without what was done between `before` and `after`. `leave` is told of each part that has changed since. */
function revertPart(
  name: string,
  before: unknown,
  after: unknown,
  current: unknown,
  leave: () => void,
): unknown {
  if (isDeepEqual(before, after) || isDeepEqual(before, current)) return current;
  if (isDeepEqual(after, current)) return before;
  let reverted: unknown;
  if ([before, after, current].some(Array.isArray)) {
    // A list that is not set is an empty one.
    const [was, became, is] = [before ?? [], after ?? [], current ?? []] as [unknown[], unknown[], unknown[]];
    reverted =
      name === 'slots'
        ? is.map((slot, index) => revertPart('slot', was[index], became[index], slot, leave))
        : revertList(was, became, is);
  } else if (isComposite(before) && isComposite(after) && isComposite(current)) {
    // The settings of one property would be wrong for another.
    if (before.propertyId === current.propertyId && after.propertyId === current.propertyId) {
      const keys = Object.keys({ ...before, ...current });
      reverted = Object.fromEntries(
        keys.map((key) => [key, revertPart(key, before[key], after[key], current[key], leave)]),
      );
    }
  }
  if (!reverted) leave();
  return reverted ?? current;
}

/** A list of options can be taken back among later changes to it, for as long as no value was converted. */
function revertFormat(before: Fields, after: Fields, current: Fields, leave: () => void): Fields {
  const isSameType = [before, after].every(
    (side) => isDeepEqual(side.retypes, current.retypes) && side.formula === (current.formula ?? null),
  );
  const { data: format } = formatSchema.safeParse(
    isSameType && revertPart('format', before.format, after.format, current.format, leave),
  );
  if (!format) leave();
  return format && !isDeepEqual(format, current.format) ? { format } : {};
}

/** The fields to write in order to take a change to a class, property or view back, part by part. */
export function revertSettings(before: Fields, after: Fields, current: Patch, leave: () => void): Fields {
  const fields = fieldsOf(after as Patch);
  const typeFields: Field[] = TYPE_FIELDS.filter((field) => fields.includes(field));
  const reverted: Record<string, unknown> = {};

  const holdsTypeOf = (side: Fields): boolean =>
    isDeepEqual(pickFields(side, typeFields), pickFields(current, typeFields));
  if (holdsTypeOf(after)) Object.assign(reverted, pickFields(before, typeFields));
  else if (!holdsTypeOf(before)) Object.assign(reverted, revertFormat(before, after, current, leave));

  for (const field of fields.filter((each) => !typeFields.includes(each))) {
    const now = current[field] ?? null;
    const report = INCIDENTAL_FIELDS.includes(field) ? () => undefined : leave;
    const value = revertPart(field, before[field], after[field], now, report);
    if (!isDeepEqual(value, now)) reverted[field] = value;
  }
  return reverted;
}
