import { toggled, type DataObject } from '@rowlark/core';
import { useCallback, useMemo, useState } from 'react';
import { useSnapshot } from '../../context/account';
import type { Row } from '../../services/views';

export interface Selection {
  /** False while the account is read-only. */
  isAllowed: boolean;
  isActive: boolean;
  /** Only objects that are shown now, so that nothing out of sight is ever changed. */
  ids: ReadonlySet<string>;
  /** How many ticks the search or the filters hide. They count again once their objects show. */
  hiddenCount: number;
  /** Selects the rows, or unselects them if all are selected. It starts a selection if there is none. */
  toggle(rows: readonly Row[]): void;
  /** Removes every tick, the hidden ones too. */
  clear(): void;
  end(): void;
}

const NOTHING: ReadonlySet<string> = new Set();

const idsOf = (rows: readonly Row[]): string[] => rows.map(({ object }) => object.id);

export function useSelection(
  shown: readonly Row[],
  objects: readonly DataObject[],
  areStored: boolean,
): Selection {
  const [chosen, setChosen] = useState<ReadonlySet<string>>();
  const isAllowed = useSnapshot(({ canWrite }) => canWrite) && areStored;
  const isActive = isAllowed && chosen !== undefined;
  const ids = useMemo(
    () => (chosen ? new Set(idsOf(shown).filter((id) => chosen.has(id))) : NOTHING),
    [chosen, shown],
  );
  const hiddenCount = useMemo(
    () => (chosen ? objects.filter(({ id }) => chosen.has(id) && !ids.has(id)).length : 0),
    [chosen, ids, objects],
  );
  const toggle = useCallback(
    (rows: readonly Row[]) =>
      setChosen((before = NOTHING) => (isAllowed ? toggled(before, idsOf(rows)) : undefined)),
    [isAllowed],
  );
  const clear = useCallback(() => setChosen(NOTHING), []);
  const end = useCallback(() => setChosen(undefined), []);

  return useMemo(
    () => ({ isAllowed, isActive, ids, hiddenCount, toggle, clear, end }),
    [isAllowed, isActive, ids, hiddenCount, toggle, clear, end],
  );
}
