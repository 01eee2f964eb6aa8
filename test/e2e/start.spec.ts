import type { Page } from '@playwright/test';
import { button, choose, expect, field, reloadAt, test, text } from './fixtures';
import { buyPlan, paywall } from './support/account';
import { chooseAction, fromClassMenu, saveObject, undo } from './support/entry';
import { pickForImport, previewRows, startImport } from './support/importing';
import { radio, search, seedView, showView } from './support/views';

function back(page: Page) {
  return button(page, 'Back').click();
}

/** From Classes, and back there. */
async function startTemplate(page: Page, name: string) {
  await button(page, 'Start from a template').click();
  await button(page, new RegExp(`^${name}`)).click();
  await expect(text(page, 'No objects yet')).toBeVisible();
  await back(page);
}

test('a total is pinned to its card, and stays right through adds, sync, midnight and deletions', async ({
  page,
  account,
  open,
}) => {
  const { api } = account;
  const expenses = await api.createClass(
    'Expenses',
    { Date: 'date', Payee: 'string', Amount: { kind: 'money', currency: 'USD' } },
    [
      ['2024-01-15', 'Baker', 7],
      ['2024-03-02', 'Rent', 1400],
      ['2024-03-30', 'Market', 90.22],
    ],
  );
  const slots = ['Payee', 'Date', { propertyId: 'Amount', aggregation: 'sum' as const }];
  await seedView(api, expenses, slots, { index: 1, name: 'Payees' });
  await page.clock.install({ time: '2024-03-31T12:00:00Z' });
  await open(`/class/${expenses.id}`);
  await showView(page, 'Payees');
  await button(page, 'Pin an answer').click();
  await expect(radio(page, 'Amount sum')).toBeChecked();
  await radio(page, 'This month').click();
  await expect(page.getByTestId('answer-preview')).toHaveText('$1,490.22Amount, this month');
  await button(page, 'Pin').click();
  await showView(page, 'V1');
  await back(page);
  await expect(button(page, 'Expenses, 3 objects')).toBeVisible();
  await expect(page.getByTestId('trend')).toBeVisible();
  await button(page, '$1,490.22, Amount, this month').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Payees');
  await fromClassMenu(page, 'History');
  await expect(text(page, /Answer none → Amount sum in view 2, This month, by Date/)).toBeVisible();
  await back(page);
  await expect(page.getByRole('tablist')).toBeVisible();
  await back(page);

  await button(page, 'Add to Expenses').click();
  await saveObject(page, { Payee: 'Café', Amount: '6' });
  await expect(button(page, '$1,496.22, Amount, this month')).toBeVisible();
  await expect
    .poll(async () => (await api.get(`/classes/${expenses.id}`)).body.answer)
    .toMatchObject({ viewIndex: 1, measure: 'sum', propertyId: expenses.ids.Amount, period: 'month' });

  const amount = `/properties/${expenses.ids.Amount}`;
  await api.delete(amount);
  await expect(button(page, /^Amount was deleted/)).toBeVisible();
  await api.patch(amount, { presence: 'live' });
  await expect(button(page, '$1,496.22, Amount, this month')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(button(page, '$0.00, Amount, this month')).toBeVisible();

  await button(page, 'Actions for Expenses').click();
  await chooseAction(page, 'Change the answer');
  await radio(page, 'A latest value').click();
  await choose(page, 'Property', 'Payee');
  await button(page, 'Pin').click();
  await expect(button(page, 'Café, Payee, latest')).toBeVisible();
  await undo(page);
  await reloadAt(page, '/');
  await button(page, '$0.00, Amount, this month').click({ delay: 900 });
  await chooseAction(page, 'Change the answer');
  await button(page, 'Unpin').click();
  await expect(page.getByTestId('class-card')).toHaveText(/Expenses4 objects\W*$/);
});

test('one search looks through every class, and opens a match', async ({ page, account, open }) => {
  const dishes = Array.from({ length: 8 }, (_, number) => [`Crème ${number + 1}`]);
  await account.api.createClass('Recipes', { Dish: 'string' }, [...dishes, ['Soup']]);
  await account.api.createClass('Places', { Name: 'string', Town: 'string', Notes: 'text' }, [
    ['Aurora', 'Oslo', 'Best CREME here'],
  ]);
  await open();
  await button(page, 'Search all classes').click();
  await search(page, 'creme');
  await expect(button(page, 'Recipes, 8 matches')).toBeVisible();
  await expect(page.getByTestId('match')).toHaveCount(6);
  await button(page, 'Show all 8').click();
  await expect(page.getByTestId('match')).toHaveCount(9);
  await search(page, 'best crème');
  await expect(page.getByTestId('match')).toHaveText(['AuroraNotes: Best CREME here · Oslo']);
  await page.getByTestId('match').click();
  await expect(field(page, 'Name')).toHaveValue('Aurora');
  await saveObject(page, { Notes: 'Closed' });
  await expect(text(page, 'No matches')).toBeVisible();
});

test('templates bring formats, defaults, formulas, links and an answer', async ({ page, account, open }) => {
  await open();
  await expect(text(page, 'Create your first class')).toBeVisible();
  await startTemplate(page, 'Clients with Hours');
  await expect(button(page, '$0.00, Pay, Unbilled')).toBeVisible();
  await button(page, 'Add to Hours').click();
  await button(page, 'Client: Choose from Clients').click();
  await field(page, 'Search or add').fill('Museum');
  await button(page, 'Add “Museum” to Clients').click();
  await saveObject(page, { 'Hourly rate': '80' });
  await expect(button(page, 'Client: Museum')).toBeVisible();
  await saveObject(page, { Task: 'Poster', Time: '1:30' });
  await expect(button(page, '1, To bill')).toBeVisible();
  await button(page, '$120.00, Pay, Unbilled').click();
  await page.getByRole('checkbox', { name: /^Billed/ }).click();
  await back(page);
  await expect(button(page, '0, To bill')).toBeVisible();

  await startTemplate(page, 'Fuel');
  for (const [Odometer, Fuel] of [
    ['1000', '11'],
    ['1360', '12'],
  ]) {
    await button(page, 'Add to Fuel').click();
    await radio(page, 'My car').check();
    await saveObject(page, { Odometer, Fuel, Cost: '40' });
  }
  await expect(button(page, /^30\smpg, Consumption, latest$/)).toBeVisible();
  // The examples are never stored.
  await expect.poll(async () => (await account.api.get('/objects')).body.length).toBe(4);
});

test('without a plan a template shows its examples, and saving it goes on after the purchase', async ({
  page,
  server,
  open,
}) => {
  const visitor = await server.createAccount('none');
  await open('/', visitor);
  await expect(text(page, /^An object is one row/)).toBeVisible();
  await button(page, 'See examples first').click();

  await button(page, /^Expenses/).click();
  await expect(text(page, '8 example rows')).toBeVisible();
  await text(page, 'Train ticket').click();
  await expect(text(page, /^This row is only an example/)).toBeVisible();
  await showView(page, 'Split');
  await expect(
    page.getByRole('img', { name: /^Sector chart of 6 groups. The largest is Groceries/ }),
  ).toBeVisible();
  await back(page);

  await button(page, /^Pantry/).click();
  await expect(text(page, /^This row is only an example/)).toBeHidden();
  await button(page, /^Increase Count of Butter/).click();
  await expect(text(page, /^This row is only an example/)).toBeVisible();
  await expect(paywall(page)).toBeHidden();
  await radio(page, 'Chart').click();
  await expect(page.getByRole('heading', { name: 'Objects by Place' })).toBeVisible();
  await back(page);

  await button(page, /^Clients with Hours/).click();
  await expect(text(page, '3 example rows')).toBeVisible();
  await radio(page, 'Hours').click();
  await expect(text(page, '6 example rows')).toBeVisible();
  await button(page, 'Save this template').click();
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'The example rows are not saved.')).toBeVisible();
  await button(page, 'Save this template').click();
  await buyPlan(page, 't99');
  await expect(text(page, 'No objects yet')).toBeVisible();
  await back(page);
  await expect(button(page, 'Clients, 0 objects')).toBeVisible();
  await expect(button(page, 'Hours, 0 objects')).toBeVisible();
  await expect.poll(async () => (await visitor.api.get('/classes')).body.length).toBe(2);
  expect((await visitor.api.get('/objects')).body).toEqual([]);
});

test('without a plan a file goes as far as the preview, and is saved after the purchase', async ({
  page,
  server,
  open,
}) => {
  await open('/', await server.createAccount('none'));
  await button(page, 'Close').click();
  await button(page, 'Start from a file').click();
  await pickForImport(page, 'Birds.csv', 'Name,Span\nWren,15.5\nKite,180');
  await expect(previewRows(page)).toHaveCount(2);
  await expect(text(page, /^Saving needs a plan/)).toBeVisible();
  await startImport(page);
  await buyPlan(page, 't99');
  await expect(text(page, '2 added, 0 skipped')).toBeVisible();
});
