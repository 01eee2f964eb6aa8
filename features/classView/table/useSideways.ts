import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { Animated, Platform, type NativeScrollEvent, type ScrollView } from 'react-native';
import { columnsBetween, offsetShowing, type ColumnPlace, type ColumnPlaces } from './columnPlaces';

/** The columns that are drawn change at most once in this many points. */
const STEP = 80;
/** Drawn beyond either edge, since a phone scrolls on without waiting for JavaScript. */
const DRAW_DISTANCE = 160;

/** What each line of the table needs in order to draw its columns. */
export interface ColumnWindow {
  frozen: ColumnPlace;
  drawn: readonly ColumnPlace[];
  scrollWidth: number;
  shift: Animated.AnimatedMultiplication<number>;
}

export interface Sideways {
  scroller: RefObject<ScrollView | null>;
  offset: Animated.Value;
  onScroll(...event: unknown[]): void;
  window: ColumnWindow;
  reveal(propertyId: string): void;
}

export function useSideways(places: ColumnPlaces, endRoom: number): Sideways {
  const { frozen, others, scrollWidth, viewportWidth } = places;
  const scroller = useRef<ScrollView>(null);
  const [step, setStep] = useState(0);
  const [{ offset, shift, onScroll, latest }] = useState(() => {
    const value = new Animated.Value(0);
    const position = { x: 0 };
    return {
      offset: value,
      shift: Animated.multiply<number>(value, -1),
      latest: position,
      onScroll: Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: value } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener({ nativeEvent }) {
          position.x = nativeEvent.contentOffset.x;
          setStep(Math.floor(position.x / STEP));
        },
      }),
    };
  });

  const start = step * STEP;
  const [from, to] = columnsBetween(
    others,
    start - DRAW_DISTANCE,
    start + STEP + viewportWidth + DRAW_DISTANCE,
  );
  const window = useMemo(
    () => ({ frozen, drawn: others.slice(from, to), scrollWidth, shift }),
    [from, frozen, others, scrollWidth, shift, to],
  );

  const reveal = useCallback(
    (propertyId: string) => {
      const place = others.find(({ property }) => property.id === propertyId);
      if (!place) return;
      const x = offsetShowing(place.left, place.width + endRoom, latest.x, viewportWidth);
      if (x !== latest.x) scroller.current?.scrollTo({ x, animated: false });
    },
    [endRoom, latest, others, viewportWidth],
  );

  return { scroller, offset, onScroll, window, reveal };
}
