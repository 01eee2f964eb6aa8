import { linkedClassIdOf, type DataObject } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeadEnd, withRouteClass } from '../../components/layout';
import { useFeedback } from '../../context/feedback';
import { useHadFormDraft } from '../../context/formDrafts';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { addingPath, type AddingParams } from './addingPath';
import { ObjectEditor } from './components/ObjectEditor';
import {
  afterRefusal,
  afterSubmit,
  shownForm,
  withoutForm,
  type OpenForm,
  type PendingObject,
} from './openForms';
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
  const { toast } = useFeedback();
  const [forms, setForms] = useState<OpenForm[]>([{ number: 0 }]);
  const path = objectId ? `/class/${dataClass.id}/object/${objectId}` : addingPath(dataClass.id, params);
  // A half-filled form comes back even if its object was deleted meanwhile, as an open one stays.
  const hadDraft = useHadFormDraft(path);
  const isSource = ({ id }: DataObject): boolean => id === (objectId ?? copyOf ?? repeatOf);
  const deletedSource = hadDraft ? dataClass.deletedObjects.find(isSource) : undefined;
  const source = useLastKnown(dataClass.objects.find(isSource) ?? deletedSource);
  const linkProperty = dataClass.properties.filter(linkedClassIdOf).find(({ id }) => id === link);
  const linked = linkProperty && to ? { [linkProperty.id]: to } : {};

  async function addAnother(number: number, pending: PendingObject): Promise<void> {
    setForms((open) => afterSubmit(open, number, pending));
    const isSaved = await pending.isSaved;
    setForms((open) => (isSaved ? withoutForm(open, number) : afterRefusal(open, number)));
    if (isSaved) toast({ message: t('objectEditor.added') });
  }

  if (objectId && !source && !hadDraft)
    return <DeadEnd title={t('objectEditor.missing')} message={t('common.missingClass.message')} />;
  const shownNumber = shownForm(forms)?.number;
  return forms.map(({ number, pending }, index) => (
    <View key={number} style={number === shownNumber ? styles.shown : styles.hidden}>
      <ObjectEditor
        dataClass={dataClass}
        path={path}
        objectId={objectId}
        purpose={number > 0 ? 'addAnother' : purposeOf(params)}
        values={source && number === 0 ? source.values : linked}
        earlier={forms.slice(0, index)}
        isHidden={number !== shownNumber}
        isWaiting={number !== shownNumber && !pending}
        hasNext={forms.slice(index + 1).some((later) => !later.pending)}
        neighbours={neighbours}
        onAddAnother={(added) => addAnother(number, added)}
        onClose={() => setForms((open) => withoutForm(open, number))}
      />
    </View>
  ));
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

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
