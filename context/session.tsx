import type { Session } from '@rowlark/core';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { SessionEnd } from '../services/backend/backend';
import { watchForeground } from '../services/platform/deviceStatus';
import { removeDeletedAccounts } from '../services/session/deviceAccounts';
import { loadSession, saveSession, wasSignedIn } from '../services/session/savedSession';
import { useRequiredContext } from './requiredContext';
import { useServices } from './services';

interface SessionActions {
  begin(session: Session): void;
  /** Clears the token and nothing else. A late answer to an earlier token leaves the current session alone. */
  end(token: string, cause?: SessionEnd): void;
}

interface SessionControl extends SessionActions {
  session: Session | undefined;
  /** No one signed out, yet the device does not give the token back. */
  isUnreadable: boolean;
  /** The last session ended with its account. */
  wasDeleted: boolean;
}

const SessionContext = createContext<SessionControl | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session, setSession] = useState(() => loadSession(services));
  const [wasDeleted, setWasDeleted] = useState(false);
  const currentToken = useRef(session?.token);
  const isUnreadable = !session && wasSignedIn(services);

  const actions = useMemo((): SessionActions => {
    function change(next: Session | undefined, cause?: SessionEnd): void {
      setWasDeleted(cause?.accountDeleted === true);
      saveSession(services, next);
      currentToken.current = next?.token;
      setSession(next);
    }
    return {
      begin: change,
      end(token, cause) {
        if (token === currentToken.current) change(undefined, cause);
      },
    };
  }, [services]);

  useEffect(() => void removeDeletedAccounts(services, loadSession(services)?.profile.id), [services]);

  // iOS can launch the app in the background while the keychain is still locked.
  useEffect(() => {
    if (!isUnreadable) return;
    return watchForeground(() => {
      const saved = loadSession(services);
      if (!saved) return;
      currentToken.current = saved.token;
      setSession(saved);
    });
  }, [isUnreadable, services]);

  const control = useMemo(
    () => ({ session, isUnreadable, wasDeleted, ...actions }),
    [session, isUnreadable, wasDeleted, actions],
  );
  return <SessionContext value={control}>{children}</SessionContext>;
}

export function useSession(): SessionControl {
  return useRequiredContext(SessionContext);
}
