import type { ReactNode } from 'react';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, SIZES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Leaves out the circle behind the icon. */
  isBare?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isBare,
  tone = isBare ? 'secondary' : 'text',
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, !isBare && styles.circle]}
    >
      <Icon name={icon} size={21} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: palette.tonal },
}));
