import { router, usePathname, useSegments, type Href } from 'expo-router';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../context/requiredContext';
import { useSession } from '../../context/session';

interface Destination {
  path: string | undefined;
  arrive(): void;
}

const DestinationContext = createContext<Destination | undefined>(undefined);

/** Remembers the account's page that the app was opened at, when Sign-in comes in between. */
export function DestinationProvider({ children }: PropsWithChildren): ReactNode {
  const { session, ending } = useSession();
  const pathname = usePathname();
  const needsAccount = useSegments()[0] === '(account)' && pathname !== '/';
  const [path, setPath] = useState(needsAccount && !session ? pathname : undefined);
  // The stores send people to this page, whose sign-in may turn out to have ended long ago.
  if (ending === 'expired' && pathname === '/delete-account' && path !== pathname) setPath(pathname);
  const destination = useMemo(() => ({ path, arrive: () => setPath(undefined) }), [path]);
  return <DestinationContext value={destination}>{children}</DestinationContext>;
}

/** Opens that page once the account's screens can be shown, and says whether it has yet to appear. */
export function useRedirectToDestination(isReady: boolean): boolean {
  const { path, arrive } = useRequiredContext(DestinationContext);
  const pathname = usePathname();
  useEffect(() => {
    if (!isReady || !path) return;
    if (pathname === path) arrive();
    else router.navigate(path as Href);
  }, [arrive, isReady, path, pathname]);
  return path !== undefined;
}
