import type { ValueType } from '../formats';
import type { Notation } from '../notation';
import type { Grain, Period } from '../periods';
import type { Value } from '../value';
import type { WallTime } from '../wallTime';

export const AGGREGATION_NAMES = ['count', 'sum', 'min', 'max', 'average', 'median'] as const;
export const BASIC_OPERATORS = ['contains', 'containedIn', 'gt', 'lt', 'eq', 'neq'] as const;
export const BOUND_OPERATORS = ['gte', 'lte'] as const;
export const LIST_OPERATORS = ['anyOf', 'noneOf'] as const;
export const BLANK_OPERATORS = ['empty', 'notEmpty'] as const;
export const OPERATOR_NAMES = [
  ...BASIC_OPERATORS,
  ...BOUND_OPERATORS,
  ...LIST_OPERATORS,
  'within',
  ...BLANK_OPERATORS,
] as const;
export const BARE_UNIT_NAMES = ['fraction', 'percent', 'hours', 'minutes', 'seconds'] as const;

/** Two decimals for a number, and the day for a date. */
export const DEFAULT_PRECISION = 2;

export type Aggregation = (typeof AGGREGATION_NAMES)[number];
export type OperatorName = (typeof OPERATOR_NAMES)[number];
export type BareUnit = (typeof BARE_UNIT_NAMES)[number];
export type TypeFamily = 'number' | 'date' | 'text' | 'media';
export type Dimension = 'truth' | 'time' | 'currency' | 'ratio' | 'unit';

/** A value at a view's precision: a rounded number, a truncated `WallTime`, or the stored text itself. */
export type Key = number | string;

/** Reads a number that has no unit or currency. */
export type DigitReader = (text: string) => number | undefined;

/** What a file may mean by a number that names no unit. */
interface BareUnits {
  /** What a 1 is stored as, the largest first. */
  sizes: ReadonlyMap<BareUnit, number>;
  /** Few stored values are larger. */
  usualMost: number;
}

/** What one locale does, whatever the property. None of it rounds. */
export interface LocaleFormats {
  /** Every digit of the number, padded to `minDecimals`. */
  number(value: number, minDecimals?: number): string;
  money(amount: number, currency: string, minDecimals: number): string;
  /** Takes 15 for 15%. */
  percent(percentage: number): string;
  date(time: WallTime, period: Period): string;
  /** Sunday is 0. */
  firstWeekday: number;
  /** "Book 2" comes before "Book 10". */
  compareText(a: string, b: string): number;
  words: { yes: string; no: string; untitled: string; deleted: string };
}

/** How a view groups, sorts and filters values at one precision. */
export interface KeyRules<K extends Key = Key, V extends Key = Key> {
  keyOf(value: V): K;
  /** For dates, the key of any moment. */
  startOf?(time: WallTime): K;
  /** What a blank counts as, if anything. */
  blankKey?: K;
  /** How many decimals a number's aggregates are rounded to. */
  decimals?: number;
  /** Undefined when the operand is no such value. */
  readOperand(operand: string, now: number): K | undefined;
  /** Ascending. */
  compare(a: K, b: K): number;
  /** As the locale shows it. Given the stored value too, it shows a calendar day without a time. */
  format(key: K, stored?: Value): string;
  /** The same in every locale: `1200.50`, `2024-03`. */
  plain(key: K): string;
}

/** All that one kind of value does. In `check` and `parse`, undefined means that the input is no such value. */
export interface ValueRules<V extends Key = Key> {
  family: TypeFamily;
  /** Basic properties are the ones that Export writes. */
  isBasic: boolean;
  /** A number that has no fraction. */
  isWhole?: boolean;
  /** What is stored is not what people write, as 5400 stands for 1:30. */
  isCoded?: boolean;
  /** Many objects share each value, which makes it a good group. */
  isCategory?: boolean;
  /** A number that shows what it measures, and so needs no caption. */
  showsMeasure?: boolean;
  /** What a number measures, by which formulas catch mistakes and suggest their result's format. */
  dimension?: Dimension;
  /** Whether a sum says more than an average. Undefined where the format does not tell. */
  addsUp?: boolean;
  /** A negative one shows in red. */
  marksNegatives?: boolean;
  /** The top of a scale, such as five stars. */
  max?: number;

  /** What a value must be, for the API's error messages. */
  expects: string;
  /** The stored form of a value that arrives already typed. */
  check(value: unknown): Value | undefined;
  /** Reads text that is not blank, also as `write`, `show` and `toCell` give it. */
  parse(text: string, notation: Notation): Value | undefined;
  /** For a number in a file, whose column has a notation of its own. */
  parseWith?(text: string, readDigits: DigitReader): Value | undefined;
  bareUnits?: BareUnits;
  /** As the text of a field or a filter's operand. */
  write(value: V, notation: Notation): string;
  /** In full, for reading. */
  show(value: V, locale: LocaleFormats): string;
  /** What a CSV file holds, if not the stored value. */
  toCell?(value: V): Value;
  /** For a value that is several, each of which is matched and grouped on its own. */
  partsOf?(value: V): V[];
  /** What another app can open, if the value is fit for that. */
  addressOf?(value: V): string | undefined;

  keysAt(grain: Grain, locale: LocaleFormats): KeyRules<Key, V>;
  /** What a condition outside any slot compares at, where that follows from its operand. */
  grainOf?(operand: string): Grain;
  /** A slot's precision until values call for another. Null where it has no effect. */
  usualPrecision: number | null;
  /** How many of a stored number's decimals its precision does not count: two for a percentage. */
  hiddenDecimals?: number;
  /** Those that View settings offers. */
  operators: readonly OperatorName[];
  usualOperator: OperatorName;
  aggregations: readonly Aggregation[];
  /** Where an aggregate is another kind of value than those it was made of. */
  aggregateTypes?: Partial<Record<Aggregation, ValueType>>;
  /** The distances between an axis's ticks, where they are no powers of ten. */
  tickSteps?: readonly number[];
}

/** How many there are of something. */
export const TALLY: ValueType = { type: 'integer', format: { kind: 'count' } };
