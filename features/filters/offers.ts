import {
  holdsDates,
  holdsStrings,
  isDateSpan,
  joinTags,
  labelsIn,
  readerOf,
  rulesOf,
  type DataObject,
  type Filter,
  type OperatorName,
  type Property,
} from '@rowlark/core';
import { OPERATORS, type Condition } from '../../services/views';

/** Whether each value occurs twice on average, as a shop does and a title does not. */
function valuesRepeat(property: Property, objects: readonly DataObject[]): boolean {
  const values = objects.map(readerOf(property)).filter((value) => value !== null);
  return values.length > 0 && new Set(values).size * 2 <= values.length;
}

/** What people most likely want to ask of a property. A slot starts with its `usualOperator` instead. */
export function likelyOperator(property: Property, objects: readonly DataObject[]): OperatorName {
  const { operators, usualOperator, isCategory } = rulesOf(property);
  const isPicked = isCategory || (holdsStrings(property) && valuesRepeat(property, objects));
  const wanted: OperatorName[] = isPicked ? ['anyOf'] : ['within', 'gte'];
  return wanted.find((op) => operators.includes(op)) ?? usualOperator;
}

/** What a new highlight asks: of a date, whether it has passed. */
export function likelyHighlight(property: Property, objects: readonly DataObject[]): Filter {
  return holdsDates(property)
    ? { op: 'lt', operand: 'today' }
    : { op: likelyOperator(property, objects), operand: '' };
}

/** The condition with another operator, and as much of its operand as that can take. */
export function withOperator({ filter, column: { property }, status }: Condition, op: OperatorName): Filter {
  const { operand, operands = [] } = filter;
  const { isCoded, partsOf } = rulesOf(property);
  const [from, to] = [OPERATORS[filter.op].takes, OPERATORS[op].takes];
  if (to === 'list') {
    const typed = from === 'value' && status === 'applied' ? labelsIn(property, operand.trim()) : [];
    return { op, operand: '', operands: from === 'list' ? operands : typed };
  }
  if (from === 'list' && to === 'value') {
    const values = operands.filter((value) => value !== '');
    if (partsOf) return { op, operand: joinTags(values) };
    const [first = '', ...others] = values;
    return { op, operand: others.length === 0 ? first : '' };
  }
  if (to === 'span' && isDateSpan(operand)) return { op, operand: operand.trim().toLowerCase() };
  // A coded value, such as a link's id, is not the text that "contains" looks for, so neither can stand for the other.
  const areBothTyped = !isCoded && [from, to].every((kind) => kind === 'text' || kind === 'value');
  return { op, operand: from === to || areBothTyped ? operand : '' };
}
