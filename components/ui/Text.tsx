import type { ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '../../context/appearance';
import { TEXT_STYLES, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
  /** Gives digits equal widths, so that numbers line up. */
  isNumeric?: boolean;
}

export function Text({ variant = 'body', tone = 'text', isNumeric, style, ...props }: Props): ReactNode {
  const color = usePalette()[tone];
  // On a phone only a View knows aria-live.
  const liveRegion = Platform.OS === 'android' && props['aria-live'] ? 'polite' : undefined;
  return (
    <NativeText
      {...props}
      accessibilityLiveRegion={liveRegion}
      style={[styles.base, styles[variant], { color }, isNumeric && styles.numeric, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // As on a phone. A browser would let one long word push its neighbours off the screen.
  base: { minWidth: 0 },
  numeric: { fontVariant: ['tabular-nums'] },
});
