import {
  currenciesNamedBy,
  DAY_MS,
  decimalsOfCurrency,
  deviceOffsetAt,
  isCalendarDay,
  roundDecimal,
  unitOf,
  valueKindOf,
  wallTimeToInstant,
  type FormatOf,
  type ValueKind,
  type ValueType,
} from '@rowlark/core';

export const TEXT_FORMAT = '@';
const GENERAL = 'General';
const DAY_FORMAT = 'yyyy\\-mm\\-dd';

const MOST_DECIMALS = 6;
const SECONDS_PER_DAY = DAY_MS / 1_000;
/** Excel keeps 15 digits, and would end a longer whole number in zeros. */
const TOO_MANY_DIGITS = 1e15;
const DAY_ZERO = Date.UTC(1899, 11, 30);
/** Excel has no dates before 1900, and counts a 29 February 1900 that other programs do not. */
const FIRST_DAY = Date.UTC(1900, 2, 1);
const AFTER_LAST_DAY = Date.UTC(10_000, 0, 1);
/** Longer durations show as "###". */
const MOST_SECONDS = (AFTER_LAST_DAY - DAY_ZERO) / 1_000 - 1;

/** How a column's values are written as numbers. */
export interface NumberCells<V = never> {
  /** Undefined for a value that no number would hold or show rightly. It is written as text, as in a CSV file. */
  numberOf(value: V): number | undefined;
  /** Excel's code, such as `0.00`. */
  format: string;
  /** For a column that mixes two. */
  formatOf?(value: V): string;
  isBoolean?: boolean;
  /** In characters. A number that does not fit shows as "###". */
  width: number;
}

/** Given a column's values that are not blank. Undefined for text. */
type CellKind = ((values: never[], valueType: ValueType) => NumberCells) | undefined;

const same = (value: number): number => value;

/** The fewest that show every value in full. Undefined if that takes too many. */
function decimalsIn(values: readonly number[], least = 0): number | undefined {
  let decimals = least;
  for (const value of values) {
    while (!Number.isInteger(value) && roundDecimal(value, decimals) !== value)
      if (++decimals > least + MOST_DECIMALS) return undefined;
  }
  return decimals;
}

function largestOf(values: readonly number[]): number {
  return values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
}

function withDecimals(format: string, decimals: number): string {
  return decimals > 0 ? `${format}.${'0'.repeat(decimals)}` : format;
}

/** With room for a minus sign and thousands marks. */
function widthOf(largest: number, decimals: number): number {
  return Math.ceil(Math.log10(largest + 1) * (4 / 3)) + decimals + 2;
}

function quoted(text: string): string {
  return `"${text.replaceAll('"', '"\\""')}"`;
}

function numbers(values: readonly number[], digits: string, suffix = ''): NumberCells<number> {
  const decimals = decimalsIn(values);
  const largest = largestOf(values);
  const isOrderly = decimals !== undefined && largest < TOO_MANY_DIGITS;
  return {
    numberOf: (value) =>
      (value < TOO_MANY_DIGITS && value > -TOO_MANY_DIGITS) || !Number.isSafeInteger(value)
        ? value
        : undefined,
    format: (isOrderly ? withDecimals(digits, decimals) : GENERAL) + (suffix && quoted(` ${suffix}`)),
    width: widthOf(Math.min(largest, TOO_MANY_DIGITS), decimals ?? MOST_DECIMALS) + suffix.length + 1,
  };
}

/** A sign only where Import takes it for this currency, and else the code. */
function signOf(currency: string): string {
  const sign = new Intl.NumberFormat('en', { style: 'currency', currency }).format(0).replace(/[\d.\s]/g, '');
  return currenciesNamedBy(sign)[0] === currency ? sign : currency;
}

function money(values: readonly number[], { format }: ValueType): NumberCells<number> {
  const { currency } = format as FormatOf<'money'>;
  const usual = decimalsOfCurrency(currency);
  const decimals = decimalsIn(values, usual) ?? usual;
  const sign = signOf(currency);
  const amount = `[$${sign}]${sign === currency ? '\\ ' : ''}${withDecimals('#,##0', decimals)}`;
  const width = widthOf(largestOf(values), decimals) + sign.length + 1;
  return { numberOf: same, format: `${amount};[Red]\\-${amount}`, width };
}

function percentages(values: readonly number[]): NumberCells<number> {
  const decimals = (decimalsIn(values, 2) ?? 4) - 2;
  const width = widthOf(largestOf(values) * 100, decimals) + 2;
  return { numberOf: same, format: `${withDecimals('0', decimals)}%`, width };
}

/** Excel shows no negative durations. */
function durations(values: readonly number[]): NumberCells<number> {
  const decimals = values.every(Number.isInteger) ? 0 : 3;
  return {
    numberOf: (seconds) => (seconds >= 0 && seconds < MOST_SECONDS ? seconds / SECONDS_PER_DAY : undefined),
    format: withDecimals('[h]:mm:ss', decimals),
    width: widthOf(largestOf(values) / 3_600, decimals) + 6,
  };
}

function serialOf(date: string): number | undefined {
  const parsed = Date.parse(date);
  const isDay = isCalendarDay(date);
  const time = isDay ? parsed : parsed + deviceOffsetAt(parsed);
  // When the clocks go back an hour comes twice, and only its offset tells the second from the first.
  const isUnique = isDay || wallTimeToInstant(time) === parsed;
  return isUnique && time >= FIRST_DAY && time < AFTER_LAST_DAY ? (time - DAY_ZERO) / DAY_MS : undefined;
}

function dates(values: readonly string[]): NumberCells<string> {
  const instants = values.filter((date) => !isCalendarDay(date));
  if (instants.length === 0) return { numberOf: serialOf, format: DAY_FORMAT, width: 11 };
  const allEndIn = (end: string): boolean => instants.every((instant) => instant.endsWith(end));
  const withSeconds = allEndIn('.000Z') ? 'hh:mm:ss' : 'hh:mm:ss.000';
  const clock = allEndIn(':00.000Z') ? 'hh:mm' : withSeconds;
  const format = `${DAY_FORMAT}\\ ${clock}`;
  const formatOf = (date: string): string => (isCalendarDay(date) ? DAY_FORMAT : format);
  return { numberOf: serialOf, format, formatOf, width: 12 + clock.length };
}

/** How each type and format becomes a cell and its format. */
const CELL_KINDS: Record<ValueKind, CellKind> = {
  // Without thousands marks, since it may be a year.
  integer: (values) => numbers(values, '0'),
  double: (values) => numbers(values, '#,##0'),
  string: undefined,
  date: dates,
  text: undefined,
  picture: undefined,
  movie: undefined,

  yesNo: () => ({ numberOf: same, format: GENERAL, isBoolean: true, width: 7 }),
  choice: undefined,
  tags: undefined,
  rating: (values) => numbers(values, '0', '★'),
  count: (values) => numbers(values, '#,##0'),
  money,
  percent: percentages,
  unit: (values, valueType) => numbers(values, '#,##0', unitOf(valueType)),
  duration: durations,
  web: undefined,
  phone: undefined,
  email: undefined,
  link: undefined,
};

export function cellKindOf(valueType: ValueType): CellKind {
  return CELL_KINDS[valueKindOf(valueType)];
}
