import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEED_DEFAULTS, feedIdOf, HOUR_MS, mediaKeyForUrl, type Feed } from '@rowlark/core';
import { eraseExpiredRecords } from '../../server/records/expiry';
import { withHeldChanges, withUnsentAssets } from '../../services/store/withHeldChanges';
import { backUpAccount } from '../support/serverBackup';
import type { Device } from './device';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

/** The phone writes as a feed would. */
async function withFeed(mode: Feed['mode'], keepNewest: number | null = null) {
  const scene = await world.twoDevices([]);
  const { phone, classId, ids } = scene;
  const feedId = feedIdOf(classId);
  const options = { ...FEED_DEFAULTS.options, keepNewest };
  await phone.store.save({ feeds: [{ classId, url: 'https://feed.invalid', mode, options }] });
  await scene.syncBoth();
  function tick(id: string, ...erased: string[]) {
    world.pass(1_000);
    const removals = erased.map((old) => ({ id: old, feedId, presence: 'erased' as const }));
    return phone.store.save({ objects: [...removals, { id, classId, feedId, values: { [ids.Title]: id } }] });
  }
  const titlesOnBoth = async () =>
    (await scene.rowsOnBoth()).map((rows) => rows.map(([title]) => title).join(''));
  return { ...scene, tick, titlesOnBoth };
}

function fileFrom({ store }: Device) {
  const { classes, leftOut } = withHeldChanges(store.state, store.snapshot().classes);
  const tables = classes.map(({ name, objects, properties }) => [
    name,
    objects.map(({ values }) => properties.map(({ id }) => values[id] ?? null)),
  ]);
  return { ...Object.fromEntries(tables), leftOut: leftOut.map(({ reason }) => reason) };
}

test("an append feed's rows count as unsent, and setting them aside keeps them", async () => {
  const { phone, tick, titlesOnBoth } = await withFeed('append');
  await tick('a').then(() => tick('b'));
  assert.equal(phone.store.snapshot().unsent, 2);
  await phone.store.setAside(phone.store.state.outbox[0]);
  assert.deepEqual([phone.store.snapshot().unsent, notSavedOn(phone)], [2, [['objects', 'setAside', 2]]]);
  await phone.store.retryNotSaved(phone.store.state.notSaved);
  assert.deepEqual([await titlesOnBoth(), phone.store.snapshot().unsent], [twice('ab'), 0]);
});

test("a replace feed's rows do not, since its next run brings them again", async () => {
  const { phone, tick } = await withFeed('replace');
  await tick('a');
  assert.equal(phone.store.snapshot().unsent, 0);
  await phone.store.setAside(phone.store.state.outbox[0]);
  assert.deepEqual(notSavedOn(phone), []);
});

test('appended rows that the cap refuses are stored once there is room', async () => {
  const { account, phone, tick, titlesOnBoth } = await withFeed('append');
  await tick('a').then(() => tick('b'));
  await account.api.createClass('Filler', { Title: 'string', Pages: 'integer' }, numbered(98));
  await phone.sync();
  assert.deepEqual(notSavedOn(phone), [['objects', 'limit', 1]]);
  await world.server.setPlan(account.id, 't999');
  assert.deepEqual(await titlesOnBoth(), twice('ab'));
});

for (const keepNewest of [null, 5]) {
  test(`a restored server is sent the appended rows that it lacks, keeping ${keepNewest ?? 'all'}`, async () => {
    const { account, tick, syncBoth, titlesOnBoth } = await withFeed('append', keepNewest);
    await tick('a').then(syncBoth);
    const restore = await backUpAccount(world.server.context.pool, account.id);
    await tick('b').then(syncBoth).then(restore);
    await tick('c');
    assert.deepEqual(await titlesOnBoth(), twice('abc'));
  });
}

test('a device that was away brings back no row that the feed has erased since', async () => {
  const { phone, tick, syncBoth, titlesOnBoth } = await withFeed('append', 1);
  await tick('a').then(syncBoth);
  await tick('b', 'a').then(phone.sync);
  world.pass(2 * HOUR_MS);
  await eraseExpiredRecords(world.server.context);
  assert.deepEqual(await titlesOnBoth(), twice('b'));
});

test('a file holds what a lapse refused, but for deletions', async () => {
  const { account, phone, classId, objectIds, add, setPages } = await world.twoDevices(numbered(2));
  await setPages(phone, 500).then(() => add(phone, 'Emma'));
  await phone.store.save({
    classes: [{ id: 'birds', name: 'Birds' }],
    properties: [{ id: 'name', classId: 'birds', name: 'Name', type: 'string' }],
    objects: [
      { classId: 'birds', values: { name: 'Lark' } },
      { id: objectIds[1], presence: 'deleted' },
    ],
  });
  await world.server.setPlan(account.id, 't99', -1);
  await phone.sync().then(phone.restart);
  assert.deepEqual(fileFrom(phone), {
    Books: [
      ['Book 0', 500],
      ['Book 1', 1],
      ['Emma', null],
    ],
    Birds: [['Lark']],
    leftOut: [],
  });
  assert.deepEqual(phone.rows(classId), numbered(2));
});

test('a file names what it has no class for', async () => {
  const { account, phone, classId, add } = await world.twoDevices();
  await add(phone, 'Emma');
  await account.api.delete(`/classes/${classId}`);
  await phone.sync();
  assert.deepEqual(fileFrom(phone), { leftOut: ['classDeleted'] });
});

test('a picture URL that has not been sent counts as unsent, and a file can name it', async () => {
  const { store } = (await world.twoDevices()).phone;
  const source = { kind: 'picture', sourceUrl: 'https://covers.invalid/dune.jpg' } as const;
  await store.save({ media: [source] });
  const asset = withUnsentAssets(store.state).get(mediaKeyForUrl(source));
  assert.deepEqual([store.snapshot().unsent, asset?.sourceUrl], [1, source.sourceUrl]);
});
