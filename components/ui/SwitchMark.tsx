import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

/** Decoration only: the row around it takes the taps and reports the state. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.inert}>
      <Switch value={isOn} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
