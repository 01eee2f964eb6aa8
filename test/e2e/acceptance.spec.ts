import type { Value } from '@rowlark/core';
import { failWith } from '../support/feedSource';
import { startMediaHost, testPicture } from '../support/mediaHost';
import type { TestAccount } from '../support/testServer';
import { button, expect, FAILED_REQUEST, field, reloadAt, text } from './fixtures';
import { paywall } from './support/account';
import { addRuler, chooseChartKind, drawnBars, drawnRulers, yValueAt } from './support/chart';
import { chooseType, expectStored, saveObject } from './support/entry';
import { copyExport } from './support/exporting';
import { feedStatus, passInterval, startFeed, test, tickUntil } from './support/feeds';
import { pasteForImport, previewRows, startImport } from './support/importing';
import { expectPicture } from './support/media';
import { addFilter, inViewSettings, rowTitles, search, setSlot, showAs, showView } from './support/views';

test.use({ reducedMotion: 'no-preference' });

function createBooks({ api }: TestAccount, rows: Value[][] = []) {
  return api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Author: 'string', Read: 'date' },
    rows,
  );
}

test('1. create a class', async ({ page, account, open }) => {
  const properties = [
    { name: 'Title', type: 'string' },
    { name: 'Pages', type: 'integer' },
    { name: 'Read', type: 'date' },
  ] as const;
  await open();
  await expect(text(page, 'Create your first class')).toBeVisible();
  await button(page, 'New class').click();
  await field(page, 'Name').fill('Books');
  for (const [row, { name, type }] of properties.entries()) {
    if (row > 0) await button(page, 'Add property').click();
    await field(page, 'Property name').nth(row).fill(name);
    await chooseType(page, row, type);
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Books, 0 objects')).toBeVisible();
  await expect.poll(async () => (await account.api.get('/properties')).body).toMatchObject(properties);
});

test('2. add and edit an object', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open();
  await text(page, 'Books').click();
  await button(page, 'Add').click();
  await saveObject(page, { Title: 'Dune', Pages: '412' });
  await button(page, 'Dune, Pages 412').click();
  await saveObject(page, { Pages: '500' });
  await expect(button(page, 'Dune, Pages 500')).toBeVisible();
  await expectStored(account, id, [['Dune', 500, null, null]]);
});

test('3. reject a bad number', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}`);
  await button(page, 'Add').click();
  await saveObject(page, { Title: 'Dune', Pages: 'abc' });
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number, such as 412.');
  await expect(field(page, 'Pages')).toBeFocused();
  await saveObject(page, { Pages: '412' });
  await expectStored(account, id, [['Dune', 412, null, null]]);
});

test('4. import CSV', async ({ page, account, open }) => {
  const { id } = await createBooks(account);
  await open(`/class/${id}`);
  await button(page, 'Import').click();
  await pasteForImport(page, 'Title,Pages\nA,10\nB,20');
  await expect(previewRows(page)).toHaveCount(2);
  await startImport(page);
  await expect(text(page, '2 added, 0 skipped')).toBeVisible();
  await expectStored(account, id, [
    ['A', 10, null, null],
    ['B', 20, null, null],
  ]);
});

test('5. import JSON with a picture URL', async ({ page, account, open }) => {
  const host = await startMediaHost();
  try {
    const { id } = await account.api.createClass('Books', { Title: 'string', Cover: 'picture' });
    await open(`/class/${id}`);
    await button(page, 'Import').click();
    await pasteForImport(page, JSON.stringify([{ Title: 'Dune', Cover: host.url('/cover.jpg') }]));
    await startImport(page);
    await button(page, 'Done').click();
    await expect(page.getByRole('img', { name: 'Cover: failed' })).toBeVisible();

    await text(page, 'Dune').click();
    await expect(text(page, 'Nothing was found at this address.')).toBeVisible();
    host.serve('/cover.jpg', await testPicture());
    await button(page, 'Retry Cover').click();
    await expectPicture(page, 'Cover');
  } finally {
    await host.close();
  }
});

test('6. group and aggregate', async ({ page, account, open }) => {
  const { id } = await createBooks(account, [
    ['A', 100, 'X'],
    ['B', 300, 'X'],
    ['C', 50, 'Y'],
  ]);
  await open(`/class/${id}`);
  await inViewSettings(page, async () => {
    await setSlot(page, 0, { property: 'Author' });
    await setSlot(page, 1, { property: 'Pages', aggregation: 'Average' });
  });
  await expect(button(page, 'X 2 objects Pages average 200').first()).toBeVisible();
});

test('7. filter and search', async ({ page, account, open }) => {
  const { id } = await createBooks(account, [
    ['Dune', 412],
    ['Dune primer', 100],
    ['Emma', 474],
  ]);
  await open(`/class/${id}`);
  await inViewSettings(page, async () => {
    await setSlot(page, 2, { property: 'Pages' });
    await addFilter(page, 'greater than', '150');
  });
  await expect.poll(() => rowTitles(page)).toEqual(['Dune', 'Emma']);
  await showView(page, 'V2');
  await expect.poll(() => rowTitles(page)).toEqual(['Dune', 'Dune primer', 'Emma']);
  await showView(page, 'V1');
  await search(page, 'dune');
  await expect.poll(() => rowTitles(page)).toEqual(['Dune']);
});

test('8. export objects', async ({ page, account, open }) => {
  const { id } = await createBooks(account, [
    ['Emma', 474, 'Austen, Jane'],
    ['Dune', 412, null, '2024-03-14'],
  ]);
  await open(`/class/${id}`);
  await button(page, 'Export').click();
  expect(await copyExport(page)).toEqual([
    'Title,Pages,Author,Read',
    'Dune,412,,2024-03-14',
    'Emma,474,"Austen, Jane",',
  ]);
});

test('9. chart with ruler', async ({ page, account, open }) => {
  const { id } = await account.api.createClass('Books', { Volume: 'integer', Pages: 'integer' }, [
    [1, 100],
    [2, 300],
  ]);
  await open(`/class/${id}`);
  await showAs(page, 'Chart');
  await inViewSettings(page, async () => {
    await chooseChartKind(page, 'Bar');
    await addRuler(page, { axis: 'Y', value: '200' });
  });
  await expect.poll(() => drawnRulers(page)).toHaveLength(1);
  const bars = await drawnBars(page);
  const [low, high] = [bars[0]!, bars[1]!];
  const ruler = (await drawnRulers(page))[0]!;
  expect(bars).toHaveLength(2);
  expect(ruler.y2).toBe(ruler.y1);
  expect(ruler.x1).toBeLessThanOrEqual(low.left);
  expect(ruler.x2).toBeGreaterThanOrEqual(high.right);
  expect(ruler.y1).toBeCloseTo((low.top + high.top) / 2, 0);
  expect(await yValueAt(page, ruler.y1)).toBeCloseTo(200, 0);
});

test('10. cap enforcement', async ({ page, server, open }) => {
  const account = await server.createAccount('t99');
  const { id } = await account.api.createClass('Books', { Title: 'string' }, Array(98).fill(['Old']));
  await open(`/class/${id}`, account);
  await button(page, 'Import').click();
  await pasteForImport(page, 'Title\nA\nB\nC\nD\nE');
  await startImport(page);
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(paywall(page)).toBeHidden();
  await expect(text(page, '1 added, 4 skipped (limit)')).toBeVisible();
  await expectStored(account, id, [...Array(98).fill(['Old']), ['A']]);
});

test('11. feed failure', async ({ page, account, open, source, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  source.answerWith([{ Title: 'Dune' }]);
  await open(`/class/${(await createBooks(account)).id}`);
  await button(page, 'Feed').click();
  await startFeed(page, source.url);
  await expect(feedStatus(page)).toContainText('1 added');

  const afterThreeFailures = source.requests.length + 3;
  source.answerWith(failWith(500));
  await tickUntil(page, source, afterThreeFailures - 1);
  await expect(feedStatus(page)).toContainText('Running');
  await tickUntil(page, source, afterThreeFailures);
  await expect(feedStatus(page)).toContainText('Error');

  for (let interval = 0; interval < 3; interval++) await passInterval(page);
  await expect.poll(async () => (await account.api.get('/feeds')).body).toMatchObject([{ state: 'error' }]);
  expect(source.requests).toHaveLength(afterThreeFailures);
});

test('12. offline edits', async ({ page, context, account, open, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { id } = await createBooks(account, [['Dune', 412]]);
  await open(`/class/${id}`);
  await text(page, 'Dune').waitFor();
  await context.setOffline(true);
  await text(page, 'Dune').click();
  await saveObject(page, { Pages: '500' });
  await expect(button(page, 'Dune, Pages 500')).toBeVisible();
  await expectStored(account, id, [['Dune', 412, null, null]]);

  await context.setOffline(false);
  await expectStored(account, id, [['Dune', 500, null, null]]);
  await reloadAt(page, `/class/${id}`);
  await expect(button(page, 'Dune, Pages 500')).toBeVisible();
});
