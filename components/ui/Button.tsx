import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { usePalette } from '../../context/appearance';
import { CORNERS, FONTS, SIZES, TEXT_GROWTH, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { memoWithHandlers } from './memoWithHandlers';

const LOOKS = {
  filled: { fill: 'primary', ink: 'onPrimary' },
  tonal: { fill: 'primaryTint', ink: 'onPrimaryTint' },
  plain: { fill: undefined, ink: 'primary' },
  danger: { fill: undefined, ink: 'error' },
} satisfies Record<string, { fill: Tone | undefined; ink: Tone }>;

interface Props {
  label: string;
  /** Until a promise that it returns has settled, the button takes no other press. */
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone would be unclear. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoWithHandlers(function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const { fill, ink } = LOOKS[look];
  const isAtWork = useRef(false);

  function press(): void {
    if (isBusy || isAtWork.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isAtWork.current = true;
    void work.finally(() => (isAtWork.current = false));
  }

  const renderIcon = ({ color }: { color: string }): ReactNode =>
    icon && !isBusy ? (
      <Icon name={icon} size={18} color={color} />
    ) : (
      <ActivityIndicator aria-hidden color={color} />
    );
  return (
    <PaperButton
      {...props}
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill && palette[fill]}
      textColor={palette[ink]}
      icon={icon || isBusy ? renderIcon : undefined}
      onPress={press}
      style={[styles.pill, style]}
      contentStyle={fill ? styles.tall : styles.regular}
      labelStyle={[styles.label, fill && !icon && !isBusy && styles.roomy]}
      maxFontSizeMultiplier={TEXT_GROWTH.button}
    >
      {label}
    </PaperButton>
  );
});

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: CORNERS.pill },
  tall: { minHeight: 48 },
  regular: { minHeight: SIZES.target },
  label: { fontFamily: FONTS.bold, fontSize: 15, letterSpacing: 0 },
  roomy: { marginHorizontal: 18 },
});
