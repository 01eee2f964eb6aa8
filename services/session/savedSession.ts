import { sessionSchema, type Session } from '@rowlark/core';
import type { AppServices } from '../appServices';

type Stores = Pick<AppServices, 'preferences' | 'secrets'>;

const TOKEN_KEY = 'rowlark.token';
const PROFILE_KEY = 'rowlark.profile';

/** It takes both halves, so a token that outlived a reinstall in the keychain signs no one in. */
export function loadSession({ preferences, secrets }: Stores): Session | undefined {
  const profile: unknown = JSON.parse(preferences.get(PROFILE_KEY) ?? 'null');
  return sessionSchema.safeParse({ token: secrets.get(TOKEN_KEY), profile }).data;
}

export function saveSession({ preferences, secrets }: Stores, session: Session | undefined): void {
  secrets.set(TOKEN_KEY, session?.token ?? null);
  preferences.set(PROFILE_KEY, session ? JSON.stringify(session.profile) : null);
}
