import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd, withRouteClass } from '../../components/layout';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { ObjectEditor } from './components/ObjectEditor';

/** A route that names no object adds one, which starts from the values of the object `copyOf`, if any. */
function ObjectRoute({ dataClass }: { dataClass: ClassData }): ReactNode {
  const { objectId, copyOf } = useLocalSearchParams<{ objectId?: string; copyOf?: string }>();
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(0);
  const source = useLastKnown(dataClass.objects.find(({ id }) => id === (objectId ?? copyOf)));

  if (objectId && !source)
    return <DeadEnd title={t('objectEditor.missing')} message={t('common.missingClass.message')} />;
  return (
    <ObjectEditor
      key={`${objectId} ${addedCount}`}
      dataClass={dataClass}
      objectId={objectId}
      values={source && addedCount === 0 ? source.values : {}}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}

export const ObjectEditorScreen = withRouteClass(ObjectRoute, { keepsOpen: true });
