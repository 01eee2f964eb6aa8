import { cleanText, LIMITS, rulesOf, type FormatOf } from '@rowlark/core';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card, RadioChips, SwitchRow, TextField } from '../../../../components/ui';
import { changeSettings } from '../../../../services/classes';
import { USUAL_UNITS } from '../../chooseKind';
import type { SettingsProps } from './props';

export function UnitSettings({ settings, onChange, ref }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const format = settings.format as FormatOf<'unit'>;
  const [typed, setTyped] = useState(format.unit);
  const input = useRef<TextInput>(null);
  const isBlank = typed.trim() === '';

  useImperativeHandle(ref, () => ({
    settle() {
      if (isBlank) input.current?.focus();
      return !isBlank;
    },
  }));

  function setUnit(text: string): void {
    setTyped(text);
    const unit = cleanText(text).trim();
    if (unit) onChange({ ...settings, format: { ...format, unit } });
  }

  return (
    <Card>
      <TextField
        ref={input}
        label={t('classEditor.unit')}
        value={typed}
        onChangeText={setUnit}
        maxLength={LIMITS.unitLength}
        selectTextOnFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        error={isBlank ? t('classEditor.unitMissing') : undefined}
      />
      <RadioChips
        label={t('classEditor.usualUnits')}
        choices={USUAL_UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={typed}
        onChange={setUnit}
      />
      <SwitchRow
        label={t('classEditor.wholeOnly')}
        value={Boolean(rulesOf(settings).isWhole)}
        onChange={(isWhole) => onChange(changeSettings(settings, { type: isWhole ? 'integer' : 'double' }))}
      />
    </Card>
  );
}
