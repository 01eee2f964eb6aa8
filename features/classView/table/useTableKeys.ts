import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type KeyboardEvent, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { ListItem } from '../listModel';
import type { Move } from './cursor';
import type { Editing } from './useEditing';

const ARROWS: Record<string, Move> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

/** The keys that the table takes from the focused element, which needs the others itself. */
function keysTakenFrom(
  focused: HTMLElement,
  table: HTMLElement,
  rows: HTMLElement | undefined,
): readonly string[] {
  if (focused === rows) return [...Object.keys(ARROWS), 'Enter', ' ', 'Tab', 'Escape'];
  if (focused.tagName === 'INPUT') return ['ArrowUp', 'ArrowDown', 'Tab', 'Escape'];
  if (focused.tagName === 'TEXTAREA') return ['Tab', 'Escape'];
  // A field of chips or stars is focused by its frame, from which Tab leads to them.
  if (!focused.role) return [...Object.keys(ARROWS), 'Enter', 'Escape'];
  const isLast = Array.from(table.querySelectorAll('[tabindex="0"]')).at(-1) === focused;
  return [...Object.keys(ARROWS), 'Escape', ...(isLast ? ['Tab'] : [])];
}

/** False leaves the key to the browser, so that Tab can leave the table. */
function handleKey({ key, shiftKey }: KeyboardEvent, editing: Editing): boolean {
  const { cursor, isOpen } = editing;
  if (key === 'Tab') {
    const hasMoved = cursor !== undefined && editing.move(shiftKey ? 'left' : 'right');
    if (isOpen && !hasMoved) editing.finish();
    return hasMoved || isOpen;
  }
  if (key === 'Escape') editing.cancel();
  else if (ARROWS[key] || !cursor) editing.move(ARROWS[key] ?? 'down');
  else if (isOpen) editing.next();
  else editing.press(cursor);
  return true;
}

/** For the view around the table and its editor. Only a browser reports keys outside a text field. */
export function useTableKeys(
  editing: Editing,
  list: RefObject<FlashListRef<ListItem> | null>,
): object | undefined {
  const { cursor, hasField } = editing;
  useEffect(() => {
    if (Platform.OS === 'web' && cursor && !hasField) list.current?.getScrollableNode()?.focus();
  }, [cursor, hasField, list]);

  if (Platform.OS !== 'web') return undefined;
  return {
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
      const focused = event.target as HTMLElement;
      // React passes on the keys of a dialog that was opened from here.
      const isOurs = event.currentTarget.contains(focused) && !event.nativeEvent.isComposing;
      if (!isOurs || event.altKey || event.ctrlKey || event.metaKey) return;
      const rows = list.current?.getScrollableNode();
      if (keysTakenFrom(focused, event.currentTarget, rows).includes(event.key)) {
        if (!handleKey(event, editing)) return;
        event.preventDefault();
        event.stopPropagation();
      } else if (focused === rows && cursor && event.key.length === 1) {
        // The field takes the focus before the browser writes the character.
        editing.open(cursor);
      }
    },
  };
}
