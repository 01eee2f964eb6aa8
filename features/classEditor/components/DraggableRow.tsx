import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { SIZES } from '../../../theme';
import type { Dragging, DropEdge } from '../useDragging';

export interface DraggableRowProps {
  id: string;
  dragging: Dragging;
  /** Where another row is about to land. */
  dropEdge: DropEdge | undefined;
}

/** The handle is for fingers and the mouse. The row's menu does the same for keyboards and screen readers. */
export function DraggableRow({
  id,
  dragging,
  dropEdge,
  children,
}: PropsWithChildren<DraggableRowProps>): ReactNode {
  const styles = useStyles();
  const distance = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: distance.get() }],
    zIndex: distance.get() === 0 ? 0 : 1,
    opacity: distance.get() === 0 ? 1 : 0.8,
  }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Sooner than the screen starts to scroll.
        .minDistance(2)
        .onUpdate(({ translationY }) => {
          distance.set(translationY);
          dragging.hover(id, translationY);
        })
        .onEnd(({ translationY }, isDropped) => {
          distance.set(0);
          dragging.drop(id, isDropped ? translationY : 0);
        }),
    [distance, dragging, id],
  );
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => dragging.measure(id, nativeEvent.layout.height)}
      style={[styles.row, lifted]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="reorder-two-outline" size={22} tone="muted" />
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
      {dropEdge ? <View style={[styles.dropMark, { [dropEdge]: -1 }]} /> : null}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The targets at both ends reach into the screen's margins, which leaves the name more room.
  row: { flexDirection: 'row', paddingVertical: 4, marginHorizontal: -12 },
  handle: {
    width: SIZES.target,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  content: { flex: 1 },
  dropMark: { position: 'absolute', left: 12, right: 12, height: 2, backgroundColor: palette.primary },
}));
