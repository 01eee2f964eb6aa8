import type { Page } from '@playwright/test';
import type { TestAccount } from '../support/testServer';
import { button, choose, expect, field, reloadAt, test, text } from './fixtures';
import {
  answer,
  chooseAction,
  chooseType,
  expectStored,
  fromClassMenu,
  kindTile,
  openProperty,
} from './support/entry';
import { radio, seedView } from './support/views';

async function chooseFormat(page: Page, row: number, title: string) {
  await openProperty(page, row);
  await kindTile(page, title).click();
}

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

function toggle(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

function expectProperties({ api }: TestAccount, properties: object[]) {
  return expect.poll(async () => (await api.get('/properties')).body).toMatchObject(properties);
}

test('a new class gets formats, defaults and rules, which outlast a restart', async ({
  page,
  account,
  open,
}) => {
  await open('/new-class');
  await field(page, 'Name').fill('Fuel');
  for (const [row, name] of ['Price', 'Odometer', 'Car', 'Follows', 'Filled'].entries()) {
    if (row > 0) await page.keyboard.press('Enter');
    await field(page, 'Property name').nth(row).fill(name);
  }

  await chooseFormat(page, 0, 'Money');
  await press(page, /^US dollar/);
  await field(page, 'Search').fill('swiss');
  await press(page, 'Swiss franc CHF');
  await radio(page, 'Fixed value').click();
  await field(page, 'Default value').fill('much');
  await press(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('Enter');
  await field(page, 'Default value').fill('1.75');
  await press(page, 'Done');

  await chooseFormat(page, 1, 'Measure');
  await radio(page, 'km').click();
  await toggle(page, 'Whole numbers only');
  await toggle(page, 'Required');
  await press(page, 'Done');

  await chooseFormat(page, 2, 'Choice');
  await field(page, 'New option').fill('Van');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Mini');
  await radio(page, 'Last used').click();
  await toggle(page, 'Use as title');
  await press(page, 'Done');

  await chooseType(page, 4, 'date');
  await press(page, 'Move or delete Filled');
  await chooseAction(page, 'Default, required, title');
  await radio(page, 'Now').click();
  await press(page, 'Done');

  await chooseFormat(page, 3, 'Rating');
  await press(page, 'Close', 'Discard');
  await chooseFormat(page, 3, 'Link');
  await expect(button(page, 'Links to: Fuel')).toBeVisible();
  await press(page, 'Done');

  await page.reload();
  await expect(text(page, 'km · Required')).toBeVisible();
  await press(page, 'Save');
  await expectProperties(account, [
    { type: 'double', format: { kind: 'money', currency: 'CHF' }, default: { kind: 'value', value: 1.75 } },
    { type: 'integer', format: { kind: 'unit', unit: 'km' }, required: true },
    { format: { options: [{ label: 'Van' }, { label: 'Mini' }] }, default: { kind: 'last' }, isTitle: true },
    { format: { kind: 'link' } },
    { type: 'date', default: { kind: 'now' } },
  ]);
  const link = (await account.api.get('/properties')).body[3];
  expect(link.format.classId).toBe(link.classId);
});

test('choices start from the values, and are merged, renamed and moved in one save that History undoes', async ({
  page,
  account,
  open,
}) => {
  const rows = [['Red'], ['red'], ['Red'], ['Rot'], ['Weiss']];
  const cellar = await account.api.createClass('Cellar', { Colour: 'string' }, [...rows, ['Rot']]);
  await account.api.delete(`/objects/${cellar.objectIds.at(-1)}`);
  const deleted = async () =>
    (await account.api.get('/changes')).body.objects
      .filter(({ presence }) => presence === 'deleted')
      .map(({ values }) => values[cellar.ids.Colour]);
  await seedView(account.api, cellar, [
    null,
    { propertyId: 'Colour', filters: [{ op: 'neq', operand: 'Weiss' }] },
  ]);
  const operand = async () => (await account.api.get('/views')).body[0].slots[1].filters[0].operand;
  await open(`/class/${cellar.id}`);
  await fromClassMenu(page, 'Edit class');
  await chooseFormat(page, 0, 'Choice');
  await press(page, 'Merge spellings', 'Rot, 2 objects');
  await field(page, 'Label').fill('Red');
  await press(page, 'Merge', 'Weiss, 1 object');
  await field(page, 'Label').fill('White');
  await radio(page, 'Amber').click();
  await press(page, 'Move up', 'Apply');
  await field(page, 'New option').fill('Rosé');
  await press(page, 'Add option');
  const { x, y, height } = (await button(page, 'Red, 5 objects').boundingBox())!;
  await page.mouse.move(x - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 20, y + height * 1.8, { steps: 8 });
  await page.mouse.up();
  await press(page, 'Done', 'Save');

  await expectStored(account, cellar.id, [['Red'], ['Red'], ['Red'], ['Red'], ['White']]);
  await expectProperties(account, [
    { format: { options: [{ label: 'White', color: '#B45309' }, { label: 'Rosé' }, { label: 'Red' }] } },
  ]);
  await expect.poll(deleted).toEqual(['Red']);
  await expect.poll(operand).toBe('White');
  await reloadAt(page, `/class/${cellar.id}`);
  await fromClassMenu(page, 'History');
  await press(page, /^Undo: /);
  await expectStored(account, cellar.id, rows);
  await expectProperties(account, [{ format: null }]);
  await expect.poll(deleted).toEqual(['Rot']);
  await expect.poll(operand).toBe('Weiss');
});

test('names become links and minutes durations, and go back', async ({ page, account, open }) => {
  const clients = await account.api.createClass('Clients', { Name: 'string' }, [['Acme']]);
  await account.api.createClass('Other', { Name: 'string' });
  const work = await account.api.createClass('Work', { For: 'string', Time: 'integer' }, [
    ['acme', 90],
    ['Globex', 45],
  ]);
  await open(`/class/${work.id}`);
  await fromClassMenu(page, 'Edit class');
  await chooseFormat(page, 0, 'Link');
  await choose(page, 'Links to', 'Other');
  await expect(text(page, 'Create the 2 missing objects')).toBeVisible();
  await choose(page, 'Links to', 'Clients');
  await expect(text(page, 'Not yet in Clients: “Globex”.')).toBeVisible();
  await press(page, 'Done');
  await chooseFormat(page, 1, 'Duration');
  await expect(radio(page, 'Minutes 90 → 1:30')).toBeChecked();
  await press(page, 'Done', 'Save');
  await expectStored(account, clients.id, [['Acme'], ['Globex']]);
  await expectStored(account, work.id, [
    [clients.objectIds[0], 5_400],
    [expect.any(String), 2_700],
  ]);

  await fromClassMenu(page, 'Edit class');
  await press(page, 'Type of For: link', 'Link Change');
  await kindTile(page, 'String').click();
  await press(page, 'Done', 'Type of Time: duration', 'Duration Change');
  await kindTile(page, 'Double').click();
  await radio(page, 'Hours 1:30 → 1.5').click();
  await press(page, 'Done', 'Save');
  await expectStored(account, work.id, [
    ['Acme', 1.5],
    ['Globex', 0.75],
  ]);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('a change of type names what it clears and alters, and writes text as the phone does', async ({
    page,
    account,
    open,
  }) => {
    const { id, objectIds } = await account.api.createClass(
      'Parcels',
      { Postcode: 'string', Number: 'string', Fee: 'string', Notes: 'text', Weight: 'double', Sent: 'date' },
      [
        ['1.200', '9400111899223197428490', '€7.50', 'one\ntwo\nthree', 1.759, '2024-03-14T20:30:00.000Z'],
        ['10115', '9400111899223197428491', '$5', null, null, null],
        ['02134', null, '8 €', null, null, null],
      ],
    );
    await account.api.delete(`/objects/${objectIds[2]}`);
    await open(`/class/${id}/edit`);
    await chooseType(page, 0, 'integer');
    await chooseType(page, 1, 'double');
    await chooseFormat(page, 2, 'Money');
    await press(page, 'Done');
    for (const row of [3, 4, 5]) await chooseType(page, row, 'string');
    await expect(page.getByRole('alert')).toContainText([
      '1 value will be altered: “02134” → “2134”. That includes 1 in Recently deleted.',
      '2 incompatible values will be cleared',
      '1 value will be altered: “$5” → “5,00 €”.',
    ]);
    await press(page, 'Save');
    await expect(text(page, 'Change 4 values?')).toBeVisible();
    await answer(page, 'Change and save');
    await expectStored(account, id, [
      [1200, null, 7.5, 'one\ntwo\nthree', '1,759', '2024-03-14 21:30'],
      [10115, null, 5, null, null, null],
    ]);
  });
});

test("a name's error goes with its cause, and a long name shows whole", async ({ page, account, open }) => {
  const long = 'Number of individuals counted in a flock';
  const { id } = await account.api.createClass('Birds', {
    Name: 'string',
    Site: 'string',
    [long]: 'integer',
  });
  const taken = text(page, 'Another property has this name.');
  const names = field(page, 'Property name');
  await page.setViewportSize({ width: 320, height: 640 });
  await open(`/class/${id}/edit`);
  const hidden = await names
    .nth(2)
    .evaluate((input) => [input.scrollWidth - input.clientWidth, input.scrollHeight - input.clientHeight]);
  expect(hidden).toEqual([0, 0]);

  await names.nth(1).fill('name');
  await press(page, 'Save');
  await expect(taken).toBeVisible();
  await names.first().fill('Species');
  await expect(taken).toBeHidden();
  await names.nth(1).fill(long);
  await expect(taken).toBeVisible();
  await press(page, `Move or delete ${long}`);
  await chooseAction(page, 'Delete');
  await expect(taken).toBeHidden();
});
