import { LIMITS } from '@rowlark/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMessage, TOO_LARGE } from '../../services/importing';
import { openFileBytes } from '../../services/platform/fileBytes';
import type { PickedDocument } from '../../services/platform/pickFile';

interface ReadFile {
  fileName: string;
  content: Uint8Array;
}

interface FileOpener {
  openFile(picking: PickedDocument | Promise<PickedDocument | undefined>): Promise<void>;
  /** Why the last file was not read. */
  fileError: string | undefined;
}

/** Undefined for a file past the limit, which is not read at all. */
export async function readForImport(picked: PickedDocument): Promise<ReadFile | undefined> {
  const file = openFileBytes(picked);
  if (file.size > LIMITS.importBytes) return undefined;
  return { fileName: picked.name, content: await file.read(0, file.size) };
}

export function useFileOpener(onRead: (file: ReadFile) => void): FileOpener {
  const { t } = useTranslation();
  const [fileError, setFileError] = useState<string>();
  const openFile = useCallback(
    async (picking: PickedDocument | Promise<PickedDocument | undefined>) => {
      try {
        const picked = await picking;
        if (!picked) return;
        const file = await readForImport(picked);
        if (file) onRead(file);
        else setFileError(describeMessage(TOO_LARGE, t));
      } catch {
        setFileError(t('importing.source.cannotOpen'));
      }
    },
    [onRead, t],
  );

  return { openFile, fileError };
}
