import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countWarnings, describeWarning, listWarnings, type CheckedTable } from '../../services/importing';
import { Button, ListRow } from '../ui';
import { Disclosure } from './Disclosure';

const PAGE = 25;

/** The cells that could not be read, each with its line, column and original text. */
export function WarningList({ reading }: { reading: CheckedTable }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const count = countWarnings(reading);
  if (count === 0) return null;
  return (
    <Disclosure
      icon="warning-outline"
      tone="warning"
      title={t('importing.preview.warnings', { count })}
      note={t('importing.preview.warningsNote')}
    >
      {listWarnings(reading, limit).map((warning) => {
        const { place, fault } = describeWarning(warning, reading.table, t);
        return <ListRow key={place} title={place} note={fault} />;
      })}
      {count > limit ? (
        <Button look="plain" label={t('importing.preview.showMore')} onPress={() => setLimit(limit * 2)} />
      ) : null}
    </Disclosure>
  );
}
