import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { checksumShare, RECORD_KINDS, sumOf } from '@rowlark/core';
import { unseal } from '../../server/auth/secrets';
import { apiClient } from '../support/apiClient';
import { schemaOf, startServerOnDump } from '../support/databaseDumps';
import { TEST_MOVIE } from '../support/mediaHost';
import { startTestServer, type TestServer } from '../support/testServer';
import { createViewEngine } from '../../services/views';
import { createDevice } from '../sync/device';

const TOKEN = 'sample-token';
const now = () => Date.UTC(2027, 0, 10);
let server: TestServer;

before(async () => void (server = await startServerOnDump('release1.sql', now)));
after(() => server.close());

test("release 1's database migrates to the schema of a new one, so no released migration was edited", async (t) => {
  const fresh = await startTestServer();
  t.after(() => fresh.close());
  assert.deepEqual(await schemaOf(server), await schemaOf(fresh));
});

test("release 1's session still opens its records, which read as they did and can be changed", async () => {
  const api = apiClient(server.backend, TOKEN);
  const pulled = (await api.get('/changes')).body;
  assert.equal(
    sumOf(
      RECORD_KINDS.flatMap((kind) => pulled[kind]),
      checksumShare,
    ),
    pulled.checksum,
  );

  const device = await createDevice(server.backend, { token: TOKEN, profile: pulled.profile }, now);
  await device.sync();
  assert.deepEqual(device.rows('books'), [
    ['Dune', 412, 9.5, '2024-03-01', 'file-0123456789abcdef'],
    ['Emma', null, 7.25, '2024-05-01T13:00:00.000Z', null],
  ]);
  assert.equal(device.classOf('books')?.deletedObjects[0]?.values.title, 'Ulysses');
  const books = device.classOf('books')!;
  const [view] = books.views;
  const { total } = createViewEngine('en-US').run({ ...books, view: view! });
  assert.deepEqual(
    [total.members.map(({ object }) => object.id), total.aggregates[1], view?.filters, view?.rowOrder],
    [['dune'], 412, null, null],
  );
  for (const record of [
    'classes/books',
    'properties/price',
    'views/books-v0',
    'feeds/books-feed',
    'objects/dune',
  ])
    assert.equal((await api.patch(`/${record}`, {})).status, 200, record);
});

test("release 1's files and sealed tokens can still be read", async () => {
  const { pool, media, secret } = server.context;
  const [identity] = (await pool.query('SELECT user_id, sealed_token FROM identities')).rows;
  assert.equal(await unseal(identity.sealed_token, secret), 'sample-refresh-token');

  const folder = path.join(media.directory, identity.user_id, 'file-0123456789abcdef');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'original'), TEST_MOVIE);
  const headers = { authorization: `Bearer ${TOKEN}` };
  const answer = await fetch(`${server.url}/media/file-0123456789abcdef`, { headers });
  assert.deepEqual(Buffer.from(await answer.arrayBuffer()), TEST_MOVIE);
});
