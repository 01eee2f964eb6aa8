import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette } from '../../context/appearance';
import { themedStyles } from '../../hooks/themedStyles';
import type { Tone } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Progress, or how much of something is used. */
export function Meter({ label, fraction, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const color = usePalette()[tone];
  const percent = Math.ceil(Math.min(fraction, 1) * 100);
  return (
    // In a browser, Paper's bar is as tall as its parent.
    <View>
      <ProgressBar
        aria-label={label}
        aria-valuenow={percent}
        progress={percent / 100}
        color={color}
        style={styles.track}
        fillStyle={styles.fill}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: palette.tonal },
  fill: { borderRadius: 3 },
}));
