import type { Session } from '@rowlark/core';
import type { AppServices } from '../appServices';
import { withToken, type Backend } from '../backend/backend';
import { AccountMedia } from '../media/accountMedia';
import { watchForeground, watchOnline } from '../platform/deviceStatus';
import { openMediaFolders } from '../platform/mediaFolders';
import type { Progress } from '../steps';
import { AccountStore } from '../store/accountStore';
import { databaseNameOf } from '../store/sqlDatabase';
import { SyncLoop } from '../sync/syncLoop';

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
  onUnauthorized: () => void,
  onProgress: Progress,
): Promise<OpenAccount> {
  const databaseName = databaseNameOf(profile.id);
  const database = await services.databases.open(databaseName);
  const store = await AccountStore.open(database, profile, services.clock, onProgress);
  const backend = withToken(services.backend, token, onUnauthorized);
  const sync = new SyncLoop(store, backend);
  const media = new AccountMedia(store, backend, sync, openMediaFolders(profile.id));
  const stops = [
    watchOnline((isOnline) => sync.setOnline(isOnline)),
    watchForeground((isForeground) => sync.setForeground(isForeground)),
    () => sync.stop(),
    () => media.stop(),
  ];

  async function close(): Promise<void> {
    for (const stop of stops.splice(0)) stop();
    await store.close();
  }

  async function forget(): Promise<void> {
    await close();
    await services.databases.remove(databaseName);
    await media.removeAllFiles();
  }

  return { store, sync, media, backend, close, forget };
}
