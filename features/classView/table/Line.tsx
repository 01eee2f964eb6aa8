import type { ReactNode } from 'react';
import { Animated, Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { SIZES, TEXT_STYLES } from '../../../theme';
import type { ColumnPlace } from './columnPlaces';
import type { ColumnWindow } from './useSideways';

/** With the rule below it. */
export const LEAST_LINE_HEIGHT = SIZES.target + 1;

export const CELL_PADDING = 10;

// A browser would scroll what is merely hidden, to show a focused cell.
const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

/**
 * A phone drops a press that strays from where it measures the cell, and measures with the shift of the last drag. That
 * is out of date once the cursor has scrolled the table. A sideways drag still ends the press, by scrolling.
 */
export const ANYWHERE_SIDEWAYS = { left: 1e6, right: 1e6 };

interface Props {
  window: ColumnWindow;
  look: 'row' | 'selected' | 'band';
  /** Gives a keyed cell that takes `useCellFrame`'s style. */
  renderCell(place: ColumnPlace, isFrozen: boolean): ReactNode;
}

/** The header, a row or the totals: the frozen cell, and those in sight beside it. */
export function Line({ window, look, renderCell }: Props): ReactNode {
  const { frozen, drawn, scrollWidth, shift } = window;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const height = Math.max(LEAST_LINE_HEIGHT, Math.ceil(2 * TEXT_STYLES.caption.lineHeight * fontScale) + 8);
  return (
    <View style={[styles.line, styles[look], { height }]}>
      <View style={{ width: frozen.width }}>{renderCell(frozen, true)}</View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.strip, { width: scrollWidth, transform: [{ translateX: shift }] }]}>
          {drawn.map((place) => renderCell(place, false))}
        </Animated.View>
      </View>
    </View>
  );
}

export function useCellFrame({ left, width }: ColumnPlace, isFrozen: boolean): ViewStyle[] {
  const styles = useStyles();
  return [styles.cell, isFrozen ? styles.frozen : styles.scrolling, { left, width }];
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.hairline },
  row: { backgroundColor: palette.card },
  selected: { backgroundColor: palette.primaryTint },
  band: { backgroundColor: palette.tonal, borderBottomColor: palette.outline },
  viewport: { flex: 1, ...CLIPPED },
  strip: { flex: 1 },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: CELL_PADDING,
    overflow: 'hidden',
    outlineOffset: -2,
  },
  frozen: { paddingLeft: SIZES.margin, borderRightWidth: 2, borderRightColor: palette.outline },
  scrolling: { borderRightWidth: 1, borderRightColor: palette.hairline },
}));
