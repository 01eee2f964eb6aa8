import type { Locator, Page } from '@playwright/test';
import { VERSION_1_BACKUP } from '../support/backups';
import { button, choose, expect, field, openSignedIn, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { chooseBackup } from './support/backup';
import { answer, expectStored, saveObject } from './support/entry';
import { copyExport } from './support/exporting';
import { pasteForImport, pickForImport, startImport } from './support/importing';
import { search } from './support/views';

const createExpenses = (account, rows: unknown[][] = []) =>
  account.api.createClass(
    'Expenses',
    { Date: 'date', Payee: 'string', Amount: 'double', Balance: 'double' },
    rows,
  );

const list = (page: Page) => page.getByRole('dialog');
const radio = (within: Page | Locator, name: string) => within.getByRole('radio', { name, exact: true });

/** Both taps arrive before the screen has drawn the first. */
const tapTwice = (target: Locator) =>
  target.evaluate((element: HTMLElement) => [element.click(), element.click()]);

test('every line of an overlapping statement is accounted for, before and after saving', async ({
  page,
  account,
  open,
}) => {
  const expenses = await createExpenses(account, [['2026-03-30', 'Bakery', -6.14, null]]);
  await page.setViewportSize({ width: 320, height: 844 });
  await open(`/class/${expenses.id}/import`);
  await pasteForImport(page, 'Date,Payee,Amount,Balance\n2026-03-28,GYM 0042,-30,70\n2026-03-29,Tram,-2.9,');
  await startImport(page);
  await button(page, 'Done').click();
  await page.getByTestId('object-row').filter({ hasText: 'GYM' }).click();
  await saveObject(page, { Payee: 'Climbing' });

  await button(page, 'Import').click();
  const april = [
    'Date,Payee,Amount,Balance,Reference',
    '2026-03-28,GYM 0042,-30,70,a',
    '2026-03-29,Tram,-2.9,67.1,b',
    '2026-03-30,Corner bakery,-6.14,,c',
    '2026-03-31,Fish, chips,-9,50,d',
    '2026-04-31,Rent,-900,,e',
  ];
  await pickForImport(page, 'april.csv', april.join('\n'));
  await expect(radio(page, 'The same')).toBeChecked();

  async function expectLedger() {
    await expect(text(page, '5 lines below the header')).toBeVisible();
    for (const name of [
      '1 new',
      '1 already there Your edits to 1 of them stay',
      '1 might be there already 1 taken as the same',
      '1 left out Line 5: too many cells',
      /^1 warning.*Line 6, Date/,
      '1 column ignored Reference',
    ])
      await expect(button(page, name)).toBeInViewport();
    await button(page, '1 updated Balance was blank').click();
    await expect(list(page)).toContainText(/Line 3.*Tram.*Balance: \(blank\) → 67\.1/);
    await expectNoOverflow(page);
    await expectAccessible(page);
    await answer(page, 'Back');
  }
  await expectLedger();
  await button(page, 'Add 1, update 1').click();
  await expect(
    text(page, '1 added, 3 skipped (already there, might be there already, too many cells)'),
  ).toBeVisible();
  await expectLedger();
  await expectStored(account, expenses.id, [
    ['2026-03-30', 'Bakery', -6.14, null],
    ['2026-03-28', 'Climbing', -30, 70],
    ['2026-03-29', 'Tram', -2.9, 67.1],
    [null, 'Rent', -900, null],
  ]);
});

test('with Payee as the key, April replaces nothing, and its questions take one answer', async ({
  page,
  account,
  open,
}) => {
  const bills = (month) => [
    [`2026-${month}-01`, 'Rent', -900, null],
    [`2026-${month}-02`, 'Gym', -30, null],
  ];
  const expenses = await createExpenses(account, bills('03'));
  await open(`/class/${expenses.id}/import`);
  await pasteForImport(page, ['Date,Payee,Amount,Balance', ...bills('04')].join('\n'));
  await choose(page, 'Key property', 'Payee');
  await button(page, 'Answer 2 questions').click();
  await expect(list(page)).toContainText(/Date differs.*Apr 1, 2026 · Rent.*Mar 1, 2026 · Rent/);
  await radio(list(page), 'Add all').click();
  await expect(radio(list(page), 'Add it').last()).toBeChecked();
  await answer(page, 'Done');
  await button(page, 'Import 2 objects').click();
  await expectStored(account, expenses.id, [...bills('03'), ...bills('04')]);
});

test('a device in another time zone knows the rows that the first one imported', async ({
  page,
  browser,
  account,
  open,
}) => {
  const log = await account.api.createClass('Log', { Time: 'date', Level: 'integer' }, []);
  const path = `/class/${log.id}/import`;
  await open(path);
  await pasteForImport(page, 'Time,Level\n2026-01-05 08:00,1');
  await startImport(page);
  await expectStored(account, log.id, [['2026-01-05T13:00:00.000Z', 1]]);

  const inTokyo = await browser.newPage({ timezoneId: 'Asia/Tokyo' });
  await openSignedIn(inTokyo, path, account);
  await pasteForImport(inTokyo, 'Time,Level\n2026-01-05 08:00,1\n2026-01-05 09:00,1');
  await startImport(inTokyo);
  await expect(text(inTokyo, '1 added, 1 skipped (already there)')).toBeVisible();
  await inTokyo.close();
});

test('thousands of rows past the cap open as a list, and a left-out line can be taken back', async ({
  page,
  server,
  open,
}) => {
  await open('/import', await server.createAccount('t99'));
  const lines = Array.from({ length: 3000 }, (_, index) => `Lark ${index + 1},${index}`);
  await pasteForImport(page, ['Bird,Ring', ...lines.slice(0, 50), 'Gull,1,2', ...lines.slice(50)].join('\n'));
  await button(page, /^1 left out/).click();
  await answer(page, 'Take line 52 back in');
  await button(page, /^2,902 past the limit/).click();
  await expect(list(page).getByText('Lark 99', { exact: true })).toBeVisible();
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(list(page).getByText('Lark 3000')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a string keeps its line breaks when it is edited', async ({ page, account, open }) => {
  const people = await account.api.createClass('People', { Address: 'string' }, [['1 Mill Lane\nYork']]);
  await open(`/class/${people.id}`);
  await page.getByTestId('object-row').click();
  await expect(field(page, 'Address')).toHaveValue('1 Mill Lane\nYork');
  await field(page, 'Address').press('ControlOrMeta+End');
  await page.keyboard.type('\nUK');
  await button(page, 'Save').click();
  await expectStored(account, people.id, [['1 Mill Lane\nYork\nUK']]);
});

test('Export searches for just what was typed', async ({ page, account, open }) => {
  const codes = await account.api.createClass('Codes', { Code: 'string' }, [['a%25&b'], ['a%&b']]);
  await open(`/class/${codes.id}`);
  await search(page, 'a%25&b');
  await expect(page.getByTestId('object-row')).toHaveCount(1);
  await button(page, 'Export').click();
  expect(await copyExport(page)).toEqual(['Code', 'a%25&b']);
  await page.reload();
  expect(await copyExport(page)).toEqual(['Code', 'a%25&b']);
});

test('a double tap restores a backup, saves a class or starts a template once', async ({
  page,
  account,
  open,
}) => {
  await open('/backup');
  await chooseBackup(page, { name: 'backup.zip', buffer: VERSION_1_BACKUP });
  await tapTwice(button(page, 'Restore 2 classes'));

  await button(page, 'New class').click();
  await page.getByRole('textbox').first().fill('Birds');
  await page.getByRole('textbox').last().fill('Species');
  await tapTwice(button(page, 'Save'));
  await expect(button(page, 'New class')).toBeVisible();

  await page.goto('/templates');
  await tapTwice(button(page, /^Expenses/));
  const names = async () => (await account.api.get('/classes')).body.map(({ name }) => name);
  await expect.poll(names).toEqual(['Books', 'Weather', 'Birds', 'Expenses']);
});
