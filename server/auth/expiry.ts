import { DAY_MS } from '@rowlark/core';
import type { ServerContext } from '../context';

const IDLE_SESSION_MS = 180 * DAY_MS;

export async function forgetExpiredSignIns({ pool, now }: ServerContext): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE used_at < $1', [new Date(now() - IDLE_SESSION_MS)]);
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [new Date(now())]);
  await pool.query('DELETE FROM sign_in_steps WHERE expires_at < $1', [new Date(now())]);
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [now()]);
}
