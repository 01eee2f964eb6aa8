import { holdsDates, holdsFractions, holdsNumbers, isBasic, type ValueType } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TextField } from '../ui';
import { DateField } from './DateField';
import { fieldButton } from './fieldButton';
import type { DraftFieldProps } from './props';

function NumberField({ onChange, ...field }: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  const digits = field.value.trim();
  // An iPhone's number pads have no minus key, and neither have some on Android.
  const signButton = fieldButton({
    accessibilityLabel: t('fields.changeSign', { label: field.label }),
    forceTextInputFocus: true,
    icon: () => (
      <Text tone="muted" allowFontScaling={false}>
        +/−
      </Text>
    ),
    onPress: () => onChange(digits.startsWith('-') ? digits.slice(1) : `-${digits}`),
  });
  return <TextField autoComplete="off" {...field} onChangeText={onChange} right={signButton} />;
}

const SEVERAL_LINES = {
  multiline: true,
  returnKeyType: undefined,
  submitBehavior: 'newline',
  onSubmitEditing: undefined,
} as const;

/** An imported string can hold line breaks, which a field of one line would drop. */
function WordsField({ isLong, onChange, ...field }: DraftFieldProps & { isLong: boolean }): ReactNode {
  // Going back to one line would replace the input under the caret.
  const [hadLineBreak, setHadLineBreak] = useState(false);
  if (!hadLineBreak && /[\r\n]/.test(field.value)) setHadLineBreak(true);
  const lines = isLong || hadLineBreak ? SEVERAL_LINES : undefined;
  return <TextField autoComplete="off" {...field} {...lines} onChangeText={onChange} />;
}

/** The input for a value of any type but picture and movie. `useDrafts` writes and reads its text. */
export function ValueField({ property, ...props }: DraftFieldProps & { property: ValueType }): ReactNode {
  if (holdsDates(property)) return <DateField {...props} />;
  if (holdsNumbers(property))
    return <NumberField {...props} inputMode={holdsFractions(property) ? 'decimal' : 'numeric'} />;
  return <WordsField {...props} isLong={!isBasic(property)} />;
}
