import { isComparable, type Value } from '@rowlark/core';
import { useEffect, useEffectEvent } from 'react';
import { useDrafts } from '../../../components/fields';
import { useSnapshotReader } from '../../../context/account';
import { useFormDraft } from '../../../context/formDrafts';
import { useSave } from '../../../context/save';
import type { Steps } from '../../../services/async/steps';
import type { Change } from '../../../services/store/save';
import { isSameCell, type Cell } from './cursor';
import {
  keptEntriesSchema,
  lockOf,
  problemOf,
  targetOf,
  valueOf,
  type Entry,
  type CellTarget,
} from './entries';
import { useSharedEntries } from './useSharedEntries';

export interface Entries {
  all: readonly Entry[];
  /** `seen` is the cell as the screen showed it. */
  enter(cell: Cell, seen: CellTarget, text: string): void;
  /** Lets the entry replace a value that came from elsewhere. */
  overrule(cell: Cell, newer: Value): void;
  discard(cell: Cell): void;
  /**
   * Undefined if the user has to mend the entry first. Otherwise it is stored in the background, so that typing can go
   * on in the next cell, and the promise says whether it was. One that was not stays among the entries.
   */
  submit(cell: Cell): Promise<boolean> | undefined;
}

/** Entries lie apart from the rows, which are recycled, and in a draft, which outlasts the table and the app. */
export function useEntries(classId: string): Entries {
  const drafts = useDrafts();
  const save = useSave();
  const readSnapshot = useSnapshotReader();
  const draft = useFormDraft(`/class/${classId}`, classId, keptEntriesSchema);

  function readTarget(cell: Cell): CellTarget | undefined {
    return targetOf(
      readSnapshot().classes.find(({ id }) => id === classId),
      cell,
    );
  }

  // The app can end after a save and before its entry is removed.
  const [all, shared] = useSharedEntries(classId, () =>
    (draft.restored ?? []).flatMap((entry) => {
      const target = readTarget(entry);
      const isStored = target && valueOf(entry, target, drafts) === target.stored;
      return isStored ? [] : { ...entry, wasInterrupted: entry.isSaving };
    }),
  );
  const entryAt = (cell: Cell): Entry | undefined => shared.read().find((entry) => isSameCell(entry, cell));

  function writeDraft(): void {
    draft.keep(() => {
      const content = keptEntriesSchema.parse(shared.read());
      const isMedia = (entry: Entry): boolean => {
        const target = readTarget(entry);
        return target !== undefined && !isComparable(target.property);
      };
      const mediaKeys = content.filter(isMedia).map(({ text }) => text);
      return content.length > 0 ? { content, mediaKeys } : undefined;
    });
  }

  function putInMemory(cell: Cell, entry: Entry | undefined): void {
    const others = shared.read().filter((other) => !isSameCell(other, cell));
    shared.write(entry ? [...others, entry] : others);
  }

  function put(cell: Cell, entry: Entry | undefined): void {
    putInMemory(cell, entry);
    writeDraft();
  }

  function amend(cell: Cell, patchOf: (entry: Entry) => Partial<Entry>): void {
    const entry = entryAt(cell);
    if (entry) putInMemory(cell, { ...entry, ...patchOf(entry) });
  }

  const overrule: Entries['overrule'] = (cell, value) =>
    amend(cell, ({ known }) => ({ known: [...known, value] }));

  async function store(submitted: Entry): Promise<boolean> {
    let isPlanned = false;
    let failure: string | undefined;
    // A sync can come between the check and the save's turn.
    function* plan(): Steps<Change> {
      const target = readTarget(submitted);
      const entry = { ...submitted, known: (entryAt(submitted) ?? submitted).known };
      if (!target || problemOf(entry, target, drafts)) return {};
      const value = valueOf(entry, target, drafts) ?? null;
      isPlanned = true;
      overrule(entry, value);
      return value === target.stored
        ? {}
        : { objects: [{ id: entry.objectId, values: { [entry.propertyId]: value } }] };
    }
    // Without the check of `canWrite`, each save that was waiting at a lapse would open the paywall again.
    const isStored =
      readSnapshot().canWrite &&
      Boolean(await save(plan, { showFailure: (message) => (failure = message) })) &&
      isPlanned;
    // If the text differs, the user has come back and entered something else, which stays.
    if (entryAt(submitted)?.text === submitted.text) {
      if (isStored) putInMemory(submitted, undefined);
      else amend(submitted, () => ({ isSaving: false, wasSubmitted: true, failure }));
    }
    // Writing the draft between saves would only hold up those that wait.
    if (!shared.read().some(({ isSaving }) => isSaving)) writeDraft();
    return isStored;
  }

  function submit(cell: Cell): Promise<boolean> | undefined {
    const entry = entryAt(cell);
    if (!entry) return Promise.resolve(true);
    const target = readTarget(cell);
    if (!target || lockOf(target, readSnapshot().canWrite)) return Promise.resolve(false);
    const hasProblem = problemOf(entry, target, drafts) !== undefined;
    put(cell, { ...entry, isSaving: !hasProblem, wasSubmitted: hasProblem, failure: undefined });
    return hasProblem ? undefined : shared.inTurn(() => store(entry));
  }

  const resume = useEffectEvent(() => {
    writeDraft();
    for (const entry of shared.read().filter(({ wasInterrupted }) => wasInterrupted)) {
      put(entry, { ...entry, isSaving: false, wasInterrupted: false });
      void submit(entry);
    }
  });
  useEffect(() => resume(), []);

  return {
    all,
    overrule,
    discard: (cell) => put(cell, undefined),
    enter({ objectId, propertyId }, { property, stored }, text) {
      const cell = { objectId, propertyId };
      const { known = [stored], wasSubmitted, isSaving } = entryAt(cell) ?? {};
      const isAsItWas = !isSaving && known.length === 1 && text === drafts.write(property, known[0] ?? null);
      put(cell, isAsItWas ? undefined : { ...cell, text, known, wasSubmitted });
    },
    submit,
  };
}
