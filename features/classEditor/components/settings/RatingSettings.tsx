import type { FormatOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillTabs } from '../../../../components/ui';
import { changeSettings } from '../../../../services/classes';
import type { SettingsProps } from './props';

export function RatingSettings({ settings, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const format = settings.format as FormatOf<'rating'>;
  return (
    <PillTabs
      label={t('classEditor.kinds.rating.title')}
      choices={([5, 10] as const).map((max) => ({ value: max, label: t('classEditor.stars', { max }) }))}
      value={format.max}
      onChange={(max) => onChange(changeSettings(settings, { format: { ...format, max } }))}
    />
  );
}
