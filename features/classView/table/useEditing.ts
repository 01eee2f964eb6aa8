import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import type { LayoutProps } from '../layoutProps';
import { rowOf, type ListLines } from '../listModel';
import { useClassRoutes } from '../useClassRoutes';
import { isTick } from './cellKinds';
import { cellBeyond, indexOfCursor, neighbourOf, type Cursor, type Move } from './cursor';
import { lockOf, targetOf, type CellTarget } from './entries';
import { layOutTable } from './tableLines';
import { useEntries, type Entries } from './useEntries';
import { useHeldGroups } from './useHeldGroups';

export interface Editing extends ListLines {
  latestOf: LayoutProps['latestOf'];
  entries: Entries;
  cursor: Cursor | undefined;
  /** Of the cursor's row among the items, or -1. */
  cursorIndex: number;
  /** Whether the cursor's cell is open in the editor. */
  isOpen: boolean;
  /** The open cell. */
  target: CellTarget | undefined;
  /** The open cell can be changed. */
  hasField: boolean;
  /** Opens a cell, or toggles its tick. It keeps its identity. */
  press(cell: Cursor): void;
  open(cell: Cursor): void;
  /** False at the table's edge. Without a cursor, it starts at the first cell. */
  move(move: Move): boolean;
  /** Down, or done after the last row. */
  next(): void;
  finish(): void;
  /** Closes the editor without saving, or else takes the cursor away. */
  cancel(): void;
  openObject(): Promise<void>;
}

/** The cursor and its editor. Whatever leaves an open cell saves it first, and stays if its entry has a problem. */
export function useEditing(props: LayoutProps, propertyIds: readonly string[]): Editing {
  const { dataClass, view, result, folds, selection, actions } = props;
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const routes = useClassRoutes(dataClass.id);
  const entries = useEntries(dataClass.id);
  const [place, setPlace] = useState<{ cursor?: Cursor; isOpen: boolean }>({ isOpen: false });
  const { cursor } = place;
  // The editor closes when its object or its property is deleted.
  const target = useMemo(
    () => (place.cursor && place.isOpen ? targetOf(dataClass, place.cursor) : undefined),
    [dataClass, place],
  );
  const isOpen = target !== undefined;
  const { groups, deletedIds, latestOf, hold } = useHeldGroups(props, isOpen);

  const foldedIds = result.columns[0] ? folds.ids : undefined;
  const { items, headerIndices } = useMemo(
    () => layOutTable(groups, foldedIds, deletedIds),
    [deletedIds, foldedIds, groups],
  );
  const cursorIndex = useMemo(
    () => (cursor ? indexOfCursor(items, groups, cursor) : -1),
    [cursor, groups, items],
  );

  const submit = (): Promise<boolean> | undefined =>
    cursor && isOpen ? entries.submit(cursor) : Promise.resolve(true);

  function goTo(next: Cursor | undefined, opens: boolean): boolean {
    if (opens && actions.refuseChange) {
      actions.refuseChange();
      return false;
    }
    const mayLeave = submit() !== undefined;
    if (opens || isOpen) hold();
    // A new object either way, which brings the cell into sight and the focus to its field.
    const cell = mayLeave ? next : cursor;
    setPlace({ cursor: cell && { ...cell }, isOpen: mayLeave ? opens : isOpen });
    return mayLeave;
  }

  function press(cell: Cursor): void {
    const pressed = targetOf(dataClass, cell);
    const toggles = pressed && isTick(pressed.property) && !lockOf(pressed, canWrite);
    const hasMoved = goTo(cell, !toggles);
    if (!hasMoved || !toggles) return;
    hold();
    actions.changeValue(pressed.object, pressed.property, (stored) => (stored ? 0 : 1));
  }

  function move(direction: Move): boolean {
    const next =
      cursor && (isOpen || cursorIndex >= 0)
        ? neighbourOf(cursor, cursorIndex, direction, { items, propertyIds })
        : cellBeyond(items, -1, 1, propertyIds[0] ?? '');
    if (next) goTo(next, isOpen);
    return next !== undefined;
  }

  async function leave(): Promise<void> {
    const saving = submit();
    setPlace({ isOpen: false });
    if (await saving) return;
    const property = dataClass.properties.find(({ id }) => id === cursor?.propertyId);
    if (property) toast({ message: t('table.unsaved.left', { property: property.name }) });
  }

  const latest = useRef({ press, leave });
  useLayoutEffect(() => {
    latest.current = { press, leave };
  });
  // The cleanup leaves the open cell: for another screen or layout, and, since `setting` changes then, for another view
  // or the start of a selection.
  const setting = `${view.id} ${selection.isActive}`;
  useFocusEffect(useCallback(() => () => void (setting && latest.current.leave()), [setting]));

  return {
    items,
    headerIndices,
    latestOf,
    entries,
    cursor,
    cursorIndex,
    isOpen,
    target,
    hasField: isOpen && !lockOf(target, canWrite),
    press: useCallback((cell) => latest.current.press(cell), []),
    open: (cell) => void goTo(cell, true),
    move,
    next() {
      if (!move('down')) goTo(cursor, false);
    },
    finish: () => void goTo(cursor, false),
    cancel() {
      if (cursor && isOpen) entries.discard(cursor);
      setPlace({ cursor: isOpen ? cursor : undefined, isOpen: false });
    },
    async openObject() {
      // The form must open on the saved value.
      if (!cursor || !(await submit())) return;
      const item = items[cursorIndex];
      if (item?.kind === 'row') actions.open(rowOf(item), item.group.key);
      else routes.openObject(cursor.objectId);
    },
  };
}
