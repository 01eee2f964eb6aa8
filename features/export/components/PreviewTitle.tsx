import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PREVIEW_ROWS } from '../../../components/PreviewGrid';
import { SectionTitle } from '../../../components/ui';
import type { ExportSheet } from '../../../services/exporting';

export function PreviewTitle({ sheet }: { sheet: ExportSheet }): ReactNode {
  const { t } = useTranslation();
  const count = sheet.items.length;
  return (
    <SectionTitle
      title={t('exporting.preview')}
      note={count > PREVIEW_ROWS ? t('exporting.firstRows', { shown: PREVIEW_ROWS, count }) : undefined}
    />
  );
}
