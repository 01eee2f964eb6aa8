import { holdsFractions } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { TEXT_GROWTH } from '../../../theme';
import { Text } from '../../ui';
import type { EditorProps } from '../props';
import { useDrafts } from '../useDrafts';
import { AffixedField } from './AffixedField';
import { affixesOf } from './affixes';
import { SignKey } from './SignKey';
import { useInputRef } from './useInputRef';

const AFFIX = { tone: 'muted', numberOfLines: 1, maxFontSizeMultiplier: TEXT_GROWTH.button } as const;

export function NumberField({
  property,
  isIdle,
  field: { onChange, ref, ...field },
}: EditorProps): ReactNode {
  const input = useInputRef(ref);
  const { t } = useTranslation();
  const { prefix, suffix } = affixesOf(property, useFormatter());
  const readings = useDrafts().readingsOf(property, field.value);

  function changeSign(draft: string): void {
    onChange(draft);
    input.current?.focus();
  }

  return (
    <AffixedField
      inputMode={holdsFractions(property) ? 'decimal' : 'numeric'}
      {...field}
      ref={input}
      onChangeText={onChange}
      hint={readings ? t('fields.readAsNot', readings) : field.hint}
      leading={prefix ? <Text {...AFFIX}>{prefix}</Text> : null}
      trailing={
        <>
          {suffix ? (
            <Text {...AFFIX} style={[styles.suffix, isIdle && styles.last]}>
              {suffix}
            </Text>
          ) : null}
          {isIdle ? null : <SignKey label={field.label} value={field.value} onChange={changeSign} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ suffix: { maxWidth: '40%', marginRight: 2 }, last: { marginRight: 12 } });
