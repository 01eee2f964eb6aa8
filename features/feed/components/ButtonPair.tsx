import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';

export function ButtonPair({
  first,
  second,
}: Record<'first' | 'second', ComponentProps<typeof Button>>): ReactNode {
  return (
    <View style={styles.row}>
      <Button {...first} style={styles.first} />
      <Button {...second} style={styles.second} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  first: { flex: 2, justifyContent: 'center' },
  second: { flex: 3, justifyContent: 'center' },
});
