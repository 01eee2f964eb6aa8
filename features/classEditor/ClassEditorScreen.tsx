import { LIMITS } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar, withRouteClass } from '../../components/layout';
import { Button, TextField } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { goBack } from '../../hooks/goBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { nameError } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { LapseNotice } from '../paywall';
import { designOf, formOf } from './classForm';
import { LooksPicker } from './components/LooksPicker';
import { PropertyList } from './components/PropertyList';
import { useSaveClass } from './useSaveClass';

function ClassEditor({ dataClass }: { dataClass?: ClassData }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const [defaultValues] = useState(() => formOf(dataClass));
  const form = useForm({ defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const saveClass = useSaveClass(dataClass);

  const submit = form.handleSubmit(async (values) => {
    if (!(await saveClass(designOf(values)))) return;
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          title={t(dataClass ? 'classes.edit' : 'classes.newClass')}
          subtitle={dataClass?.name}
        />
      }
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      {canWrite ? null : <LapseNotice />}
      <Controller
        name="name"
        control={form.control}
        rules={{ validate: (name) => nameError(t, name, LIMITS.classNameLength) }}
        render={({ field: { onChange, ...field }, fieldState }) => (
          <TextField
            {...field}
            label={t('classes.name')}
            placeholder={t('classEditor.namePlaceholder')}
            autoFocus={!dataClass}
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={() => form.setFocus(`rows.${form.getValues('order')[0]}.name`)}
            error={fieldState.error?.message}
          />
        )}
      />
      <LooksPicker control={form.control} />
      <PropertyList form={form} dataClass={dataClass} />
    </Screen>
  );
}

export const EditClassScreen = withRouteClass(ClassEditor, { keepsOpen: true });

export function NewClassScreen(): ReactNode {
  return <ClassEditor />;
}
