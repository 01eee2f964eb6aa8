import { LIMITS } from '@rowlark/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar, withRouteClass } from '../../components/layout';
import { PlanNeededNotice } from '../../components/PlanNeededNotice';
import { Button, TextField } from '../../components/ui';
import { focusNow } from '../../hooks/useFocusRef';
import { nameError } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { LooksPicker } from './components/LooksPicker';
import { PropertyList } from './components/PropertyList';
import { useClassForm } from './useClassForm';

function ClassEditor({ dataClass }: { dataClass?: ClassData }): ReactNode {
  const { t } = useTranslation();
  const { form, classId, submit } = useClassForm(dataClass);
  const { isSubmitting } = form.formState;

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          title={t(dataClass ? 'classes.edit' : 'classes.newClass')}
          subtitle={dataClass?.name}
        />
      }
      footer={
        <>
          <PlanNeededNotice />
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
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
            onSubmitEditing={() => focusNow(form.control, `rows.${form.getValues('order')[0]}.name`)}
            error={fieldState.error?.message}
          />
        )}
      />
      <PropertyList form={form} classId={classId} dataClass={dataClass} />
      <LooksPicker control={form.control} />
    </Screen>
  );
}

export const EditClassScreen = withRouteClass(ClassEditor, { keepsOpen: true });

export function NewClassScreen(): ReactNode {
  return <ClassEditor />;
}
