import { setTimeout as delay } from 'node:timers/promises';

/** Resolves with the first truthy answer. */
export async function eventually<T>(ask: () => T | Promise<T>) {
  for (const end = Date.now() + 60_000; Date.now() < end; await delay(25)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`This never came true: ${ask}`);
}
