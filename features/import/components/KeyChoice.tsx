import { OBJECT_CAPS, PROPERTY_TYPES } from '@rowlark/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Select } from '../../../components/ui';
import type { ReadColumn } from '../../../services/importing';

const ROWS_CHECKED_FOR_REPEATS = OBJECT_CAPS.t9999;

interface Props {
  columns: readonly ReadColumn[];
  keyColumn: ReadColumn | undefined;
  onChange(propertyId: string | null): void;
}

export function KeyChoice({ columns, keyColumn, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const hasRepeats = useMemo(() => {
    const keys = keyColumn?.values.slice(0, ROWS_CHECKED_FOR_REPEATS).filter((value) => value !== null) ?? [];
    return new Set(keys).size < keys.length;
  }, [keyColumn]);
  const candidates = columns.filter(({ isNew, property }) => !isNew && PROPERTY_TYPES[property.type].isBasic);
  if (candidates.length === 0) return null;

  const name = keyColumn?.property.name;
  return (
    <>
      <Select
        label={t('importing.again.key')}
        hint={keyColumn ? t('importing.again.keyHint', { name }) : t('importing.again.noKeyHint')}
        choices={[
          { value: null, label: t('importing.again.noKey') },
          ...candidates.map(({ property }) => ({ value: property.id, label: property.name })),
        ]}
        value={keyColumn?.property.id ?? null}
        onChange={onChange}
      />
      {hasRepeats ? <Notice kind="warning" message={t('importing.again.repeatedKeys', { name })} /> : null}
    </>
  );
}
