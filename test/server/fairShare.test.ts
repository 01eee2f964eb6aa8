import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LIMITS, presentRecords, RECORD_KINDS } from '@rowlark/core';
import { ORDINARY_BYTES } from '../../server/accounts/fairShare';
import { TABLES } from '../../server/records/tables';
import { eventually } from '../support/eventually';
import { startTestServer, type TestAccount, type TestServer } from '../support/testServer';

const NOTE = 'é'.repeat(LIMITS.textLength);
const NOTE_COUNT = Math.ceil((2 * ORDINARY_BYTES) / Buffer.byteLength(NOTE));

// Quicker to reach.
Object.assign(LIMITS, { recordRequestsPerMinute: 200 });

let server: TestServer;
before(async () => void (server = await startTestServer()));
after(() => server.close());

function begin({ token }: TestAccount, method: string, path: string, moreHeaders = {}) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...moreHeaders };
  const sent = request(server.url + path, { method, headers });
  return { sent, response: once(sent, 'response').then(([response]) => response as IncomingMessage) };
}

const isPoolIdle = () => server.context.pool.idleCount === server.context.pool.totalCount;

async function accountForNotes(rows: string[][] = []) {
  const account = await server.createAccount('t99');
  const { id: classId, ids, objectIds } = await account.api.createClass('Notes', { Note: 'text' }, rows);
  const puts = Array.from({ length: NOTE_COUNT }, (_, i) => ({
    classId,
    values: { [ids.Note]: `${i} ${NOTE.slice(9)}` },
  }));
  const listValues = async () => (await account.api.get('/objects')).body.map(({ values }: any) => values);
  return { ...account, classId, objectIds, puts, listValues };
}

test('a list of many batches comes in the order of a single one', async () => {
  const { id, api } = await server.createAccount();
  const createdAt = (n: number) => new Date(Date.UTC(2024, 0, 1 + ((n * 7) % 5))).toISOString();
  const classIds = ['b', 'a', 'C'];
  const each = (count: number, fields: (n: number, classId: string) => object) =>
    classIds.flatMap((classId, i) =>
      Array.from({ length: count }, (_, n) => ({
        classId,
        createdAt: createdAt(n + i),
        ...fields(n, classId),
      })),
    );
  await api.mustPost(
    '/classes',
    classIds.map((classId, n) => ({ id: classId, name: classId, createdAt: createdAt(n + 2) })),
  );
  await api.mustPost(
    '/properties',
    each(4, (n, classId) => ({ id: classId + n, name: `P${n}`, type: 'text', order: n % 2 })),
  );
  await api.mustPost(
    '/views',
    each(3, (index) => ({ index })),
  );
  await api.mustPost(
    '/feeds',
    each(1, () => ({ url: server.url })),
  );
  await api.mustPost(
    '/objects',
    each(9, (_, classId) => ({ values: { [`${classId}0`]: NOTE } })),
  );

  const { pool } = server.context;
  const properties = await TABLES.properties.select(pool, id, 'true');
  for (const kind of RECORD_KINDS) {
    const atOnce = presentRecords(kind, await TABLES[kind].select(pool, id, 'true'), properties);
    assert.ok(JSON.stringify((await api.get(`/${kind}`)).body) === JSON.stringify(atOnce), kind);
  }
});

test('a slow reader holds no connection, and gets the list as it was when it asked', async () => {
  const account = await accountForNotes();
  await account.api.mustPost('/objects', account.puts);
  const { sent, response } = begin(account, 'GET', '/objects');
  sent.end();
  const unread = await response;
  await account.api.delete(`/classes/${account.classId}`);
  await eventually(isPoolIdle);
  assert.deepEqual(await account.listValues(), []);
  assert.equal(((await json(unread)) as object[]).length, NOTE_COUNT);
});

test('a large bulk request makes room first, and keeps its order', async () => {
  const { api, puts, objectIds, listValues } = await accountForNotes(new Array(99).fill(['Old']));
  const report = await api.mustPost('/objects/bulk', { puts, deletes: objectIds });
  assert.deepEqual([report.added, report.deleted], [NOTE_COUNT, 99]);
  assert.deepEqual(
    await listValues(),
    puts.map(({ values }) => values),
  );
});

test('a fault at the end of a large, compressed body is named, and nothing is stored', async () => {
  const account = await accountForNotes();
  const { sent, response } = begin(account, 'POST', '/objects/bulk', { 'content-encoding': 'gzip' });
  sent.end(gzipSync(JSON.stringify({ puts: [...account.puts, { classId: 7 }] })));
  const { error } = (await json(await response)) as any;
  assert.match(error.message, new RegExp(`^puts\\.${NOTE_COUNT}\\.classId: `));
  assert.deepEqual(await account.listValues(), []);
});

test("slow uploads hold up none of the account's other requests", async () => {
  const account = await accountForNotes();
  const bodies = [100, 100, ...new Array(5).fill(ORDINARY_BYTES + 1)].map((size) => '{}'.padEnd(size));
  const uploads = bodies.map(({ length }) =>
    begin(account, 'POST', '/objects/bulk', { 'content-length': length }),
  );
  for (const { sent } of uploads) await new Promise((resolve) => sent.write('{', resolve));
  await account.api.mustPost('/objects', account.puts[0]);
  assert.equal((await account.listValues()).length, 1);
  uploads.forEach(({ sent }, i) => sent.end(bodies[i]!.slice(1)));
  for (const { response } of uploads) assert.equal((await response).resume().statusCode, 200);
});

test("an account's waiting writes take one connection between them", async () => {
  const [busy, other] = [await accountForNotes(new Array(20).fill(['Old'])), await server.createAccount()];
  const { pool } = server.context;
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [busy.id]);
  const writes = busy.objectIds.flatMap((id) => [
    busy.api.delete(`/objects/${id}`),
    busy.api.post('/objects/bulk', {}),
  ]);
  const waiting =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await eventually(async () => (await pool.query(waiting)).rowCount);

  await other.api.createClass('Books', { Title: 'string' }, [['Dune']]);
  const { rowCount } = await pool.query(waiting);
  await lockHolder.query('ROLLBACK').finally(() => lockHolder.release());
  assert.equal(rowCount, 1);
  assert.ok((await Promise.all(writes)).every(({ status }) => status < 300));
});

test('past its rate an account is told when to come back, and others go on', async () => {
  const [eager, other] = [await server.createAccount(), await server.createAccount()];
  const ask = async (account: TestAccount, path: string) => {
    const { sent, response } = begin(account, 'GET', path);
    sent.end();
    return (await response).resume();
  };
  for (let asked = 0; asked < LIMITS.recordRequestsPerMinute; asked += 20)
    for (const { statusCode } of await Promise.all(
      Array.from({ length: 20 }, () => ask(eager, '/classes/-')),
    ))
      assert.equal(statusCode, 400);

  for (const path of ['/objects', '/changes', '/changes/wait?since=0']) {
    const { statusCode, headers } = await ask(eager, path);
    assert.deepEqual([statusCode, Number(headers['retry-after']) > 0], [429, true]);
    assert.equal((await ask(other, path)).statusCode, 200);
  }
  assert.equal((await ask(eager, '/media/file-0123456789abcdef')).statusCode, 404);
});
