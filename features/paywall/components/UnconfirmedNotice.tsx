import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';

export function UnconfirmedNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice icon="hourglass-outline" message={t('paywall.outcomes.unconfirmed')} />;
}
