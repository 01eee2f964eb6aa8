import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';

export function AddButton(props: { label: string; onPress(): void }): ReactNode {
  return <Button {...props} look="plain" icon="add" style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -10 } });
