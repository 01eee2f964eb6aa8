import { LONGEST_WAIT_MS } from '@rowlark/core';
import type { BackendAnswer, BackendRequest } from '../../services/backend/backend';
import { createListeners } from '../../services/async/listeners';
import { errorAnswer } from './recordRoutes';

/** `GET /changes/wait`. `versionFor` gives nothing for a token that has no session. */
export function createHeldRequests(versionFor: (token: string) => number | undefined) {
  const changes = createListeners();
  const interruptions = createListeners();

  async function hold({ path, token = '', signal }: BackendRequest): Promise<BackendAnswer> {
    const since = Number(new URLSearchParams(path.split('?')[1]).get('since'));
    if (versionFor(token) === since) {
      await new Promise<void>((resolve) => {
        const timer = setTimeout(end, LONGEST_WAIT_MS);
        const subscriptions = [
          changes.subscribe(() => versionFor(token) !== since && end()),
          interruptions.subscribe(end),
        ];
        signal?.addEventListener('abort', end);
        function end() {
          clearTimeout(timer);
          for (const unsubscribe of subscriptions) unsubscribe();
          signal?.removeEventListener('abort', end);
          resolve();
        }
      });
    }
    if (signal?.aborted) throw new Error('The caller hung up.');
    const version = versionFor(token);
    return version === undefined ? errorAnswer(401, 'unauthorized') : { status: 200, body: { version } };
  }

  return { hold, lookAgain: changes.notify, answerAll: interruptions.notify };
}
