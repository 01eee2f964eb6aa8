import type { Page } from '@playwright/test';
import type { TestAccount } from '../support/testServer';
import { button, expect, field, test, text } from './fixtures';
import { paywall } from './support/account';
import { answer, chooseAction, expectStored, fillObject, saveObject } from './support/entry';

function createBooks({ api }: TestAccount) {
  return api.createClass('Books', { Title: 'string', Author: 'string', Price: 'double', Read: 'date' }, [
    ['Dune', 'Frank Herbert', 9.5, '2024-03-14T09:30:45.123Z'],
  ]);
}

function propertyNames(page: Page) {
  return field(page, 'Property name').evaluateAll((inputs: HTMLInputElement[]) =>
    inputs.map(({ value }) => value),
  );
}

test('a class is renamed, and its properties are checked, dragged and moved', async ({
  page,
  account,
  open,
}) => {
  await createBooks(account);
  await open();
  await button(page, 'Books, 1 object').click({ delay: 900 });
  await chooseAction(page, 'Rename');
  await field(page, 'Name').fill('Novels');
  await page.keyboard.press('Enter');

  await button(page, 'Actions for Novels').click();
  await chooseAction(page, 'Edit class');
  await field(page, 'Property name').last().press('Enter');
  await field(page, 'Property name').nth(4).fill('TITLE');
  await button(page, 'Save').click();
  await expect(text(page, 'Another property has this name.')).toBeVisible();
  await field(page, 'Property name').nth(4).fill('Shelf');

  const { x, y, height } = (await field(page, 'Property name').first().boundingBox())!;
  await page.mouse.move(x - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 20, y + height * 1.8, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Move or delete Shelf').click();
  await chooseAction(page, 'Move to top');
  await expect.poll(() => propertyNames(page)).toEqual(['Shelf', 'Author', 'Title', 'Price', 'Read']);

  await button(page, 'Close').click();
  await answer(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await account.api.get('/properties')).body.map(({ name }) => name).slice(0, 3))
    .toEqual(['Shelf', 'Author', 'Title']);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('objects are entered by keyboard, suggestion, calendar and duplicating', async ({
    page,
    account,
    open,
  }) => {
    const { id } = await createBooks(account);
    await open(`/class/${id}`);
    await button(page, 'Add').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Enter at least one value.')).toBeVisible();
    await field(page, 'Title').fill('Destination: Void');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Author')).toBeFocused();
    await page.keyboard.type('herb');
    await button(page, 'Frank Herbert').click();
    await fillObject(page, { Read: '1.7.24', Price: '1.200' });
    await expect(text(page, 'Read as 1200, not as 1,2.')).toBeVisible();
    await fillObject(page, { Price: '2,5' });
    await button(page, 'Change the sign of Price').click();
    await button(page, 'Add time').click();
    await field(page, 'Time of Read').fill('930');
    await button(page, 'Pick Read from a calendar').click();
    await expect(text(page, 'Juli 2024')).toBeVisible();
    const [monday, sunday] = await Promise.all(
      ['1. Juli 2024', '7. Juli 2024'].map((day) => button(page, new RegExp(`^${day}`)).boundingBox()),
    );
    expect(monday!.x).toBeLessThan(sunday!.x);
    await answer(page, '20. Juli 2024');
    await button(page, 'Save and add another').dblclick();
    await expect(field(page, 'Title')).toHaveValue('');
    await button(page, 'Close').click();

    await text(page, 'Dune').click();
    await button(page, 'Duplicate').click();
    await expect(text(page, 'Copy of Dune')).toBeVisible();
    await saveObject(page, { Title: 'Dune Messiah' });
    await expectStored(account, id, [
      ['Dune', 'Frank Herbert', 9.5, '2024-03-14T09:30:45.123Z'],
      ['Destination: Void', 'Frank Herbert', -2.5, '2024-07-20T07:30:00.000Z'],
      ['Dune Messiah', 'Frank Herbert', 9.5, '2024-03-14T09:30:45.123Z'],
    ]);
  });
});

test('an open form outlasts what another device does to its object and properties', async ({
  page,
  account,
  open,
}) => {
  const { id, ids, objectIds } = await createBooks(account);
  await open(`/class/${id}/object/${objectIds[0]}`);
  await fillObject(page, { Title: 'Dune II', Price: '12.5' });

  await account.api.patch(`/properties/${ids.Price}`, { type: 'integer' });
  await account.api.mustPost('/properties', { classId: id, name: 'Shelf', type: 'string' });
  await account.api.delete(`/objects/${objectIds[0]}`);
  await expect(text(page, /^This object was deleted meanwhile/)).toBeVisible();
  await expect(field(page, 'Price')).toBeFocused();

  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number, such as 412.')).toBeVisible();
  await saveObject(page, { Price: '12', Shelf: 'B' });
  await expectStored(account, id, [['Dune II', 'Frank Herbert', 12, '2024-03-14T09:30:45.123Z', 'B']]);
});

test('the cap opens the paywall and keeps the form filled', async ({ page, server, open }) => {
  const account = await server.createAccount('t99');
  const { id } = await account.api.createClass('Books', { Title: 'string' }, Array(99).fill(['Old']));
  await open(`/class/${id}/new-object`, account);
  await saveObject(page, { Title: 'One too many' });
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Title')).toHaveValue('One too many');
});

test('a class and an object with the id "new" open', async ({ page, account, open }) => {
  await account.api.mustPost('/classes', { id: 'new', name: 'Arrivals' });
  await account.api.mustPost('/properties', { id: 'title', classId: 'new', name: 'Title', type: 'string' });
  await account.api.mustPost('/objects', { id: 'new', classId: 'new', values: { title: 'Dune' } });
  await open('/');
  await text(page, 'Arrivals').click();
  await text(page, 'Dune').click();
  await expect(field(page, 'Title')).toHaveValue('Dune');
});
