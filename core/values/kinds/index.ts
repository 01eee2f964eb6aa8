import { memoize } from '../../collections';
import {
  formatSuitsType,
  PLAIN,
  valueKindOf,
  type Format,
  type FormatKind,
  type FormatOf,
  type Option,
  type ValueType,
} from '../formats';
import type { Notation } from '../notation';
import type { PropertyType, Value } from '../value';
import { DATE_RULES } from './dateKind';
import { linkKind } from './linkKind';
import { mediaKind } from './mediaKind';
import {
  COUNT_RULES,
  DOUBLE_RULES,
  DURATION_RULES,
  INTEGER_RULES,
  moneyKind,
  PERCENT_RULES,
  ratingKind,
  unitKind,
  YES_NO_RULES,
} from './numberKinds';
import { TALLY, type Aggregation, type ValueRules } from './rules';
import {
  choiceKind,
  EMAIL_RULES,
  PHONE_RULES,
  STRING_RULES,
  tagsKind,
  TEXT_RULES,
  WEB_RULES,
} from './textKinds';

export * from './rules';
export { joinTags, splitTags } from '../../conversions/version2/tags';

type FormatRow<F extends Format = Format> = (format: F, property: ValueType) => ValueRules;

/** How each type and format parses, shows, compares, filters, aggregates and exports. */
const VALUE_KINDS: Record<PropertyType, ValueRules> & { [K in FormatKind]: FormatRow<FormatOf<K>> } = {
  integer: INTEGER_RULES,
  double: DOUBLE_RULES,
  string: STRING_RULES,
  date: DATE_RULES,
  text: TEXT_RULES,
  picture: mediaKind('picture'),
  movie: mediaKind('movie'),

  yesNo: () => YES_NO_RULES,
  choice: choiceKind,
  tags: tagsKind,
  rating: ratingKind,
  count: () => COUNT_RULES,
  money: moneyKind,
  percent: () => PERCENT_RULES,
  unit: unitKind,
  duration: () => DURATION_RULES,
  web: () => WEB_RULES,
  phone: () => PHONE_RULES,
  email: () => EMAIL_RULES,
  link: (_format, property) => linkKind(property, rulesOf),
};

const formatRulesOf = memoize((property: ValueType) => {
  const format = property.format as Format;
  return (VALUE_KINDS[format.kind] as FormatRow)(format, property);
}, new WeakMap());

export function rulesOf(property: ValueType): ValueRules {
  return property.format ? formatRulesOf(property) : VALUE_KINDS[property.type];
}

/** Reads what a person typed: null when it is blank, undefined when it is no value of the property. */
export function parseValue(property: ValueType, text: string, notation: Notation): Value | undefined {
  return text.trim() === '' ? null : rulesOf(property).parse(text, notation);
}

/** The sum of ticks is a count, and the average of prices a price. */
export function aggregateTypeOf(property: ValueType, aggregation: Aggregation): ValueType {
  return aggregation === 'count' ? TALLY : (rulesOf(property).aggregateTypes?.[aggregation] ?? property);
}

/** False for pictures and movies. */
export function isComparable(property: ValueType): boolean {
  return rulesOf(property).family !== 'media';
}

export function isBasic(property: ValueType): boolean {
  return rulesOf(property).isBasic;
}

export function holdsDates(property: ValueType): boolean {
  return rulesOf(property).family === 'date';
}

export function holdsPictures({ type }: ValueType): boolean {
  return type === 'picture';
}

export function holdsNumbers(property: ValueType): boolean {
  return rulesOf(property).family === 'number';
}

export function holdsFractions(property: ValueType): boolean {
  return holdsNumbers(property) && !rulesOf(property).isWhole;
}

/** The type of a value that the property is compared with, such as a filter's: 2.5 kg beside whole kilograms. */
export function withFractions(property: ValueType): ValueType {
  if (!rulesOf(property).isWhole) return property;
  const widened: ValueType = { type: 'double', format: property.format };
  return formatSuitsType(widened) ? widened : PLAIN.double;
}

/** Short text that people read, which a link's ids are not. */
export function holdsStrings(property: ValueType): boolean {
  const { family, isCoded } = rulesOf(property);
  return family === 'text' && isBasic(property) && !isCoded;
}

/** The list of a choice or of tags. */
export function optionsOf({ format }: ValueType): readonly Option[] | undefined {
  return format && 'options' in format ? format.options : undefined;
}

/** A choice's one label, or each of the tags. A blank has none. */
export function labelsIn(property: ValueType, value: Value): string[] {
  const text = String(value ?? '');
  return text.trim() === '' ? [] : (rulesOf(property).partsOf?.(text).map(String) ?? [text]);
}

/** The class that a link leads to. */
export function linkedClassIdOf({ format }: ValueType): string | undefined {
  return format?.kind === 'link' ? format.classId : undefined;
}

export function unitOf({ format }: ValueType): string | undefined {
  return format?.kind === 'unit' ? format.unit : undefined;
}

/** The same for two kinds in which a stored value means the same, as 2 does as an integer and as money. */
export function encodingOf(property: ValueType): string {
  const { isCoded, family } = rulesOf(property);
  return isCoded ? valueKindOf(property) : family;
}
