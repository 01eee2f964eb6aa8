import { rulesOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { usePalette } from '../../../context/appearance';
import { TEXT_STYLES } from '../../../theme';
import { Text } from '../../ui';
import type { CellProps } from '../props';

/** A value as text, after its caption if it has one. */
export function TextCell({ property, value, text, caption, variant, style, ...cell }: CellProps): ReactNode {
  const { error } = usePalette();
  const { marksNegatives, showsMeasure } = rulesOf(property);
  const color = marksNegatives && Number(value) < 0 ? error : cell.color;
  if (!caption) {
    return (
      <Text variant={variant} isNumeric={showsMeasure} numberOfLines={2} style={[{ color }, style]}>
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
