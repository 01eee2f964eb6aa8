import { memoize, rulesOf, type Key, type OperatorName } from '@rowlark/core';
import type { ValueColumn } from './columns';
import { foldCase, foldForSearch } from './folding';

/**
 * What an operator is given: text that is held against the value's plain form, a value of the property, a list of
 * those, a span of days, or nothing.
 */
export type OperandKind = 'text' | 'value' | 'list' | 'span' | 'none';

/** Only a list can hold null, which stands for a blank. A span is its start and its end. */
export type Operands = readonly (Key | null)[];

type KeyTest = (key: Key) => boolean;

interface Operator {
  takes: OperandKind;
  comparesOrder?: boolean;
  acceptsBlank?(operands: Operands): boolean;
  prepare(operands: Operands, column: ValueColumn): KeyTest;
}

type Prepare = Operator['prepare'];

function comparing(accepts: (order: number) => boolean): Operator {
  return {
    takes: 'value',
    comparesOrder: true,
    prepare:
      ([operand], { compare }) =>
      (key) =>
        accepts(compare(key, operand as Key)),
  };
}

/** A value that is several, as tags are, has each part matched whole. Any other goes to `prepare`. */
function byParts(howMany: 'every' | 'some', prepare: Prepare): Prepare {
  return (operands, column) => {
    const { partsOf } = rulesOf(column.property);
    if (!partsOf) return prepare(operands, column);
    const foldedParts = (key: Key): Key[] => partsOf(foldCase(String(key)));
    const wanted = foldedParts(operands[0] as Key);
    return memoize((key: Key) => {
      const parts = foldedParts(key);
      return wanted[howMany]((part) => parts.includes(part));
    });
  };
}

function negated(prepare: Prepare): Prepare {
  return (operands, column) => {
    const accepts = prepare(operands, column);
    return (key) => !accepts(key);
  };
}

const isEqual: Prepare =
  ([operand]) =>
  (key) =>
    key === operand;

const isListed: Prepare = (operands, { property }) => {
  const listed = new Set(operands);
  const { partsOf } = rulesOf(property);
  return partsOf
    ? memoize((key: Key) => partsOf(key).some((part) => listed.has(part)))
    : (key) => listed.has(key);
};

export const OPERATORS: Record<OperatorName, Operator> = {
  contains: {
    takes: 'text',
    prepare: byParts('every', ([operand], { plain }) => {
      const part = foldForSearch(operand as string);
      return (key) => foldForSearch(plain(key)).includes(part);
    }),
  },
  containedIn: {
    takes: 'text',
    prepare: byParts('some', ([operand], { plain }) => {
      const whole = foldForSearch(operand as string);
      return (key) => whole.includes(foldForSearch(plain(key)));
    }),
  },
  gt: comparing((order) => order > 0),
  lt: comparing((order) => order < 0),
  eq: { takes: 'value', prepare: byParts('every', isEqual) },
  neq: { takes: 'value', acceptsBlank: () => true, prepare: negated(byParts('some', isEqual)) },
  gte: comparing((order) => order >= 0),
  lte: comparing((order) => order <= 0),
  anyOf: { takes: 'list', acceptsBlank: (listed) => listed.includes(null), prepare: isListed },
  noneOf: { takes: 'list', acceptsBlank: (listed) => !listed.includes(null), prepare: negated(isListed) },
  within: {
    takes: 'span',
    prepare:
      ([start, end]) =>
      (time) =>
        (time as number) >= (start as number) && (time as number) < (end as number),
  },
  empty: { takes: 'none', acceptsBlank: () => true, prepare: () => () => false },
  notEmpty: { takes: 'none', prepare: () => () => true },
};
