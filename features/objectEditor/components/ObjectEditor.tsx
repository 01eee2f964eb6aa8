import { isCalculated } from '@rowlark/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen, TopBar } from '../../../components/layout';
import { PlanNeededNotice } from '../../../components/PlanNeededNotice';
import { ReplacingFeedNotice } from '../../../components/ReplacingFeedNotice';
import { SeePlansButton } from '../../../components/SeePlansButton';
import { BlankSlate, Button, IconButton, Notice } from '../../../components/ui';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { describeNewerProperties } from '../../../services/i18n/describeRecords';
import { leadingDateOf } from '../../../services/entry';
import { ConflictNotice, openHistory } from '../../history';
import { addingPath } from '../addingPath';
import type { PendingObject } from '../openForms';
import type { Neighbours } from '../useNeighbours';
import { useObjectForm, type FormSubject } from '../useObjectForm';
import { FieldList } from './FieldList';
import { FormResults } from './FormResults';
import { LinkingObjects } from './LinkingObjects';
import { NeighbourButtons } from './NeighbourButtons';

interface Props extends FormSubject {
  neighbours: Neighbours | undefined;
  /** It is hidden behind an earlier form that the store has refused. */
  isWaiting: boolean;
  /** A form that was typed in waits behind this one, so Save goes on to that. */
  hasNext: boolean;
  onAddAnother(pending: PendingObject): void;
  onClose(): void;
}

export function ObjectEditor(props: Props): ReactNode {
  const { neighbours, isWaiting, hasNext, onAddAnother, onClose, ...subject } = props;
  const { dataClass, objectId, purpose, values } = subject;
  const {
    form,
    savedId,
    openedClass,
    restored,
    fields,
    isGone,
    isBusy,
    isUnsaved,
    trackPick,
    submit,
    submitAndGoOn,
    remove,
    leave,
  } = useObjectForm(subject);
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  // A form that has been open for typing stays so through a lapse.
  const [isEditable, setEditable] = useState(canWrite || !objectId || restored !== undefined);
  if (canWrite && !isEditable) setEditable(true);
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const classPath = `/class/${dataClass.id}` as const;
  const describeObject = useDescribeObject();
  const { title } = describeObject(dataClass.properties, { id: objectId, values });
  const place =
    neighbours && t('objectEditor.place', { number: neighbours.position + 1, total: neighbours.count });
  const leftOut = describeNewerProperties(dataClass, t);

  useEffect(() => {
    if (isWaiting && !isUnsaved) onClose();
  }, [isUnsaved, isWaiting, onClose]);

  const save = (): void => (hasNext ? submitAndGoOn(onAddAnother) : submit(leave));

  function afterSaving(goOn: () => void): void {
    if (!isUnsaved) return goOn();
    submit(() => {
      toast({ message: t('objectEditor.saved') });
      goOn();
    });
  }

  const repeat = (): void => router.replace(addingPath(dataClass.id, { repeatOf: objectId }));

  const actions = (
    <>
      <IconButton
        isBare
        icon="copy-outline"
        label={t('objectEditor.duplicate')}
        onPress={() => router.replace(addingPath(dataClass.id, { copyOf: objectId }))}
      />
      <IconButton icon="trash-outline" tone="error" label={t('objectEditor.delete')} onPress={remove} />
    </>
  );
  const buttons = (
    <ButtonRow>
      {objectId ? null : (
        <Button
          look="tonal"
          label={t('objectEditor.saveAndAdd')}
          onPress={() => submitAndGoOn(onAddAnother)}
        />
      )}
      {objectId && !isGone && leadingDateOf(dataClass.properties) ? (
        <Button look="tonal" label={t('objectEditor.repeat')} onPress={() => afterSaving(repeat)} />
      ) : null}
      <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
    </ButtonRow>
  );
  // The notice goes into the footer, where it cannot push the field that is being typed in out of sight.
  const footer = (
    <>
      {isGone && canWrite ? <Notice kind="warning" message={t('objectEditor.isGone')} /> : null}
      {isEditable ? (
        <PlanNeededNotice />
      ) : (
        <Notice kind="warning" icon="lock-closed-outline" message={t('common.refusals.lapsed')} />
      )}
      <NeighbourButtons neighbours={neighbours} onStep={afterSaving}>
        {isEditable ? buttons : <SeePlansButton reason="lapsed" />}
      </NeighbourButtons>
    </>
  );

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          parent={classPath}
          title={t(`objectEditor.titles.${purpose}`, { title })}
          subtitle={place ? `${place} · ${dataClass.name}` : dataClass.name}
          actions={objectId && canWrite && !isGone ? actions : null}
        />
      }
      footer={(fields.length > 0 || !canWrite) && footer}
    >
      {canWrite ? <ReplacingFeedNotice dataClass={dataClass} /> : null}
      {objectId ? <ConflictNotice classId={dataClass.id} objectId={objectId} /> : null}
      <FieldList
        form={form}
        fields={fields}
        openedClass={openedClass}
        purpose={purpose}
        wasRestored={restored !== undefined}
        isReadOnly={!isEditable}
        onPicking={trackPick}
        interruptedId={restored?.pickingId}
        onDone={save}
      />
      {dataClass.properties.some(isCalculated) ? (
        <FormResults control={form.control} fields={fields} dataClass={dataClass} objectId={savedId} />
      ) : null}
      <UpdateNotice message={leftOut} />
      {objectId && !isGone ? <LinkingObjects classId={dataClass.id} objectId={objectId} /> : null}
      {objectId ? (
        <Button
          look="plain"
          icon="time-outline"
          label={t('history.title')}
          onPress={() => openHistory({ classId: dataClass.id, objectId })}
        />
      ) : null}
      {fields.length === 0 && !leftOut ? (
        <BlankSlate icon="list-outline" {...t('objectEditor.noProperties', { returnObjects: true })}>
          <Button label={t('classes.edit')} onPress={() => router.navigate(`${classPath}/edit`)} />
        </BlankSlate>
      ) : null}
    </Screen>
  );
}
