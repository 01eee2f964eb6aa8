import type { DataObject, Property, Value } from '@rowlark/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshotReader } from '../../context/account';
import { useSave } from '../../context/save';
import { useDescribeObject } from '../../hooks/useDescribeObject';
import { useFormatter } from '../../hooks/useFormatter';
import type { Steps } from '../../services/async/steps';
import type { Change } from '../../services/store/save';

export type ChangeValue = (object: DataObject, property: Property, next: (stored: Value) => Value) => void;

/** Changes one value in place, with Undo. It reads the value when the save has its turn, so that quick taps all count. */
export function useValueChange(): ChangeValue {
  const readSnapshot = useSnapshotReader();
  const formatter = useFormatter();
  const describeObject = useDescribeObject();
  const save = useSave();
  const { t } = useTranslation();
  return useCallback(
    ({ id, classId }, property, next) => {
      let message = '';
      function* plan(): Steps<Change> {
        const dataClass = readSnapshot().classes.find((other) => other.id === classId);
        const object = dataClass?.objects.find((other) => other.id === id);
        if (!dataClass || !object) return {};
        const value = next(object.values[property.id] ?? null);
        const { title } = describeObject(dataClass.properties, object);
        message = t('classView.valueChanged', {
          title,
          property: property.name,
          value: formatter.value(property, value),
        });
        return { objects: [{ id, values: { [property.id]: value } }] };
      }
      void save(plan, { undoMessage: ({ updated }) => (updated > 0 ? message : '') });
    },
    [describeObject, formatter, readSnapshot, save, t],
  );
}
