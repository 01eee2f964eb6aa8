import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { after, before, test } from 'node:test';
import { createUploadKey, LIMITS, type MediaKind } from '@rowlark/core';
import sharp from 'sharp';
import { accountFolder } from '../../server/media/folders';
import { eventually } from '../support/eventually';
import { createMediaUser } from '../support/mediaApi';
import { TEST_MOVIE, testPicture } from '../support/mediaHost';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let clockLead = 0;
before(async () => void (server = await startTestServer({ now: () => Date.now() + clockLead })));
after(() => server.close());

const newUser = () => createMediaUser(server);

const bytesOf = async (answer: Response) => Buffer.from(await answer.arrayBuffer());
const paddedTo = (file: Buffer, size: number) => Buffer.concat([file], size);

async function* withoutLength(file: Buffer) {
  yield file;
}

test('a picture comes back byte for byte, as its real type and for its owner only', async () => {
  const [user, stranger] = [await newUser(), await newUser()];
  const picture = await testPicture();
  const { status, body } = await user.upload('picture', picture);
  assert.equal(status, 201);
  const stored = {
    key: body.key,
    kind: 'picture',
    sourceUrl: null,
    byteSize: picture.length,
    status: 'stored',
    failure: null,
  };
  assert.deepEqual([body, await user.assets()], [stored, [stored]]);

  const answer = await user.get(body.key);
  assert.deepEqual(await bytesOf(answer), picture);
  assert.equal(answer.headers.get('content-type'), 'image/jpeg');
  assert.equal(answer.headers.get('x-content-type-options'), 'nosniff');
  assert.match(answer.headers.get('cache-control')!, /^private/);

  assert.equal((await stranger.get(body.key)).status, 404);
  assert.equal((await stranger.api.post(`/media/${body.key}/link`)).status, 404);
  assert.equal((await stranger.api.post(`/media/${body.key}/retry`)).status, 404);
  assert.equal((await fetch(`${server.url}/media/${body.key}`)).status, 401);
});

test('the smaller sizes of a photo taken sideways are upright and carry no EXIF', async () => {
  const user = await newUser();
  // Orientation 6 turns the stored left half into the top half.
  const sideways = await sharp(await testPicture({ width: 2_400, height: 1_200, color: 'blue' }))
    .composite([{ input: await testPicture({ width: 1_200, height: 1_200, color: 'red' }), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { key } = (await user.upload('picture', sideways)).body;

  for (const [size, shape] of Object.entries({ thumbnail: [192, 192], preview: [540, 1_080] })) {
    const picture = sharp(await bytesOf(await user.get(`${key}?size=${size}`)));
    const { width, height, exif } = await picture.metadata();
    assert.deepEqual([width, height, exif], [...shape, undefined]);
    const [red, , blue] = await picture
      .extract({ left: width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    assert.ok(red! > 200 && blue! < 50, `the ${size}'s top right corner is red`);
  }
});

test('pictures of every format and colour space get a thumbnail', async () => {
  const user = await newUser();
  const base = await testPicture({ width: 40, height: 30 });
  for (const picture of [
    sharp(base).ensureAlpha(0.5).png(),
    sharp(base).toColourspace('grey16').png(),
    sharp(base).toColourspace('cmyk').jpeg(),
    sharp(base).resize(4_000, 1, { fit: 'fill' }).png(),
    sharp(base).gif(),
    sharp(base).webp(),
    sharp(base).avif(),
  ]) {
    const { body } = await user.upload('picture', await picture.toBuffer());
    const thumbnail = await sharp(await bytesOf(await user.get(`${body.key}?size=thumbnail`))).metadata();
    assert.deepEqual([thumbnail.format, thumbnail.width], ['webp', 192]);
  }
});

test('a link plays one movie in byte ranges, without the token, until it expires', async (t) => {
  const user = await newUser();
  const { key } = (await user.upload('movie', TEST_MOVIE)).body;
  const other = (await user.upload('movie', TEST_MOVIE)).body.key;
  const link = server.url + (await user.api.mustPost(`/media/${key}/link`, {})).path;
  assert.ok(!link.includes(user.token));

  const part = await fetch(link, { headers: { range: 'bytes=10-19' } });
  assert.equal(part.status, 206);
  assert.equal(part.headers.get('content-range'), `bytes 10-19/${TEST_MOVIE.length}`);
  assert.equal(part.headers.get('content-type'), 'video/webm');
  assert.deepEqual(await bytesOf(part), TEST_MOVIE.subarray(10, 20));
  assert.equal((await fetch(link, { headers: { range: 'bytes=999999-' } })).status, 416);
  assert.equal((await (await fetch(`${link}&size=thumbnail`)).json()).error.code, 'notFound');

  assert.equal((await fetch(link.replace(key, other))).status, 403);
  assert.equal((await fetch(link.replace('expires=1', 'expires=2'))).status, 403);
  assert.equal((await fetch(link.replace('?', '/link?'), { method: 'POST' })).status, 401);
  t.after(() => (clockLead = 0));
  clockLead = 31 * 60_000;
  assert.equal((await fetch(link)).status, 403);
});

test('an upload can be repeated, even at the same time, and never changes a stored file', async () => {
  const user = await newUser();
  const [key, picture] = [createUploadKey(), await testPicture()];
  const answers = await Promise.all([1, 2, 3].map(() => user.upload('picture', picture, key)));
  assert.deepEqual(
    answers.map(({ body }) => body.status),
    ['stored', 'stored', 'stored'],
  );
  await user.upload('picture', await testPicture({ color: 'red' }), key);
  await user.upload('picture', Buffer.from('no picture'), key);
  assert.deepEqual(await bytesOf(await user.get(key)), picture);
  assert.deepEqual(await user.onDisk(), [key]);
});

test('each kind of bad file gets its own reason and leaves nothing behind', async () => {
  const user = await newUser();
  const picture = await testPicture();
  const oversized = paddedTo(picture, LIMITS.pictureBytes + 1);
  const vast = Buffer.from(picture);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) vast.writeUInt16BE(20_000, frameHeader + offset);

  const cases: [MediaKind, string | Buffer | AsyncIterable<Buffer>, number, string][] = [
    ['picture', oversized, 413, 'tooLarge'],
    ['picture', withoutLength(oversized), 413, 'tooLarge'],
    ['picture', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415, 'wrongType'],
    ['picture', '<!doctype html><title>Not found</title>', 415, 'wrongType'],
    ['picture', '', 415, 'wrongType'],
    ['picture', TEST_MOVIE, 415, 'wrongType'],
    ['movie', picture, 415, 'wrongType'],
    ['movie', '#EXTM3U\npart1.ts', 415, 'wrongType'],
    ['picture', picture.subarray(0, picture.length / 2), 422, 'damaged'],
    ['picture', vast, 422, 'tooManyPixels'],
  ];
  for (const [kind, file, status, reason] of cases) {
    const key = createUploadKey();
    const answer = await user.upload(kind, typeof file === 'string' ? Buffer.from(file) : file, key);
    assert.deepEqual([answer.status, answer.body.error?.code], [status, reason]);
    assert.equal((await user.asset(key))?.failure, reason);
  }
  assert.deepEqual(await user.onDisk(), []);
  assert.equal((await user.upload('picture', paddedTo(picture, LIMITS.pictureBytes))).status, 201);
});

test('an upload that the media directory does not take is answered with notStored, and can be repeated', async (t) => {
  const logError = t.mock.method(server.context.logger, 'error', () => undefined);
  const [user, key] = [await newUser(), createUploadKey()];
  const obstacle = accountFolder(server.context.media, user.id);
  await writeFile(obstacle, '');
  const { status, body } = await user.upload('movie', TEST_MOVIE, key);
  assert.deepEqual([status, body.error.code, logError.mock.callCount()], [507, 'notStored', 1]);
  assert.equal((await user.asset(key))?.failure, 'notStored');
  await rm(obstacle);
  assert.equal((await user.upload('movie', TEST_MOVIE, key)).body.status, 'stored');
});

test('a key that is no upload key is refused', async () => {
  const user = await newUser();
  for (const key of ['..%2Fother', 'url-0123456789abcdef01234567'])
    assert.equal((await user.upload('movie', TEST_MOVIE, key)).status, 400);
  assert.equal((await user.get('..%2Fother')).status, 400);
});

test('uploads that race for the last of the quota never pass it', async (t) => {
  const user = await newUser();
  t.after(() => (server.context.media.quotaBytes = LIMITS.mediaBytesPerAccount));
  server.context.media.quotaBytes = TEST_MOVIE.length * 2;
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => user.upload('movie', TEST_MOVIE)));
  const outcomes = answers.map(({ body }) => body.status ?? body.error.code).sort();
  assert.deepEqual(outcomes, ['overQuota', 'overQuota', 'overQuota', 'stored', 'stored']);
  assert.equal((await user.onDisk()).length, 2);
});

test('an upload that is cut off leaves no file and no asset', async () => {
  const user = await newUser();
  const headers = { authorization: `Bearer ${user.token}`, 'content-length': 1_000_000 };
  const upload = request(`${server.url}/media?kind=movie&key=${createUploadKey()}`, {
    method: 'POST',
    headers,
  });
  upload.on('error', () => undefined).write(TEST_MOVIE);
  await eventually(async () => (await user.onDisk()).length === 1);
  upload.destroy();
  await eventually(async () => (await user.onDisk()).length === 0);
  assert.deepEqual(await user.assets(), []);
});

test('after a lapse files can be read but not added', async () => {
  const user = await newUser();
  const { key } = (await user.upload('movie', TEST_MOVIE)).body;
  await server.setPlan(user.id, 't99', -1);
  assert.equal((await user.get(key)).status, 200);
  assert.equal((await user.api.post(`/media/${key}/link`)).status, 200);
  assert.equal((await user.upload('movie', TEST_MOVIE)).body.error.code, 'lapsed');
});
