import {
  PLAIN,
  rulesOf,
  withPlainDigits,
  type Notation,
  type TypedValue,
  type TypeFamily,
  type ValueType,
} from '@rowlark/core';

/** A postcode's leading zero, a phone number's plus, or a code that reads as an exponent. */
const CODE = /^[^\d.,]*0\d|^\+[\d ]{7}|^\d+e\d+$/i;
/** "2009-10" or "March 2024". */
const MONTH_ALONE = /^\D*\d{4}(?:-\d\d)?\D*$/;
const LINES_OR_NUMBER_WITH_COMMA = /[\r\n]|\d,\d/;

/** Whether a text says something that is gone, or new, once it is a value of each family. */
const ALTERS_TEXT: Record<TypeFamily, (text: string, after: TypedValue, notation: Notation) => boolean> = {
  // A text is unaltered if typing it into the property's field gives the same number. For a plain number, "$5" and
  // "(1979)" would not.
  number(text, { value, type }, notation) {
    const { parse, isCoded } = rulesOf(type);
    const isBare = rulesOf(PLAIN.double).parse(text, notation) !== undefined;
    const looksLikeCode = !isCoded && CODE.test(withPlainDigits(text));
    const couldBeTyped = isBare || parse(text, notation) === value;
    return looksLikeCode || !couldBeTyped;
  },
  date: (text) => MONTH_ALONE.test(withPlainDigits(text)),
  text: (text, { value }) => value !== text && LINES_OR_NUMBER_WITH_COMMA.test(text),
  media: () => false,
};

/** The currency or unit that numbers are in. */
export function currencyOrUnitOf({ format }: ValueType): string | undefined {
  if (format && 'currency' in format) return format.currency;
  return format && 'unit' in format ? format.unit : undefined;
}

/** False where a conversion only spells a value another way, as "1,200" becomes 1200. */
export function isAltered(before: TypedValue, after: TypedValue, notation: Notation): boolean {
  if (rulesOf(before.type).family === 'text')
    return ALTERS_TEXT[rulesOf(after.type).family](String(before.value), after, notation);
  const measure = currencyOrUnitOf(before.type);
  return typeof after.value === 'number' && measure !== undefined && measure !== currencyOrUnitOf(after.type);
}
