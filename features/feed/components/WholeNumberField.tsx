import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '../../../components/ui';
import type { FeedControl } from '../feedForm';

interface Props extends FieldProps {
  control: FeedControl;
  name: 'intervalSec' | 'keepNewest';
  range: { min: number; max: number };
}

export function WholeNumberField({ control, name, range, ...props }: Props): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      ref={ref}
      inputMode="numeric"
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error && t('feed.errors.wholeNumber', range)}
    />
  );
}
