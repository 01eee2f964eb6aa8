import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFeedback } from '../context/feedback';
import { useCancellableProgress } from '../context/progress';
import { useSoleMutation } from '../context/soleMutation';
import type { ShareOutcome, OutgoingFile } from '../services/files/files';
import { shareFile, type ShareDestination } from '../services/platform/shareFile';
import { throwIfCancelled, type Progress } from '../services/async/steps';

const DESTINATIONS: ShareDestination[] = ['shareSheet', 'folder'];

/** Undefined if it has reached the user another way. */
type MakeFile = (
  onProgress: Progress,
  signal: AbortSignal,
) => OutgoingFile | Promise<OutgoingFile | undefined>;

/** Hands a file to the user. Resolves with undefined if they back out, and rejects if it cannot be written. */
export function useDeliverFile(): (file: OutgoingFile) => Promise<ShareOutcome | undefined> {
  const { ask, toast } = useFeedback();
  const { t } = useTranslation();
  return async (file) => {
    const answers = DESTINATIONS.map((value) => ({ value, label: t(`exporting.destinations.${value}`) }));
    // Unlike that of iOS, Android's share sheet has no way to save to the device.
    const destination = Platform.OS === 'android' ? await ask({ title: file.title, answers }) : 'shareSheet';
    const delivery = destination && (await shareFile(file, destination));
    if (delivery && destination === 'folder') toast({ message: t('exporting.savedToFolder') });
    return delivery;
  };
}

/** Makes a file and hands it to the user, or says that it could not. */
export function useShareFile(): { share(makeFile: MakeFile): void; isSharing: boolean } {
  const deliver = useDeliverFile();
  const track = useCancellableProgress();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const { mutate, isPending } = useSoleMutation({
    mutationFn: (makeFile: MakeFile) =>
      track(t('exporting.preparing'), async (onProgress, signal) => {
        const file = await makeFile(onProgress, signal);
        throwIfCancelled(signal);
        return file && deliver(file);
      }),
    onError: () => toast({ message: t('exporting.shareFailed') }),
  });
  return { share: mutate, isSharing: isPending };
}
