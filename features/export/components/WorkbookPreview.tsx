import { holdsNumbers } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PREVIEW_ROWS, PreviewGrid } from '../../../components/PreviewGrid';
import { Chip, ChipRow, Text } from '../../../components/ui';
import { useFirstScreenful } from '../../../hooks/useFirstScreenful';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PreparedSheets } from '../exportModel';
import { PreviewTitle } from './PreviewTitle';

export function WorkbookPreview({ sheets }: { sheets: PreparedSheets }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [chosen, setChosen] = useState(0);
  const sheet = sheets[chosen] ?? sheets[0];
  const items = sheet.items.slice(0, PREVIEW_ROWS);
  const columns = useFirstScreenful(sheet.columns).map(({ name, valueType, cellOf, blankLabel = '' }) => ({
    name,
    isNumeric: holdsNumbers(valueType),
    cells: items.map((item) => ({ text: formatter.value(valueType, cellOf(item)) || blankLabel })),
  }));
  return (
    <>
      <PreviewTitle sheet={sheet} />
      <ChipRow role="radiogroup" aria-label={t('exporting.sheets')}>
        {sheets.map(({ name }, at) => (
          <Chip key={at} role="radio" label={name} isChosen={at === chosen} onPress={() => setChosen(at)} />
        ))}
      </ChipRow>
      <Text variant="label" tone="secondary" aria-live="polite">
        {sheet.scope}
      </Text>
      <PreviewGrid label={t('exporting.preview')} columns={columns} />
    </>
  );
}
