import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNERS, SIZES, TEXT_GROWTH } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';
import type { CellProps, ControlProps } from '../props';

function Tick({ isTicked, size }: { isTicked: boolean; size: number }): ReactNode {
  return (
    <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={size} tone={isTicked ? 'primary' : 'muted'} />
  );
}

export function TickCell({ value, text, caption, variant, color, style }: CellProps): ReactNode {
  return (
    <View style={[styles.cell, style]}>
      <Tick isTicked={Boolean(value)} size={20} />
      <Text variant={variant} numberOfLines={2} style={[styles.name, { color }]}>
        {caption ?? text}
      </Text>
    </View>
  );
}

export function TickBox({ label, caption, value, disabled, onChange }: ControlProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange((stored) => (stored ? 0 : 1))}
      style={styles.box}
    >
      <Tick isTicked={Boolean(value)} size={26} />
      {caption ? (
        <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.bar}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  box: {
    minWidth: SIZES.target,
    maxWidth: 72,
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.input,
  },
});
