import { create } from 'axios';
import type { Backend } from './backend';

const DEFAULT_TIMEOUT_MS = 15_000;

export function createHttpBackend(baseUrl: string): Backend {
  const http = create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,
    async request({ method, path, body, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
      // Progress restarts the timer, so a large import gets through on a slow line while a stalled call ends.
      const abort = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const restartTimer = (): void => {
        clearTimeout(timer);
        if (!abort.signal.aborted) timer = setTimeout(() => abort.abort(), timeoutMs);
      };
      restartTimer();
      try {
        const { status, data } = await http.request<unknown>({
          method,
          url: path,
          data: body,
          headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
          signal: abort.signal,
          onUploadProgress: restartTimer,
          onDownloadProgress: restartTimer,
        });
        return { status, body: data };
      } finally {
        abort.abort();
        clearTimeout(timer);
      }
    },
  };
}
