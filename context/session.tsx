import type { Session } from '@rowlark/core';
import { createContext, useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { loadSession, saveSession } from '../services/session/savedSession';
import { useRequiredContext } from './requiredContext';
import { useServices } from './services';

interface SessionControl {
  session: Session | undefined;
  begin(session: Session): void;
  /** Clears the token and nothing else. A late answer to an earlier token leaves the current session alone. */
  end(token: string): void;
}

const SessionContext = createContext<SessionControl | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session, setSession] = useState(() => loadSession(services));
  const begin = useCallback(
    (next: Session | undefined) => {
      saveSession(services, next);
      setSession(next);
    },
    [services],
  );
  const end = useCallback(
    (token: string) => {
      if ((loadSession(services)?.token ?? token) === token) begin(undefined);
    },
    [begin, services],
  );
  const control = useMemo(() => ({ session, begin, end }), [session, begin, end]);
  return <SessionContext value={control}>{children}</SessionContext>;
}

export function useSession(): SessionControl {
  return useRequiredContext(SessionContext);
}
