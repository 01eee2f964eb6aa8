import { roundDecimal } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Field } from '../../ui';
import type { EditorProps } from '../props';
import { useDrafts } from '../useDrafts';
import { AffixedField } from './AffixedField';
import { SignKey } from './SignKey';
import { useInputRef } from './useInputRef';

const UNITS = ['h', 'm', 's'] as const;

/** "1 h 30 min", since 1:30 alone could be taken for a minute and a half. */
function inWords(duration: number, t: TFunction): string {
  const seconds = Math.abs(duration);
  const amounts = {
    h: Math.floor(seconds / 3_600),
    m: Math.floor(seconds / 60) % 60,
    s: roundDecimal(seconds % 60, 3),
  };
  const parts = UNITS.filter((unit) => amounts[unit] > 0).map((unit) =>
    t(`fields.duration.amounts.${unit}`, { amount: amounts[unit] }),
  );
  return (duration < 0 ? '−' : '') + parts.join(' ');
}

/** A number pad has no colon and no letters, so the units are keys under the field. */
export function DurationField({ property, isIdle, field }: EditorProps): ReactNode {
  const { label, hidesLabel, hint, error, style, value, onChange, ref, ...rest } = field;
  const input = useInputRef(ref);
  const { t } = useTranslation();
  const seconds = useDrafts().read(property, value);
  const reading = seconds && !isIdle ? t('fields.readAs', { value: inWords(Number(seconds), t) }) : undefined;
  const awaitsUnit = /^[^:]*\p{Nd}$/u.test(value.trim());

  function enter(draft: string): void {
    onChange(draft);
    input.current?.focus();
  }

  return (
    <Field label={label} hidesLabel={hidesLabel} hint={reading ?? hint} error={error} style={style}>
      <AffixedField
        inputMode="decimal"
        {...rest}
        ref={input}
        hidesLabel
        label={label}
        placeholder={t('fields.duration.example')}
        // A key gives the focus back, and the next digit must not replace what is there.
        selectTextOnFocus={rest.selectTextOnFocus && value.includes(':')}
        isInvalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        trailing={isIdle ? null : <SignKey label={label} value={value} onChange={enter} />}
      />
      <ChipRow style={styles.keys}>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            label={t(`fields.duration.units.${unit}`)}
            onPress={() => enter(awaitsUnit ? `${value.trim()}${unit} ` : value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({ keys: { marginVertical: -4 } });
