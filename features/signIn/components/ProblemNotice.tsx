import { MINUTE_MS } from '@rowlark/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewReleaseNotice } from '../../../components/NewReleaseNotice';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../context/services';
import type { SignIn } from '../useSignIn';

const MOST_MINUTES_SHOWN = 90;

/** Counts the wait down. */
function WaitNotice({ retryAt }: { retryAt: number }): ReactNode {
  const { clock } = useServices();
  const { t } = useTranslation();
  const read = (): number => Math.ceil((retryAt - clock.now()) / MINUTE_MS);
  const { data: minutes } = useQuery({
    queryKey: ['signInWait', retryAt],
    queryFn: read,
    initialData: read,
    refetchInterval: 5_000,
    gcTime: 0,
  });
  if (minutes <= 0) return <Notice message={t('signIn.wait.over')} />;
  const message =
    minutes > MOST_MINUTES_SHOWN
      ? t('signIn.wait.hours', { count: Math.ceil(minutes / 60) })
      : t('signIn.wait.minutes', { count: minutes });
  return <Notice kind="error" message={message} />;
}

export function ProblemNotice({ signIn: { problem, retryAt } }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation();
  if (!problem) return null;
  if (retryAt) return <WaitNotice retryAt={retryAt} />;
  return (
    <>
      <Notice kind="error" message={t(`signIn.errors.${problem}`)} />
      {problem === 'updateRequired' ? <NewReleaseNotice /> : null}
    </>
  );
}
