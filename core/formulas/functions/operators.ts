import { LIMITS } from '../../limits';
import { PLAIN } from '../../values/formats';
import type { Key } from '../../values/kinds';
import { eachRow } from '../columns';
import { addDays, addSeconds, daysBetween } from '../dates';
import { add, finite, withoutNoise } from '../noise';
import { orderingOf } from '../ordering';
import { DAYS, dimensionOf, productType, quotientType, familyOf, sumType, TRUTH, type Typed } from '../types';
import type { Need, Operation } from './operation';

type Operator = Operation & { needs: Need[] };

const NUMBERS: Need[] = ['number', 'number'];
const TAKES_BLANKS = { takesBlanks: true };

function comparison(holds: (order: number) => boolean): Operator {
  return {
    needs: ['order', 'order'],
    gives: () => TRUTH,
    calculate(type) {
      const { compare } = orderingOf(type);
      return eachRow(
        (a: Key | null, b: Key | null) => (a !== null && b !== null && holds(compare(a, b)) ? 1 : 0),
        TAKES_BLANKS,
      );
    },
  };
}

function equality(ifEqual: 0 | 1): Operator {
  return {
    needs: ['compared', 'compared'],
    gives: () => TRUTH,
    calculate(type) {
      const { keyOf } = orderingOf(type);
      return eachRow(
        (a: Key | null, b: Key | null) =>
          a !== null && b !== null && keyOf(a) === keyOf(b) ? ifEqual : 1 - ifEqual,
        TAKES_BLANKS,
      );
    },
  };
}

function addition(sign: 1 | -1): Operator {
  return {
    needs: NUMBERS,
    gives: sumType,
    calculate: () => eachRow((a: number, b: number) => finite(add(a, sign * b))),
  };
}

/** A number moves a date by days, and a duration by itself. */
function dateShift(sign: 1 | -1, needs: Need[]): Operator {
  return {
    needs,
    gives: () => PLAIN.date,
    impossible: 'noSuchDate',
    calculate(...types) {
      const shift = types.some((type) => dimensionOf(type) === 'time') ? addSeconds : addDays;
      return needs[0] === 'date'
        ? eachRow((date: string, amount: number) => shift(date, sign * amount))
        : eachRow((amount: number, date: string) => shift(date, amount));
    },
  };
}

const DATE_DIFFERENCE: Operator = {
  needs: ['date', 'date'],
  gives: () => DAYS,
  calculate: () => eachRow((end: string, start: string) => daysBetween(start, end)),
};

/** A negative number has odd roots, such as its cube root. */
function power(base: number, exponent: number): number {
  if (base >= 0) return base ** exponent;
  const isOddRoot = Math.abs(withoutNoise(1 / exponent) % 2) === 1;
  return isOddRoot ? -((-base) ** exponent) : base ** withoutNoise(exponent);
}

function join(a: string | null, b: string | null): string | null {
  const joined = (a ?? '') + (b ?? '');
  // Cut rather than blank, which the next "&" would take for empty. No property holds a result this long.
  return joined.length > LIMITS.textLength ? joined.slice(0, LIMITS.textLength) : joined;
}

const OPERATORS: Record<string, Operator> = {
  '=': equality(1),
  '<>': equality(0),
  '<': comparison((order) => order < 0),
  '<=': comparison((order) => order <= 0),
  '>': comparison((order) => order > 0),
  '>=': comparison((order) => order >= 0),
  '&': { needs: ['text', 'text'], gives: () => PLAIN.string, calculate: () => eachRow(join, TAKES_BLANKS) },
  '+': addition(1),
  '-': addition(-1),
  '*': {
    needs: NUMBERS,
    gives: productType,
    calculate: () => eachRow((a: number, b: number) => finite(a * b)),
  },
  '/': {
    needs: NUMBERS,
    gives: quotientType,
    calculate: () => eachRow((a: number, b: number) => finite(a / b)),
    impossible: 'divisionByZero',
  },
  '^': {
    needs: NUMBERS,
    gives: () => PLAIN.double,
    calculate: () => eachRow((base: number, exponent: number) => finite(power(base, exponent))),
    impossible: 'noSuchNumber',
  },
};

const TYPOGRAPHIC: Record<string, string> = {
  '×': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
  '≠': '<>',
  '≤': '<=',
  '≥': '>=',
};

export const NEGATION: Operator = {
  needs: ['number'],
  gives: sumType,
  calculate: () => eachRow((value: number) => 0 - value),
};

export function operatorFor(written: string, left: Typed, right: Typed): Operator {
  const symbol = TYPOGRAPHIC[written] ?? written;
  const [startsWithDate, endsWithDate] = [left, right].map(({ type }) => familyOf(type) === 'date');
  if (symbol === '-' && startsWithDate)
    return endsWithDate ? DATE_DIFFERENCE : dateShift(-1, ['date', 'number']);
  if (symbol === '+' && startsWithDate) return dateShift(1, ['date', 'number']);
  if (symbol === '+' && endsWithDate) return dateShift(1, ['number', 'date']);
  return OPERATORS[symbol] as Operator;
}
