import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { mediaKeyForUrl, type MediaAsset, type MediaKind } from '@rowlark/core';
import { eventually } from './eventually';
import type { TestAccount, TestServer } from './testServer';

/** The media routes as one account sees them. */
export function mediaApi(server: Pick<TestServer, 'url' | 'context'>, { id, token, api }: TestAccount) {
  const authorization = `Bearer ${token}`;
  const assets = async (): Promise<MediaAsset[]> => (await api.get('/changes')).body.media;
  const asset = async (key: string) => (await assets()).find((known) => known.key === key);
  const folders = (name: string) => readdir(path.join(server.context.media.directory, name)).catch(() => []);

  return {
    assets,
    asset,

    async upload(kind: MediaKind, file: Buffer | AsyncIterable<Buffer>, key?: string) {
      const init = { method: 'POST', headers: { authorization }, body: file, duplex: 'half' };
      const answer = await fetch(
        `${server.url}/media?kind=${kind}${key ? `&key=${key}` : ''}`,
        init as RequestInit,
      );
      return { status: answer.status, body: await answer.json() };
    },

    get: (keyAndQuery: string, headers = {}) =>
      fetch(`${server.url}/media/${keyAndQuery}`, { headers: { authorization, ...headers } }),

    /** A new class with one object for each URL. */
    async importUrls(kind: MediaKind, urls: string[]) {
      const { id: classId, ids } = await api.createClass('Imported', { File: kind });
      const media = urls.map((sourceUrl) => ({ kind, sourceUrl }));
      const keys = media.map(mediaKeyForUrl);
      await api.mustPost('/objects/bulk', {
        puts: keys.map((key) => ({ classId, values: { [ids.File]: key } })),
        media,
      });
      return keys;
    },

    /** The asset once it is no longer pending. */
    settled: (key: string) =>
      eventually(async () =>
        (await assets()).find((known) => known.key === key && known.status !== 'pending'),
      ),

    /** The keys that have files on disk, and any unfinished transfers. */
    onDisk: async () => [...(await folders(id)), ...(await folders('incoming'))],
  };
}

export async function createMediaUser(server: TestServer) {
  const account = await server.createAccount();
  return { ...account, ...mediaApi(server, account) };
}
