import { button, choose, expect, field, test, text } from './fixtures';
import { expectAccessible } from './support/accessibility';
import { addFilter, inFilters, inViewSettings, radio, rowTitles, seedView, setSlot } from './support/views';

const CATEGORIES = ['Groceries', 'Childcare', 'Car'].map((label) => ({ label }));

function createExpenses(account, more = []) {
  return account.api.createClass(
    'Expenses',
    {
      Payee: 'string',
      Amount: 'double',
      Date: 'date',
      Category: { kind: 'choice', options: CATEGORIES },
      Receipt: 'picture',
    },
    [
      ['Café', 4.04, '2024-03-14', 'Groceries'],
      ['Crèche', 300, '2024-03-01', 'Childcare'],
      ['Garage', 120, '2024-02-20', 'Car'],
      ['Market', 35.5, '2024-02-02', 'Groceries'],
      ['Tickets', 60, '2024-04-02', null],
      ...more,
    ],
  );
}

const expectRows = (page, titles: string[]) => expect.poll(() => rowTitles(page)).toEqual(titles);
const tick = (page, name: string) => page.getByRole('checkbox', { name, exact: true });
const chips = (page) => button(page, /^Edit filter /);

async function addCondition(page, property: string) {
  await button(page, 'Add condition').click();
  await page.getByRole('dialog', { name: 'Filter by' }).getByText(property, { exact: true }).first().click();
}

test.describe('on 14 March 2024', () => {
  test.beforeEach(({ page }) => page.clock.install({ time: new Date('2024-03-14T12:00:00Z') }));

  test('the Filters sheet asks of any property, and a chip edits its condition', async ({
    page,
    account,
    open,
  }) => {
    const expenses = await createExpenses(account);
    await seedView(account.api, expenses, [null, 'Payee']);
    await open(`/class/${expenses.id}`);

    await inFilters(page, async () => {
      await button(page, 'Date').click();
      await radio(page, 'Last month').click();
      await expect(text(page, 'Feb 1, 2024 to Feb 29, 2024')).toBeVisible();
      await expectRows(page, ['Garage', 'Market']);
      await addCondition(page, 'Category');
      await expect(tick(page, 'Childcare, 0 objects')).toBeVisible();
      await tick(page, 'Groceries, 1 object').click();
      await expectRows(page, ['Market']);
      await expectAccessible(page);

      await button(page, 'Other…').click();
      await field(page, 'Number of days').fill('14');
      await expect(text(page, 'Mar 1, 2024 to Mar 14, 2024')).toBeVisible();
      await radio(page, 'Next').click();
      await expect(text(page, 'Mar 14, 2024 to Mar 28, 2024')).toBeVisible();
      await radio(page, 'This year').click();
      await tick(page, 'Childcare, 1 object').click();
      await expectRows(page, ['Café', 'Crèche', 'Market']);
      await addCondition(page, 'Amount');
      await expect(button(page, 'Condition 3: at least')).toBeVisible();
    });
    await expect(chips(page)).toHaveText(['Date: this year', 'Category: Groceries, Childcare']);

    await inFilters(
      page,
      async () => {
        await choose(page, 'Condition 1', 'is none of');
        await expectRows(page, ['Garage', 'Tickets']);
        await tick(page, '(empty), 1 object').click();
        await expectRows(page, ['Garage']);
        await button(page, 'Show all 2 conditions').click();
        await expect(button(page, /^Remove condition/)).toHaveCount(2);
        await button(page, 'Remove condition 2').click();
        await addCondition(page, 'Amount');
        await choose(page, 'Condition 2', 'at most');
        await field(page, 'Value 2').fill('35.5');
        await expectRows(page, ['Café', 'Market']);
        await addCondition(page, 'Receipt');
        await choose(page, 'Condition 3', 'is not empty');
      },
      'Category: Groceries, Childcare',
    );
    await button(page, 'Change the filters').click();
    await choose(page, 'Condition 3', 'is empty');
    await button(page, 'Done').click();

    const cross = button(page, 'Remove filter Amount ≤ 35.5');
    expect(await cross.boundingBox()).toMatchObject({ width: 44, height: 44 });
    await cross.click();
    await expect(page.getByTestId('object-row')).toHaveCount(5);
    await button(page, 'Undo').click();
    await expectRows(page, ['Café', 'Market']);
    const saved = async () => (await account.api.get(`/views/${expenses.id}-v0`)).body.filters;
    await expect.poll(saved).toEqual([
      { propertyId: expenses.ids.Date, op: 'within', operand: 'this year' },
      { propertyId: expenses.ids.Amount, op: 'lte', operand: '35.5' },
      { propertyId: expenses.ids.Receipt, op: 'empty', operand: '' },
    ]);
  });

  test('a checklist of thousands is searched, and a near miss is mended in a tap', async ({
    page,
    account,
    open,
  }) => {
    const shops = Array.from({ length: 3_000 }, (_, index) => [`Shop ${index}`]);
    const expenses = await createExpenses(account, shops);
    await seedView(account.api, expenses, [
      null,
      { propertyId: 'Payee', filters: [{ op: 'eq', operand: 'cafe' }] },
    ]);
    await open(`/class/${expenses.id}`);
    await expect(button(page, 'Did you mean “Café”?')).toBeVisible();
    await button(page, 'Did you mean “Café”?').click();
    await expectRows(page, ['Café']);

    await inFilters(
      page,
      async () => {
        await field(page, 'Value 1').fill('market');
        await button(page, 'Use “Market”').click();
        await choose(page, 'Condition 1', 'is any of');
        await expect(tick(page, 'Market, 1 object')).toBeChecked();
        await expect(page.getByRole('checkbox')).toHaveCount(8);
        await field(page, 'Search 3,005 values').fill('shop 2999');
        await tick(page, 'Shop 2999, 1 object').click();
      },
      'Payee = Café',
    );
    await expectRows(page, ['Market', 'Shop 2999']);
  });

  test('a list of values and a period, typed as text, are offered the conditions that mean them', async ({
    page,
    account,
    open,
  }) => {
    const expenses = await createExpenses(account);
    await seedView(account.api, expenses, [
      'Category',
      'Payee',
      'Date',
      { propertyId: 'Category', filters: [{ op: 'containedIn', operand: 'Groceries, Childcare' }] },
    ]);
    await open(`/class/${expenses.id}`);
    await expectRows(page, ['Café', 'Market', 'Crèche', 'Garage']);
    await button(page, 'Leave out “Car”?').click();
    await expectRows(page, ['Café', 'Market', 'Crèche']);

    await inViewSettings(page, async () => {
      await setSlot(page, 2);
      await addFilter(page, 'equal to', 'This month');
      await button(page, 'Use “is within this month”').click();
      await expect(radio(page, 'This month')).toBeChecked();
      await setSlot(page, 0);
      await button(page, 'Add highlight').click();
      await page.getByRole('group', { name: 'Value of highlight 1' }).getByText('Childcare').click();
    });
    await expectRows(page, ['Café', 'Crèche']);
    await expect(chips(page)).toHaveText(['Date: this month', 'Category: Groceries, Childcare']);
    await expect(button(page, /highlighted/)).toHaveText([/Crèche/]);
  });

  test('a slot says what it compares, keeps its filters, and has periods, orders and highlights', async ({
    page,
    account,
    open,
  }) => {
    const expenses = await createExpenses(account);
    await seedView(account.api, expenses, [
      { propertyId: 'Date', precision: 1 },
      'Payee',
      { propertyId: 'Amount', aggregation: 'sum' },
      'Date',
    ]);
    await open(`/class/${expenses.id}`);
    await inViewSettings(page, async () => {
      await expect(page.getByRole('dialog')).not.toContainText(/axis|ruler/i);
      await setSlot(page, 0);
      await addFilter(page, 'greater than', '30 days ago');
      await expect(text(page, 'At the slot’s precision, that is Feb 2024.')).toBeVisible();
      await choose(page, 'Condition 1', 'equal to');
      await button(page, 'this month').click();
      await setSlot(page, 0, { property: 'None' });
      await setSlot(page, 3);
      await expect(button(page, 'Condition 1: equal to')).toBeVisible();
    });
    await expectRows(page, ['Café', 'Crèche']);
    await button(page, 'Remove filter Date = Mar 2024').click();

    await inViewSettings(page, async () => {
      await setSlot(page, 3);
      await button(page, 'Add highlight').click();
      await expectAccessible(page);
      await setSlot(page, 0, { property: 'Date' });
      await radio(page, 'Week').click();
      await expect(text(page, 'Week of Mar 10, 2024')).toBeAttached();
      await radio(page, 'Quarter').click();
      await button(page, /^Order/).click();
      await choose(page, 'Sort rows by', 'Amount');
      await radio(page, 'High to low').click();
      await expectRows(page, ['Crèche', 'Garage', 'Market', 'Café', 'Tickets']);
      await choose(page, 'Sort groups by', 'Amount sum');
      await page.getByRole('radiogroup', { name: 'Direction of groups' }).getByText('Low to high').click();
    });
    await expectRows(page, ['Tickets', 'Crèche', 'Garage', 'Market', 'Café']);
    await expect(text(page, 'Q1 2024')).toBeVisible();
    await expect(text(page, 'Mar 1, 2024')).toHaveCSS('color', 'rgb(220, 38, 38)');
    await expect(text(page, 'Mar 14, 2024')).not.toHaveCSS('color', 'rgb(220, 38, 38)');

    await button(page, 'Order: Amount, High to low').click();
    await choose(page, 'Sort rows by', 'When added');
    await setSlot(page, 2, { aggregation: 'None' });
    await setSlot(page, 0);
    await expect(radio(page, 'Ascending')).toBeChecked();
    await button(page, /^Order(?!:)/).click();
    await choose(page, 'Sort groups by', 'Number of objects');
    await expectRows(page, ['Market', 'Garage', 'Crèche', 'Café', 'Tickets']);
    await setSlot(page, 1);
    await radio(page, 'Ascending').click();
    await expectRows(page, ['Café', 'Crèche', 'Garage', 'Market', 'Tickets']);
  });
});
