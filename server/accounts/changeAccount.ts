import type { UserProfile } from '@rowlark/core';
import type { Pool } from 'pg';
import { inTransaction, type Queryable } from '../database/pool';
import { inTurn } from './fairShare';
import { lockAccount } from './queries';

export interface AccountTransaction {
  db: Queryable;
  ownerId: string;
  /** For every row that the transaction writes. */
  version: number;
}

/** One transaction under the account's lock. No network call belongs in `work`. */
export function changeAccount<T>(
  pool: Pool,
  ownerId: string,
  work: (transaction: AccountTransaction, profile: UserProfile) => Promise<T>,
): Promise<T> {
  return inTurn(pool, 'writes', ownerId, () =>
    inTransaction(pool, async (db) => {
      const { profile, version } = await lockAccount(db, ownerId);
      return work({ db, ownerId, version }, profile);
    }),
  );
}
