import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { openPaywall } from '../../context/paywall';
import { useSave, useUndo } from '../../context/save';
import { nextTurn } from '../../services/steps';
import { countRest, nextChange, type ImportRecord } from './importChange';

export interface Importer {
  /** Set once something has been saved. */
  record: ImportRecord | undefined;
  /** How many more objects the plan allows. */
  room: number;
  canWrite: boolean;
  isSaving: boolean;
  /** Saves as much more of an import as fits. */
  advance(record: ImportRecord): Promise<void>;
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
  const [isSaving, setSaving] = useState(false);
  // A second tap can arrive before the button has rendered as busy.
  const isLocked = useRef(false);

  async function advance(before: ImportRecord): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaving(true);
    // Lets the spinner show before thousands of objects are made.
    await nextTurn();
    const saved = await save(nextChange(before, room));
    isLocked.current = false;
    setSaving(false);
    if (!saved) return;

    const after = { ...before, saves: [...before.saves, saved] };
    setRecord(after);
    // Rows past the cap are never handed to `save`, so it opens the paywall only if the room shrank meanwhile.
    const skipped = countRest(after);
    if (skipped > 0 && saved.skipped === 0) openPaywall({ reason: 'limit', added: saved.added, skipped });
  }

  async function undo(): Promise<boolean> {
    for (const saved of [...(record?.saves ?? [])].reverse()) if (!(await undoSave(saved))) return false;
    setRecord(undefined);
    toast({ message: t('common.undone') });
    return true;
  }

  return { record, room, canWrite, isSaving, advance, undo };
}
