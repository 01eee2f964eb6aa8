import { readDuration, writeDuration } from '../../conversions/version2/durations';
import { shiftPoint } from '../../conversions/version2/shiftPoint';
import { readYesNo } from '../../conversions/version2/yesNo';
import { decimalsOfCurrency, withoutCurrency } from '../currencies';
import { plainNumber, roundDecimal } from '../decimals';
import type { FormatOf, ValueType } from '../formats';
import { NEUTRAL_NOTATION, type Notation } from '../notation';
import { readNumber } from '../numbers';
import { withPlainDigits } from '../plainDigits';
import {
  AGGREGATION_NAMES,
  DEFAULT_PRECISION,
  OPERATOR_NAMES,
  TALLY,
  type KeyRules,
  type LocaleFormats,
  type ValueRules,
} from './rules';

type NumberRules = ValueRules<number>;

/** How a kind of number differs from a plain double. */
interface NumberDesign extends Partial<Omit<NumberRules, 'show'>> {
  fits?(value: number): boolean;
  /** Also numbers that do not fit, since an integer can be compared with 2.5. */
  read?(text: string, notation: Notation): number | undefined;
  /** `precision` is the view's, or 0 outside any view. */
  show(value: number, locale: LocaleFormats, precision: number): string;
  plain?(value: number, precision: number): string;
  /** No view rounds it further than this. */
  leastPrecision?: number;
  blankKey?: number;
}

function writeNumber(value: number, { decimalMark }: Notation): string {
  return String(value).replace('.', decimalMark);
}

function numberKind({
  fits = () => true,
  read = readNumber,
  show,
  plain = (value) => String(value),
  leastPrecision = 0,
  blankKey,
  ...traits
}: NumberDesign): NumberRules {
  const isNumber = traits.isWhole ? Number.isSafeInteger : Number.isFinite;
  // Adding zero turns -0 into 0.
  const check = (value: unknown): number | undefined =>
    isNumber(value) && fits(value as number) ? (value as number) + 0 : undefined;

  function keysAt(precision: number, locale: LocaleFormats): KeyRules<number, number> {
    const decimals = Math.max(precision, leastPrecision) + (traits.hiddenDecimals ?? 0);
    return {
      decimals,
      blankKey,
      keyOf: traits.isWhole ? (value) => value : (value) => roundDecimal(value, decimals),
      readOperand(operand) {
        const value = read(operand, NEUTRAL_NOTATION);
        return value === undefined ? undefined : roundDecimal(value, decimals);
      },
      compare: (a, b) => a - b,
      format: (key) => show(key, locale, precision),
      plain: (key) => plain(key, precision),
    };
  }

  return {
    family: 'number',
    isBasic: true,
    expects: traits.isWhole ? 'a whole number' : 'a number',
    check,
    parse: (text, notation) => check(read(text, notation)),
    write: writeNumber,
    show: (value, locale) => show(value, locale, 0),
    keysAt,
    usualPrecision: DEFAULT_PRECISION,
    operators: OPERATOR_NAMES,
    usualOperator: 'gt',
    aggregations: AGGREGATION_NAMES,
    ...traits,
  };
}

/** Integers of four digits go without a separator, or the year 1965 would read "1,965". */
function mayBeYear(value: number): boolean {
  return Number.isInteger(value) && Math.abs(value) < 10_000;
}

export const INTEGER = numberKind({
  isWhole: true,
  show: (value, locale) => (mayBeYear(value) ? String(value) : locale.number(value)),
  aggregateTypes: { sum: TALLY },
});

export const DOUBLE = numberKind({
  show: (value, locale, precision) => locale.number(value, precision),
  plain: plainNumber,
});

export const COUNT = numberKind({
  isWhole: true,
  addsUp: true,
  show: (value, locale) => locale.number(value),
});

export const YES_NO = numberKind({
  isWhole: true,
  isCoded: true,
  isCategory: true,
  expects: '1 or 0',
  fits: (value) => value === 0 || value === 1,
  read: readYesNo,
  show: (value, { words }) => (value ? words.yes : words.no),
  toCell: (value) => (value ? 'TRUE' : 'FALSE'),
  blankKey: 0,
  usualPrecision: 0,
  operators: ['eq', 'neq'],
  usualOperator: 'eq',
  aggregations: ['count', 'sum', 'average'],
  aggregateTypes: { sum: TALLY, average: { type: 'double', format: { kind: 'percent' } } },
});

export function ratingKind({ max }: FormatOf<'rating'>): NumberRules {
  const scale = new RegExp(`(?:★|/ ?${max})\\s*$`);
  return numberKind({
    isWhole: true,
    showsMeasure: true,
    addsUp: false,
    expects: `a whole number from 0 to ${max}`,
    fits: (value) => value >= 0 && value <= max,
    read: (text, notation) =>
      /^[★☆]+$/.test(text.trim())
        ? text.split('★').length - 1
        : readNumber(text.replace(scale, ''), notation),
    show: (value, locale) => `${locale.number(value)}\u00a0★`,
    usualPrecision: 1,
  });
}

export function moneyKind({ currency }: FormatOf<'money'>): NumberRules {
  const decimals = decimalsOfCurrency(currency);
  return numberKind({
    showsMeasure: true,
    addsUp: true,
    read: (text, notation) => readNumber(withoutCurrency(text, currency), notation),
    show: (value, locale) => locale.money(value, currency, decimals),
    plain: (value) => plainNumber(value, decimals),
    leastPrecision: decimals,
    usualPrecision: decimals,
  });
}

const plainPercent = (fraction: number): string => `${shiftPoint(fraction, 2)}%`;

export const PERCENT = numberKind({
  isCoded: true,
  showsMeasure: true,
  addsUp: false,
  expects: 'a fraction, such as 0.15 for 15%',
  fits: (fraction) => Number.isFinite(fraction * 100),
  read(text, notation) {
    const percentage = readNumber(text.replace(/[%％٪]/, ''), notation);
    return percentage && shiftPoint(percentage, -2);
  },
  write: (fraction, notation) => writeNumber(shiftPoint(fraction, 2), notation),
  show: (fraction, locale) => locale.percent(shiftPoint(fraction, 2)),
  plain: plainPercent,
  toCell: plainPercent,
  hiddenDecimals: 2,
});

export function unitKind({ unit }: FormatOf<'unit'>, { type }: ValueType): NumberRules {
  return numberKind({
    isWhole: type === 'integer',
    showsMeasure: true,
    read(given, notation) {
      const text = given.trim();
      const namesUnit = text.slice(-unit.length).toLowerCase() === unit.toLowerCase();
      return (
        readNumber(text, notation) ??
        (namesUnit ? readNumber(text.slice(0, -unit.length), notation) : undefined)
      );
    },
    show: (value, locale) => `${locale.number(value)}\u00a0${unit}`,
  });
}

const SECOND_STEPS = [1, 2, 5, 10, 15, 30];

export const DURATION = numberKind({
  isCoded: true,
  showsMeasure: true,
  addsUp: true,
  expects: 'a number of seconds',
  read: (text) => readDuration(withPlainDigits(text)),
  write: (seconds, { decimalMark }) => writeDuration(seconds).replace('.', decimalMark),
  show: (seconds, locale) => writeDuration(seconds).replace(/\d\.\d+/, (last) => locale.number(Number(last))),
  plain: (seconds) => writeDuration(seconds),
  toCell: (seconds) => writeDuration(seconds, { withSeconds: true }),
  usualPrecision: 0,
  tickSteps: [...SECOND_STEPS, ...SECOND_STEPS.map((minutes) => minutes * 60), 3_600],
});
