import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@rowlark/core';
import type { ServerContext } from '../context';
import { httpError, orUnavailable } from '../http/errors';
import { createRateLimit } from '../http/rateLimit';

export interface EmailCodes {
  send(email: string): Promise<void>;
  /** Uses the code up, or throws. */
  redeem(email: string, code: string): Promise<void>;
}

export function createEmailCodes({ pool, mailer, secret, now }: ServerContext): EmailCodes {
  const sends = createRateLimit(pool, 'code-sends', 10, 3_600);
  // Counted per address rather than per code, so that asking for a new code buys no more guesses.
  const tries = [
    createRateLimit(pool, 'code-tries', 5, SIGN_IN_CODE_MINUTES * 60),
    createRateLimit(pool, 'daily-code-tries', 30, 86_400),
  ];
  const macOf = (email: string, code: string): Buffer =>
    createHmac('sha256', secret).update(`${email} ${code}`).digest();

  return {
    async send(email) {
      await sends.use(email);
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const mail = {
        to: email,
        subject: `${code} is your Rowlark code`,
        text: `Enter ${code} in Rowlark to sign in. It works once, for ${SIGN_IN_CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this message.\n`,
      };
      await orUnavailable(mailer.send(mail), 'mailUnavailable', 'The code could not be mailed.');
      // Only now, so that a mail that fails leaves the earlier code good.
      await pool.query(
        `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3`,
        [email, macOf(email, code), new Date(now() + SIGN_IN_CODE_MINUTES * 60_000)],
      );
    },

    async redeem(email, code) {
      for (const limit of tries) await limit.use(email);
      const { rowCount } = await pool.query(
        'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND expires_at > $3',
        [email, macOf(email, code), new Date(now())],
      );
      if (rowCount === 0) throw httpError(400, 'wrongCode', 'That code is wrong or has expired.');
      for (const limit of tries) await limit.reset(email);
    },
  };
}
