import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import type { OutgoingFile } from '../services/files';
import { shareFile } from '../services/platform/shareFile';

type MakeFile = () => OutgoingFile | Promise<OutgoingFile>;

/** Makes a file and hands it to the user, or says that it could not. */
export function useShareFile(): { share(makeFile: MakeFile): void; isSharing: boolean } {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: async (makeFile: MakeFile) => shareFile(await makeFile()),
    onError: () => toast({ message: t('exporting.shareFailed') }),
  });
  return { share: mutate, isSharing: isPending };
}
