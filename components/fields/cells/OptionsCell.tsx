import { labelsIn } from '@rowlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/appearance';
import { CORNERS, FONTS, tintIn } from '../../../theme';
import { Text } from '../../ui';
import { optionColorOf } from '../../../services/views';
import type { CellProps } from '../props';

const MOST_PILLS = 4;

/** A choice, or tags, as coloured pills. */
export function OptionsCell({ property, value, variant, style }: CellProps): ReactNode {
  const { scheme } = useAppearance();
  const labels = labelsIn(property, String(value));
  const size = variant === 'headline' || variant === 'section' ? 'strong' : 'small';
  return (
    <View style={[styles.pills, style]}>
      {labels.slice(0, MOST_PILLS).map((label) => {
        const { fill, ink } = tintIn(scheme, optionColorOf(property, label));
        return (
          <View key={label} style={[styles.pill, { backgroundColor: fill }]}>
            <Text variant={size} numberOfLines={1} style={[styles.label, { color: ink }]}>
              {label}
            </Text>
          </View>
        );
      })}
      {labels.length > MOST_PILLS ? (
        <Text variant="small" tone="muted">{`+${labels.length - MOST_PILLS}`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  pill: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 2, borderRadius: CORNERS.pill },
  label: { fontFamily: FONTS.semibold },
});
