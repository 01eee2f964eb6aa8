import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';

export function Pitch(): ReactNode {
  const { t } = useTranslation();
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
