import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, RECORD_KINDS, type BulkRequest } from '@rowlark/core';
import { inTransaction } from '../../server/database/pool';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

test('one edit sends and pulls one object, and leaves the others as they were', async () => {
  const { account, phone, classId, setPages } = await world.twoDevices(numbered(900), 't999');
  const [before, { cursor }] = [phone.classOf(classId)!.objects, phone.store.state.pull];
  await setPages(phone, 500);
  const saved = phone.classOf(classId);
  await phone.sync();
  assert.deepEqual(
    phone.network.requests.flatMap(({ body }) => (body as BulkRequest | undefined)?.puts.length ?? []),
    [1],
  );
  assert.equal((await account.api.get(`/changes?since=${cursor}`)).body.objects.length, 1);
  assert.equal(phone.classOf(classId), saved);
  assert.equal(saved?.objects.filter((object, i) => object !== before[i]).length, 1);
});

test('a large pull comes in pages, and counts only once the last has arrived', async () => {
  const { account, phone } = await world.twoDevices([], 't999');
  const notes = await account.api.createClass(
    'Notes',
    { Body: 'text' },
    Array.from({ length: 200 }, () => ['n'.repeat(LIMITS.textLength)]),
  );
  phone.network.interfere({
    path: `/changes?since=${phone.store.state.pull.cursor}&after=`,
    loses: 'request',
  });
  assert.equal((await phone.round()).hasPulled, false);
  assert.equal(phone.classOf(notes.id), undefined);
  await phone.round();
  assert.equal(phone.rows(notes.id).length, 200);
  assert.equal(phone.network.requests.filter(({ path }) => path.includes('since=0')).length, 1);
});

test('thousands of objects arrive whole and in order, and are all there after a restart', async () => {
  const { phone, classId } = await world.twoDevices(numbered(5_500), 't9999');
  await phone.restart();
  assert.deepEqual(phone.rows(classId), numbered(5_500));
});

const NO_ANSWERS = [
  { status: 500 },
  { status: 503 },
  { status: 408 },
  { status: 429 },
  { status: 200, body: '<html>Hotel Wi-Fi</html>' },
  { status: 400, body: 'Bad gateway' },
];

for (const fault of NO_ANSWERS) {
  test(`an item stays queued after the answer ${fault.status} ${fault.body ?? ''}`, async () => {
    const { phone, setPages, rowsOnBoth } = await world.twoDevices();
    await setPages(phone, 1);
    phone.network.interfere({ ...fault, times: 2 });
    assert.equal((await phone.round()).hasPulled, false);
    assert.deepEqual([phone.store.snapshot().waiting, notSavedOn(phone)], [1, []]);
    assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1]]));
  });
}

test('an item that the server calls malformed moves to Not saved with its message', async () => {
  const { phone, setPages } = await world.twoDevices();
  await setPages(phone, 1);
  phone.network.interfere({
    status: 400,
    body: { error: { code: 'badRequest', message: 'Not like this.' } },
  });
  await phone.sync();
  assert.deepEqual(
    phone.store.snapshot().notSaved.map(({ reason, detail }) => [reason, detail]),
    [['invalid', 'Not like this.']],
  );
});

test('an item too large for a proxy arrives in parts', async () => {
  const { phone, add, rowsOnBoth } = await world.twoDevices([]);
  await add(phone, ...'ABCDE');
  phone.network.interfere({ status: 413, body: 'Too large', times: 2 });
  assert.deepEqual(await rowsOnBoth(), twice([...'ABCDE'].map((title) => [title, null])));
});

test('a poll that finds nothing new reads no record', async () => {
  const { phone } = await world.twoDevices();
  await inTransaction(world.server.context.pool, async (db) => {
    await db.query(`LOCK ${RECORD_KINDS.join()}`);
    assert.equal((await phone.round()).hasPulled, true);
  });
});
