import {
  isCalendarDay,
  NEUTRAL_NOTATION,
  parseValue,
  PROPERTY_TYPES,
  type Property,
  type PropertyType,
  type Slot,
  type TypeFamily,
  type Value,
} from '@rowlark/core';
import { plainNumber, roundDecimal } from './decimals';
import type { Formatter } from './formatter';
import { readRelativeDate, resolveRelativeDate } from './relativeDates';
import { DATE_PRECISIONS, plainWallTime, toWallTime, truncateWallTime, type WallTime } from './wallTime';

/** A value at its slot's precision: a rounded number, a truncated `WallTime`, or the text or media key itself. */
export type Key = number | string;

interface KeyRules<K extends Key = Key, V extends Key = Key> {
  keyOf(value: V): K;
  /** Undefined when the operand is no value of this type. */
  readOperand(operand: string, now: number): K | undefined;
  /** Ascending. */
  compare(a: K, b: K): number;
  /** As the locale shows it. Given the stored value too, it shows a calendar day without a time. */
  format(key: K, stored?: Value): string;
  /** The same in every locale: `1200.50`, `2024-03`. */
  plain(key: K): string;
}

/** A slot that holds a property. */
export interface Column extends KeyRules {
  /** 0 for the group, then 1 to 4. */
  index: number;
  slot: Slot;
  property: Property;
  family: TypeFamily;
}

/** Reads a relative date, an ISO date, or just a year or month. Any other form would depend on the locale. */
function readDateOperand(operand: string, now: number): WallTime | undefined {
  const relative = readRelativeDate(operand);
  if (relative) return resolveRelativeDate(relative, now);
  const text = /^\d{4}(-\d\d)?$/.test(operand) ? `${operand}-01-01`.slice(0, 10) : operand;
  const date = /^\d{4}-/.test(text) && parseValue('date', text, { decimalMark: '.', dateOrder: 'ymd' });
  return date ? toWallTime(date) : undefined;
}

type RulesFactory = (precision: number, formatter: Formatter, type: PropertyType) => KeyRules;

const KEY_RULES: Record<TypeFamily, RulesFactory> = {
  number(precision, formatter, type): KeyRules<number, number> {
    const isInteger = type === 'integer';
    const decimals = isInteger ? 0 : precision;
    return {
      keyOf: isInteger ? (value) => value : (value) => roundDecimal(value, precision),
      readOperand(operand) {
        const value = parseValue('double', operand, NEUTRAL_NOTATION);
        return typeof value === 'number' ? roundDecimal(value, precision) : undefined;
      },
      compare: (a, b) => a - b,
      format: (key) => (isInteger ? formatter.value(type, key) : formatter.number(key, decimals)),
      plain: (key) => plainNumber(key, decimals),
    };
  },
  date: (precision, formatter): KeyRules<WallTime, string> => ({
    keyOf: (value) => truncateWallTime(toWallTime(value), precision),
    readOperand(operand, now) {
      const time = readDateOperand(operand, now);
      return time === undefined ? undefined : truncateWallTime(time, precision);
    },
    compare: (a, b) => a - b,
    format(key, stored) {
      const hasNoTime = typeof stored === 'string' && isCalendarDay(stored);
      return formatter.date(key, hasNoTime ? Math.min(precision, DATE_PRECISIONS.day) : precision);
    },
    plain: (key) => plainWallTime(key, precision),
  }),
  text: (_precision, formatter): KeyRules<string, string> => ({
    keyOf: (value) => value,
    // Values are stored trimmed, so an operand with a space around it would equal none.
    readOperand: (operand) => operand.trim(),
    compare: formatter.compareText,
    format: (key) => key,
    plain: (key) => key,
  }),
  media: () => ({
    keyOf: (value) => value,
    readOperand: () => undefined,
    compare: () => 0,
    format: () => '',
    plain: () => '',
  }),
};

/** One entry for each slot, null where it is empty. */
export type Columns = readonly (Column | null)[];

export function createColumns(
  slots: readonly Slot[],
  properties: readonly Property[],
  formatter: Formatter,
): Columns {
  return slots.map((slot, index) => {
    const property = properties.find(({ id }) => id === slot.propertyId);
    if (!property) return null;
    const { family } = PROPERTY_TYPES[property.type];
    return { index, slot, property, family, ...KEY_RULES[family](slot.precision, formatter, property.type) };
  });
}

export function filledColumns(columns: Columns): Column[] {
  return columns.filter((column) => column !== null);
}
