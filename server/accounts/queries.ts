import type { UserProfile } from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { hashOf } from '../auth/secrets';
import { refusalOfUnknown } from '../auth/sessions';
import { readableAddress } from '../mail/addresses';

interface VersionedProfile {
  profile: UserProfile;
  version: number;
}

type ProfileRow = Omit<UserProfile, 'tierChange'> & {
  tierChange: UserProfile['tierChange'] | null;
  version: number;
};

const PROFILE_COLUMNS = `id, email, tier, iso_instant(subscription_expires_at) AS "subscriptionExpiresAt",
  will_renew AS "willRenew", tier_change AS "tierChange", iso_instant(created_at) AS "createdAt", version::float8`;

/** Keeping up with the clock means that a database restored from a backup never hands out a version twice. */
export const NEXT_VERSION = 'greatest(version + 1, (extract(epoch FROM clock_timestamp()) * 1000)::bigint)';

async function queryProfile(db: Queryable, sql: string, value: string | null): Promise<VersionedProfile> {
  const { rows } = await db.query<ProfileRow>(sql, [value]);
  // The account was deleted while this request was under way.
  if (!rows[0]) throw await refusalOfUnknown(db, hashOf(value ?? ''));
  const { version, email, tierChange, ...rest } = rows[0];
  const profile = { ...rest, email: email && readableAddress(email), ...(tierChange && { tierChange }) };
  return { profile, version };
}

export function findAccount(db: Queryable, userId: string): Promise<VersionedProfile> {
  return queryProfile(db, `SELECT ${PROFILE_COLUMNS} FROM users WHERE id = $1`, userId);
}

/** Without an address, the account is always a new one. */
export function findOrCreateAccount(db: Queryable, email: string | null): Promise<VersionedProfile> {
  return queryProfile(
    db,
    `INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING ${PROFILE_COLUMNS}`,
    email,
  );
}

/**
 * The first statement of every transaction that changes what devices pull. It locks the account, so versions
 * commit in order, and whatever the later statements count stays true until the commit.
 */
export function lockAccount(transaction: Queryable, userId: string): Promise<VersionedProfile> {
  return queryProfile(
    transaction,
    `UPDATE users SET version = ${NEXT_VERSION} WHERE id = $1 RETURNING ${PROFILE_COLUMNS}`,
    userId,
  );
}
