import { LIMITS } from '@rowlark/core';
import { create } from 'axios';
import { FEED_TRANSPORT, NO_ANSWER } from '../platform/feedTransport';
import type { FeedClock } from './feedClock';
import { FETCH_TIMEOUT_SEC, type FeedFailure, type OrFailure } from './outcome';

export type Reply = OrFailure<{ body: Uint8Array }>;

// An instance of its own, so that nothing meant for Rowlark's server can reach a feed's host.
const http = create({
  ...FEED_TRANSPORT,
  responseType: 'arraybuffer',
  withCredentials: false,
  validateStatus: null,
});

/** Never rejects. What it resolves with after `signal` has aborted means nothing. */
export async function fetchReply(url: string, signal: AbortSignal, clock: FeedClock): Promise<Reply> {
  const request = new AbortController();
  const cancel = (): void => request.abort();
  let failure: FeedFailure | undefined;
  const giveUp = (code: 'timeout' | 'tooLarge'): void => {
    failure ??= { code };
    cancel();
  };
  // axios's own timeout does not end a reply that keeps trickling in.
  const cancelDeadline = clock.after(FETCH_TIMEOUT_SEC * 1_000, () => giveUp('timeout'));
  signal.addEventListener('abort', cancel);
  try {
    const { status, data } = await http.get<ArrayBuffer>(url, {
      signal: request.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > LIMITS.feedReplyBytes) giveUp('tooLarge');
      },
    });
    if (status >= 300) return { failure: { code: 'http', status } };
    const body = new Uint8Array(data);
    // Progress may count a compressed reply's bytes.
    return body.length > LIMITS.feedReplyBytes ? { failure: { code: 'tooLarge' } } : { body };
  } catch {
    return { failure: failure ?? { code: NO_ANSWER } };
  } finally {
    cancelDeadline();
    signal.removeEventListener('abort', cancel);
  }
}
