import { PAID_TIERS } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { usePlan } from '../../../context/subscription';
import { LapseNotice } from './LapseNotice';
import { Pitch } from './Pitch';

interface Props {
  reason: string;
  added: number;
  skipped: number;
}

/** Why the paywall has opened, or else what a plan gives. Never both, so that the plans fit a small screen. */
export function PaywallIntro({ reason, added, skipped }: Props): ReactNode {
  const { tier, cap, standing, isActive } = usePlan();
  const { t } = useTranslation();
  if (reason === 'limit' && isActive)
    return (
      <Notice
        kind="warning"
        title={skipped > 0 ? t('paywall.limit.summary', { added, skipped }) : t('paywall.limit.title')}
        message={t(tier === PAID_TIERS.at(-1) ? 'paywall.limit.largest' : 'paywall.limit.upgrade', { cap })}
      />
    );
  return standing === 'lapsed' || standing === 'endingSoon' ? <LapseNotice offersPlans={false} /> : <Pitch />;
}
