import { PAID_TIERS } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { usePlan } from '../../../context/subscription';

export function LimitNotice({ added, skipped }: { added: number; skipped: number }): ReactNode {
  const { tier, cap } = usePlan();
  const { t } = useTranslation();
  return (
    <Notice
      kind="warning"
      title={skipped > 0 ? t('paywall.limit.summary', { added, skipped }) : t('paywall.limit.title')}
      message={t(tier === PAID_TIERS.at(-1) ? 'paywall.limit.largest' : 'paywall.limit.upgrade', { cap })}
    />
  );
}
