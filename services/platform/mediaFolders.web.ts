import { MINUTE_MS } from '@rowlark/core';
import type { MediaFolder, MediaFolders } from '../media/folder';
import { openFileBytes } from './fileBytes';

/** A picture can still be drawn from its old address after its file has moved, until the query cache forgets that. */
function revokeLater(uri = ''): void {
  setTimeout(() => URL.revokeObjectURL(uri), 10 * MINUTE_MS);
}

/** The browser's Cache Storage, which keeps its blobs on disk. */
function openFolder(cacheName: string): MediaFolder {
  const cache = caches.open(cacheName);
  const uris = new Map<string, string>();
  const addressOf = (name: string): string => `/${name}`;

  async function put(name: string, body: BodyInit | undefined): Promise<void> {
    await (await cache).put(addressOf(name), new Response(body));
  }

  return {
    has: async (name) => (await (await cache).match(addressOf(name))) !== undefined,
    async open(name) {
      const file = await (await (await cache).match(addressOf(name)))?.blob();
      if (!file) return undefined;
      const uri = uris.get(name) ?? URL.createObjectURL(file);
      uris.set(name, uri);
      return { ...openFileBytes({ uri, file }), uri, file, content: file };
    },
    async write(name, chunks) {
      const parts: Blob[] = [];
      for await (const chunk of chunks) parts.push(new Blob([chunk as BlobPart]));
      await put(name, new Blob(parts));
    },
    async take(name, { uri, file }) {
      await put(name, file);
      revokeLater(uri);
    },
    async remove(name) {
      revokeLater(uris.get(name));
      uris.delete(name);
      await (await cache).delete(addressOf(name));
    },
    async destroy() {
      for (const uri of uris.values()) URL.revokeObjectURL(uri);
      uris.clear();
      await caches.delete(cacheName);
    },
  };
}

export function openMediaFolders(accountId: string): MediaFolders {
  return { unsent: openFolder(`unsent-${accountId}`), seen: openFolder(`seen-${accountId}`) };
}
