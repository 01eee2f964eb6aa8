import { serverInfoSchema, type ServerInfo } from '@rowlark/core';
import { useQuery } from '@tanstack/react-query';
import { call } from '../services/backend/backend';
import { useServices } from './services';

const RETRY_MS = 5_000;

/** Undefined until the server has answered. */
export function useServerInfo(): ServerInfo | undefined {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => call(backend, { method: 'GET', path: '/info' }, serverInfoSchema),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
    gcTime: Infinity,
  }).data;
}
