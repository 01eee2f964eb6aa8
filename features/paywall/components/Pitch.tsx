import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';

/** On a smaller screen, or with large text, it would push a plan out of sight. */
const LEAST_HEIGHT = 700;

export function Pitch(): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < LEAST_HEIGHT) return null;
  return (
    <View style={styles.pitch}>
      <Text role="heading" variant="display">
        {t('paywall.headline')}
      </Text>
      {t('paywall.benefits', { returnObjects: true }).map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" tone="success" />
          <Text tone="secondary" style={styles.words}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: 10, marginTop: 4, marginBottom: 8 },
  benefit: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
