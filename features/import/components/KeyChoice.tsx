import { isBasic } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Select } from '../../../components/ui';
import type { Review } from '../ledger';

interface Props {
  review: Review;
  value: string | null;
  onChange(propertyId: string | null): void;
}

export function KeyChoice({
  review: { reading, keyPropertyId, keyRepeats },
  value,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const candidates = reading.columns
    .filter(({ isNew, property }) => !isNew && isBasic(property))
    .map(({ property }) => property);
  if (candidates.length === 0) return null;

  const key = candidates.find(({ id }) => id === value);
  return (
    <>
      <Select
        label={t('importLedger.key.label')}
        hint={key ? t('importLedger.key.hint', { name: key.name }) : t('importLedger.key.noneHint')}
        choices={[
          { value: null, label: t('importLedger.key.none') },
          ...candidates.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={key?.id ?? null}
        onChange={onChange}
      />
      {keyRepeats && key?.id === keyPropertyId ? (
        <Notice kind="warning" message={t('importLedger.key.repeats', { name: key.name })} />
      ) : null}
    </>
  );
}
