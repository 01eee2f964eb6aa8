import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { Button } from '../../../components/ui';
import { useFeedback } from '../../../context/feedback';
import { useProgress } from '../../../context/progress';
import { useSoleMutation } from '../../../context/soleMutation';
import { useShareFile } from '../../../hooks/useShareFile';
import { csvFile, csvTextInTurns, type Dialect, type Sheet } from '../../../services/exporting';

interface Props {
  fileTitle: string;
  sheet: Sheet;
  dialect: Dialect;
}

export function ExportActions({ fileTitle, sheet, dialect }: Props): ReactNode {
  const { share, isSharing } = useShareFile();
  const { toast } = useFeedback();
  const track = useProgress();
  const { t } = useTranslation();
  const disabled = sheet.columns.length === 0;

  const { mutate: copy, isPending: isCopying } = useSoleMutation({
    async mutationFn() {
      const text = await track(t('exporting.preparing'), (onProgress) =>
        csvTextInTurns(sheet, dialect, onProgress),
      );
      // Android's clipboard refuses a long text.
      const isCopied = await setStringAsync(text).catch(() => false);
      toast({ message: t(isCopied ? 'exporting.copied' : 'exporting.copyFailed') });
    },
  });

  return (
    <ButtonRow>
      <Button
        look="tonal"
        icon="copy-outline"
        label={t('exporting.copy')}
        disabled={disabled}
        isBusy={isCopying}
        onPress={() => copy()}
      />
      <Button
        icon="share-outline"
        label={t('exporting.share')}
        disabled={disabled}
        isBusy={isSharing}
        onPress={() => share((onProgress) => csvFile(fileTitle, sheet, dialect, onProgress))}
      />
    </ButtonRow>
  );
}
