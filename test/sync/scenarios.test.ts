import { HOUR_MS, MINUTE_MS } from '@rowlark/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUpAccount } from '../support/serverBackup';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

test('a bulk write whose answer is lost adds no duplicates and takes no more room', async () => {
  const { phone, add, rowsOnBoth } = await world.twoDevices(numbered(97));
  await add(phone, 'A', 'B');
  phone.network.interfere({ loses: 'answer', times: 2 });
  await phone.round();
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.slice(97)),
    twice([
      ['A', null],
      ['B', null],
    ]),
  );
  assert.equal(phone.network.requests.filter(({ method }) => method === 'POST').length, 2);
  assert.deepEqual(notSavedOn(phone), []);
});

test('a timed-out request that lands after a later edit leaves the later edit', async () => {
  const { phone, setPages, rowsOnBoth } = await world.twoDevices();
  await setPages(phone, 1);
  phone.network.interfere({ pushing: 'objects', loses: 'request' });
  await phone.round();
  const timedOut = phone.network.requests.findLast(({ method }) => method === 'POST')!;
  await setPages(phone, 2);
  await phone.sync();
  assert.equal((await world.server.backend.request(timedOut)).status, 200);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 2]]));
});

for (const hours of [5, -5]) {
  for (const when of ['before', 'after']) {
    test(`the edit made later wins when a clock is set ${hours} hours off ${when} the last pull`, async () => {
      for (const phoneIsLater of [true, false]) {
        const { phone, tablet, setPages, rowsOnBoth } = await world.twoDevices();
        phone.clockSkew = hours * HOUR_MS;
        if (when === 'before') await phone.sync().then(phone.restart);
        world.pass(MINUTE_MS);
        await setPages(phoneIsLater ? tablet : phone, 1);
        world.pass(MINUTE_MS);
        await setPages(phoneIsLater ? phone : tablet, 2);
        world.pass(MINUTE_MS);
        assert.deepEqual(await rowsOnBoth(), twice([['Dune', 2]]));
      }
    });
  }
}

test('an edit beats the version it was based on, however slow the clock', async () => {
  const { phone, setPages, rowsOnBoth } = await world.twoDevices();
  phone.clockSkew = -1000 * HOUR_MS;
  await phone.restart();
  await setPages(phone, 1);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1]]));
});

test('between an edit and a delete, the later one wins', async () => {
  const { phone, tablet, dune, setPages, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await setPages(tablet, 1);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1]]));
  await setPages(tablet, 2);
  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  assert.deepEqual(await rowsOnBoth(), twice([]));
});

test('an edit that revives a deleted object needs room under the cap', async () => {
  const { phone, tablet, dune, add, setPages, rowsOnBoth } = await world.twoDevices(numbered(99));
  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await add(phone, 'Takes its place');
  await setPages(tablet, 1);
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.length),
    twice(99),
  );
  assert.deepEqual(notSavedOn(tablet), [['objects', 'limit', 1]]);
});

test('objects added to a class that was deleted elsewhere arrive when it is restored', async () => {
  const { phone, tablet, classId, add, syncBoth, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({ classes: [{ id: classId, presence: 'deleted' }] });
  await add(tablet, 'Emma');
  await syncBoth();
  assert.deepEqual(notSavedOn(tablet), [['objects', 'classDeleted', 1]]);
  await phone.store.save({ classes: [{ id: classId, presence: 'live' }] });
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['Dune', 412],
      ['Emma', null],
    ]),
  );
  assert.deepEqual(notSavedOn(tablet), []);
});

test('objects added to a class that was deleted for good keep its name and properties in Not saved', async () => {
  const { phone, tablet, classId, add } = await world.twoDevices();
  await phone.store.save({ classes: [{ id: classId, presence: 'erased' }] });
  await phone.sync();
  await add(tablet, 'Emma');
  tablet.network.interfere({ pushing: 'objects', loses: 'request' });
  await tablet.sync();
  const [entry] = tablet.store.snapshot().notSaved;
  assert.deepEqual(
    [entry?.className, entry?.properties.map(({ name }) => name)],
    ['Books', ['Title', 'Pages']],
  );
});

test('offline adds past the cap store what fits, and the rest arrives after an upgrade', async () => {
  const { account, phone, tablet, add, syncBoth, rowsOnBoth } = await world.twoDevices(numbered(96));
  await add(phone, 'A', 'B');
  await add(tablet, 'C', 'D', 'E');
  await syncBoth();
  await tablet.restart();
  assert.deepEqual(
    [tablet.store.snapshot().usedObjects, notSavedOn(tablet)],
    [99, [['objects', 'limit', 2]]],
  );
  await world.server.setPlan(account.id, 't999');
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.slice(96).map(([title]) => title)),
    twice([...'ABCDE']),
  );
});

test('a whole class made offline waits out a lapse and arrives after the renewal', async () => {
  const { account, phone, tablet, syncBoth } = await world.twoDevices();
  await phone.store.save({
    classes: [{ id: 'birds', name: 'Birds' }],
    properties: [{ id: 'name', classId: 'birds', name: 'Name', type: 'string' }],
    views: [{ classId: 'birds', index: 0, name: 'Seen' }],
    objects: [{ classId: 'birds', values: { name: 'Lark' } }],
  });
  await world.server.setPlan(account.id, 't99', -1);
  await syncBoth();
  assert.deepEqual(
    notSavedOn(phone),
    ['classes', 'properties', 'objects'].map((kind) => [kind, 'lapsed', 1]),
  );
  assert.deepEqual(
    phone.store.snapshot().notSaved.map(({ className }) => className),
    ['Birds', 'Birds', 'Birds'],
  );
  await world.server.setPlan(account.id, 't99');
  await syncBoth();
  assert.deepEqual(
    [tablet.rows('birds'), tablet.classOf('birds')?.views[0]?.name, notSavedOn(phone)],
    [[['Lark']], 'Seen', []],
  );
});

test('view settings can be changed after a lapse, and sync after the renewal', async () => {
  const { account, phone, tablet, classId, add, syncBoth } = await world.twoDevices();
  await world.server.setPlan(account.id, 't99', -1);
  await syncBoth();
  await assert.rejects(add(phone, 'Emma'), /lapsed/);
  await phone.store.save({ views: [{ classId, index: 0, name: 'All of it' }] });
  await syncBoth();
  assert.deepEqual(
    [phone.classOf(classId)?.views[0]?.name, phone.store.snapshot().waiting],
    ['All of it', 0],
  );
  await world.server.setPlan(account.id, 't99');
  await syncBoth();
  assert.equal(tablet.classOf(classId)?.views[0]?.name, 'All of it');
});

test('a 401 keeps the outbox, which resumes when the same account signs in', async () => {
  const { account, phone, add, rowsOnBoth } = await world.twoDevices([]);
  await add(phone, 'Emma');
  phone.token = 'no-longer-valid';
  await phone.sync();
  await phone.restart();
  assert.equal(phone.store.snapshot().waiting, 1);
  phone.token = account.token;
  assert.deepEqual(await rowsOnBoth(), twice([['Emma', null]]));
});

test('late values pass through a change of type, and those that fail go to Not saved', async () => {
  const { phone, tablet, classId, ids, rowsOnBoth } = await world.twoDevices([]);
  await phone.store.save({ properties: [{ id: ids.Title, type: 'integer' }] });
  await tablet.store.save({
    objects: ['1984', 'Emma'].map((title) => ({ classId, values: { [ids.Title]: title, [ids.Pages]: 7 } })),
  });
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      [1984, 7],
      [null, 7],
    ]),
  );
  assert.deepEqual(notSavedOn(tablet), [['objects', 'propertyChanged', 1]]);
  assert.match(JSON.stringify(tablet.store.snapshot().notSaved[0]?.records), /Emma/);
});

test('a late value for a deleted property waits in Not saved until that is back, and the rest of the edit is saved', async () => {
  const { phone, tablet, dune, ids, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({ properties: [{ id: ids.Pages, presence: 'deleted' }] });
  await tablet.store.save({ objects: [{ id: dune, values: { [ids.Title]: 'Dune II', [ids.Pages]: 256 } }] });
  assert.deepEqual(await rowsOnBoth(), twice([['Dune II']]));
  assert.deepEqual([notSavedOn(phone), notSavedOn(tablet)], [[], [['objects', 'propertyChanged', 1]]]);

  await phone.store.save({ properties: [{ id: ids.Pages, presence: 'live' }] });
  assert.deepEqual(await rowsOnBoth(), twice([['Dune II', 256]]));
  assert.deepEqual(notSavedOn(tablet), []);
});

for (const order of ['first', 'last']) {
  test(`a property that the sender never knew keeps its value when the later edit arrives ${order}`, async () => {
    const { phone, tablet, classId, dune, setPages, rowsOnBoth } = await world.twoDevices();
    await phone.store.save({
      properties: [{ id: 'author', classId, name: 'Author', type: 'string' }],
      objects: [{ id: dune, values: { author: 'Herbert' } }],
    });
    await setPages(tablet, 500);
    if (order === 'first') await tablet.sync();
    assert.deepEqual(await rowsOnBoth(), twice([['Dune', 500, 'Herbert']]));
  });
}

test('two devices that create the same property name keep both, the second numbered', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  for (const { store } of [phone, tablet])
    await store.save({ properties: [{ classId, name: 'Price', type: 'double' }] });
  await syncBoth();
  const names = [phone, tablet].map((device) => device.classOf(classId)?.properties.map(({ name }) => name));
  assert.deepEqual(names, twice(['Title', 'Pages', 'Price', 'Price (2)']));
});

test('an item that always fails does not stop pulls, and can be set aside and retried', async () => {
  const { phone, tablet, classId, add, rowsOnBoth } = await world.twoDevices([]);
  phone.network.interfere({ pushing: 'classes', status: 500, times: Infinity });
  await phone.store.save({ classes: [{ id: classId, name: 'Library' }] });
  await add(phone, 'Behind it');
  await add(tablet, 'From the tablet');
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.length),
    [2, 1],
  );
  await phone.store.setAside((await phone.round()).failedItem!);
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.length),
    [2, 2],
  );
  assert.deepEqual(notSavedOn(phone), [['classes', 'setAside', 1]]);
  phone.network.stopInterfering();
  await phone.store.retryNotSaved(phone.store.snapshot().notSaved);
  await rowsOnBoth();
  assert.equal(tablet.classOf(classId)?.name, 'Library');
});

test('an app killed at any point of an import keeps all of it or none', async () => {
  const { phone } = await world.twoDevices([], 't9999');
  const outcomes = new Set<string>();
  for (let statements = 0; !outcomes.has('1200') && statements < 20; statements++) {
    const classId = `import${statements}`;
    phone.statementsLeft = statements;
    const objects = Array.from({ length: 1_200 }, () => ({ classId }));
    await phone.store.save({ classes: [{ id: classId, name: 'Import' }], objects }).catch(() => undefined);
    await phone.restart();
    outcomes.add(String(phone.classOf(classId)?.objects.length));
    assert.equal((await phone.store.readHistory({ classId })).length, phone.classOf(classId) ? 1 : 0);
  }
  assert.deepEqual([...outcomes], ['undefined', '1200']);
});

test('a server restored from an older backup is sent what it lacks', async () => {
  const { account, phone, tablet, classId, ids, add, setPages, rowsOnBoth } = await world.twoDevices();
  const restore = await backUpAccount(world.server.context.pool, account.id);
  await setPages(phone, 500);
  await add(phone, 'Emma');
  await phone.sync();
  await restore();
  // Enough writes to carry the version past the phone's cursor, so that only the checksum can tell.
  for (const title of ['A', 'B', 'C'])
    await account.api.post('/objects', { id: 'late', classId, values: { [ids.Title]: title } });
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['Dune', 500],
      ['Emma', null],
      ['C', null],
    ]),
  );
  assert.deepEqual([notSavedOn(phone), notSavedOn(tablet)], twice([]));
});

test('a local write that fails changes nothing, and the next one works', async () => {
  const { phone, classId, setPages, rowsOnBoth } = await world.twoDevices();
  phone.statementsLeft = 1;
  await assert.rejects(setPages(phone, 1), /disk is full/);
  assert.deepEqual([phone.rows(classId), phone.store.snapshot().waiting], [[['Dune', 412]], 0]);
  phone.statementsLeft = Infinity;
  await setPages(phone, 2);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 2]]));
});

test('a class that is filled and deleted for good while offline leaves nothing in Not saved', async () => {
  const { phone, classId, add } = await world.twoDevices();
  await add(phone, 'Emma');
  for (const presence of ['deleted', 'erased'] as const)
    await phone.store.save({ classes: [{ id: classId, presence }] });
  await phone.sync();
  assert.deepEqual([notSavedOn(phone), phone.store.state.outbox], [[], []]);
});

test('the ids of a class that was deleted for good can be used in another', async () => {
  const {
    account: { api },
    phone,
    classId,
    dune,
  } = await world.twoDevices();
  await api.patch(`/classes/${classId}`, { presence: 'erased' });
  await api.mustPost('/classes', { id: 'novels', name: 'Novels' });
  await api.mustPost('/objects', { id: dune, classId: 'novels' });
  await phone.sync();
  const { added } = await phone.store.save({ objects: numbered(99).map(() => ({ classId: 'novels' })) });
  assert.equal(added, 98);
});

test("an object that was stored while the server's clock ran fast can still be edited", async () => {
  const { account, phone, dune, setPages, rowsOnBoth } = await world.twoDevices();
  world.pass(HOUR_MS);
  await account.api.patch(`/objects/${dune}`, {});
  world.pass(-HOUR_MS);
  await phone.sync();
  await setPages(phone, 500);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 500]]));
});

test('a plan that runs out while the device is offline shows as lapsed once a save is refused', async () => {
  const { phone, add } = await world.twoDevices();
  assert.equal(phone.store.snapshot().canWrite, true);
  world.pass(31 * 24 * HOUR_MS);
  await assert.rejects(add(phone, 'Emma'), /lapsed/);
  assert.equal(phone.store.snapshot().canWrite, false);
});
