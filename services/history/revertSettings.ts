import { fieldsOf, isDeepEqual, TYPE_FIELDS, type Field, type Patch } from '@rowlark/core';
import { replayFormatChange } from '../conflicts/mergeTypes';
import { replayChange } from '../conflicts/replayChange';
import { INCIDENTAL_FIELDS, pickFields, type Fields } from './revisions';

/** Takes back a change to a format although it has changed again since. */
function revertFormat(before: Fields, after: Fields, current: Fields, leave: () => void): Fields {
  const format = replayFormatChange(after, before, current, leave);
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
    const onClash = INCIDENTAL_FIELDS.includes(field) ? undefined : leave;
    const value = replayChange(field, after[field], before[field], now, onClash);
    if (!isDeepEqual(value, now)) reverted[field] = value;
  }
  return reverted;
}
