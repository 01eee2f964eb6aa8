import { MINUTE_MS, SIGN_IN_CODE_MINUTES, socialRequestSchema } from '@rowlark/core';
import { z } from 'zod';
import type { AppServices } from './appServices';

type Services = Pick<AppServices, 'clock' | 'secrets'>;

const KEY = 'rowlark.awaitedCode';

const claimSchema = z.object({ email: z.string().optional(), social: socialRequestSchema.optional() });
const keptSchema = z.object({ claim: claimSchema, expiresAt: z.number() });

/** Who is signing in: the holder of an address, or whoever a provider has just sent back. */
export type Claim = z.infer<typeof claimSchema>;

/** The system may end the app while its user is away reading the mail. Undefined forgets the claim. */
export function keepAwaitedCode({ clock, secrets }: Services, claim: Claim | undefined): void {
  const expiresAt = clock.now() + SIGN_IN_CODE_MINUTES * MINUTE_MS;
  try {
    secrets.set(KEY, claim ? JSON.stringify({ claim, expiresAt }) : null);
  } catch {
    // The code can still be entered until the app is closed.
  }
}

/** Whom a code that still works was mailed for. */
export function findAwaitedCode({ clock, secrets }: Services): Claim | undefined {
  try {
    const kept = keptSchema.safeParse(JSON.parse(secrets.get(KEY) ?? 'null')).data;
    return kept && kept.expiresAt > clock.now() ? kept.claim : undefined;
  } catch {
    // A locked keychain throws.
    return undefined;
  }
}
