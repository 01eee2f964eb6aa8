import { memoize } from '@rowlark/core';
import { useState } from 'react';
import type { OpenAccount } from '../services/session/openAccount';
import { useOpenAccount } from './account';

const memoryOf = memoize((_account: OpenAccount) => new Map<string, unknown>(), new WeakMap());

/** Made by its first caller, and kept for as long as the account is open. */
export function useAccountMemory<T>(key: string, create: () => T): T {
  const memory = memoryOf(useOpenAccount());
  return useState(() => {
    if (!memory.has(key)) memory.set(key, create());
    return memory.get(key) as T;
  })[0];
}
