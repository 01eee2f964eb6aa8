import { isCalendarDay, isComparable, type Values } from '@rowlark/core';
import { clocksOf, defaultValues, leadingDateOf } from '../../services/entry';
import type { ClassData } from '../../services/store/snapshot';
import type { Opening } from './objectForm';

export type Purpose = 'edit' | 'add' | 'addAnother' | 'copy' | 'repeat';

type Contents = Pick<ClassData, 'properties' | 'objects' | 'views'>;

/** A copy of a log's entry, dated now. Its pictures and movies are left out, since they show the earlier occasion. */
function repeatOf(contents: Contents, entry: Values): Opening {
  const { properties } = contents;
  const clocks = clocksOf(contents);
  const dateId = leadingDateOf(properties)?.id;
  if (dateId) clocks[dateId] ??= isCalendarDay(String(entry[dateId])) ? 'today' : 'now';
  const values = properties.filter(isComparable).map(({ id }) => [id, entry[id] ?? null]);
  return { properties, clocks, values: Object.fromEntries(values) };
}

/** `given` are the values of the object that is edited, copied or repeated, or those that a new one is to have. */
export function openingFor(purpose: Purpose, contents: Contents, given: Values, now: number): Opening {
  const { properties } = contents;
  if (purpose === 'edit' || purpose === 'copy') return { properties, values: given, clocks: {} };
  if (purpose === 'repeat') return repeatOf(contents, given);
  return { properties, values: { ...defaultValues(contents, now), ...given }, clocks: clocksOf(contents) };
}

function hasValue(values: Values): boolean {
  return Object.values(values).some((value) => value !== null);
}

/**
 * Whether a new object holds anything that the user asked for. A date that was filled in unasked does not count, and
 * after "Save and add another" no default does, or a double tap would add two.
 */
export function isWorthAdding(
  purpose: Purpose,
  { properties }: Contents,
  values: Values,
  changed: Values,
): boolean {
  if (purpose === 'addAnother') return hasValue(changed);
  const isCopied = purpose === 'copy' || purpose === 'repeat';
  const date = properties.length > 1 && !isCopied ? leadingDateOf(properties) : undefined;
  const isDateUnasked = date !== undefined && !date.default && !(date.id in changed);
  const entered = { ...values, ...changed };
  return hasValue(isDateUnasked ? { ...entered, [date.id]: null } : entered);
}
