import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Keeping } from '../services/conflicts/planKeeping';
import type { HistoryScope } from '../services/history/historyTables';
import type { OpenConflict } from '../services/store/types';
import { useOpenAccount, useSnapshot } from './account';
import { useFeedback } from './feedback';
import { useAttempt } from './save';

export function useConflicts({ classId, objectId }: HistoryScope): readonly OpenConflict[] {
  const all = useSnapshot(({ conflicts }) => conflicts);
  return useMemo(
    () =>
      all.filter(
        (conflict) =>
          (!classId || conflict.classId === classId) && (!objectId || conflict.objectId === objectId),
      ),
    [all, classId, objectId],
  );
}

/** Each tells the user how it went, and never rejects. */
interface ConflictAnswers {
  keep(conflicts: readonly OpenConflict[], keeping: Keeping): Promise<void>;
  dismiss(conflicts: readonly OpenConflict[]): Promise<void>;
}

export function useConflictAnswers(): ConflictAnswers {
  const { store } = useOpenAccount();
  const attempt = useAttempt();
  const { confirm, toast } = useFeedback();
  const { t } = useTranslation();
  const reportFailure = (): void => toast({ message: t('common.saveFailed') });
  return {
    async keep(conflicts, keeping) {
      const result = await attempt((onProgress) => store.keepFromConflicts(conflicts, keeping, onProgress));
      // At the cap, the paywall says how many fitted.
      if (result?.skipped === 0) toast({ message: t(`history.conflict.kept.${keeping}`) });
    },
    async dismiss(conflicts) {
      const question = {
        title: t('history.conflict.dismissTitle', { count: conflicts.length }),
        message: t('history.conflict.dismissMessage'),
        confirmLabel: t('history.conflict.dismiss'),
      };
      const dropsValues = conflicts.some(({ objectId }) => objectId);
      if (dropsValues && !(await confirm(question))) return;
      const message = t('history.conflict.dismissed', { count: conflicts.length });
      const onPress = (): void => void store.reopenConflicts(conflicts).catch(reportFailure);
      return store
        .dismissConflicts(conflicts)
        .then(() => toast({ message, action: { label: t('common.undo'), onPress } }), reportFailure);
    },
  };
}
