import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { OpenAccount } from '../services/session/openAccount';
import type { AccountSnapshot, ClassData } from '../services/store/snapshot';
import type { SyncState } from '../services/sync/syncLoop';
import { useRequiredContext } from './requiredContext';

const SNAPSHOT_KEY = ['snapshot'];

const AccountContext = createContext<OpenAccount | undefined>(undefined);

/** React Query would otherwise hold calls back while offline, where the user should get an answer or an error. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Each account gets a query cache of its own, so nothing of one can show to the next. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: OpenAccount }>): ReactNode {
  const [queries] = useState(createQueryClient);
  useEffect(() => {
    const publish = (): void => void queries.setQueryData(SNAPSHOT_KEY, account.store.snapshot());
    queries.setQueryDefaults(SNAPSHOT_KEY, { structuralSharing: false });
    publish();
    return account.store.subscribe(publish);
  }, [account, queries]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** For other providers and hooks. Screens read with `useSnapshot` and write with `useSave`. */
export function useOpenAccount(): OpenAccount {
  return useRequiredContext(AccountContext);
}

/** A part of the device's store. The component renders again when that part changes identity. */
export function useSnapshot<T>(select: (snapshot: AccountSnapshot) => T): T {
  const { store } = useOpenAccount();
  const read = (): AccountSnapshot => store.snapshot();
  // Snapshots already share what is unchanged, so React Query need not compare every object.
  return useQuery({
    queryKey: SNAPSHOT_KEY,
    queryFn: read,
    initialData: read,
    select,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}

/** For what must not miss a save that has not been rendered yet. */
export function useSnapshotReader(): () => AccountSnapshot {
  const { store } = useOpenAccount();
  return useCallback(() => store.snapshot(), [store]);
}

/** Undefined once the class is deleted. */
export function useClass(classId: string | undefined): ClassData | undefined {
  return useSnapshot(({ classes }) => classes.find(({ id }) => id === classId));
}

export function useSyncState(): SyncState {
  const { sync } = useOpenAccount();
  return useSyncExternalStore(sync.subscribe, sync.state);
}
