import assert from 'node:assert/strict';
import type { RequestListener, ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LIMITS, type MediaKind } from '@rowlark/core';
import { JOBS_PER_ACCOUNT } from '../../server/media/downloadQueue';
import { PUBLIC_DOWNLOADS, type DownloadPolicy } from '../../server/media/settings';
import { eventually } from '../support/eventually';
import { createMediaUser } from '../support/mediaApi';
import { startMediaHost, TEST_MOVIE, testPicture, type MediaHost } from '../support/mediaHost';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let host: MediaHost;
let picture: Buffer;

function setPolicy(changes: Partial<DownloadPolicy>) {
  server.context.media.downloads = {
    ...PUBLIC_DOWNLOADS,
    privateAddresses: ['127.0.0.1'],
    gapMs: 0,
    ...changes,
  };
}

before(async () => {
  server = await startTestServer();
  picture = await testPicture();
});
beforeEach(async () => {
  setPolicy({});
  await server.context.pool.query('DELETE FROM media_hosts');
  host = await startMediaHost();
  host.serve('/a.jpg', picture);
});
afterEach(() => host.close());
after(() => server.close());

const newUser = () => createMediaUser(server);

/** What becomes of each URL. Whatever that is, the objects stay and only stored files are on disk. */
async function outcomesOf(kind: MediaKind, urls: string[]) {
  const user = await newUser();
  const assets = await Promise.all((await user.importUrls(kind, urls)).map(user.settled));
  assert.equal((await user.api.get('/objects')).body.length, urls.length);
  const stored = assets.filter(({ status }) => status === 'stored').map(({ key }) => key);
  assert.deepEqual((await user.onDisk()).sort(), stored.sort());
  return assets.map(({ failure, status }) => failure ?? status);
}

let servedPaths = 0;
function urlOf(content: Buffer | RequestListener) {
  host.serve(`/${++servedPaths}`, content);
  return host.url(`/${servedPaths}`);
}

const answering = (status: number, headers = {}, body?: Buffer) =>
  urlOf((_request, response) => response.writeHead(status, headers).end(body));

const redirecting = (times: number, target: string): string =>
  times === 0 ? target : answering(302, { location: redirecting(times - 1, target) });

test('a URL is downloaded once for each account, however often it is imported', async () => {
  const [user, other] = [await newUser(), await newUser()];
  const url = host.url('/a.jpg?crop=1,2&s=9');
  const [key] = await user.importUrls('picture', [url, url]);
  const stored = {
    key,
    kind: 'picture',
    sourceUrl: url,
    byteSize: picture.length,
    status: 'stored',
    failure: null,
  };
  assert.deepEqual(await user.settled(key!), stored);
  assert.deepEqual(Buffer.from(await (await user.get(key!)).arrayBuffer()), picture);

  await user.importUrls('picture', [url]);
  assert.deepEqual(await user.api.mustPost(`/media/${key}/retry`, {}), stored);
  assert.equal((await other.get(key!)).status, 404);
  await other.importUrls('picture', [url]);
  await other.settled(key!);
  assert.deepEqual(host.requests, ['/a.jpg?crop=1,2&s=9', '/a.jpg?crop=1,2&s=9']);
});

test('a retry succeeds once the URL does, and the next pull shows it', async () => {
  const user = await newUser();
  const keys = await user.importUrls(
    'movie',
    [1, 2, 3].map((n) => host.url(`/late.webm?${n}`)),
  );
  for (const key of keys) assert.equal((await user.settled(key)).failure, 'notFound');
  const { version } = (await user.api.get('/changes')).body;

  host.serve('/late.webm', TEST_MOVIE);
  await user.api.mustPost(`/media/${keys[0]}/retry`, {});
  await user.settled(keys[0]!);
  const { media } = (await user.api.get(`/changes?since=${version}`)).body;
  assert.deepEqual([media.length, media[0].status], [1, 'stored']);

  await user.api.mustPost('/media/retry', { keys });
  for (const key of keys) assert.equal((await user.settled(key)).status, 'stored');
});

test('each kind of bad reply gets its own reason', async () => {
  const oversized = Buffer.concat([picture], LIMITS.pictureBytes + 1);
  const cases = [
    [answering(403), 'forbidden'],
    [answering(500), 'hostError'],
    [answering(429, { 'retry-after': 0 }), 'hostBusy'],
    [answering(200, { 'content-type': 'image/jpeg' }, Buffer.from('<!doctype html>')), 'wrongType'],
    [answering(200, { 'content-type': 'text/plain' }, picture), 'stored'],
    [urlOf(oversized), 'tooLarge'],
    [answering(200, { 'transfer-encoding': 'chunked' }, oversized), 'tooLarge'],
    [answering(200, { 'content-encoding': 'gzip' }, gzipSync(oversized)), 'tooLarge'],
    [answering(200, { 'content-length': picture.length + 1, connection: 'close' }, picture), 'unreachable'],
    [urlOf((request) => request.destroy()), 'unreachable'],
    [redirecting(5, host.url('/a.jpg')), 'stored'],
    [redirecting(6, host.url('/a.jpg')), 'tooManyRedirects'],
    [host.url('/a.jpg').replace('//', '//user:secret@'), 'badAddress'],
    [redirecting(1, host.url('/a.jpg').replace('//', '//user:secret@')), 'badAddress'],
    [redirecting(1, host.url('/a.jpg').replace('http', 'ftp')), 'badAddress'],
    ['http://[not-a-host/a.jpg', 'badAddress'],
  ];
  const outcomes = await outcomesOf(
    'picture',
    cases.map(([url]) => url!),
  );
  assert.deepEqual(
    outcomes,
    cases.map(([, outcome]) => outcome),
  );
});

test('a movie that says it is over the limit is refused before it is read', async () => {
  const url = urlOf((_request, response) =>
    response.writeHead(200, { 'content-length': LIMITS.movieBytes + 1 }).flushHeaders(),
  );
  assert.deepEqual(await outcomesOf('movie', [url]), ['tooLarge']);
});

test('the largest movie streams to disk without being held in memory, and one byte more is refused', async () => {
  const parts = Array(200).fill(Buffer.concat([TEST_MOVIE], LIMITS.movieBytes / 200));
  const streaming = (chunks: Buffer[]) => urlOf((_request, response) => Readable.from(chunks).pipe(response));
  const samples = [process.memoryUsage().arrayBuffers];
  const sampler = setInterval(() => samples.push(process.memoryUsage().arrayBuffers), 10);
  assert.deepEqual(await outcomesOf('movie', [streaming(parts)]).finally(() => clearInterval(sampler)), [
    'stored',
  ]);
  // The samples include chunks that only await the garbage collector.
  assert.ok(Math.max(...samples) - samples[0]! < LIMITS.movieBytes / 2);
  assert.deepEqual(await outcomesOf('movie', [streaming([...parts, Buffer.alloc(1)])]), ['tooLarge']);
});

test('a reply that stalls, or only ever trickles, is given up', async () => {
  setPolicy({ stallMs: 300, deadlineMs: { picture: 900, movie: 900 } });
  const trickle: RequestListener = (_request, response) => {
    const timer = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(timer));
  };
  const urls = [
    urlOf(() => undefined),
    urlOf((_request, response) => response.write(picture)),
    urlOf(trickle),
  ];
  assert.deepEqual(await outcomesOf('picture', urls), ['stalled', 'stalled', 'stalled']);
});

test('the release policy never connects to a private address, however it is written', async () => {
  setPolicy(PUBLIC_DOWNLOADS);
  const urls = ['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'].map((name) =>
    host.url('/a.jpg').replace('127.0.0.1', name),
  );
  urls.push(host.url('/a.jpg').replace('http', 'https'));
  assert.deepEqual(
    await outcomesOf('picture', urls),
    urls.map(() => 'privateAddress'),
  );
  assert.deepEqual(host.requests, []);
});

test('a redirect is checked like the first address', async () => {
  // The same host again, under a spelling that the policy does not let through.
  const hidden = host.url('/a.jpg').replace('127.0.0.1', '[::ffff:127.0.0.1]');
  assert.deepEqual(await outcomesOf('picture', [redirecting(1, hidden)]), ['privateAddress']);
  assert.equal(host.requests.length, 1);
});

async function minutesUntilJobs(userId: string) {
  const { rows } = await server.context.pool.query(
    `SELECT round(extract(epoch FROM run_at - now()) / 600)::integer * 10 AS minutes
     FROM graphile_worker.jobs JOIN media_assets AS assets ON jobs.key = owner_id || '/' || assets.key
     WHERE owner_id = $1 AND has_job ORDER BY run_at`,
    [userId],
  );
  return rows.map(({ minutes }) => minutes).join();
}

test('past a first burst, accounts take turns at a host at its pace', async () => {
  setPolicy({ burst: 2, gapMs: 10 * 60_000 });
  const [first, second] = [await newUser(), await newUser()];
  const keys = await first.importUrls(
    'picture',
    Array.from({ length: 50 }, (_, n) => host.url(`/a.jpg?${n}`)),
  );
  await Promise.all(keys.slice(0, 2).map(first.settled));
  await second.importUrls('picture', [host.url('/a.jpg')]);

  assert.deepEqual(host.requests.sort(), ['/a.jpg?0', '/a.jpg?1']);
  assert.equal(await minutesUntilJobs(first.id), '10,20,30');
  assert.equal(await minutesUntilJobs(second.id), '40');
});

test('a busy host is left alone for as long as it asks, and the asset stays pending', async () => {
  const user = await newUser();
  const [key] = await user.importUrls('picture', [answering(429, { 'retry-after': 600 })]);
  await eventually(async () => (await minutesUntilJobs(user.id)) === '10');
  assert.equal((await user.asset(key!))?.status, 'pending');
  assert.equal(host.requests.length, 1);
});

test("one account's slow import does not hold up another's", async () => {
  const held: ServerResponse[] = [];
  host.serve('/slow.webm', (_request, response) => held.push(response));
  const [slow, other] = [await newUser(), await newUser()];
  const keys = await slow.importUrls(
    'movie',
    Array.from({ length: 20 }, (_, n) => host.url(`/slow.webm?${n}`)),
  );
  await eventually(() => held.length === JOBS_PER_ACCOUNT);

  const [key] = await other.importUrls('picture', [host.url('/a.jpg')]);
  assert.equal((await other.settled(key!)).status, 'stored');
  assert.equal(held.length, JOBS_PER_ACCOUNT);

  host.serve('/slow.webm', TEST_MOVIE);
  for (const response of held) response.end(TEST_MOVIE);
  for (const key of keys) assert.equal((await slow.settled(key)).status, 'stored');
  assert.equal(host.requests.length, 21);
});
