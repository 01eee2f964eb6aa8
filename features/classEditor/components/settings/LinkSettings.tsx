import { linkedClassIdOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Select, SwitchRow, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { changeSettings } from '../../../../services/classes';
import { listExamples, quote } from '../../lossTexts';
import { useSurroundings } from '../../useValuePlan';
import type { SettingsProps } from './props';

export function LinkSettings({ settings, context: { classes }, plan, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { room } = useSurroundings();
  const linked = classes.find(({ id }) => id === linkedClassIdOf(settings));
  const missing = [...(plan?.missingTitles.values() ?? [])];

  return (
    <>
      <Select
        label={t('classEditor.link.target')}
        placeholder={t('classEditor.link.deletedClass')}
        choices={classes.map((choice) => ({
          value: choice.id,
          label: choice.name,
          note: choice === classes.at(-1) ? t('classEditor.link.ownClass') : undefined,
        }))}
        value={linked?.id ?? ''}
        onChange={(classId) =>
          onChange(changeSettings(settings, { format: { kind: 'link', classId }, createsTargets: true }))
        }
      />
      {linked && missing.length > 0 ? (
        <Card>
          <SwitchRow
            label={t('classEditor.link.create', { count: missing.length })}
            note={t('classEditor.link.missing', {
              name: linked.name,
              examples: listExamples(missing, (title) => quote(title, formatter)),
            })}
            value={Boolean(settings.createsTargets)}
            onChange={(createsTargets) => onChange({ ...settings, createsTargets })}
          />
          {settings.createsTargets && missing.length > room ? (
            <Text variant="caption" tone="warning">
              {t('classEditor.link.room', { count: room })}
            </Text>
          ) : null}
        </Card>
      ) : null}
    </>
  );
}
