import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../theme';
import { Icon } from '../ui';

/** A line that belongs to the column above it. */
export function Nested({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name="return-down-forward" size={16} tone="muted" />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 6 },
  content: { flex: 1, minWidth: 0 },
});
