import type { Page } from '@playwright/test';
import type { ViewSetting } from '@rowlark/core';
import type { TestAccount } from '../support/testServer';
import { button, expect, field, reloadAt, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { answer, chooseAction, expectStored, fromClassMenu } from './support/entry';
import { offerFile, pictureFile } from './support/media';
import { search, seedView } from './support/views';

const JOINED = '2024-03-14T13:30:45.123Z';

async function createMembers(
  { api }: TestAccount,
  settings: (ids: Record<string, string>) => Partial<ViewSetting>,
) {
  const members = await api.createClass(
    'Members',
    {
      Name: 'string',
      Fee: { kind: 'money', currency: 'USD' },
      Paid: { kind: 'yesNo' },
      Level: { kind: 'choice', options: [{ label: 'Junior' }, { label: 'Adult' }] },
      Joined: 'date',
    },
    [
      ['Aberg', 10, 0, 'Junior', JOINED],
      ['Baker', 20.004, 0, 'Adult', null],
      ['Chen', 30, 0, 'Adult', null],
      ['Diaz', 40, 1, 'Adult', null],
    ],
  );
  await seedView(api, members, [null, 'Name', 'Fee'], { layout: 'table', ...settings(members.ids) });
  return members;
}

function cell(page: Page, name: string) {
  return button(page, new RegExp(`^${name}: `));
}

/** The frozen cells from the top, since recycled rows lie in the document in any order. */
function names(page: Page) {
  return button(page, /^Name of /).evaluateAll((cells) =>
    cells
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((one) => (one as HTMLElement).innerText),
  );
}

async function chooseLayout(page: Page, name: string) {
  await button(page, /^Layout/).click();
  await chooseAction(page, name);
}

test('cells are corrected down a column while their rows keep their places', async ({
  page,
  account,
  open,
}) => {
  const { id, ids } = await createMembers(account, ({ Fee }) => ({
    rowOrder: { propertyId: Fee!, sort: 'asc' },
    filters: [{ propertyId: Fee!, op: 'lt', operand: '100' }],
  }));
  await account.api.patch(`/properties/${ids.Fee}`, { required: true });
  await open(`/class/${id}`);
  await expect(page.getByRole('group', { name: 'Fee sum: $100.00', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Paid ticked: 1' })).toBeVisible();

  // The first edit sorts its row last, the second is none, and the third filters its row out.
  await cell(page, 'Fee of Aberg').click();
  await page.keyboard.type('90\n\n300\n4x\n');
  await expect(page.getByRole('alert')).toHaveText(/^Enter an amount/);
  await cell(page, 'Fee of Baker').click();
  await expect(field(page, 'Fee of Diaz')).toHaveValue('4x');
  await expectAccessible(page);
  await field(page, 'Fee of Diaz').fill('');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('This needs a value.');
  await expect(cell(page, 'Fee of Chen')).toHaveText('$300.00');
  expect(await names(page)).toEqual(['Aberg', 'Baker', 'Chen', 'Diaz']);
  await page.keyboard.type('5\n');
  await expect(button(page, 'Next')).toBeHidden();
  await expect.poll(() => names(page)).toEqual(['Diaz', 'Baker', 'Aberg']);

  await page.getByRole('checkbox', { name: 'Paid of Baker' }).click();
  await expect(page.getByRole('group', { name: 'Paid ticked: 2' })).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'Junior' }).click();
  await expect(cell(page, 'Level of Baker')).toHaveText('Junior');
  await button(page, 'Next').click();
  await page.keyboard.press('ArrowRight');
  await expect(field(page, 'Joined of Aberg')).toHaveValue('Mar 14, 2024');
  await expect(cell(page, 'Joined of Aberg')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('Jan 1, 2020');
  await page.keyboard.press('Escape');
  await expect(cell(page, 'Joined of Aberg')).toHaveText(/^Mar 14, 2024, 9:30/);
  await expectStored(account, id, [
    ['Aberg', 90, 0, 'Junior', JOINED],
    ['Baker', 20.004, 1, 'Junior', null],
    ['Chen', 300, 0, 'Adult', null],
    ['Diaz', 5, 1, 'Adult', null],
  ]);

  await fromClassMenu(page, 'History');
  await expect(button(page, /^Undo/)).toHaveCount(5);
  await button(page, /^Undo.*Chen/).click();
  await expect
    .poll(async () => (await account.api.get(`/objects?classId=${id}`)).body[2].values[ids.Fee])
    .toBe(30);
});

test('the keys go on past chips, a picture and a row that is deleted meanwhile', async ({
  page,
  account,
  open,
}) => {
  const { id, ids, objectIds } = await account.api.createClass(
    'Shelf',
    {
      Name: 'string',
      Notes: 'text',
      Read: { kind: 'yesNo' },
      Cover: 'picture',
      Pages: 'integer',
      Owner: { kind: 'email' },
    },
    ['Dune', 'Emma', 'Ivanhoe', 'Kim'].map((name) => [name, 'Lent', 0, null, 1, 'ann@example.com']),
  );
  const slots = ['Owner', 'Name', { propertyId: 'Pages', aggregation: 'sum' as const }];
  await seedView(account.api, { id, ids }, slots, { layout: 'table' });
  await open(`/class/${id}`);

  await cell(page, 'Notes of Dune').click();
  await page.keyboard.type(' to Ann');
  for (const key of ['Tab', 'Tab', 'Space', 'Tab', 'Tab', 'ArrowRight']) await page.keyboard.press(key);
  await expect(field(page, 'Pages of Dune')).toBeFocused();
  await page.keyboard.type('412');
  await account.api.delete(`/objects/${objectIds[1]}`);
  await expect.poll(() => names(page)).toEqual(['Dune', 'Ivanhoe', 'Kim']);
  await page.keyboard.type('\n528\n');
  await expect(button(page, /3 objects Pages sum 941$/)).toBeVisible();
  await page.keyboard.press('Escape');
  await page.keyboard.type('368');
  await page.keyboard.press('Tab');
  await page.keyboard.type('bo@example.com\n');
  await expectStored(account, id, [
    ['Dune', 'Lent to Ann', 1, null, 412, 'ann@example.com'],
    ['Ivanhoe', 'Lent', 0, null, 528, 'ann@example.com'],
    ['Kim', 'Lent', 0, null, 368, 'bo@example.com'],
  ]);
});

test('an entry outlasts a change from elsewhere, another layout and a restart', async ({
  page,
  account,
  open,
  server,
}) => {
  const { id, ids, objectIds } = await createMembers(account, () => ({}));
  const setFee = (row: number, fee: number) =>
    account.api.patch(`/objects/${objectIds[row]}`, { values: { [ids.Fee]: fee } });
  await open(`/class/${id}`);

  await cell(page, 'Fee of Aberg').click();
  await setFee(0, 11);
  await expect(field(page, 'Fee of Aberg')).toHaveValue('11.00');
  await page.keyboard.type('12');
  await setFee(0, 13);
  await expect(text(page, 'This was changed to “$13.00” meanwhile.')).toBeVisible();
  await button(page, 'Next').click();
  await expect(field(page, 'Fee of Aberg')).toHaveValue('12');
  await button(page, 'Use mine').click();
  await expect(cell(page, 'Fee of Aberg')).toHaveText('$12.00');

  await cell(page, 'Fee of Baker').click();
  await page.keyboard.type('21');
  await chooseLayout(page, 'Rows');
  await chooseLayout(page, 'Table');
  await expect(cell(page, 'Fee of Baker')).toHaveText('$21.00');

  await cell(page, 'Fee of Chen').click();
  await page.keyboard.type('31x');
  await chooseLayout(page, 'Rows');
  await expect(text(page, 'Fee is not saved. Your entry waits in the table.')).toBeVisible();
  const storedLayout = async () => (await account.api.get(`/views?classId=${id}`)).body[0].layout;
  await expect.poll(storedLayout).not.toBe('table');
  await chooseLayout(page, 'Table');
  await expect.poll(storedLayout).toBe('table');
  await reloadAt(page, `/class/${id}`);
  await expect(text(page, 'Fee of Chen is not saved')).toBeVisible();
  await button(page, 'Show').click();
  await expect(field(page, 'Fee of Chen')).toHaveValue('31x');
  await field(page, 'Fee of Chen').fill('31');
  await button(page, 'Open Chen').click();
  await expect(field(page, 'Fee')).toHaveValue('31.00');
  await expectStored(account, id, [
    ['Aberg', 12, 0, 'Junior', JOINED],
    ['Baker', 21, 0, 'Adult', null],
    ['Chen', 31, 0, 'Adult', null],
    ['Diaz', 40, 1, 'Adult', null],
  ]);

  // Keys that come just before the end are kept, though their saves have not had their turn.
  await button(page, 'Close').click();
  await cell(page, 'Fee of Chen').click();
  await page.keyboard.type('32\n41');
  await reloadAt(page, `/class/${id}`);
  await expect(text(page, 'You entered “41”.')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(cell(page, 'Fee of Chen')).toHaveText('$32.00');

  await server.setPlan(account.id, 't9999', -1);
  await page.goto(`/class/${id}`);
  await expect(text(page, /^Nothing was deleted/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Paid of Aberg' }).click();
  await expect(text(page, 'Your data is read-only until you subscribe again.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Paid of Aberg' })).not.toBeChecked();
});

test('a wide table keeps its header and first column, and its columns are sorted, sized and hidden', async ({
  page,
  account,
  open,
}) => {
  const readings = Array.from({ length: 30 }, (_, index) => [`Reading ${index + 1}`, 'integer'] as const);
  const stock = await account.api.createClass(
    'Stock',
    { Photo: 'picture', Name: 'string', Shelf: 'string', ...Object.fromEntries(readings) },
    Array.from({ length: 80 }, (_, row) => [
      null,
      `Item ${row}`,
      row < 3 ? 'A' : 'B',
      ...readings.map((_, i) => row * 100 + i),
    ]),
  );
  const formula = '[Reading 1] * 2';
  await account.api.mustPost('/properties', {
    classId: stock.id,
    name: 'Twice',
    type: 'double',
    formula,
    order: 40,
  });
  await seedView(account.api, stock, ['Shelf', 'Name'], { layout: 'table' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await open(`/class/${stock.id}`);

  await cell(page, 'Photo of Item 0').click();
  await offerFile(page, 'Photo of Item 0', await pictureFile());
  await expect(button(page, 'Photo of Item 0').getByRole('img').first()).toBeVisible();
  await cell(page, 'Reading 1 of Item 0').click();
  await page.keyboard.type('7');
  await page.mouse.move(640, 350);
  await page.mouse.wheel(0, 9_000);
  await expect(cell(page, 'Name of Item 79')).toBeInViewport();
  await page.mouse.wheel(9_000, 0);
  await expect(button(page, 'Column Twice')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Column Reading 1')).toHaveCount(0);
  expect((await cell(page, 'Name of Item 79').boundingBox())?.x).toBe(0);
  await expect(field(page, 'Reading 1 of Item 0')).toHaveValue('7');
  await cell(page, 'Twice of Item 79').click();
  await expect(page.getByText(/^This is calculated.*Reading 1/)).toBeVisible();
  await page.keyboard.press('Escape');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Reading 30 of Item 78')).toHaveValue('7829');
  await page.keyboard.press('Escape');

  const width = (await button(page, 'Column Twice').boundingBox())!.width;
  await button(page, 'Column Twice').click();
  await answer(page, 'Wider');
  await page.getByRole('radio', { name: 'Min' }).click();
  await page.getByRole('radio', { name: 'Descending' }).click();
  await expect
    .poll(async () => (await names(page)).slice(0, 4))
    .toEqual(['Item 2', 'Item 1', 'Item 0', 'Item 79']);
  await expect(page.getByRole('group', { name: /^Twice min: 14/ })).toBeVisible();
  expect((await button(page, 'Column Twice, sorted: Descending').boundingBox())?.width).toBe(width + 32);
  await button(page, 'Column Reading 30').click();
  await answer(page, 'Hide column');
  await expect(button(page, 'Column Reading 30')).toHaveCount(0);
  await button(page, '1 hidden column').click();
  await answer(page, 'Show Reading 30');
  await expect(button(page, 'Column Reading 30')).toBeVisible();

  await button(page, /^A 3 objects/).click();
  await expect.poll(async () => (await names(page))[0]).toBe('Item 79');
  await search(page, 'item 77');
  await expect.poll(() => names(page)).toEqual(['Item 77']);
  await cell(page, 'Name of Item 77').click({ delay: 900 });
  await expect(page.getByRole('checkbox', { name: /^Name of Item 77/ })).toBeChecked();
  await page.setViewportSize({ width: 320, height: 568 });
  await expectAccessible(page);
  await expectNoOverflow(page);

  await page.goto(`/history?classId=${stock.id}`);
  await expect(page.getByText(/Table columns.*Twice total: Min, Reading 30 hidden/).first()).toBeVisible();
});
