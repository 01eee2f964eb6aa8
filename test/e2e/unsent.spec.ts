import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { startSession } from '../../server/auth/sessions';
import type { TestAccount, TestServer } from '../support/testServer';
import { button, expect, FAILED_REQUEST, signInByMail, text } from './fixtures';
import { expectAccessible } from './support/accessibility';
import { addBook, answer, expectStored, saveObject } from './support/entry';
import { copyExport, savedFile } from './support/exporting';
import { startFeed, test, tickUntil } from './support/feeds';
import { showAs } from './support/views';

const BOOK = { Title: 'string', Pages: 'integer' } as const;
const SYNC_CALLS = /\/changes/;

test.beforeEach(({ consoleGuard }) => consoleGuard.allow(FAILED_REQUEST));

/** Signing out then leaves `account.api` its token. */
async function inOwnSession({ context }: TestServer, account: TestAccount) {
  return { ...account, token: await startSession(context.pool, account.id) };
}

async function signOutWithWarning(page: Page) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(text(page, /not reached the server/)).toBeVisible();
  await answer(page, 'Sign out');
  await button(page, 'Send code').waitFor();
}

test('what a feed appends while the server is down outlasts signing out', async ({
  page,
  server,
  account,
  open,
  source,
}) => {
  const { id } = await account.api.createClass('Books', BOOK);
  source.answerInTurn([{ title: 'Emma' }], []);
  await open(`/class/${id}/feed`, await inOwnSession(server, account));
  await startFeed(page, source.url);
  await expectStored(account, id, [['Emma', null]]);
  await button(page, 'Show objects').click();
  await button(page, 'Sync: Saved').waitFor();

  await page.route(SYNC_CALLS, (route) => route.abort());
  source.answerInTurn([{ title: 'Dune' }], []);
  await tickUntil(page, source);
  await expect(button(page, 'Sync: Offline, 1 waiting')).toBeVisible();
  await signOutWithWarning(page);
  await page.unroute(SYNC_CALLS);
  await signInByMail(page, server, account.email);
  await expectStored(account, id, [
    ['Emma', null],
    ['Dune', null],
  ]);
});

test('a view that is changed after a lapse is never called saved, and outlasts signing out', async ({
  page,
  server,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`, await inOwnSession(server, account));
  await text(page, 'Dune').waitFor();
  await server.setPlan(account.id, 't99', -1);
  await showAs(page, 'Chart');
  await button(page, 'Sync: 1 waiting for a plan').click();
  await expect(text(page, /sent when you renew/)).toBeVisible();
  await page.goto('/delete-account');
  await expect(text(page, '1 change that is only on this device')).toBeVisible();

  await signOutWithWarning(page);
  await server.setPlan(account.id, 't99');
  await signInByMail(page, server, account.email);
  await expect
    .poll(async () => (await account.api.get('/views')).body)
    .toMatchObject([{ displayMode: 'chart' }]);
});

test('an export and a backup hold the edits that a lapse refused', async ({
  page,
  context,
  server,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`);
  await text(page, 'Dune').click();
  await context.setOffline(true);
  await saveObject(page, { Pages: '500' });
  await addBook(page, 'Emma');
  await server.setPlan(account.id, 't99', -1);
  await context.setOffline(false);
  await button(page, 'Sync: Needs attention').waitFor();

  await button(page, 'Export').click();
  const includesHeld = page.getByRole('switch', { name: /^Include what is in Not saved/ });
  await expect(includesHeld).toContainText('2 objects');
  expect(await copyExport(page)).toEqual(['Title,Pages', 'Dune,500', 'Emma,']);
  await includesHeld.click();
  await expect(page.getByLabel('CSV preview')).toContainText('412');

  await page.goto('/backup');
  const files = unzipSync((await savedFile(page, button(page, 'Create backup'))).buffer);
  expect(strFromU8(files['objects/1.jsonl'])).toMatch(/:500\b.*\n.*"Emma"/);
});

test('a class that does not fit says by how much', async ({ page, server, open }) => {
  const account = await server.createAccount('t99');
  const { id } = await account.api.createClass('Books', BOOK, new Array(86).fill(['Dune']));
  await account.api.delete(`/classes/${id}`);
  await account.api.createClass('Films', BOOK, new Array(16).fill(['Alien']));
  await open('/recently-deleted', account);
  await page.getByRole('checkbox', { name: /^Books/ }).click();
  await button(page, 'Restore').click();
  await expect(text(page, '86 objects do not fit')).toBeVisible();
  await expect(text(page, /^You use 16 of 99\. Make room for 3 more/)).toBeVisible();
});

test('what was added to a class that is deleted for good can be saved as a new one', async ({
  page,
  context,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`);
  await text(page, 'Dune').waitFor();
  await context.setOffline(true);
  await addBook(page, 'Emma');
  await button(page, 'Back').click();
  await account.api.delete(`/classes/${id}`);
  await context.setOffline(false);
  await button(page, 'Sync: Needs attention').click();
  await button(page, /^Not saved/).click();
  await expect(text(page, /saved if the class is restored/)).toBeVisible();

  await account.api.patch(`/classes/${id}`, { presence: 'erased' });
  await expect(text(page, 'The class was deleted for good, and cannot be restored.')).toBeVisible();
  await expect(button(page, /^(Retry|Recently deleted)$/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Save as a new class').click();
  await expect(text(page, 'Nothing is held back')).toBeVisible();
  const classes = async () => (await account.api.get('/classes')).body;
  await expect.poll(classes).toMatchObject([{ name: 'Books' }]);
  await expectStored(account, (await classes())[0].id, [['Emma', null]]);
});
