import {
  readRelativeDate,
  valueKindOf,
  type Aggregation,
  type Key,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { type Columns, type ValueColumn } from './columns';
import { isApplied, type Condition } from './conditions';
import { shortened } from './figures';
import { OPERATORS } from './operators';

/** The view's own name, or else V1, V2 or V3. */
export function viewLabel({ name, index }: Pick<ViewSetting, 'name' | 'index'>, t: TFunction): string {
  return name.trim() || t('views.defaultName', { number: index + 1 });
}

/** "298 of 412 objects", or "412 objects" when all match. */
export function matchLabel(matchCount: number, objectCount: number, t: TFunction): string {
  const objects = t('common.objectCount', { count: objectCount });
  return matchCount === objectCount ? objects : t('views.matching', { matchCount, objects });
}

export function groupLabel(key: Key | null, [groupColumn]: Columns, t: TFunction): string {
  if (!groupColumn) return t('views.allGroup');
  return key === null ? t('views.emptyGroup') : shortened(groupColumn.format(key));
}

/** The operand as it is compared. A relative date stays relative. */
export function operandLabel({ column, filter, status, operands }: Condition, t: TFunction): string {
  const { takes } = OPERATORS[filter.op];
  if (takes === 'list')
    return operands.map((key) => (key === null ? t('views.emptyGroup') : column.format(key))).join(', ');
  const isShownAsTyped = takes !== 'value' || status !== 'applied' || readRelativeDate(filter.operand);
  return isShownAsTyped ? filter.operand.trim() : column.format(operands[0] as Key, filter.operand);
}

/** "Pages > 150" */
export function conditionLabel(condition: Condition, t: TFunction): string {
  const { property } = condition.column;
  return t(`views.conditions.${condition.filter.op}`, {
    property: property.name,
    operand: operandLabel(condition, t),
    ...wordedFor(property),
  });
}

/** The filters that apply and the search, in words, for whatever leaves the app. */
export function filterLabels(conditions: readonly Condition[], search: string, t: TFunction): string[] {
  const labels = conditions.filter(isApplied).map((condition) => conditionLabel(condition, t));
  return search.trim() ? [...labels, t('views.searchedFor', { search: search.trim() })] : labels;
}

/** Makes `t` prefer the text whose key ends in the property's kind, such as `sum_yesNo`. */
export function wordedFor(property: ValueType): object {
  return { context: valueKindOf(property) };
}

/** "Pages average". */
export function aggregateLabel(
  { property }: Pick<ValueColumn, 'property'>,
  aggregation: Aggregation,
  t: TFunction,
): string {
  return t(`views.aggregateOf.${aggregation}`, { property: property.name, ...wordedFor(property) });
}

export function formatAggregate(value: number, column: ValueColumn, aggregation: Aggregation): string {
  return column.aggregateRules(aggregation).format(value);
}
