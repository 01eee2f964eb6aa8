import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../context/subscription';
import { Notice } from './ui';

/** For a form's footer: says that saving will offer the plans. With a plan it shows nothing. */
export function PlanNeededNotice(): ReactNode {
  const { standing, isUnconfirmed } = usePlan();
  const { t } = useTranslation();
  if (standing !== 'none' && standing !== 'lapsed') return null;
  const key = isUnconfirmed ? 'unconfirmed' : standing;
  return <Notice kind="warning" icon="lock-closed-outline" message={t(`paywall.atSave.${key}`)} />;
}
