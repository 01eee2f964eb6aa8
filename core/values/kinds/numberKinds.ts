import { readDuration, writeDuration } from '../../conversions/version2/durations';
import { shiftPoint } from '../../conversions/version2/shiftPoint';
import { readYesNo } from '../../conversions/version2/yesNo';
import { createCurrencyRemover, decimalsOfCurrency } from '../currencies';
import { writePlainNumber, roundDecimal } from '../decimals';
import type { FormatOf, ValueType } from '../formats';
import { NEUTRAL_NOTATION, type Notation } from '../notation';
import { readNumber } from '../numbers';
import type { Grain } from '../periods';
import { withPlainDigits } from '../plainDigits';
import {
  AGGREGATION_NAMES,
  BASIC_OPERATORS,
  BLANK_OPERATORS,
  BOUND_OPERATORS,
  DEFAULT_PRECISION,
  LIST_OPERATORS,
  TALLY,
  type DigitReader,
  type KeyRules,
  type LocaleFormats,
  type ValueRules,
} from './rules';

type NumberRules = ValueRules<number>;

/** How a kind of number differs from a plain double. */
interface NumberDesign extends Partial<Omit<NumberRules, 'show'>> {
  fits?(value: number): boolean;
  /** Reads numbers that the property cannot store too, since a filter may compare an integer with 2.5. */
  read?(text: string, readDigits: DigitReader): number | undefined;
  /** `precision` is the view's, or 0 outside any view. */
  show(value: number, locale: LocaleFormats, precision: number): string;
  plain?(value: number, precision: number): string;
  /** No view rounds it further than this. */
  leastPrecision?: number;
  blankKey?: number;
}

const same = (value: number): number => value;

function writeNumber(value: number, { decimalMark }: Notation): string {
  return String(value).replace('.', decimalMark);
}

function numberKind({
  fits = () => true,
  read = (text, readDigits) => readDigits(text),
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
  const readTyped = (text: string, notation: Notation): number | undefined =>
    read(text, (digits) => readNumber(digits, notation));

  function keysAt(grain: Grain, locale: LocaleFormats): KeyRules<number, number> {
    const precision = grain.precision ?? 0;
    const decimals = Math.max(precision, leastPrecision) + (traits.hiddenDecimals ?? 0);
    const round = grain.precision === null ? same : (value: number) => roundDecimal(value, decimals);
    return {
      decimals,
      blankKey,
      keyOf: traits.isWhole ? same : round,
      readOperand(operand) {
        const value = readTyped(operand, NEUTRAL_NOTATION);
        return value === undefined ? undefined : round(value);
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
    parse: (text, notation) => check(readTyped(text, notation)),
    parseWith: (text, readDigits) => check(read(text, readDigits)),
    write: writeNumber,
    show: (value, locale) => show(value, locale, 0),
    keysAt,
    usualPrecision: DEFAULT_PRECISION,
    operators: [
      ...BASIC_OPERATORS,
      ...BOUND_OPERATORS,
      ...(traits.isWhole ? LIST_OPERATORS : []),
      ...BLANK_OPERATORS,
    ],
    usualOperator: 'gt',
    aggregations: AGGREGATION_NAMES,
    ...traits,
  };
}

/** Integers of four digits go without a separator, or the year 1965 would read "1,965". */
function mayBeYear(value: number): boolean {
  return Number.isInteger(value) && Math.abs(value) < 10_000;
}

export const INTEGER_RULES = numberKind({
  isWhole: true,
  show: (value, locale) => (mayBeYear(value) ? String(value) : locale.number(value)),
  aggregateTypes: { sum: TALLY },
});

export const DOUBLE_RULES = numberKind({
  show: (value, locale, precision) => locale.number(value, precision),
  plain: writePlainNumber,
});

export const COUNT_RULES = numberKind({
  isWhole: true,
  addsUp: true,
  show: (value, locale) => locale.number(value),
});

export const YES_NO_RULES = numberKind({
  dimension: 'truth',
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
    max,
    expects: `a whole number from 0 to ${max}`,
    fits: (value) => value >= 0 && value <= max,
    read: (text, readDigits) =>
      /^[★☆]+$/.test(text.trim()) ? text.split('★').length - 1 : readDigits(text.replace(scale, '')),
    show: (value, locale) => `${locale.number(value)}\u00a0★`,
    usualPrecision: 1,
  });
}

export function moneyKind({ currency }: FormatOf<'money'>): NumberRules {
  const decimals = decimalsOfCurrency(currency);
  const withoutCurrency = createCurrencyRemover(currency);
  return numberKind({
    dimension: 'currency',
    showsMeasure: true,
    addsUp: true,
    read: (text, readDigits) => readDigits(withoutCurrency(text)),
    marksNegatives: true,
    write: (value, { decimalMark }) => writePlainNumber(value, decimals).replace('.', decimalMark),
    show: (value, locale) => locale.money(value, currency, decimals),
    plain: (value) => writePlainNumber(value, decimals),
    leastPrecision: decimals,
    usualPrecision: decimals,
  });
}

// 0.07 * 100 is 7.000000000000001, so these two turn a fraction into a percentage and back by editing its text.

function percentageOf(fraction: number): string {
  const [digits = '', exponent] = String(fraction).split('e');
  if (exponent) return `${digits}e${Number(exponent) + 2}`;
  const [whole, decimals = ''] = digits.split('.');
  const shifted = `${whole}${decimals.padEnd(2, '0').slice(0, 2)}.${decimals.slice(2)}`;
  return shifted.replace(/^(-?)0+(?=\d)/, '$1').replace(/\.$/, '');
}

function inHundredths(percentage: string): string {
  const lastDigit = /(\d[.,]?)(?:e([-+]?\d+))?(?=\D*$)/i;
  return percentage.replace(
    lastDigit,
    (_, digit: string, exponent = '0') => `${digit}e${Number(exponent) - 2}`,
  );
}

const plainPercent = (fraction: number): string => `${percentageOf(fraction)}%`;

export const PERCENT_RULES = numberKind({
  dimension: 'ratio',
  isCoded: true,
  showsMeasure: true,
  addsUp: false,
  expects: 'a fraction, such as 0.15 for 15%',
  fits: (fraction) => Number.isFinite(fraction * 100),
  read: (text, readDigits) => readDigits(inHundredths(withPlainDigits(text).replace(/[%٪]/, ''))),
  bareUnits: {
    sizes: new Map([
      ['fraction', 1],
      ['percent', 0.01],
    ]),
    usualMost: 1,
  },
  write: (fraction, { decimalMark }) => percentageOf(fraction).replace('.', decimalMark),
  show: (fraction, locale) => locale.percent(shiftPoint(fraction, 2)),
  plain: plainPercent,
  toCell: plainPercent,
  hiddenDecimals: 2,
});

export function unitKind({ unit }: FormatOf<'unit'>, { type }: ValueType): NumberRules {
  return numberKind({
    dimension: 'unit',
    isWhole: type === 'integer',
    showsMeasure: true,
    read(given, readDigits) {
      const text = given.trim();
      const namesUnit = text.slice(-unit.length).toLowerCase() === unit.toLowerCase();
      return readDigits(text) ?? (namesUnit ? readDigits(text.slice(0, -unit.length)) : undefined);
    },
    show: (value, locale) => `${locale.number(value)}\u00a0${unit}`,
  });
}

/** An amount before its unit whose mark may be a decimal or a thousands mark, as in "1,500 min". */
const MARKED_AMOUNT = /\d{1,9}(?:[.,]\d{3}){1,3}(?= ?[a-z])/gi;
const SECOND_STEPS = [1, 2, 5, 10, 15, 30];

export const DURATION_RULES = numberKind({
  dimension: 'time',
  isCoded: true,
  showsMeasure: true,
  addsUp: true,
  expects: 'a number of seconds',
  read: (text, readDigits) =>
    readDuration(withPlainDigits(text).replace(MARKED_AMOUNT, (amount) => `${readDigits(amount) ?? amount}`)),
  bareUnits: {
    sizes: new Map([
      ['hours', 3_600],
      ['minutes', 60],
      ['seconds', 1],
    ]),
    usualMost: 86_400,
  },
  write: (seconds, { decimalMark }) => writeDuration(seconds).replace('.', decimalMark),
  show: (seconds, locale) => writeDuration(seconds).replace(/\d\.\d+/, (last) => locale.number(Number(last))),
  plain: (seconds) => writeDuration(seconds),
  toCell: (seconds) => writeDuration(seconds, { withSeconds: true }),
  usualPrecision: 0,
  tickSteps: [...SECOND_STEPS, ...SECOND_STEPS.map((minutes) => minutes * 60), 3_600],
});
