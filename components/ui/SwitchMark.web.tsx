import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS } from '../../theme';

/** A browser has no switch of its own. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 50,
    padding: 2,
    borderWidth: 2,
    borderRadius: CORNERS.pill,
    borderColor: palette.muted,
    backgroundColor: palette.tonal,
  },
  trackOn: { borderColor: palette.primary, backgroundColor: palette.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.muted,
    transform: [{ scale: 0.7 }],
  },
  thumbOn: { backgroundColor: palette.onPrimary, transform: [{ translateX: 20 }] },
}));
