import { OBJECT_CAPS } from '@rowlark/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../context/account';
import { Button } from './ui';

/** The way to the paywall, shown only where a plan would lift the refusal. */
export function SeePlansButton({ reason }: { reason: string }): ReactNode {
  const hasLargerPlan = useSnapshot(({ cap }) => cap < OBJECT_CAPS.t9999);
  const { t } = useTranslation();
  const wouldHelp = reason === 'lapsed' || (reason === 'limit' && hasLargerPlan);
  return wouldHelp ? (
    <Button
      label={t('notSaved.seePlans')}
      onPress={() => router.push({ pathname: '/paywall', params: { reason } })}
    />
  ) : null;
}
