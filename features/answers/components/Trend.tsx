import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../context/appearance';
import type { AnswerOutcome } from '../../../services/answers';
import { barHeights } from '../barHeights';

const HEIGHT = 32;
const STUB = 3;

/** A few bars, the latest in full colour. Their room is kept before they come, or the caption would wrap anew. */
export function Trend({ outcome, color }: { outcome: AnswerOutcome | undefined; color: string }): ReactNode {
  const { error } = usePalette();
  if (!outcome?.trend.length) return <View style={styles.bars} />;
  const { trend, isLevel } = outcome;
  return (
    <View testID="trend" style={styles.bars}>
      {barHeights(outcome).map((height, at) => (
        <View
          key={at}
          style={[
            styles.bar,
            at < trend.length - 1 && styles.earlier,
            {
              height: Math.max(STUB, height * HEIGHT),
              backgroundColor: !isLevel && (trend[at] ?? 0) < 0 ? error : color,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    width: 81,
    height: HEIGHT,
    marginBottom: 3,
    justifyContent: 'flex-end',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { width: 9, borderRadius: 3 },
  earlier: { opacity: 0.35 },
});
