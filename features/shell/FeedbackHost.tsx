import { usePathname } from 'expo-router';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Dialog, Meter, Text } from '../../components/ui';
import {
  FeedbackContext,
  type Feedback,
  type Question,
  type Toast,
  type WorkProgress,
} from '../../context/feedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { signalDestruction } from '../../services/platform/haptics';
import { CORNERS, SIZES } from '../../theme';

const TOAST_MS = 4_000;
const ACTION_TOAST_MS = 10_000;
// Clears a screen's footer or toolbar.
const TOAST_LIFT = 76;

interface OpenQuestion extends Question<unknown> {
  resolve(answer: unknown): void;
}

/** Shows the questions and toasts that screens ask for through `useFeedback`. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast & { serial: number }>();
  const [question, setQuestion] = useState<OpenQuestion>();
  const [progress, showProgress] = useState<WorkProgress>();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // The toast is a live region, which iOS does not have.
  useAnnouncement(Platform.OS === 'ios' ? toast?.message : undefined);

  const path = usePathname();
  const [lastPath, setLastPath] = useState(path);
  if (path !== lastPath) {
    setLastPath(path);
    if (toast?.action) setToast(toast.isForNextScreen ? { ...toast, isForNextScreen: false } : undefined);
  }

  // A question that another one replaces counts as cancelled.
  useEffect(() => () => question?.resolve(undefined), [question]);

  const feedback = useMemo((): Feedback => {
    const ask: Feedback['ask'] = (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve }));
    return {
      ask,
      showProgress,
      toast: (next) => setToast((shown) => ({ ...next, serial: (shown?.serial ?? 0) + 1 })),
      hideToast: () => setToast(undefined),
      confirm: async ({ confirmLabel, ...asked }) =>
        (await ask({ ...asked, answers: [{ label: confirmLabel, value: true, isDestructive: true }] })) ??
        false,
    };
  }, []);

  function answer(value?: unknown, isDestructive = false): void {
    if (isDestructive) signalDestruction();
    setQuestion(undefined);
    question?.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question ? (
        <Dialog
          title={question.title}
          cancelLabel={question.cancelLabel}
          onDismiss={() => answer()}
          actions={question.answers.map(({ label, value, isDestructive }) => (
            <Button
              key={label}
              label={label}
              look={isDestructive ? 'danger' : 'plain'}
              onPress={() => answer(value, isDestructive)}
            />
          ))}
        >
          {question.message ? (
            <ScrollView>
              <Text tone="secondary">{question.message}</Text>
            </ScrollView>
          ) : null}
        </Dialog>
      ) : null}
      {toast ? (
        <Snackbar
          key={toast.serial}
          visible
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          duration={toast.action && !toast.isBrief ? ACTION_TOAST_MS : TOAST_MS}
          onDismiss={() => setToast(undefined)}
          elevation={0}
          style={styles.toast}
          wrapperStyle={[styles.place, { bottom: TOAST_LIFT + keyboardHeight }]}
        >
          {toast.message}
        </Snackbar>
      ) : null}
      {progress ? (
        <View
          style={[
            styles.place,
            styles.progress,
            !progress.onCancel && styles.passive,
            { bottom: TOAST_LIFT + keyboardHeight + bottom },
          ]}
        >
          <Card>
            <Text variant="strong">{progress.label}</Text>
            <Meter {...progress} />
            {progress.onCancel ? (
              <Button look="plain" label={t('common.cancel')} onPress={progress.onCancel} />
            ) : null}
          </Card>
        </View>
      ) : null}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: SIZES.readableWidth, alignSelf: 'center' },
  progress: { position: 'absolute', width: '100%', padding: SIZES.margin },
  passive: { pointerEvents: 'none' },
  toast: { borderRadius: CORNERS.card, marginHorizontal: SIZES.margin },
  action: { minHeight: SIZES.target },
});
