import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useFormatter } from '../../hooks/useFormatter';
import type { CheckedTable } from '../../services/importing';
import { PREVIEW_ROWS, PreviewGrid } from '../PreviewGrid';
import { SectionTitle } from '../ui';
import { previewColumn } from './previewModel';

export const PreviewTable = memo(function PreviewTable({ reading }: { reading: CheckedTable }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const count = reading.rowCount;
  const columns = useFirstScreenful(reading.columns).map((column) => previewColumn(column, formatter));

  return (
    <>
      <SectionTitle
        title={t('importing.preview.title')}
        note={
          count > PREVIEW_ROWS
            ? t('importing.preview.firstOf', { shown: PREVIEW_ROWS, count })
            : t('importing.source.rows', { count })
        }
      />
      <PreviewGrid label={t('importing.preview.title')} columns={columns} />
    </>
  );
});
