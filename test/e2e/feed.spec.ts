import type { ServerResponse } from 'node:http';
import { LIMITS } from '@rowlark/core';
import { sampleFeedsApp } from '../../dev/server/sampleFeeds';
import { addSampleFeedClass } from '../../dev/server/sampleFeedClass';
import { listen } from '../../server/http/listen';
import type { TestAccount } from '../support/testServer';
import { button, choose, expect, FAILED_REQUEST, field, text } from './fixtures';
import { paywall } from './support/account';
import { drawnPoints } from './support/chart';
import { answer, saveObject } from './support/entry';
import { feedStatus, fillFeed, passInterval, startFeed, test, tickUntil } from './support/feeds';
import { previewRows } from './support/importing';
import { radio, rowTitles, search, showView } from './support/views';

const TYPES = { Id: 'string', Level: 'integer' } as const;

const levels = (byId: Record<string, number>) => Object.entries(byId).map(([id, level]) => ({ id, level }));
const gauges = (count: number, level = 0) =>
  Array.from({ length: count }, (_, i) => ({ id: `Gauge ${i + 1}`, level }));

async function createGauges({ api }: TestAccount, rows: object[] = []) {
  const { id, ids } = await api.createClass('Gauges', TYPES, rows.map(Object.values));
  /** As in "a1 b2". */
  const onServer = async () =>
    (await api.get('/objects')).body
      .map(({ values }: any) => `${values[ids.Id]}${values[ids.Level]}`)
      .join(' ');
  return { feedPath: `/class/${id}/feed`, onServer };
}

test("append adds every row on any screen until Stop, and the feed's host never sees the token", async ({
  page,
  account,
  open,
  source,
}) => {
  const { feedPath, onServer } = await createGauges(account);
  source.answerInTurn('id,level\na,1\nb,2', 'id,level\na,1', 'id,level');
  await open(feedPath);
  await startFeed(page, `${source.url}?key=secret`, 'CSV');
  await expect(feedStatus(page)).toContainText(/Running.*Last run/);
  await expect(text(page, `${source.url}?…`)).toBeVisible();

  await button(page, 'Back').click();
  await tickUntil(page, source, 2);
  await expect.poll(onServer).toBe('a1 b2 a1');
  await page.reload();
  await expect(text(page, 'Live')).toBeVisible();
  await tickUntil(page, source);
  await button(page, /^Gauges, 3 objects/).click();
  await expect(text(page, 'Live')).toBeVisible();
  await button(page, 'Feed').click();
  await button(page, 'Stop').click();
  await expect(feedStatus(page)).toContainText('Stopped');

  await radio(page, 'Replace').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('can remove 3 objects');
  await answer(page, 'Continue');
  await expect(button(page, 'Feed')).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/feeds')).body)
    .toMatchObject([{ state: 'stopped', mode: 'replace' }]);

  for (const { method, url, headers } of source.requests) {
    expect([method, url, headers.authorization]).toEqual(['GET', '/data?key=secret', undefined]);
    expect(JSON.stringify(headers)).not.toContain(account.token);
  }
});

test('replace with "Keep mine" spares my objects, and a form outlasts the object in it', async ({
  page,
  account,
  open,
  source,
}) => {
  const { feedPath, onServer } = await createGauges(account, levels({ mine: 0 }));
  source.answerWith(levels({ a: 1, b: 2 }));
  await open(feedPath);
  await startFeed(page, source.url, 'Replace');
  await answer(page, 'Keep mine');
  await expect(feedStatus(page)).toContainText('Rows fetched2');
  await expect.poll(onServer).toBe('mine0 a1 b2');

  await button(page, 'Show objects').click();
  await text(page, 'a').click();
  await field(page, 'Level').fill('9');
  source.answerWith(levels({ c: 3 }));
  await tickUntil(page, source);
  await expect.poll(onServer).toBe('mine0 c3');
  await button(page, 'Save').click();
  source.answerWith(levels({ d: 4 }));
  await tickUntil(page, source);
  await expect.poll(() => rowTitles(page)).toEqual(['a', 'd', 'mine']);
  // The page's clock has jumped, so either may count as the older.
  await expect.poll(onServer).toMatch(/^mine0 (a9 d4|d4 a9)$/);
});

test('"Replace all" says before and after that it takes my edit, and one tap keeps it', async ({
  page,
  account,
  open,
  source,
}) => {
  const { feedPath, onServer } = await createGauges(account, levels({ mine: 0 }));
  const warning = text(page, /^A feed replaces all objects of Gauges/);
  source.answerWith(levels({ a: 1 }));
  await open(feedPath);
  await startFeed(page, source.url, 'Replace');
  await answer(page, 'Replace all');
  await expect(feedStatus(page)).toContainText('1 added, 1 of yours moved to Recently deleted');
  await page.goto('/recently-deleted');
  await page.getByRole('checkbox', { name: /^mine/ }).click();
  await expect(warning).toBeVisible();

  await page.goto(feedPath.replace('/feed', ''));
  await text(page, 'a').click();
  await expect(warning).toBeVisible();
  await saveObject(page, { Level: '9' });
  await tickUntil(page, source);
  await expect(text(page, 'The feed of Gauges moved 1 object of yours to Recently deleted')).toBeVisible();
  await button(page, 'Keep mine').click();
  await tickUntil(page, source, source.requests.length + 2);
  await expect.poll(onServer).toBe('a9');
});

test('a feed that is stopped from another device shows when it last stored rows', async ({
  page,
  account,
  open,
  openElsewhere,
  source,
}) => {
  const { feedPath, onServer } = await createGauges(account);
  source.answerInTurn(levels({ a: 1 }), []);
  await open(feedPath);
  await startFeed(page, source.url);
  await expect.poll(onServer).toBe('a1');
  await page.close();
  const tablet = await openElsewhere(feedPath);
  await button(tablet, 'Stop').click();
  await expect(feedStatus(tablet)).toContainText(/Stopped.*Last rows stored/);
});

test('a key updates the list in place, which keeps its search and scroll position', async ({
  page,
  account,
  open,
  source,
}) => {
  source.answerWith(gauges(60));
  await open((await createGauges(account)).feedPath);
  await page.getByRole('switch', { name: 'Update by a key' }).click();
  await expect(button(page, 'Key property: Id')).toBeVisible();
  await startFeed(page, source.url);
  await button(page, 'Show objects').click();
  await search(page, 'gauge');
  await text(page, 'Gauge 2').hover();
  await page.mouse.wheel(0, 100_000);
  const lastRow = button(page, /^Gauge 60,/);
  await expect(lastRow).toBeInViewport();
  await lastRow.hover();
  const before = await lastRow.boundingBox();

  source.answerWith([{ id: 'Gauge 0', level: 7 }, ...gauges(60, 7)]);
  await tickUntil(page, source);
  await expect(lastRow).toHaveAccessibleName('Gauge 60, Level 7');
  await expect(text(page, /^61 objects/).first()).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('gauge');
  await expect.poll(() => lastRow.boundingBox()).toEqual(before);
});

test('Test maps a nested reply and creates its properties, and the chart moves with it', async ({
  page,
  account,
  open,
  source,
}) => {
  const forecast = (...highs: number[]) => ({
    stations: gauges(20),
    daily: { day: highs.map((_, i) => `2024-03-0${i + 1}`), high: highs },
  });
  const { id } = await account.api.createClass('Weather', {});
  source.answerWith(forecast(10, 14, 12));
  await open(`/class/${id}/feed`);
  await fillFeed(page, source.url);
  await button(page, 'Test').click();
  await expect(text(page, /^At 20 rows a run, .* about 42 minutes\.$/)).toBeVisible();
  await choose(page, 'Table', 'daily');
  await expect(previewRows(page)).toHaveCount(3);
  expect(source.requests).toHaveLength(1);

  await startFeed(page, source.url, 'Replace');
  await button(page, 'Show objects').click();
  await showView(page, 'V3');
  await expect.poll(() => drawnPoints(page)).toHaveLength(3);
  source.answerWith(forecast(10, 14, 12, 15.5));
  await tickUntil(page, source);
  await expect.poll(() => drawnPoints(page)).toHaveLength(4);
});

test('offline, ticks are skipped and do not count as failures', async ({
  page,
  context,
  account,
  open,
  source,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { feedPath, onServer } = await createGauges(account);
  await open(feedPath);
  await startFeed(page, source.url, 'Replace');
  await expect(feedStatus(page)).toContainText('No changes');

  await context.setOffline(true);
  await expect(feedStatus(page)).toContainText('Offline');
  const attempts: string[] = [];
  page.on('request', (request) => attempts.push(request.url()));
  for (let tick = 0; tick < 4; tick++) await passInterval(page);
  expect(attempts).not.toContain(source.url);

  source.answerWith(levels({ a: 1 }));
  await context.setOffline(false);
  await expect(feedStatus(page)).toContainText('Running');
  await expect.poll(onServer).toBe('a1');
});

test('at the cap the feed stops, reports what it skipped and shows the paywall once', async ({
  page,
  server,
  open,
  source,
}) => {
  const account = await server.createAccount('t99');
  source.answerWith(gauges(5));
  await open((await createGauges(account, gauges(98))).feedPath, account);
  await startFeed(page, source.url);
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await passInterval(page);
  await expect(feedStatus(page)).toContainText(/Stopped.*1 added, 4 skipped \(limit\)/);
  await expect.poll(async () => (await account.api.get('/objects')).body).toHaveLength(99);
  await expect(paywall(page)).toBeHidden();
  expect(source.requests).toHaveLength(1);
});

test('Test names the cause of a bad reply', async ({ page, account, open, source, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  consoleGuard.allow(/blocked by CORS policy/);
  await open((await createGauges(account)).feedPath);
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText('http:// or https://');
  await fillFeed(page, source.url);

  const refuseBrowsers = (response: ServerResponse) => {
    response.removeHeader('Access-Control-Allow-Origin');
    response.end('[]');
  };
  for (const [reply, cause] of [
    ['<!doctype html><h1>Sign in</h1>', /web page/],
    ['', /empty/],
    [' '.repeat(LIMITS.feedReplyBytes + 1), /10 MB/],
    [refuseBrowsers, /may not allow requests from browsers\. The phone app is not limited/],
  ] as const) {
    source.answerWith(reply);
    await button(page, 'Test').click();
    await expect(page.getByRole('alert')).toContainText(cause);
  }
});

test("the sample account's feed only has to be started", async ({ page, server, account, open }) => {
  const samples = await listen(sampleFeedsApp(), 0, '127.0.0.1');
  await addSampleFeedClass(server.context, account.id, `http://127.0.0.1:${samples.port}`);
  await open();
  await button(page, /^Live forecast/).click();
  await button(page, 'Feed').click();
  await button(page, 'Start').click();
  await expect(feedStatus(page)).toContainText('Objects from feed48');
  await button(page, 'Stop').click();
  await samples.close();
});
