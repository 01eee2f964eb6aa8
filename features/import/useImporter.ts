import { sumOf } from '@rowlark/core';
import { useState } from 'react';
import { useSnapshot, useSnapshotReader } from '../../context/account';
import { openPaywall, usePlanOffer } from '../../context/paywall';
import { useSave } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { useUndo } from '../../context/undo';
import { withOutgrownResults } from '../../services/classes';
import { nextTurn, runInSlices } from '../../services/async/steps';
import type { SaveResult } from '../../services/store/save';
import type { AccountSnapshot } from '../../services/store/snapshot';
import { afterSave, ledgerOf, nextJointChange, type ImportRecord } from './importChange';

export interface Importer {
  /** One for each class, once something has been saved. */
  records: ImportRecord[] | undefined;
  /** How many more objects the plan allows. */
  room: number;
  /** What a preview counts on. Without a subscription it is not the limit that keeps rows out. */
  previewRoom: number;
  isSaving: boolean;
  /** Saves as much more of an import as fits. */
  advance(records: ImportRecord[]): void;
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
  const [done, setDone] = useState<{ records: ImportRecord[]; saves: SaveResult[] }>();

  const { mutate: advance, isPending: isSaving } = useSoleMutation({
    async mutationFn(before: ImportRecord[]) {
      // The plan decides how many rows fit, so it comes first.
      if (!readSnapshot().canWrite && !(await offerPlans({ reason: 'lapsed' }))) return;
      // Lets the spinner show before thousands of objects are made.
      await nextTurn();
      const change = await runInSlices(nextJointChange(before, roomIn(readSnapshot())));
      const saved = await save(withOutgrownResults(change, readSnapshot().classes));
      if (!saved) return;

      const records = afterSave(before, saved.added);
      setDone((earlier) => ({ records, saves: [...(earlier?.saves ?? []), saved] }));
      // Rows past the cap are never handed to `save`, so it opens the paywall only if the room shrank meanwhile.
      const skipped = sumOf(records, (record) => ledgerOf(record).groups.pastCap.length);
      if (skipped > 0 && saved.skipped === 0) openPaywall({ reason: 'limit', added: saved.added, skipped });
    },
    // A record holds the whole file.
    gcTime: 0,
    throwOnError: true,
  });

  async function undo(): Promise<boolean> {
    const isUndone = await undoSaves([...(done?.saves ?? [])].reverse());
    if (isUndone) setDone(undefined);
    return isUndone;
  }

  return { records: done?.records, room, previewRoom: canWrite ? room : Infinity, isSaving, advance, undo };
}
