import type { FormatOf } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchDialog } from '../../../../components/fields';
import { Card, Field, ListRow } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { nameOfCurrency } from '../../../../services/i18n/currencies';
import type { SettingsProps } from './props';

const searchTextOf = (currency: string): string => `${currency} ${nameOfCurrency(currency)}`;

export function CurrencySettings({ settings, context, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSearching, setSearching] = useState(false);
  const format = settings.format as FormatOf<'money'>;
  return (
    <Field label={t('classEditor.currency')}>
      <Card>
        <ListRow
          title={nameOfCurrency(format.currency)}
          note={t('classEditor.shownAs', { ...format, example: formatter.value(settings, 1250) })}
          onPress={() => setSearching(true)}
        />
      </Card>
      {isSearching ? (
        <SearchDialog
          title={t('classEditor.currency')}
          items={context.currencies}
          textOf={searchTextOf}
          describe={(currency) => ({ title: nameOfCurrency(currency), note: currency })}
          isChosen={(currency) => currency === format.currency}
          onPick={(currency) => onChange({ ...settings, format: { ...format, currency } })}
          onClose={() => setSearching(false)}
        />
      ) : null}
    </Field>
  );
}
