import { challengeOf, type CodeSent, type Session, type SocialRequest } from '@rowlark/core';
import { findAccount, findOrCreateAccount } from '../../accounts/queries';
import type { ServerContext } from '../../context';
import { readableAddress } from '../../mail/addresses';
import type { EmailCodes } from '../emailCodes';
import { startSession } from '../sessions';
import { findIdentityOwner, saveIdentity } from './identities';
import { readStep, signInExpired, takeStep } from './steps';

/**
 * Turns the browser's one-time code into a session. A new identity joins the account of its address, and if the
 * provider does not vouch for that address, the user first proves it with a mailed code.
 */
export async function exchangeHandOver(
  context: ServerContext,
  codes: EmailCodes,
  { code, verifier, mailedCode }: SocialRequest,
): Promise<Session | CodeSent> {
  const { pool } = context;
  const { challenge, email, isEmailVouchedFor, ...identity } = await readStep(context, 'handOver', code);
  if (challengeOf(verifier) !== challenge) throw signInExpired();

  const knownId = await findIdentityOwner(pool, identity);
  if (!knownId && email && !isEmailVouchedFor) {
    if (mailedCode === undefined) {
      await codes.send(email);
      return { sent: true, email: readableAddress(email) };
    }
    await codes.redeem(email, mailedCode);
  }

  await takeStep(context, 'handOver', code);
  const { profile } = await (knownId ? findAccount(pool, knownId) : findOrCreateAccount(pool, email ?? null));
  await saveIdentity(pool, identity, profile.id);
  return { token: await startSession(pool, profile.id), profile };
}
