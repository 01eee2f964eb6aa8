import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ListItem } from '../listModel';
import { offsetShowing } from './columnPlaces';
import type { Editing } from './useEditing';
import type { Sideways } from './useSideways';

/** Brings the cursor's cell into sight when it moves, and keeps it there when the editor or the keyboard takes room. */
export function useReveal(
  list: RefObject<FlashListRef<ListItem> | null>,
  listHeight: number,
  { cursor, cursorIndex, headerIndices, isOpen }: Editing,
  sideways: Sideways,
): void {
  const tallest = useRef(0);
  const reveal = useEffectEvent((hasMoved: boolean) => {
    tallest.current = Math.max(tallest.current, listHeight);
    const rows = list.current;
    if (!cursor || !rows || cursorIndex < 0 || listHeight === 0) return;
    if (hasMoved) sideways.reveal(cursor.propertyId);
    const row = rows.getLayout(cursorIndex);
    if (!row) return;
    const header = isOpen ? undefined : headerIndices.findLast((index) => index < cursorIndex);
    const stuckHeight = header === undefined ? 0 : (rows.getLayout(header)?.height ?? 0);
    const current = rows.getAbsoluteLastScrollOffset();
    const start = rows.getFirstItemOffset() + row.y - stuckHeight;
    const offset = offsetShowing(start, stuckHeight + row.height, current, listHeight);
    // The header changes the height too, while the user scrolls away from the cell.
    const isCovered = offset > current && start < current + tallest.current;
    if (hasMoved ? offset !== current : isOpen && isCovered) rows.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => reveal(true), [cursor]);
  useEffect(() => reveal(false), [listHeight]);
}
