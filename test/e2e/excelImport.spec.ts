import { workbookOf, type TestSheet } from '../support/workbooks';
import { button, choose, expect, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { buyPlan, paywall } from './support/account';
import { pickForImport, previewRows, startImport } from './support/importing';

const EUROS = '#,##0.00\\ [$€-407]';
const ORDERS: TestSheet = {
  name: 'Orders',
  rows: [
    ['Orders of the spring'],
    [],
    ['Ordered', 'Item', 'Price', 'Discount'],
    [[45_352, 14], 'Bicycle', [1249.99, EUROS], [0.15, 9]],
    [[45_355, 14], 'Helmet', [59.9, EUROS], { xml: ' t="e"><v>#DIV/0!</v></c>' }],
    ['Total', null, [1309.89, EUROS]],
  ],
};
const VISITS: TestSheet = {
  name: 'Visits',
  rows: [['Town', 'Visited'], ...Array.from({ length: 100 }, (_, row) => [`Town ${row}`, '03/04/2024'])],
};
const RATES: TestSheet = {
  name: 'Rates',
  state: 'hidden',
  rows: [
    ['Tax', 'Rate'],
    ['Full', [0.19, 9]],
  ],
};
const WORKBOOK = Buffer.from(workbookOf([RATES, ORDERS, VISITS, { name: 'Sheet4' }]));

test('a sheet of a workbook becomes a class with its formats, and is known again as CSV', async ({
  page,
  open,
}) => {
  await open('/import');
  await pickForImport(page, 'shop.xlsx', WORKBOOK.subarray(0, 900));
  await expect(text(page, /^This workbook is damaged/)).toBeVisible();
  await button(page, 'Cancel').click();

  await pickForImport(page, 'shop.xlsx', WORKBOOK);
  await expect(text(page, 'Excel · header on line 3 · 2 rows')).toBeVisible();
  await choose(page, 'Sheet', 'Sheet4');
  await expect(text(page, 'There are no data rows to import.')).toBeVisible();
  await choose(page, 'Sheet', 'Visits');
  await expect(text(page, 'In Visited, what is 03/04/2024?')).toBeVisible();
  await choose(page, 'Sheet', 'Orders');
  await expect(previewRows(page)).toHaveText([/Bicycle.*€1,249\.99.*15%/, /Helmet.*€59\.90/]);
  await expectAccessible(page);
  await startImport(page);
  await expect(text(page, '2 added, 1 skipped (a total)')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Import').click();
  await pickForImport(page, 'shop.csv', 'Ordered,Item,Price,Discount\n2024-03-01,Bicycle,"1,249.99 €",15%');
  await expect(button(page, /^1 already there/)).toBeVisible();
});

test('each sheet becomes a class in one save, up to the cap, and one Undo takes all back', async ({
  page,
  server,
  open,
}) => {
  await open('/import', await server.createAccount('t99'));
  await pickForImport(page, 'shop.xlsx', WORKBOOK);
  await button(page, 'Make a class of each sheet').click();
  await expect(page.getByRole('checkbox', { name: /^Rates/ })).not.toBeChecked();
  await expect(button(page, /^3 past the limit/)).toBeVisible();
  await expect(text(page, 'In Visited, what is 03/04/2024?')).toBeVisible();
  await expect(text(page, 'Without rows, and left out: Sheet4.')).toBeVisible();
  await expectAccessible(page);
  await expectNoOverflow(page);
  await button(page, 'Import 99 objects into 2 classes').click();
  await expect(paywall(page)).toBeVisible();
  await buyPlan(page, 't999');
  await expect(text(page, '99 added, 4 skipped (limit, a total)')).toBeVisible();
  await button(page, 'Import the rest').click();
  await expect(text(page, '102 added, 1 skipped (a total)')).toBeVisible();
  await button(page, 'Done').click();

  await expect(button(page, /^Orders.*2 objects/)).toBeVisible();
  await expect(button(page, /^Visits.*100 objects/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Create your first class')).toBeVisible();
});
