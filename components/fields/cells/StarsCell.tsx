import { rulesOf } from '@rowlark/core';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../ui';
import type { CellProps } from '../props';
import { TextCell } from './TextCell';

/** Any more cannot be counted at a glance, and show as a number. */
const MOST_STARS = 5;

export function Star({ isLit, size }: { isLit: boolean; size: number }): ReactNode {
  return <Icon name={isLit ? 'star' : 'star-outline'} size={size} tone={isLit ? 'star' : 'muted'} />;
}

export function StarsCell(props: CellProps): ReactNode {
  const { property, value, text, caption, style } = props;
  const { max = MOST_STARS } = rulesOf(property);
  if (max > MOST_STARS) return <TextCell {...props} />;
  return (
    <View style={[styles.cell, style]}>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
      <View accessible role="img" aria-label={text} style={styles.stars}>
        {range(max).map((place) => (
          <Star key={place} isLit={place < Number(value)} size={15} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  stars: { flexDirection: 'row', gap: 1 },
});
