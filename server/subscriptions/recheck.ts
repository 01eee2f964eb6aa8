import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { settleSubscription, type Seller } from './queries';
import { recordPurchase } from './recordPurchase';

interface DuePurchase {
  store: Seller;
  id: string;
  reference: string;
  userId: string;
}

/**
 * Takes one purchase that is due, and moves its check past the start of this round. So it is checked once, and again
 * next round if that fails.
 */
async function takeDue({ pool, now }: ServerContext, roundStart: number): Promise<DuePurchase | undefined> {
  const { rows } = await pool.query<DuePurchase>(
    `UPDATE purchases SET next_check_at = $2 WHERE (store, id) = (
       SELECT store, id FROM purchases WHERE next_check_at < $1 ORDER BY next_check_at LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING store, id, reference, user_id AS "userId"`,
    [new Date(roundStart), new Date(now())],
  );
  return rows[0];
}

/** With no store to answer for it, a purchase runs to its known end and is then left alone. */
function letRunOut({ pool, now }: ServerContext, { store, id, userId }: DuePurchase): Promise<void> {
  return changeAccount(pool, userId, async ({ db }) => {
    await db.query(
      `UPDATE purchases SET will_renew = false, next_check_at = CASE WHEN expires_at > $3 THEN expires_at END
       WHERE store = $1 AND id = $2`,
      [store, id, new Date(now())],
    );
    await settleSubscription(db, userId, now());
  });
}

async function recheck(context: ServerContext, due: DuePurchase): Promise<unknown> {
  if (due.store === 'operator') return letRunOut(context, due);
  const askedAt = context.now();
  const purchase = await context.stores[due.store]?.refresh(due.reference).catch((error: unknown) => {
    if (!(error instanceof HttpError)) throw error;
    context.logger.warn({ store: due.store, userId: due.userId }, 'A store no longer knows a purchase');
  });
  return purchase ? recordPurchase(context, due.store, purchase, askedAt) : letRunOut(context, due);
}

/** Asks the stores again, daily and around each expiry. Google tells of renewals and refunds in no other way. */
export async function recheckPurchases(context: ServerContext, stop?: AbortSignal): Promise<void> {
  const roundStart = context.now();
  while (!stop?.aborted) {
    const due = await takeDue(context, roundStart);
    if (!due) return;
    await recheck(context, due).catch((err: unknown) =>
      context.logger.warn({ err, store: due.store }, 'Could not check a purchase'),
    );
  }
}
