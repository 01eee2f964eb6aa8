import { useEffect, useState } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { CollapsingControls } from './useCollapsingControls';

/** For the list that scrolls up and down: `<LongList key={scrolling.key} {...scrolling.props} />`. */
export interface Scrolling {
  key: number;
  /** It changes when other objects are asked for, or another order. */
  query: string;
  keepCollapsed: CollapsingControls['keepCollapsed'];
  props: Pick<
    ScrollViewProps,
    'onScroll' | 'onScrollBeginDrag' | 'keyboardShouldPersistTaps' | 'refreshControl'
  >;
}

/**
 * FlashList holds on to the first item in sight, which suits objects that arrive but not a new `query`.
 * The key starts a list afresh if it has been scrolled when the query changes.
 */
export function useScrolling(
  query: string,
  { follow, restart, keepCollapsed }: CollapsingControls,
): Scrolling {
  const refreshControl = usePullToRefresh();
  const [isScrolled, setScrolled] = useState(false);
  const [shown, setShown] = useState({ query, key: 0 });
  if (shown.query !== query) {
    setShown({ query, key: shown.key + Number(isScrolled) });
    setScrolled(false);
  }
  useEffect(() => restart(), [query, restart]);
  return {
    key: shown.key,
    query,
    keepCollapsed,
    props: {
      refreshControl,
      keyboardShouldPersistTaps: 'handled',
      onScrollBeginDrag: Keyboard.dismiss,
      onScroll({ nativeEvent }) {
        setScrolled(nativeEvent.contentOffset.y > 0);
        follow(nativeEvent);
      },
    },
  };
}
