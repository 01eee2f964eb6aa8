import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { MOTION_MS } from '../../theme';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface Zoom {
  gesture: ComposedGesture;
  onLayout(event: LayoutChangeEvent): void;
  transform: AnimatedStyle<ViewStyle>;
  zoomBy(factor: number): void;
}

type Pose = { scale: number; x: number; y: number };

/** Pinch, drag and double tap, for content that fills its window and must never leave it. */
export function useZoom(): Zoom {
  const centre = useSharedValue({ x: 0, y: 0 });
  const pose = useSharedValue<Pose>({ scale: 1, x: 0, y: 0 });

  const confined = ({ scale, x, y }: Pose): Pose => {
    'worklet';
    const [roomX, roomY] = [centre.get().x * (scale - 1), centre.get().y * (scale - 1)];
    return { scale, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) };
  };

  /** The point under the fingers stays where it is. */
  const zoomedAt = (factor: number, focusX: number, focusY: number): Pose => {
    'worklet';
    const { scale: before, x, y } = pose.get();
    const scale = clamp(before * factor, 1, MAX_SCALE);
    const [fixedX, fixedY] = [focusX - centre.get().x, focusY - centre.get().y];
    return confined({
      scale,
      x: fixedX + ((x - fixedX) * scale) / before,
      y: fixedY + ((y - fixedY) * scale) / before,
    });
  };

  const glideTo = (target: Pose): void => {
    'worklet';
    pose.set(withTiming(target, { duration: MOTION_MS.quick }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    pose.set(zoomedAt(scaleChange, focalX, focalY)),
  );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = pose.get();
      pose.set(confined({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => glideTo(zoomedAt(pose.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    onLayout: ({ nativeEvent: { layout } }) => centre.set({ x: layout.width / 2, y: layout.height / 2 }),
    transform: useAnimatedStyle(() => {
      const { scale, x, y } = pose.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomBy: (factor) => glideTo(zoomedAt(factor, centre.get().x, centre.get().y)),
  };
}
