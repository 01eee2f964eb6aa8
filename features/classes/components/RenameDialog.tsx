import { LIMITS, type DataClass } from '@rowlark/core';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '../../../components/ui';
import { useSave } from '../../../context/save';
import { nameError } from '../../../services/classes';

export function RenameDialog({ dataClass, onClose }: { dataClass: DataClass; onClose(): void }): ReactNode {
  const save = useSave();
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name: dataClass.name } });
  const submit = handleSubmit(async ({ name }) => {
    if (name === dataClass.name || (await save({ classes: [{ id: dataClass.id, name }] }))) onClose();
  });
  return (
    <Dialog
      title={t('classes.renameTitle')}
      onDismiss={onClose}
      actions={<Button look="plain" label={t('common.save')} onPress={submit} />}
    >
      <Controller
        name="name"
        control={control}
        rules={{ validate: (name) => nameError(t, name, LIMITS.classNameLength) }}
        render={({ field: { onChange, ...field }, fieldState }) => (
          <TextField
            {...field}
            autoFocus
            selectTextOnFocus
            label={t('classes.name')}
            onChangeText={onChange}
            onSubmitEditing={submit}
            error={fieldState.error?.message}
          />
        )}
      />
    </Dialog>
  );
}
