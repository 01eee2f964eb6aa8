import type { Page } from '@playwright/test';
import { mediaApi } from '../../support/mediaApi';
import type { TestAccount, TestServer } from '../../support/testServer';
import { chooseFile } from '../fixtures';

/** On the Backup screen. */
export async function chooseBackup(page: Page, file: { name: string; buffer: Buffer }) {
  await chooseFile(page, /^Choose a backup/, { ...file, mimeType: 'application/zip' });
}

/** Every object's values by property name, as the server holds them, with bytes in place of media keys. */
export async function valuesOnServer(server: TestServer, account: TestAccount) {
  const properties = (await account.api.get('/properties')).body;
  const rows: Record<string, unknown>[] = [];
  for (const { values } of (await account.api.get('/objects')).body) {
    const row: Record<string, unknown> = {};
    for (const { id, name, type } of properties) {
      const isMedia = values[id] && (type === 'picture' || type === 'movie');
      row[name] = isMedia
        ? Buffer.from(await (await mediaApi(server, account).get(values[id])).arrayBuffer())
        : values[id];
    }
    rows.push(row);
  }
  return rows;
}
