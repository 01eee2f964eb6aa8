import { LIMITS } from '@rowlark/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMessage, TOO_LARGE } from '../../services/importing';
import { openFileBytes } from '../../services/platform/fileBytes';
import type { PickedFile } from '../../services/platform/pickFile';

interface FileOpener {
  openFile(picking: PickedFile | Promise<PickedFile | undefined>): Promise<void>;
  /** Why the last file was not read. */
  fileError: string | undefined;
}

export function useFileOpener(onRead: (file: { fileName: string; content: Uint8Array }) => void): FileOpener {
  const { t } = useTranslation();
  const [fileError, setFileError] = useState<string>();
  const openFile = useCallback(
    async (picking: PickedFile | Promise<PickedFile | undefined>) => {
      try {
        const picked = await picking;
        if (!picked) return;
        const file = openFileBytes(picked);
        if (file.size > LIMITS.importBytes) setFileError(describeMessage(TOO_LARGE, t));
        else onRead({ fileName: picked.name, content: await file.read(0, file.size) });
      } catch {
        setFileError(t('importing.source.cannotOpen'));
      }
    },
    [onRead, t],
  );

  return { openFile, fileError };
}
