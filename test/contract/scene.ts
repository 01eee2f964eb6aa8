import type { Tier } from '@rowlark/core';
import { apiClient } from '../support/apiClient';
import type { TestServer } from '../support/testServer';

export type ServerUnderContract = Pick<TestServer, 'backend' | 'createAccount' | 'setPlan' | 'codeFor'>;
export type Scene = ReturnType<typeof createScene>;

export const secondsAgo = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString();
export const numbered = (count: number) => Array.from({ length: count }, (_, i) => [`Book ${i}`, i]);

export function createScene(getServer: () => ServerUnderContract) {
  /** A new account with one class. */
  async function withBooks(rows: (string | number)[][] = [['Dune', 412]], tier: Tier = 't99') {
    const account = await getServer().createAccount(tier);
    const api = apiClient(getServer().backend, account.token);
    const books = await api.createClass('Books', { Title: 'string', Pages: 'integer' }, rows);
    const listed = async () =>
      (await api.get(`/objects?classId=${books.id}`)).body.map(({ values }: any) => [
        values[books.ids.Title],
        values[books.ids.Pages],
      ]);
    const book = (title: string, pages: unknown = null) => ({
      classId: books.id,
      values: { [books.ids.Title]: title, [books.ids.Pages]: pages },
    });
    return { account, api, books, listed, book, first: books.objectIds[0]! };
  }

  return { getServer, withBooks };
}
