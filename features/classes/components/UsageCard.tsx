import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Meter, Text } from '../../../components/ui';
import { usePlan } from '../../../context/subscription';

const NEARLY_FULL = 0.9;

export function UsageCard(): ReactNode {
  const { isActive, used, cap } = usePlan();
  const { t } = useTranslation();
  if (!isActive) return null;
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="caption" tone="muted">
          {t('classes.usage')}
        </Text>
        <Text variant="strong" isNumeric>
          {t('classes.usedOfCap', { used, cap })}
        </Text>
      </View>
      <Meter
        label={t('classes.usage')}
        fraction={used / cap}
        tone={used / cap < NEARLY_FULL ? 'primary' : 'warning'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
