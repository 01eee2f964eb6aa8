import type { RequestListener } from 'node:http';
import { listen } from '../../../server/http/listen';

/** Serves `handler` on loopback. The returned `fetch` sends every request there, as /<intended host>/<path>. */
export async function serveLocally(handler: RequestListener) {
  const { port, close } = await listen(handler, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${port}`;
  const localFetch: typeof fetch = (address, init) => {
    const { host, pathname, search } = new URL(String(address));
    return fetch(`${url}/${host}${pathname}${search}`, init);
  };
  return { url, fetch: localFetch, close };
}
