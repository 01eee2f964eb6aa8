import { FEED_KEEP_NEWEST, feedSchema, nameKey, type Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Field, PillTabs, SectionTitle, Select, SwitchRow } from '../../../components/ui';
import { feedFormSchema, type FeedControl, type PropertyChoices } from '../feedForm';
import { PropertyOption } from './PropertyOption';
import { WholeNumberField } from './WholeNumberField';

interface Props {
  control: FeedControl;
  choices: PropertyChoices;
  properties: readonly Property[];
}

export function RunFields({ control, choices, properties }: Props): ReactNode {
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: keepNewest } = useController({ control, name: 'keepNewest' });
  const newestRows = useController({ control, name: 'newestRows' });
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('feed.run.title')} />
      <Field hidesLabel label={t('feed.run.mode')} hint={t(`feed.run.${mode.value}`)}>
        <PillTabs
          label={t('feed.run.mode')}
          choices={feedSchema.shape.mode.options.map((value) => ({ value, label: t(`feed.modes.${value}`) }))}
          value={mode.value}
          onChange={mode.onChange}
        />
      </Field>
      <Card>
        <PropertyOption
          control={control}
          name="keyPropertyId"
          offered={choices.keyPropertyId}
          saved={properties}
          suggested={choices.keyPropertyId.find(({ name }) => nameKey(name) === 'id')}
        />
        <Divider />
        <SwitchRow
          label={t('feed.options.keepNewest.label')}
          note={t('feed.options.keepNewest.note')}
          value={keepNewest.value !== null}
          onChange={(isOn) => keepNewest.onChange(isOn ? '' : null)}
        />
        {keepNewest.value === null ? null : (
          <>
            <WholeNumberField
              control={control}
              name="keepNewest"
              label={t('feed.options.keepNewest.field')}
              range={FEED_KEEP_NEWEST}
            />
            <Select
              label={t('feed.options.newestRows.field')}
              choices={feedFormSchema.shape.newestRows.options.map((value) => ({
                value,
                label: t(`feed.options.newestRows.${value}`),
              }))}
              value={newestRows.field.value}
              onChange={newestRows.field.onChange}
              error={newestRows.fieldState.error && t('feed.errors.newestRows')}
            />
          </>
        )}
        <Divider />
        <PropertyOption
          control={control}
          name="fetchTimePropertyId"
          offered={choices.fetchTimePropertyId}
          saved={properties}
          suggested={choices.fetchTimePropertyId[0]}
        />
      </Card>
    </>
  );
}
