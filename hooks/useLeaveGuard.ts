import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

/** Asks before a changed form is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const {
      title,
      message,
      confirm: confirmLabel,
      cancel: cancelLabel,
    } = t('common.discard', { returnObjects: true });
    if (!mayLeave.current) {
      if (!(await confirm({ title, message, confirmLabel, cancelLabel }))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    mayLeave.current = true;
  }, []);
}
