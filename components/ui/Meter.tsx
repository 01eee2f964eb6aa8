import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { themedStyles } from '../../hooks/themedStyles';
import type { Tone } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Progress, or how much of something is used. It is not animated, which would take time from the work that it shows. */
export function Meter({ label, fraction, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  // A share of nothing, as under a plan with no room, is no number.
  const percent = Math.ceil(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: palette.tonal },
  fill: { flex: 1, borderRadius: 3 },
}));
