import { classIdOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import { useClass } from '../../../context/account';
import { useSyncActions } from '../../../context/syncActions';
import { describeBatches } from '../../../services/describeRecords';
import type { OutboxItem } from '../../../services/store/types';

export function StuckNotice({ item }: { item: OutboxItem }): ReactNode {
  const { setAside } = useSyncActions();
  const { t } = useTranslation();
  const className = useClass(item.records[0] && classIdOf(item.records[0]))?.name;
  const what = [className, describeBatches([item], t)].filter(Boolean).join(': ');
  return (
    <Notice
      kind="warning"
      title={t('syncStatus.stuck.title')}
      message={t('syncStatus.stuck.message', { what })}
    >
      <Button look="tonal" label={t('syncStatus.stuck.setAside')} onPress={() => setAside(item)} />
    </Notice>
  );
}
