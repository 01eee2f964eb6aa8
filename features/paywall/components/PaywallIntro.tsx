import { PAID_TIERS } from '@rowlark/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/ui';
import { usePlan } from '../../../context/subscription';
import { LapseNotice } from './LapseNotice';
import { Pitch } from './Pitch';

interface Props {
  reason: string;
  added: number;
  skipped: number;
  needed: number;
}

/** Why the paywall has opened, or else what a plan gives. Never both, so that the plans fit a small screen. */
export function PaywallIntro({ reason, added, skipped, needed }: Props): ReactNode {
  const { tier, cap, used, standing, isActive, isUnconfirmed } = usePlan();
  const { t } = useTranslation();
  const advice = tier === PAID_TIERS.at(-1) ? 'largest' : 'upgrade';
  const excess = used + needed - cap;
  if (reason === 'limit' && isActive && needed > 0 && excess > 0)
    return (
      <Notice
        kind="warning"
        title={t('paywall.misfit.title', { count: needed })}
        message={t(`paywall.misfit.${advice}`, { used, cap, excess })}
      />
    );
  if (reason === 'limit' && isActive)
    return (
      <Notice
        kind="warning"
        title={
          skipped > 0
            ? t('paywall.limit.summary', { added, skipped })
            : t(used < cap ? 'paywall.limit.tight' : 'paywall.limit.title', { used, cap })
        }
        message={t(`paywall.limit.${advice}`, { cap })}
      />
    );
  const isEnding = standing === 'lapsed' || standing === 'endingSoon';
  if (isEnding && !isUnconfirmed) return <LapseNotice offersPlans={false} />;
  // A reason means that a save is waiting behind the paywall.
  const isFirstLook = standing === 'none' && reason === '';
  return (
    <>
      <Pitch />
      {isFirstLook ? (
        <Button look="tonal" label={t('paywall.seeExamples')} onPress={() => router.replace('/templates')} />
      ) : null}
    </>
  );
}
