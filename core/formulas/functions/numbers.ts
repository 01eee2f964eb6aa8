import Big from 'big.js';
import { roundDecimal } from '../../values/decimals';
import { PLAIN } from '../../values/formats';
import { TALLY, type Key } from '../../values/kinds';
import type { Value } from '../../values/value';
import { eachRow, eachRowOfMany, type ColumnFunction } from '../columns';
import { add, finite, withoutNoise } from '../noise';
import { orderingOf } from '../ordering';
import { areWhole, averageType, eitherType, numberLike, sumType, type Typed } from '../types';
import type { FormulaFunction, Need, Operation } from './operation';

// No float has digits further from the point than this.
const MOST_DECIMALS = 340;

/** Where a whole number belongs, spreadsheets drop the fraction. */
export function wholePart(value: number): number {
  return Math.trunc(withoutNoise(value));
}

function rounding(example: string, round: (value: number, decimals: number) => number): FormulaFunction {
  return {
    takes: { number: 'number', decimals: 'number' },
    optional: 1,
    example,
    gives: (value, decimals?: Typed) =>
      numberLike(value, areWhole(value) || !decimals || Number(decimals.constant) < 1),
    calculate: () =>
      eachRow((value: number, decimals: number = 0) => {
        const kept = Math.max(-MOST_DECIMALS, Math.min(wholePart(decimals), MOST_DECIMALS));
        return finite(round(withoutNoise(value), kept));
      }),
  };
}

function ofOneNumber(example: string, calculate: (value: number) => number): FormulaFunction {
  return {
    takes: { number: 'number' },
    example,
    gives: () => PLAIN.double,
    calculate: () => eachRow((value: number) => finite(calculate(value))),
    impossible: 'noSuchNumber',
  };
}

/** It has the divisor's sign. */
function remainder(value: number, divisor: number): number {
  if (Number.isInteger(value) && Number.isInteger(divisor)) return ((value % divisor) + divisor) % divisor;
  return add(value, -divisor * Math.floor(withoutNoise(value / divisor)));
}

/** Hands `combine` the values that are not blank. */
function ofValues<V extends Key>(combine: (values: V[]) => Value): ColumnFunction {
  return eachRowOfMany((cells) =>
    combine(cells.flat().filter((value) => value !== null && value !== '') as V[]),
  );
}

function aggregate(need: Need, example: string, operation: Operation): FormulaFunction {
  return {
    takes: { value: need },
    repeats: true,
    isAggregate: true,
    example,
    whyBlank: (cells) => (cells.flat().some((value) => value !== null) ? 'tooLarge' : 'noValues'),
    ...operation,
  };
}

function extreme(example: string, direction: 1 | -1): FormulaFunction {
  return aggregate('quantity', example, {
    gives: eitherType,
    calculate(type) {
      const { compare } = orderingOf(type);
      const better = (best: Key | null, value: Key): Key =>
        best === null || direction * compare(value, best) > 0 ? value : best;
      return ofValues((values) => values.reduce<Key | null>(better, null));
    },
  });
}

export const NUMBER_FUNCTIONS = {
  SUM: aggregate('number', 'SUM([Food], [Drinks])', {
    gives: sumType,
    calculate: () => ofValues((values: number[]) => finite(values.reduce(add, 0))),
  }),
  AVERAGE: aggregate('number', 'AVERAGE([Visits].[Rating])', {
    gives: averageType,
    calculate: () => ofValues((values: number[]) => finite(values.reduce(add, 0) / values.length)),
  }),
  MIN: extreme('MIN([Hours], 8)', -1),
  MAX: extreme('MAX([Visits].[Date])', 1),
  COUNT: aggregate('any', 'COUNT([Visits].[Date])', {
    gives: () => TALLY,
    calculate: () => ofValues((values) => values.length),
  }),
  ROUND: rounding('ROUND([Price], 2)', roundDecimal),
  ROUNDUP: rounding('ROUNDUP([Guests] / 6)', (value, decimals) =>
    Big(value).round(decimals, Big.roundUp).toNumber(),
  ),
  ROUNDDOWN: rounding('ROUNDDOWN([Year], -1)', (value, decimals) =>
    Big(value).round(decimals, Big.roundDown).toNumber(),
  ),
  INT: {
    takes: { number: 'number' },
    example: 'INT([Days] / 7)',
    gives: (value) => numberLike(value, true),
    calculate: () => eachRow((value: number) => Math.floor(withoutNoise(value))),
  },
  ABS: {
    takes: { number: 'number' },
    example: 'ABS([Amount])',
    gives: sumType,
    calculate: () => eachRow(Math.abs),
  },
  MOD: {
    takes: { number: 'number', divisor: 'number' },
    example: 'MOD([Eggs], 12)',
    gives: sumType,
    calculate: () => eachRow((value: number, divisor: number) => finite(remainder(value, divisor))),
    impossible: 'divisionByZero',
  },
  SQRT: ofOneNumber('SQRT([Area])', Math.sqrt),
  LN: ofOneNumber('LN([Growth])', Math.log),
  EXP: ofOneNumber('EXP([Growth])', Math.exp),
} satisfies Record<string, FormulaFunction>;
