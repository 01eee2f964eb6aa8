import { sessionSchema, type Session } from '@rowlark/core';
import { z } from 'zod';
import type { AppServices } from './appServices';

type Stores = Pick<AppServices, 'preferences' | 'secrets'>;

const TOKEN_KEY = 'rowlark.token';
const PROFILE_KEY = 'rowlark.profile';
const ENDING_KEY = 'rowlark.sessionEnding';

const endingSchema = z.enum(['signedOut', 'expired', 'deleted']);

/** "expired" stands for any sign-in that the server no longer accepts. */
export type SessionEnding = z.infer<typeof endingSchema>;

/**
 * A session needs its profile as well as its token, so a token that outlived a reinstall in the keychain signs no one
 * in.
 */
export function loadSession({ preferences, secrets }: Stores): Session | undefined {
  const profile: unknown = JSON.parse(preferences.get(PROFILE_KEY) ?? 'null');
  try {
    return sessionSchema.safeParse({ token: secrets.get(TOKEN_KEY), profile }).data;
  } catch {
    // A locked keychain and a busy keystore throw, and work again later. So nothing is removed.
    return undefined;
  }
}

/** Whether an account was left signed in, even if its token cannot be read. */
export function wasSignedIn({ preferences }: Stores): boolean {
  return preferences.get(PROFILE_KEY) !== null;
}

/** Why the last session ended. It is stored because a session can end in the background, long before anyone looks. */
export function loadEnding({ preferences }: Stores): SessionEnding | undefined {
  return endingSchema.safeParse(preferences.get(ENDING_KEY)).data;
}

/** A session that cannot be saved lasts until the app is closed. */
export function saveSession(
  { preferences, secrets }: Stores,
  session: Session | undefined,
  ending?: SessionEnding,
): void {
  try {
    // The old profile is removed first and the new one written last, so that no failure pairs a profile with another
    // account's token.
    preferences.set(PROFILE_KEY, null);
    secrets.set(TOKEN_KEY, session?.token ?? null);
    if (session) preferences.set(PROFILE_KEY, JSON.stringify(session.profile));
    preferences.set(ENDING_KEY, ending ?? null);
  } catch {
    // Refusing to sign in would lock the user out of the data on this device.
  }
}
