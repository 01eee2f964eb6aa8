import { EventEmitter } from 'node:events';
import type { ServerServices } from '../context';
import { keepListening } from '../database/notifications';

interface Watch {
  /** True once the account may have changed since the last call, and false once the watch has ended. */
  next(): Promise<boolean>;
  end(): void;
}

/** Tells when any process has raised an account's version or ended one of its sessions. */
export interface AccountNotices {
  watch(userId: string): Watch;
  /** Ends every watch, later ones too. */
  close(): Promise<void>;
}

export function startAccountNotices(services: ServerServices): AccountNotices {
  const accounts = new EventEmitter().setMaxListeners(Infinity);
  const closing = new AbortController();

  function wakeAll(): void {
    for (const userId of accounts.eventNames()) accounts.emit(userId);
  }

  const listening = keepListening(
    services,
    {
      channel: 'account_changed',
      onNotification: (userId) => accounts.emit(userId),
      onConnected: wakeAll,
    },
    closing.signal,
  );

  function watch(userId: string): Watch {
    let isEnded = false;
    let wake: () => void;
    const sleep = (): Promise<void> => new Promise((resolve) => (wake = resolve));
    let woken = sleep();
    const onNotice = (): void => wake();
    const isOver = (): boolean => isEnded || closing.signal.aborted;
    accounts.on(userId, onNotice);
    return {
      async next() {
        if (!isOver()) await woken;
        woken = sleep();
        return !isOver();
      },
      end() {
        isEnded = true;
        accounts.off(userId, onNotice);
        wake();
      },
    };
  }

  return {
    watch,
    close() {
      closing.abort();
      wakeAll();
      return listening;
    },
  };
}
