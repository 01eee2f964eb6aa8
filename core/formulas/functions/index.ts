import { FUNCTIONS_ACROSS_OBJECTS } from './acrossObjects';
import { DATE_FUNCTIONS } from './dates';
import { LOGIC_FUNCTIONS } from './logic';
import { NUMBER_FUNCTIONS } from './numbers';
import type { FormulaFunction } from './operation';
import { TEXT_FUNCTIONS } from './text';

const ALL = {
  ...LOGIC_FUNCTIONS,
  ...NUMBER_FUNCTIONS,
  ...FUNCTIONS_ACROSS_OBJECTS,
  ...DATE_FUNCTIONS,
  ...TEXT_FUNCTIONS,
};

export type FunctionName = keyof typeof ALL;

/** A new function is a row in one of these files, and a sentence in the locale. */
export const FORMULA_FUNCTIONS: Record<FunctionName, FormulaFunction> = ALL;

export function isFunctionName(name: string): name is FunctionName {
  return Object.hasOwn(ALL, name);
}

/** "ROUND(number, decimals?)" */
export function signatureOf(name: FunctionName): string {
  const { takes, optional = 0, repeats } = FORMULA_FUNCTIONS[name];
  const parts = Object.keys(takes).map((part, at, all) => (at < all.length - optional ? part : `${part}?`));
  return `${name}(${parts.join(', ')}${repeats ? ', …' : ''})`;
}
