import { OBJECT_CAPS, PAID_TIERS } from '@rowlark/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Screen, TopBar } from '../../components/layout';
import { Button, IconButton, Notice, Text } from '../../components/ui';
import { UpdateNotice } from '../../components/UpdateNotice';
import { useResumeOnClose } from '../../context/paywall';
import { useServices } from '../../context/services';
import { useBillingStore, usePlan } from '../../context/subscription';
import type { Setback } from '../../services/billing/checkOut';
import { FooterLink, LegalLinks } from '../legal';
import { PaywallIntro } from './components/PaywallIntro';
import { PlanCard } from './components/PlanCard';
import { UnconfirmedNotice } from './components/UnconfirmedNotice';
import { suggestTier } from './suggestTier';
import { useCheckout } from './useCheckout';

const countSchema = z.coerce.number().int().min(0).catch(0);
const paramsSchema = z.object({
  reason: z.string().catch(''),
  added: countSchema,
  skipped: countSchema,
  needed: countSchema,
});

const MILD_SETBACKS: Setback[] = ['pending', 'nothingToRestore', 'unconfirmed'];

export function PaywallScreen(): ReactNode {
  const params = paramsSchema.parse(useLocalSearchParams());
  const { billing } = useServices();
  const { t } = useTranslation();
  const plan = usePlan();
  const billedBy = useBillingStore();
  const { place, underWay, setback } = useCheckout();
  const [tier, setTier] = useState(() =>
    suggestTier(plan, params.reason === 'limit' ? params.skipped + params.needed : undefined),
  );
  useResumeOnClose();
  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: billing ? () => billing.getOffers() : skipToken,
    gcTime: 0,
  });

  const chosen = offers.data?.find((offer) => offer.tier === tier);
  const hasOffers = Boolean(offers.data?.length);
  const isBuying = PAID_TIERS.some((paid) => paid === underWay);
  // A receipt is always unconfirmed while its order runs, so only one that outlasts the order is pointed out.
  const isWaiting = plan.isUnconfirmed && !isBuying && underWay !== 'restore';
  const otherStore = billing && plan.renewsAs && billedBy !== billing.store ? billedBy : undefined;
  // `UnconfirmedNotice` already says the same, unless a full disk kept the receipt from being stored.
  const shownSetback = plan.isUnconfirmed && setback === 'unconfirmed' ? undefined : setback;
  const hasNewerPlan = plan.isActive && plan.tier === 'newer';

  const footer = (
    <>
      {isWaiting ? <UnconfirmedNotice /> : null}
      {shownSetback ? (
        <Notice
          kind={MILD_SETBACKS.includes(shownSetback) ? 'info' : 'error'}
          message={t(`paywall.outcomes.${shownSetback}`)}
        />
      ) : null}
      {billing && isWaiting ? (
        <Button
          look="tonal"
          label={t('paywall.checkAgain')}
          isBusy={underWay === 'confirm'}
          onPress={() => place(billing, 'confirm')}
        />
      ) : null}
      {billing && !isWaiting ? (
        <Button
          label={t('paywall.subscribe')}
          disabled={!chosen || hasNewerPlan || otherStore !== undefined || tier === plan.renewsAs}
          isBusy={offers.isFetching || isBuying}
          onPress={() => place(billing, tier)}
        />
      ) : null}
      <LegalLinks>
        {billing ? (
          <FooterLink
            label={t('paywall.restore')}
            disabled={underWay !== undefined}
            onPress={() => place(billing, 'restore')}
          />
        ) : null}
      </LegalLinks>
    </>
  );
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => router.dismissTo('/settings')}
    />
  );

  return (
    <Screen header={<TopBar exit="close" title={t('paywall.title')} actions={settings} />} footer={footer}>
      <PaywallIntro {...params} />
      {billing ? null : (
        <Notice title={t('paywall.noBilling.title')} message={t('paywall.noBilling.message')} />
      )}
      {hasNewerPlan ? <UpdateNotice message={t('newer.plan')} /> : null}
      {otherStore ? (
        <Notice message={t('paywall.otherStore', { store: t(`paywall.stores.${otherStore}`) })} />
      ) : null}
      {offers.isFetched && !hasOffers ? (
        <Notice kind="error" message={t('paywall.noOffers')}>
          <Button look="tonal" label={t('common.retry')} onPress={() => void offers.refetch()} />
        </Notice>
      ) : null}
      <Text variant="caption" tone="secondary">
        {t('paywall.objectMeaning')}
      </Text>
      <View role={hasOffers ? 'radiogroup' : 'group'} aria-label={t('paywall.plans')} style={styles.plans}>
        {PAID_TIERS.map((paid) => (
          <PlanCard
            key={paid}
            tier={paid}
            offer={offers.data?.find((offer) => offer.tier === paid)}
            isChosen={paid === tier}
            onChoose={() => setTier(paid)}
          />
        ))}
      </View>
      {chosen && plan.used > OBJECT_CAPS[tier] ? (
        <Notice kind="warning" message={t('paywall.downgrade', { cap: OBJECT_CAPS[tier] })} />
      ) : null}
      {chosen ? (
        <Text variant="caption" tone="muted">
          {t(`paywall.renewal.${chosen.period}`, { price: chosen.price })}
        </Text>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ plans: { gap: 10 } });
