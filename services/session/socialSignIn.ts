import { challengeOf, type ProviderName, type SocialRequest } from '@rowlark/core';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackendError, type Backend } from '../backend/backend';

/** Sends the user through the provider's page. Resolves with undefined if they back out. */
export async function authorizeInBrowser(
  { baseUrl }: Backend,
  provider: ProviderName,
): Promise<SocialRequest | undefined> {
  const verifier = randomUUID() + randomUUID();
  const returnTo = createURL('sign-in');
  const query = new URLSearchParams({ provider, challenge: challengeOf(verifier), returnTo });
  const result = await openAuthSessionAsync(`${baseUrl}/auth/social/start?${query}`, returnTo).catch(() => {
    throw new BackendError('noBrowser');
  });
  if (result.type !== 'success') return undefined;
  const { code, error, retryAfterSeconds } = Object.fromEntries(new URL(result.url).searchParams);
  if (error) throw new BackendError(error, Number(retryAfterSeconds) || undefined);
  return code ? { code, verifier } : undefined;
}
