import { useEffect, useMemo, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useIsScreenReaderOn } from '../../hooks/useIsScreenReaderOn';
import { MOTION_MS } from '../../theme';
import { AT_TOP, stanceAfter, type Stance } from './givingWay';

export interface GivingWay {
  /** From 0, with the controls in sight, to 1. */
  progress: SharedValue<number>;
  room: SharedValue<number>;
  measure(event: LayoutChangeEvent): void;
  follow(scroll: NativeScrollEvent): void;
  show(): void;
  /** For a list that starts afresh. */
  restart(): void;
  /** Keeps the controls away, however the list scrolls, until its result is called. */
  makeRoom(): () => void;
}

/** Moves the header's controls away while a list scrolls down. It renders nothing again to do so. */
export function useGivingWay(isInUse: boolean): GivingWay {
  const mustStay = useIsScreenReaderOn() || isInUse;
  const progress = useSharedValue(0);
  const room = useSharedValue(0);
  const now = useRef({ stance: AT_TOP, room: 0, movesUntil: 0, mustStay, mustGo: false });

  const givingWay = useMemo((): GivingWay => {
    function take(stance: Stance): void {
      if (stance.isAway !== now.current.stance.isAway) {
        progress.set(withTiming(Number(stance.isAway), { duration: MOTION_MS.quick }));
        now.current.movesUntil = Date.now() + MOTION_MS.slow;
      }
      now.current.stance = stance;
    }
    return {
      progress,
      room,
      measure({ nativeEvent: { layout } }) {
        // In a browser a screen behind another has no height.
        if (layout.height > 0) room.set((now.current.room = layout.height));
      },
      follow({ contentOffset, contentSize, layoutMeasurement: { height } }) {
        if (height === 0 || now.current.mustGo) return;
        const reading = { offset: contentOffset.y, height, contentHeight: contentSize.height };
        const { stance, room: taken, movesUntil, mustStay: stays } = now.current;
        const next = stanceAfter(stance, reading, taken, Date.now() < movesUntil);
        take(stays ? { ...next, isAway: false } : next);
      },
      show: () => take({ ...now.current.stance, isAway: false }),
      restart: () => take(AT_TOP),
      makeRoom() {
        now.current.mustGo = true;
        take({ ...now.current.stance, isAway: true });
        return () => {
          now.current.mustGo = false;
          take(AT_TOP);
        };
      },
    };
  }, [progress, room]);

  useEffect(() => {
    now.current.mustStay = mustStay;
    if (mustStay) givingWay.show();
  }, [givingWay, mustStay]);

  return givingWay;
}
