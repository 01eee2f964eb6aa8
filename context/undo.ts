import { groupBy, sumOf } from '@rowlark/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../services/i18n/describeRefusal';
import type { UndoResult, UndoTarget } from '../services/store/accountStore';
import { SaveRefusedError } from '../services/store/save';
import { useOpenAccount } from './account';
import { useFeedback } from './feedback';
import { isPaywallReason, openPaywall } from './paywall';
import { useProgress } from './progress';

/** Takes the saves back one after the other. Resolves with whether nothing is left of them. */
type Undo = (saves: readonly UndoTarget[], direction?: 'undo' | 'redo') => Promise<boolean>;

/** An undo is itself a save, so it works offline and syncs like any other. The user is told what it had to leave. */
export function useUndo(): Undo {
  const { store } = useOpenAccount();
  const { ask, toast } = useFeedback();
  const track = useProgress();
  const { t } = useTranslation();
  return useCallback(
    async (saves, direction = 'undo') => {
      const results: UndoResult[] = [];
      const reasons: string[] = [];
      let refusedFor: string | undefined;
      try {
        for (const saved of saves)
          results.push(await track(t('common.saving'), (onProgress) => store.undo(saved, onProgress)));
      } catch (error) {
        const refusal = error instanceof SaveRefusedError ? error.refusal : undefined;
        refusedFor = refusal?.reason;
        reasons.push(refusal ? describeRefusal(refusal, t) : t('common.saveFailed'));
      }
      const left = groupBy(
        results.flatMap((result) => [...result.left]),
        ([obstacle]) => obstacle,
      );
      for (const [obstacle, counts] of left)
        reasons.push(t(`history.left.${obstacle}`, { count: sumOf(counts, ([, count]) => count) }));
      const hasChanged = results.some(({ entryIds }) => entryIds.length > 0);
      if (reasons.length === 0) {
        toast({ message: t(hasChanged ? `history.${direction}.all` : 'history.nothingToDo') });
        return true;
      }

      const reason = [refusedFor ?? '', ...left.keys()].find(isPaywallReason);
      void ask({
        title: t(`history.${direction}.${hasChanged ? 'partly' : 'not'}`),
        message: reasons.join('\n\n'),
        answers: reason ? [{ label: t('paywall.seePlans'), value: reason }] : [],
        cancelLabel: t('common.close'),
      }).then((chosen) => chosen && openPaywall({ reason: chosen }));
      return false;
    },
    [ask, store, t, toast, track],
  );
}
