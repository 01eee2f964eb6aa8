import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, RECORD_KINDS } from '@rowlark/core';
import { inTransaction } from '../../server/database/pool';
import type { Backend } from '../../services/backend/backend';
import { createDevice, type Device } from './device';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

const longNotes = (count: number) =>
  Array.from({ length: count }, (_, i) => [`${i}`.padEnd(LIMITS.textLength, 'n')]);

const pushesOf = ({ network }: Device) => network.requests.filter(({ method }) => method === 'POST');

/** A device of the account, with all that it has sent and received as text. */
async function watchedDevice(account) {
  const traffic = { up: '', down: '' };
  const backend: Backend = {
    ...world.server.backend,
    async request(request) {
      const answer = await world.server.backend.request(request);
      traffic.up += JSON.stringify(request.body ?? '');
      traffic.down += JSON.stringify(answer.body);
      return answer;
    },
  };
  const device = await createDevice(backend, account, world.now);
  async function trafficOfSync() {
    traffic.up = traffic.down = '';
    await device.sync();
    return { ...traffic };
  }
  await device.sync();
  return { device, trafficOfSync };
}

test('one edit leaves the other objects as they were', async () => {
  const { phone, classId, setPages } = await world.twoDevices(numbered(900), 't999');
  const before = phone.classOf(classId)!.objects;
  await setPages(phone, 500);
  const saved = phone.classOf(classId);
  await phone.sync();
  assert.equal(phone.classOf(classId), saved);
  assert.equal(saved?.objects.filter((object, i) => object !== before[i]).length, 1);
});

test('an edit, a delete and their undo travel as what changed, and do not come back to the sender', async () => {
  const account = await world.server.createAccount();
  const notes = await account.api.createClass('Notes', { Body: 'text', Shelf: 'string' }, [
    ['A long note', 'Hall'],
  ]);
  const [id] = notes.objectIds;
  const [sender, other] = [await watchedDevice(account), await watchedDevice(account)];
  const { store } = sender.device;
  for (const edit of [{ values: { [notes.ids.Shelf]: 'Attic' } }, { presence: 'deleted' }]) {
    let saved;
    for (const write of [() => store.save({ objects: [{ id, ...edit }] }), () => store.undo(saved)]) {
      saved = await write();
      assert.doesNotMatch(JSON.stringify(store.state.outbox), /long note/);
      // Another device's write in between must not bring the sender's own back.
      await account.api.mustPost('/objects', { classId: notes.id });
      const [sent, received] = [await sender.trafficOfSync(), await other.trafficOfSync()];
      assert.deepEqual(
        [sent.up.includes(id), sent.down.includes(id), received.down.includes(id)],
        [true, false, true],
      );
      assert.doesNotMatch(sent.up + received.down, /long note/);
      assert.deepEqual(other.device.store.state.mirror.objects.get(id), store.state.mirror.objects.get(id));
    }
  }
  assert.deepEqual(other.device.rows(notes.id)[0], ['A long note', 'Hall']);
});

test('300 offline edits take one request', async () => {
  const { phone, setPages, rowsOnBoth } = await world.twoDevices();
  for (let pages = 1; pages <= 300; pages++) await setPages(phone, pages);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 300]]));
  assert.equal(pushesOf(phone).length, 1);
});

test('a large pull goes on where it broke off, also after a restart, and shows only once it is whole', async () => {
  const { account, phone } = await world.twoDevices([]);
  const notes = await account.api.createClass('Notes', { Body: 'text' }, longNotes(30));
  let rounds = 1;
  for (; ; rounds++) {
    phone.network.stopInterfering();
    phone.network.interfere({ times: 2 });
    phone.network.interfere({ loses: 'answer' });
    if ((await phone.round()).hasPulled || rounds > 5) break;
    await phone.restart();
    assert.equal(phone.classOf(notes.id), undefined);
  }
  assert.equal(rounds, 3);
  assert.deepEqual(phone.rows(notes.id), longNotes(30));
  await phone.restart();
  assert.deepEqual(phone.store.state.inbox, []);
});

test('a large save goes on where it broke off, also after a restart, and others see all of it or none', async () => {
  const { account, phone, tablet, setPages, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({
    classes: [{ id: 'notes', name: 'Notes' }],
    properties: [{ id: 'body', classId: 'notes', name: 'Body', type: 'text' }],
    objects: longNotes(12).map(([body]) => ({ classId: 'notes', values: { body } })),
  });
  assert.ok((await phone.longestStoredRow()) < 3 * LIMITS.textLength);
  const seen = [];
  for (let round = 1; round <= 3; round++) {
    await setPages(phone, round);
    phone.network.interfere({ path: '/changes', times: 2 });
    phone.network.interfere({ path: '/changes', loses: 'answer', times: 2 });
    await phone.round();
    await phone.restart();
    await tablet.sync();
    seen.push(tablet.classOf('notes')?.objects.length);
  }
  assert.deepEqual(seen, [undefined, undefined, 12]);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 3]]));
  const parts = pushesOf(phone).filter(({ body }) => body.transfer && body.batches.length > 0);
  assert.equal(parts.length, 6);
  const left = await world.server.context.pool.query('SELECT FROM transfer_parts WHERE owner_id = $1', [
    account.id,
  ]);
  assert.equal(left.rowCount, 0);
});

test('a malformed save does not take the others in its request with it', async () => {
  const { phone, classId, setPages, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({ classes: [{ id: classId, name: 'Novels' }] });
  await setPages(phone, 1);
  phone.network.interfere({ pushing: 'classes', status: 400, times: Infinity });
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1]]));
  assert.deepEqual(notSavedOn(phone), [['classes', 'invalid', 1]]);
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

test('a refusal that the device does not expect counts as a failure, so that it is not retried without a pause', async () => {
  const { phone, add } = await world.twoDevices();
  await add(phone, 'Emma');
  phone.network.interfere({ pushing: 'objects', status: 409 });
  await world.server.setPlan(phone.store.snapshot().profile.id, 't99');
  assert.equal((await phone.round()).failedItem?.kind, 'objects');
});

test('an edit made during a long pull is sent between two of its pages', async () => {
  const { account, phone, setPages, rowsOnBoth } = await world.twoDevices();
  await account.api.createClass('Notes', { Body: 'text' }, longNotes(8));
  phone.network.requests.length = 0;
  const round = phone.round();
  phone.network.interfere({ delay: setPages(phone, 1) });
  await round;
  assert.deepEqual(
    phone.network.requests.map(({ method }) => method),
    ['GET', 'POST', 'GET'],
  );
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1]]));
});

test('new objects with tabs, line ends and backslashes arrive as they were saved', async () => {
  const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices([]);
  const texts = ['a\tb', 'a\r\nb', '\\N', '\\.', 'C:\\new\\table "x"', '\\u0041 é 📚'];
  await phone.store.save({
    objects: texts.map((text) => ({ classId, origin: text, values: { [ids.Title]: text } })),
  });
  await syncBoth();
  assert.deepEqual(
    tablet.classOf(classId).objects.map(({ origin, values }) => [origin, values[ids.Title]]),
    texts.map(twice),
  );
});
