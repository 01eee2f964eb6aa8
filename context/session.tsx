import { MINUTE_MS, type Session } from '@rowlark/core';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { watchForeground } from '../services/platform/deviceStatus';
import { watchOnline } from '../services/platform/onlineStatus';
import { removeDeletedAccounts } from '../services/session/deviceAccounts';
import {
  loadEnding,
  loadSession,
  saveSession,
  wasSignedIn,
  type SessionEnding,
} from '../services/session/savedSession';
import { resendSignOuts } from '../services/session/signOuts';
import { useRequiredContext } from './requiredContext';
import { useServices } from './services';

interface SessionActions {
  begin(session: Session): void;
  /** Clears the token and nothing else. A late answer to an earlier token leaves the current session alone. */
  end(token: string, ending: SessionEnding): void;
}

interface SessionControl extends SessionActions {
  session: Session | undefined;
  /** No one signed out, yet the device does not give the token back. */
  isUnreadable: boolean;
  /** How the last session ended, until the next begins. */
  ending: SessionEnding | undefined;
}

const SessionContext = createContext<SessionControl | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session, setSession] = useState(() => loadSession(services));
  const [ending, setEnding] = useState(() => loadEnding(services));
  const currentToken = useRef(session?.token);
  const isUnreadable = !session && wasSignedIn(services);

  const actions = useMemo((): SessionActions => {
    function change(next: Session | undefined, cause?: SessionEnding): void {
      setEnding(cause);
      saveSession(services, next, cause);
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

  useEffect(() => {
    void removeDeletedAccounts(services, loadSession(services)?.profile.id).then((hasRemoved) => {
      // Sign-in would otherwise go on saying that the data is kept.
      if (!hasRemoved || loadEnding(services) !== 'expired') return;
      saveSession(services, undefined, 'deleted');
      setEnding('deleted');
    });
  }, [services]);

  useEffect(() => {
    const resend = (): void => void resendSignOuts(services);
    const timer = setInterval(resend, MINUTE_MS);
    const stopWatching = watchOnline((isOnline) => isOnline && resend());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [services]);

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
    () => ({ session, isUnreadable, ending, ...actions }),
    [session, isUnreadable, ending, actions],
  );
  return <SessionContext value={control}>{children}</SessionContext>;
}

export function useSession(): SessionControl {
  return useRequiredContext(SessionContext);
}
