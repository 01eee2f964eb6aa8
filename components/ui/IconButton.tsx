import type { ReactNode } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, SIZES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { memoWithHandlers } from './memoWithHandlers';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Leaves out the circle behind the icon. */
  isBare?: boolean;
  disabled?: boolean;
}

export const IconButton = memoWithHandlers(function IconButton({
  icon,
  label,
  onPress,
  isBare,
  tone = isBare ? 'secondary' : 'text',
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} size={21} tone={tone} />}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      // Paper's own would reach into the button beside it.
      hitSlop={0}
      style={[styles.target, !isBare && styles.circle, disabled && styles.disabled]}
      contentStyle={styles.content}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  target: { width: SIZES.target, height: SIZES.target, margin: 0, borderRadius: CORNERS.pill },
  // Paper clips the button, and a keyboard's focus ring with it unless that lies inside.
  content: { borderRadius: CORNERS.pill, outlineOffset: -2 },
  circle: { backgroundColor: palette.tonal },
  disabled: { opacity: 0.45 },
}));
