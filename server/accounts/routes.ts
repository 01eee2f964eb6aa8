import { Router } from 'express';
import { markAsDeleted } from '../auth/deletionMarks';
import { revokeIdentities } from '../auth/social/identities';
import type { ServerContext } from '../context';
import { storedAddress } from '../mail/addresses';
import { cancelAccountMedia, removeAccountFiles } from '../media/accountRemoval';
import { changeAccount } from './changeAccount';

async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await revokeIdentities(context, userId);
  await changeAccount(context.pool, userId, async ({ db }, profile) => {
    const email = profile.email && storedAddress(profile.email);
    await cancelAccountMedia(db, userId);
    await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
    await db.query("DELETE FROM sign_in_steps WHERE details ->> 'email' = $1", [email]);
    await markAsDeleted(db, userId);
    // Every other row of the account cascades from this one.
    await db.query('DELETE FROM users WHERE id = $1', [userId]);
  });
  // The account is gone whatever happens here: a job that the transaction left tries again.
  await removeAccountFiles(context, userId).catch((err: unknown) =>
    context.logger.warn({ err }, "Could not remove an account's files"),
  );
}

export function accountRoutes(context: ServerContext): Router {
  return Router().delete('/', async (_request, response) => {
    await deleteAccount(context, response.locals.userId);
    response.status(204).end();
  });
}
