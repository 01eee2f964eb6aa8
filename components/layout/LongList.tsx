import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
  type RefObject,
} from 'react';
import { Freeze } from 'react-freeze';
import { Platform, View, type ViewProps } from 'react-native';

/** Tab follows the document, where recycled cells lie in any order. Moving the focused one would blur it. */
function sortCellsForTab({ key, currentTarget: focused }: KeyboardEvent<HTMLElement>): void {
  if (key !== 'Tab') return;
  const cells = Array.from(focused.parentElement?.children ?? []) as HTMLElement[];
  const place = cells.sort((a, b) => a.offsetTop - b.offsetTop).indexOf(focused);
  focused.before(...cells.slice(0, place));
  focused.after(...cells.slice(place + 1));
}

/** Left alone, FlashList fills its first screen two rows at a time, and lays the screen out again for each pair. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

const TAB_ORDER: object = Platform.OS === 'web' ? { onKeyDown: sortCellsForTab } : {};

/**
 * A browser reports a cell's size a moment late, and FlashList throws if the list has shrunk past that cell by
 * then. So the report goes to the cell as it is now, or nowhere.
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} {...TAB_ORDER} onLayout={(event) => report.current?.(event)} />;
}

/** A FlashList that is safe in a browser too. */
export function LongList<T>({
  ref,
  ...props
}: FlashListProps<T> & { ref?: RefObject<FlashListRef<T> | null> }): ReactNode {
  // There a screen behind another has no layout. Finding every row 0 points tall, the list would draw them all.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const ownRef = useRef<FlashListRef<T>>(null);
  const list = ref ?? ownRef;
  useEffect(() => {
    // A scroll that ended while the list was hidden reported the top, so the rows in sight would be missing.
    if (Platform.OS === 'web' && !isHidden)
      list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isHidden, list]);
  return (
    <Freeze freeze={isHidden}>
      <FlashList CellRendererComponent={Cell} overrideProps={FIRST_BATCH} {...props} ref={list} />
    </Freeze>
  );
}
