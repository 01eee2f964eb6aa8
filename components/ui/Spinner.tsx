import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { Text } from './Text';

/**
 * Fills the room that it is given while something loads. The wheel is the system's own: in a browser, Paper's renders
 * again in every frame, and slows the work that it stands for.
 */
export function Spinner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <View style={styles.frame}>
      <ActivityIndicator
        accessible
        size="large"
        color={primary}
        aria-label={message ?? t('common.loading')}
      />
      {message ? <Text tone="secondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
