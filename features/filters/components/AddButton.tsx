import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';

export function AddButton(props: { label: string; onPress(): void }): ReactNode {
  return <Button {...props} look="plain" icon="add" style={styles.button} />;
}

// The button has no fill, so its padding may overlap the gaps around it.
const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -10, marginVertical: -6 },
});
