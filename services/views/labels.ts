import type { Aggregation, ViewSetting } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { Column, Columns, Key } from './columns';
import { shortened } from './figures';
import type { Formatter } from './formatter';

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

/** "Pages average". */
export function aggregateLabel({ property }: Column, aggregation: Aggregation, t: TFunction): string {
  return t(`views.aggregateOf.${aggregation}`, { property: property.name });
}

/** A count or a sum of integers is a whole number, and never a year. Every other aggregate is shown like the slot's own values. */
export function formatAggregate(
  value: number,
  column: Column,
  aggregation: Aggregation,
  formatter: Formatter,
): string {
  const isTally = aggregation === 'count' || (aggregation === 'sum' && column.property.type === 'integer');
  return isTally ? formatter.number(value) : column.format(value);
}
