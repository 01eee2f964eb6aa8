import { DAY_MS } from '@rowlark/core';
import { button, choose, expect, field, test, text } from './fixtures';
import { chooseChartKind, drawnPoints, selectedValues } from './support/chart';
import { fromClassMenu } from './support/entry';
import {
  addFilter,
  inViewSettings,
  radio,
  rowTitles,
  search,
  seedView,
  setSlot,
  showAs,
  showView,
} from './support/views';

const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);

function createBooks(account) {
  return account.api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Author: 'string', Read: 'date', Notes: 'text' },
    [
      ['Emma', 474, 'Jane Austen', '2023-11-02', 'No dunes in it'],
      ['Dune', 412, 'Frank Herbert', '2024-03-14', null],
      ['Dune Messiah', 256, 'Frank Herbert', daysAgo(3), null],
      ['Beowulf', null, null, null, null],
    ],
  );
}

const expectRows = (page, titles: string[]) => expect.poll(() => rowTitles(page)).toEqual(titles);

test('each operator filters the list as it is typed', async ({ page, account, open }) => {
  await open(`/class/${(await createBooks(account)).id}`);
  await inViewSettings(page, async () => {
    await setSlot(page, 1);
    await addFilter(page, 'contains', 'DUNE');
    await expectRows(page, ['Dune', 'Dune Messiah']);
    await choose(page, 'Condition 1', 'is contained in');
    await field(page, 'Value 1').fill('emma or dune');
    await expectRows(page, ['Dune', 'Emma']);
    await button(page, 'Remove condition 1').click();

    await setSlot(page, 2);
    await addFilter(page, 'greater than', '412');
    await expectRows(page, ['Emma']);
    await expect(text(page, 'V1 · 1 of 4 objects')).toBeVisible();
    await choose(page, 'Condition 1', 'less than');
    await expectRows(page, ['Dune Messiah']);
    await choose(page, 'Condition 1', 'equal to');
    await expectRows(page, ['Dune']);
    await choose(page, 'Condition 1', 'not equal to');
    await expectRows(page, ['Beowulf', 'Dune Messiah', 'Emma']);

    await setSlot(page, 4);
    await expect(page.getByRole('button', { name: /^Fourth/ })).toBeInViewport();
    await addFilter(page, 'greater than', 'soon');
    await expect(page.getByRole('alert')).toContainText('Not applied');
    await expectRows(page, ['Beowulf', 'Dune Messiah', 'Emma']);
    await button(page, '30 days ago').click();
    await expectRows(page, ['Dune Messiah']);
  });
  await button(page, 'Remove filter Read > 30 days ago').click();
  await expectRows(page, ['Beowulf', 'Dune Messiah', 'Emma']);
  await button(page, 'Undo').click();
  await expectRows(page, ['Dune Messiah']);
});

test('a view is grouped, sorted and named by itself, and reaches other devices', async ({
  page,
  account,
  open,
  openElsewhere,
}) => {
  const books = await createBooks(account);
  await open(`/class/${books.id}`);
  await inViewSettings(page, async () => {
    await setSlot(page, 0, { property: 'Author' });
    await radio(page, 'Descending').click();
    await setSlot(page, 2, { aggregation: 'Average' });
    await button(page, 'Fewer decimals').click();
    await setSlot(page, 4);
    await radio(page, 'Month').click();
    await field(page, 'View name').pressSequentially('By author');
  });
  await expectRows(page, ['Emma', 'Dune', 'Dune Messiah', 'Beowulf']);
  await expect(text(page, 'Pages average 380.7')).toBeVisible();
  await expect(button(page, 'Dune, Pages 412, Frank Herbert, Mar 2024')).toBeVisible();
  await button(page, 'Frank Herbert 2 objects Pages average 334').click();
  await expectRows(page, ['Emma', 'Beowulf']);
  await showView(page, 'V2');
  await expectRows(page, ['Dune', 'Dune Messiah', 'Emma', 'Beowulf']);

  const other = await openElsewhere(`/class/${books.id}`);
  await showView(other, 'By author');
  await expectRows(other, ['Emma', 'Dune', 'Dune Messiah', 'Beowulf']);
});

test('search covers the slots, and offers what matches elsewhere', async ({ page, account, open }) => {
  await open(`/class/${(await createBooks(account)).id}`);
  await search(page, 'herbert 412');
  await expectRows(page, ['Dune']);
  await search(page, 'dune');
  await button(page, /^1 more object matches in other properties/).click();
  await expectRows(page, ['Dune', 'Dune Messiah', 'Emma']);
  await search(page, 'dune sea');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear search').click();
  await expectRows(page, ['Beowulf', 'Dune', 'Dune Messiah', 'Emma']);
});

test('a bulk edit or delete touches only what is selected and in view, and can be undone', async ({
  page,
  account,
  open,
}) => {
  await open(`/class/${(await createBooks(account)).id}`);
  await text(page, 'Emma').click({ delay: 900 });
  await search(page, 'herbert');
  await button(page, 'Select all 2').click();
  await button(page, 'Set property').click();
  await choose(page, 'Property', 'Pages');
  await field(page, 'New value').fill('many');
  await button(page, 'Set').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('whole number');
  await field(page, 'New value').fill('99');
  await button(page, 'Set').click();
  await expect(text(page, 'Pages changed in 2 objects')).toBeVisible();
  await search(page, '');
  await expect(text(page, 'Pages 474')).toBeVisible();
  await expect(text(page, 'Pages 99')).toHaveCount(2);

  await fromClassMenu(page, 'Select objects');
  await page.getByRole('checkbox', { name: 'Select the group All' }).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete 4 objects?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(text(page, 'No objects yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expectRows(page, ['Beowulf', 'Dune', 'Dune Messiah', 'Emma']);
});

test('scroll position, search and folds outlast new objects and a visit to one', async ({
  page,
  account,
  open,
}) => {
  const rows = Array.from({ length: 300 }, (_, i) => [`Shelf ${Math.floor(i / 100)}`, `Item ${i}`]);
  const stock = await account.api.createClass('Stock', { Shelf: 'string', Name: 'string' }, rows);
  await seedView(account.api, stock, ['Shelf', 'Name']);
  await open(`/class/${stock.id}`);
  await search(page, 'item');
  await button(page, 'Shelf 0 100 objects').click();
  await text(page, 'Item 100').hover();
  await page.mouse.wheel(0, 2_000);
  await expect(text(page, 'Item 138')).toBeInViewport();
  const place = await text(page, 'Item 138').boundingBox();

  const arrivals = Array.from({ length: 40 }, (_, i) => ({
    classId: stock.id,
    values: { [stock.ids.Shelf]: `Shelf ${i % 2}`, [stock.ids.Name]: `An item ${i}` },
  }));
  await account.api.mustPost('/objects/bulk', { puts: arrivals });
  const stuckHeader = button(page, 'Shelf 1 120 objects').last();
  await expect(stuckHeader).toBeInViewport();
  await expect.poll(() => text(page, 'Item 138').boundingBox()).toEqual(place);
  await expect(page.getByRole('searchbox')).toHaveValue('item');

  // Tapped before a scroll has settled, so that its end is reported while the list is hidden.
  await text(page, 'Item 138').evaluate((row: HTMLElement) => {
    for (let box = row.parentElement; box; box = box.parentElement) box.dispatchEvent(new Event('scroll'));
    row.click();
    return new Promise((settled) => setTimeout(settled, 400));
  });
  await expect(field(page, 'Name')).toHaveValue('Item 138');
  await button(page, 'Close').click();
  await expect.poll(() => text(page, 'Item 138').boundingBox()).toEqual(place);
  expect(await page.getByTestId('object-row').count()).toBeLessThan(60);

  await stuckHeader.click();
  await expect(text(page, 'Item 200')).toBeInViewport();
  await expect(button(page, 'Shelf 0 120 objects')).toHaveAttribute('aria-expanded', 'false');
  await search(page, '');
  await expect(page.getByText(/ objects in \d+ groups$/)).toBeInViewport();
});

test('after a lapse nothing can be selected, but a filter can still be lifted', async ({
  page,
  account,
  server,
  open,
}) => {
  const books = await createBooks(account);
  await seedView(account.api, books, [
    null,
    { propertyId: 'Title', filters: [{ op: 'eq', operand: 'Emma' }] },
  ]);
  await server.setPlan(account.id, 't99', -1);
  await open(`/class/${books.id}`);
  await button(page, 'Remove filter Title = Emma').click();
  await expectRows(page, ['Beowulf', 'Dune', 'Dune Messiah', 'Emma']);
  await expect(page.getByText(/read-only/i).filter({ visible: true })).toBeVisible();
  await text(page, 'Emma').click({ delay: 900 });
  await button(page, 'More').click();
  await expect(button(page, 'History')).toBeVisible();
  await expect(page.getByRole('checkbox').or(button(page, 'Select objects'))).toHaveCount(0);
});

test('each kind of chart draws what matches, and a tapped point opens its object', async ({
  page,
  account,
  open,
}) => {
  const books = await createBooks(account);
  await seedView(account.api, books, ['Author', 'Read', 'Pages']);
  await open(`/class/${books.id}`);
  await showAs(page, 'Chart');
  await inViewSettings(page, async () => {
    await chooseChartKind(page, 'Group bars');
    await expect(button(page, 'Frank Herbert 2')).toBeVisible();
    for (const kind of ['Line', 'Bar', 'Area', 'Sector', 'Point'] as const) {
      await chooseChartKind(page, kind);
      await expect(page.getByRole('img', { name: new RegExp(`^${kind} chart`) })).toBeVisible();
    }
  });
  await search(page, 'herbert');
  await expect.poll(() => drawnPoints(page)).toHaveLength(2);
  const [earliest] = await drawnPoints(page);
  await page.mouse.click(earliest.x, earliest.y);
  await expect(selectedValues(page)).toContainText('412');
  await button(page, 'Open object').click();
  await expect(page).toHaveURL(new RegExp(`/object/${books.objectIds[1]}$`));
});
