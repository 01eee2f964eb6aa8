import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
}

/** Fills a screen that has nothing to show. Its children are the buttons for the next step. */
export function BlankSlate({ icon, title, message, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.frame}>
      <IconBadge icon={icon} size={72} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 24,
    paddingHorizontal: 16,
    gap: 8,
  },
  title: { textAlign: 'center', marginTop: 6 },
  message: { textAlign: 'center', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: 12, marginTop: 14 },
});
