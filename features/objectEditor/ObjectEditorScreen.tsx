import { linkedClassIdOf, type DataObject } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd, withRouteClass } from '../../components/layout';
import { useHadFormDraft } from '../../context/formDrafts';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { addingPath, type AddingParams } from './addingPath';
import { ObjectEditor } from './components/ObjectEditor';
import type { Purpose } from './openings';
import { useNeighbours, type Neighbours } from './useNeighbours';

type Params = AddingParams & { objectId?: string };

interface Props {
  dataClass: ClassData;
  params: Params;
  neighbours: Neighbours | undefined;
}

function purposeOf({ objectId, copyOf, repeatOf }: Params): Purpose {
  if (objectId) return 'edit';
  if (copyOf) return 'copy';
  return repeatOf ? 'repeat' : 'add';
}

/** A route that names no object adds one. */
function ObjectPage({ dataClass, params, neighbours }: Props): ReactNode {
  const { objectId, copyOf, repeatOf, link, to } = params;
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(0);
  const path = objectId ? `/class/${dataClass.id}/object/${objectId}` : addingPath(dataClass.id, params);
  // A half-filled form comes back even if its object was deleted meanwhile, as an open one stays.
  const hadDraft = useHadFormDraft(path);
  const isSource = ({ id }: DataObject): boolean => id === (objectId ?? copyOf ?? repeatOf);
  const deletedSource = hadDraft ? dataClass.deletedObjects.find(isSource) : undefined;
  const source = useLastKnown(dataClass.objects.find(isSource) ?? deletedSource);
  const linkProperty = dataClass.properties.filter(linkedClassIdOf).find(({ id }) => id === link);
  const linked = linkProperty && to ? { [linkProperty.id]: to } : {};

  if (objectId && !source && !hadDraft)
    return <DeadEnd title={t('objectEditor.missing')} message={t('common.missingClass.message')} />;
  return (
    <ObjectEditor
      key={addedCount}
      dataClass={dataClass}
      path={path}
      objectId={objectId}
      purpose={addedCount > 0 ? 'addAnother' : purposeOf(params)}
      values={source && addedCount === 0 ? source.values : linked}
      neighbours={neighbours}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}

function ObjectRoute({ dataClass }: { dataClass: ClassData }): ReactNode {
  const params = useLocalSearchParams<Params>();
  const neighbours = useNeighbours(dataClass);
  return (
    <ObjectPage
      key={`${params.objectId} ${neighbours?.position}`}
      dataClass={dataClass}
      params={params}
      neighbours={neighbours}
    />
  );
}

export const ObjectEditorScreen = withRouteClass(ObjectRoute, { keepsOpen: true });
