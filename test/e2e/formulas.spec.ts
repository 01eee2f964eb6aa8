import type { Page } from '@playwright/test';
import { EUROS } from '../support/formulas';
import type { TestAccount } from '../support/testServer';
import { button, choose, expect, field, test, text } from './fixtures';
import {
  answer,
  chooseAction,
  expectStored,
  fillObject,
  fromClassMenu,
  openProperty,
  saveObject,
  undo,
} from './support/entry';
import { copyExport } from './support/exporting';
import { pasteForImport, startImport } from './support/importing';
import { inViewSettings, rowTitles, search, seedView, setSlot, showView } from './support/views';

async function createFuelLog({ api }: TestAccount) {
  const fuel = await api.createClass(
    'Fuel',
    {
      Date: 'date',
      Car: 'string',
      Odometer: { kind: 'unit', unit: 'km' },
      Litres: { kind: 'unit', unit: 'L' },
      Price: EUROS,
    },
    [
      ['2024-03-01', 'Van', 1000, 40, 1.5],
      ['2024-03-20', 'Van', 2100, 48, 1.75],
      ['2024-03-05', 'Mini', 500, 30, 1.6],
      ['2024-03-10', 'Van', 1500, 35, null],
      ['2024-03-25', 'Mini', 900, 22, 2],
    ],
  );
  const calculate = async (name: string, formula: string, fields = {}) =>
    (fuel.ids[name] = (
      await api.mustPost('/properties', { classId: fuel.id, name, type: 'double', formula, ...fields })
    ).id);
  return { ...fuel, path: `/class/${fuel.id}`, calculate };
}

const DISTANCE = '[Odometer] - PREVIOUS([Odometer], [Date], [Car])';
const offer = (page: Page, title: string) => page.getByRole('radio', { name: title });
const line = (page: Page, name: string) => page.getByRole('listitem', { name, exact: true });
const rows = (page: Page) =>
  expect.poll(async () => (await rowTitles(page)).map((title) => title.replace(/\s/g, ' ')));

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

/** From Class view to the formula editor of a new property. */
async function startFormula(page: Page, name: string) {
  await fromClassMenu(page, 'Edit class');
  await press(page, 'Add property');
  await field(page, 'Property name').last().fill(name);
  await openProperty(page, -1);
  await press(page, /^Calculated/);
}

async function addOffered(page: Page, name: string, title: string) {
  await startFormula(page, name);
  await offer(page, title).click();
  await press(page, 'Done', 'Done', 'Save');
}

test('consumption per 100 km for two cars is offered, with a real result and a preview', async ({
  page,
  account,
  open,
}) => {
  await open((await createFuelLog(account)).path);
  await startFormula(page, 'Consumption');
  await expect(offer(page, 'Litres × Price')).toContainText('€44.00');
  await offer(page, 'Litres per 100 km by Date, for each Car').click();
  await expect(field(page, 'Formula')).toHaveValue(`[Litres] / (${DISTANCE}) * 100`);
  await expect(text(page, '2 of 5 are blank')).toBeVisible();
  await expect(line(page, 'Mar 5, 2024 · Mini and 1 more: No earlier object')).toBeVisible();

  await choose(page, 'For each', 'over all objects');
  await expect(field(page, 'Formula')).toHaveValue(/\[Date\]\)\) \* 100$/);
  await expect(text(page, '1 of 5 is blank')).toBeVisible();
  await choose(page, 'For each', 'for each Car');
  await press(page, 'Done', 'Done', 'Save');

  await inViewSettings(page, () => setSlot(page, 1, { property: 'Consumption' }));
  await rows(page).toEqual(['5.5 L/100 km', '7 L/100 km', '8 L/100 km', '(empty)', '(empty)']);
});

test('hours times each client’s rate are summed per client, and follow the rate', async ({
  page,
  account,
  open,
}) => {
  const clients = await account.api.createClass('Clients', { Name: 'string', Rate: EUROS }, [
    ['Acme', 80],
    ['Bolt', 50],
  ]);
  const [acme, bolt] = clients.objectIds;
  const work = await account.api.createClass(
    'Work',
    { Client: { kind: 'link', classId: clients.id }, Time: { kind: 'duration' } },
    [
      [acme, 5_400],
      [bolt, 3_600],
      [acme, 1_800],
    ],
  );
  await open(`/class/${work.id}`);
  await addOffered(page, 'Pay', 'Time × Client › Rate');
  await expect(page.getByTestId('object-row').filter({ hasText: '1:30' })).toContainText('€120.00');

  await press(page, 'Back', /^Clients, /);
  await addOffered(page, 'Billed', 'Sum of Work › Pay');
  const acmeRow = page.getByTestId('object-row').filter({ hasText: 'Acme', visible: true });
  await expect(acmeRow).toContainText('€160.00');
  await acmeRow.click();
  await fillObject(page, { Rate: '90' });
  await expect(line(page, 'Billed: €180.00')).toBeVisible();
  await press(page, 'Save');
  await account.api.patch(`/objects/${work.objectIds[1]}`, { values: { [work.ids.Client]: acme } });
  await expect(acmeRow).toContainText('€270.00');
});

test('a balance follows an edit to an old entry, here and on another device', async ({
  page,
  account,
  open,
  openElsewhere,
}) => {
  const bank = await account.api.createClass('Bank', { Day: 'date', Amount: EUROS }, [
    ['2024-03-03', -20.1],
    ['2024-03-01', 100],
    ['2024-03-02', -0.2],
  ]);
  await open(`/class/${bank.id}`);
  await addOffered(page, 'Balance', 'Running total of Amount');
  const rowOf = (device: Page, day: string) => device.getByTestId('object-row').filter({ hasText: day });
  await expect(rowOf(page, 'Mar 3')).toContainText('€79.70');
  await rowOf(page, 'Mar 1').click();
  await saveObject(page, { Amount: '50' });
  for (const device of [page, await openElsewhere(`/class/${bank.id}`)])
    await expect(rowOf(device, 'Mar 3')).toContainText('€29.70');
});

test('a formula is tapped together, and its mistakes are marked in place', async ({
  page,
  account,
  open,
}) => {
  await open((await createFuelLog(account)).path);
  await startFormula(page, 'Cost');
  await press(page, 'Functions');
  await field(page, 'Search').fill('rounds some');
  await expect(button(page, /^ROUND\(/)).toContainText('ROUND([Price], 2)');
  await press(page, /^ROUND\(/, 'Insert Litres', 'Insert ×', 'Insert Car');
  await expect(page.getByRole('alert')).toHaveText('[Car] is text, where a number belongs.');
  await expect(page.getByTestId('formula-mistake')).toHaveText('[Car]');

  // Done stays on the screen, and selects the mistake for the next key to replace.
  await press(page, 'Done', 'Insert Price');
  await expect(field(page, 'Formula')).toHaveValue('ROUND([Litres] × [Price])');
  await expect(line(page, 'Mar 10, 2024 · Van: Price is blank')).toBeVisible();
  await field(page, 'Formula').fill('[cost] + 1');
  await expect(page.getByRole('alert')).toContainText('circle');
  await press(page, 'Close');
  await answer(page, 'Discard');
  await expect(button(page, 'Calculated From other properties')).toBeVisible();
});

test('a changed formula keeps its chosen format, and is saved before its results are stored', async ({
  page,
  account,
  open,
}) => {
  const { id } = await account.api.createClass(
    'Shop',
    { Price: 'double', Size: 'double', Count: 'integer' },
    [[2.5, 2, 3]],
  );
  const cost = { classId: id, name: 'Cost', type: 'double', format: EUROS, formula: '[Price] * [Size]' };
  await account.api.mustPost('/properties', cost);
  await open(`/class/${id}/edit`);
  await openProperty(page, 3);
  await press(page, /^Calculated/);
  await choose(page, 'Times', 'Count');
  await expect(line(page, '2.5: €7.50')).toBeVisible();
  await press(page, 'Done');
  await expect(text(page, 'Save the changed formula first')).toBeVisible();
  await expect(button(page, /^Turn into stored values/)).toBeHidden();
});

test('the Object editor shows results as they are typed, those across objects too', async ({
  page,
  account,
  open,
}) => {
  const fuel = await createFuelLog(account);
  await fuel.calculate('Distance', DISTANCE);
  await fuel.calculate('Thirst', '[Litres] / [Distance] * 100');
  await open(`${fuel.path}/new-object`);
  await expect(line(page, 'Distance: Odometer is blank')).toBeVisible();
  await expect(field(page, 'Distance')).toBeHidden();
  await fillObject(page, { Car: 'Van', Odometer: '2100', Litres: '38.2' });
  await expect(line(page, 'Thirst: Division by zero')).toBeVisible();
  await fillObject(page, { Odometer: '2703' });
  await expect(line(page, 'Distance: 603')).toBeVisible();
  await expect(line(page, 'Thirst: 6.33')).toBeVisible();
  await press(page, 'Save');
  await expect.poll(async () => (await account.api.get('/objects')).body.length).toBe(6);
});

test('it is grouped, filtered, searched, charted and exported, and nothing writes to it', async ({
  page,
  account,
  open,
}) => {
  const fuel = await createFuelLog(account);
  await fuel.calculate('Distance', DISTANCE, { format: { kind: 'unit', unit: 'km' } });
  await fuel.calculate('Trip', 'IF([Distance] >= 500, "long", "short")', { type: 'string' });
  const distance = {
    propertyId: 'Distance',
    sort: 'desc',
    aggregation: 'sum',
    filters: [{ op: 'gt', operand: '0' }],
  };
  await seedView(account.api, fuel, ['Trip', distance]);
  await seedView(account.api, fuel, ['Car', 'Date', 'Distance'], { index: 1, displayMode: 'chart' });
  await open(fuel.path);
  await rows(page).toEqual(['600 km', '500 km', '400 km']);
  await expect(button(page, /^long/).first()).toContainText('1,100');
  await search(page, 'short');
  await rows(page).toEqual(['400 km']);

  await press(page, 'Export');
  const lines = await copyExport(page);
  expect(lines.slice(0, 2)).toEqual([
    'Date,Car,Odometer,Litres,Price,Distance,Trip',
    '2024-03-25,Mini,900,22,2,400,short',
  ]);
  await press(page, /^(Back|Close)$/, 'Import');
  await pasteForImport(page, `${lines.join('\n').trim()}\n2024-04-01,Mini,1000,7,2,9999,long`);
  await startImport(page);
  await expect(text(page, /^1 added/)).toBeVisible();
  await press(page, 'Done');
  await search(page, 'short');
  await rows(page).toEqual(['400 km', '100 km']);

  await fromClassMenu(page, 'Select objects');
  await page.getByTestId('object-row').first().click();
  await press(page, 'Set property', /^Property: /);
  await expect(page.getByRole('menuitem')).toHaveCount(5);
  await page.reload();
  await showView(page, 'V2');
  await expect(page.getByRole('img', { name: /^Line chart of 2 series.*100.km to 600.km/ })).toBeVisible();
});

test('a rename leaves it alone, and a deletion flags it until that is undone', async ({
  page,
  account,
  open,
}) => {
  const fuel = await createFuelLog(account);
  await fuel.calculate('Cost', '[Litres] * [Price]', { format: EUROS });
  await seedView(account.api, fuel, [null, 'Date', 'Cost']);
  await open(fuel.path);
  await fromClassMenu(page, 'Edit class');
  await field(page, 'Property name').nth(3).fill('Volume');
  await expect(text(page, '[Volume] * [Price]')).toBeVisible();
  await press(page, 'Move or delete Price');
  await chooseAction(page, 'Delete');
  await expect(page.getByRole('alert')).toHaveText('“Price” was deleted.');
  await press(page, 'Save');
  await answer(page, 'Clear and save');
  await expect(text(page, 'Cost cannot be calculated')).toBeVisible();
  await expect(text(page, /€60\.00/)).toBeHidden();
  await undo(page);
  await expect(text(page, /€60\.00/)).toBeVisible();
  await expect(text(page, 'Cost cannot be calculated')).toBeHidden();
});

test('stored values become calculated and calculated ones stored, each with Undo', async ({
  page,
  account,
  open,
}) => {
  const { id } = await account.api.createClass('Boxes', { Twice: 'integer', Size: 'integer' }, [
    [7, 2],
    [8, null],
  ]);
  await open(`/class/${id}`);
  async function makeCalculated() {
    await fromClassMenu(page, 'Edit class');
    await openProperty(page, 0);
    await press(page, /^Calculated/);
    await field(page, 'Formula').fill('[Size] * 2');
    await press(page, 'Done', 'Done', 'Save');
    await expect(page.getByRole('dialog')).toContainText('The formula takes the place of 2 stored values');
    await answer(page, 'Clear and save');
    await expectStored(account, id, [
      [undefined, 2],
      [undefined, null],
    ]);
  }
  await makeCalculated();
  await undo(page);
  await expectStored(account, id, [
    [7, 2],
    [8, null],
  ]);

  await makeCalculated();
  await fromClassMenu(page, 'Edit class');
  await openProperty(page, 0);
  await press(page, /^Turn into stored values/, 'Done', 'Save');
  await expectStored(account, id, [
    [4, 2],
    [null, null],
  ]);
  await undo(page);
  await expectStored(account, id, [
    [undefined, 2],
    [undefined, null],
  ]);
});

test('days until move on at midnight', async ({ page, account, open }) => {
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  const { id, ids } = await account.api.createClass('Tins', { Due: 'date' }, [[tomorrow]]);
  const left = { classId: id, name: 'Left', type: 'string', formula: '([Due] - TODAY() + 10) & " to go"' };
  await seedView(
    account.api,
    { id, ids: { ...ids, Left: (await account.api.mustPost('/properties', left)).id } },
    [null, 'Left'],
  );
  await page.clock.install();
  await open(`/class/${id}`);
  const days = parseInt(await text(page, /^\d+ to go$/).innerText());
  // The jump would time out a font that is still loading.
  await page.evaluate(
    async () => void (await Promise.all(Array.from(document.fonts, (font) => font.load()))),
  );
  await page.clock.fastForward('24:00:00');
  await expect(text(page, `${days - 1} to go`)).toBeVisible();
});
