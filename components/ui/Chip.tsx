import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, SIZES, tintIn } from '../../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { memoWithHandlers } from './memoWithHandlers';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** Tints the chip. A radio or checkbox reports it as its state. */
  isChosen?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** A stored colour. It shows as a dot, and as the tint once the chip is chosen. */
  color?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** Looks 34 points tall, within a target of 44. Paper's chip cannot tell a browser whether it is chosen. */
export const Chip = memoWithHandlers(function Chip({
  label,
  onPress,
  isChosen = false,
  role = 'button',
  color,
  leading,
  trailingIcon,
  accessibilityLabel,
}: Props): ReactNode {
  const styles = useStyles();
  const tone = isChosen ? 'onPrimaryTint' : 'secondary';
  const { scheme } = useAppearance();
  const tint = color && isChosen ? tintIn(scheme, color) : undefined;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isChosen && styles.chosen,
          tint && { backgroundColor: tint.fill, borderColor: tint.edge },
        ]}
      >
        {tint ? <Icon name="checkmark" size={14} color={tint.ink} /> : null}
        {color && !tint ? <ColorDot color={color} /> : null}
        {leading}
        {label ? (
          <Text
            variant="label"
            tone={tone}
            numberOfLines={1}
            style={[styles.label, tint && { color: tint.ink }]}
          >
            {label}
          </Text>
        ) : null}
        {trailingIcon ? <Icon name={trailingIcon} size={16} tone={tone} /> : null}
      </View>
    </Touchable>
  );
});

export function ChipRow({ style, ...props }: PropsWithChildren<ViewProps>): ReactNode {
  return <View {...props} style={[useStyles().row, style]} />;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: SIZES.target, maxWidth: '100%', justifyContent: 'center', borderRadius: CORNERS.pill },
  chip: {
    minHeight: 34,
    minWidth: SIZES.target,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: CORNERS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.primaryTint, borderColor: palette.primaryTint },
  label: { flexShrink: 1 },
}));
