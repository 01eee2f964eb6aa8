import { labelsIn } from '@rowlark/core';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/appearance';
import { CORNERS, FONTS, tintIn } from '../../../theme';
import { Text } from '../../ui';
import { optionColorOf } from '../../../services/views';
import type { CellProps } from '../props';
import { PILL_GAP, PILL_PADDING, pillsThatFit, restOf } from './pillsThatFit';

/** A choice, or tags, as coloured pills. */
export function OptionsCell({ property, value, variant, lineWidth, style }: CellProps): ReactNode {
  const { scheme } = useAppearance();
  const labels = labelsIn(property, String(value));
  const size = variant === 'headline' || variant === 'section' ? 'strong' : 'small';
  const count = pillsThatFit(labels, lineWidth, PixelRatio.getFontScale());
  const rest = restOf(labels, count);
  const isOneLine = lineWidth !== undefined;
  const lines = isOneLine || labels.length > 1 ? 1 : 2;
  return (
    <View style={[styles.pills, !isOneLine && styles.wrapping, style]}>
      {labels.slice(0, count).map((label) => {
        const { fill, ink } = tintIn(scheme, optionColorOf(property, label));
        return (
          <View key={label} style={[styles.pill, { backgroundColor: fill }]}>
            <Text variant={size} numberOfLines={lines} style={[styles.label, { color: ink }]}>
              {label}
            </Text>
          </View>
        );
      })}
      {rest ? (
        <Text variant="small" tone="muted" style={styles.rest}>
          {rest}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', alignItems: 'center', gap: PILL_GAP },
  wrapping: { flexWrap: 'wrap' },
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: PILL_PADDING,
    paddingVertical: 2,
    borderRadius: CORNERS.card,
  },
  rest: { flexShrink: 0 },
  label: { fontFamily: FONTS.semibold },
});
