import { LIMITS } from '../limits';
import { formatSuitsType, PLAIN, type ValueType } from '../values/formats';
import { linkedClassIdOf, rulesOf, unitOf, type Dimension, type TypeFamily } from '../values/kinds';
import type { Value } from '../values/value';
import type { MistakeCode } from './mistakes';

// Each part of a formula has a type and a format, as a property does. They catch mistakes before it runs, and suggest
// what its result should be shown as.

/** What is known of a part before the formula runs. */
export interface Typed {
  type: ValueType;
  /** Where it is written out, such as `100`. */
  constant?: Value;
}

export type TypeRule = (...operands: Typed[]) => ValueType | MistakeCode;

export const TRUTH: ValueType = { type: 'integer', format: { kind: 'yesNo' } };
export const SECONDS: ValueType = { type: 'double', format: { kind: 'duration' } };
export const SHARE: ValueType = { type: 'double', format: { kind: 'percent' } };
export const DAYS: ValueType = { type: 'double', format: { kind: 'unit', unit: 'days' } };

/** What a value can be used as. A link is stored as text, but is none to a formula. */
export type Family = TypeFamily | 'link';

export function familyOf(type: ValueType): Family {
  return linkedClassIdOf(type) ? 'link' : rulesOf(type).family;
}

export function dimensionOf(type: ValueType): Dimension | undefined {
  return rulesOf(type).dimension;
}

/** Whether it is what one date minus another gave. */
export function countsDays({ format }: ValueType): boolean {
  return format === DAYS.format;
}

export function areWhole(...operands: Typed[]): boolean {
  return operands.every(({ type }) => rulesOf(type).isWhole);
}

function measuring(dimension: Dimension, operands: Typed[]): Typed | undefined {
  return operands.find(({ type }) => dimensionOf(type) === dimension);
}

function hasMeasure({ type }: Typed): boolean {
  return ![undefined, 'truth'].includes(dimensionOf(type));
}

function mixesTimeAndMoney(operands: Typed[]): boolean {
  return Boolean(measuring('time', operands) && measuring('currency', operands));
}

/** A number that measures what `model` does. */
export function numberLike(model: Typed | undefined, isWhole: boolean): ValueType {
  const plain = isWhole ? PLAIN.integer : PLAIN.double;
  if (!model || !hasMeasure(model)) return plain;
  const { format } = model.type;
  return formatSuitsType({ ...plain, format }) ? { ...plain, format } : { ...PLAIN.double, format };
}

export const sumType: TypeRule = (...terms) =>
  mixesTimeAndMoney(terms) ? 'useHours' : numberLike(terms.find(hasMeasure), areWhole(...terms));

export const averageType: TypeRule = (...terms) =>
  terms.every(({ type }) => dimensionOf(type) === 'truth')
    ? SHARE
    : numberLike(terms.find(hasMeasure), false);

/** A written-out factor mostly converts to another unit, as 0.62 does from kilometres to miles. */
function keepsUnit(factor: Typed): boolean {
  return factor.constant === undefined && (!hasMeasure(factor) || dimensionOf(factor.type) === 'ratio');
}

export const productType: TypeRule = (...factors) => {
  if (mixesTimeAndMoney(factors)) return 'useHours';
  const measured = factors.some(keepsUnit) ? measuring('unit', factors) : undefined;
  const model = measuring('currency', factors) ?? measuring('time', factors) ?? measured;
  return numberLike(model, areWhole(...factors));
};

/** "L/km", or with `per`, "L/100 km". */
export function rateType(above: string | undefined, below: string | undefined, per = 1): ValueType {
  const unit = `${above}/${per === 1 ? '' : `${per} `}${below}`;
  const isNamed = above && below && above !== below && unit.length <= LIMITS.unitLength;
  return isNamed ? { type: 'double', format: { kind: 'unit', unit } } : PLAIN.double;
}

export function quotientType(dividend: Typed, divisor: Typed): ValueType | MistakeCode {
  const [above, below] = [dimensionOf(dividend.type), dimensionOf(divisor.type)];
  if (above === 'currency' && below === 'time') return 'useHours';
  if (above === below) return rateType(unitOf(dividend.type), unitOf(divisor.type));
  return numberLike(above === 'unit' && !keepsUnit(divisor) ? undefined : dividend, false);
}

/** Of a result that is one of several, which are all of one family. */
export function eitherType(...operands: Typed[]): ValueType {
  const choices = operands.filter(({ constant }) => constant !== null);
  const [{ type } = { type: PLAIN.string }] = choices;
  if (choices.every((choice) => rulesOf(choice.type) === rulesOf(type))) return type;
  if (familyOf(type) === 'number') return numberLike(choices.find(hasMeasure), areWhole(...choices));
  return familyOf(type) === 'text' ? PLAIN.string : type;
}
