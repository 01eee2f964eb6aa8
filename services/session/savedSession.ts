import { sessionSchema, type Session } from '@rowlark/core';
import type { AppServices } from '../appServices';

type Stores = Pick<AppServices, 'preferences' | 'secrets'>;

const TOKEN_KEY = 'rowlark.token';
const PROFILE_KEY = 'rowlark.profile';

/** It takes both halves, so a token that outlived a reinstall in the keychain signs no one in. */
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

/** A session that cannot be saved lasts until the app is closed. */
export function saveSession({ preferences, secrets }: Stores, session: Session | undefined): void {
  try {
    // The profile goes first and comes last, so that no failure pairs it with another account's token.
    preferences.set(PROFILE_KEY, null);
    secrets.set(TOKEN_KEY, session?.token ?? null);
    if (session) preferences.set(PROFILE_KEY, JSON.stringify(session.profile));
  } catch {
    // Refusing to sign in would lock the user out of the data on this device.
  }
}
