import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createServer } from '../../server/createServer';
import { eventually } from '../support/eventually';
import { createMediaUser } from '../support/mediaApi';
import { startMediaHost, TEST_MOVIE, type MediaHost } from '../support/mediaHost';
import { startServerProcess } from '../support/serverProcess';
import { startTestServer, type TestServer } from '../support/testServer';

// One process runs eight jobs at most, so of three accounts' nine downloads a second one has to take some.
const DOWNLOADS = 9;

let server: TestServer;
let host: MediaHost;
beforeEach(async () => {
  server = await startTestServer();
  host = await startMediaHost();
});
afterEach(async () => {
  await server.close();
  await host.close();
});

/** Returns a function that waits until every file is stored. */
async function importForThreeAccounts(urlsEach: number) {
  const users = await Promise.all([1, 2, 3].map(() => createMediaUser(server)));
  const urls = Array.from({ length: urlsEach }, (_, n) => host.url(`/clip.webm?${n}`));
  const [keys = []] = await Promise.all(users.map((user) => user.importUrls('movie', urls)));
  return async () => {
    for (const user of users)
      for (const key of keys) assert.equal((await user.settled(key)).status, 'stored');
  };
}

/** Answers no request until the returned function is called. */
function holdAnswers() {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  host.serve('/clip.webm', (_request, response) => released.then(() => response.end(TEST_MOVIE)));
  return release;
}

test('two servers share the downloads and fetch nothing twice', async () => {
  const second = await createServer(server.context);
  const release = holdAnswers();
  const allStored = await importForThreeAccounts(12);
  await eventually(() => host.requests.length === DOWNLOADS);
  release();
  await allStored().finally(second.close);
  assert.equal(host.requests.length, 36);
});

test('a server that shuts down hands its downloads back', async () => {
  const second = await createServer(server.context);
  const release = holdAnswers();
  const allStored = await importForThreeAccounts(3);
  await eventually(() => host.requests.length === DOWNLOADS);
  await second.close();
  release();
  await allStored();
  assert.ok(host.requests.length > DOWNLOADS);
});

test('the downloads of a killed process are taken over within half a minute', async () => {
  const second = await startServerProcess(server);
  const release = holdAnswers();
  const allStored = await importForThreeAccounts(3);
  await eventually(() => host.requests.length === DOWNLOADS);
  await second.kill();
  release();
  await server.context.pool.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs WHERE run_at <= now() + interval '30 seconds'`,
  );
  await allStored();
  assert.ok(host.requests.length > DOWNLOADS);
});
