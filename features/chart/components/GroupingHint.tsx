import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import type { ChartProps } from '../props';

/** For a chart of groups in a view that has only "All". */
export function GroupingHint({ result, onOpenSettings }: ChartProps): ReactNode {
  const { t } = useTranslation();
  if (result.columns[0]) return null;
  return (
    <Notice message={t('chart.notes.ungrouped')}>
      <Button label={t('chart.openSettings')} onPress={onOpenSettings} />
    </Notice>
  );
}
