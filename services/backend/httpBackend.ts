import { GZIPPED_JSON, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@rowlark/core';
import { create } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { BackendError, type Backend, type BackendAnswer, type BackendRequest } from './backend';

const DEFAULT_TIMEOUT_MS = 15_000;

interface Watchdog {
  signal: AbortSignal;
  restart(): void;
  pause(): void;
  end(): void;
}

/** Progress restarts the timer, so a large transfer gets through on a slow line while a stalled one ends. */
function startWatchdog({ timeoutMs = DEFAULT_TIMEOUT_MS, signal }: BackendRequest): Watchdog {
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const pause = (): void => clearTimeout(timer);
  const end = (): void => {
    pause();
    signal?.removeEventListener('abort', end);
    abort.abort();
  };
  const restart = (): void => {
    pause();
    if (!abort.signal.aborted) timer = setTimeout(end, timeoutMs);
  };
  signal?.addEventListener('abort', end);
  if (signal?.aborted) end();
  restart();
  return { signal: abort.signal, restart, pause, end };
}

async function* chunksOfReply(
  body: ReadableStream<Uint8Array>,
  watchdog: Watchdog,
): AsyncIterable<Uint8Array> {
  const reader = body.getReader();
  try {
    for (;;) {
      watchdog.restart();
      const { done, value } = await reader.read();
      if (done) return;
      watchdog.pause();
      yield value;
    }
  } catch {
    throw new BackendError('unreachable');
  } finally {
    watchdog.end();
  }
}

/** On a phone, axios would hold the whole reply in memory. Expo's `fetch` streams it. */
async function fetchBytes(
  url: string,
  headers: Record<string, string>,
  watchdog: Watchdog,
): Promise<BackendAnswer> {
  try {
    const reply = await fetch(url, { headers, signal: watchdog.signal });
    const body = reply.ok && reply.body ? chunksOfReply(reply.body, watchdog) : await reply.json();
    return { status: reply.status, body };
  } finally {
    watchdog.pause();
  }
}

export function createHttpBackend(baseUrl: string): Backend {
  const http = create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,
    async request(request) {
      const { method, path, body, compressesBody, file, token, signal, onProgress } = request;
      const headers: Record<string, string> = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
      if (token !== undefined) headers.Authorization = `Bearer ${token}`;
      if (typeof file?.content === 'function')
        return file.content(baseUrl + path, { headers, signal, onProgress });

      const watchdog = startWatchdog(request);
      if (request.wantsBytes) return fetchBytes(baseUrl + path, headers, watchdog);
      try {
        const { status, data } = await http.request<unknown>({
          method,
          url: path,
          data: compressesBody
            ? gzipSync(strToU8(JSON.stringify(body)), { level: 1 })
            : (file?.content ?? body),
          headers: compressesBody ? { ...headers, 'Content-Type': GZIPPED_JSON } : headers,
          signal: watchdog.signal,
          onUploadProgress({ loaded }) {
            watchdog.restart();
            onProgress?.(loaded);
          },
          onDownloadProgress: watchdog.restart,
        });
        return { status, body: data };
      } finally {
        watchdog.end();
      }
    },
  };
}
