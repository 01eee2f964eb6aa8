import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '@rowlark/core';
import { changeAccount } from '../../server/accounts/changeAccount';
import { eraseExpiredRecords } from '../../server/records/expiry';
import { createDevice } from './device';
import { notSavedOn, setUpWorld, twice } from './world';

const world = setUpWorld();
const LIMIT = LIMITS.valueBytesPerAccount;

/** Two books, of which the first counts as so many bytes without the test having to move them. */
async function withHeavyBook(bytes: number) {
  const scene = await world.twoDevices([
    ['Dune', 412],
    ['Emma', null],
  ]);
  await changeAccount(world.server.context.pool, scene.account.id, ({ db, ownerId, version }) =>
    db.query('UPDATE objects SET value_bytes = $3, version = $4 WHERE owner_id = $1 AND id = $2', [
      ownerId,
      scene.dune,
      bytes,
      version,
    ]),
  );
  await scene.syncBoth();
  return scene;
}

test('the device, the server and the migration count values alike', async () => {
  const { account, phone, classId, ids, add, dune } = await world.twoDevices([['Dune', 412]]);
  await add(phone, 'Émile', '雪国', '📚');
  await phone.store.save({ objects: [{ id: dune, values: { [ids.Title]: 'Dune Messiah' } }] });
  await phone.sync();
  const { rows } = await world.server.context.pool.query({
    text: 'SELECT value_bytes, value_bytes(property_values) FROM objects WHERE owner_id = $1 ORDER BY created_at, id',
    values: [account.id],
    rowMode: 'array',
  });
  assert.deepEqual(rows, [20, 6, 6, 4].map(twice));
  assert.deepEqual(
    phone.classOf(classId).objects.map(({ byteSize }) => byteSize),
    [20, 6, 6, 4],
  );
});

test('values past the limit are refused in the app and on the server, and an offline one waits for room', async () => {
  const { account, phone, tablet, classId, ids, dune, add, syncBoth, rowsOnBoth } = await withHeavyBook(
    LIMIT - 10,
  );
  await assert.rejects(add(phone, 'Walden', 'X'), /storageFull/);
  assert.equal(phone.rows(classId).length, 2);
  const { status, body } = await account.api.post('/objects', {
    classId,
    values: { [ids.Title]: 'Ulysses' },
  });
  assert.deepEqual([status, body.error.code], [409, 'storageFull']);
  assert.match(body.error.message, /100 MB/);

  await add(phone, 'Walden');
  await add(tablet, 'Kim');
  await syncBoth();
  assert.deepEqual(notSavedOn(tablet), [['objects', 'storageFull', 1]]);
  await tablet.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.map(([title]) => title)),
    twice(['Emma', 'Walden', 'Kim']),
  );
});

test('an account that is already larger keeps everything, and can shrink and delete', async () => {
  const { phone, tablet, classId, ids, dune, add, setPages, rowsOnBoth } = await withHeavyBook(3 * LIMIT);
  await assert.rejects(add(phone, 'Kim'), /storageFull/);
  await setPages(phone, 500);
  await phone.store.save({ objects: [{ id: dune, values: { [ids.Title]: 'D' } }] });
  assert.deepEqual((await rowsOnBoth())[1][0], ['D', 500]);

  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await phone.sync();
  await eraseExpiredRecords(world.server.context);
  await tablet.sync();
  assert.equal(tablet.classOf(classId).deletedObjects.length, 1);
  await assert.rejects(add(phone, 'Kim'), /deletedFull/);
  await phone.store.save({ objects: [{ id: dune, presence: 'erased' }] });
  await add(phone, 'Kim');
  assert.equal((await rowsOnBoth())[1].length, 2);
});

test('tombstones go after a year, and a device that was away all that time revives nothing', async () => {
  const { account, phone, tablet, objectIds, setPages, add, rowsOnBoth, syncBoth } = await world.twoDevices([
    ['Dune', 412],
    ['Emma', 474],
    ['Kim', 368],
  ]);
  await world.server.setPlan(account.id, 't99', 1_000);
  const birds = await account.api.createClass('Birds', { Name: 'string' }, [['Lark']]);
  await syncBoth();
  await setPages(tablet, 500);
  await add(tablet, 'Walden');
  await phone.store.save({
    classes: [{ id: birds.id, presence: 'deleted' }],
    objects: objectIds.slice(0, 2).map((id) => ({ id, presence: 'deleted' })),
  });
  await phone.sync();
  world.pass((LIMITS.tombstoneDays + 1) * DAY_MS);
  await eraseExpiredRecords(world.server.context);
  assert.doesNotMatch(JSON.stringify((await account.api.get('/changes')).body), /"(erased|deleted)"/);

  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['Kim', 368],
      ['Walden', null],
    ]),
  );
  assert.deepEqual(
    [tablet.classOf(birds.id), notSavedOn(tablet)],
    [undefined, [['objects', 'erasedElsewhere', 1]]],
  );
  await tablet.store.retryNotSaved(tablet.store.snapshot().notSaved);
  assert.deepEqual((await rowsOnBoth())[0][0], ['Dune', 500]);
});

test('deleted properties and their tombstones are bounded, and a new device is sent no tombstone', async () => {
  const { account, phone, classId, dune, setPages } = await world.twoDevices([
    ['Dune', 412],
    ['Emma', 474],
  ]);
  const kept = LIMITS.recentlyDeletedRecords;
  const property = { classId, name: 'Old', type: 'string', presence: 'deleted' };
  await account.api.mustPost('/properties', Array(2 * kept + 5).fill(property));
  await eraseExpiredRecords(world.server.context);
  assert.equal((await account.api.get('/changes')).body.properties.length, 2 + 2 * kept);
  await phone.sync();
  await setPages(phone, 1);
  assert.equal(Object.keys(phone.store.state.outbox[0].patches[0].values).length, 1);

  await account.api.patch(`/objects/${dune}`, { presence: 'erased' });
  const laptop = await createDevice(world.server.backend, account, world.now);
  await laptop.sync();
  const { objects, properties } = laptop.store.state.mirror;
  assert.deepEqual([objects.all().length, properties.all().length], [1, 2 + kept]);
});
