import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import { useClass, useSnapshot } from '../../../context/account';
import { useSyncActions } from '../../../context/syncActions';
import { describeBatches } from '../../../services/i18n/describeRecords';
import type { OutboxItem } from '../../../services/store/types';

export function StuckNotice({ item }: { item: OutboxItem }): ReactNode {
  const { setAside } = useSyncActions();
  const { t } = useTranslation();
  const outbox = useSnapshot((snapshot) => snapshot.outbox);
  const batchesOfSave = outbox
    .filter(({ savedAt }) => savedAt === item.savedAt)
    .map((each) => ({ ...each, records: each.patches }));
  const className = useClass(item.patches[0]?.classId ?? item.patches[0]?.id)?.name;
  const what = [className, describeBatches(batchesOfSave, t)].filter(Boolean).join(': ');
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
