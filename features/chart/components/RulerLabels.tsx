import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import type { SeriesLayout } from '../../../services/charts';

/** Ordinary text over the drawing: unlike SVG's, it gets a backing that fits and is shortened when it must be. */
export function RulerLabels({ layout: { rulers, plot, fontSize } }: { layout: SeriesLayout }): ReactNode {
  const styles = useStyles();
  return rulers.map(({ label, value, strip: { top, height, side, indent } }, index) => {
    const flexDirection = side === 'left' ? 'row' : 'row-reverse';
    const text = { variant: 'label', tone: 'error', numberOfLines: 1, allowFontScaling: false } as const;
    const size = { fontSize, lineHeight: height, flexShrink: 0 };
    return (
      <View
        key={index}
        style={[styles.strip, { flexDirection, top, left: plot.left, width: plot.right - plot.left }]}
      >
        <View style={[styles.indent, { maxWidth: indent }]} />
        <View testID="chart-ruler-label" style={styles.backing}>
          {label ? (
            <Text {...text} style={[size, styles.name]}>
              {label}
            </Text>
          ) : null}
          <Text {...text} style={size}>
            {value}
          </Text>
        </View>
      </View>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  strip: { position: 'absolute' },
  indent: { flexGrow: 1 },
  backing: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
    // Marks behind a label still show through.
    backgroundColor: `${palette.card}CC`,
  },
  name: { flexShrink: 1 },
}));
