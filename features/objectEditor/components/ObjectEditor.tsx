import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen, TopBar } from '../../../components/layout';
import { ReplacingFeedNotice } from '../../../components/ReplacingFeedNotice';
import { BlankSlate, Button, IconButton, Notice } from '../../../components/ui';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeNewerProperties } from '../../../services/describeRecords';
import { ConflictNotice, openHistory } from '../../history';
import { titleOf } from '../objectForm';
import { useObjectForm, type Subject } from '../useObjectForm';
import { FieldList } from './FieldList';

export function ObjectEditor({ onAddAnother, ...subject }: Subject & { onAddAnother(): void }): ReactNode {
  const { dataClass, objectId } = subject;
  const { form, opening, restored, fields, isGone, isBusy, trackPick, submit, remove, leave } =
    useObjectForm(subject);
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const classPath = `/class/${dataClass.id}` as const;
  const title = titleOf(opening, useFormatter());
  const newTitle = title ? t('objectEditor.copy', { title }) : t('objectEditor.newObject');
  const leftOut = describeNewerProperties(dataClass, t);

  function addAnother(): void {
    toast({ message: t('objectEditor.added') });
    onAddAnother();
  }

  const actions = (
    <>
      <IconButton
        isBare
        icon="copy-outline"
        label={t('objectEditor.duplicate')}
        onPress={() => router.replace(`${classPath}/new-object?copyOf=${objectId}`)}
      />
      <IconButton icon="trash-outline" tone="error" label={t('objectEditor.delete')} onPress={remove} />
    </>
  );
  // The notice goes into the footer, where it cannot push the field that is being typed in out of sight.
  const footer = (
    <>
      {isGone ? <Notice kind="warning" message={t('objectEditor.isGone')} /> : null}
      <ButtonRow>
        {objectId ? null : (
          <Button look="plain" label={t('objectEditor.saveAndAdd')} onPress={() => submit(addAnother)} />
        )}
        <Button label={t('common.save')} isBusy={isBusy} onPress={() => submit(leave)} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          parent={classPath}
          title={objectId ? (title ?? t('objectEditor.untitled')) : newTitle}
          subtitle={dataClass.name}
          actions={objectId && canWrite && !isGone ? actions : null}
        />
      }
      footer={canWrite ? fields.length > 0 && footer : <Notice message={t('common.refusals.lapsed')} />}
    >
      {canWrite ? <ReplacingFeedNotice dataClass={dataClass} /> : null}
      {objectId ? <ConflictNotice classId={dataClass.id} objectId={objectId} /> : null}
      <FieldList
        form={form}
        fields={fields}
        objects={dataClass.objects}
        startsFocused={!objectId && !title && !restored}
        isReadOnly={!canWrite}
        onPicking={trackPick}
        interruptedId={restored?.pickingId}
        onDone={() => submit(leave)}
      />
      <UpdateNotice message={leftOut} />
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
