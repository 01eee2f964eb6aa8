import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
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
  return <NativeText {...props} style={[styles[variant], { color }, isNumeric && styles.numeric, style]} />;
}

const styles = StyleSheet.create({ ...TEXT_STYLES, numeric: { fontVariant: ['tabular-nums'] } });
