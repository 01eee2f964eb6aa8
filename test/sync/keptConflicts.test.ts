import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '@rowlark/core';
import { eraseExpiredRecords } from '../../server/records/expiry';
import type { Device } from './device';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

const keepBoth = ({ store }: Device) => store.keepFromConflicts(store.state.conflicts, 'both');
const conflictsOn = (...devices: Device[]) => devices.flatMap(({ store }) => store.state.conflicts);

test('a conflict is raised just where something was lost, and Keep both brings all of it back', async () => {
  const changeBy = (title: string, pages: number) =>
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc.record(
          { Title: fc.constantFrom(title, 'Same'), Pages: fc.constantFrom(pages, null) },
          { requiredKeys: [] },
        ),
      },
      fc.constantFrom('deleted', 'erased'),
    );
  const pairs = fc.sample(fc.tuple(changeBy('A', 1), changeBy('B', 2)), { seed: 16, numRuns: 150 });
  const written = (change) => (typeof change === 'string' ? [] : Object.entries(change));
  // The earlier one loses. A blank that gave way to a new value is no loss.
  const lostOf = ([earlier, later]) =>
    written(earlier).filter(
      ([name, value]) => later[name] !== value && (value !== null || later[name] === undefined),
    );

  for (const laterArrivesFirst of [true, false]) {
    const { phone, tablet, classId, ids, objectIds, syncBoth } = await world.twoDevices(
      pairs.map(() => ['Dune', 412]),
      't999',
    );
    await phone.store.save({
      properties: [{ id: 'pair', classId, name: 'Pair', type: 'integer' }],
      objects: objectIds.map((id, pair) => ({ id, values: { pair } })),
    });
    await syncBoth();
    for (const [turn, { store }] of [phone, tablet].entries()) {
      world.pass(MINUTE_MS);
      const objects = pairs.map(({ [turn]: change }, index) => ({
        id: objectIds[index],
        ...(typeof change === 'string'
          ? { presence: change }
          : { values: Object.fromEntries(written(change).map(([name, value]) => [ids[name], value])) }),
      }));
      await store.save({ objects });
    }
    if (laterArrivesFirst) await tablet.sync();
    await syncBoth();
    assert.deepEqual(
      conflictsOn(phone, tablet).map(({ objectId }) => objectId),
      objectIds.filter((_, index) => lostOf(pairs[index]).length > 0),
    );

    for (const device of [phone, tablet]) await keepBoth(device);
    await syncBoth();
    assert.deepEqual(conflictsOn(phone, tablet), []);
    assert.deepEqual(phone.rows(classId), tablet.rows(classId));
    for (const [index, pair] of pairs.entries()) {
      const held = phone.classOf(classId).objects.filter(({ values }) => values.pair === index);
      for (const [name, value] of [...lostOf(pair), ...written(pair[1]).filter(([, set]) => set !== null)])
        assert.ok(
          held.some(({ values }) => values[ids[name]] === value),
          JSON.stringify(pair),
        );
      const clashes = lostOf(pair).some(([name]) => (pair[1][name] ?? null) !== null);
      assert.equal(held.length === 2, clashes, JSON.stringify(pair));
    }
  }
});

test('two notes are joined, and a replaced number can take its place again', async () => {
  const { phone, tablet, classId, dune, setPages, syncBoth, rowsOnBoth } = await world.twoDevices();
  await phone.store.save({ properties: [{ id: 'notes', classId, name: 'Notes', type: 'text' }] });
  await syncBoth();
  await phone.store.save({ objects: [{ id: dune, values: { notes: 'Slow start' } }] });
  await tablet.store.save({ objects: [{ id: dune, values: { notes: 'Lent out' } }] });
  await syncBoth();
  await keepBoth(tablet);
  await syncBoth();
  await setPages(phone, 1);
  await setPages(tablet, 2);
  await syncBoth();
  await tablet.store.keepFromConflicts(conflictsOn(tablet), 'replaced');
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 1, 'Lent out\n\nSlow start']]));
});

test('Keep both writes the lines that two notes share once, and merges tags', async () => {
  const { phone, tablet, classId, dune, syncBoth, rowsOnBoth } = await world.twoDevices();
  const write = ({ store }: Device, notes: string, tags: string) =>
    store.save({ objects: [{ id: dune, values: { notes, tags } }] });
  await phone.store.save({
    properties: [
      { id: 'notes', classId, name: 'Notes', type: 'text' },
      { id: 'tags', classId, name: 'Tags', type: 'string', format: { kind: 'tags', options: [] } },
    ],
  });
  await write(phone, 'Bought in May\nShelf 3', 'Novel, Unread');
  await syncBoth();
  await write(phone, 'Bought in May\nSlow start\nShelf 3', 'Novel, Long');
  await write(tablet, 'Bought in May\nLent out\nShelf 3', 'Novel, Unread, Lent');
  await syncBoth();
  await keepBoth(tablet);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([['Dune', 412, 'Bought in May\nLent out\nSlow start\nShelf 3', 'Novel, Lent, Long']]),
  );
});

test('Keep both closes a conflict whose value was typed in again meanwhile', async () => {
  const { phone, tablet, setPages, syncBoth, rowsOnBoth } = await world.twoDevices();
  await setPages(phone, 1);
  await setPages(tablet, 2);
  await syncBoth();
  await setPages(tablet, 1);
  await keepBoth(tablet);
  assert.deepEqual([conflictsOn(tablet), await rowsOnBoth()], [[], twice([['Dune', 1]])]);
});

test('a conflict outlasts a restart, History, Recently deleted and a full plan', async () => {
  const { account, phone, tablet, dune, add, setPages, syncBoth, rowsOnBoth } = await world.twoDevices(
    numbered(99),
  );
  await world.server.setPlan(account.id, 't99', 365);
  await setPages(tablet, 500);
  await phone.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await add(phone, 'Kim');
  await syncBoth();
  world.pass(40 * DAY_MS);
  await eraseExpiredRecords(world.server.context);
  await tablet.restart();
  await tablet.sync();
  assert.equal((await keepBoth(tablet)).skipped, 1);
  await world.server.setPlan(account.id, 't999');
  await tablet.sync();
  await keepBoth(tablet);
  assert.deepEqual([(await rowsOnBoth())[0][0], conflictsOn(tablet)], [['Book 0', 500], []]);
});

for (const isHeldOneLater of [true, false]) {
  test(`an edit in Not saved and ${isHeldOneLater ? 'an earlier' : 'a later'} one elsewhere are both kept`, async () => {
    const { account, phone, tablet, ids, dune, setPages, syncBoth, rowsOnBoth } = await world.twoDevices();
    const edits = [
      () => phone.store.save({ objects: [{ id: dune, values: { [ids.Title]: 'Dune I' } }] }),
      () => setPages(tablet, 500),
    ];
    for (const edit of isHeldOneLater ? edits : edits.reverse()) await edit();
    await world.server.setPlan(account.id, 't99', -1);
    await tablet.sync();
    assert.deepEqual(notSavedOn(tablet), [['objects', 'lapsed', 1]]);
    await tablet.restart();
    await world.server.setPlan(account.id, 't99');
    await syncBoth();
    await keepBoth(tablet);
    assert.deepEqual(await rowsOnBoth(), twice([['Dune I', 500]]));
  });
}

test('a lost answer makes no conflict with a device that has seen the new objects', async () => {
  const { phone, tablet, ids, add, setPages, dune, syncBoth } = await world.twoDevices();
  const { objectIds } = await add(phone, 'Kim', 'Emma');
  await setPages(phone, 500);
  phone.network.interfere({ loses: 'answer', times: 2 });
  await phone.round();
  await tablet.sync();
  const values = { [ids.Title]: 'Other' };
  await tablet.store.save({
    objects: [
      { id: objectIds[0], presence: 'deleted' },
      { id: objectIds[1], values },
      { id: dune, values },
    ],
  });
  await tablet.sync();
  await syncBoth();
  assert.deepEqual(conflictsOn(phone, tablet), []);
});

for (const isRestored of [true, false]) {
  test(`deleting a class for good spares what another device ${isRestored ? 'restored and ' : ''}added`, async () => {
    const { phone, tablet, classId, add, syncBoth, rowsOnBoth } = await world.twoDevices();
    const setPresence = ({ store }: Device, presence) => store.save({ classes: [{ id: classId, presence }] });
    await setPresence(phone, 'deleted');
    if (isRestored) {
      await syncBoth();
      await setPresence(tablet, 'live');
    }
    await add(tablet, 'Kim');
    await tablet.sync();
    await setPresence(phone, 'erased');
    await syncBoth();
    assert.deepEqual(
      conflictsOn(phone).map((conflict) => conflict.classId),
      [classId],
    );
    assert.equal(tablet.store.snapshot().deletedClasses.length, isRestored ? 0 : 1);
    if (!isRestored) await setPresence(tablet, 'live');
    assert.deepEqual(
      await rowsOnBoth(),
      twice([
        ['Dune', 412],
        ['Kim', null],
      ]),
    );

    await add(phone, 'Emma');
    for (const presence of ['deleted', 'erased']) await setPresence(phone, presence);
    await syncBoth();
    assert.equal(tablet.store.state.visible.classes.get(classId).presence, 'erased');
  });
}
