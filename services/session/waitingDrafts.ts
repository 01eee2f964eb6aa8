import { waitingDraftsOf } from '../store/formDrafts';
import type { AccountStore } from '../store/accountStore';
import type { TextStore } from './appServices';

type DraftsByKey = [key: string, draft: unknown][];

const preferenceKeyOf = (accountId: string): string => `rowlark.waitingDrafts.${accountId}`;

export function forgetWaitingDrafts(preferences: TextStore, accountId: string): void {
  preferences.set(preferenceKeyOf(accountId), null);
}

/**
 * For when the app leaves the foreground, and may be ended at any moment. A draft waits behind the store's other
 * writes, so until its turn it lies in the preferences, which are written at once.
 */
export async function secureWaitingDrafts(
  store: AccountStore,
  preferences: TextStore,
  accountId: string,
): Promise<void> {
  const drafts: DraftsByKey = waitingDraftsOf(store);
  // What an earlier leaving put there is out of date either way.
  if (drafts.length === 0) return forgetWaitingDrafts(preferences, accountId);
  const json = JSON.stringify(drafts);
  preferences.set(preferenceKeyOf(accountId), json);
  // An empty write, whose turn comes after those of the drafts.
  await store.update(() => undefined);
  if (preferences.get(preferenceKeyOf(accountId)) === json) forgetWaitingDrafts(preferences, accountId);
}

/** Stores the drafts that were still waiting when the app ended. */
export async function recoverWaitingDrafts(
  store: AccountStore,
  preferences: TextStore,
  accountId: string,
): Promise<void> {
  const json = preferences.get(preferenceKeyOf(accountId));
  if (json === null) return;
  // At most once, so that an old draft never takes the place of a newer one.
  forgetWaitingDrafts(preferences, accountId);
  // JSON writes a removed draft as null.
  const drafts = (JSON.parse(json) as DraftsByKey).map(([key, draft]) => [key, draft ?? undefined] as const);
  await store.update(() => ({ local: new Map(drafts) }));
}
