import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../services/charts';

/** Lies over a drawing, takes its taps and speaks for it. Marks are too small to be targets themselves. */
export function TapArea({ summary, onTap }: { summary: string; onTap(point: Point): void }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })}
      style={[StyleSheet.absoluteFill, styles.area]}
    />
  );
}

const styles = StyleSheet.create({ area: { cursor: 'pointer' } });
