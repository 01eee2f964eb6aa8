import {
  PLAIN,
  propertyValue,
  titlePropertyOf,
  type DataObject,
  type Property,
  type Value,
  type ValueReader,
} from '@rowlark/core';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { useFormatter } from '../../../hooks/useFormatter';
import { SearchDialog, type SearchDialogProps } from './SearchDialog';

interface Props extends Omit<SearchDialogProps<DataObject>, 'textOf' | 'describe'> {
  properties: readonly Property[];
}

function repeatedValues(objects: readonly DataObject[], read: ValueReader): Set<Value> {
  const seen = new Set<Value>();
  const repeated = new Set<Value>();
  for (const value of objects.map(read)) (seen.has(value) ? repeated : seen).add(value);
  return repeated;
}

/** Finds an object by its title. Its other values, and when it was added, tell equal titles apart. */
export function ObjectPicker({ properties, ...dialog }: Props): ReactNode {
  const formatter = useFormatter();
  const describeObject = useDescribeObject();
  const { t } = useTranslation();
  const titleProperty = useMemo(() => titlePropertyOf(properties), [properties]);
  const titleOf = useCallback<ValueReader>(
    (object) => (titleProperty ? propertyValue(object, titleProperty) : null),
    [titleProperty],
  );
  const repeated = useMemo(() => repeatedValues(dialog.items, titleOf), [dialog.items, titleOf]);
  const textOf = useCallback(
    (object: DataObject) =>
      (titleProperty && formatter.value(titleProperty, propertyValue(object, titleProperty))) ||
      describeObject(properties, object).title,
    [describeObject, formatter, properties, titleProperty],
  );

  function describe(object: DataObject): { title: string; note: string } {
    const { title, note } = describeObject(properties, object);
    const added =
      repeated.has(titleOf(object)) &&
      t('classView.addedOn', { date: formatter.value(PLAIN.date, object.createdAt) });
    return { title, note: [note, added].filter(Boolean).join(' · ') };
  }

  return <SearchDialog {...dialog} textOf={textOf} describe={describe} />;
}
