import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

interface Options {
  onDiscard?(): Promise<void>;
  /** Saves that are under way. Leaving waits for them, and is called off if one resolves with false. */
  saves?: readonly Promise<boolean>[];
}

/** Asks before a changed form is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasChanges: boolean, { onDiscard, saves = [] }: Options = {}): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges || saves.length > 0, async ({ data }) => {
    if (saves.length > 0 && (await Promise.all(saves)).includes(false)) return;
    const {
      title,
      message,
      confirm: confirmLabel,
      cancel: cancelLabel,
    } = t('common.discard', { returnObjects: true });
    if (hasChanges && !mayLeave.current) {
      if (!(await confirm({ title, message, confirmLabel, cancelLabel }))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    mayLeave.current = true;
  }, []);
}
