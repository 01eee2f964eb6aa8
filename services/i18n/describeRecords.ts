import {
  groupBy,
  isCalculated,
  rulesOf,
  titlePropertyOf,
  type Patch,
  type Property,
  type RecordKind,
  type Values,
  type ValueType,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { resultText } from '../formulas/wording';
import type { ClassData } from '../store/snapshot';
import { shortened, type Formatter } from '../views';

const SHOWN_VALUES = 5;

export type DescribedProperty = Pick<Property, 'id' | 'name' | 'isTitle' | 'formula' | keyof ValueType>;

export interface ObjectDescription {
  /** The value of its title property, or else its first value. */
  title: string;
  /** A few of its other values. */
  note: string;
}

/** Names an object outside any view. `values` include the calculated ones. */
export function describeObject(
  properties: readonly DescribedProperty[],
  values: Values,
  formatter: Formatter,
  t: TFunction,
): ObjectDescription {
  const filled = properties.filter(({ id }) => (values[id] ?? null) !== null);
  const titleProperty = titlePropertyOf(filled);
  const titleFirst = new Set(titleProperty ? [titleProperty, ...filled] : filled);
  const [title = t('records.blankObject'), ...others] = [...titleFirst]
    .slice(0, SHOWN_VALUES)
    .map((property) => {
      const { family, showsMeasure } = rulesOf(property);
      const value = values[property.id] ?? '';
      const text = isCalculated(property)
        ? resultText(property, value, formatter)
        : shortened(formatter.value(property, value));
      return family === 'media' || (family === 'number' && !showsMeasure)
        ? `${property.name} ${text}`.trim()
        : text;
    });
  return { title, note: others.join(' · ') };
}

/** "1 property, 12 objects, 2 deletions" */
export function describeBatches(
  batches: readonly { kind: RecordKind; records: readonly Patch[]; media: readonly unknown[] }[],
  t: TFunction,
): string {
  const kinds = batches.flatMap<RecordKind | 'deletions' | 'downloads'>(({ kind, records, media }) =>
    records.length > 0
      ? records.map(({ presence = 'live' }) => (presence === 'live' ? kind : 'deletions'))
      : media.map(() => 'downloads'),
  );
  return [...groupBy(kinds, (kind) => kind)]
    .map(([kind, { length: count }]) => t(`records.${kind}`, { count }))
    .join(', ');
}

/** What a screen of the class has to leave out. Empty when there is nothing. */
export function describeNewerParts({ newer }: ClassData, t: TFunction, viewIndex?: number): string {
  if (!newer) return '';
  const { objectCount, viewIndexes } = newer;
  return [
    viewIndexes.some((index) => index === viewIndex) && t('newer.view'),
    describeNewerProperties({ newer }, t),
    objectCount > 0 && t('newer.objects', { count: objectCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeNewerProperties({ newer }: Pick<ClassData, 'newer'>, t: TFunction): string {
  const names = newer?.propertyNames ?? [];
  return names.length > 0 ? t('newer.properties', { count: names.length, names: names.join(', ') }) : '';
}
