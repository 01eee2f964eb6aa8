import { LIMITS, toMegabytes } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { BackupError } from '../../../services/backup';
import { ZipError } from '../../../services/zip/zipError';

const LONGEST_PATH = 200;

const SIZE_LIMITS = {
  backupMegabytes: toMegabytes(LIMITS.backupBytes),
  dataMegabytes: toMegabytes(LIMITS.backupDataBytes),
  pictureMegabytes: toMegabytes(LIMITS.pictureBytes),
  movieMegabytes: toMegabytes(LIMITS.movieBytes),
};

export function RefusalNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const known = error instanceof BackupError || error instanceof ZipError ? error : undefined;
  const path = known?.path?.slice(0, LONGEST_PATH);
  const message = t(`backup.restore.problems.${known?.code ?? 'unreadable'}`, { ...SIZE_LIMITS, path });
  return <Notice kind="error" title={t('backup.restore.refused')} message={message} />;
}
