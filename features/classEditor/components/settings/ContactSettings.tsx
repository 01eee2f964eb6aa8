import { valueKindOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillTabs } from '../../../../components/ui';
import { chooseKind, CONTACT_KINDS } from '../../chooseKind';
import type { SettingsProps } from './props';

export function ContactSettings({ settings, context, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PillTabs
      label={t('classEditor.kinds.contact.title')}
      choices={CONTACT_KINDS.map((value) => ({ value, label: t(`classEditor.contacts.${value}`) }))}
      value={valueKindOf(settings)}
      onChange={(kind) => onChange(chooseKind(settings, kind, context))}
    />
  );
}
