import { LIMITS } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '../ui';

interface Props {
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

/** Needs no check: a blank name goes back to the header, and one that is taken gets a number. */
export function PropertyNameDialog({ name, onRename, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(name);

  function submit(): void {
    onRename(typed);
    onClose();
  }

  return (
    <Dialog
      title={t('importing.columns.rename', { name })}
      onDismiss={onClose}
      actions={<Button look="tonal" label={t('common.done')} onPress={submit} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('importing.columns.propertyName')}
        maxLength={LIMITS.propertyNameLength}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
