import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { LEAST_LINE_HEIGHT } from './Line';
import type { Sideways } from './useSideways';

const STICKY: object = { position: 'sticky', left: 0 };

/**
 * The system's own scroll view, whose content stays where it is. Each `Line` in it shifts its own columns, so the
 * frozen one has nothing to catch up with, and the list keeps its scroll bar and its pull to refresh in sight.
 * A phone holds the content in place on the UI thread, as it does a sticky header.
 */
export function SidewaysScroller({
  sideways: { scroller, offset, onScroll, window },
  width,
  children,
}: PropsWithChildren<{ sideways: Sideways; width: number }>): ReactNode {
  const inPlace = Platform.OS === 'web' ? STICKY : { transform: [{ translateX: offset }] };
  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={onScroll}
      style={styles.scroller}
      contentContainerStyle={{ width: Math.max(window.frozen.width + window.scrollWidth, width) }}
    >
      <Animated.View style={[{ width }, inPlace]}>{children}</Animated.View>
    </Animated.ScrollView>
  );
}

// However tall the editor below it is, the header, the open cell and the totals show.
const styles = StyleSheet.create({ scroller: { flex: 1, minHeight: 3 * LEAST_LINE_HEIGHT } });
