import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';

export function LegendMark({ color, isShown }: { color: string; isShown: boolean }): ReactNode {
  return (
    <View style={styles.box}>
      {isShown ? (
        <View style={[styles.dot, { backgroundColor: color }]} />
      ) : (
        <Icon name="eye-off-outline" size={14} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 14, alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
