import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useDrafts } from '../../../components/fields';
import type { ClassData } from '../../../services/store/snapshot';
import { LiveResults } from '../../formulas';
import { changedValues, untouchedValues, type FormField, type ObjectForm } from '../objectForm';

interface Props {
  control: Control<ObjectForm>;
  fields: readonly FormField[];
  dataClass: ClassData;
  objectId: string;
}

/** The calculated values for what is in the form. Only this renders again at each key. */
export function FormResults({ control, fields, dataClass, objectId }: Props): ReactNode {
  const drafts = useDrafts();
  const entered = useWatch({ control, name: 'entered' });
  const stored = useMemo(
    () => dataClass.objects.find(({ id }) => id === objectId),
    [dataClass.objects, objectId],
  );
  const object = useMemo(
    () => ({
      id: objectId,
      values: {
        ...(stored?.values ?? untouchedValues(fields)),
        ...changedValues(fields, { entered }, drafts),
      },
    }),
    [drafts, entered, fields, objectId, stored],
  );
  return <LiveResults dataClass={dataClass} object={object} />;
}
