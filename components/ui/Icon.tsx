import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { usePalette } from '../../context/appearance';
import type { Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a colour that the user chose. It overrides `tone`. */
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'secondary', color }: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
});
