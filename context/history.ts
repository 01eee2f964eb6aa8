import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { HistoryEntry } from '../services/history/entries';
import type { HistoryScope } from '../services/history/historyTables';
import type { Revision } from '../services/history/revisions';
import { useOpenAccount, useSnapshot } from './account';

/** Newest first. It is read again after each save, and held only while a screen shows it. */
export function useHistory(scope: HistoryScope): UseQueryResult<HistoryEntry[]> {
  const { store } = useOpenAccount();
  const last = useSnapshot(({ lastEntry }) => lastEntry);
  return useQuery({
    queryKey: ['history', scope, last?.id, last?.savedAt],
    queryFn: () => store.readHistory(scope),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useRevisions({ id }: HistoryEntry, scope: HistoryScope): UseQueryResult<Revision[]> {
  const { store } = useOpenAccount();
  return useQuery({
    queryKey: ['revisions', id, scope],
    queryFn: () => store.readRevisions(id, scope),
    gcTime: 0,
  });
}
