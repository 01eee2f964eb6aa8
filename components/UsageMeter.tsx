import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../context/subscription';
import { Meter, Text } from './ui';

const NEARLY_FULL = 0.9;

/** How much of the plan's cap is used. */
export function UsageMeter(): ReactNode {
  const { used, cap } = usePlan();
  const { t } = useTranslation();
  const label = t('settings.plan.usage');
  return (
    <View style={styles.usage}>
      <View style={styles.line}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="strong" isNumeric>
          {t('settings.plan.usedOfCap', { used, cap })}
        </Text>
      </View>
      <Meter label={label} fraction={used / cap} tone={used / cap < NEARLY_FULL ? 'primary' : 'warning'} />
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
