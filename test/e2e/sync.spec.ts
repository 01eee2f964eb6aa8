import type { Page } from '@playwright/test';
import { startServerProcess } from '../support/serverProcess';
import type { TestAccount } from '../support/testServer';
import { button, expect, FAILED_REQUEST, reloadAt, signInByMail, test, text } from './fixtures';
import { buyPlan, signOut } from './support/account';
import { addBook, answer, saveObject } from './support/entry';
import { savedFile } from './support/exporting';
import { pickForImport, startImport } from './support/importing';
import { rowTitles } from './support/views';

const BOOK = { Title: 'string', Pages: 'integer' } as const;
const SYNC_CALLS = /\/changes/;

test.beforeEach(({ consoleGuard }) => consoleGuard.allow(FAILED_REQUEST));

async function retitle(page: Page, from: string, Title: string) {
  await text(page, from).click();
  await saveObject(page, { Title });
  await expect.poll(() => rowTitles(page)).toContain(Title);
}

const countOnServer = async ({ api }: TestAccount) => (await api.get('/objects')).body.length;

test('two devices that edit one object offline converge on the later edit', async ({
  page,
  account,
  open,
  openElsewhere,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  const [, other] = await Promise.all([open(`/class/${id}`), openElsewhere(`/class/${id}`)]);
  for (const [device, title] of [
    [page, 'Earlier'],
    [other, 'Later'],
  ] as const) {
    await text(device, 'Dune').waitFor();
    await device.context().setOffline(true);
    await retitle(device, 'Dune', title);
    await expect(button(device, 'Sync: Offline, 1 waiting')).toBeVisible();
  }
  for (const device of [other, page]) {
    await device.context().setOffline(false);
    await expect(button(device, device === page ? 'Sync: 1 conflict' : 'Sync: Saved')).toBeVisible();
    await expect.poll(() => rowTitles(device)).toEqual(['Later']);
  }
});

test('the app restarts with the API unreachable, and sends its work when it is back', async ({
  page,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`);
  await text(page, 'Dune').waitFor();
  await page.route(SYNC_CALLS, (route) => route.abort());
  await addBook(page, 'Emma');
  await reloadAt(page, `/class/${id}`);
  await expect.poll(() => rowTitles(page)).toEqual(['Dune', 'Emma']);
  await button(page, /^Sync: .*1 waiting/).click();
  await page.unroute(SYNC_CALLS);
  await button(page, 'Sync now').click();
  await expect.poll(() => countOnServer(account)).toBe(2);
});

test('a server killed in the middle of an import keeps none of it, and gets all of it when it is back', async ({
  page,
  server,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Books', BOOK);
  const { pool } = server.context;
  let running = await startServerProcess(server);
  const blocker = await pool.connect();
  try {
    await open(`${running.url}/class/${id}/import`);
    await pickForImport(
      page,
      'books.csv',
      ['Title,Pages', ...Array.from({ length: 2_000 }, (_, i) => `Book ${i},${i}`)].join('\n'),
    );
    await page.route(
      '**/changes',
      async (route) => {
        // The rows get written, and then the check of their foreign key waits for this lock.
        await blocker.query('BEGIN');
        await blocker.query('SELECT FROM classes WHERE owner_id = $1 FOR UPDATE', [account.id]);
        await route.continue();
      },
      { times: 1 },
    );
    await startImport(page);
    await expect(text(page, '2000 added, 0 skipped')).toBeVisible();
    const waiting =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await expect.poll(async () => (await pool.query(waiting)).rowCount).toBe(1);

    await running.kill();
    await blocker.query('ROLLBACK');
    expect(await countOnServer(account)).toBe(0);
    running = await startServerProcess(server, running.port);
    await page.reload();
    await expect.poll(() => countOnServer(account)).toBe(2_000);
  } finally {
    blocker.release(true);
    await running.kill();
  }
});

test('an object deleted on one device is restored from Recently deleted on another', async ({
  page,
  account,
  open,
  openElsewhere,
}) => {
  const { id } = await account.api.createClass('Books', BOOK, [
    ['Dune', 412],
    ['Emma', 474],
  ]);
  const [, other] = await Promise.all([open(`/class/${id}`), openElsewhere('/recently-deleted')]);
  await text(page, 'Dune').click();
  await button(page, /^Delete/).click();
  await answer(page, 'Delete');
  await expect.poll(() => rowTitles(page)).toEqual(['Emma']);
  await other.getByRole('checkbox', { name: /^Dune/ }).click();
  await button(other, 'Restore').click();
  await expect.poll(() => rowTitles(page)).toEqual(['Dune', 'Emma']);
});

test('offline adds past the cap wait in Not saved, can be exported, and arrive after an upgrade', async ({
  page,
  context,
  server,
  open,
}) => {
  const account = await server.createAccount('t99');
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`, account);
  await text(page, 'Dune').waitFor();
  await context.setOffline(true);
  for (const title of ['Emma', 'Walden']) await addBook(page, title);
  await account.api.createClass('Filler', BOOK, new Array(97).fill(['Filler']));
  await context.setOffline(false);

  await button(page, '1 object not saved').click();
  expect(await countOnServer(account)).toBe(99);
  expect((await savedFile(page, button(page, 'Export'))).buffer.toString()).toMatch(
    /Title,Pages\r\nWalden,\s*$/,
  );
  await button(page, 'See plans').click();
  await buyPlan(page, 't999');
  await expect(text(page, 'Nothing is held back')).toBeVisible();
  await expect.poll(() => countOnServer(account)).toBe(100);
});

test('another account sees and sends nothing of the first, whose unsent work resumes at its next sign-in', async ({
  page,
  server,
  account,
  open,
}) => {
  const second = await server.createAccount();
  const { id } = await account.api.createClass('Books', BOOK, [['Dune', 412]]);
  await open(`/class/${id}`);
  await text(page, 'Dune').waitFor();
  let answerLate = async () => {};
  await page.route('**/changes', (route) => void (answerLate = () => route.fulfill({ status: 401 })), {
    times: 1,
  });
  await Promise.all([page.waitForRequest('**/changes'), addBook(page, 'Emma')]);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await signOut(page);

  await signInByMail(page, server, second.email);
  await expect(text(page, 'Create your first class')).toBeVisible();
  await answerLate();
  await button(page, 'Settings').click();
  await expect(text(page, second.email)).toBeVisible();
  await signOut(page);
  const owners = async () =>
    (await server.context.pool.query('SELECT owner_id FROM objects WHERE class_id = $1', [id])).rows.map(
      (row) => row.owner_id,
    );
  expect(await owners()).toEqual([account.id]);

  await signInByMail(page, server, account.email);
  await expect.poll(owners).toEqual([account.id, account.id]);
});

test('a second tab says that the data is open elsewhere, and opens it once the first is closed', async ({
  page,
  context,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(/Access Handle/);
  await open();
  await text(page, 'Create your first class').waitFor();
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(text(tab, /open in another tab/)).toBeVisible();
  await page.close();
  await button(tab, 'Reload').click();
  await expect(text(tab, 'Create your first class')).toBeVisible();
});
