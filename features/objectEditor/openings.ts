import { isCalendarDay, isComparable, type Values } from '@rowlark/core';
import { clocksOf, defaultValues, leadingDateOf } from '../../services/entry';
import type { ClassData } from '../../services/store/snapshot';
import type { Opening } from './objectForm';

export type Purpose = 'edit' | 'add' | 'addAnother' | 'copy' | 'repeat';

type Contents = Pick<ClassData, 'properties' | 'objects' | 'views'>;

/** The same entry now. Its pictures and movies showed the earlier occasion, and stay with that. */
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
  const isCopied = purpose === 'copy' || purpose === 'repeat';
  const date = properties.length > 1 && !isCopied ? leadingDateOf(properties) : undefined;
  const asked = { ...values, ...(date && !date.default && { [date.id]: null }), ...changed };
  return Object.values(purpose === 'addAnother' ? changed : asked).some((value) => value !== null);
}
