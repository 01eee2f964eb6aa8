import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { jobKeyOf } from './downloadQueue';
import { accountFolder, removeFolder } from './folders';

/** Belongs in the transaction that deletes the account. Its files then go even if this process dies first. */
export async function cancelAccountMedia(db: Queryable, ownerId: string): Promise<void> {
  await db.query(
    'SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE starts_with(key, $1)',
    [jobKeyOf({ ownerId, key: '' })],
  );
  await db.query("SELECT graphile_worker.add_job('removeAccountFiles', $1)", [{ ownerId }]);
}

export function removeAccountFiles({ media }: ServerContext, ownerId: string): Promise<void> {
  return removeFolder(accountFolder(media, ownerId));
}
