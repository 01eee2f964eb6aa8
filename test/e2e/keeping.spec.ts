import { mediaApi } from '../support/mediaApi';
import { TEST_MOVIE, testPicture } from '../support/mediaHost';
import type { TestAccount } from '../support/testServer';
import { button, choose, expect, FAILED_REQUEST, field, test, text } from './fixtures';
import { chooseBackup, valuesOnServer } from './support/backup';
import {
  answer,
  chooseAction,
  chooseType,
  expectStored,
  fromClassMenu,
  saveObject,
  undo,
} from './support/entry';
import { savedFile } from './support/exporting';
import { pasteForImport, startImport } from './support/importing';

const BOOKS = [
  ['Dune', '412'],
  ['Emma', 'many'],
];

function createBooks({ api }: TestAccount) {
  return api.createClass('Books', { Title: 'string', Pages: 'string' }, BOOKS);
}

test('deleting one object or many is undone, offline too', async ({
  page,
  context,
  account,
  open,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { id } = await createBooks(account);
  await open(`/class/${id}`);
  await text(page, 'Dune').click();
  await context.setOffline(true);
  await button(page, 'Delete object').click();
  await answer(page, 'Delete');
  await expect(text(page, 'Dune')).toBeHidden();
  await undo(page);
  await expect(text(page, 'Dune')).toBeVisible();
  await context.setOffline(false);

  await fromClassMenu(page, 'Select objects');
  await button(page, 'Select all 2').click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expectStored(account, id, []);
  await undo(page);
  await expectStored(account, id, BOOKS);
});

test('a change of type and deleting a property are undone', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}/edit`);
  await chooseType(page, 1, 'integer');
  await expect(text(page, '1 incompatible value will be cleared: “many”.')).toBeVisible();
  await button(page, 'Save').click();
  await answer(page, 'Clear and save');
  await expectStored(account, id, [
    ['Dune', 412],
    ['Emma', null],
  ]);
  await undo(page);
  await expectStored(account, id, BOOKS);

  await button(page, 'Actions for Books').click();
  await chooseAction(page, 'Edit class');
  await button(page, 'Move or delete Pages').click();
  await chooseAction(page, 'Delete');
  await button(page, 'Save').click();
  await expect(text(page, 'Pages is deleted, with its 2 values.')).toBeVisible();
  await answer(page, 'Clear and save');
  await expectStored(account, id, [['Dune'], ['Emma']]);
  await undo(page);
  await expectStored(account, id, BOOKS);
});

test('deleting a class is undone with its objects', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open();
  await button(page, 'Books, 2 objects').click({ delay: 900 });
  await chooseAction(page, 'Delete');
  await answer(page, 'Delete');
  await expect(text(page, 'Create your first class')).toBeVisible();
  await expect.poll(async () => (await account.api.get('/objects')).body).toEqual([]);
  await undo(page);
  await expect(button(page, 'Books, 2 objects')).toBeVisible();
  await expectStored(account, id, BOOKS);
});

test('a bulk edit is undone', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}`);
  await fromClassMenu(page, 'Select objects');
  await button(page, 'Select all 2').click();
  await button(page, 'Set property').click();
  await choose(page, 'Property', 'Pages');
  await field(page, 'New value').fill('few');
  await answer(page, 'Set');
  await expectStored(account, id, [
    ['Dune', 'few'],
    ['Emma', 'few'],
  ]);
  await undo(page);
  await expectStored(account, id, BOOKS);
});

test('a bulk edit past 100 MB is refused in its dialog, which keeps the text', async ({
  page,
  account,
  open,
}) => {
  const rows = Array.from({ length: 1_100 }, () => ['short']);
  const { id } = await account.api.createClass('Diary', { Notes: 'text' }, rows);
  const long = 'a long day '.repeat(9_000);
  await open(`/class/${id}`);
  await fromClassMenu(page, 'Select objects');
  for (const name of [/^Select all/, 'Set property']) await button(page, name).click();
  await choose(page, 'Property', 'Notes');
  await field(page, 'New value').fill(long);
  await answer(page, 'Set');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('at most 100 MB');
  await expect(field(page, 'New value')).toHaveValue(long);
  await expectStored(account, id, rows);
});

test('a whole import is undone', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}/import`);
  await pasteForImport(page, 'Title,Pages\nA,10\nB,20');
  await startImport(page);
  await expectStored(account, id, [...BOOKS, ['A', '10'], ['B', '20']]);
  await button(page, /^Undo/).click();
  await expectStored(account, id, BOOKS);
});

test('a reading is logged from the blood-pressure template', async ({ page, account, open }) => {
  await open();
  await button(page, 'Start from a template').click();
  await button(page, /^Blood pressure/).click();
  await expect(page.getByRole('tab')).toHaveText(['Log', 'Trend', 'Spread']);
  await button(page, 'Add').click();
  await saveObject(page, { Systolic: '121', Diastolic: '79', Pulse: '64' });
  await expect(button(page, /1 object.*Systolic average 121/).first()).toBeVisible();
  const classId = new URL(page.url()).pathname.split('/')[2]!;
  await expectStored(account, classId, [[expect.stringMatching(/T\d\d:\d\d/), 121, 79, 64, null]]);
});

test('a backup made after a lapse restores into another account with every value and byte equal', async ({
  page,
  server,
  account,
  open,
  openElsewhere,
}) => {
  const picture = await testPicture();
  const cover = (await mediaApi(server, account).upload('picture', picture)).body.key;
  const trailer = (await mediaApi(server, account).upload('movie', TEST_MOVIE)).body.key;
  await account.api.createClass(
    'Films',
    {
      Title: 'string',
      Year: 'integer',
      Score: 'double',
      Seen: 'date',
      Notes: 'text',
      Cover: 'picture',
      Trailer: 'movie',
    },
    [
      ['=Amélie', 2001, 8.125, '2024-11-03T06:30:00.250Z', 'Twice,\n"at least"', cover, trailer],
      ['Heat', null, -0.1, '2024-03-01', null, cover, null],
    ],
  );
  const original = await valuesOnServer(server, account);
  expect(original[0]).toMatchObject({ Title: '=Amélie', Cover: picture, Trailer: TEST_MOVIE });

  await server.setPlan(account.id, 't9999', -1);
  await open('/backup');
  const backup = await savedFile(page, button(page, 'Create backup'));
  await expect(text(page, 'Backup created')).toBeVisible();

  const other = await server.createAccount('t99');
  const otherPage = await openElsewhere('/backup', other);
  await chooseBackup(otherPage, backup);
  await button(otherPage, 'Restore 1 class').click();
  await expect(button(otherPage, 'Films, 2 objects')).toBeVisible();
  await expect.poll(() => valuesOnServer(server, other)).toEqual(original);
});

test('Cancel ends a backup, but the second tap of a double tap does not', async ({
  page,
  server,
  account,
  open,
}) => {
  const cover = (await mediaApi(server, account).upload('picture', await testPicture())).body.key;
  await account.api.createClass('Films', { Cover: 'picture' }, [[cover]]);
  let letThrough!: () => void;
  const pictureComes = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/media/*', (route) => pictureComes.then(() => route.continue()));
  await open('/backup');

  await button(page, 'Create backup').click();
  await button(page, 'Cancel').click();
  await button(page, 'Create backup').evaluate((start: HTMLElement) => {
    // From within the page, so that a slow machine cannot part the two taps.
    new MutationObserver((_changes, observer) => {
      const cancel = [...document.querySelectorAll('button')].find(({ innerText }) => innerText === 'Cancel');
      if (cancel) observer.disconnect();
      cancel?.click();
    }).observe(document.body, { childList: true, subtree: true });
    start.click();
  });
  await expect(button(page, 'Cancel')).toBeEnabled();
  letThrough();
  await expect(text(page, 'Backup created')).toBeVisible();
});
