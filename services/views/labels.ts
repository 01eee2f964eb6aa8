import {
  readRelativeDate,
  valueKindOf,
  type Aggregation,
  type Key,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { Column, Columns } from './columns';
import { shortened } from './figures';
import { OPERATORS, type Condition } from './filters';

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
export function operandLabel({ column, filter, operand }: Condition): string {
  const isShownAsTyped = OPERATORS[filter.op].isTextual || readRelativeDate(filter.operand);
  return operand === undefined || operand === null || isShownAsTyped
    ? filter.operand
    : column.format(operand, filter.operand);
}

/** Makes `t` prefer the text whose key ends in the property's kind, such as `sum_yesNo`. */
export function wordedFor(property: ValueType): object {
  return { context: valueKindOf(property) };
}

/** "Pages average". */
export function aggregateLabel({ property }: Column, aggregation: Aggregation, t: TFunction): string {
  return t(`views.aggregateOf.${aggregation}`, { property: property.name, ...wordedFor(property) });
}

export function formatAggregate(value: number, column: Column, aggregation: Aggregation): string {
  return column.aggregateRules(aggregation).format(value);
}
