import { calendarDayAt, groupBy } from '@rowlark/core';
import type { HistoryEntry } from '../../services/history/entries';
import type { OpenConflict } from '../../services/store/types';

/** Something that the user did, and what has become of it. */
export interface ListedEntry {
  entry: HistoryEntry;
  state: 'done' | 'partlyUndone' | 'undone';
  /** The entries that took it back and still hold, newest first. Undoing them is Redo. */
  undoIds: string[];
}

export type HistoryItem =
  | { kind: 'allConflicts'; key: string }
  | { kind: 'conflict'; key: string; conflict: OpenConflict }
  | { kind: 'day'; key: string }
  | { kind: 'entry'; key: string; listed: ListedEntry; isFirst: boolean; isLast: boolean };

/** An Undo is not listed: it marks the entry that it took back as undone. Only if that has expired is it listed itself. */
export function listedEntriesOf(entries: readonly HistoryEntry[]): ListedEntry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const byTarget = groupBy(entries, ({ undoes, classId }) =>
    undoes?.find((id) => byId.get(id)?.classId === classId),
  );
  const undosOf = ({ id }: HistoryEntry): HistoryEntry[] => byTarget.get(id) ?? [];
  const isRedone = (undo: HistoryEntry): boolean => undosOf(undo).some(({ isPartial }) => !isPartial);

  function stateAfter(undos: readonly HistoryEntry[]): ListedEntry['state'] {
    if (undos.length === 0) return 'done';
    const wasUndoneWhole = undos.some(({ isPartial }) => !isPartial);
    const isPartlyRedone = undos.some((undo) => undosOf(undo).length > 0);
    return wasUndoneWhole && !isPartlyRedone ? 'undone' : 'partlyUndone';
  }

  const withoutTarget = byTarget.get(undefined) ?? [];
  return withoutTarget.map((entry) => {
    const undos = undosOf(entry).filter((undo) => !isRedone(undo));
    return { entry, state: stateAfter(undos), undoIds: undos.map(({ id }) => id) };
  });
}

export function layOutHistory(
  conflicts: readonly OpenConflict[],
  listedEntries: readonly ListedEntry[],
): HistoryItem[] {
  const items: HistoryItem[] = conflicts.length > 1 ? [{ kind: 'allConflicts', key: 'conflicts' }] : [];
  for (const conflict of conflicts)
    items.push({ kind: 'conflict', key: `conflict ${conflict.position}`, conflict });
  for (const [day, ofDay] of groupBy(listedEntries, ({ entry }) =>
    calendarDayAt(Date.parse(entry.savedAt)),
  )) {
    items.push({ kind: 'day', key: day });
    for (const listed of ofDay)
      items.push({
        kind: 'entry',
        key: listed.entry.id,
        listed,
        isFirst: listed === ofDay[0],
        isLast: listed === ofDay.at(-1),
      });
  }
  return items;
}
