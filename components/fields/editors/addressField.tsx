import { cleanText, rulesOf } from '@rowlark/core';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton, type IconName } from '../../ui';
import type { EditorProps } from '../props';
import { AffixedField } from './AffixedField';

/** Makes the field for a web address, a phone number or an e-mail address, with a button that hands it to its app. */
export function addressField(inputMode: 'url' | 'tel' | 'email', icon: IconName): ComponentType<EditorProps> {
  return function AddressField({ property, isOperand, field: { onChange, ...field } }) {
    const { t } = useTranslation();
    const [unopened, setUnopened] = useState<string>();
    const address = isOperand ? undefined : rulesOf(property).addressOf?.(cleanText(field.value).trim());
    return (
      <AffixedField
        inputMode={inputMode}
        autoCapitalize="none"
        {...field}
        hint={address && address === unopened ? t('fields.cannotOpen') : field.hint}
        onChangeText={onChange}
        trailing={
          address ? (
            <IconButton
              isBare
              icon={icon}
              tone="primary"
              label={t(`fields.open.${inputMode}`, { label: field.label })}
              onPress={() => Linking.openURL(address).catch(() => setUnopened(address))}
            />
          ) : null
        }
      />
    );
  };
}
