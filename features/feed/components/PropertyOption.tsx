import type { Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Select, SwitchRow } from '../../../components/ui';
import type { TargetProperty } from '../../../services/importing';
import { hintedKind } from '../../../services/views';
import type { FeedControl, PropertyChoices } from '../feedForm';

interface Props {
  control: FeedControl;
  name: keyof PropertyChoices;
  offered: readonly TargetProperty[];
  /** Those that are not among these are marked as new. */
  saved: readonly Property[];
  /** Chosen when the option is turned on. */
  suggested: TargetProperty | undefined;
}

/** An option that asks for a property once it is turned on. */
export function PropertyOption({ control, name, offered, saved, suggested }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow
        label={t(`feed.options.${name}.label`)}
        note={t(`feed.options.${name}.note`)}
        value={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? (suggested?.id ?? '') : null)}
      />
      {field.value === null ? null : (
        <Select
          label={t(`feed.options.${name}.field`)}
          placeholder={t('feed.options.choose')}
          choices={offered.map(({ id, name: label, type }) => ({
            value: id,
            label,
            note: saved.some((property) => property.id === id) ? hintedKind(type, t) : t('feed.options.new'),
          }))}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error && t('feed.errors.property')}
        />
      )}
    </>
  );
}
