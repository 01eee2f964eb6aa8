import type { PropsWithChildren, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/layout';
import { Text } from '../../../components/ui';
import { LegalLinks } from '../../legal';

export function SignInFrame({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Screen>
      <View style={styles.column}>
        <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
        <View style={styles.words}>
          <Text role="heading" variant="display" style={styles.centred}>
            {title}
          </Text>
          <Text tone="secondary" style={styles.centred}>
            {message}
          </Text>
        </View>
        {children}
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: 12,
  },
  logo: { width: 72, height: 72, alignSelf: 'center' },
  words: { gap: 6, marginBottom: 12 },
  centred: { textAlign: 'center' },
});
