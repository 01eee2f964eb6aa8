import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Progress, Steps } from '../services/async/steps';
import { describeRefusal } from '../services/i18n/describeRefusal';
import { isOutdated } from '../services/store/outdated';
import { SaveRefusedError, type Change, type SaveResult } from '../services/store/save';
import { useOpenAccount, useSnapshotReader } from './account';
import { useFeedback } from './feedback';
import { isPaywallReason, openPaywall, usePlanOffer, type PaywallCause } from './paywall';
import { useProgress } from './progress';
import { useUndo } from './undo';

export type ShowFailure = (message: string) => void;

interface SaveOptions {
  /** Shown with a short cut to its Undo once the change is stored. It is in History either way. */
  undoMessage?: string | ((result: SaveResult) => string);
  /** The screen closes after this save, so the message is for the next one. */
  closesScreen?: boolean;
  /** Takes the place of the toast, which a dialog would cover. */
  showFailure?: ShowFailure;
}

/** Resolves once the device has stored the change, or with undefined after telling the user why it did not. */
type Save = (
  change: Change | (() => Steps<Change>),
  options?: SaveOptions,
) => Promise<SaveResult | undefined>;

interface AttemptOptions extends Pick<SaveOptions, 'showFailure'> {
  /** What is written, unless the write works that out anew each time. */
  planned?: Change;
}

type Attempt = (
  write: (onProgress: Progress) => Promise<SaveResult>,
  options?: AttemptOptions,
) => Promise<SaveResult | undefined>;

/**
 * Tells the user what stopped a write. For the cap or a lapse that is the paywall, over the screen, and after a
 * purchase there the write goes ahead.
 */
export function useAttempt(): Attempt {
  const { toast } = useFeedback();
  const track = useProgress();
  const offerPlans = usePlanOffer();
  const readSnapshot = useSnapshotReader();
  const { t } = useTranslation();
  return useCallback(
    async function attempt(write, options = {}): ReturnType<Attempt> {
      const { planned, showFailure = (message) => toast({ message }) } = options;

      async function afterPurchase(cause: PaywallCause): ReturnType<Attempt> {
        const before = readSnapshot().classes;
        if (!(await offerPlans(cause))) return undefined;
        if (!planned || !isOutdated(planned, before, readSnapshot().classes)) return attempt(write, options);
        showFailure(t('common.changedMeanwhile'));
        return undefined;
      }

      try {
        const result = await track(t('common.saving'), write);
        const { added, skipped, entryIds } = result;
        if (skipped === 0) return result;
        const cause = { reason: 'limit', added, skipped } as const;
        if (entryIds.length === 0) return (await afterPurchase(cause)) ?? result;
        openPaywall(cause);
        return result;
      } catch (error) {
        const { refusal, roomNeeded } = error instanceof SaveRefusedError ? error : {};
        if (!refusal) showFailure(t('common.saveFailed'));
        else if (isPaywallReason(refusal.reason))
          return afterPurchase({ reason: refusal.reason, needed: roomNeeded });
        else showFailure(describeRefusal(refusal, t));
        return undefined;
      }
    },
    [offerPlans, readSnapshot, t, toast, track],
  );
}

/** The only way from a screen to stored data. */
export function useSave(): Save {
  const { store } = useOpenAccount();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const attempt = useAttempt();
  const undo = useUndo();
  return useCallback(
    async (change, { undoMessage, closesScreen, showFailure } = {}) => {
      const planned = typeof change === 'function' ? undefined : change;
      const result = await attempt((onProgress) => store.save(change, onProgress), { planned, showFailure });
      if (result && undoMessage) {
        const onPress = (): void => void undo([result]);
        const message = typeof undoMessage === 'string' ? undoMessage : undoMessage(result);
        if (message)
          toast({ message, action: { label: t('common.undo'), onPress }, isForNextScreen: closesScreen });
      }
      return result;
    },
    [attempt, store, t, toast, undo],
  );
}
