import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createHttpBackend } from '../../services/backend/httpBackend';
import { startSession } from '../../server/auth/sessions';
import { apiClient, type ApiClient } from '../support/apiClient';
import { eventually } from '../support/eventually';
import { startServerProcess } from '../support/serverProcess';
import { startTestServer, type TestServer } from '../support/testServer';

const LISTENERS =
  "FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN account_changed'";

let server: TestServer;
before(async () => void (server = await startTestServer()));
after(() => server.close());

const versionOf = async (api: ApiClient) => (await api.get('/changes')).body.version;

/** Resolves once the server has looked up the request's session and version. */
async function hold(api: ApiClient) {
  const { pool } = server.context;
  const since = await versionOf(api);
  let statements = 0;
  const count = () => statements++;
  pool.on('release', count);
  const answer = api.get(`/changes/wait?since=${since}`);
  await eventually(() => statements >= 2);
  pool.off('release', count);
  return { answer };
}

test('a version that differs, either way, is answered at once', async () => {
  const { api } = await server.createAccount();
  const version = await versionOf(api);
  for (const since of [0, version + 1])
    assert.deepEqual((await api.get(`/changes/wait?since=${since}`)).body, { version });
});

test('held requests keep no connection, and a write through another process wakes them', async (t) => {
  const other = await startServerProcess(server);
  t.after(other.kill);
  const [{ api, token }, stranger] = [await server.createAccount(), await server.createAccount()];
  const held = [];
  while (held.length < 12) held.push(await hold(api));
  const { pool } = server.context;
  await eventually(() => pool.idleCount === pool.totalCount);

  await stranger.api.mustPost('/classes', { name: 'Birds' });
  await apiClient(createHttpBackend(other.url), token).mustPost('/classes', { name: 'Books' });
  const version = await versionOf(api);
  for (const { answer } of held) assert.deepEqual((await answer).body, { version });
});

test('a change of plan wakes a held request', async () => {
  const { id, api } = await server.createAccount();
  const { answer } = await hold(api);
  await server.setPlan(id, 't99');
  assert.deepEqual((await answer).body, { version: await versionOf(api) });
});

test("signing out ends that session's held request, and deleting the account ends the rest", async () => {
  const { id, api } = await server.createAccount();
  const tablet = apiClient(server.backend, await startSession(server.context.pool, id));
  const [onPhone, onTablet] = [await hold(api), await hold(tablet)];
  await api.post('/auth/signout');
  assert.equal((await onPhone.answer).status, 401);
  await tablet.delete('/account');
  assert.equal((await onTablet.answer).status, 401);
});

test('a change made while the listening connection is down is not missed', async () => {
  const { pool } = server.context;
  const { api } = await server.createAccount();
  const { answer } = await hold(api);
  assert.equal((await pool.query(`SELECT pg_terminate_backend(pid) ${LISTENERS}`)).rowCount, 1);
  await eventually(async () => (await pool.query(`SELECT ${LISTENERS}`)).rowCount === 0);
  await api.mustPost('/classes', { name: 'Books' });
  assert.deepEqual((await answer).body, { version: await versionOf(api) });
});
