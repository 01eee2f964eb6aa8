import type { Page } from '@playwright/test';
import type { TestAccount } from '../support/testServer';
import {
  button,
  choose,
  expect,
  FAILED_REQUEST,
  field,
  reloadAt,
  signInByMail,
  test,
  text,
} from './fixtures';
import { signOut } from './support/account';
import {
  answer,
  chooseAction,
  chooseType,
  expectStored,
  fillObject,
  fromClassMenu,
  saveObject,
  undo,
} from './support/entry';
import { pickForImport, startImport } from './support/importing';
import { seedView, showAs } from './support/views';

const BOOKS = Array.from({ length: 35 }, (_, index) => [`Book ${index + 1}`, 101 + index, null]);
const NOTE = 'Slow start, then hard to put down.';

test.beforeEach(({ consoleGuard }) => consoleGuard.allow(FAILED_REQUEST));

function createBooks({ api }: TestAccount, count = BOOKS.length) {
  return api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Notes: 'text' },
    BOOKS.slice(0, count),
  );
}

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

async function setAllPages(page: Page, pages: string) {
  await fromClassMenu(page, 'Select objects');
  await press(page, /^Select all/, 'Set property');
  await choose(page, 'Property', 'Pages');
  await field(page, 'New value').fill(pages);
  await answer(page, 'Set');
}

async function editBook(page: Page, title: string, texts: Record<string, string>) {
  await text(page, title).click();
  await saveObject(page, texts);
  await page.getByRole('toolbar').waitFor();
}

const entry = (page: Page, title: string) => page.getByTestId('history-row').filter({ hasText: title });

test('a bulk edit is undone after a deletion, a restart and offline, and then redone', async ({
  page,
  context,
  account,
  open,
}) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}`);
  await setAllPages(page, '7');
  await fromClassMenu(page, 'Select objects');
  await press(page, /^Select all/, 'Delete');
  await answer(page, 'Delete');
  await expectStored(account, id, []);
  await reloadAt(page, `/class/${id}`);
  await fromClassMenu(page, 'History');
  await context.setOffline(true);
  for (const title of ['Set Pages on 35 objects', 'Deleted 35 objects']) {
    await press(page, `Undo: ${title}`);
    await expect(entry(page, title)).toContainText('Undone');
  }
  await context.setOffline(false);
  await expectStored(account, id, BOOKS);

  await press(page, /^Set Pages on 35 objects.* to 7$/);
  await expect(page.getByRole('dialog')).toContainText('Book 35Pages135→7');
  await answer(page, 'Redo');
  await expectStored(
    account,
    id,
    BOOKS.map(([title]) => [title, 7, null]),
  );
});

test("an object's History undoes only its own part, and Undo says what it had to leave", async ({
  page,
  server,
  account,
  open,
}) => {
  const { id } = await createBooks(account, 3);
  await open(`/class/${id}`);
  await setAllPages(page, '7');
  await editBook(page, 'Book 2', { Pages: '8' });
  await text(page, 'Book 1').click();
  await field(page, 'Title').waitFor();
  await press(page, 'History');
  await expect(page.getByTestId('history-row')).toHaveText([/Edited Book 1.*Pages 101 → 7/]);
  await press(page, 'Undo: Edited Book 1');
  await expectStored(account, id, [BOOKS[0], ['Book 2', 8, null], ['Book 3', 7, null]]);

  await press(page, 'Back');
  await fromClassMenu(page, 'History');
  await press(page, 'Undo: Set Pages on 3 objects');
  await expect(page.getByRole('dialog', { name: 'Partly undone' })).toContainText(
    '1 value has changed since',
  );
  await answer(page, 'Close');
  await expectStored(account, id, [BOOKS[0], ['Book 2', 8, null], BOOKS[2]]);

  await press(page, 'Back');
  await server.setPlan(account.id, 't99', -1);
  await button(page, 'Export my data').waitFor();
  await fromClassMenu(page, 'History');
  await press(page, 'Undo: Edited Book 2');
  await expect(page.getByRole('dialog', { name: 'Not undone' })).toContainText('Without a subscription');
});

test('Set with nothing typed wipes nothing, and Clear asks first', async ({ page, account, open }) => {
  const { id } = await createBooks(account, 2);
  await open(`/class/${id}`);
  await setAllPages(page, '');
  await expect(page.getByRole('dialog')).toContainText('Enter a value, or press Clear');
  await answer(page, 'Clear');
  await expect(page.getByRole('dialog', { name: 'Clear Pages in 2 objects?' })).toBeVisible();
  await expectStored(account, id, BOOKS.slice(0, 2));
  await answer(page, 'Clear');
  await expect(text(page, 'Pages cleared in 2 objects')).toBeVisible();
  await expectStored(account, id, [
    ['Book 1', null, null],
    ['Book 2', null, null],
  ]);
});

test('a deleted property comes back after the class was edited again', async ({ page, account, open }) => {
  const { id } = await createBooks(account, 2);
  await open(`/class/${id}`);
  await fromClassMenu(page, 'Edit class');
  await press(page, 'Move or delete Pages');
  await chooseAction(page, 'Delete');
  await press(page, 'Save');
  await answer(page, 'Clear and save');
  await fromClassMenu(page, 'Edit class');
  await saveObject(page, { Name: 'Novels' });
  await fromClassMenu(page, 'History');
  await expect(entry(page, 'Deleted the property Pages')).toContainText('2 values');
  await press(page, 'Undo: Deleted the property Pages');
  await expectStored(account, id, BOOKS.slice(0, 2));
  await expect(text(page, 'Novels · last 30 days')).toBeVisible();
});

test('a filter and a sum come back after a switch to the chart', async ({ page, account, open }) => {
  const books = await createBooks(account, 3);
  const filters = [{ op: 'gt', operand: '101' } as const];
  await seedView(account.api, books, [null, 'Title', { propertyId: 'Pages', aggregation: 'sum', filters }]);
  await open(`/class/${books.id}`);
  const chip = button(page, /^Remove .*Pages > 101/);
  await chip.click();
  await showAs(page, 'Chart');
  await undo(page);
  await expect(chip).toBeVisible();

  await showAs(page, 'List');
  await fromClassMenu(page, 'Edit class');
  await chooseType(page, 1, 'string');
  await press(page, 'Save');
  await showAs(page, 'Chart');
  await showAs(page, 'List');
  await expect(chip).toBeHidden();
  await undo(page);
  await expect(button(page, /Pages sum 205/).first()).toBeVisible();
});

test("an import's toast does not follow into a form, and its Undo spares what was edited since", async ({
  page,
  account,
  open,
}) => {
  await open('/import');
  await pickForImport(page, 'library.csv', 'Title,Pages\nDune,412\nEmma,474');
  await startImport(page);
  await press(page, 'Done');
  await text(page, 'Dune').waitFor();
  await expect(text(page, 'Imported into Library')).toBeVisible();
  await text(page, 'Dune').click();
  await fillObject(page, { Pages: '500' });
  expect(await button(page, 'Undo').count()).toBe(0);
  await press(page, 'Save');
  await page.getByRole('toolbar').waitFor();
  await fromClassMenu(page, 'History');
  await press(page, 'Undo: Imported library.csv');
  await expect(page.getByRole('dialog')).toContainText('1 object has been edited since, and stays.');
  await expectStored(account, (await account.api.get('/classes')).body[0].id, [['Dune', 500]]);

  await answer(page, 'Close');
  await press(page, 'Undo: Edited Dune', 'Undo: Imported library.csv');
  await expect(entry(page, 'Imported library.csv')).toContainText(/Undone$/);
  await press(page, 'Back');
  await expect(text(page, 'Create your first class')).toBeVisible();
});

test('a note that lost to another device is shown, outlasts signing out, and is kept in one tap', async ({
  page,
  context,
  server,
  account,
  open,
}) => {
  const { id, ids, objectIds } = await createBooks(account, 1);
  await open(`/class/${id}`);
  await text(page, 'Book 1').waitFor();
  await context.setOffline(true);
  await editBook(page, 'Book 1', { Notes: NOTE });
  await account.api.patch(`/objects/${objectIds[0]}`, { values: { [ids.Pages]: 500 } });
  await context.setOffline(false);
  await expect(button(page, 'Sync: 1 conflict')).toContainText('1');
  await expect(button(page, 'Review 1 conflict')).toBeVisible();

  await press(page, 'Back', 'Settings');
  await signOut(page);
  await signInByMail(page, server, account.email);
  await press(page, 'Books, 1 object');
  await text(page, 'Book 1').click();
  await field(page, 'Title').waitFor();
  await press(page, 'Review 1 conflict');
  await expect(page.getByRole('group', { name: 'Book 1 was changed on two devices' })).toContainText(NOTE);
  await press(page, 'Keep both', 'Back');
  await expect(button(page, 'Sync: Saved')).toBeVisible();
  await text(page, 'Book 1').click();
  await expect(field(page, 'Notes')).toHaveValue(NOTE);
  await expect(field(page, 'Pages')).toHaveValue('500');
});

test('a form that was open while another device wrote a note asks before it replaces that', async ({
  page,
  account,
  open,
}) => {
  const { id, ids, objectIds } = await createBooks(account, 1);
  await open(`/class/${id}/object/${objectIds[0]}`);
  await fillObject(page, { Pages: '500', Notes: 'Lent' });
  await account.api.patch(`/objects/${objectIds[0]}`, { values: { [ids.Notes]: NOTE } });
  await account.api.patch(`/classes/${id}`, { name: 'Novels' });
  await text(page, 'Novels').waitFor();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(NOTE);
  await answer(page, 'Keep newer');
  await expectStored(account, id, [['Book 1', 500, NOTE]]);
});

test("an offline bulk edit and deletion keep the other device's notes, and all are answered at once", async ({
  page,
  context,
  account,
  open,
  openElsewhere,
}) => {
  const { id } = await createBooks(account, 4);
  const [, other] = await Promise.all([open(`/class/${id}`), openElsewhere(`/class/${id}`)]);
  await text(page, 'Book 1').waitFor();
  await context.setOffline(true);
  await editBook(other, 'Book 1', { Notes: NOTE });
  await editBook(other, 'Book 2', { Pages: '222' });
  await editBook(other, 'Book 3', { Notes: 'Lent' });
  await expectStored(account, id, [
    ['Book 1', 101, NOTE],
    ['Book 2', 222, null],
    ['Book 3', 103, 'Lent'],
    BOOKS[3],
  ]);
  await text(page, 'Book 3').click();
  await press(page, 'Delete object');
  await answer(page, 'Delete');
  await setAllPages(page, '7');
  await context.setOffline(false);

  await press(page, 'Sync: 3 conflicts', /^Review/);
  await expect(page.getByRole('group', { name: /^Book 2 / })).toContainText('Pages222Now:7');
  await press(page, 'Dismiss all');
  await answer(page, 'Dismiss');
  await expect(page.getByRole('group')).toHaveCount(0);
  await press(page, 'Undo', 'Keep all');
  await expectStored(account, id, [
    ['Book 1', 7, NOTE],
    ['Book 2', 7, null],
    ['Book 3', 103, 'Lent'],
    ['Book 4', 7, null],
    ['Book 2', 222, null],
  ]);
});

test('deleting a class for good offline spares it once another device has restored it', async ({
  page,
  context,
  account,
  open,
}) => {
  const { id, ids } = await createBooks(account, 1);
  await account.api.delete(`/classes/${id}`);
  await open('/recently-deleted');
  await page.getByRole('checkbox').click();
  await context.setOffline(true);
  await account.api.patch(`/classes/${id}`, { presence: 'live' });
  await account.api.mustPost('/objects', { classId: id, values: { [ids.Title]: 'Kim' } });
  await press(page, 'Delete for good');
  await answer(page, 'Delete for good');
  await press(page, 'Done');
  await context.setOffline(false);
  await expect(button(page, 'Books, 2 objects')).toBeVisible();
  await press(page, 'Sync: 1 conflict', /^Review/);
  await expect(text(page, 'Books was not deleted for good')).toBeVisible();
  await expectStored(account, id, [BOOKS[0], ['Kim', null, null]]);
});
