import { LIMITS, notationOfLocale, type DataObject } from '@rowlark/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui';
import { useLocale } from '../../../context/locale';
import { OPERATORS, type Condition } from '../../../services/views';
import { exampleKey } from '../examples';
import { storedOperand, typedOperand } from '../operands';

interface Props {
  label: string;
  condition: Condition;
  objects: readonly DataObject[];
  onChange(operand: string): void;
}

export function OperandField({
  label,
  condition: { column, filter, operand },
  objects,
  onChange,
}: Props): ReactNode {
  const locale = useLocale();
  const notation = useMemo(() => notationOfLocale(locale), [locale]);
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{ text: string; stored: string }>();
  const { family } = column;
  const kind = OPERATORS[filter.op].isTextual || family === 'media' ? 'text' : family;

  function type(text: string): void {
    const stored = kind === 'text' ? text : storedOperand(text, column, notation);
    setTyped({ text, stored });
    onChange(stored);
  }

  const untouched = kind === 'text' ? filter.operand : typedOperand(filter.operand, column, notation);
  return (
    <TextField
      hidesLabel
      label={label}
      placeholder={t(`viewSettings.filters.placeholders.${kind}`)}
      value={typed?.stored === filter.operand ? typed.text : untouched}
      onChangeText={type}
      maxLength={LIMITS.stringLength}
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        kind !== family && column.property.type !== 'integer'
          ? t('viewSettings.filters.plainForm', { example: column.plain(exampleKey(column, objects)) })
          : undefined
      }
      error={
        operand === undefined && kind !== 'text' ? t(`viewSettings.filters.unreadable.${kind}`) : undefined
      }
    />
  );
}
