import { LIMITS, type ValueKind } from '@rowlark/core';
import { useLocales } from 'expo-localization';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rankCurrencies } from '../../services/i18n/currencies';
import type { ColumnChoice, ReadColumn } from '../../services/importing';
import { Select, TextField } from '../ui';
import { Nested } from './Nested';
import type { ImportSession } from './useImportSession';

interface Props {
  session: ImportSession;
  column: ReadColumn;
  choice: ColumnChoice;
}

function CurrencySetting({ session, column: { source, property } }: Props): ReactNode {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const { name, format } = property;
  const currency = format && 'currency' in format ? format.currency : undefined;
  return (
    <Select
      hidesLabel
      label={t('importing.columns.currencyOf', { name })}
      placeholder={t('importing.columns.chooseCurrency')}
      choices={rankCurrencies(currency ? [currency] : [], regionCode).map((code) => ({
        value: code,
        label: code,
      }))}
      value={currency}
      onChange={(chosen) => session.chooseForColumn(source, { currency: chosen })}
    />
  );
}

function UnitSetting({ session, column: { source, property }, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, format } = property;
  // The field has to stay while it is empty, when the property has no format.
  const destination = { ...choice.destination, kind: 'new', holds: 'unit' } as const;
  return (
    <TextField
      hidesLabel
      label={t('importing.columns.unitOf', { name })}
      placeholder={t('importing.columns.unitExample')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.unitLength}
      value={choice.unit ?? (format && 'unit' in format ? format.unit : '')}
      onChangeText={(unit) => session.chooseForColumn(source, { destination, unit })}
    />
  );
}

function LinkSetting({ session, column: { source, property }, choice }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Select
      hidesLabel
      label={t('importing.columns.classOf', { name: property.name })}
      placeholder={t('importing.columns.chooseClass')}
      choices={session.classes.map(({ id, name }) => ({ value: id, label: name }))}
      value={choice.linkedClassId}
      onChange={(linkedClassId) => session.chooseForColumn(source, { linkedClassId })}
    />
  );
}

const SETTINGS: Partial<Record<ValueKind, ComponentType<Props>>> = {
  money: CurrencySetting,
  unit: UnitSetting,
  link: LinkSetting,
};

/** What completes a new property's format, where the cells may not show it. */
export function FormatSetting({ holds, ...props }: Props & { holds: ValueKind }): ReactNode {
  const Setting = SETTINGS[holds];
  return Setting ? (
    <Nested>
      <Setting {...props} />
    </Nested>
  ) : null;
}
