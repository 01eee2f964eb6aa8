import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotSavedEntry, OutboxItem } from '../services/store/types';
import { useOpenAccount } from './account';
import { useFeedback } from './feedback';

/** Each tells the user how it went, and never rejects. */
interface SyncActions {
  syncNow(): Promise<void>;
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
    async function syncNow(): Promise<void> {
      await sync.syncNow();
      if (!sync.state().isServerReachable) toast({ message: t('syncStatus.stillUnreachable') });
      else if (store.snapshot().unsent === 0) toast({ message: t('syncStatus.upToDate') });
    }

    async function retry(entries: readonly NotSavedEntry[]): Promise<void> {
      const ids = new Set(entries.flatMap(({ records }) => records.map(({ id }) => id)));
      const holdsAny = (records: readonly { id: string }[]): boolean => records.some(({ id }) => ids.has(id));
      await store.retryNotSaved(entries);
      await sync.syncNow();
      const { notSaved, outbox } = store.snapshot();
      const isWaiting = outbox.some(({ patches }) => holdsAny(patches));
      if (notSaved.some(({ records }) => holdsAny(records)))
        toast({ message: t('notSaved.retried.refused') });
      else toast({ message: t(isWaiting ? 'notSaved.retried.waiting' : 'notSaved.retried.saved') });
    }

    const reportFailure = (): void => toast({ message: t('common.saveFailed') });
    return {
      syncNow,
      setAside: (item) => store.setAside(item).catch(reportFailure),
      retry: (entries) => retry(entries).catch(reportFailure),
      discard: (entries) => store.discardNotSaved(entries).catch(reportFailure),
    };
  }, [store, sync, t, toast]);
}

/** When the last sync ended, by the device's clock, and how long ago that is. Null before the first. */
export function useLastSync(): { at: number; ageMs: number } | null {
  const { store, sync } = useOpenAccount();
  function read(): { at: number; ageMs: number } | null {
    const at = sync.lastSyncedAt;
    return at === undefined ? null : { at, ageMs: store.clock.now() - at };
  }
  return useQuery({
    queryKey: ['lastSync'],
    queryFn: read,
    initialData: read,
    refetchInterval: 1_000,
    gcTime: 0,
  }).data;
}
