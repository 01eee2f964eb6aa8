import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A notice's buttons, in little height, since the keyboard may be open. */
export function NoticeButtons({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -10 },
});
