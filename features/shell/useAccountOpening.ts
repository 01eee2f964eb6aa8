import type { Session } from '@rowlark/core';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { askToKeepStorage } from '../../services/platform/homeScreen';
import { openAccount, type OpenAccount } from '../../services/session/openAccount';
import { nowAndThen } from '../../services/async/steps';

interface Opening {
  account?: OpenAccount;
  error?: unknown;
  /** From 0 to 1, once the opening has lasted long enough to be worth showing. */
  progress?: number;
}

/** Keeps the session's account open for as long as the caller is mounted. */
export function useAccountOpening(session: Session): Opening {
  const services = useServices();
  const { end } = useSession();
  const [opening, setOpening] = useState<Opening>({});
  const lastClose = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(askToKeepStorage, []);

  useEffect(() => {
    const onProgress = nowAndThen((progress) => setOpening((before) => ({ ...before, progress })));
    // The file has to be closed before it is opened again.
    const opened = lastClose.current.then(() =>
      openAccount(
        services,
        session,
        (cause) => end(session.token, cause?.accountDeleted ? 'deleted' : 'expired'),
        onProgress,
      ),
    );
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
