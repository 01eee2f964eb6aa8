import type { Locator, Page } from '@playwright/test';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import { button, expect, FAILED_REQUEST, field, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { chooseAction, fromClassMenu } from './support/entry';
import { copyExport } from './support/exporting';
import { filesOnDevice } from './support/media';
import { inViewSettings, radio, rowTitles, search, seedView, setSlot, showView } from './support/views';

const RED = '#DC2626';

const expectRows = (page: Page, titles: string[]) => expect.poll(() => rowTitles(page)).toEqual(titles);
const topOf = async (target: Locator) => (await target.boundingBox())?.y;

async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

/** A turn of the wheel that comes while the header still moves does not count, so it is repeated. */
async function scrollUntil(page: Page, distance: number, check: () => Promise<unknown>) {
  await expect(async () => {
    await scrollBy(page, distance);
    await check();
  }).toPass();
}

test('the gallery shows a picture in no slot, follows the view, and can be browsed offline', async ({
  page,
  open,
  server,
  account,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const media = mediaApi(server, account);
  const label = async () => (await media.upload('picture', await testPicture())).body.key;
  const wines = await account.api.createClass(
    'Cellar',
    { Wine: 'string', Region: 'string', Bottles: 'integer', Label: 'picture' },
    [
      ['Barolo', 'Piedmont', 1, await label()],
      ['Dolcetto', 'Piedmont', 6, null],
      ['Gavi', 'Piedmont', 3, await label()],
      ['Chianti', 'Tuscany', 2, await label()],
      ['Soave', 'Veneto', 0, await label()],
    ],
  );
  await seedView(account.api, wines, [
    'Region',
    'Wine',
    {
      propertyId: 'Bottles',
      filters: [{ op: 'gt', operand: '0' }],
      highlights: [{ op: 'lt', operand: '2', color: RED }],
    },
  ]);
  await open(`/class/${wines.id}`);
  await expect.poll(() => filesOnDevice(page, 'seen')).toBe(4);

  await page.route(/\/media\//, (route) => route.abort());
  await button(page, 'Layout: Rows').click();
  await chooseAction(page, 'Gallery');
  await expect
    .poll(async () => JSON.stringify((await account.api.get('/changes')).body))
    .toContain('"gallery"');
  await page.reload();
  const tiles = page.getByTestId('object-tile');
  const tile = (name: string) => tiles.filter({ hasText: name });
  await expect(tiles).toHaveCount(4);
  await expect(tile('Gavi').locator('img').first()).toHaveJSProperty('naturalWidth', 192);
  await expect(tile('Dolcetto')).toHaveText(/^DDolcetto/);
  await expect(tile('Barolo')).toHaveAccessibleName('Barolo, Bottles 1 (highlighted)');
  expect(await topOf(tile('Dolcetto'))).toBe(await topOf(tile('Barolo')));
  expect(await topOf(tile('Gavi'))).toBeGreaterThan((await topOf(tile('Barolo')))!);
  await expectAccessible(page);

  await page.setViewportSize({ width: 1280, height: 844 });
  await expect.poll(async () => (await topOf(tile('Gavi'))) === (await topOf(tile('Barolo')))).toBe(true);
  await page.setViewportSize({ width: 320, height: 844 });
  await search(page, 'piedmont');
  await expect(tiles).toHaveCount(3);
  await expectNoOverflow(page);
  await tile('Barolo').click({ delay: 900 });
  await tile('Dolcetto').click();
  await expect(text(page, '2 selected')).toBeVisible();
  await button(page, 'Stop selecting').click();
  await tile('Dolcetto').click();
  await expect(field(page, 'Wine')).toHaveValue('Dolcetto');
});

test('the header gives way, a list restarts at its top, and a class reopens on its last view', async ({
  page,
  open,
  account,
}) => {
  const rows = Array.from({ length: 200 }, (_, i) => [`Item ${i}`, i]);
  const stock = await account.api.createClass('Stock', { Name: 'string', Number: 'integer' }, rows);
  const longName = 'Everything we have in the shed';
  await seedView(account.api, stock, [null, 'Name'], { name: longName });
  await seedView(account.api, stock, [null, 'Name'], { index: 1, name: 'Month', layout: 'gallery' });
  await seedView(account.api, stock, [null, 'Name'], { index: 2, layout: 'table' });
  await open(`/class/${stock.id}`);
  const isCut = (label: HTMLElement) => label.scrollWidth > label.clientWidth;
  expect(await text(page, 'Month').evaluate(isCut)).toBe(false);

  const searchField = page.getByRole('searchbox');
  const expectAway = () => expect(searchField).not.toBeInViewport({ timeout: 1_000 });
  const expectBack = () => expect(searchField).toBeInViewport({ ratio: 1, timeout: 1_000 });
  await scrollUntil(page, 1_500, expectAway);
  await expect(page.getByRole('heading', { name: 'Stock' })).toBeInViewport();
  await scrollUntil(page, -100, expectBack);
  await scrollUntil(page, 300, expectAway);
  await searchField.focus();
  await expect(searchField).toBeInViewport({ ratio: 1 });

  await inViewSettings(page, async () => {
    await setSlot(page, 1);
    await radio(page, 'Descending').click();
  });
  await expect(text(page, 'Item 199')).toBeInViewport();

  await search(page, 'item');
  await scrollBy(page, 1_500);
  await expect(text(page, 'Item 199')).not.toBeInViewport();
  await expect(searchField).toBeInViewport({ ratio: 1 });
  await search(page, '');

  await showView(page, 'V3');
  await button(page, 'Layout: Table').waitFor();
  await scrollUntil(page, 1_500, expectAway);
  await scrollUntil(page, -100, expectBack);

  await showView(page, 'Month');
  await page.getByTestId('object-tile').first().waitFor();
  await scrollUntil(page, 1_500, expectAway);
  await fromClassMenu(page, 'Select objects');
  await expect(text(page, '0 selected')).toBeInViewport();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Month' })).toHaveAttribute('aria-selected', 'true');
});

test('search tells of matches that a filter hides, and no tick acts unseen', async ({
  page,
  open,
  account,
}) => {
  const books = await account.api.createClass('Books', { Title: 'string', Pages: 'integer', Notes: 'text' }, [
    ['Dune', 412, null],
    ['Dune Messiah', 256, null],
    ['Emma', 474, 'A comedy'],
    ['Sand', 90, 'On dunes'],
  ]);
  await seedView(account.api, books, [
    null,
    'Title',
    { propertyId: 'Pages', filters: [{ op: 'gt', operand: '300' }] },
  ]);
  await open(`/class/${books.id}`);
  await search(page, 'comedy');
  await expect(button(page, 'Show the match')).toBeVisible();
  await expect(text(page, 'Nothing matches')).toBeHidden();
  await search(page, 'messiah');
  await expect(button(page, /^1 more match is hidden by the filters/)).toBeVisible();

  await search(page, 'dune');
  await button(page, /^2 more matches are hidden by the filters/).click();
  await expectRows(page, ['Dune', 'Dune Messiah', 'Sand']);
  await button(page, 'Export').click();
  expect(await copyExport(page)).toEqual(expect.arrayContaining([expect.stringMatching(/^Sand,90/)]));
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();
  await expectRows(page, ['Dune', 'Emma']);

  await text(page, 'Emma').click({ delay: 900 });
  await search(page, 'dune');
  await expect(text(page, '1 ticked object is hidden now, and will not be changed.')).toBeVisible();
  await button(page, 'Select all 1').click();
  await button(page, 'All 1 object').click();
  await expect(text(page, /^1 selected object is in a folded group\./)).toBeVisible();
  await button(page, 'Select none').click();
  await search(page, '');
  await expect(page.getByRole('checkbox', { name: /^Emma/ })).not.toBeChecked();
  await expect(text(page, '0 selected')).toBeVisible();
  await expect(button(page, 'Delete')).toBeDisabled();
});

test('a row prints a property once and flags its highlights', async ({ page, open, account }) => {
  const pantry = await account.api.createClass(
    'Pantry',
    { Food: 'string', 'Use by': 'date', Left: { kind: 'count' } },
    [
      ['Spinach', '2024-01-11', 1],
      ['Tofu', '2024-02-03', 3],
    ],
  );
  await seedView(account.api, pantry, [
    null,
    'Food',
    { propertyId: 'Use by', precision: 1, highlights: [{ op: 'lt', operand: '2024-01-20', color: RED }] },
    { propertyId: 'Use by', precision: 2 },
    { propertyId: 'Left', highlights: [{ op: 'lt', operand: '2', color: RED }] },
  ]);
  await open(`/class/${pantry.id}`);
  await expect(button(page, 'Spinach, Jan 11, 2024 (highlighted)')).toBeVisible();
  await expect(button(page, 'Tofu, Feb 3, 2024')).toBeVisible();
  await expect(text(page, 'Jan 11, 2024')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(page.getByRole('group', { name: /^Left of .*\(highlighted\)$/ })).toHaveCount(1);
});
