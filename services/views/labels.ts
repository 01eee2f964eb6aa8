import {
  periodOf,
  readRelativeDate,
  rulesOf,
  valueKindOf,
  type Aggregation,
  type Direction,
  type Key,
  type OperatorName,
  type Property,
  type ValueKind,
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

/** "30 days ago" on a slot of days. On one of months it stands for a whole month. */
function meansItsWords({ column, filter: { operand } }: Condition): boolean {
  const grain = readRelativeDate(operand) && rulesOf(column.property).grainOf?.(operand);
  return grain !== undefined && periodOf(grain) === periodOf(column.grain);
}

/** The operand as it is compared. */
export function operandLabel(condition: Condition, t: TFunction): string {
  const { column, filter, status, operands } = condition;
  const { takes } = OPERATORS[filter.op];
  if (takes === 'list') {
    const texts = operands.map((key) => (key === null ? t('views.emptyGroup') : column.format(key)));
    return (status === 'applied' ? texts : (filter.operands ?? [])).join(', ');
  }
  if (takes === 'none') return '';
  const isShownAsTyped = takes !== 'value' || status !== 'applied' || meansItsWords(condition);
  return isShownAsTyped ? filter.operand.trim() : column.format(operands[0] as Key);
}

export function operatorLabel(op: OperatorName, property: ValueType | undefined, t: TFunction): string {
  return t(`filters.operators.${op}`, { ...(property && wordedFor(property)) });
}

/** "A to Z", or without a property the order in which objects were added. */
export function directionLabel(sort: Direction, property: ValueType | undefined, t: TFunction): string {
  const family = property ? rulesOf(property).family : 'date';
  if (family === 'media') return '';
  return t(`viewSettings.sort.${family}.${sort}`, { ...(property && wordedFor(property)) });
}

/** "Use by, Oldest first" */
export function rowOrderLabel(
  { sort }: { sort: Direction },
  property: Property | undefined,
  t: TFunction,
): string {
  const name = property?.name ?? t('viewSettings.order.added');
  return t('viewSettings.order.summary', { name, direction: directionLabel(sort, property, t) });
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

/** What a type holds, where its name is a technical word. */
export function kindHint(kind: ValueKind, t: TFunction): string | undefined {
  return t(`common.typeHints.${kind}`, { defaultValue: '' }) || undefined;
}

/** "double, with decimals" */
export function hintedKind(kind: ValueKind, t: TFunction): string {
  return [t(`common.types.${kind}`), kindHint(kind, t)].filter(Boolean).join(', ');
}

export function kindLabel(property: ValueType, t: TFunction): string {
  return hintedKind(valueKindOf(property), t);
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
