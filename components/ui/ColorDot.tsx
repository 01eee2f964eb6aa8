import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../hooks/useAccent';
import { CORNERS } from '../../theme';

/** A colour that the user chose, as it is stored. */
export function ColorDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useAccent()(color) }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, margin: 2, borderRadius: CORNERS.pill } });
