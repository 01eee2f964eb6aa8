import { OBJECT_CAPS } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../context/account';
import { isPaywallReason, openPaywall } from '../context/paywall';
import { Button } from './ui';

/** The way to the paywall, shown only where a plan would lift the refusal. */
export function SeePlansButton({ reason }: { reason: string }): ReactNode {
  const hasLargerPlan = useSnapshot(({ cap }) => cap < OBJECT_CAPS.t9999);
  const { t } = useTranslation();
  if (!isPaywallReason(reason) || (reason === 'limit' && !hasLargerPlan)) return null;
  return <Button label={t('paywall.seePlans')} onPress={() => openPaywall({ reason })} />;
}
