import type { Page } from '@playwright/test';
import { UPDATE_REQUIRED } from '@rowlark/core';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import {
  button,
  expect,
  FAILED_REQUEST,
  field,
  openSignedIn,
  reloadAt,
  test as base,
  text,
} from './fixtures';
import { expectStored } from './support/entry';
import { expectPicture } from './support/media';
import { startReleaseSite } from './support/releases';

const test = base.extend<{ site: Awaited<ReturnType<typeof startReleaseSite>> }>({
  site: async ({}, provide) => {
    const site = await startReleaseSite();
    await provide(site);
    await site.close();
  },
});

function filesOfWorker(page: Page) {
  return page.evaluate(async () => {
    const name = (await caches.keys()).find((key) => key.startsWith('workbox'))!;
    return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
  });
}

test('the web app installs, opens offline, and takes up a new release only when asked', async ({
  page,
  context,
  site: { server, publish },
  consoleGuard,
}) => {
  test.slow();
  consoleGuard.allow(FAILED_REQUEST);
  const account = await server.createAccount();
  const { key } = (await mediaApi(server, account).upload('picture', await testPicture())).body;
  const books = await account.api.createClass('Books', { Title: 'string', Cover: 'picture' }, [
    ['Dune', key],
  ]);
  const devTools = await context.newCDPSession(page);

  await test.step('installing', async () => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => Boolean((document.documentElement.dataset.kept = 'asked'));
    });
    await openSignedIn(page, `${server.url}/class/${books.id}`, account);
    await expectPicture(page, 'Cover');
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await expect(page.locator('html')).toHaveAttribute('data-kept', 'asked');
    const { errors, data } = await devTools.send('Page.getAppManifest');
    const manifest = JSON.parse(data!);
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ name: 'Rowlark', display: 'standalone', start_url: '/' });
    const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
    for (const src of [appleIcon, ...manifest.icons.map((icon: { src: string }) => icon.src)])
      expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', '#192134');
    expect((await filesOfWorker(page)).filter((file) => !/\.\w+$/.test(file))).toEqual([]);
    expect(await (await page.goto(`${server.url}/health`))!.json()).toEqual({ status: 'alive' });
  });

  await test.step('offline', async () => {
    await devTools.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto(`${server.url}/class/${books.id}/new-object`);
    await field(page, 'Title').fill('Emma');
    await button(page, 'Save').click();
    await expect(button(page, /^Books, 2 objects/)).toBeVisible();
    const fonts = await page.evaluate(() => Array.from(document.fonts, ({ status }) => status));
    expect(fonts).toContain('loaded');
    expect(fonts).not.toContain('error');
    await context.setOffline(false);
    await expectStored(account, books.id, [
      ['Dune', key],
      ['Emma', null],
    ]);
  });

  await test.step('a new release that the server insists on', async () => {
    await page.goto(`${server.url}/class/${books.id}/new-object`);
    await field(page, 'Title').fill('Wal');
    await publish('second');
    const { status, code } = UPDATE_REQUIRED;
    await page.route(/\/(changes|objects)/, (route) =>
      route.fulfill({ status, json: { error: { code, message: '' } } }),
    );
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await page.keyboard.type('den');
    await expect(field(page, 'Title')).toHaveValue('Walden');
    await button(page, 'Save').click();
    await expect(text(page, /^Update the app to sync again/)).toBeVisible();

    // The server no longer has this release's bundle.
    await reloadAt(page, '/');
    await expect(text(page, 'A new Rowlark is ready')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'first');
    await page.unrouteAll();
    // Sync or a feed may send a request at any moment.
    await page.evaluate(() => setInterval(() => fetch('/health?busy').catch(() => undefined), 10));
    await button(page, 'Update now').click();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    await expectStored(account, books.id, [
      ['Dune', key],
      ['Emma', null],
      ['Walden', null],
    ]);
    await expect(button(page, 'Update now')).toHaveCount(0);
    expect((await filesOfWorker(page)).filter((file) => file.includes('-first'))).toEqual([]);
  });
});
