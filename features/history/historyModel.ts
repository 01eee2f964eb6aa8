import { calendarDayAt, groupBy } from '@rowlark/core';
import type { HistoryEntry } from '../../services/history/entries';
import type { OpenConflict } from '../../services/store/types';

/** Something that the user did, and what has become of it. */
export interface Act {
  entry: HistoryEntry;
  state: 'done' | 'partlyUndone' | 'undone';
  /** The entries that took it back and still hold, newest first. Undoing them is Redo. */
  undoIds: string[];
}

export type HistoryItem =
  | { kind: 'allConflicts'; key: string }
  | { kind: 'conflict'; key: string; conflict: OpenConflict }
  | { kind: 'day'; key: string }
  | { kind: 'act'; key: string; act: Act; isFirst: boolean; isLast: boolean };

/** An undo shows as the state of what it took back, and has a line of its own only once that is no longer kept. */
export function actsOf(entries: readonly HistoryEntry[]): Act[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const byTarget = groupBy(entries, ({ undoes, classId }) =>
    undoes?.find((id) => byId.get(id)?.classId === classId),
  );
  const undosOf = ({ id }: HistoryEntry): HistoryEntry[] => byTarget.get(id) ?? [];
  return (byTarget.get(undefined) ?? []).map((entry) => {
    const holding = undosOf(entry).filter((undo) => undosOf(undo).every(({ isPartial }) => isPartial));
    const isWhole =
      holding.some(({ isPartial }) => !isPartial) && holding.every((undo) => undosOf(undo).length === 0);
    const state = holding.length === 0 ? 'done' : isWhole ? 'undone' : 'partlyUndone';
    return { entry, state, undoIds: holding.map(({ id }) => id) };
  });
}

export function layOutHistory(conflicts: readonly OpenConflict[], acts: readonly Act[]): HistoryItem[] {
  const items: HistoryItem[] = conflicts.length > 1 ? [{ kind: 'allConflicts', key: 'conflicts' }] : [];
  for (const conflict of conflicts)
    items.push({ kind: 'conflict', key: `conflict ${conflict.position}`, conflict });
  for (const [day, ofDay] of groupBy(acts, ({ entry }) => calendarDayAt(Date.parse(entry.savedAt)))) {
    items.push({ kind: 'day', key: day });
    for (const act of ofDay)
      items.push({
        kind: 'act',
        key: act.entry.id,
        act,
        isFirst: act === ofDay[0],
        isLast: act === ofDay.at(-1),
      });
  }
  return items;
}
