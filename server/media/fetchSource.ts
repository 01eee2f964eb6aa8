import type { Readable } from 'node:stream';
import { LIMITS, type MediaFailure, type MediaSource } from '@rowlark/core';
import axios, { type AxiosResponse } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { MediaError } from './failures';
import type { DownloadPolicy } from './settings';
import type { IncomingFile } from './storeFile';

const RETRY_AFTER_SECONDS = { usual: 60, longest: 600 };

const FAILURES_BY_STATUS: Record<number, MediaFailure> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
};

function checkAddress(address: string): void {
  const url = URL.parse(address);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    throw new MediaError('badAddress');
}

function checkStatus({ status, headers }: AxiosResponse): void {
  if (status === 200) return;
  if (status !== 429) throw new MediaError(FAILURES_BY_STATUS[status] ?? 'hostError');
  const asked = String(headers['retry-after']);
  const seconds = /^\d+$/.test(asked) ? Number(asked) : RETRY_AFTER_SECONDS.usual;
  throw new MediaError('hostBusy', Math.min(seconds, RETRY_AFTER_SECONDS.longest) * 1_000);
}

function failureOf(error: unknown): MediaFailure {
  if (error instanceof MediaError) return error.failure;
  const { code, message, cause } = error as NodeJS.ErrnoException;
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') return 'tooManyRedirects';
  // request-filtering-agent's errors have no code.
  if (message.includes('is not allowed. Because')) return 'privateAddress';
  return cause ? failureOf(cause) : 'unreachable';
}

/** Hands the reply to `consume` as it arrives. Whatever the host or the way there does wrong is a `MediaError`. */
export async function fetchSource(
  { kind, sourceUrl }: MediaSource,
  policy: DownloadPolicy,
  shutdown: AbortSignal,
  consume: (file: IncomingFile) => Promise<void>,
): Promise<void> {
  shutdown.throwIfAborted();
  checkAddress(sourceUrl);
  const abort = new AbortController();
  const stop = (): void => abort.abort();
  const stall = setTimeout(stop, policy.stallMs);
  const deadline = setTimeout(stop, policy.deadlineMs[kind]);
  shutdown.addEventListener('abort', stop);

  function refuse(error: unknown): never {
    throw new MediaError(abort.signal.aborted ? 'stalled' : failureOf(error));
  }

  async function* watched(body: Readable): AsyncIterable<Uint8Array> {
    try {
      for await (const chunk of body) {
        stall.refresh();
        yield chunk;
      }
    } catch (error) {
      refuse(error);
    }
  }

  // The agents check the address of each connection itself, so neither a redirect nor DNS gets round them.
  const guard = { allowIPAddressList: policy.privateAddresses };
  const httpAgent = new RequestFilteringHttpAgent(guard);
  const httpsAgent = new RequestFilteringHttpsAgent(guard);
  try {
    const reply = await axios
      .get<Readable>(sourceUrl, {
        httpAgent,
        httpsAgent,
        proxy: false,
        maxRedirects: LIMITS.mediaRedirects,
        beforeRedirect: ({ href }) => checkAddress(href),
        headers: { 'User-Agent': 'Rowlark/1.0', Accept: '*/*', 'Accept-Encoding': 'identity' },
        responseType: 'stream',
        validateStatus: null,
        signal: abort.signal,
      })
      .catch(refuse);
    // The reply can break before it is read. Reading then throws the error, which must not end the process first.
    reply.data.on('error', () => undefined);
    checkStatus(reply);
    await consume({
      chunks: watched(reply.data),
      declaredBytes: Number(reply.headers['content-length'] ?? 0),
    });
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    shutdown.removeEventListener('abort', stop);
    httpAgent.destroy();
    httpsAgent.destroy();
  }
}
