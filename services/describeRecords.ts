import {
  groupBy,
  PROPERTY_TYPES,
  type Patch,
  type Property,
  type RecordKind,
  type Values,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { ClassData } from './store/snapshot';
import { shortened, type Formatter } from './views';

const SHOWN_VALUES = 5;

/** An object outside any view: its first string is its title, and a few other values follow. */
export function describeObject(
  properties: readonly Pick<Property, 'id' | 'name' | 'type'>[],
  values: Values,
  formatter: Formatter,
  t: TFunction,
): { title: string; note: string } {
  const filled = properties.filter(({ id }) => (values[id] ?? null) !== null);
  const titleFirst = new Set([...filled.filter(({ type }) => type === 'string').slice(0, 1), ...filled]);
  const [title = t('records.blankObject'), ...others] = [...titleFirst]
    .slice(0, SHOWN_VALUES)
    .map(({ id, name, type }) => {
      const { family } = PROPERTY_TYPES[type];
      const text = shortened(formatter.value(type, values[id] ?? null));
      return family === 'number' || family === 'media' ? `${name} ${text}`.trim() : text;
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
