import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotSavedEntry, OutboxItem } from '../services/store/types';
import { useOpenAccount } from './account';
import { useFeedback } from './feedback';

interface SyncActions {
  /** Resolves with whether the server answered. */
  syncNow(): Promise<boolean>;
  lastSyncedAt(): number | undefined;
  setAside(item: OutboxItem): Promise<void>;
  retry(entries: readonly NotSavedEntry[]): Promise<void>;
  discard(entries: readonly NotSavedEntry[]): Promise<void>;
}

/** What a person can do about changes that the server does not hold. */
export function useSyncActions(): SyncActions {
  const { store, sync } = useOpenAccount();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  return useMemo(() => {
    const reportFailure = (): void => toast({ message: t('common.saveFailed') });
    return {
      syncNow: () => sync.syncNow().then(() => sync.state().isServerReachable),
      lastSyncedAt: () => sync.lastSyncedAt,
      setAside: (item) => store.setAside(item).catch(reportFailure),
      retry: (entries) => store.retryNotSaved(entries).catch(reportFailure),
      discard: (entries) => store.discardNotSaved(entries).catch(reportFailure),
    };
  }, [store, sync, t, toast]);
}
