import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ListItem } from '../listModel';
import { offsetShowing } from './columnPlaces';
import type { Editing } from './useEditing';
import type { Sideways } from './useSideways';

/** Brings the cursor's cell into sight when it moves, and when the editor or the keyboard changes the list's height. */
export function useReveal(
  list: RefObject<FlashListRef<ListItem> | null>,
  listHeight: number,
  { cursor, cursorIndex, headerIndices, isOpen }: Editing,
  sideways: Sideways,
): void {
  const reveal = useEffectEvent(() => {
    const rows = list.current;
    if (!cursor || !rows || cursorIndex < 0 || listHeight === 0) return;
    sideways.reveal(cursor.propertyId);
    const row = rows.getLayout(cursorIndex);
    if (!row) return;
    const header = isOpen ? undefined : headerIndices.findLast((index) => index < cursorIndex);
    const stuckHeight = header === undefined ? 0 : (rows.getLayout(header)?.height ?? 0);
    const current = rows.getAbsoluteLastScrollOffset();
    const start = rows.getFirstItemOffset() + row.y - stuckHeight;
    const offset = offsetShowing(start, stuckHeight + row.height, current, listHeight);
    if (offset !== current) rows.scrollToOffset({ offset, animated: false });
  });
  const heightWhileOpen = isOpen && listHeight;
  useEffect(() => reveal(), [cursor, heightWhileOpen]);
}
