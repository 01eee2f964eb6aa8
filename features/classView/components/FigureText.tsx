import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../../../components/ui';
import { useAccent } from '../../../hooks/useAccent';
import type { Figure } from '../../../services/views';
import { TEXT_STYLES } from '../../../theme';

interface Props {
  figure: Figure;
  variant: keyof typeof TEXT_STYLES;
  style?: StyleProp<TextStyle>;
}

/** A value in its slot's colour, after its caption if it has one. */
export function FigureText({ figure: { column, caption, text }, variant, style }: Props): ReactNode {
  const color = useAccent()(column.slot.color);
  if (!caption) {
    return (
      <Text variant={variant} numberOfLines={2} style={[{ color }, style]}>
        {text}
      </Text>
    );
  }
  const { lineHeight } = TEXT_STYLES[variant];
  return (
    // A number is never cut short, however long its caption.
    <Text variant={variant === 'small' ? 'small' : 'caption'} tone="muted" style={[{ lineHeight }, style]}>
      {`${caption} `}
      <Text variant={variant} isNumeric style={{ color }}>
        {text}
      </Text>
    </Text>
  );
}
