import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button } from '../../../components/ui';
import { useFeedback } from '../../../context/feedback';
import { useCancellableProgress } from '../../../context/progress';
import { useSoleMutation } from '../../../context/soleMutation';
import { useShareFile } from '../../../hooks/useShareFile';
import {
  csvTextInTurns,
  type Dialect,
  type ExportSheet,
  type ExportSheets,
  type Writer,
} from '../../../services/exporting';

interface Props {
  fileTitle: string;
  writer: Writer;
  /** Undefined while there is nothing to write. */
  sheets: ExportSheets | undefined;
  dialect: Dialect;
}

export function SheetActions({ fileTitle, writer, sheets, dialect }: Props): ReactNode {
  const { share, isSharing } = useShareFile();
  const { toast } = useFeedback();
  const track = useCancellableProgress();
  const { t } = useTranslation();

  const { mutate: copy, isPending: isCopying } = useSoleMutation({
    async mutationFn(sheet: ExportSheet) {
      const text = await track(t('exporting.preparing'), (onProgress) =>
        csvTextInTurns(sheet, dialect, onProgress),
      );
      if (text === undefined) return;
      // Android's clipboard refuses a long text.
      const isCopied = await setStringAsync(text).catch(() => false);
      toast({ message: t(isCopied ? 'exporting.copied' : 'exporting.copyFailed') });
    },
  });

  return (
    <ButtonRow>
      {writer.isText ? (
        <Button
          look="tonal"
          icon="copy-outline"
          label={t('exporting.copy')}
          disabled={!sheets}
          isBusy={isCopying}
          onPress={() => sheets && copy(sheets[0])}
        />
      ) : null}
      <Button
        icon="share-outline"
        label={t('exporting.share')}
        disabled={!sheets}
        isBusy={isSharing}
        onPress={() =>
          sheets && share((onProgress) => writer.write(fileTitle, sheets, { dialect, onProgress }))
        }
      />
    </ButtonRow>
  );
}
