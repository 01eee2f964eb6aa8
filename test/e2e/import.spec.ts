import { button, choose, expect, field, test, text } from './fixtures';
import { buyPlan, paywall } from './support/account';
import { answer, expectStored } from './support/entry';
import { copyExport } from './support/exporting';
import { pasteForImport, pickForImport, previewRows, startImport } from './support/importing';

const BOOKS =
  'My shelf\n\nTitle,Author,Pages,ISBN,Shelf\nDune,Herbert,412,="0441013597",1\nEmma,Austen,474,,1\nMessiah,Herbert,n/a,,2\nPersuasion,Austen,250,,2';

const createExpenses = (account, rows = []) =>
  account.api.createClass('Expenses', { Date: 'date', Payee: 'string', Amount: 'double' }, rows);

test('a file becomes a grouped class, and both exports give it back', async ({ page, open }) => {
  await open('/import');
  await pickForImport(page, 'my_books.csv', BOOKS);
  await expect(text(page, 'CSV · commas · header on line 3 · 4 rows')).toBeVisible();
  await expect(field(page, 'Class name')).toHaveValue('My books');
  await expect(button(page, 'Type of Pages: integer')).toBeVisible();
  await choose(page, 'Type of Shelf', 'Ignore');
  await button(page, 'Rename ISBN').click();
  await field(page, 'Property name').fill('Code');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Type of Code: string')).toBeVisible();

  await startImport(page);
  await expect(text(page, '4 added, 0 skipped')).toBeVisible();
  await button(page, /^1 warning/).click();
  await expect(text(page, 'Line 6, Pages')).toBeVisible();
  await expect(text(page, '“n/a” is not a whole number.')).toBeVisible();
  await answer(page, 'Done');
  await button(page, 'Done').click();

  await expect(button(page, /^Austen 2 objects/).first()).toBeVisible();
  await button(page, 'Export').click();
  expect(await copyExport(page)).toEqual([
    'Title,Author,Pages,Code',
    'Emma,Austen,474,',
    'Persuasion,Austen,250,',
    'Dune,Herbert,412,0441013597',
    'Messiah,Herbert,,',
  ]);
  await expect
    .poll(() => copyExport(page, 'Group summary'))
    .toEqual([
      expect.stringMatching(/^Author,Count/),
      expect.stringMatching(/^Austen,2/),
      expect.stringMatching(/^Herbert,2/),
    ]);
});

test('an ambiguous date column is asked about, and the class remembers the answer', async ({
  page,
  account,
  open,
}) => {
  const expenses = await createExpenses(account);
  await open(`/class/${expenses.id}/import`);
  await pickForImport(
    page,
    'march.csv',
    Buffer.from('Booked;Payee;Amount (EUR)\n03/04/2026;Café;-8,67', 'latin1'),
  );
  await choose(page, 'Encoding', 'Western (Windows-1252)');
  await choose(page, 'Property for Booked', 'Date');
  const question = page.getByRole('radiogroup', { name: /^In Booked, what is/ });
  await expect(question.getByRole('radio', { name: 'Mar 4, 2026' })).toBeChecked();
  await question.getByRole('radio', { name: 'Apr 3, 2026' }).click();
  await expect(previewRows(page)).toHaveText(['Apr 3, 2026Café-8.67']);
  await startImport(page);
  await button(page, 'Done').click();

  await button(page, 'Import').click();
  await pasteForImport(page, 'Booked;Payee;Amount (EUR)\n01/05/2026;Rent;-1.200');
  await startImport(page);
  await expectStored(account, expenses.id, [
    ['2026-04-03', 'Café', -8.67],
    ['2026-05-01', 'Rent', -1200],
  ]);
});

test('without a key, a second import adds only the new rows, and can be undone', async ({
  page,
  account,
  open,
}) => {
  const fare = ['2026-04-03', 'Tram', 2.9];
  const expenses = await createExpenses(account, [fare]);
  await open(`/class/${expenses.id}/import`);
  await field(page, 'CSV or JSON text').fill(`Date,Payee,Amount\n${fare}\n${fare}\n2026-04-04,Tea,3`);
  await button(page, 'Preview').click();
  await button(page, '1 already there').click();
  await page.getByRole('radio', { name: 'Add it' }).click();
  await answer(page, 'Done');
  await startImport(page);
  await expect(text(page, '3 added, 0 skipped')).toBeVisible();
  await button(page, 'Undo').click();

  await startImport(page);
  await expect(text(page, '2 added, 1 skipped (already there)')).toBeVisible();
  await expectStored(account, expenses.id, [fare, fare, ['2026-04-04', 'Tea', 3]]);
  await button(page, 'Done').click();
  await expect(text(page, 'Imported into Expenses')).toBeVisible();
  await button(page, 'Undo').click();
  await expectStored(account, expenses.id, [fare]);
});

test('with a key, dropped JSON updates its objects and erases nothing', async ({ page, account, open }) => {
  const expenses = await createExpenses(account, [
    ['2026-04-01', 'Rent', 900],
    ['2026-04-02', 'Gym', 30],
  ]);
  await open(`/class/${expenses.id}/import`);
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    const bills = [{ payee: 'Rent', amount: 950 }, { payee: 'Gym' }, { payee: 'Gas', amount: 60 }];
    transfer.items.add(new File([JSON.stringify({ bills })], 'bills.json'));
    return transfer;
  });
  await button(page, 'Choose a file').dispatchEvent('drop', { dataTransfer });
  await choose(page, 'Key property', 'Payee');
  await page.getByRole('radio', { name: 'Update' }).click();
  await button(page, 'Add 1, update 1').click();
  await expect(text(page, '1 added, 1 skipped (already there)')).toBeVisible();
  await expect(text(page, '1 updated')).toBeVisible();
  await expectStored(account, expenses.id, [
    ['2026-04-01', 'Rent', 950],
    ['2026-04-02', 'Gym', 30],
    [null, 'Gas', 60],
  ]);
});

test('after the cap and an upgrade, "Import the rest" adds just the rest', async ({ page, server, open }) => {
  const account = await server.createAccount('t99');
  const numbers = Array.from({ length: 103 }, (_, index) => [index]);
  const counts = await account.api.createClass('Counts', { N: 'integer' }, numbers.slice(0, 98));
  await open(`/class/${counts.id}/import`, account);
  await pasteForImport(page, `N\n${numbers.slice(98).join('\n')}`);
  await expect(text(page, /room for 1 more object\./)).toBeVisible();
  await startImport(page);
  await expect(paywall(page)).toBeVisible();
  await buyPlan(page, 't999');

  await expect(text(page, '1 added, 4 skipped (limit)')).toBeVisible();
  await button(page, 'Import the rest').click();
  await expect(text(page, '5 added, 0 skipped')).toBeVisible();
  await expectStored(account, counts.id, numbers);
});

test('bad input names its line, and the pasted text comes back to be corrected', async ({ page, open }) => {
  await open('/import');
  await pasteForImport(page, 'Film,Year\nUp,2009\n"Jaws,1975');
  await expect(page.getByRole('alert')).toContainText('A quote that opens on line 3 is not closed');
  await button(page, 'Cancel').click();
  await expect(field(page, 'CSV or JSON text')).toHaveValue('Film,Year\nUp,2009\n"Jaws,1975');
});

test('Debit and Credit fill one amount, whose wider type is part of the import and of its Undo', async ({
  page,
  account,
  open,
}) => {
  const rent = ['2026-03-01', 'Rent', -900];
  const expenses = await account.api.createClass(
    'Expenses',
    { Date: 'date', Payee: 'string', Amount: 'integer' },
    [rent],
  );
  await open(`/class/${expenses.id}/import`);
  await pasteForImport(page, 'Date,Payee,Debit,Credit\n2026-03-14,Bakery,6.40,\n2026-03-15,Works,,1250');
  await button(page, 'Separate Debit from Credit').click();
  await expect(previewRows(page)).toHaveText(['Mar 14, 2026Bakery', 'Mar 15, 2026Works1250']);
  await choose(page, 'Property for Debit', 'Subtract from Amount');
  await expect(text(page, 'Credit − Debit')).toBeVisible();
  const widening = page.getByRole('switch', { name: /^Change Amount from integer to double/ });
  await expect(widening).toBeChecked();

  await startImport(page);
  await expectStored(account, expenses.id, [
    rent,
    ['2026-03-14', 'Bakery', -6.4],
    ['2026-03-15', 'Works', 1250],
  ]);
  await button(page, 'Undo').click();
  await expectStored(account, expenses.id, [rent]);
  await expect(widening).toBeChecked();
});

test('another table of a file can be chosen, and a later file gives its blank column a type', async ({
  page,
  open,
}) => {
  const backup = (sold) =>
    `## Cars\nName,Sold\nVan,${sold}\n## Fills\nDate,Litres\n2026-01-11,39.5\n2026-02-12,40.5`;
  await open('/import');
  await pickForImport(page, 'garage.csv', backup(''));
  await expect(button(page, 'Table: Fills')).toBeVisible();
  await choose(page, 'Table', 'Cars');
  await expect(previewRows(page)).toHaveText(['Van']);
  await startImport(page);
  await button(page, 'Done').click();

  await button(page, 'Import').click();
  await pickForImport(page, 'garage.csv', backup('2026-03-25'));
  await expect(page.getByRole('switch', { name: /^Change Sold from string to date/ })).toBeChecked();
  await expect(previewRows(page)).toHaveText(['VanMar 25, 2026']);
});
