import type { Feed } from '@rowlark/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call, type Backend, type BackendError } from '../services/backend/backend';
import { hasKeptReceipt } from '../services/billing/receipts';
import { feedsPolledHere, lastRunFields, type LocalRuns } from '../services/feeds';
import { clearTemporaryFiles } from '../services/platform/temporaryFiles';
import type { SessionEnding } from '../services/session/savedSession';
import { signOutOnServer } from '../services/session/signOuts';
import { useOpenAccount } from './account';
import { useFeedback } from './feedback';
import { useFeedPoller } from './feeds';
import { useServices } from './services';
import { useSession } from './session';
import { useSoleMutation } from './soleMutation';

/** Returns to Sign-in once the account is closed, even if closing it failed. */
function useLeaveAfter(): (closing: Promise<void>, cause: SessionEnding) => Promise<void> {
  const { session, end } = useSession();
  return (closing, cause) => closing.finally(() => session && end(session.token, cause));
}

function stopFeeds(backend: Backend, feeds: readonly Feed[], runs: LocalRuns): Promise<unknown> {
  return Promise.allSettled(
    feeds.map((feed) => {
      const body = { state: 'stopped', ...lastRunFields(feed, runs) };
      return backend.request({ method: 'PATCH', path: `/feeds/${feed.id}`, body });
    }),
  );
}

export function useSignOut(): () => Promise<void> {
  const { store, backend, close, forget } = useOpenAccount();
  const leaveAfter = useLeaveAfter();
  const services = useServices();
  const { session } = useSession();
  const poller = useFeedPoller();
  const { confirm } = useFeedback();
  const { t } = useTranslation();

  async function isSure(): Promise<boolean> {
    const count = store.snapshot().unsent;
    const isUnconfirmed = hasKeptReceipt(store.snapshot());
    const isConfirmed = await confirm({
      title: t(isUnconfirmed ? 'settings.signOut.purchaseTitle' : 'settings.signOut.title', { count }),
      message: t(isUnconfirmed ? 'settings.signOut.purchaseMessage' : 'settings.signOut.message', { count }),
      confirmLabel: t('settings.signOut.label'),
    });
    // A feed may have collected rows while the question said that all was safe.
    return isConfirmed && count === 0 && store.snapshot().unsent > 0 ? isSure() : isConfirmed;
  }

  async function leave(): Promise<void> {
    // Only a closed store can take no further change.
    await close().catch(() => undefined);
    const snapshot = store.snapshot();
    const keepsData = snapshot.unsent > 0 || hasKeptReceipt(snapshot);
    const { runs } = poller.state();
    // A run is part of the data that stays, and goes on at the next sign-in.
    const stopping = stopFeeds(backend, keepsData ? [] : feedsPolledHere(snapshot, runs), runs);
    // Not waited for, so that signing out works offline.
    if (session) void signOutOnServer(services, session.token, stopping);
    if (keepsData) clearTemporaryFiles();
    else await forget();
  }

  return async () => {
    if (await isSure()) await leaveAfter(leave(), 'signedOut');
  };
}

/** If only the answer is lost, the next request's 401 says that the account is gone. */
export function useAccountDeletion(): UseMutationResult<void, BackendError, void> {
  const { backend, forget } = useOpenAccount();
  const leaveAfter = useLeaveAfter();
  return useSoleMutation({
    async mutationFn() {
      await call(backend, { method: 'DELETE', path: '/account', timeoutMs: 60_000 }, z.literal(''));
      await leaveAfter(forget(), 'deleted');
    },
  });
}
