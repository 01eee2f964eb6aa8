import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/**
 * FlashList holds on to the first item in sight, which suits objects that arrive but not a new `query`.
 * The key starts a list afresh if it has been scrolled when the query changes.
 */
export function useRestartAtTop(query: string): { key: number; onScroll: ScrollViewProps['onScroll'] } {
  const [isScrolled, setScrolled] = useState(false);
  const [shown, setShown] = useState({ query, key: 0 });
  if (shown.query !== query) {
    setShown({ query, key: shown.key + Number(isScrolled) });
    setScrolled(false);
  }
  return { key: shown.key, onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0) };
}
