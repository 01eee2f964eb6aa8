import { PLAIN, titlePropertyOf, type DataObject, type Property, type Value } from '@rowlark/core';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeObject } from '../../../services/describeRecords';
import { SearchDialog, type SearchDialogProps } from './SearchDialog';

interface Props extends Omit<SearchDialogProps<DataObject>, 'textOf' | 'describe'> {
  properties: readonly Property[];
}

function repeatedValues(objects: readonly DataObject[], propertyId: string): Set<Value | undefined> {
  const seen = new Set<Value | undefined>();
  const repeated = new Set<Value | undefined>();
  for (const { values } of objects) (seen.has(values[propertyId]) ? repeated : seen).add(values[propertyId]);
  return repeated;
}

/** Finds an object by its title. Its other values, and when it was added, tell equal titles apart. */
export function ObjectPicker({ properties, ...dialog }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = useTranslation();
  const titleProperty = useMemo(() => titlePropertyOf(properties), [properties]);
  const titleId = titleProperty?.id ?? '';
  const repeated = useMemo(() => repeatedValues(dialog.items, titleId), [dialog.items, titleId]);
  const textOf = useCallback(
    ({ values }: DataObject) =>
      (titleProperty && formatter.value(titleProperty, values[titleProperty.id] ?? null)) ||
      describeObject(properties, values, formatter, t).title,
    [formatter, properties, t, titleProperty],
  );

  function describe({ values, createdAt }: DataObject): { title: string; note: string } {
    const { title, note } = describeObject(properties, values, formatter, t);
    const added =
      repeated.has(values[titleId]) &&
      t('classView.addedOn', { date: formatter.value(PLAIN.date, createdAt) });
    return { title, note: [note, added].filter(Boolean).join(' · ') };
  }

  return <SearchDialog {...dialog} textOf={textOf} describe={describe} />;
}
