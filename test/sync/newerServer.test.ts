import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import {
  dataClassSchema,
  FEED_DEFAULTS,
  feedSchema,
  mediaAssetSchema,
  profileSchema,
  propertySchema,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  serverInfoSchema,
  storedObjectSchema,
  subscriptionStatusSchema,
  viewSchema,
} from '@rowlark/core';
import { usedMedia, writeBackup } from '../../services/backup';
import { mediaStateOf } from '../../services/media/mediaState';
import { createViewEngine, viewsOf } from '../../services/views';
import { zipFile } from '../../services/zip/writeZip';
import { createKeeper } from '../support/backups';
import { enumPaths, setAt } from '../support/futureValues';
import { viewOf } from '../support/viewFixtures';
import { createDevice } from './device';
import { notSavedOn, setUpWorld } from './world';

const world = setUpWorld();

test('a record with a field that this release does not know can still be changed', async () => {
  const {
    account: { api },
    phone,
    classId,
  } = await world.twoDevices();
  await api.patch(`/classes/${classId}`, { name: 'Shelf' });
  const { body } = await api.get(`/changes?since=${phone.store.state.pull.cursor}`);
  body.classes[0].folder = 'Home';
  phone.network.interfere({ path: '/changes', status: 200, body });
  await phone.sync();
  await phone.store.save({ classes: [{ id: classId, name: 'Novels' }] });
  const { name, folder } = phone.classOf(classId);
  assert.deepEqual([name, folder], ['Novels', 'Home']);
  await phone.sync();
  assert.equal((await api.get(`/classes/${classId}`)).body.name, 'Novels');
});

test('a reason for refusing that this release does not know does not hold up the outbox', async () => {
  const { phone, add } = await world.twoDevices();
  const { objectIds } = await add(phone, 'Emma');
  const body = {
    version: 1,
    needsPull: true,
    refused: [{ kind: 'objects', id: objectIds[0], reason: 'tooOld' }],
  };
  phone.network.interfere({ pushing: 'objects', status: 200, body, times: Infinity });
  await phone.sync();
  assert.deepEqual(notSavedOn(phone), [['objects', 'needsUpdate', 1]]);
});

async function createFullAccount() {
  const account = await world.server.createAccount('t99');
  const { api } = account;
  const { id: classId, ids } = await api.createClass('Books', { Title: 'string', Pages: 'string' }, [
    ['Dune', '412'],
    ['Emma', '474'],
  ]);
  await api.patch(`/properties/${ids.Pages}`, { type: 'integer' });
  const url = 'https://feeds.invalid/books.json';
  const plan = {
    layout: { format: 'json', location: { path: [], shape: 'rows' } },
    columns: [{ header: 'Pages', propertyId: ids.Pages, format: '.', isDeclined: false }],
    keyPropertyId: null,
  };
  await api.mustPost('/classes', { id: classId, importPlans: [plan] });
  await api.mustPost('/feeds', {
    classId,
    url,
    options: { ...FEED_DEFAULTS.options, mapping: { url, plan } },
  });
  const pages = { propertyId: ids.Pages, filters: [{ op: 'gt', operand: '450' }], aggregation: 'sum' };
  await api.mustPost('/views', {
    classId,
    index: 0,
    slots: viewOf([null, pages]).slots,
    rulers: [{ axis: 'y', value: 1, scale: 'number', label: '' }],
  });
  const { body } = await api.get('/changes');
  body.profile.tierChange = { tier: 't99', at: body.profile.subscriptionExpiresAt };
  body.media.push({
    key: 'file-0123456789abcdef',
    kind: 'picture',
    sourceUrl: null,
    byteSize: 0,
    status: 'failed',
    failure: 'damaged',
  });
  return { account, classId, ids, body };
}

let fullAccount;

/** A new device whose first pull, of an account with every kind of record, has passed through `change`. */
async function pullChanged(change) {
  const { account, classId, ids, body } = await (fullAccount ??= createFullAccount());
  const changed = structuredClone(body);
  change(changed, ids);
  const device = await createDevice(world.server.backend, account, world.now);
  device.network.interfere({ path: '/changes', status: 200, body: changed });
  assert.equal((await device.round()).hasPulled, true);
  await device.restart();
  return { device, classId, ids, snapshot: device.store.snapshot(), books: device.classOf(classId) };
}

/** Every view runs, and a backup restores to what is shown. */
async function assertTheRestWorks({ classes, assets }) {
  for (const dataClass of classes) {
    const counts = viewsOf(dataClass).map(
      (view) => createViewEngine('en-US').run({ ...dataClass, view }).total.count,
    );
    assert.equal(counts[1], dataClass.objects.length);
    const backup = writeBackup({ classes, media: usedMedia(classes, assets), now: world.now() });
    const { added } = await (
      await createKeeper()
    ).restore(await buffer(zipFile('Backup', backup.entries).content));
    assert.equal(added, dataClass.objects.length);
  }
}

const FUTURE_CASES = {
  classes: [
    dataClassSchema,
    ({ snapshot, books }, [field]) =>
      assert.deepEqual(
        [snapshot.newerClassCount, books?.[field]],
        { importPlans: [0, []], answer: [0, null] }[field] ?? [1, undefined],
      ),
  ],
  properties: [
    propertySchema,
    ({ device, classId, books }) => {
      assert.deepEqual(device.rows(classId), [['Dune'], ['Emma']]);
      assert.deepEqual(books.newer, {
        propertyNames: ['Pages'],
        viewIndexes: [0],
        hasFeed: true,
        objectCount: 0,
      });
    },
  ],
  views: [viewSchema, ({ books }) => assert.deepEqual([books.views, books.newer.viewIndexes], [[], [0]])],
  feeds: [feedSchema, ({ books }) => assert.deepEqual([books.feed, books.newer.hasFeed], [undefined, true])],
  objects: [
    storedObjectSchema,
    ({ books }) => assert.deepEqual([books.objects.length, books.newer.objectCount], [1, 1]),
  ],
  media: [
    mediaAssetSchema,
    ({ snapshot }) => {
      const [[key, asset]] = snapshot.assets;
      assert.equal(mediaStateOf(key, asset, undefined).failure, 'needsUpdate');
    },
  ],
  profile: [
    profileSchema,
    ({ snapshot: { profile, canWrite, cap } }, [field]) =>
      assert.deepEqual(
        [profile.tier, profile.tierChange.tier, canWrite, cap],
        field === 'tier' ? ['newer', 't99', true, 9_999] : ['t99', 'newer', true, 99],
      ),
  ],
};

for (const [part, [schema, check]] of Object.entries(FUTURE_CASES)) {
  for (const path of enumPaths(schema, 'Pages')) {
    test(`a future value at ${part}.${path.join('.')} is set apart, and the rest works`, async () => {
      const scene = await pullChanged((body, ids) => {
        const records = [body[part]].flat();
        const target = records.find(({ id }) => id === ids.Pages) ?? records[0];
        setAt(
          target,
          path.map((step) => ids[step] ?? step),
          'hologram',
        );
      });
      check(scene, path);
      await assertTheRestWorks(scene.snapshot);
    });
  }
}

test('future providers, stores and tiers do not spoil the answers that they come in', () => {
  const info = serverInfoSchema.parse({ signInProviders: ['passkey', 'google'], contactEmail: '' });
  assert.deepEqual(info.signInProviders, ['google']);
  const status = subscriptionStatusSchema.parse({
    tier: 'family',
    expiresAt: null,
    willRenew: true,
    store: 'web',
  });
  assert.deepEqual([status.tier, status.store], ['newer', 'other']);
});

test('a record can say that it needs a later protocol, and is then neither shown nor overwritten', async () => {
  const { device, classId, books } = await pullChanged((body) =>
    Object.assign(body.views[0], { period: 'week', needsProtocol: PROTOCOL_VERSION + 1 }),
  );
  assert.deepEqual(books.newer.viewIndexes, [0]);
  await assert.rejects(
    device.store.save({ views: [{ classId, index: 0, displayMode: 'chart' }] }),
    /needsUpdate/,
  );
});

test('unknown fields, plans and values survive edits', async () => {
  const { device, classId, ids, books } = await pullChanged((body) => {
    body.views[0].slots[1].width = 120;
    body.views[0].slots[1].filters[0].note = 'Long ones';
    body.classes[0].importPlans[0].layout.format = 'xlsx';
    body.properties.push({
      ...body.properties[0],
      id: 'place',
      name: 'Place',
      type: 'location',
      retypes: [],
    });
    for (const object of body.objects) Object.assign(object, { isPinned: true }).values.place = [48.2, 16.4];
  });
  const [view] = books.views;
  const [{ id }] = books.objects;
  await device.store.save({ views: [{ id: view.id, displayMode: 'chart' }] });
  await device.store.save({
    classes: [
      { id: classId, importPlans: [{ layout: { format: 'csv' }, columns: [], keyPropertyId: null }] },
    ],
    views: [{ id: view.id, slots: view.slots.map((slot) => ({ ...slot, sort: 'desc' })) }],
  });
  await device.store.undo(await device.store.save({ objects: [{ id, values: { [ids.Pages]: 1 } }] }));

  const { views, classes, objects } = device.store.state.visible;
  const { width, filters, sort } = views.get(view.id).slots[1];
  assert.deepEqual([width, filters[0].note, sort], [120, 'Long ones', 'desc']);
  assert.deepEqual(
    classes.get(classId).importPlans.map(({ layout }) => layout.format),
    ['csv', 'xlsx'],
  );
  assert.deepEqual([objects.get(id).isPinned, objects.get(id).values.place], [true, [48.2, 16.4]]);
});

test('a server can ask for an update, and the work waits for it', async () => {
  const { account, phone, add, rowsOnBoth } = await world.twoDevices([]);
  const answer = await fetch(`${world.server.url}/changes`, {
    headers: { Authorization: `Bearer ${account.token}`, [PROTOCOL_HEADER]: '0' },
  });
  assert.equal(answer.status, 426);
  phone.network.interfere({ status: answer.status, body: await answer.json(), times: Infinity });
  await add(phone, 'Emma');
  assert.equal((await phone.round()).needsUpdate, true);
  await phone.restart();
  assert.deepEqual([phone.store.snapshot().waiting, notSavedOn(phone)], [1, []]);
  phone.network.stopInterfering();
  assert.deepEqual((await rowsOnBoth())[1], [['Emma', null]]);
});
