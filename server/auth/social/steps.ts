import type { ProviderName } from '@rowlark/core';
import type { ServerContext } from '../../context';
import { httpError, type HttpError } from '../../http/errors';
import { hashOf, randomToken } from '../secrets';
import type { Authorization, ProvenUser } from './openId';

// Long enough to recover a password at the provider, or to wait for a mailed code.
const STEP_MS = 20 * 60_000;

interface Steps {
  /** The browser is at the provider. Its key is the OAuth state. */
  authorization: Authorization & { provider: ProviderName; challenge: string; returnTo: string };
  /** The provider has answered. Its key is the one-time code for the app. */
  handOver: Omit<ProvenUser, 'refreshToken'> & {
    provider: ProviderName;
    challenge: string;
    sealedToken?: string;
  };
}

export function signInExpired(): HttpError {
  return httpError(400, 'signInExpired', 'This sign-in has expired. Start again from the app.');
}

/** Returns the step's secret key. */
export async function saveStep<S extends keyof Steps>(
  { pool, now }: ServerContext,
  step: S,
  details: Steps[S],
): Promise<string> {
  const key = randomToken();
  await pool.query(
    'INSERT INTO sign_in_steps (key_hash, step, details, expires_at) VALUES ($1, $2, $3, $4)',
    [hashOf(key), step, details, new Date(now() + STEP_MS)],
  );
  return key;
}

type StepQuery = <S extends keyof Steps>(context: ServerContext, step: S, key: string) => Promise<Steps[S]>;

function stepQuery(sql: string): StepQuery {
  return async ({ pool, now }, step, key) => {
    const { rows } = await pool.query<{ details: Steps[typeof step] }>(sql, [
      hashOf(key),
      step,
      new Date(now()),
    ]);
    if (!rows[0]) throw signInExpired();
    return rows[0].details;
  };
}

const IS_WANTED = 'key_hash = $1 AND step = $2 AND expires_at > $3';

export const readStep = stepQuery(`SELECT details FROM sign_in_steps WHERE ${IS_WANTED}`);

/** Succeeds once for each key. */
export const takeStep = stepQuery(`DELETE FROM sign_in_steps WHERE ${IS_WANTED} RETURNING details`);
