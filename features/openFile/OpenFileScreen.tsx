import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../components/layout';
import { BlankSlate, Button, Spinner } from '../../components/ui';
import { BackupError, openBackup, type Backup } from '../../services/backup';
import { describeMessage, TOO_LARGE } from '../../services/importing';
import { openFileBytes } from '../../services/platform/fileBytes';
import { takeOpenedFile } from '../../services/platform/openedFiles';
import { ZipError } from '../../services/zip/zipError';
import { RefusalNotice, RestoreStep } from '../backup';
import { ImportScreen, OpenedFileImport, readForImport } from '../import';
import { addressOf } from './waitingFile';

interface Opened {
  fileName: string;
  backup?: Backup;
  /** Neither this nor `backup` for a table past the limit. */
  table?: Awaited<ReturnType<typeof readForImport>>;
}

/** What is no backup goes to Import, which knows how to name every other kind of file. */
function unlessOtherFile(error: unknown): undefined {
  if (error instanceof ZipError || (error instanceof BackupError && error.code === 'foreign'))
    return undefined;
  throw error;
}

async function open(address: string, unnamed: string): Promise<Opened> {
  const taken = await takeOpenedFile(address);
  const file = { ...taken, name: taken.name || unnamed };
  const backup = await openBackup(openFileBytes(file)).catch(unlessOtherFile);
  return { fileName: file.name, backup, table: backup ? undefined : await readForImport(file) };
}

function OpenedFile({ id, address }: { id: string; address: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPending } = useQuery({
    queryKey: ['openedFile', id],
    queryFn: () => open(address, t('importing.opened.unnamedFile')),
    // The file can be taken only once.
    staleTime: 'static',
    gcTime: 0,
  });
  if (data?.backup)
    return <RestoreStep fileName={data.fileName} backup={data.backup} onClose={router.back} />;
  if (data?.table) return <OpenedFileImport file={data.table} />;

  const isBackup = error instanceof BackupError;
  const message = error ? t('importing.source.cannotOpen') : describeMessage(TOO_LARGE, t);
  return (
    <Screen header={<TopBar title={t(isBackup ? 'backup.restore.title' : 'importing.title')} />}>
      {isPending ? <Spinner message={t('importing.opened.opening')} /> : null}
      {isBackup ? <RefusalNotice error={error} /> : null}
      {isPending || isBackup ? null : (
        <BlankSlate icon="document-outline" title={t('importing.opened.failed')} message={message}>
          <Button label={t('importing.source.chooseFile')} onPress={() => router.replace('/import')} />
        </BlankSlate>
      )}
    </Screen>
  );
}

/** Where a file from another app lands: in Import's preview, or for a backup in the choice of what to restore. */
export function OpenFileScreen(): ReactNode {
  const { file } = useLocalSearchParams<{ file?: string }>();
  const [address] = useState(addressOf(file));
  return file && address ? <OpenedFile id={file} address={address} /> : <ImportScreen />;
}
