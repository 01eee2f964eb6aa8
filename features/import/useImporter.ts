import { useState } from 'react';
import { useSnapshot, useSnapshotReader } from '../../context/account';
import { openPaywall, usePlanOffer } from '../../context/paywall';
import { useSave } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { useUndo } from '../../context/undo';
import { withOutgrownResults } from '../../services/classes';
import { nextTurn, runInSlices } from '../../services/steps';
import type { AccountSnapshot } from '../../services/store/snapshot';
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

function roomIn({ cap, usedObjects }: AccountSnapshot): number {
  return Math.max(0, cap - usedObjects);
}

export function useImporter(): Importer {
  const save = useSave();
  const readSnapshot = useSnapshotReader();
  const offerPlans = usePlanOffer();
  const undoSaves = useUndo();
  const room = useSnapshot(roomIn);
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const [record, setRecord] = useState<ImportRecord>();

  const { mutate: advance, isPending: isSaving } = useSoleMutation({
    async mutationFn(before: ImportRecord) {
      // The plan decides how many rows fit, so it comes first.
      if (!readSnapshot().canWrite && !(await offerPlans({ reason: 'lapsed' }))) return;
      // Lets the spinner show before thousands of objects are made.
      await nextTurn();
      const change = await runInSlices(nextChange(before, roomIn(readSnapshot())));
      const saved = await save(withOutgrownResults(change, readSnapshot().classes));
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
    const isUndone = await undoSaves([...(record?.saves ?? [])].reverse());
    if (isUndone) setRecord(undefined);
    return isUndone;
  }

  return { record, room, canWrite, isSaving, advance, undo };
}
