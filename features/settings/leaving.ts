import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOpenAccount } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { call } from '../../services/backend/backend';
import { hasUnsentWork } from '../../services/store/snapshot';

/** Returns to Sign-in once the account is closed, even if closing it failed. */
function useLeaveAfter(): (closing: Promise<void>) => Promise<void> {
  const { session, end } = useSession();
  return (closing) => closing.finally(() => session && end(session.token));
}

export function useSignOut(): () => Promise<void> {
  const { store, backend, close, forget } = useOpenAccount();
  const leaveAfter = useLeaveAfter();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  return async () => {
    const state = hasUnsentWork(store.snapshot()) ? 'unsent' : 'synced';
    const question = t(`settings.signOut.${state}`, { returnObjects: true });
    if (!(await confirm({ ...question, confirmLabel: t('settings.signOut.label') }))) return;
    // Asked again, since sync went on while the question was open.
    const closing = hasUnsentWork(store.snapshot()) ? close() : forget();
    // Not waited for, so that signing out works offline. A token that the server never hears of again expires.
    backend.request({ method: 'POST', path: '/auth/signout' }).catch(() => undefined);
    await leaveAfter(closing);
  };
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { backend, forget } = useOpenAccount();
  const leaveAfter = useLeaveAfter();
  return useMutation({
    async mutationFn() {
      await call(backend, { method: 'DELETE', path: '/account', timeoutMs: 60_000 }, z.literal(''));
      await leaveAfter(forget());
    },
  });
}
