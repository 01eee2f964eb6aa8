import type { Page } from '@playwright/test';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@rowlark/core';
import { button, expect, FAILED_REQUEST, field, reloadAt, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { answer, fromClassMenu } from './support/entry';
import { copyExport, savedFile } from './support/exporting';
import { rowTitles, seedView, showAs } from './support/views';

const NEEDS_UPDATE = 'Needs a newer Rowlark';

/** Makes the server's pulls look like those of a later release. */
async function rewritePulls(page: Page, replacements: Record<string, string>) {
  await page.route(/\/changes\?/, async (route) => {
    let body = await (await route.fetch()).text();
    for (const [known, future] of Object.entries(replacements))
      body = body.replaceAll(`"${known}"`, `"${future}"`);
    await route.fulfill({ contentType: 'application/json', body });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('what a newer Rowlark wrote is named and kept, and the rest works', async ({ page, open, account }) => {
  const books = await account.api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Shelf: 'double' },
    [
      ['Dune', 412, 1.5],
      ['Emma', 474, 2.5],
    ],
  );
  await seedView(account.api, books, [
    null,
    'Title',
    { propertyId: 'Pages', filters: [{ op: 'gt', operand: '450' }] },
  ]);
  await rewritePulls(page, { double: 'location', gt: 'near', t9999: 'family' });
  await open(`/class/${books.id}`);
  await expect(text(page, NEEDS_UPDATE)).toBeVisible();
  await reloadAt(page, `/class/${books.id}`);
  await expect(
    text(page, /A standard view of all objects stands in for it\. Shelf is left out/),
  ).toBeVisible();
  await expect.poll(() => rowTitles(page)).toEqual(['Dune', 'Emma']);
  await expectAccessible(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, NEEDS_UPDATE).click();
  await expect(page.getByRole('dialog')).toContainText('Shelf is left out');
  await expectNoOverflow(page);
  await answer(page, 'Close');
  await expect(text(page, 'Emma')).toBeInViewport({ ratio: 1 });
  await showAs(page, 'Chart');
  await expect(text(page, 'Changing this needs a newer Rowlark.')).toBeVisible();

  await text(page, 'Dune').click();
  await field(page, 'Pages').fill('500');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await account.api.get(`/objects/${books.objectIds[0]}`)).body.values)
    .toEqual({ [books.ids.Title]: 'Dune', [books.ids.Pages]: 500, [books.ids.Shelf]: 1.5 });

  await button(page, 'Export').click();
  await expect(text(page, /Shelf is left out/)).toBeVisible();
  expect(await copyExport(page)).toEqual(['Title,Pages', 'Dune,500', 'Emma,474']);

  await page.goto('/backup');
  await expect(text(page, /leaves out the parts of Books/)).toBeVisible();
  expect((await savedFile(page, button(page, 'Create backup'))).name).toMatch(/\.zip$/);
  await page.goto('/paywall');
  await expect(text(page, /Your plan is not among these/)).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeDisabled();
});

test('the editors name a newer property and guard its name, and a newer view does not open', async ({
  page,
  open,
  account,
}) => {
  const places = await account.api.createClass('Places', { Where: 'double' }, [[1.5]]);
  await seedView(account.api, places, [null, 'Where']);
  await rewritePulls(page, { double: 'location' });
  const leftOut = text(page, 'Where is left out here. Its values are kept.');
  await open('/');
  await text(page, 'Places').click();

  await page.getByRole('toolbar').getByRole('button', { name: 'View settings' }).click();
  await expect(text(page, 'Changing this needs a newer Rowlark.')).toBeVisible();
  await button(page, 'Add').click();
  await expect(leftOut).toBeVisible();
  await expect(text(page, 'This class has no properties')).toBeHidden();
  await button(page, 'Close').click();

  await fromClassMenu(page, 'Edit class');
  await expect(leftOut).toBeVisible();
  await button(page, 'Add property').click();
  await field(page, 'Property name').fill('where');
  await button(page, 'Save').click();
  await expect(text(page, 'Another property has this name.')).toBeVisible();
});

test('a server that asks for an update is obeyed, and the work waits', async ({
  page,
  open,
  account,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const books = await account.api.createClass('Books', { Title: 'string' });
  await open(`/class/${books.id}/new-object`);
  await field(page, 'Title').fill('Dune');
  const header = PROTOCOL_HEADER.toLowerCase();
  await page.route(/\/changes/, (route) => {
    const headers = route.request().headers();
    expect(headers[header]).toBe(String(PROTOCOL_VERSION));
    return route.continue({ headers: { ...headers, [header]: '0' } });
  });
  await button(page, 'Save').click();
  await expect(button(page, `Sync: ${NEEDS_UPDATE}`)).toBeVisible();
  await page.goto('/');
  await expect(text(page, /Update the app to sync again/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await account.api.get('/objects')).body.length).toBe(1);
});
