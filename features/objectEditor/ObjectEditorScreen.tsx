import type { DataObject } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd, withRouteClass } from '../../components/layout';
import { useHadFormDraft } from '../../context/formDrafts';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { ObjectEditor } from './components/ObjectEditor';

/** A route that names no object adds one, which starts from the values of the object `copyOf`, if any. */
function ObjectRoute({ dataClass }: { dataClass: ClassData }): ReactNode {
  const { objectId, copyOf } = useLocalSearchParams<{ objectId?: string; copyOf?: string }>();
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(0);
  const addingRoute = copyOf ? `new-object?copyOf=${copyOf}` : 'new-object';
  const path = `/class/${dataClass.id}/${objectId ? `object/${objectId}` : addingRoute}`;
  // A half-filled form comes back even if its object was deleted meanwhile, as an open one stays.
  const hadDraft = useHadFormDraft(path);
  const isSource = ({ id }: DataObject): boolean => id === (objectId ?? copyOf);
  const deletedSource = hadDraft ? dataClass.deletedObjects.find(isSource) : undefined;
  const source = useLastKnown(dataClass.objects.find(isSource) ?? deletedSource);

  if (objectId && !source && !hadDraft)
    return <DeadEnd title={t('objectEditor.missing')} message={t('common.missingClass.message')} />;
  return (
    <ObjectEditor
      key={`${objectId} ${addedCount}`}
      dataClass={dataClass}
      path={path}
      objectId={objectId}
      values={source && addedCount === 0 ? source.values : {}}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}

export const ObjectEditorScreen = withRouteClass(ObjectRoute, { keepsOpen: true });
