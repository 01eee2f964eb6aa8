import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionTitle } from '../../components/ui';
import { openBackup, type Backup } from '../../services/backup';
import { openFileBytes } from '../../services/platform/fileBytes';
import { pickFile } from '../../services/platform/pickFile';
import { BackUpStep } from './components/BackUpStep';
import { RefusalNotice } from './components/RefusalNotice';
import { RestoreStep } from './components/RestoreStep';

async function pickBackup(): Promise<{ fileName: string; backup: Backup } | undefined> {
  const picked = await pickFile();
  return picked && { fileName: picked.name, backup: await openBackup(openFileBytes(picked)) };
}

export function BackupScreen(): ReactNode {
  const { mutate, reset, isPending, data: opened, error } = useMutation({ mutationFn: pickBackup });
  const { t } = useTranslation();
  if (opened) return <RestoreStep {...opened} onClose={reset} />;
  return (
    <BackUpStep>
      <SectionTitle title={t('backup.restore.title')} />
      <RefusalNotice error={error} />
      <Card>
        <ListRow
          icon="folder-open-outline"
          title={t('backup.restore.pick')}
          note={t(isPending ? 'backup.restore.opening' : 'backup.restore.pickNote')}
          onPress={mutate}
        />
      </Card>
    </BackUpStep>
  );
}
