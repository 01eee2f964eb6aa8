import type { Session } from '@rowlark/core';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { openAccount, type OpenAccount } from '../../services/session/openAccount';

interface Opening {
  account?: OpenAccount;
  error?: unknown;
}

/** Keeps the session's account open for as long as the caller is mounted. */
export function useAccountOpening(session: Session): Opening {
  const services = useServices();
  const { end } = useSession();
  const [opening, setOpening] = useState<Opening>({});
  const lastClose = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    // The file has to be closed before it is opened again.
    const opened = lastClose.current.then(() => openAccount(services, session, () => end(session.token)));
    opened.then(
      (account) => setOpening({ account }),
      (error: unknown) => setOpening({ error }),
    );
    return () => {
      lastClose.current = opened.then((account) => account.close()).catch(() => undefined);
    };
  }, [end, services, session]);

  return opening;
}
