import { useEffect, useMemo, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useIsScreenReaderOn } from '../../hooks/useIsScreenReaderOn';
import { MOTION_MS } from '../../theme';
import { AT_TOP, stateAfterScroll, type CollapseState } from './collapseOnScroll';

export interface CollapsingControls {
  /** From 0, with the controls in sight, to 1. */
  progress: SharedValue<number>;
  height: SharedValue<number>;
  measure(event: LayoutChangeEvent): void;
  follow(scroll: NativeScrollEvent): void;
  show(): void;
  /** For a list that starts afresh. */
  restart(): void;
  /** However the list scrolls, until the returned function is called. */
  keepCollapsed(): () => void;
}

/** Collapses the header's controls while a list scrolls down. It renders nothing again to do so. */
export function useCollapsingControls(areInUse: boolean): CollapsingControls {
  const mustShow = useIsScreenReaderOn() || areInUse;
  const progress = useSharedValue(0);
  const height = useSharedValue(0);
  const latest = useRef({ state: AT_TOP, height: 0, animationEndsAt: 0, mustShow, mustCollapse: false });

  const controls = useMemo((): CollapsingControls => {
    function moveTo(state: CollapseState): void {
      if (state.isCollapsed !== latest.current.state.isCollapsed) {
        progress.set(withTiming(Number(state.isCollapsed), { duration: MOTION_MS.quick }));
        latest.current.animationEndsAt = Date.now() + MOTION_MS.slow;
      }
      latest.current.state = state;
    }
    return {
      progress,
      height,
      measure({ nativeEvent: { layout } }) {
        // In a browser a screen behind another has no height.
        if (layout.height === 0) return;
        latest.current.height = layout.height;
        height.set(layout.height);
      },
      follow({ contentOffset, contentSize, layoutMeasurement: list }) {
        const { current } = latest;
        if (list.height === 0 || current.mustCollapse) return;
        const position = { offset: contentOffset.y, height: list.height, contentHeight: contentSize.height };
        const isMoving = Date.now() < current.animationEndsAt;
        const next = stateAfterScroll(current.state, position, current.height, isMoving);
        moveTo(current.mustShow ? { ...next, isCollapsed: false } : next);
      },
      show: () => moveTo({ ...latest.current.state, isCollapsed: false }),
      restart: () => moveTo(AT_TOP),
      keepCollapsed() {
        latest.current.mustCollapse = true;
        moveTo({ ...latest.current.state, isCollapsed: true });
        return () => {
          latest.current.mustCollapse = false;
          moveTo(AT_TOP);
        };
      },
    };
  }, [height, progress]);

  useEffect(() => {
    latest.current.mustShow = mustShow;
    if (mustShow) controls.show();
  }, [controls, mustShow]);

  return controls;
}
