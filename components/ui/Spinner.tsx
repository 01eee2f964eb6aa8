import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Text } from './Text';

/** Fills the room that it is given while something loads. */
export function Spinner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <ActivityIndicator size={32} aria-label={message ?? t('common.loading')} />
      {message ? <Text tone="secondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
