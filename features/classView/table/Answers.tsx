import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A notice's buttons, in little height, since the keyboard may be open. */
export function Answers({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.answers}>{children}</View>;
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -10 },
});
