import type { Session } from '@rowlark/core';
import memoizeOne from 'memoize-one';
import type { AppServices } from './appServices';
import { withToken, type Backend, type SessionEnd } from '../backend/backend';
import { AccountMedia } from '../media/accountMedia';
import { watchForeground, watchLeaving, watchZone } from '../platform/deviceStatus';
import { watchOnline } from '../platform/onlineStatus';
import { openMediaFolders } from '../platform/mediaFolders';
import type { Progress } from '../async/steps';
import { AccountStore } from '../store/accountStore';
import { databaseNameOf } from '../store/sqlDatabase';
import { SyncLoop } from '../sync/syncLoop';
import { noteAccount, removeAccountData } from './deviceAccounts';
import { recoverWaitingDrafts, secureWaitingDrafts } from './waitingDrafts';

/** All that runs while an account is signed in. */
export interface OpenAccount {
  store: AccountStore;
  sync: SyncLoop;
  media: AccountMedia;
  /** Sends this session's token with every request. */
  backend: Backend;
  close(): Promise<void>;
  /** Closes the account and removes its data from this device. */
  forget(): Promise<void>;
}

export async function openAccount(
  services: AppServices,
  { token, profile }: Session,
  onEnded: (end?: SessionEnd) => void,
  onProgress: Progress,
): Promise<OpenAccount> {
  noteAccount(services, profile.id);
  const database = await services.databases.open(databaseNameOf(profile.id));
  const store = await AccountStore.open(database, profile, services.clock, onProgress);
  // A full disk must not keep the account from opening.
  await recoverWaitingDrafts(store, services.preferences, profile.id).catch(() => undefined);
  const backend = withToken(services.backend, token, onUnauthorized);
  const sync = new SyncLoop(store, backend);
  const folders = openMediaFolders(profile.id);
  const media = new AccountMedia(store, backend, sync, folders);
  const stops = [
    watchOnline((isOnline) => sync.setOnline(isOnline)),
    watchForeground((isForeground) => sync.setForeground(isForeground)),
    watchLeaving(() => secureWaitingDrafts(store, services.preferences, profile.id).catch(() => undefined)),
    watchZone(() => store.followClock()),
    () => sync.stop(),
    () => media.stop(),
  ];

  async function close(): Promise<void> {
    for (const stop of stops.splice(0)) stop();
    await store.close();
  }

  // Several answers may tell of one deletion.
  const forget = memoizeOne(() => close().then(() => removeAccountData(services, profile.id, folders)));

  function onUnauthorized(end?: SessionEnd): void {
    const finish = (): void => onEnded(end);
    // What cannot be removed now is tried again at the next launch.
    if (end?.accountDeleted) forget().then(finish, finish);
    else finish();
  }

  return { store, sync, media, backend, close, forget };
}
