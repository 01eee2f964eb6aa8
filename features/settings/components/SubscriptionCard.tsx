import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconBadge, Text } from '../../../components/ui';
import { UsageMeter } from '../../../components/UsageMeter';
import { openPaywall } from '../../../context/paywall';
import { usePlan } from '../../../context/subscription';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';

export function SubscriptionCard(): ReactNode {
  const { standing, isActive, date, cap, nextCap } = usePlan();
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={isActive ? 'layers-outline' : 'lock-closed-outline'} />
        <View style={styles.fill}>
          <Text variant="headline">
            {cap > 0 ? t('settings.plan.name', { cap }) : t('settings.plan.noName')}
          </Text>
          <Text variant="caption" tone={isActive ? 'success' : 'muted'}>
            {t(`settings.plan.standing.${standing}`, { date, nextCap })}
          </Text>
        </View>
      </View>
      {cap > 0 ? <UsageMeter /> : null}
      <Button
        look="tonal"
        label={t(isActive ? 'settings.plan.change' : 'paywall.seePlans')}
        onPress={() => openPaywall()}
      />
      <ManageSubscriptionRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
