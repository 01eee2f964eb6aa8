import { accountDeletionSchema } from '@rowlark/core';
import type { AppServices } from './appServices';
import { call } from '../backend/backend';
import type { MediaFolders } from '../media/folder';
import { openMediaFolders } from '../platform/mediaFolders';
import { clearTemporaryFiles } from '../platform/temporaryFiles';
import { databaseNameOf } from '../store/sqlDatabase';
import { forgetWaitingDrafts } from './waitingDrafts';

const ACCOUNTS_KEY = 'rowlark.accounts';

/** The ids of the accounts that have data on this device. */
function listAccounts({ preferences }: AppServices): string[] {
  return JSON.parse(preferences.get(ACCOUNTS_KEY) ?? '[]') as string[];
}

export function noteAccount(services: AppServices, id: string): void {
  try {
    const ids = listAccounts(services);
    if (!ids.includes(id)) services.preferences.set(ACCOUNTS_KEY, JSON.stringify([...ids, id]));
  } catch {
    // A full disk must not keep an account from opening. Its next opening notes it.
  }
}

/** The account's database must be closed. */
export async function removeAccountData(
  services: AppServices,
  id: string,
  folders: MediaFolders = openMediaFolders(id),
): Promise<void> {
  await folders.unsent.destroy();
  await folders.seen.destroy();
  await services.databases.remove(databaseNameOf(id));
  forgetWaitingDrafts(services.preferences, id);
  const others = listAccounts(services).filter((other) => other !== id);
  services.preferences.set(ACCOUNTS_KEY, JSON.stringify(others));
  clearTemporaryFiles();
}

/**
 * Removes the data of signed-out accounts that have been deleted since. They have no token left, so the server is
 * asked by id. Resolves with whether there was one.
 */
export async function removeDeletedAccounts(
  services: AppServices,
  signedInId: string | undefined,
): Promise<boolean> {
  async function removeIfDeleted(id: string): Promise<boolean> {
    const request = { method: 'GET', path: `/auth/deletions/${id}` } as const;
    const { accountDeleted } = await call(services.backend, request, accountDeletionSchema);
    if (accountDeleted) await removeAccountData(services, id);
    return accountDeleted;
  }
  // What fails is asked again at the next launch.
  const results = await Promise.allSettled(
    listAccounts(services)
      .filter((id) => id !== signedInId)
      .map(removeIfDeleted),
  );
  return results.some((result) => result.status === 'fulfilled' && result.value);
}
