import type { Page } from '@playwright/test';
import { LIMITS } from '@rowlark/core';
import sharp from 'sharp';
import { mediaApi } from '../support/mediaApi';
import { startMediaHost, testPicture, type MediaHost } from '../support/mediaHost';
import { holdsLatitude, PLACED_EXIF, PLACED_MOVIE } from '../support/placedMedia';
import { test as base, button, expect, FAILED_REQUEST, text } from './fixtures';
import { expectAccessible } from './support/accessibility';
import { signOut } from './support/account';
import { answer, expectStored, fillObject, saveObject } from './support/entry';
import { pasteForImport, startImport } from './support/importing';
import {
  expectPicture,
  filesOnDevice,
  MOVIE_FILE,
  offerFile,
  pickFile,
  pictureFile,
  pictureOf,
} from './support/media';
import { seedView } from './support/views';

const PROPERTIES = { Name: 'string', Photo: 'picture', Clip: 'movie' } as const;
const API = /\/(changes|objects|media)\b/;

const test = base.extend<{ birds: string; media: ReturnType<typeof mediaApi>; host: MediaHost }>({
  birds: async ({ account: { api } }, provide) => {
    const birds = await api.createClass('Birds', PROPERTIES);
    await seedView(api, birds, [null, 'Name', 'Photo', 'Clip']);
    await provide(`/class/${birds.id}`);
  },
  media: ({ server, account }, provide) => provide(mediaApi(server, account)),
  host: async ({}, provide) => {
    const host = await startMediaHost();
    await provide(host);
    await host.close();
  },
});

/** Its first bytes are right, so only the server can refuse it. */
const undecodablePicture = () => pictureFile(Buffer.from('RIFF\x10\0\0\0WEBP and no more'));

async function expectMovieToPlay(page: Page) {
  await expect(button(page, 'Play Clip')).toContainText(/0:0\d/);
  await expect(button(page, 'Play Clip').locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await button(page, 'Play Clip').click();
  const playedTime = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(playedTime).toBeGreaterThan(0);
  await answer(page, 'Close');
}

test('a picked picture and movie show, play, and reach a second device', async ({
  page,
  open,
  openElsewhere,
  birds,
}) => {
  await open(birds);
  await button(page, 'Add').click();
  await pickFile(page, 'Photo', await pictureFile(await testPicture({ width: 2_160, height: 1_440 })));
  await pickFile(page, 'Clip', MOVIE_FILE);
  await expectPicture(page, 'Photo');
  await expectMovieToPlay(page);
  await expectAccessible(page);
  await saveObject(page, { Name: 'Skylark' });
  await expect.poll(() => filesOnDevice(page, 'unsent')).toBe(0);
  await expectPicture(page, 'Photo');

  const tablet = await openElsewhere(birds);
  await expect(pictureOf(tablet, 'Photo')).toHaveJSProperty('naturalWidth', 192);
  await text(tablet, 'Skylark').click();
  await expect(pictureOf(tablet, 'Photo')).toHaveJSProperty('naturalWidth', 1_080);
  await expectMovieToPlay(tablet);

  await button(tablet, 'View Photo').click();
  const fullScreen = tablet.getByRole('dialog').getByRole('img', { name: 'Photo' }).last();
  await expect(fullScreen).toHaveJSProperty('naturalWidth', 2_160);
  await expectAccessible(tablet);
  await button(tablet, 'Zoom in').click();
  await expect.poll(async () => (await fullScreen.boundingBox())?.width).toBe(2 * 390);
  await tablet.keyboard.press('Escape');
  await expect(tablet.getByRole('dialog')).toBeHidden();
});

test('a picked picture reaches the server without its GPS position', async ({
  page,
  open,
  birds,
  account,
}) => {
  const placed = await sharp(await testPicture())
    .withExif(PLACED_EXIF)
    .toBuffer();
  await open(birds);
  await button(page, 'Add').click();
  await pickFile(page, 'Photo', await pictureFile(placed));
  const answered = page.waitForResponse(/\/media\?/);
  await saveObject(page, { Name: 'Skylark' });
  const upload = await answered;
  const original = await page.request.get(new URL(`/media/${(await upload.json()).key}`, upload.url()).href, {
    headers: { authorization: `Bearer ${account.token}` },
  });
  const stored = await original.body();
  expect(stored).toHaveLength(placed.length);
  expect([holdsLatitude(placed), holdsLatitude(stored)]).toEqual([true, false]);
});

test('a picture taken offline survives a restart, and uploads later with progress', async ({
  page,
  open,
  openElsewhere,
  birds,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  await open(birds);
  await button(page, 'Add').click();
  await page.route(API, (route) => route.abort());
  await pickFile(page, 'Photo', await pictureFile(), 'Camera');
  await fillObject(page, { Name: 'Woodlark' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveObject(page, {});
  await text(page, 'Woodlark').click();
  await expect(text(page, 'Saved on this device, and waiting to upload.')).toBeVisible();
  await page.reload();
  await expectPicture(page, 'Photo');

  let finishUpload = () => {};
  const mayFinish = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route(/\/media\?/, (route) => mayFinish.then(() => route.continue()));
  await page.unroute(API);
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();
  const tablet = await openElsewhere(page.url());
  await expect(text(tablet, 'Waiting for the device that added it to upload it.')).toBeVisible();

  finishUpload();
  await expectPicture(tablet, 'Photo');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expectPicture(page, 'Photo');
});

test('a picture seen once shows offline, until signing out removes it', async ({
  page,
  open,
  account,
  media,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const { key } = (await media.upload('picture', await testPicture())).body;
  await open(`/class/${(await account.api.createClass('Birds', PROPERTIES, [['Skylark', key]])).id}`);
  await expectPicture(page, 'Photo');

  await page.route(API, (route) => route.abort());
  await page.reload();
  await expectPicture(page, 'Photo');
  await text(page, 'Skylark').click();
  await expect(button(page, 'View Photo').locator('img').first()).toHaveJSProperty('naturalWidth', 192);

  expect(await filesOnDevice(page, 'seen')).toBe(1);
  await page.goto('/settings');
  await signOut(page);
  await expect.poll(() => filesOnDevice(page, 'seen')).toBe(0);
});

test('a picture is replaced or removed only by Save', async ({ page, open, birds, account, media }) => {
  const wide = await pictureFile(await testPicture({ width: 900 }));
  await open(birds);
  await button(page, 'Add').click();
  await pickFile(page, 'Photo', await pictureFile());
  await saveObject(page, { Name: 'Skylark' });

  await text(page, 'Skylark').click();
  await offerFile(page, 'Photo', wide);
  await expect(pictureOf(page, 'Photo')).toHaveJSProperty('naturalWidth', 900);
  await button(page, 'Close').click();
  await answer(page, 'Discard');
  await expect.poll(() => filesOnDevice(page, 'unsent')).toBe(0);
  expect(await media.assets()).toHaveLength(1);

  await text(page, 'Skylark').click();
  await expect(button(page, 'View Photo').locator('img').first()).toHaveJSProperty('naturalWidth', 640);
  await button(page, 'Remove Photo').click();
  await saveObject(page, {});
  const savedValues = async () =>
    Object.values((await account.api.get('/objects')).body[0].values).filter(Boolean);
  await expect.poll(savedValues).toEqual(['Skylark']);
});

test('a bad file gets its reason and costs nothing else', async ({ page, open, birds, consoleGuard }) => {
  consoleGuard.allow(FAILED_REQUEST);
  await open(birds);
  await button(page, 'Add').click();
  await offerFile(
    page,
    'Photo',
    await pictureFile(Buffer.concat([await testPicture()], LIMITS.pictureBytes + 1)),
  );
  await expect(text(page, 'It is larger than 10 MB, the limit for a picture.')).toBeVisible();
  await offerFile(page, 'Photo', { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('lark') });
  await expect(text(page, /^That file could not be added/)).toBeVisible();

  await pickFile(page, 'Photo', await undecodablePicture());
  await saveObject(page, { Name: 'Skylark' });
  await expect(page.getByRole('img', { name: 'Photo: failed' })).toBeVisible();
  await text(page, 'Skylark').click();
  await expect(text(page, 'The picture is damaged or incomplete.')).toBeVisible();

  await page.goto('/sync');
  await expect(text(page, '1 upload failed')).toBeVisible();
  await button(page, 'Discard').click();
  await answer(page, 'Discard');
  await expect(text(page, '1 upload failed')).toBeHidden();
  expect(await filesOnDevice(page, 'unsent')).toBe(0);
});

test('a bad file never costs the good one that it was to replace', async ({
  page,
  open,
  account,
  media,
  consoleGuard,
}) => {
  consoleGuard.allow(FAILED_REQUEST);
  const photo = (await media.upload('picture', await testPicture())).body.key;
  const clip = (await media.upload('movie', MOVIE_FILE.buffer)).body.key;
  const { id } = await account.api.createClass('Birds', PROPERTIES, [['Skylark', photo, clip]]);
  await open(`/class/${id}`);
  await text(page, 'Skylark').click();
  const tiff = await sharp(await testPicture())
    .tiff()
    .toBuffer();
  await offerFile(page, 'Photo', { name: 'scan.tiff', mimeType: 'image/tiff', buffer: tiff });
  await expect(text(page, 'It is not a JPEG, PNG, GIF, WebP or AVIF picture.')).toBeVisible();
  await offerFile(page, 'Clip', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: PLACED_MOVIE.subarray(0, 60),
  });
  await expect(text(page, 'The movie is damaged or incomplete.')).toBeVisible();
  await saveObject(page, { Name: 'Woodlark' });
  await expectStored(account, id, [['Woodlark', photo, clip]]);

  await text(page, 'Woodlark').click();
  await button(page, 'Remove Photo').click();
  await pickFile(page, 'Photo', await undecodablePicture());
  await saveObject(page, {});
  await button(page, 'Sync: Needs attention').click();
  await expect(button(page, /^Woodlark/)).toContainText('Birds · Photo');
  await expectAccessible(page);
  await button(page, 'Put the earlier file back').click();
  await answer(page, 'Put back');
  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expectStored(account, id, [['Woodlark', photo, clip]]);
});

test('imported URLs fail with their reason, and Retry and Retry all succeed once they do', async ({
  page,
  open,
  birds,
  host,
}) => {
  const rows = ['Skylark', 'Woodlark', 'Shore lark'].map((Name, n) => ({
    Name,
    Photo: host.url(`/lark.jpg?${n}`),
  }));
  await open(`${birds}/import`);
  await pasteForImport(page, JSON.stringify(rows));
  await startImport(page);
  await button(page, 'Done').click();
  await expect(text(page, '3 pictures failed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo: failed' })).toHaveCount(3);

  await text(page, 'Skylark').click();
  await expect(text(page, 'Nothing was found at this address.')).toBeVisible();
  await expectAccessible(page);
  host.serve('/lark.jpg', await testPicture());
  await button(page, 'Retry Photo').click();
  await expectPicture(page, 'Photo');

  await button(page, 'Close').click();
  await expect(text(page, '2 pictures failed')).toBeVisible();
  await button(page, 'Retry all').click();
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toHaveCount(3);
  await expect(button(page, 'Retry all')).toBeHidden();
});

test('a list of 1,500 pictures asks first for the thumbnails near the screen', async ({
  page,
  open,
  server,
  account,
}) => {
  const keys = Array.from({ length: 1_500 }, (_, n) => `file-${String(n).padStart(16, '0')}`);
  const { id } = await account.api.createClass(
    'Birds',
    PROPERTIES,
    keys.map((key, n) => [`Bird ${n}`, key]),
  );
  // Storing this many files for real would take longer than all the other tests.
  await server.context.pool.query(
    `INSERT INTO media_assets (owner_id, key, version, kind, status) SELECT $1, unnest($2::text[]), 1, 'picture', 'stored'`,
    [account.id, keys],
  );
  const body = await testPicture({ width: 192, height: 192 });
  const asked: string[] = [];
  // Those in the middle never arrive, which holds up the one that is being fetched ahead and no other.
  const middle = new Set(keys.slice(25, -25));
  await page.route(/\/media\//, async (route) => {
    const url = route.request().url();
    asked.push(url);
    if (!middle.has(/file-\d+/.exec(url)![0])) await route.fulfill({ body });
  });
  const expectThumbnailOf = (name: RegExp) =>
    expect(button(page, name).locator('img').first()).toHaveJSProperty('naturalWidth', 192);

  await open(`/class/${id}`);
  await expectThumbnailOf(/^Bird 0\b/);
  expect(asked.length).toBeLessThan(70);

  await text(page, 'Bird 3').hover();
  await expect
    .poll(async () => (await page.mouse.wheel(0, 1_000_000), text(page, 'Bird 1499').count()))
    .toBe(1);
  await expectThumbnailOf(/^Bird 1499\b/);
  expect(asked.length).toBeLessThan(150);
  expect(asked.filter((url) => !url.endsWith('?size=thumbnail'))).toEqual([]);
});
