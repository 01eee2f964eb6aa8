import {
  calendarDayAt,
  DATE_PRECISIONS,
  holdsDates,
  isCalendarDay,
  rulesOf,
  storedProperties,
  type Property,
  type PropertyDefault,
  type Value,
  type Values,
} from '@rowlark/core';
import type { ClassData } from '../store/snapshot';
import { leadingDateOf } from './logs';

type Contents = Pick<ClassData, 'properties' | 'objects' | 'views'>;

/** The Class editor asks about properties that are not saved yet. */
type Design = Pick<Property, 'id' | 'type' | 'default'>;
type DesignedContents = Omit<Contents, 'properties'> & { properties: readonly Design[] };

/** The dates that follow the clock until they are touched, by property id. */
export type Clocks = Record<string, 'today' | 'now' | undefined>;

function lastUsed({ id }: Design, objects: Contents['objects']): Value {
  return objects.findLast(({ values }) => (values[id] ?? null) !== null)?.values[id] ?? null;
}

/** Goes by the date that was entered last, and before there is one by what the views show. */
function keepsTimes(date: Design, { objects, views }: DesignedContents): boolean {
  const last = lastUsed(date, objects);
  if (last !== null) return !isCalendarDay(String(last));
  return views.some(({ slots }) =>
    slots.some(({ propertyId, precision }) => propertyId === date.id && precision > DATE_PRECISIONS.day),
  );
}

/** The user's choice. Until there is one, a class's leading date is today or now. */
export function defaultOf(property: Design, contents: DesignedContents): PropertyDefault {
  if (property.default) return property.default;
  if (property.id !== leadingDateOf(contents.properties)?.id) return { kind: 'none' };
  return { kind: keepsTimes(property, contents) ? 'now' : 'today' };
}

export function clocksOf(contents: Contents): Clocks {
  const clocks: Clocks = {};
  for (const date of storedProperties(contents.properties).filter(holdsDates)) {
    const { kind } = defaultOf(date, contents);
    if (kind === 'today' || kind === 'now') clocks[date.id] = kind;
  }
  return clocks;
}

export function readClocks(clocks: Clocks, now: number): Values {
  const values: Values = {};
  for (const [id, clock] of Object.entries(clocks))
    if (clock) values[id] = clock === 'now' ? new Date(now).toISOString() : calendarDayAt(now);
  return values;
}

/** A default that no longer suits its property, or that leads to a deleted object, gives a blank. */
function settledDefault(property: Property, { objects }: Contents): Value {
  const { default: chosen, findTarget } = property;
  const fixed = chosen?.kind === 'value' ? rulesOf(property).check(chosen.value) : null;
  const value = (chosen?.kind === 'last' ? lastUsed(property, objects) : fixed) ?? null;
  if (!findTarget) return value;
  const target = findTarget(String(value));
  return target && !target.isDeleted ? value : null;
}

/** What a new object starts with. */
export function defaultValues(contents: Contents, now: number): Values {
  const values = readClocks(clocksOf(contents), now);
  for (const property of storedProperties(contents.properties)) {
    const value = settledDefault(property, contents);
    if (value !== null) values[property.id] = value;
  }
  return values;
}
