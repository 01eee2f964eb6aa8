import type { ProviderName } from '@rowlark/core';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/pool';
import { unseal } from '../secrets';
import { revokeToken } from './openId';

interface Identity {
  provider: ProviderName;
  subject: string;
  sealedToken?: string;
}

export async function findIdentityOwner(
  db: Queryable,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const { rows } = await db.query<{ user_id: string }>(
    'SELECT user_id FROM identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return rows[0]?.user_id;
}

export async function saveIdentity(
  db: Queryable,
  { provider, subject, sealedToken }: Identity,
  userId: string,
): Promise<void> {
  await db.query(
    `INSERT INTO identities (provider, subject, user_id, sealed_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE SET sealed_token = coalesce($4, identities.sealed_token)`,
    [provider, subject, userId, sealedToken],
  );
}

/** A provider that fails is logged and passed over, so that it cannot keep an account from being deleted. */
export async function revokeIdentities(
  { pool, signInProviders, secret, logger }: ServerContext,
  userId: string,
): Promise<void> {
  const { rows } = await pool.query<{ provider: ProviderName; sealed: string }>(
    'SELECT provider, sealed_token AS sealed FROM identities WHERE user_id = $1 AND sealed_token IS NOT NULL',
    [userId],
  );
  for (const { provider: name, sealed } of rows) {
    try {
      const provider = signInProviders[name];
      if (provider) await revokeToken(provider, await unseal(sealed, secret));
    } catch (err) {
      logger.warn({ err, provider: name }, 'Could not revoke a token');
    }
  }
}
