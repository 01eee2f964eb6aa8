import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, feedIdOf, HOUR_MS, LIMITS } from '@rowlark/core';
import { eraseExpiredRecords } from '../../server/records/expiry';
import { notSavedOn, setUpWorld, twice } from './world';

const world = setUpWorld();

test('what is deleted stays on every device for 30 days, and then nothing of it remains', async () => {
  const { account, phone, tablet, classId, dune, ids, syncBoth } = await world.twoDevices([
    ['Dune', 412],
    ['Emma', 47447447],
  ]);
  const birds = await account.api.createClass('Birds', { Name: 'string' }, [['Lark']]);
  await syncBoth();
  await phone.store.save({
    classes: [{ id: birds.id, presence: 'deleted' }],
    properties: [{ id: ids.Pages, presence: 'deleted' }],
    objects: [{ id: dune, presence: 'deleted' }],
  });
  await syncBoth();
  const deletedAfter = async (days: number) => {
    world.pass(days * DAY_MS);
    await eraseExpiredRecords(world.server.context);
    await tablet.sync();
    return [tablet.classOf(classId)?.deletedObjects.length, tablet.store.snapshot().deletedClasses.length];
  };
  assert.deepEqual(await deletedAfter(29), [1, 1]);
  assert.deepEqual(await deletedAfter(2), [0, 0]);
  for (const holder of [(await account.api.get('/changes')).body, tablet.store.state.mirror.objects.all()]) {
    assert.doesNotMatch(JSON.stringify(holder), /"(Dune|Lark|Birds)"|:47447447/);
  }
  assert.deepEqual(tablet.rows(classId), [['Emma']]);
});

test('Recently deleted keeps only the newest objects past its limit', async () => {
  const { api, id } = await world.server.createAccount();
  const { id: classId } = await api.createClass('Many', {});
  const start = world.now() - HOUR_MS;
  const puts = Array.from({ length: LIMITS.recentlyDeletedObjects + 2 }, (_, i) => ({
    id: `n${i}`,
    classId,
    presence: 'deleted',
    updatedAt: new Date(start + i).toISOString(),
  }));
  await api.mustPost('/objects/bulk', { puts });
  await eraseExpiredRecords(world.server.context);
  const { pool } = world.server.context;
  const { rows } = await pool.query(
    "SELECT id FROM objects WHERE owner_id = $1 AND presence = 'erased' ORDER BY id",
    [id],
  );
  await pool.query('DELETE FROM classes WHERE owner_id = $1', [id]);
  assert.deepEqual(rows, [{ id: 'n0' }, { id: 'n1' }]);
});

test('a device that was away for months revives nothing, and keeps an edit made after the deletion', async () => {
  const { account, phone, tablet, objectIds, setPages, rowsOnBoth } = await world.twoDevices([
    ['Dune', 412],
    ['Emma', 474],
  ]);
  await world.server.setPlan(account.id, 't99', 365);
  await phone.store.save({ objects: objectIds.map((id) => ({ id, presence: 'deleted' })) });
  await phone.sync();
  world.pass(DAY_MS);
  await setPages(tablet, 500);
  world.pass(90 * DAY_MS);
  await eraseExpiredRecords(world.server.context);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 500]]));
});

test("a device over an hour behind gets a feed's objects whole, and a hand edit beats the feed", async () => {
  const { phone, tablet, classId, ids, syncBoth, rowsOnBoth } = await world.twoDevices([]);
  const feedId = feedIdOf(classId);
  const reading = (id: string) => ({ id, classId, feedId, values: { [ids.Title]: id } });
  await phone.store.save({ objects: ['a', 'b'].map(reading) });
  await syncBoth();
  await tablet.store.save({ objects: [{ id: 'a', values: { [ids.Pages]: 1 } }] });
  await phone.store.save({
    objects: [...['a', 'b'].map((id) => ({ id, feedId, presence: 'erased' as const })), reading('c')],
  });
  await phone.round();
  world.pass(2 * HOUR_MS);
  await eraseExpiredRecords(world.server.context);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['a', 1],
      ['c', null],
    ]),
  );
  assert.deepEqual([tablet.classOf(classId)?.deletedObjects, notSavedOn(tablet)], [[], []]);
});

test('an account that cannot be cleared up does not keep the others waiting', async (t) => {
  const { context } = world.server;
  const [broken, ...others] = [await world.twoDevices(), await world.twoDevices(), await world.twoDevices()];
  await broken.account.api.delete(`/classes/${broken.classId}`);
  for (const { account, dune } of others) await account.api.delete(`/objects/${dune}`);
  const alterClasses = (change: string) => context.pool.query(`ALTER TABLE classes ${change}`);
  await alterClasses(`ADD CONSTRAINT broken CHECK (id <> '${broken.classId}') NOT VALID`);
  t.after(() => alterClasses('DROP CONSTRAINT broken'));
  const logged = t.mock.method(context.logger, 'error', () => undefined);
  world.pass(31 * DAY_MS);
  await eraseExpiredRecords(context);
  for (const { account } of others)
    assert.equal((await account.api.get('/changes')).body.objects[0].presence, 'erased');
  assert.equal(logged.mock.callCount(), 1);
});

test('deleting an object that is already erased still beats an edit from between the two', async () => {
  const { account, phone, tablet, classId, dune, setPages, rowsOnBoth } = await world.twoDevices();
  await account.api.patch(`/objects/${dune}`, { presence: 'erased' });
  world.pass(HOUR_MS);
  await setPages(tablet, 500);
  world.pass(HOUR_MS);
  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await phone.sync();
  assert.deepEqual(await rowsOnBoth(), twice([]));
  assert.deepEqual(phone.classOf(classId)?.deletedObjects, []);
  assert.equal(tablet.store.state.conflicts[0]?.removed?.id, dune);
});

test('deleting a property, view, feed or class that is already erased leaves nothing unsent', async () => {
  const { account, phone, classId, ids } = await world.twoDevices();
  const view = await account.api.mustPost('/views', { classId, index: 0 });
  const feed = await account.api.mustPost('/feeds', { classId, url: 'https://example.com/books.json' });
  await phone.sync();
  for (const [kind, id] of Object.entries({
    properties: ids.Pages,
    views: view.id,
    feeds: feed.id,
    classes: classId,
  })) {
    await account.api.patch(`/${kind}/${id}`, { presence: 'erased' });
    world.pass(HOUR_MS);
    await phone.store.save({ [kind]: [{ id, presence: 'deleted' }] });
    await phone.sync();
    const { unsent, records } = phone.store.snapshot();
    assert.deepEqual([kind, unsent, records[kind].get(id).presence], [kind, 0, 'erased']);
  }
});
