import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { openPaywall } from '../../context/paywall';
import { useSave, useUndo } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { nextTurn, runInSlices } from '../../services/steps';
import { ledgerOf, nextChange, type ImportRecord } from './importChange';

export interface Importer {
  /** Set once something has been saved. */
  record: ImportRecord | undefined;
  /** How many more objects the plan allows. */
  room: number;
  canWrite: boolean;
  isSaving: boolean;
  /** Saves as much more of an import as fits. */
  advance(record: ImportRecord): void;
  /** Resolves with whether all of the import was taken back. */
  undo(): Promise<boolean>;
}

export function useImporter(): Importer {
  const save = useSave();
  const undoSave = useUndo();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const room = useSnapshot(({ cap, usedObjects }) => Math.max(0, cap - usedObjects));
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const [record, setRecord] = useState<ImportRecord>();

  const { mutate: advance, isPending: isSaving } = useSoleMutation({
    async mutationFn(before: ImportRecord) {
      // Lets the spinner show before thousands of objects are made.
      await nextTurn();
      const saved = await save(await runInSlices(nextChange(before, room)));
      if (!saved) return;

      const after = { ...before, saves: [...before.saves, saved] };
      setRecord(after);
      // Rows past the cap are never handed to `save`, so it opens the paywall only if the room shrank meanwhile.
      const skipped = ledgerOf(after).groups.pastCap.length;
      if (skipped > 0 && saved.skipped === 0) openPaywall({ reason: 'limit', added: saved.added, skipped });
    },
    // The record holds the whole file.
    gcTime: 0,
    throwOnError: true,
  });

  async function undo(): Promise<boolean> {
    for (const saved of [...(record?.saves ?? [])].reverse()) if (!(await undoSave(saved))) return false;
    setRecord(undefined);
    toast({ message: t('common.undone') });
    return true;
  }

  return { record, room, canWrite, isSaving, advance, undo };
}
