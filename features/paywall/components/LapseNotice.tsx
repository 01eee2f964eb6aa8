import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../../components/ui';
import { openPaywall } from '../../../context/paywall';
import { usePlan } from '../../../context/subscription';
import { UnconfirmedNotice } from './UnconfirmedNotice';

/** Says that there is no plan, that it has lapsed or soon will, or that a purchase is being confirmed. */
export function LapseNotice({ offersPlans = true }: { offersPlans?: boolean }): ReactNode {
  const { standing, date, isUnconfirmed } = usePlan();
  const { t } = useTranslation();
  if (isUnconfirmed) return <UnconfirmedNotice />;
  if (standing !== 'none' && standing !== 'lapsed' && standing !== 'endingSoon') return null;
  if (standing === 'none' && !offersPlans) return null;
  return (
    <Notice
      kind="warning"
      icon={standing === 'endingSoon' ? 'time-outline' : 'lock-closed-outline'}
      title={t(`paywall.lapse.${standing}.title`, { date })}
      message={t(`paywall.lapse.${standing}.message`)}
    >
      <View style={styles.actions}>
        {standing === 'none' ? null : (
          <Button look="plain" label={t('paywall.lapse.export')} onPress={() => router.push('/backup')} />
        )}
        {offersPlans ? (
          <Button look="plain" label={t('paywall.seePlans')} onPress={() => openPaywall()} />
        ) : null}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -8 },
});
